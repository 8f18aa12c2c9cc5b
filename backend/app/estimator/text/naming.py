"""Names a meal after its foods."""

import re
from collections.abc import Sequence

from app.estimator.text import vocabulary
from app.estimator.text.composition import Item
from app.estimator.text.words import stem_word

MAX_NAMED_FOODS = 3
MAX_NAME_LENGTH = 48


def name_meal(items: Sequence[Item]) -> str:
    """Return a name such as "Eggs and toast" or "Coffee with milk and sugar"."""
    main_items = [item for item in items if item.host is None]
    if len(main_items) == 1 and len(items) > 1:
        additions = [item for item in items if item.host]
        prefix = f"{_format_item(main_items[0])} with "
        name = prefix + _join_largest(additions, MAX_NAME_LENGTH - len(prefix))
        if len(name) > MAX_NAME_LENGTH or " with " in main_items[0].food.name:
            name = _format_item(main_items[0])
    else:
        name = _join_largest(main_items, MAX_NAME_LENGTH)
    return name[0].upper() + name[1:]


def format_in_sentence(name: str) -> str:
    """Lower-case the initial of `name` unless it begins with a proper name."""
    first_word = re.split(r"[ -]", name)[0].lower()
    is_proper = first_word in vocabulary.PROPER_WORDS or not name[1:].islower()
    return (
        name
        if is_proper and first_word not in vocabulary.WEAK_MODIFIERS - vocabulary.PROPER_WORDS
        else name[0].lower() + name[1:]
    )


def pluralize(noun: str) -> str:
    if noun.endswith(("ch", "sh", "ss", "x", "ato")):
        return f"{noun}es"
    return re.sub(r"(?<=[^aeiou])y$", "ie", re.sub(r"(?<=[ael])f$", "ve", noun)) + "s"


def _join_largest(items: Sequence[Item], max_length: int) -> str:
    """Join the names of as many of the largest items as fit, in the order of `items`."""
    by_size = sorted(items, key=lambda item: item.kcal, reverse=True)
    name = ""
    for count in range(MAX_NAMED_FOODS, 0, -1):
        *others, last = dict.fromkeys(
            _format_item(item) for item in items if item in by_size[:count]
        )
        name = f"{', '.join(others)} and {last}" if others else last
        if len(name) <= max_length:
            break
    return name


def _format_item(item: Item) -> str:
    """Use the plural if the user did: the food "Egg" is "eggs" in "two eggs"."""
    name = format_in_sentence(item.food.name)
    head_stem = stem_word(name.split()[-1].lower())
    is_plural = any(
        word.stem == head_stem and word.text.endswith("s") for word in item.mention.words
    )
    return pluralize(name) if is_plural and not name.endswith("s") else name
