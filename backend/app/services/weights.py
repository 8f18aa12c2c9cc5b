"""The private weight log."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from app.core.errors import NotFoundError
from app.models import WeightEntry
from app.runtime import Runtime
from app.schemas.weights import NewWeight, WeightValues
from app.services.changes import begin_change, commit_change, record_deletion, require_not_deleted


async def create_weight(
    db: AsyncSession, runtime: Runtime, user_id: UUID, body: NewWeight
) -> WeightEntry:
    user = await begin_change(db, user_id)
    if existing_entry := await _find_weight(db, user_id, body.id):
        return existing_entry
    await require_not_deleted(db, user, "weight", body.id)
    entry = WeightEntry(user_id=user_id, revision=user.revision, **body.model_dump())
    db.add(entry)
    await commit_change(db, runtime, user)
    return entry


async def update_weight(
    db: AsyncSession, runtime: Runtime, user_id: UUID, weight_id: UUID, body: WeightValues
) -> WeightEntry:
    user = await begin_change(db, user_id)
    entry = await _find_weight(db, user_id, weight_id)
    if entry is None:
        raise NotFoundError("weight")
    entry.date = body.date
    entry.weight_kg = body.weight_kg
    entry.note = body.note
    entry.revision = user.revision
    await commit_change(db, runtime, user)
    return entry


async def delete_weight(db: AsyncSession, runtime: Runtime, user_id: UUID, weight_id: UUID) -> None:
    user = await begin_change(db, user_id)
    if entry := await _find_weight(db, user_id, weight_id):
        await db.delete(entry)
    await record_deletion(db, user, "weight", weight_id)
    await commit_change(db, runtime, user)


async def _find_weight(db: AsyncSession, user_id: UUID, weight_id: UUID) -> WeightEntry | None:
    return await db.scalar(
        select(WeightEntry).where(WeightEntry.id == weight_id, WeightEntry.user_id == user_id)
    )
