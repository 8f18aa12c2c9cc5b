"""Recovery of estimates whose job was lost with Redis or with a worker."""

from contextlib import suppress
from datetime import timedelta
from uuid import UUID

from sqlalchemy import select, union
from sqlalchemy.ext.asyncio import AsyncSession

from app.core.clock import get_current_time
from app.core.errors import NotFoundError, UnauthorizedError
from app.models import Food, Meal
from app.runtime import Runtime
from app.services.estimate_results import apply_failure
from app.services.meal_changes import (
    begin_meal_change,
    commit_estimate_result,
    commit_meal_change,
    enqueue_pending_estimates,
)

STALLED_AFTER = timedelta(seconds=5)
MAX_SWEEP_COUNT = 30
"""Counts lost jobs, not time, so that neither a worker outage nor a backlog fails a meal."""


async def sweep_stalled_estimates(runtime: Runtime) -> None:
    stalled_meals = select(Meal.user_id, Meal.id).where(
        Meal.updated_at < get_current_time() - STALLED_AFTER
    )
    async with runtime.create_session() as db:
        rows = await db.execute(
            union(
                stalled_meals.where(Meal.status == "estimating"),
                stalled_meals.join(Food).where(Food.status == "estimating"),
            )
        )
    for user_id, meal_id in rows:
        with suppress(NotFoundError, UnauthorizedError):
            async with runtime.create_session() as db:
                await _recover_meal(db, runtime, user_id, meal_id)


async def _recover_meal(db: AsyncSession, runtime: Runtime, user_id: UUID, meal_id: UUID) -> None:
    user, meal = await begin_meal_change(db, user_id, meal_id)
    if not await enqueue_pending_estimates(runtime, meal):
        return
    meal.sweep_count += 1
    if meal.sweep_count <= MAX_SWEEP_COUNT:
        await db.commit()
        return
    for food in meal.foods:
        if food.status == "estimating":
            food.status = "failed"
    if meal.status == "estimating":
        apply_failure(user, meal, "internal_error")
        await commit_estimate_result(db, runtime, user, meal)
    else:
        await commit_meal_change(db, runtime, user, meal)
