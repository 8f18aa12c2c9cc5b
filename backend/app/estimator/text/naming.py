"""Names a meal after its items."""

import re
from collections.abc import Sequence

from app.estimator.naming import MAX_NAME_LENGTH, join_food_names, list_largest_foods
from app.estimator.text.composition import Item
from app.estimator.text.words import stem_word


def name_meal(items: Sequence[Item]) -> str:
    """Return a name such as "Eggs and toast" or "Coffee with milk and sugar"."""
    mains = [(format_item_name(item), item.kcal) for item in items if item.host is None]
    additions = [(format_item_name(item), item.kcal) for item in items if item.host]
    name = join_food_names(mains or additions)
    if len(mains) != 1 or not additions or " with" in name:
        return name
    prefix = f"{name} with "
    long_name = prefix + list_largest_foods(additions, MAX_NAME_LENGTH - len(prefix))
    return long_name if len(long_name) <= MAX_NAME_LENGTH else name


def format_item_name(item: Item) -> str:
    """Use the plural if the user did: the food "Egg" is "Eggs" in "two eggs"."""
    name = item.food.name
    head_stem = stem_word(name.split()[-1].lower())
    is_plural = any(
        word.stem == head_stem and word.text.endswith("s") for word in item.mention.words
    )
    return pluralize(name) if is_plural and not name.endswith("s") else name


def pluralize(noun: str) -> str:
    if noun.endswith(("ch", "sh", "ss", "x", "ato")):
        return f"{noun}es"
    return re.sub(r"(?<=[^aeiou])y$", "ie", re.sub(r"(?<=[ael])f$", "ve", noun)) + "s"
