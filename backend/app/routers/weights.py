from uuid import UUID

from fastapi import APIRouter

from app.models import WeightEntry
from app.routers.dependencies import AppRuntime, CurrentUserId, Database
from app.schemas.weights import NewWeight, WeightResponse, WeightValues
from app.services import weights

router = APIRouter(prefix="/weights", tags=["weights"])


@router.post("", response_model=WeightResponse)
async def create_weight(
    body: NewWeight, db: Database, runtime: AppRuntime, user_id: CurrentUserId
) -> WeightEntry:
    return await weights.create_weight(db, runtime, user_id, body)


@router.put("/{weight_id}", response_model=WeightResponse)
async def update_weight(
    weight_id: UUID, body: WeightValues, db: Database, runtime: AppRuntime, user_id: CurrentUserId
) -> WeightEntry:
    return await weights.update_weight(db, runtime, user_id, weight_id, body)


@router.delete("/{weight_id}", status_code=204)
async def delete_weight(
    weight_id: UUID, db: Database, runtime: AppRuntime, user_id: CurrentUserId
) -> None:
    await weights.delete_weight(db, runtime, user_id, weight_id)
