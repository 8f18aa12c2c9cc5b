from typing import Annotated

from fastapi import APIRouter, Query

from app.routers.dependencies import CurrentUserId, Database
from app.schemas.sync import SyncPage
from app.services import sync

router = APIRouter(tags=["sync"])


@router.get("/sync")
async def get_sync_page(
    db: Database, user_id: CurrentUserId, cursor: Annotated[int, Query(ge=0, lt=2**53)] = 0
) -> SyncPage:
    return await sync.get_sync_page(db, user_id, cursor)
