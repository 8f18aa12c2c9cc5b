"""Builds the public `Estimate` from the recognized foods and the user's note."""

from collections.abc import Sequence
from dataclasses import replace

from app.estimator.photo.model_files import Calibration
from app.estimator.photo.note import apply_note
from app.estimator.photo.portions import estimate_servings
from app.estimator.photo.recognition import RecognizedFood, RecognizedMeal
from app.estimator.text import load_catalog
from app.estimator.text.composition import Item, Meal
from app.estimator.text.estimates import build_estimate
from app.estimator.text.matching import Mention
from app.estimator.text.parsing import MAX_FOODS
from app.estimator.text.phrases import Link
from app.estimator.text.quantities import Quantity
from app.estimator.types import Estimate, EstimatedFood

SURE_CONFIDENCE = 0.7
"""The probability that the main food is right from which a meal needs no review."""
MAX_UNSURE_CONFIDENCE = 0.59
"""Just below the meal confidence under which the product shows Needs review."""


def build_photo_estimate(
    recognized_meal: RecognizedMeal, calibration: Calibration, note: str | None = None
) -> Estimate:
    lexicon = load_catalog()
    recognized_foods = recognized_meal.foods
    servings = estimate_servings(recognized_meal, calibration.portion)
    items = [
        Item(Mention(recognized.food, Link.STOP, Quantity(), words=(), quality=1), serving)
        for recognized, serving in zip(recognized_foods, servings, strict=True)
    ]
    meal = apply_note(items, note, lexicon) if note else Meal(items, [])
    meal = Meal(meal.items[:MAX_FOODS], meal.excluded)
    estimate = build_estimate(meal, (), {}, lexicon)
    if all(item.mention.words for item in meal.items):
        return estimate

    # A mention from the note has words, and one from the photo has none.
    foods = tuple(
        food if item.mention.words else _apply_recognition(food, item, recognized_foods)
        for item, food in zip(meal.items, estimate.foods, strict=True)
    )
    kcal = sum(food.nutrients.kcal for food in foods)
    is_implausible = any(food.is_implausible for food in foods)
    return replace(
        estimate,
        foods=foods,
        confidence=estimate.confidence if is_implausible else foods[0].confidence,
        kcal_low=round(kcal * calibration.kcal_low_factor, 1),
        kcal_high=round(kcal * calibration.kcal_high_factor, 1),
    )


def _apply_recognition(
    food: EstimatedFood, item: Item, recognized_foods: Sequence[RecognizedFood]
) -> EstimatedFood:
    # A note replaces only the main food's record, as in "Cheeseburger without cheese".
    recognized = next(
        (other for other in recognized_foods if other.food is item.food), recognized_foods[0]
    )
    confidence = recognized.confidence
    if recognized is recognized_foods[0] and confidence < SURE_CONFIDENCE:
        confidence *= MAX_UNSURE_CONFIDENCE / SURE_CONFIDENCE
    return replace(
        food,
        confidence=round(confidence, 2),
        alternatives=recognized.alternatives or food.alternatives,
    )
