"""Arithmetic on a food's portion."""

from app.core.errors import InvalidInputError
from app.models import Food
from app.schemas.foods import MAX_FOOD_KCAL


def scale_food(food: Food, factor: float) -> None:
    """Scale weight and nutrients; the caller sets `amount`."""
    if food.kcal * factor > MAX_FOOD_KCAL:
        raise InvalidInputError(
            "invalid_input", f"amount gives more than {MAX_FOOD_KCAL} kcal.", "amount"
        )
    food.nutrients = food.nutrients.scale(factor)
    if food.grams is not None:
        food.grams *= factor


def find_portion_factor(food: Food, amount: float, unit: str) -> float | None:
    """Return the size of `amount` `unit` relative to the food, or None for an unknown unit."""
    if unit == food.unit:
        return amount / food.amount
    unit_grams: float | None = next(
        (option["grams"] for option in food.units if option["unit"] == unit), None
    )
    if unit_grams is None or not food.grams:
        return None
    return amount * unit_grams / food.grams
