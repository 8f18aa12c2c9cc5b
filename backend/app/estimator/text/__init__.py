"""Estimates a meal from its description. docs/estimation.md explains the stages."""

from dataclasses import replace

from app.estimator.catalog.food import Role
from app.estimator.text.answers import apply_answer
from app.estimator.text.composition import Item, Meal
from app.estimator.text.estimates import build_estimate, build_food, get_usual_names
from app.estimator.text.lexicon import Lexicon, load_catalog
from app.estimator.text.parsing import MAX_FOODS, parse_food, parse_meal
from app.estimator.text.portions import Basis, Serving, build_serving
from app.estimator.text.quantities import Quantity, parse_quantity
from app.estimator.text.questions import choose_question
from app.estimator.text.units import find_unit_grams
from app.estimator.text.vocabulary import MASS_UNITS
from app.estimator.types import Corrections, Estimate, EstimatedFood

__all__ = ["estimate_answered_text", "estimate_food", "estimate_text", "load_catalog"]

UNSURE_CONFIDENCE = 0.5


def estimate_text(description: str, corrections: Corrections | None = None) -> Estimate:
    """Return an estimate that may carry one question. Raises NoFoodFoundError."""
    lexicon, corrections = load_catalog(), corrections or {}
    meal, unmatched_text = parse_meal(description, lexicon)
    estimate = build_estimate(meal, unmatched_text, corrections, lexicon)
    question = choose_question(meal.items, get_usual_names(meal, corrections))
    return replace(_mark_unsure(estimate), question=question.question) if question else estimate


def estimate_answered_text(
    description: str, answer: str | None, corrections: Corrections | None = None
) -> Estimate:
    """Return an estimate without a question. Raises NoFoodFoundError.

    `answer` is an option's label or free text. None, or text that states no amount, keeps the
    typical portion and lowers the confidence to UNSURE_CONFIDENCE.
    """
    lexicon, corrections = load_catalog(), corrections or {}
    meal, unmatched_text = parse_meal(description, lexicon)
    question = choose_question(meal.items, get_usual_names(meal, corrections))
    if question and answer:
        index = question.item_index
        if answered_items := apply_answer(meal.items[index], question, answer, lexicon):
            items = [*meal.items[:index], *answered_items, *meal.items[index + 1 :]]
            answered_meal = Meal(items[:MAX_FOODS], meal.excluded)
            return build_estimate(answered_meal, unmatched_text, corrections, lexicon)
    estimate = build_estimate(meal, unmatched_text, corrections, lexicon)
    return _mark_unsure(estimate) if question or answer is None else estimate


def estimate_food(
    name: str,
    amount: float | None = None,
    unit: str | None = None,
    corrections: Corrections | None = None,
) -> EstimatedFood:
    """Estimate the first food in `name`, which may state an amount. Raises NoFoodFoundError.

    `amount` replaces that amount, unless `unit` does not apply to the food.
    """
    lexicon = load_catalog()
    item = parse_food(name, lexicon)
    food = item.food
    if food.group.role is Role.CONDIMENT and food.addition and item.serving.basis is Basis.TYPICAL:
        item = replace(item, serving=build_serving(food, food.addition, Basis.TYPICAL))
    if amount is not None and (serving := _find_serving(item, amount, unit, lexicon)):
        mention = replace(item.mention, quantity=Quantity(count=amount))
        item = replace(item, mention=mention, serving=serving)
    return build_food(item, corrections or {}, lexicon)


def _find_serving(item: Item, amount: float, unit: str | None, lexicon: Lexicon) -> Serving | None:
    if unit is None:
        return replace(item.serving, amount=amount, basis=Basis.COUNTED)
    quantity = parse_quantity(lexicon.tokenize(unit))
    base_unit = quantity.measure.unit if quantity.measure else quantity.unit
    for name in (unit.strip().lower(), " ".join(filter(None, (quantity.size, base_unit)))):
        if grams := find_unit_grams(item.food, name):
            basis = Basis.MEASURED if name in MASS_UNITS else Basis.COUNTED
            return Serving(amount, name, grams, basis)
    return None


def _mark_unsure(estimate: Estimate) -> Estimate:
    return replace(estimate, confidence=min(estimate.confidence, UNSURE_CONFIDENCE))
