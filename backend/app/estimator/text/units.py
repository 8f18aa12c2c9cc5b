"""The weight of one unit of a food."""

from collections.abc import Mapping

from app.estimator.catalog.food import Food, Role
from app.estimator.text import vocabulary

MAX_OFFERED_UNITS = 10

# Units that stand in for one another when a food has a weight for only one of them.
_SIMILAR_UNITS = {
    "piece": ("medium", "slice", "square", "fillet", "strip", "link", "patty", "stick", "bar"),
    "slice": ("strip", "wedge", "piece"),
    "strip": ("slice", "piece"),
    "link": ("piece", "medium"),
    "patty": ("piece", "medium"),
    "fillet": ("piece", "medium"),
    "square": ("piece",),
    "stick": ("piece",),
    "wedge": ("slice",),
    "spear": ("stalk", "piece"),
    "stalk": ("spear", "piece"),
    "floret": ("piece",),
    "package": ("packet", "bag", "pouch", "box", "container"),
    "packet": ("package", "bag", "pouch"),
    "bag": ("package", "packet", "pouch"),
    "pouch": ("packet", "package", "box"),
    "box": ("package", "carton", "pouch"),
    "carton": ("container", "box"),
    "container": ("pot", "carton", "package"),
    "pot": ("container",),
    "bowl": ("plate",),
    "plate": ("bowl",),
}


def find_unit_grams(food: Food, unit: str) -> float | None:
    """Return the grams in one `unit` of `food`, or None if the unit does not apply to it."""
    if unit in food.portions:
        return food.portions[unit]
    if unit == "oz" and food.group.role is Role.DRINK:
        return find_unit_grams(food, "fl oz")
    if unit in vocabulary.MASS_UNITS:
        return vocabulary.MASS_UNITS[unit]
    if unit in vocabulary.VOLUME_UNITS:
        return vocabulary.VOLUME_UNITS[unit] * _get_density(food)
    if unit in ("serving", "order"):
        return food.portions.get("serving", food.default_grams)
    size, base_unit = split_size(unit)
    if (
        unit in food.group.portions
        and (size not in ("small", "medium", "large") or base_unit)
        and size
    ):
        return food.group.portions[unit]
    if size and base_unit:
        grams = find_unit_grams(food, base_unit)
        return grams and grams * vocabulary.SIZES[size]
    if size:
        return _find_size_grams(food, size)
    return _find_inherited_grams(food, unit)


def split_size(unit: str) -> tuple[str | None, str]:
    """Split `large slice` into its size and its base unit; either may be absent."""
    for size in vocabulary.SIZES:
        if unit == size or unit.startswith(f"{size} "):
            return size, unit.removeprefix(size).strip()
    return None, unit


def is_bulk_unit(unit: str) -> bool:
    """Return whether `unit` measures or contains a food instead of counting its items."""
    base_unit = split_size(unit)[1]
    tables = (vocabulary.MASS_UNITS, vocabulary.VOLUME_UNITS, vocabulary.APPROXIMATE_UNITS)
    return base_unit in vocabulary.CONTAINER_UNITS or any(base_unit in table for table in tables)


def list_units(food: Food, unit: str, grams: float) -> dict[str, float]:
    """Return the units to offer for `food`, starting with `unit`, which weighs `grams`."""
    exact_units = ("ml", "fl oz", "g") if food.group.role is Role.DRINK else ("g", "oz")
    household_units = [food.default.unit, *food.portions]
    if "cup" in food.portions and food.group.role is Role.CONDIMENT:
        household_units += ["tbsp", "tsp"]
    names = [*list(dict.fromkeys(household_units))[: MAX_OFFERED_UNITS - 3], *exact_units]
    weights = {name: find_unit_grams(food, name) for name in names if name != unit}
    return {unit: grams} | {name: weight for name, weight in weights.items() if weight}


def _get_density(food: Food) -> float:
    """Return grams per milliliter."""
    for portions in (food.portions, food.group.portions):
        for unit in ("cup", "tbsp", "tsp", "fl oz"):
            if unit in portions:
                return portions[unit] / vocabulary.VOLUME_UNITS[unit]
    return 1 if food.group.role is Role.DRINK else 0.6


def _find_size_grams(food: Food, size: str) -> float | None:
    """Scale the nearest size that `food` has a weight for."""
    factor = vocabulary.SIZES[size]
    known_sizes = [known for known in ("small", "medium", "large") if known in food.portions]
    if not known_sizes:
        return None
    nearest = min(known_sizes, key=lambda known: abs(vocabulary.SIZES[known] - factor))
    return food.portions[nearest] * factor / vocabulary.SIZES[nearest]


def _find_inherited_grams(food: Food, unit: str) -> float | None:
    similar_grams = _find_first(food.portions, _SIMILAR_UNITS.get(unit, ()))
    if unit == "piece" and not is_bulk_unit(food.default.unit):
        return food.portions[food.default.unit]
    if unit in ("piece", "bowl", "plate") and similar_grams:
        return similar_grams
    if unit in food.group.portions:
        return food.group.portions[unit]
    if unit in vocabulary.APPROXIMATE_UNITS:
        return vocabulary.APPROXIMATE_UNITS[unit] * _get_density(food)
    return similar_grams or _find_first(food.group.portions, _SIMILAR_UNITS.get(unit, ()))


def _find_first(portions: Mapping[str, float], units: tuple[str, ...]) -> float | None:
    return next((portions[unit] for unit in units if unit in portions), None)
