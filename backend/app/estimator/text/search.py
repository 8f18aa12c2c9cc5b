"""Finds the food that best explains a span of phrases."""

from collections.abc import Sequence

from app.estimator.text import vocabulary
from app.estimator.text.documents import (
    STOP_STEMS,
    STRONG_STEMS,
    format_head_term,
    format_pair_terms,
)
from app.estimator.text.index import Match, Query
from app.estimator.text.lexicon import Lexicon
from app.estimator.text.phrases import Link, Phrase
from app.estimator.text.tokens import Kind, Token

NOUN_WEIGHT = 1.0
DECISIVE_MODIFIER_WEIGHT = 1.6
STRONG_MODIFIER_WEIGHT = 1.0
WEAK_MODIFIER_WEIGHT = 0.5
FAINT_MODIFIER_WEIGHT = 0.25
HEAD_WEIGHT = 0.8
PAIR_WEIGHT = 0.15
CONNECTED_PAIR_WEIGHT = 0.45
MIN_SCORE = -0.3
# Common English words name a food only when they give nearly its whole name: "dog" does not.
MIN_COMMON_WORD_SCORE = 1.12
MAX_PROSE_PENALTY = 0.2


def build_query(span: Sequence[Phrase]) -> dict[str, float]:
    query: dict[str, float] = {}
    head_words = span[0].words
    stems: list[str] = []
    is_past_head = False
    for index, phrase in enumerate(span):
        if index:
            is_past_head = is_past_head or phrase.link not in (Link.AND, Link.COMMA, Link.OR)
            head_words = head_words if is_past_head else phrase.words
            stems.append("and")
        prefix = "no_" if index and phrase.link is Link.NOT else ""
        for word in (*phrase.words, *phrase.remarks):
            stems.append(word.stem if word.stem in STOP_STEMS else prefix + word.stem)
            query[stems[-1]] = max(_get_weight(word), query.get(stems[-1], 0))
    for term in format_pair_terms(stems):
        query[term] = CONNECTED_PAIR_WEIGHT if "&" in term else PAIR_WEIGHT
    for head in (find_head(head_words), head_words[-1]):
        query[format_head_term(head.stem)] = HEAD_WEIGHT
    return query


def find_match(span: Sequence[Phrase], lexicon: Lexicon) -> Match | None:
    """Return the food that explains a noun of every phrase in `span`."""
    query = build_query(span)
    match = lexicon.index.find_best(query, {noun.stem for noun in span[0].nouns})
    if match is None or match.score < MIN_SCORE:
        return None
    for phrase in span[1:]:
        prefix = "no_" if phrase.link is Link.NOT else ""
        if not any(match.has_term(prefix + noun.stem) for noun in phrase.nouns):
            return None
    nouns = [noun for phrase in span for noun in phrase.nouns if match.has_term(noun.stem)]
    is_prose = all(lexicon.speller.is_common_english(noun.text) for noun in nouns)
    is_weak = match.score < MIN_COMMON_WORD_SCORE and match.get_penalty(query) > MAX_PROSE_PENALTY
    return None if is_prose and is_weak else match


def rate_match(match: Match, query: Query, words: Sequence[Token]) -> float:
    weights = [
        (_get_weight(word), match.has_term(word.stem) or match.has_term(f"no_{word.stem}"))
        for word in words
        if word.stem not in STOP_STEMS and (word.kind is Kind.NOUN or word.stem in STRONG_STEMS)
    ]
    matched_weight = sum(weight for weight, is_matched in weights if is_matched)
    missed_weight = sum(weight for weight, is_matched in weights if not is_matched)
    penalty = match.get_penalty(query)
    return matched_weight / (matched_weight + 0.5 * missed_weight + 0.5 * penalty + 1e-9)


def find_head(words: Sequence[Token]) -> Token:
    """Return the last noun before any preposition inside a name ("beans on toast")."""
    nouns = [word for word in words if word.kind is Kind.NOUN]
    for index, noun in enumerate(nouns):
        if index and noun.text in ("with", "on", "in"):
            return nouns[index - 1]
    return nouns[-1]


def _get_weight(word: Token) -> float:
    if word.kind is Kind.NOUN or (word.kind is Kind.UNIT and word.text in vocabulary.NAMING_UNITS):
        return NOUN_WEIGHT
    if word.text in vocabulary.FAINT_MODIFIERS:
        return FAINT_MODIFIER_WEIGHT
    if word.text in vocabulary.DECISIVE_MODIFIERS:
        return DECISIVE_MODIFIER_WEIGHT
    return STRONG_MODIFIER_WEIGHT if word.stem in STRONG_STEMS else WEAK_MODIFIER_WEIGHT
