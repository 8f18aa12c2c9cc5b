"""Store subscriptions: the only source of `User.pro_expires_at`."""

from collections.abc import Iterator
from contextlib import contextmanager
from datetime import datetime, timedelta
from uuid import UUID

import structlog
from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from app.core.clock import get_current_time
from app.core.errors import ConflictError, InvalidInputError, NotFoundError, UnavailableError
from app.core.rate_limits import RateLimit
from app.integrations.purchases import (
    InvalidPurchaseError,
    NotificationVerifier,
    PurchaseVerifier,
    Store,
    StoreUnavailableError,
    VerifiedPurchase,
)
from app.models import Subscription, User
from app.runtime import Runtime
from app.schemas.profile import ProfileResponse
from app.schemas.subscriptions import PurchaseSubmission
from app.services.changes import begin_change
from app.services.profiles import get_profile

logger = structlog.get_logger()

SUBMISSION_LIMIT = RateLimit("purchase submissions", "60/hour", is_waived_during_outage=True)
ACTIVE_CHECK_INTERVAL = timedelta(hours=6)
MIN_CHECK_INTERVAL = timedelta(minutes=1)
MAX_CHECK_INTERVAL = timedelta(days=1)
RETRY_INTERVAL = timedelta(minutes=10)
RECOVERY_PERIOD = timedelta(days=60)
"""How long after expiry a store may still collect a failed payment."""


async def submit_purchase(
    db: AsyncSession, runtime: Runtime, user_id: UUID, body: PurchaseSubmission
) -> ProfileResponse:
    """Verify a device's receipt. An expired or refunded one leaves `pro_active` false."""
    await runtime.rate_limiter.consume(SUBMISSION_LIMIT, user_id)
    # Returns the connection to the pool for the duration of the store's response.
    await db.rollback()
    with _convert_store_errors():
        purchase = await get_verifier(runtime, body.store).verify_receipt(body.receipt)
    if await record_purchase(db, runtime, body.store, purchase, user_id) != user_id:
        raise ConflictError("purchase_in_use", "The purchase belongs to another account.")
    return await get_profile(db, user_id)


async def handle_app_store_notification(
    db: AsyncSession, runtime: Runtime, signed_payload: str
) -> None:
    verifier = runtime.integrations.purchase_verifiers.get(Store.APP_STORE)
    if not isinstance(verifier, NotificationVerifier):
        raise NotFoundError("App Store integration")
    with _convert_store_errors():
        purchase = await verifier.verify_notification(signed_payload)
    if purchase is not None:
        await record_purchase(db, runtime, Store.APP_STORE, purchase)


def get_verifier(runtime: Runtime, store: Store) -> PurchaseVerifier:
    verifier = runtime.integrations.purchase_verifiers.get(store)
    if verifier is None:
        raise StoreUnavailableError(f"No credentials are configured for store {store}")
    return verifier


async def record_purchase(
    db: AsyncSession,
    runtime: Runtime,
    store: Store,
    purchase: VerifiedPurchase,
    submitter_id: UUID | None = None,
) -> UUID | None:
    """Store `purchase` for its owner and return the owner's id, or None if it has no owner.

    The owner is the first existing account among the one that the store names, the recorded
    owner and the submitter. A subscriber who deletes an account can thus restore to a new one.
    """
    # A row lock would not serialize two submissions of a purchase that has no row yet.
    await db.execute(select(func.pg_advisory_xact_lock(func.hashtext(purchase.purchase_id))))
    stored = await db.get(Subscription, (store, purchase.purchase_id))
    candidate_ids = [purchase.account_id, stored.user_id if stored else None, submitter_id]
    users = await _lock_existing_users(db, candidate_ids)
    owner_id = next((user_id for user_id in candidate_ids if user_id in users), None)
    if owner_id is None:
        await db.rollback()
        return None

    expires_at = purchase.expires_at
    if stored and expires_at <= get_current_time():
        # Keeps the time at which access first ended, from which the checks back off.
        expires_at = min(expires_at, stored.expires_at)
    await db.merge(
        Subscription(
            store=store,
            purchase_id=purchase.purchase_id,
            user_id=owner_id,
            product_id=purchase.product_id,
            expires_at=expires_at,
            next_check_at=get_current_time() + RETRY_INTERVAL
            if purchase.needs_acknowledgement
            else compute_next_check(expires_at),
        )
    )
    affected_ids = {owner_id, *candidate_ids[:2]}
    changed_ids = [
        user.id
        for user in users.values()
        if user.id in affected_ids and await _update_pro_expiry(db, user)
    ]
    await db.commit()
    if changed_ids:
        await runtime.events.publish("sync", changed_ids)
    if purchase.needs_acknowledgement:
        await _acknowledge_purchase(runtime, store, purchase)
    return owner_id


def compute_next_check(expires_at: datetime) -> datetime | None:
    """Check an active subscription for refunds, and an expired one for a late renewal."""
    now = get_current_time()
    if expires_at > now:
        return min(expires_at, now + ACTIVE_CHECK_INTERVAL)
    time_since_expiry = now - expires_at
    if time_since_expiry > RECOVERY_PERIOD:
        return None
    return now + min(max(time_since_expiry, MIN_CHECK_INTERVAL), MAX_CHECK_INTERVAL)


async def _lock_existing_users(db: AsyncSession, user_ids: list[UUID | None]) -> dict[UUID, User]:
    users = await db.scalars(
        select(User)
        .where(User.id.in_(user_ids), User.deleted_requested_at.is_(None))
        .order_by(User.id)
        .with_for_update(key_share=True)
    )
    return {user.id: user for user in users}


async def _update_pro_expiry(db: AsyncSession, user: User) -> bool:
    """Return True if the user's `pro_expires_at` changed."""
    latest_expiry = await db.scalar(
        select(func.max(Subscription.expires_at)).where(Subscription.user_id == user.id)
    )
    if latest_expiry == user.pro_expires_at:
        return False
    await begin_change(db, user.id)
    user.pro_expires_at = latest_expiry
    return True


async def _acknowledge_purchase(runtime: Runtime, store: Store, purchase: VerifiedPurchase) -> None:
    """Access is already granted, and the next check repeats a failed acknowledgement."""
    try:
        await get_verifier(runtime, store).acknowledge_purchase(purchase)
    except (InvalidPurchaseError, StoreUnavailableError) as error:
        logger.error("purchase_acknowledgement_failed", store=store, cause=str(error))


@contextmanager
def _convert_store_errors() -> Iterator[None]:
    try:
        yield
    except InvalidPurchaseError as error:
        logger.warning("purchase_rejected", cause=str(error))
        raise InvalidInputError("invalid_purchase", "The purchase failed verification.") from error
    except StoreUnavailableError as error:
        logger.error("store_unavailable", cause=str(error))
        raise UnavailableError("store_unavailable", "The store is unavailable.") from error
