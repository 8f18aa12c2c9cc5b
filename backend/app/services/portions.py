"""Arithmetic on a food's portion."""

from dataclasses import astuple

from app.core.errors import InvalidInputError
from app.models import Food
from app.schemas.foods import MAX_FOOD_KCAL, MAX_NUTRIENT_GRAMS


def scale_food(food: Food, factor: float) -> None:
    """Scale weight and nutrients; the caller sets `amount`."""
    nutrients = food.nutrients.scale(factor)
    kcal, *nutrient_grams = astuple(nutrients)
    if factor > 1 and (kcal > MAX_FOOD_KCAL or max(nutrient_grams) > MAX_NUTRIENT_GRAMS):
        raise InvalidInputError(
            "invalid_input",
            f"amount gives more than {MAX_FOOD_KCAL} kcal or {MAX_NUTRIENT_GRAMS} g of a nutrient.",
            "amount",
        )
    food.nutrients = nutrients
    if food.grams is not None:
        food.grams *= factor


def find_portion_factor(food: Food, amount: float, unit: str) -> float | None:
    """Return the size of `amount` `unit` relative to the food, or None for an unknown unit."""
    if unit == food.unit and food.amount > 0:
        return amount / food.amount
    unit_grams: float | None = next(
        (option["grams"] for option in food.units if option["unit"] == unit), None
    )
    if unit_grams is None or not food.grams:
        return None
    return amount * unit_grams / food.grams
