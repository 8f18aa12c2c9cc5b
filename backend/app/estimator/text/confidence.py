"""Estimates the error of each food and of the meal.

Errors are standard deviations of the log of the kcal ratio. docs/estimation.md reports how
well the resulting ranges and flags fit the evaluation data.
"""

import math
from collections.abc import Sequence
from dataclasses import dataclass

from app.estimator.catalog.food import Role
from app.estimator.text.composition import Item
from app.estimator.text.portions import Basis

PORTION_ERRORS = {
    Basis.MEASURED: 0.05,
    Basis.COUNTED: 0.2,
    Basis.APPROXIMATE: 0.3,
    Basis.TYPICAL: 0.3,
    Basis.VAGUE: 0.55,
}
RECIPE_ERROR = 0.18
SIMPLE_FOOD_ERROR = 0.1
PROSE_GUESS_ERROR = 0.9
MISMATCH_ERROR = 1.8
UNMATCHED_TEXT_KCAL = 120
UNMATCHED_TEXT_CONFIDENCE = 0.55
IMPLAUSIBLE_CONFIDENCE = 0.3
MAX_PLAUSIBLE_GRAMS = 2500
MAX_PLAUSIBLE_KCAL = 3000
RANGE_DEVIATIONS = 1.3
HALF_CONFIDENCE_ERROR = 0.55
MIN_MATERIAL_KCAL = 60


@dataclass(frozen=True, slots=True)
class MealError:
    confidence: float
    kcal_low: float
    kcal_high: float


def is_implausible(item: Item) -> bool:
    max_grams = MAX_PLAUSIBLE_GRAMS * (2 if item.food.group.role is Role.DRINK else 1)
    return item.serving.grams > max_grams or item.kcal > MAX_PLAUSIBLE_KCAL


def compute_error(item: Item) -> float:
    is_guess = item.is_in_prose and item.serving.basis is Basis.TYPICAL
    return math.hypot(
        PROSE_GUESS_ERROR if is_guess else PORTION_ERRORS[item.serving.basis],
        RECIPE_ERROR if item.food.group.role in (Role.DISH, Role.SNACK) else SIMPLE_FOOD_ERROR,
        MISMATCH_ERROR * (1 - item.mention.quality),
    )


def compute_food_confidence(item: Item) -> float:
    """A food with few kcal cannot be materially wrong, so its error counts for less."""
    if is_implausible(item):
        return IMPLAUSIBLE_CONFIDENCE
    materiality = min(1, 0.5 + 0.5 * item.kcal / MIN_MATERIAL_KCAL)
    return convert_to_confidence(compute_error(item) * materiality)


def convert_to_confidence(error: float) -> float:
    return round(0.98 / (1 + (error / HALF_CONFIDENCE_ERROR) ** 2), 2)


def compute_meal_error(
    kcal_errors: Sequence[tuple[float, float]], unmatched_count: int
) -> MealError:
    """Combine the `(kcal, error)` of each food, treating their errors as partly correlated."""
    kcal = sum(food_kcal for food_kcal, _ in kcal_errors)
    deviations = [food_kcal * error for food_kcal, error in kcal_errors]
    error = (math.hypot(*deviations) + sum(deviations)) / 2 / max(kcal, 1)
    confidence = convert_to_confidence(error * min(1, 0.5 + 0.5 * kcal / MIN_MATERIAL_KCAL))
    spread = math.exp(RANGE_DEVIATIONS * error)
    return MealError(
        confidence=min(confidence, UNMATCHED_TEXT_CONFIDENCE) if unmatched_count else confidence,
        kcal_low=round(kcal / spread, 1),
        kcal_high=round(kcal * spread + UNMATCHED_TEXT_KCAL * unmatched_count, 1),
    )
