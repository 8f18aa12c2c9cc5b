"""Storing the estimator's results on meals and foods."""

from app.estimator.types import Estimate, EstimatedFood
from app.models import Food, Meal, User
from app.models.meal import FailureCode
from app.services.allowance import release_estimate

MINIMUM_MEAL_CONFIDENCE = 0.6
MINIMUM_FOOD_CONFIDENCE = 0.5


def requires_review(estimate: Estimate) -> bool:
    return (
        estimate.confidence < MINIMUM_MEAL_CONFIDENCE
        or any(food.confidence < MINIMUM_FOOD_CONFIDENCE for food in estimate.foods)
        or bool(estimate.suggestions)
    )


def apply_estimate(meal: Meal, estimate: Estimate) -> None:
    meal.foods = [_create_food(estimated_food) for estimated_food in estimate.foods]
    if not meal.name_edited:
        meal.name = estimate.name
    meal.was_estimated = True
    meal.confidence = estimate.confidence
    meal.kcal_low = estimate.kcal_low
    meal.kcal_high = estimate.kcal_high
    meal.suggestions = list(estimate.suggestions)
    meal.unmatched_text = list(estimate.unmatched_text)
    meal.portion_factor = 1

    # A meal gets at most one question, and a photo meal none.
    if estimate.question and meal.question is None and meal.source == "text":
        meal.status = "needsQuestion"
        meal.question = estimate.question.text
        meal.question_options = [option.label for option in estimate.question.options]
        meal.question_option_details = [option.detail for option in estimate.question.options]
    else:
        meal.status = "ready"
        meal.needs_review = requires_review(estimate) or estimate.question is not None


def apply_failure(user: User, meal: Meal, failure_code: FailureCode) -> None:
    """A meal that already has foods keeps them; otherwise it fails and costs no allowance."""
    meal.failure_code = failure_code
    if meal.foods or meal.was_estimated:
        meal.status = "ready"
        meal.needs_review = True
    else:
        meal.status = "failed"
        release_estimate(user, meal)


def apply_food_estimate(food: Food, estimated_food: EstimatedFood) -> None:
    food.status = "ready"
    food.catalog_name = estimated_food.name
    food.has_portion = True
    food.amount = estimated_food.amount
    food.unit = estimated_food.unit
    food.grams = estimated_food.grams
    food.nutrients = estimated_food.nutrients
    food.confidence = estimated_food.confidence
    food.is_usual = estimated_food.is_usual
    food.is_implausible = estimated_food.is_implausible
    food.alternatives = list(estimated_food.alternatives)
    food.units = [
        {"unit": unit, "grams": grams} for unit, grams in estimated_food.unit_grams.items()
    ]
    food.source = estimated_food.source


def _create_food(estimated_food: EstimatedFood) -> Food:
    food = Food(name=estimated_food.name)
    apply_food_estimate(food, estimated_food)
    return food
