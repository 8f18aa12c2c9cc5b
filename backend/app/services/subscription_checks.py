"""The scheduled check that finds renewals and refunds while the app is closed."""

import asyncio

import structlog
from sqlalchemy import select, update

from app.core.clock import get_current_time
from app.integrations.purchases import InvalidPurchaseError, Store, StoreUnavailableError
from app.models import Subscription
from app.runtime import Runtime
from app.services.subscriptions import (
    RETRY_INTERVAL,
    compute_next_check,
    get_verifier,
    record_purchase,
)

logger = structlog.get_logger()

BATCH_SIZE = 200
CONCURRENT_CHECK_COUNT = 5


async def check_due_subscriptions(runtime: Runtime) -> None:
    semaphore = asyncio.Semaphore(CONCURRENT_CHECK_COUNT)

    async def check_with_limit(subscription: Subscription) -> None:
        async with semaphore:
            await _check_subscription(runtime, subscription)

    await asyncio.gather(*map(check_with_limit, await _claim_due_subscriptions(runtime)))


async def _claim_due_subscriptions(runtime: Runtime) -> list[Subscription]:
    """Postpone a batch first, so that a failed or interrupted check is repeated later."""
    now = get_current_time()
    async with runtime.create_session() as db:
        due_subscriptions = await db.scalars(
            select(Subscription)
            .where(Subscription.next_check_at <= now)
            .order_by(Subscription.next_check_at)
            .limit(BATCH_SIZE)
            .with_for_update(skip_locked=True)
        )
        subscriptions = list(due_subscriptions)
        for subscription in subscriptions:
            subscription.next_check_at = now + RETRY_INTERVAL
        await db.commit()
    return subscriptions


async def _check_subscription(runtime: Runtime, subscription: Subscription) -> None:
    store = Store(subscription.store)
    async with runtime.create_session() as db:
        try:
            purchase = await get_verifier(runtime, store).fetch_purchase(subscription.purchase_id)
        except StoreUnavailableError as error:
            logger.error("subscription_check_failed", store=store, cause=str(error))
        except InvalidPurchaseError as error:
            # A wrong setting gives the same response, so the paid period is not cut short.
            logger.error("subscription_not_recognized", store=store, cause=str(error))
            await db.execute(
                update(Subscription)
                .filter_by(store=store, purchase_id=subscription.purchase_id)
                .values(next_check_at=compute_next_check(subscription.expires_at))
            )
            await db.commit()
        else:
            await record_purchase(db, runtime, store, purchase)
