"""Requests that send an existing meal back to the estimator."""

from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from app.models import Meal
from app.runtime import Runtime
from app.services.allowance import reserve_estimate, reserve_reestimate
from app.services.meal_changes import begin_meal_change, commit_meal_change


async def answer_question(
    db: AsyncSession, runtime: Runtime, user_id: UUID, meal_id: UUID, answer: str | None
) -> Meal:
    user, meal = await begin_meal_change(db, user_id, meal_id)
    if meal.status == "needsQuestion":
        meal.answer = answer
        meal.question_answered = True
        _restart_estimate(meal)
        await commit_meal_change(db, runtime, user, meal)
    return meal


async def retry_meal(db: AsyncSession, runtime: Runtime, user_id: UUID, meal_id: UUID) -> Meal:
    user, meal = await begin_meal_change(db, user_id, meal_id)
    if meal.status == "failed":
        await reserve_estimate(runtime, user, meal.id)
        _restart_estimate(meal)
        await commit_meal_change(db, runtime, user, meal)
    return meal


async def describe_meal(
    db: AsyncSession, runtime: Runtime, user_id: UUID, meal_id: UUID, text: str
) -> Meal:
    """Estimate the meal again from `text`, as part of the same meal's allowance."""
    user, meal = await begin_meal_change(db, user_id, meal_id)
    if text == meal.text and meal.failure_code is None:
        return meal
    if meal.status == "failed":
        await reserve_estimate(runtime, user, meal.id)
    else:
        await reserve_reestimate(runtime, user, meal.id)
    meal.text = text
    meal.answer = None
    meal.question_answered = False
    _restart_estimate(meal)
    await commit_meal_change(db, runtime, user, meal)
    return meal


def _restart_estimate(meal: Meal) -> None:
    meal.status = "estimating"
    meal.failure_code = None
    meal.estimate_version += 1
