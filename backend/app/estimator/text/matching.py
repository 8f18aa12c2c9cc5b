"""Finds the foods that the phrases of a description mention."""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass, replace
from itertools import groupby

from app.estimator.catalog.food import Dataset, Food, Role
from app.estimator.text import vocabulary
from app.estimator.text.documents import (
    STOP_STEMS,
)
from app.estimator.text.index import Match
from app.estimator.text.lexicon import Lexicon
from app.estimator.text.phrases import ATTACHING_LINKS, Link, Phrase
from app.estimator.text.quantities import Quantity
from app.estimator.text.search import build_query, find_head, find_match, rate_match
from app.estimator.text.spans import FILLED_DISH_STEMS, find_spans
from app.estimator.text.tokens import Kind, Token
from app.estimator.text.words import stem_word, stem_words

RUN_QUALITY = 0.9
MIN_MEAT_DISH_PROTEIN = 9

_MEAT_GROUPS = ("meat", "steak", "poultry", "fish", "shellfish")

_CLASS_STEMS = stem_words(vocabulary.CLASS_WORDS)
_FLAVOR_STEMS = stem_words(vocabulary.FLAVORS)
_FLAVORED_ROLES = (Role.SNACK, Role.DRINK, Role.CONDIMENT)


@dataclass(frozen=True, slots=True)
class Mention:
    food: Food
    link: Link
    quantity: Quantity
    words: tuple[Token, ...]
    """The nouns and modifiers that the user wrote for this food."""
    quality: float
    """From 0 to 1: how completely `food` and `words` explain each other."""
    inner_link: Link | None = None
    """The "with" inside the words of one food ("pasta with pesto"), which a list may continue."""

    head: Token | None = None
    """The noun that names the food; the last of `words` if None."""

    @property
    def is_plural(self) -> bool:
        head = self.head or (self.words[-1] if self.words else None)
        return head is not None and head.text.endswith("s") and not head.text.endswith(("ss", "us"))


@dataclass(frozen=True, slots=True)
class Matches:
    mentions: list[Mention]
    unmatched: list[Sequence[Token]]
    """Runs of words that may be a food."""


def match_phrases(phrases: Sequence[Phrase], lexicon: Lexicon) -> Matches:
    matches = Matches([], [])
    for span in find_spans(phrases, lexicon):
        span_matches = _match_span(span, lexicon)
        matches.mentions.extend(span_matches.mentions)
        matches.unmatched.extend(span_matches.unmatched)
    return matches


def _match_span(span: Sequence[Phrase], lexicon: Lexicon) -> Matches:
    first = span[0]
    is_eaten = first.link not in (Link.NOT, Link.FROM)
    match = find_match(span, lexicon)
    if match is None:
        return Matches([], [first.words] if is_eaten and _may_be_food(first, lexicon) else [])
    words = tuple(word for phrase in span for word in (*phrase.words, *phrase.remarks))
    others = [
        other for run in _find_unexplained_runs(span, match) for other in _match_run(run, lexicon)
    ]
    explained = {word for other in others for word in other.words}
    quality = rate_match(
        match, build_query(span), [word for word in words if word not in explained]
    )
    inner_link = next((phrase.link for phrase in span[1:] if phrase.link in ATTACHING_LINKS), None)
    head = find_head(first.words)
    mention = Mention(
        match.document.food, first.link, first.quantity, words, quality, inner_link, head
    )
    matches = _arrange(mention, others, match)
    unknown = [word for word in words if _is_unknown(word, lexicon)]
    if unknown and is_eaten:
        matches.unmatched.append(unknown)
    return matches


def _is_unknown(word: Token, lexicon: Lexicon) -> bool:
    return (
        word.kind is Kind.NOUN
        and not word.is_in_name
        and word.stem not in lexicon.index
        and not lexicon.speller.is_english(word.text)
    )


def _may_be_food(phrase: Phrase, lexicon: Lexicon) -> bool:
    return phrase.quantity.unit is not None or not all(
        lexicon.speller.is_common_english(noun.text) for noun in phrase.nouns
    )


def _find_unexplained_runs(span: Sequence[Phrase], match: Match) -> Iterator[list[Token]]:
    for phrase in span:
        if phrase.link is not Link.NOT or phrase is span[0]:
            for is_explained, run in groupby(phrase.words, lambda word: match.has_term(word.stem)):
                if not is_explained:
                    yield list(run)


def _match_run(words: Sequence[Token], lexicon: Lexicon) -> list[Mention]:
    """Return the everyday foods that are named in full in a run such as "eggs toast coffee"."""
    words = [word for word in words if word.stem not in STOP_STEMS]
    phrase = Phrase(Link.AND, Quantity(), tuple(words))
    match = find_match([phrase], lexicon) if phrase.nouns else None
    if match is None or match.document.food.dataset is not Dataset.EVERYDAY:
        return []
    if not match.document.penalties.keys() <= {word.stem for word in words}:
        return []
    own_words = tuple(word for word in words if word.stem in match.document.penalties)
    mentions = [Mention(match.document.food, Link.AND, Quantity(), own_words, RUN_QUALITY)]
    for is_own, run in groupby(words, own_words.__contains__):
        mentions += [] if is_own else _match_run(list(run), lexicon)
    return sorted(mentions, key=lambda mention: mention.words[0].start)


def _arrange(mention: Mention, others: Sequence[Mention], match: Match) -> Matches:
    """Decide what the further foods of one span are: flavors, ingredients or a list."""
    if mention.link is Link.NOT:
        return Matches([mention, *(replace(other, link=Link.NOT) for other in others)], [])
    named = replace(
        mention, words=tuple(word for word in mention.words if match.has_term(word.stem))
    )
    others = [other for other in others if not _is_descriptive(other, named)]
    if not others:
        return Matches([mention], [])
    if mention.food.group.role is Role.DISH or named.words[-1].stem in FILLED_DISH_STEMS:
        parts = [
            other if other.food.group.role is Role.DRINK else replace(other, link=Link.INSIDE)
            for other in others
        ]
        return Matches([mention, *parts], [])
    listed = sorted([named, *others], key=lambda listed_food: listed_food.words[0].start)
    quantity = mention.quantity
    if not (quantity.unit or quantity.measure) and (not quantity.is_stated or listed[0].is_plural):
        first = replace(listed[0], link=mention.link, quantity=quantity)
        rest = [replace(other, link=Link.AND, quantity=Quantity()) for other in listed[1:]]
        return Matches([first, *rest], [])
    # One amount means one product: the last food named, unless that is a flavor of the first.
    is_flavored = listed[0].food.group.role in _FLAVORED_ROLES and _is_flavor(listed[-1].words)
    product = replace(listed[0 if is_flavored else -1], link=mention.link, quantity=quantity)
    leftovers = [other for other in listed if not _is_descriptive(other, product)]
    return Matches([product], [other.words for other in leftovers])


def _is_descriptive(other: Mention, mention: Mention) -> bool:
    """Return whether `other` only describes `mention`: "lemon" of a risotto, "nut" of a bar."""
    role, text = mention.food.group.role, " ".join(word.text for word in other.words)
    has_amount = mention.quantity.has_amount
    is_before = other.words[0].start < mention.words[-1].start
    if other.food is mention.food or text in vocabulary.CHAIN_NAMES:
        return True
    if _is_flavor(other.words) and (is_before or has_amount):
        is_seasoning = other.food.group.name in ("citrus", "seasoning", "dressing")
        if role in _FLAVORED_ROLES or is_seasoning or (has_amount and role is not Role.DISH):
            return True
    is_class = stem_word(text) in _CLASS_STEMS
    if role is not Role.DISH:
        return is_class and (mention.quantity.is_stated or other.food.group is mention.food.group)
    # The lamb of a "lamb gyro" replaces the meat that the dish already has.
    has_meat = mention.food.nutrients.protein_g >= MIN_MEAT_DISH_PROTEIN
    is_meat = other.food.group.name in _MEAT_GROUPS
    is_second_dish = other.food.group.role is Role.DISH and mention.quantity.is_stated
    return (
        (is_meat and has_meat)
        or is_second_dish
        or (is_class and other.food.group.role is not Role.FILLING)
    )


def _is_flavor(words: Sequence[Token]) -> bool:
    return all(word.stem in _FLAVOR_STEMS for word in words if word.kind is Kind.NOUN)
