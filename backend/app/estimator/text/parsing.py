"""Runs the stages that turn a description into a meal."""

import unicodedata

from app.estimator.text.composition import Meal, compose_meal
from app.estimator.text.lexicon import Lexicon
from app.estimator.text.matching import Mention, match_phrases
from app.estimator.text.phrases import Link, split_phrases
from app.estimator.text.quantities import Quantity
from app.estimator.types import NoFoodFoundError

MAX_FOODS = 50


def find_mentions(text: str, lexicon: Lexicon) -> tuple[list[Mention], list[str]]:
    """Return the foods in `text`, and its parts that may be foods but match none."""
    text = unicodedata.normalize("NFC", text)
    tokens = lexicon.tokenize(text)
    food = lexicon.foods_by_name.get(" ".join(text.split()).casefold())
    if food:
        return [Mention(food, Link.STOP, Quantity(), tuple(tokens), quality=1)], []
    matches = match_phrases(split_phrases(tokens), lexicon)
    unmatched_text = [text[words[0].start : words[-1].end] for words in matches.unmatched]
    return matches.mentions, list(dict.fromkeys(unmatched_text))


def parse_meal(description: str, lexicon: Lexicon) -> tuple[Meal, list[str]]:
    """Return the meal and its unmatched text. Raises NoFoodFoundError if it has no food."""
    mentions, unmatched_text = find_mentions(description, lexicon)
    meal = compose_meal(mentions)
    if not meal.items:
        raise NoFoodFoundError("description names no known food")
    overflow = [item.food.name for item in meal.items[MAX_FOODS:]]
    return Meal(meal.items[:MAX_FOODS], meal.excluded), [*unmatched_text, *dict.fromkeys(overflow)]
