"""Scales the catalog's typical serving of each recognized food."""

import math
import statistics

from app.estimator.catalog.food import Role
from app.estimator.photo.model_files import PortionCoefficients
from app.estimator.photo.recognition import RecognizedFood, RecognizedMeal
from app.estimator.text.portions import Basis, Serving, build_serving
from app.estimator.text.units import is_bulk_unit

TYPICAL_MEAL_KCAL = 380
SNACK_KCAL = 80
FULL_MEAL_KCAL = 200
"""The fitted corrections come from photos of meals. They phase in from SNACK_KCAL to here."""
MIN_KCAL = 20
"""Keeps ratios finite for foods without energy."""
MIN_AREA = 0.02
MIN_FACTOR = 0.3
MAX_FACTOR = 3.0
MIN_SINGLE_ITEM_CONFIDENCE = 0.6
MIN_FURTHER_ITEM_SHARE = 0.8
"""The share of an item's kcal that the photo must show for one more item to be counted."""


def estimate_servings(meal: RecognizedMeal, coefficients: PortionCoefficients) -> list[Serving]:
    """Return a serving for each food, so that together they come near the meal's estimated kcal."""
    area_factors = _compute_area_factors(meal, coefficients.area_exponent)
    drink_kcal = sum(item.typical_kcal for item in meal.foods if _is_drink(item))
    solid_kcals = [
        item.typical_kcal * area_factor
        for item, area_factor in zip(meal.foods, area_factors, strict=True)
        if not _is_drink(item)
    ]
    solid_kcal = max(sum(solid_kcals), MIN_KCAL)
    meal_kcal = _estimate_meal_kcal(meal, coefficients)
    # Drinks are not scaled, so solid foods take a whole surplus, but only their share of a deficit.
    meal_factor = max((meal_kcal - drink_kcal) / solid_kcal, meal_kcal / (solid_kcal + drink_kcal))
    return [
        _scale_serving(item, meal_factor * area_factor, is_alone=len(solid_kcals) == 1)
        for item, area_factor in zip(meal.foods, area_factors, strict=True)
    ]


def _compute_area_factors(meal: RecognizedMeal, exponent: float) -> list[float]:
    areas = [max(item.area, MIN_AREA) for item in meal.foods]
    return [math.pow(area / statistics.fmean(areas), exponent) for area in areas]


def _estimate_meal_kcal(meal: RecognizedMeal, coefficients: PortionCoefficients) -> float:
    """Blend the typical servings with the network's kcal and, when unsure, with a typical meal."""
    kcal = max(sum(item.typical_kcal for item in meal.foods), MIN_KCAL)
    kcal *= math.pow(meal.photo_kcal / kcal, coefficients.photo_kcal_weight)
    typical_meal_weight = (1 - meal.foods[0].confidence) * coefficients.typical_meal_weight
    correction = coefficients.offset + typical_meal_weight * math.log(TYPICAL_MEAL_KCAL / kcal)
    correction_weight = (meal.photo_kcal - SNACK_KCAL) / (FULL_MEAL_KCAL - SNACK_KCAL)
    return kcal * math.exp(correction * min(1, max(0, correction_weight)))


def _scale_serving(item: RecognizedFood, factor: float, is_alone: bool) -> Serving:
    """A drink keeps its typical serving, and apples or eggs on their own are counted whole."""
    serving = build_serving(item.food, item.food.default, Basis.TYPICAL)
    if _is_drink(item):
        return serving
    factor = min(MAX_FACTOR, max(MIN_FACTOR, factor))
    is_single_item = serving.amount == 1 and not is_bulk_unit(serving.unit)
    if is_single_item and is_alone and item.confidence >= MIN_SINGLE_ITEM_CONFIDENCE:
        return serving.scale(max(1, math.floor(factor + 1 - MIN_FURTHER_ITEM_SHARE)))
    return serving.scale(factor).round_amount()


def _is_drink(item: RecognizedFood) -> bool:
    return item.food.group.role is Role.DRINK
