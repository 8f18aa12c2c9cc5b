from fastapi import APIRouter

from app.routers.dependencies import AppRuntime, CurrentUserId, Database
from app.schemas.profile import ProfileResponse
from app.schemas.subscriptions import AppStoreNotification, PurchaseSubmission
from app.services import subscriptions

router = APIRouter(prefix="/subscriptions", tags=["subscriptions"])


@router.post("")
async def submit_purchase(
    body: PurchaseSubmission, db: Database, runtime: AppRuntime, user_id: CurrentUserId
) -> ProfileResponse:
    return await subscriptions.submit_purchase(db, runtime, user_id, body)


@router.post("/app-store-notifications", include_in_schema=False)
async def receive_app_store_notification(
    body: AppStoreNotification, db: Database, runtime: AppRuntime
) -> None:
    """Apple's signature authenticates the request. Apple repeats it after an error status."""
    await subscriptions.handle_app_store_notification(db, runtime, body.signed_payload)
