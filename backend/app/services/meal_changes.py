"""Loading and committing a meal, shared by the services that change one."""

from uuid import UUID

import structlog
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from app.core.errors import NotFoundError
from app.models import Meal, User
from app.runtime import Runtime
from app.services.changes import begin_change, commit_change
from app.services.circle.events import capture_shared_meal, notify_friends

logger = structlog.get_logger()


async def find_meal(db: AsyncSession, user_id: UUID, meal_id: UUID) -> Meal | None:
    meals = await db.scalars(select(Meal).where(Meal.id == meal_id, Meal.user_id == user_id))
    return meals.unique().one_or_none()


async def begin_meal_change(db: AsyncSession, user_id: UUID, meal_id: UUID) -> tuple[User, Meal]:
    user = await begin_change(db, user_id)
    meal = await find_meal(db, user_id, meal_id)
    if meal is None:
        raise NotFoundError("meal")
    # `commit_meal_change` compares with this to decide whether friends get an event.
    db.info[meal.id] = capture_shared_meal(meal, user)
    return user, meal


async def commit_meal_change(db: AsyncSession, runtime: Runtime, user: User, meal: Meal) -> None:
    meal.revision = user.revision
    meal.sweep_count = 0
    await commit_change(db, runtime, user)
    await enqueue_pending_estimates(runtime, meal)
    if capture_shared_meal(meal, user) != db.info.pop(meal.id, None):
        await notify_friends(db, runtime, user)


async def enqueue_pending_estimates(runtime: Runtime, meal: Meal) -> bool:
    """Return True if a job was added to a queue."""
    is_meal_enqueued = meal.status == "estimating" and await runtime.jobs.enqueue(
        "estimate_meal",
        meal.user_id,
        meal.id,
        meal.estimate_version,
        queue_name="photos" if meal.text is None else "default",
    )
    has_pending_food = any(food.status == "estimating" for food in meal.foods)
    are_foods_enqueued = has_pending_food and await runtime.jobs.enqueue(
        "estimate_foods", meal.user_id, meal.id, meal.revision
    )
    return is_meal_enqueued or are_foods_enqueued


async def commit_estimate_result(
    db: AsyncSession, runtime: Runtime, user: User, meal: Meal
) -> None:
    await commit_meal_change(db, runtime, user, meal)
    logger.info("meal_estimated", meal_id=str(meal.id), status=meal.status)
    if meal.text is None:
        # A separate job, so that a slow push service cannot delay or fail a photo estimate.
        await runtime.jobs.enqueue("notify_estimate_finished", user.id, meal.id)


def mark_foods_edited(meal: Meal) -> None:
    """The user changed the numbers, so the review flag and the estimator's range are cleared."""
    meal.needs_review = False
    meal.kcal_low = None
    meal.kcal_high = None
