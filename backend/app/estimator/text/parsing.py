"""Runs the stages that turn a description into a meal."""

import unicodedata
from dataclasses import replace

from app.estimator.catalog.food import Dataset
from app.estimator.text import vocabulary
from app.estimator.text.combos import expand_combos
from app.estimator.text.composition import Item, Meal, compose_meal
from app.estimator.text.lexicon import Lexicon
from app.estimator.text.matching import Mention, match_phrases
from app.estimator.text.phrases import Link, split_phrases
from app.estimator.text.quantities import Quantity
from app.estimator.types import NoFoodFoundError

MAX_FOODS = 50
MIN_PROSE_FILLER_COUNT = 4
MIN_EXACT_QUALITY = 0.97
MAX_GENERIC_NAME_WORDS = 2


def find_mentions(text: str, lexicon: Lexicon) -> tuple[list[Mention], list[str]]:
    """Return the foods in `text`, and its parts that may be foods but match none."""
    text = unicodedata.normalize("NFC", text)
    tokens = lexicon.tokenize(text)
    food = lexicon.find_food(text)
    if food and food.dataset is Dataset.EVERYDAY:
        return [Mention(food, Link.STOP, Quantity(), tuple(tokens), quality=1)], []
    matches = match_phrases(split_phrases(tokens), lexicon)
    unmatched_text = [text[words[0].start : words[-1].end] for words in matches.unmatched]
    return list(expand_combos(matches.mentions, lexicon)), list(dict.fromkeys(unmatched_text))


def parse_food(name: str, lexicon: Lexicon) -> Item:
    """Return the food that `name` is the name of, or else the first food in it.

    An everyday food that explains `name` in full ("potatoes") wins over a USDA food of that name.
    """
    mentions, _ = find_mentions(name, lexicon)
    is_everyday_name = (
        len(mentions) == 1
        and mentions[0].food.dataset is Dataset.EVERYDAY
        and mentions[0].quality >= MIN_EXACT_QUALITY
        and len(mentions[0].words) <= MAX_GENERIC_NAME_WORDS
    )
    if not is_everyday_name and (food := lexicon.find_food(name)):
        mentions = [Mention(food, Link.STOP, Quantity(), (), quality=1)]
    return _compose_or_raise(mentions).items[0]


def _compose_or_raise(mentions: list[Mention]) -> Meal:
    meal = compose_meal(mentions)
    if not meal.items:
        raise NoFoodFoundError("the text names no known food")
    return meal


def parse_meal(description: str, lexicon: Lexicon) -> tuple[Meal, list[str]]:
    """Return the meal and its unmatched text. Raises NoFoodFoundError if it has no food."""
    mentions, unmatched_text = find_mentions(description, lexicon)
    meal = _compose_or_raise(mentions)
    overflow = [item.food.name for item in meal.items[MAX_FOODS:]]
    is_prose = _is_prose(description)
    items = [replace(item, is_in_prose=is_prose) for item in meal.items[:MAX_FOODS]]
    return Meal(items, meal.excluded), [*unmatched_text, *dict.fromkeys(overflow)]


def _is_prose(description: str) -> bool:
    filler_count = sum(word in vocabulary.FILLERS for word in description.lower().split())
    return filler_count >= MIN_PROSE_FILLER_COUNT
