"""Joins food names into a meal name. It loads no catalog, so the API process can import it."""

import re
from collections.abc import Sequence
from pathlib import Path

MAX_NAMED_FOODS = 3
MAX_NAME_LENGTH = 48

_PROPER_WORDS = frozenset(Path(__file__).with_name("proper_words.txt").read_text().split())


def join_food_names(names_with_kcal: Sequence[tuple[str, float]]) -> str:
    """Return a name such as "Egg, toast and coffee" for one or more foods."""
    return capitalize_initial(list_largest_foods(names_with_kcal, MAX_NAME_LENGTH))


def list_largest_foods(names_with_kcal: Sequence[tuple[str, float]], max_length: int) -> str:
    """List, in their given order, as many of the foods with the most kcal as fit `max_length`."""
    names = [name for name, _ in names_with_kcal]
    by_kcal = sorted(names_with_kcal, key=lambda food: food[1], reverse=True)
    largest_names = list(dict.fromkeys(name for name, _ in by_kcal))
    text = ""
    for count in range(MAX_NAMED_FOODS, 0, -1):
        *others, last = map(format_in_sentence, sorted(largest_names[:count], key=names.index))
        text = f"{', '.join(others)} and {last}" if others else last
        if len(text) <= max_length:
            break
    return text


def format_in_sentence(name: str) -> str:
    """Lower-case the initial of `name`, unless it is a proper name such as "Big Mac"."""
    first_word, *other_words = re.split(r"[ -]", name)
    is_proper = (
        first_word.lower() in _PROPER_WORDS
        or first_word.endswith("'s")
        or first_word[1:] != first_word[1:].lower()
        or any(word.istitle() and word.lower() not in _PROPER_WORDS for word in other_words[:1])
    )
    return name if is_proper else name[:1].lower() + name[1:]


def capitalize_initial(text: str) -> str:
    return text[:1].upper() + text[1:]
