"""The portions that a user has corrected, which later descriptions reuse."""

from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from app.estimator.types import Corrections, PortionCorrection
from app.models import Correction, Food
from app.runtime import Runtime
from app.schemas.profile import ProfileResponse
from app.services.changes import begin_change, commit_change
from app.services.profiles import get_profile


async def save_correction(db: AsyncSession, user_id: UUID, food: Food) -> None:
    if food.catalog_name is None:
        return
    await db.merge(
        Correction(
            user_id=user_id,
            food_key=food.catalog_name.casefold(),
            amount=food.amount,
            unit=food.unit,
            grams=food.grams,
            nutrients=food.nutrients,
        )
    )


async def load_corrections(db: AsyncSession, user_id: UUID) -> Corrections:
    rows = await db.scalars(select(Correction).where(Correction.user_id == user_id))
    return {
        row.food_key: PortionCorrection(row.amount, row.unit, row.grams, row.nutrients)
        for row in rows
    }


async def clear_corrections(db: AsyncSession, runtime: Runtime, user_id: UUID) -> ProfileResponse:
    user = await begin_change(db, user_id)
    await db.execute(delete(Correction).where(Correction.user_id == user_id))
    await commit_change(db, runtime, user)
    return await get_profile(db, user_id)
