"""Describes each way to name a food as weighted search terms."""

import re
from collections.abc import Iterator, Mapping, Sequence
from dataclasses import dataclass
from functools import cache
from itertools import pairwise

from app.estimator.catalog.food import Dataset, Food
from app.estimator.text import vocabulary
from app.estimator.text.tokens import MODIFIER_STEMS
from app.estimator.text.words import stem_name, stem_word, stem_words

DATASET_PRIORS = {
    Dataset.EVERYDAY: 0.0,
    Dataset.FNDDS: -0.3,
    Dataset.SR: -0.7,
    Dataset.BRANDED: -0.7,
}
ALIAS_PRIOR = -0.01
UNSPECIFIED_PRIOR = 0.08

# The cost of a document's term that the query lacks.
ALIAS_PENALTY = 1.5
ALIAS_MODIFIER_PENALTY = 0.9
HEAD_PENALTY = 1.0
STRONG_MODIFIER_PENALTY = 0.6
BRANDED_PENALTY = 0.4
BRAND_PENALTY = 1.0
QUALIFIER_PENALTY = 0.35
MINOR_PENALTY = 0.12
NEUTRAL_PENALTY = 0.02
MODIFIER_PENALTY_SHARE = 0.6

STRONG_STEMS = stem_words(vocabulary.STRONG_MODIFIERS)
_NEUTRAL_STEMS = stem_words(vocabulary.NEUTRAL_WORDS)
_PREPOSITIONS = stem_words(frozenset({"with", "on", "in", "from"}))
_HEAD_ENDINGS = _PREPOSITIONS | {"and", "or"}
_NEGATIONS = stem_words(frozenset({"no", "non", "not", "without", "than", "excluding"}))
STOP_STEMS = _PREPOSITIONS | stem_words(
    frozenset(
        {
            "and",
            "or",
            "of",
            "the",
            "a",
            "to",
            "as",
            "for",
            "n",
            "&",
            ",",
            "/",
            ".",
            ";",
            ":",
            "-",
            "(",
            ")",
        }
    )
)
_CHAIN_PREFIXES = tuple(vocabulary.CHAIN_NAMES)
_UNSPECIFIED = re.compile(r"NFS|NS as to")


@dataclass(frozen=True, slots=True)
class Document:
    food: Food
    prior: float
    penalties: Mapping[str, float]
    """The document's terms, each with its cost when the query lacks it."""
    order_terms: frozenset[str]
    """Terms for the head noun and adjacent words: "milk chocolate" is not "chocolate milk"."""
    optional_terms: frozenset[str] = frozenset()
    """Terms of the food's other names, which earn partial credit."""


def format_head_term(stem: str) -> str:
    return f"^{stem}"


def format_pair_terms(stems: Sequence[str]) -> list[str]:
    """Return a term for each two adjacent words, which tells whether a connector is between."""
    words = [(index, stem) for index, stem in enumerate(stems) if stem not in STOP_STEMS]
    return [
        f"{first} {second}" if second_index == first_index + 1 else f"{first} & {second}"
        for (first_index, first), (second_index, second) in pairwise(words)
    ]


def build_documents(food: Food) -> Iterator[Document]:
    if food.dataset is Dataset.EVERYDAY:
        yield from _build_alias_documents(food)
    elif food.dataset is Dataset.BRANDED:
        terms, order_terms = _analyze_segment(food.description)
        penalties = dict.fromkeys(terms, BRANDED_PENALTY) | {terms[0]: BRAND_PENALTY}
        yield Document(food, DATASET_PRIORS[food.dataset], penalties, order_terms)
    else:
        yield _build_description_document(food)


def _build_alias_documents(food: Food) -> Iterator[Document]:
    names = (food.name, *food.aliases)
    analyses = [_analyze_segment(name) for name in names]
    modifiers = {
        term for terms, _ in analyses for term in terms if term in MODIFIER_STEMS
    } - STRONG_STEMS
    units = vocabulary.NAMING_UNITS.intersection(food.portions)
    optional_terms = frozenset(
        {*modifiers, *map(stem_word, units), *_build_description_document(food).penalties}
    )
    for index, (terms, order_terms) in enumerate(analyses):
        penalties = {
            term: ALIAS_MODIFIER_PENALTY if term in MODIFIER_STEMS else ALIAS_PENALTY
            for term in terms
        }
        if len(terms) > 2 and names[index].lower().replace("'", "").startswith(_CHAIN_PREFIXES):
            penalties[terms[-1]] = MINOR_PENALTY  # "Domino's pepperoni" is a pizza.
        yield Document(food, ALIAS_PRIOR if index else 0, penalties, order_terms, optional_terms)


def _build_description_document(food: Food) -> Document:
    description, _, parenthetical = food.description.partition("(")
    remark, _, remainder = parenthetical.partition(")")
    segments = [segment.strip() for segment in (description + remainder).split(",")]
    specific_segments = [segment for segment in segments if not _UNSPECIFIED.search(segment)]
    has_class = len(specific_segments) > 1 and segments[0].lower() in vocabulary.CLASS_NAMES
    remark_terms, order_terms = _analyze_segment(remark)
    penalties = dict.fromkeys(remark_terms, MINOR_PENALTY)
    for index, segment in reversed(list(enumerate(specific_segments))):
        if index == 0:
            penalty = MINOR_PENALTY if has_class else HEAD_PENALTY
        else:
            penalty = QUALIFIER_PENALTY
        penalties |= _weigh_segment(segment, penalty)
        if index <= has_class:
            order_terms |= _analyze_segment(segment)[1]
    bonus = UNSPECIFIED_PRIOR if len(specific_segments) < len(segments) else 0
    return Document(food, DATASET_PRIORS[food.dataset] + bonus, penalties, order_terms)


@cache
def _weigh_segment(segment: str, base_penalty: float) -> dict[str, float]:
    """Alternatives ("chicken or turkey") share a penalty. A brand in capitals must be named."""
    share = 0.5 if " or " in segment or "/" in segment else 1
    penalties = {}
    for term in _analyze_segment(segment)[0]:
        is_head_noun = base_penalty == HEAD_PENALTY and term not in MODIFIER_STEMS
        if term.startswith("no_") or (term in _NEUTRAL_STEMS and not is_head_noun):
            penalties[term] = NEUTRAL_PENALTY
        elif term in STRONG_STEMS:
            penalties[term] = STRONG_MODIFIER_PENALTY * share
        elif term in MODIFIER_STEMS:
            penalties[term] = base_penalty * MODIFIER_PENALTY_SHARE * share
        else:
            penalties[term] = base_penalty * share
    if penalties and segment[:4].isupper():
        brand, *rest = penalties
        return {brand: BRAND_PENALTY} | {term: penalties[term] / 2 for term in rest}
    return penalties


@cache
def _analyze_segment(segment: str) -> tuple[tuple[str, ...], frozenset[str]]:
    """Return the terms and the order terms of one name or comma-separated segment."""
    stems: list[str] = []
    heads = []
    is_negated = is_past_head = False
    for stem in stem_name(segment):
        if stem in _NEGATIONS:
            is_negated = True
            stem = "with"
        if stem in _HEAD_ENDINGS and stems and not is_past_head:
            heads.append(stems[-1])
        is_past_head = is_past_head or stem in _PREPOSITIONS
        stems.append(f"no_{stem}" if is_negated and stem not in STOP_STEMS else stem)
    if not is_past_head:
        heads += stems[-1:]
    terms = tuple(stem for stem in stems if stem not in STOP_STEMS)
    return terms, frozenset((*map(format_head_term, heads), *format_pair_terms(stems)))


def clear_segment_caches() -> None:
    _weigh_segment.cache_clear()
    _analyze_segment.cache_clear()
