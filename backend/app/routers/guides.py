from fastapi import APIRouter

from app.models import Guide
from app.routers.dependencies import AppRuntime, CurrentUserId, Database
from app.schemas.guides import GuideInputs, GuidePreview, GuideResponse
from app.services import guides

router = APIRouter(prefix="/guide", tags=["guide"])


@router.post("/preview")
async def preview_guide(body: GuideInputs, db: Database, user_id: CurrentUserId) -> GuidePreview:
    return await guides.preview_guide(db, user_id, body)


@router.put("", response_model=GuideResponse)
async def save_guide(
    body: GuideInputs, db: Database, runtime: AppRuntime, user_id: CurrentUserId
) -> Guide:
    return await guides.save_guide(db, runtime, user_id, body)
