"""Creating, changing and deleting meals."""

from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from app.models import Food, Meal
from app.runtime import Runtime
from app.schemas.foods import KnownFood
from app.schemas.meals import ManualEntry, MealUpdate, NewKnownMeal, NewMeal
from app.services.allowance import release_estimate, reserve_estimate
from app.services.changes import begin_change, commit_change, record_deletion, require_not_deleted
from app.services.circle.events import capture_shared_meal, notify_friends
from app.services.meal_changes import (
    begin_meal_change,
    commit_meal_change,
    find_meal,
    mark_foods_edited,
)
from app.services.photos import attach_photo, detach_photo
from app.services.portions import scale_food


async def create_meal(db: AsyncSession, runtime: Runtime, user_id: UUID, body: NewMeal) -> Meal:
    """A repeated `body.id` returns the existing meal and charges nothing."""
    user = await begin_change(db, user_id)
    if existing_meal := await find_meal(db, user_id, body.id):
        return existing_meal
    await require_not_deleted(db, user, "meal", body.id)

    meal = Meal(user_id=user_id, foods=[], **body.model_dump(exclude={"foods"}))
    if meal.photo_key is not None:
        await attach_photo(db, user_id, meal.photo_key)
    if isinstance(body, NewKnownMeal):
        meal.status = "ready"
        meal.name_edited = True
        meal.foods = [_create_known_food(food) for food in body.foods]
    else:
        await reserve_estimate(runtime, user, meal.id)
        meal.status = "estimating"
    db.add(meal)
    await commit_meal_change(db, runtime, user, meal)
    return meal


async def update_meal(
    db: AsyncSession, runtime: Runtime, user_id: UUID, meal_id: UUID, body: MealUpdate
) -> Meal:
    user, meal = await begin_meal_change(db, user_id, meal_id)
    if body.name is not None:
        meal.name = body.name
        meal.name_edited = True
    meal.slot = body.slot or meal.slot
    meal.local_date = body.local_date or meal.local_date
    if body.name or body.slot or body.local_date or body.accepted:
        meal.needs_review = False
    if body.accepted:
        meal.suggestions = []
        meal.unmatched_text = []
    if body.hidden_from_circle is not None:
        meal.hidden_from_circle = body.hidden_from_circle
    if body.portion_factor is not None:
        _set_portion_factor(meal, body.portion_factor)
    await commit_meal_change(db, runtime, user, meal)
    return meal


async def enter_meal_manually(
    db: AsyncSession, runtime: Runtime, user_id: UUID, meal_id: UUID, body: ManualEntry
) -> Meal:
    """Replace the meal's foods with typed numbers. An estimate in progress is discarded."""
    user, meal = await begin_meal_change(db, user_id, meal_id)
    # A repeated request must not undo the edits that followed the first.
    if any(food.id == body.foods[0].id for food in meal.foods):
        return meal
    await require_not_deleted(db, user, "food", body.foods[0].id)
    release_estimate(user, meal)
    meal.foods.clear()
    await db.flush()
    meal.foods = [_create_known_food(food) for food in body.foods]
    meal.name = body.name
    meal.name_edited = True
    meal.source = "manual"
    meal.status = "ready"
    meal.failure_code = None
    meal.confidence = None
    meal.portion_factor = 1
    meal.suggestions = []
    meal.unmatched_text = []
    mark_foods_edited(meal)
    await commit_meal_change(db, runtime, user, meal)
    return meal


async def delete_meal(db: AsyncSession, runtime: Runtime, user_id: UUID, meal_id: UUID) -> None:
    user = await begin_change(db, user_id)
    shared_meal = None
    if meal := await find_meal(db, user_id, meal_id):
        shared_meal = capture_shared_meal(meal, user)
        if meal.photo_key is not None:
            await detach_photo(db, user_id, meal.photo_key)
        await db.delete(meal)
    await record_deletion(db, user, "meal", meal_id)
    await commit_change(db, runtime, user)
    if shared_meal is not None:
        await notify_friends(db, runtime, user)


def _set_portion_factor(meal: Meal, portion_factor: float) -> None:
    relative_factor = portion_factor / meal.portion_factor
    for food in meal.foods:
        scale_food(food, relative_factor)
        food.amount *= relative_factor
    meal.portion_factor = portion_factor
    mark_foods_edited(meal)


def _create_known_food(known_food: KnownFood) -> Food:
    return Food(
        nutrients=known_food.nutrients.to_nutrients(),
        user_edited=known_food.numbers_typed,
        **known_food.model_dump(exclude={"nutrients"}),
    )
