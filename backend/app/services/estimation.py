"""The estimation jobs. Only the worker imports this module, since it loads the models."""

import asyncio
from collections.abc import Callable
from dataclasses import replace
from datetime import timedelta
from functools import partial
from uuid import UUID

import structlog
from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from app.estimator.photo import PhotoEstimator
from app.estimator.text import estimate_answered_text, estimate_food, estimate_text
from app.estimator.types import (
    Corrections,
    Estimate,
    EstimatedFood,
    InvalidImageError,
    NoFoodFoundError,
)
from app.models import Food, Meal
from app.models.meal import MAX_FOODS_PER_MEAL, FailureCode
from app.runtime import Runtime
from app.services.corrections import load_corrections
from app.services.estimate_results import apply_estimate, apply_failure, apply_food_estimate
from app.services.meal_changes import (
    begin_meal_change,
    commit_estimate_result,
    commit_meal_change,
    find_meal,
)
from app.services.meal_names import refresh_meal_name

logger = structlog.get_logger()

FOOD_HISTORY_PERIOD = timedelta(days=90)


async def estimate_meal(
    runtime: Runtime,
    photo_estimator: PhotoEstimator,
    user_id: UUID,
    meal_id: UUID,
    estimate_version: int,
) -> None:
    """Estimate without holding a connection, then store the result if it is still current."""
    async with runtime.create_session() as db:
        meal = await find_meal(db, user_id, meal_id)
        if meal is None or not _is_awaiting_estimate(meal, estimate_version):
            return
        run_estimator = await _bind_estimator_input(db, runtime, photo_estimator, meal)

    result = await asyncio.to_thread(_capture_failure, run_estimator)

    async with runtime.create_session() as db:
        user, meal = await begin_meal_change(db, user_id, meal_id)
        if not _is_awaiting_estimate(meal, estimate_version):
            return
        if isinstance(result, Estimate):
            apply_estimate(meal, result)
        else:
            apply_failure(user, meal, result)
        await commit_estimate_result(db, runtime, user, meal)


async def estimate_pending_foods(runtime: Runtime, user_id: UUID, meal_id: UUID) -> None:
    """A food takes milliseconds, so it is estimated under the lock and cannot race an edit."""
    async with runtime.create_session() as db:
        user, meal = await begin_meal_change(db, user_id, meal_id)
        pending_foods = [food for food in meal.foods if food.status == "estimating"]
        if not pending_foods:
            return
        corrections = await load_corrections(db, user_id)
        has_added_food = any(not food.has_portion for food in pending_foods)
        for food in pending_foods:
            _reestimate_food(food, corrections)
        if has_added_food:
            refresh_meal_name(meal)
        await commit_meal_change(db, runtime, user, meal)


def _is_awaiting_estimate(meal: Meal, estimate_version: int) -> bool:
    return meal.status == "estimating" and meal.estimate_version == estimate_version


async def _bind_estimator_input(
    db: AsyncSession, runtime: Runtime, photo_estimator: PhotoEstimator, meal: Meal
) -> Callable[[], Estimate]:
    if meal.text is not None:
        corrections = await load_corrections(db, meal.user_id)
        if meal.question_answered:
            return partial(estimate_answered_text, meal.text, meal.answer, corrections)
        return partial(estimate_text, meal.text, corrections)

    assert meal.photo_key is not None
    return partial(
        photo_estimator.estimate,
        await runtime.media_storage.read(meal.user_id, meal.photo_key, "full"),
        note=meal.note,
        slot=meal.slot,
        food_history=await _count_logged_foods(db, meal),
    )


async def _count_logged_foods(db: AsyncSession, meal: Meal) -> dict[str, int]:
    """Count recent foods, except unreviewed guesses, which would reinforce themselves."""
    food_key = func.lower(func.coalesce(Food.catalog_name, Food.name))
    rows = await db.execute(
        select(food_key, func.count())
        .join(Meal)
        .where(
            Meal.user_id == meal.user_id,
            Meal.local_date > meal.local_date - FOOD_HISTORY_PERIOD,
            Meal.needs_review.is_(False),
        )
        .group_by(food_key)
    )
    return dict(rows.all())


def _capture_failure(run_estimator: Callable[[], Estimate]) -> Estimate | FailureCode:
    try:
        estimate = run_estimator()
    except NoFoodFoundError:
        return "no_food_found"
    except InvalidImageError:
        return "invalid_image"
    except Exception:
        # A defect in the estimator must fail this meal, not leave it in `estimating`.
        logger.exception("estimator_failed")
        return "internal_error"
    return "too_many_foods" if len(estimate.foods) > MAX_FOODS_PER_MEAL else estimate


def _reestimate_food(food: Food, corrections: Corrections) -> None:
    """On failure the food keeps its numbers."""
    try:
        if food.has_portion:
            estimated_food = estimate_food(food.name, food.amount, food.unit)
        else:
            # The food was added with an amount of 1, which the meal's portion factor has scaled.
            added_food = estimate_food(food.name, corrections=corrections)
            estimated_food = _scale_estimated_food(added_food, food.amount)
            # The typed name may state the amount, as in "2 slices of ham".
            food.name = estimated_food.name
    except NoFoodFoundError:
        food.status = "failed"
    except Exception:
        logger.exception("estimator_failed")
        food.status = "failed"
    else:
        apply_food_estimate(food, estimated_food)


def _scale_estimated_food(food: EstimatedFood, factor: float) -> EstimatedFood:
    return replace(
        food,
        amount=food.amount * factor,
        grams=None if food.grams is None else food.grams * factor,
        nutrients=food.nutrients.scale(factor),
    )
