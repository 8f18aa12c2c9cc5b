from fastapi import APIRouter

from app.routers.dependencies import AppRuntime, CurrentUserId, Database
from app.schemas.profile import ProfileResponse, ProfileUpdate
from app.services import account_deletion, corrections, profiles

router = APIRouter(prefix="/me", tags=["profile"])


@router.get("")
async def get_profile(db: Database, user_id: CurrentUserId) -> ProfileResponse:
    return await profiles.get_profile(db, user_id)


@router.patch("")
async def update_profile(
    body: ProfileUpdate, db: Database, runtime: AppRuntime, user_id: CurrentUserId
) -> ProfileResponse:
    return await profiles.update_profile(db, runtime, user_id, body)


@router.delete("", status_code=204)
async def delete_account(db: Database, runtime: AppRuntime, user_id: CurrentUserId) -> None:
    await account_deletion.request_account_deletion(db, runtime, user_id)


@router.delete("/corrections")
async def clear_corrections(
    db: Database, runtime: AppRuntime, user_id: CurrentUserId
) -> ProfileResponse:
    return await corrections.clear_corrections(db, runtime, user_id)
