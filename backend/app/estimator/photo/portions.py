"""Scales the catalog's typical serving of each recognized food."""

import math
from collections.abc import Sequence

from app.estimator.catalog.food import Role
from app.estimator.photo.model_files import PortionCoefficients
from app.estimator.photo.recognition import RecognizedFood
from app.estimator.text.portions import Basis, Serving, build_serving
from app.estimator.text.units import is_bulk_unit

REFERENCE_AREA = 0.25
MIN_AREA = 0.02
REFERENCE_SERVING_KCAL = 200
TYPICAL_MEAL_KCAL = 380
KCAL_OFFSET = 30
"""Keeps the logarithm finite for a food without energy."""
MIN_FACTOR = 0.3
MAX_FACTOR = 3.0
MIN_SINGLE_ITEM_CONFIDENCE = 0.6


def estimate_servings(
    foods: Sequence[RecognizedFood], coefficients: PortionCoefficients
) -> list[Serving]:
    """Return a serving for each of `foods`, the first of which is the main food.

    A serving grows with the food's visible area. The less certain the main food is, the more
    every serving moves toward the kcal of a typical meal.
    """
    typical_kcals = [item.food.get_kcal(item.food.default_grams) + KCAL_OFFSET for item in foods]
    uncertainty = 1 - foods[0].confidence
    meal_shift = coefficients.meal_kcal * math.log(TYPICAL_MEAL_KCAL / sum(typical_kcals))
    servings = []
    for index, (item, typical_kcal) in enumerate(zip(foods, typical_kcals, strict=True)):
        serving = build_serving(item.food, item.food.default, Basis.TYPICAL)
        if not _has_fixed_portion(item, is_alone=len(foods) == 1):
            shift = (
                (coefficients.side if index else coefficients.main)
                + coefficients.serving_kcal * math.log(typical_kcal / REFERENCE_SERVING_KCAL)
                + meal_shift
            )
            area_factor = (max(item.area, MIN_AREA) / REFERENCE_AREA) ** coefficients.area
            factor = area_factor * math.exp(uncertainty * shift)
            serving = serving.scale(min(MAX_FACTOR, max(MIN_FACTOR, factor))).round_amount()
        servings.append(serving)
    return servings


def _has_fixed_portion(item: RecognizedFood, is_alone: bool) -> bool:
    """The area of a drink, or of one apple, depends on the camera's distance and not the amount."""
    default = item.food.default
    is_single_item = default.amount == 1 and not is_bulk_unit(default.unit)
    return item.food.group.role is Role.DRINK or (
        is_single_item and is_alone and item.confidence >= MIN_SINGLE_ITEM_CONFIDENCE
    )
