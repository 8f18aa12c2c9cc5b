"""Loading and committing a meal, shared by the services that change one."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from app.core.errors import NotFoundError
from app.models import Meal, User
from app.runtime import Runtime
from app.services.changes import begin_change, commit_change
from app.services.circle.events import capture_shared_meal, notify_friends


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
    await commit_change(db, runtime, user)
    await enqueue_pending_estimates(runtime, meal)
    if capture_shared_meal(meal, user) != db.info.pop(meal.id, None):
        await notify_friends(db, runtime, user)


async def enqueue_pending_estimates(runtime: Runtime, meal: Meal) -> None:
    if meal.status == "estimating":
        await runtime.jobs.enqueue(
            "estimate_meal",
            meal.user_id,
            meal.id,
            meal.estimate_version,
            queue_name="photos" if meal.text is None else "default",
        )
    if any(food.status == "estimating" for food in meal.foods):
        await runtime.jobs.enqueue("estimate_foods", meal.user_id, meal.id, meal.revision)


def mark_foods_edited(meal: Meal) -> None:
    """The user changed the numbers, so the review flag and the estimator's range are void."""
    meal.needs_review = False
    meal.kcal_low = None
    meal.kcal_high = None
