"""Adding, changing and removing one food of a meal."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from app.core.errors import InvalidInputError, NotFoundError
from app.estimator.types import Nutrients
from app.models import Food, Meal, User
from app.models.meal import MAX_FOODS_PER_MEAL
from app.runtime import Runtime
from app.schemas.foods import FoodAddition, FoodUpdate
from app.services.allowance import reserve_reestimate
from app.services.changes import record_deletion, require_not_deleted
from app.services.corrections import save_correction
from app.services.meal_changes import begin_meal_change, commit_meal_change, mark_foods_edited
from app.services.meal_names import refresh_meal_name
from app.services.portions import find_portion_factor, scale_food

NO_NUTRIENTS = Nutrients(0, 0, 0, 0, 0)


async def add_food(
    db: AsyncSession, runtime: Runtime, user_id: UUID, meal_id: UUID, body: FoodAddition
) -> Meal:
    user, meal = await begin_meal_change(db, user_id, meal_id)
    if any(food.id == body.id for food in meal.foods):
        return meal
    await require_not_deleted(db, user, "food", body.id)
    if len(meal.foods) >= MAX_FOODS_PER_MEAL:
        raise InvalidInputError(
            "too_many_foods", f"A meal holds at most {MAX_FOODS_PER_MEAL} foods."
        )

    food = Food(id=body.id, name=body.name, amount=1, unit="serving", user_edited=True)
    if body.nutrients:
        food.nutrients = body.nutrients.to_nutrients()
        food.numbers_typed = True
        food.status = "ready"
    else:
        await reserve_reestimate(runtime, user, meal.id)
        food.nutrients = NO_NUTRIENTS
        food.has_portion = False
        food.status = "estimating"
    meal.foods.append(food)
    if not food.is_unresolved or len(meal.foods) == 1:
        refresh_meal_name(meal)
    meal.suggestions = [text for text in meal.suggestions if text != body.resolved_text]
    meal.unmatched_text = [text for text in meal.unmatched_text if text != body.resolved_text]
    await _commit_food_edit(db, runtime, user, meal)
    return meal


async def update_food(
    db: AsyncSession, runtime: Runtime, user_id: UUID, food_id: UUID, body: FoodUpdate
) -> Meal:
    """A new amount or known unit scales the food. A new name or other unit re-estimates it."""
    user, meal, food = await _begin_food_change(db, user_id, food_id)
    amount = body.amount or food.amount
    unit = body.unit or food.unit
    is_renamed = body.name is not None and body.name.casefold() != food.name.casefold()
    is_portion_changed = (amount, unit) != (food.amount, food.unit)
    portion_factor = find_portion_factor(food, amount, unit)

    if portion_factor is None:
        food.grams = None
    else:
        scale_food(food, portion_factor)
    food.name = body.name or food.name
    food.amount = amount
    food.unit = unit
    food.has_portion = food.has_portion or is_portion_changed
    food.user_edited = True
    food.is_usual = False
    food.is_implausible = False
    if is_renamed:
        food.catalog_name = None
        refresh_meal_name(meal)
    if body.nutrients:
        food.nutrients = body.nutrients.to_nutrients()
        food.numbers_typed = True
        food.status = "ready"

    if (is_renamed or portion_factor is None) and not food.numbers_typed:
        await reserve_reestimate(runtime, user, meal.id)
        food.status = "estimating"
    elif (is_portion_changed or body.nutrients) and food.status == "ready":
        await save_correction(db, user_id, food)
    await _commit_food_edit(db, runtime, user, meal)
    return meal


async def remove_food(db: AsyncSession, runtime: Runtime, user_id: UUID, food_id: UUID) -> Meal:
    user, meal, food = await _begin_food_change(db, user_id, food_id)
    meal.foods.remove(food)
    refresh_meal_name(meal)
    await record_deletion(db, user, "food", food_id)
    await _commit_food_edit(db, runtime, user, meal)
    return meal


async def _begin_food_change(
    db: AsyncSession, user_id: UUID, food_id: UUID
) -> tuple[User, Meal, Food]:
    meal_id = await db.scalar(
        select(Meal.id).join(Food).where(Food.id == food_id, Meal.user_id == user_id)
    )
    if meal_id is not None:
        user, meal = await begin_meal_change(db, user_id, meal_id)
        for food in meal.foods:
            if food.id == food_id:
                return user, meal, food
    raise NotFoundError("food")


async def _commit_food_edit(db: AsyncSession, runtime: Runtime, user: User, meal: Meal) -> None:
    # The edit takes precedence: a running job discards its result once the meal is `ready`.
    meal.status = "ready"
    meal.failure_code = None
    mark_foods_edited(meal)
    await commit_meal_change(db, runtime, user, meal)
