"""Builds the public `Estimate` from the items of a meal."""

from collections.abc import Sequence
from dataclasses import replace

from app.estimator.text import confidence
from app.estimator.text.composition import Item, Meal
from app.estimator.text.lexicon import Lexicon
from app.estimator.text.naming import name_meal
from app.estimator.text.portions import Serving
from app.estimator.text.related import find_alternatives, suggest_foods
from app.estimator.text.units import list_units
from app.estimator.types import Corrections, Estimate, EstimatedFood, PortionCorrection

MIN_AMOUNT = 0.001
MAX_AMOUNT = 100_000
MAX_FOOD_GRAMS = 50_000
MAX_FOOD_KCAL = 50_000
USUAL_PORTION_ERROR = 0.12
USUAL_PORTION_SOURCE = "Your usual portion"


def find_correction(item: Item, corrections: Corrections) -> PortionCorrection | None:
    """Return the user's saved portion if the description gives no amount for the food."""
    quantity = item.mention.quantity
    if quantity.has_amount or quantity.size or item.is_answered:
        return None
    return corrections.get(item.food.name.casefold())


def get_usual_names(meal: Meal, corrections: Corrections) -> set[str]:
    return {item.food.name for item in meal.items if find_correction(item, corrections)}


def _limit_serving(item: Item) -> Serving:
    """Keep an absurd amount, which is flagged as implausible, within what a meal can store."""
    serving = item.serving
    max_grams = min(
        MAX_FOOD_GRAMS, MAX_FOOD_GRAMS * MAX_FOOD_KCAL / max(item.food.get_kcal(MAX_FOOD_GRAMS), 1)
    )
    max_amount = min(max_grams / serving.unit_grams, MAX_AMOUNT)
    return replace(serving, amount=min(max(serving.amount, MIN_AMOUNT), max_amount))


def build_food(item: Item, corrections: Corrections, lexicon: Lexicon) -> EstimatedFood:
    food, serving = item.food, _limit_serving(item)
    estimated_food = EstimatedFood(
        name=food.name,
        amount=float(f"{serving.amount:.6g}"),
        unit=serving.unit,
        grams=serving.grams,
        nutrients=food.nutrients.scale(serving.grams / 100),
        confidence=confidence.compute_food_confidence(item),
        alternatives=find_alternatives(food.name, food.group, lexicon),
        unit_grams=list_units(food, serving.unit, serving.unit_grams),
        source=food.source,
        is_implausible=confidence.is_implausible(item),
    )
    correction = find_correction(item, corrections)
    if correction is None:
        return estimated_food
    unit_grams = (correction.grams or serving.grams) / correction.amount
    return replace(
        estimated_food,
        amount=correction.amount,
        unit=correction.unit,
        grams=correction.grams,
        nutrients=correction.nutrients,
        confidence=confidence.convert_to_confidence(USUAL_PORTION_ERROR),
        unit_grams=list_units(food, correction.unit, unit_grams),
        source=USUAL_PORTION_SOURCE,
        is_usual=True,
    )


def build_estimate(
    meal: Meal, unmatched_text: Sequence[str], corrections: Corrections, lexicon: Lexicon
) -> Estimate:
    foods = tuple(build_food(item, corrections, lexicon) for item in meal.items)
    kcal_errors = [
        (
            food.nutrients.kcal,
            USUAL_PORTION_ERROR if food.is_usual else confidence.compute_error(item),
        )
        for item, food in zip(meal.items, foods, strict=True)
    ]
    error = confidence.compute_meal_error(kcal_errors, len(unmatched_text))
    is_implausible = any(food.is_implausible for food in foods)
    return Estimate(
        name=name_meal(meal.items),
        foods=foods,
        confidence=confidence.IMPLAUSIBLE_CONFIDENCE if is_implausible else error.confidence,
        kcal_low=error.kcal_low,
        kcal_high=error.kcal_high,
        suggestions=suggest_foods(meal, get_usual_names(meal, corrections), lexicon),
        unmatched_text=tuple(unmatched_text),
    )
