"""Applies the answer to a portion question."""

from dataclasses import replace

from app.estimator.catalog.food import Food
from app.estimator.text.composition import Item, compose_meal
from app.estimator.text.lexicon import Lexicon
from app.estimator.text.parsing import find_mentions
from app.estimator.text.phrases import Link
from app.estimator.text.quantities import combine_numbers, parse_quantity
from app.estimator.text.questions import PortionQuestion
from app.estimator.text.tokens import Kind
from app.estimator.text.words import stem_name

_REGULAR_WORDS = frozenset({"regular", "normal", "average", "usual", "typical", "standard"})


def apply_answer(
    item: Item, question: PortionQuestion, answer: str, lexicon: Lexicon
) -> list[Item] | None:
    """Return what replaces `item`, or None if `answer` states neither an amount nor a food."""
    if serving := question.servings.get(answer.strip().casefold()):
        return [replace(item, serving=serving, is_answered=True)]
    tokens = combine_numbers(lexicon.tokenize(answer))
    end = next(
        (index for index, token in enumerate(tokens) if token.text == Link.WITH), len(tokens)
    )
    quantity = parse_quantity(tokens[:end])
    if any(token.text in _REGULAR_WORDS for token in tokens):
        quantity = replace(quantity, size=quantity.size or "medium")
    if quantity.vague_factor and any(token.text == Link.NOT for token in tokens):
        quantity = replace(quantity, vague_factor=1 / quantity.vague_factor)
    mentions = [mention for mention in find_mentions(answer, lexicon)[0] if mention.quality > 0.8]
    if mentions and mentions[0].link is not Link.WITH and _is_same_kind(mentions[0].food, item):
        items = compose_meal(mentions).items
    elif quantity.count == 0 or not (quantity.has_amount or quantity.size or quantity.vague_factor):
        return None
    else:
        nouns = tuple(token for token in tokens[:end] if token.kind is Kind.NOUN)
        mention = replace(item.mention, quantity=quantity, words=(*item.mention.words, *nouns))
        additions = [other for other in mentions if other.words[0].start >= tokens[end - 1].end]
        items = compose_meal([replace(mention, link=Link.STOP), *additions]).items
    return [replace(answered, is_answered=True) for answered in items] or None


def _is_same_kind(food: Food, item: Item) -> bool:
    """Return whether `food` is a more specific name for the item: "penne" for "pasta"."""
    return food.group is item.food.group or stem_name(item.food.name)[-1] in stem_name(food.name)
