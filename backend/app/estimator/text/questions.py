"""Chooses the one portion question that a vague description deserves."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass, replace
from fractions import Fraction

from app.estimator.catalog.food import Food, Role
from app.estimator.naming import format_in_sentence
from app.estimator.text import vocabulary
from app.estimator.text.composition import Item
from app.estimator.text.naming import format_item_name, pluralize
from app.estimator.text.portions import Basis, Serving, build_serving
from app.estimator.text.units import find_unit_grams, is_bulk_unit, split_size
from app.estimator.types import Question, QuestionOption

MIN_QUESTION_KCAL = 40
MIN_QUESTION_SHARE = 0.45
MIN_BOWL_GRAMS = 130
MAX_SMALL_ITEM_GRAMS = 65

_BOWL_CUPS = {"A small bowl": 1, "A regular bowl": 1.5, "A large bowl": 2.5}
_SIZE_FACTORS = {"small": 0.5, "regular": 1, "large": 1.5}


@dataclass(frozen=True, slots=True)
class PortionQuestion:
    item_index: int
    question: Question
    servings: Mapping[str, Serving]
    """Keyed by the case-folded label of each option."""


def choose_question(items: Sequence[Item], settled_names: set[str]) -> PortionQuestion | None:
    """Ask about the largest vague food, unless it is minor or named in `settled_names`."""
    total_kcal = sum(item.kcal for item in items)
    candidates = [
        index
        for index, item in enumerate(items)
        if item.food.name not in settled_names
        and (item.serving.basis is Basis.VAGUE or (len(items) == 1 and _is_bare_name(item)))
        and item.kcal >= max(MIN_QUESTION_KCAL, MIN_QUESTION_SHARE * total_kcal)
    ]
    if not candidates:
        return None
    index = max(candidates, key=lambda index: items[index].kcal)
    food = items[index].food
    servings = _list_servings(food)
    question = Question(
        text=_format_question(items[index], is_counted=next(iter(servings))[0].isdigit()),
        options=tuple(
            QuestionOption(label, _describe_serving(serving, label))
            for label, serving in servings.items()
        ),
    )
    return PortionQuestion(
        index, question, {label.casefold(): serving for label, serving in servings.items()}
    )


def _format_question(item: Item, is_counted: bool) -> str:
    name = format_in_sentence(format_item_name(item))
    head = item.mention.head or item.mention.words[-1]
    if len(item.mention.words) == 1 and name.endswith(f" {head.text}"):
        name = head.text  # Someone who typed "rice" is not asked about white rice.
    if not name.endswith("s") or name.endswith(("ss", "us")):
        return f"How much {name} did you have?"
    return (
        f"How many {name} did you have?" if is_counted else f"How big was your portion of {name}?"
    )


def _is_bare_name(item: Item) -> bool:
    mention = item.mention
    is_one_word = len(mention.words) == 1
    return item.food.has_variable_portion and is_one_word and not mention.quantity.is_stated


def _list_servings(food: Food) -> dict[str, Serving]:
    """Return a small, a regular and a large serving, keyed by label."""
    default = build_serving(food, food.default, Basis.APPROXIMATE)
    if food.group.role is Role.DRINK and default.grams >= MIN_BOWL_GRAMS:
        return {
            f"A {size} glass": _convert(food, 25 * round(default.grams * factor / 25), "ml")
            for size, factor in _SIZE_FACTORS.items()
        }
    is_spooned = default.unit in ("cup", "bowl", "plate") or food.group.role is Role.DISH
    if is_spooned and is_bulk_unit(default.unit) and default.grams >= MIN_BOWL_GRAMS:
        return {label: _convert(food, cups, "cup") for label, cups in _BOWL_CUPS.items()}
    is_sized = split_size(default.unit)[0] is not None
    is_counted = default.unit in ("handful", "tbsp") or not is_bulk_unit(default.unit)
    if is_counted and default.unit_grams <= (MAX_SMALL_ITEM_GRAMS if is_sized else MIN_BOWL_GRAMS):
        noun = format_in_sentence(food.name) if is_sized else default.unit
        step = max(round(default.amount / 2), 1)
        counts = (step, 2 * step, (3 if default.unit_grams > 40 else 4) * step)
        return {
            f"{count} {_format_unit(noun, count)}": replace(default, amount=count)
            for count in counts
        }
    return {
        f"A {size} portion": replace(default, amount=float(f"{default.amount * factor:.2g}"))
        for size, factor in _SIZE_FACTORS.items()
    }


def _convert(food: Food, amount: float, unit: str) -> Serving:
    return Serving(amount, unit, find_unit_grams(food, unit) or 1, Basis.APPROXIMATE)


def _describe_serving(serving: Serving, label: str) -> str:
    if serving.unit in vocabulary.VOLUME_UNITS and not label[0].isdigit():
        return (
            f"About {_format_amount(serving.amount)} {_format_unit(serving.unit, serving.amount)}"
        )
    grams = serving.grams
    return f"About {round(grams) if grams < 20 else 5 * round(grams / 5)} g"


def _format_unit(unit: str, amount: float) -> str:
    if amount <= 1:
        return unit.removesuffix("s") if not unit.endswith("ss") else unit
    return unit if unit in ("ml", "tbsp", "tsp", "fl oz") or unit.endswith("s") else pluralize(unit)


def _format_amount(amount: float) -> str:
    whole, remainder = divmod(Fraction(amount).limit_denominator(4), 1)
    symbols = {"0": "", "1/4": "¼", "1/3": "⅓", "1/2": "½", "2/3": "⅔", "3/4": "¾"}
    return f"{whole or ''}{symbols[str(remainder)]}" or "¼"
