"""A fake of both app stores. Its counterpart in the app is dev/fakes/billing.ts."""

from datetime import datetime
from uuid import UUID

from fastapi import APIRouter
from sqlalchemy import delete

from app.core.clock import get_current_time
from app.integrations.purchases import InvalidPurchaseError, VerifiedPurchase
from app.models import Subscription
from app.routers.dependencies import AppRuntime, CurrentUserId, Database
from app.services.changes import begin_change, commit_change

router = APIRouter(prefix="/dev")


class FakePurchaseVerifier:
    """Trusts any receipt of the form `productId|accountId|ISO 8601 expiry`."""

    async def verify_receipt(self, receipt: str) -> VerifiedPurchase:
        try:
            product_id, account_id, expiry = receipt.split("|")
            return VerifiedPurchase(
                receipt, product_id, UUID(account_id), datetime.fromisoformat(expiry).astimezone()
            )
        except ValueError as error:
            raise InvalidPurchaseError("receipt is not productId|accountId|expiry") from error

    async def fetch_purchase(self, purchase_id: str) -> VerifiedPurchase:
        return await self.verify_receipt(purchase_id)

    async def acknowledge_purchase(self, purchase: VerifiedPurchase) -> None:
        """A fake purchase needs no acknowledgement."""


@router.post("/expire-subscription", status_code=204)
async def expire_subscription(db: Database, runtime: AppRuntime, user_id: CurrentUserId) -> None:
    user = await begin_change(db, user_id)
    await db.execute(delete(Subscription).where(Subscription.user_id == user_id))
    user.pro_expires_at = get_current_time()
    await commit_change(db, runtime, user)
