"""Converts the quantity of a mention into an amount, a unit and a weight."""

from dataclasses import dataclass, replace
from enum import Enum, auto

from app.estimator.catalog.food import Food, Portion, Role
from app.estimator.text import vocabulary
from app.estimator.text.matching import Mention
from app.estimator.text.tokens import Kind
from app.estimator.text.units import find_unit_grams, is_bulk_unit, split_size
from app.estimator.text.words import stem_word

MAX_PLURAL_ITEM_KCAL = 220
MIN_COUNT_READ_AS_GRAMS = 50
MAX_PORTION_COUNT = 3
SIDE_PORTION_FACTOR = 0.5
WHOLE_PIZZA_INCHES = 14


_PRODUCT_SIZES = ("mini", "fun size", "king size", "personal", "footlong", "6 inch")


class Basis(Enum):
    """What a weight rests on, from the most certain to the least."""

    MEASURED = auto()
    COUNTED = auto()
    APPROXIMATE = auto()
    TYPICAL = auto()
    VAGUE = auto()


@dataclass(frozen=True, slots=True)
class Serving:
    amount: float
    unit: str
    unit_grams: float
    basis: Basis

    @property
    def grams(self) -> float:
        return self.amount * self.unit_grams

    def scale(self, factor: float) -> "Serving":
        return replace(self, amount=self.amount * factor)

    def round_amount(self) -> "Serving":
        """Round an inferred amount to one that a person would say."""
        step = 0.25 if self.amount < 1 else 0.5 if self.amount < 2 else 1
        return replace(self, amount=max(round(self.amount / step), 1) * step)


def build_serving(food: Food, portion: Portion, basis: Basis) -> Serving:
    return Serving(portion.amount, portion.unit, food.get_grams(portion) / portion.amount, basis)


def resolve_serving(mention: Mention, host: Food | None = None) -> Serving:
    """Return the serving that `mention` states; `host` is the food that it is added to."""
    food, quantity = mention.food, mention.quantity
    count = 1 if quantity.count is None else quantity.count
    if quantity.measure:
        return _resolve_measure(food, quantity.measure).scale(count)
    unit = quantity.unit or _find_named_unit(mention)
    if unit and (serving := _resolve_unit(food, unit, quantity.size)):
        return serving.scale(count)
    if quantity.unit:
        mention = replace(mention, quantity=replace(quantity, size=None))  # "double shot latte"
    if (
        quantity.count is not None
        or quantity.size
        or (quantity.has_article and not quantity.vague_factor)
    ):
        return _resolve_items(mention, count, host)
    serving = resolve_addition(food, host) if host else _resolve_unstated(mention)
    if quantity.vague_factor:
        return replace(serving, basis=Basis.VAGUE).scale(quantity.vague_factor).round_amount()
    return serving


def _resolve_measure(food: Food, measure: Portion) -> Serving:
    if measure.unit == vocabulary.ENERGY_UNIT:
        grams = 100 * measure.amount / food.nutrients.kcal if food.nutrients.kcal else 0
        return Serving(grams or food.default_grams, "g", 1, Basis.MEASURED)
    return Serving(
        measure.amount, measure.unit, find_unit_grams(food, measure.unit) or 1, Basis.MEASURED
    )


def _find_named_unit(mention: Mention) -> str | None:
    """Return a unit among the food's words: "3 egg omelet", "pizza slice", "whole pizza"."""
    if mention.quantity.size:
        return None
    units = {stem_word(unit): unit for unit in mention.food.portions}
    if mention.words and mention.words[0].text == "whole" and "whole" in mention.food.portions:
        return "whole"
    if (
        (mention.quantity.count or 1) > 1
        and not mention.is_plural
        and "whole" in mention.food.portions
    ):
        return None  # "2 pizzas" are whole, but "2 pizza" are slices.
    for word in reversed(mention.words):
        if word.stem in units and (mention.quantity.is_stated or word.kind is Kind.UNIT):
            return units[word.stem]
    return None


def _resolve_unit(food: Food, unit: str, size: str | None) -> Serving | None:
    sized_unit = _choose_sized_unit(food, unit, size) if size else unit
    grams = find_unit_grams(food, sized_unit)
    if grams is None:
        return None
    is_known = unit in food.portions or unit in vocabulary.VOLUME_UNITS
    is_approximate = not is_known or unit in vocabulary.APPROXIMATE_UNITS or unit == "serving"
    return Serving(1, sized_unit, grams, Basis.APPROXIMATE if is_approximate else Basis.COUNTED)


def _choose_sized_unit(food: Food, unit: str, size: str) -> str:
    """Choose between `large slice`, `large` (a large order of fries) and `slice`."""
    sized_unit = f"{size} {unit}"
    if sized_unit in food.portions or sized_unit in food.group.portions:
        return sized_unit
    is_food_name = stem_word(unit) in map(stem_word, food.name.lower().split())
    is_whole_portion = is_food_name or unit in ("serving", "order", "cup", "glass")
    if size in _PRODUCT_SIZES and unit not in ("slice", "container"):
        is_whole_portion = True
    if is_whole_portion and size in food.portions:
        return size
    if is_whole_portion and size in food.group.portions and size in _PRODUCT_SIZES:
        return size
    is_neutral = size == "medium" or size not in vocabulary.SIZES or unit in ("cup", "container")
    return unit if is_neutral else sized_unit


def _resolve_items(mention: Mention, count: float, host: Food | None) -> Serving:
    """Resolve a count without a unit: "20 almonds", "a large latte", "half a pizza"."""
    food, size = mention.food, mention.quantity.size
    if size and (grams := find_unit_grams(food, size)):
        return Serving(count, size, grams, Basis.COUNTED)
    if size and size.endswith(vocabulary.LENGTH_UNIT) and food.group.name == "pizza":
        area_ratio = (float(size.split()[0]) / WHOLE_PIZZA_INCHES) ** 2
        whole_grams = find_unit_grams(food, "whole") or food.default_grams
        return Serving(count * area_ratio * whole_grams, "g", 1, Basis.APPROXIMATE)
    item_unit = _find_item_unit(mention, count)
    if count >= MIN_COUNT_READ_AS_GRAMS and not mention.is_plural:
        return Serving(count, "g", 1, Basis.APPROXIMATE)  # "rice 200"
    if item_unit:
        return (_resolve_unit(food, item_unit, size) or _resolve_unstated(mention)).scale(count)
    basis = Basis.APPROXIMATE if size else Basis.TYPICAL
    serving = resolve_addition(food, host) if host and count == 1 else None
    serving = serving or build_serving(food, food.default, basis)
    if size and size in food.group.portions and food.group.role is Role.DRINK:
        return Serving(count, size, food.group.portions[size], basis)
    if food.group.role is Role.DRINK or food.default.unit in vocabulary.CONTAINER_UNITS:
        serving = replace(serving, basis=Basis.APPROXIMATE)
    if size and size in vocabulary.SIZES:
        serving = serving.scale(vocabulary.SIZES[size]).round_amount()
    return serving.scale(count)


def _find_item_unit(mention: Mention, count: float) -> str | None:
    """Return the unit of one item of the food, or None if the count refers to whole portions."""
    food = mention.food
    is_plural = mention.is_plural
    if count <= 1 and is_plural and food.default.amount > 1:
        return None
    if (
        count < 1
        and "whole" in food.portions
        and food.default.unit in ("slice", "piece", "serving")
    ):
        return "whole"
    # "20 fries" counts pieces, although the default unit of fries is a medium order.
    is_sized_portion = (
        split_size(food.default.unit)[0] and food.name.endswith("s") and count > MAX_PORTION_COUNT
    )
    if not is_bulk_unit(food.default.unit) and not (is_sized_portion and "piece" in food.portions):
        return food.default.unit
    if food.group.role is Role.DRINK or (count <= 1 and is_plural):
        return None
    candidates = [unit for unit in ("medium", "piece", *food.portions) if unit in food.portions]
    unit = next((unit for unit in candidates if not is_bulk_unit(unit)), None)
    if unit is None:
        return (
            "piece"
            if count > MAX_PORTION_COUNT and "piece" in food.group.portions and is_plural
            else None
        )
    is_countable = is_plural or food.name.endswith("s") or count > MAX_PORTION_COUNT
    return unit if is_countable or food.portions[unit] >= food.default_grams / 2 else None


def _resolve_unstated(mention: Mention) -> Serving:
    """Return the default portion, or two items for a plural such as "eggs"."""
    food = mention.food
    serving = build_serving(food, food.default, Basis.TYPICAL)
    if not mention.is_plural and food.name.lower().endswith(serving.unit):
        return replace(serving, amount=1)
    if is_bulk_unit(serving.unit) or serving.amount != 1:
        return serving
    is_small_item = food.get_kcal(serving.grams) <= MAX_PLURAL_ITEM_KCAL
    if mention.is_plural and not food.name.endswith("s") and is_small_item:
        return serving.scale(2)
    return serving


def resolve_addition(food: Food, host: Food) -> Serving:
    """Return the typical serving of `food` in or on `host`."""
    if food.group.name in host.group.additions:
        grams = host.group.additions[food.group.name]
        unit = "cup" if grams > 100 else "tbsp" if grams > 12 else "tsp"
        unit_grams = find_unit_grams(food, unit) or grams
        return Serving(grams / unit_grams, unit, unit_grams, Basis.TYPICAL).round_amount()
    if food.addition:
        return build_serving(food, food.addition, Basis.TYPICAL)
    serving = build_serving(food, food.default, Basis.TYPICAL)
    is_filling = food.group.role is Role.FILLING and host.group.role is Role.DISH
    return serving.scale(SIDE_PORTION_FACTOR).round_amount() if is_filling else serving
