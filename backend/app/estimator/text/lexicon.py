"""Everything that is derived from the catalog once, at load time."""

import gc
from collections import Counter
from collections.abc import Iterator, Mapping, Sequence
from dataclasses import dataclass
from functools import cache

from app.estimator.catalog import load_foods
from app.estimator.catalog.food import Dataset, Food
from app.estimator.text import vocabulary
from app.estimator.text.documents import DATASET_PRIORS, build_documents, clear_segment_caches
from app.estimator.text.index import SearchIndex
from app.estimator.text.spelling import Speller
from app.estimator.text.tokens import Kind, Token, classify_words
from app.estimator.text.words import (
    PhraseTable,
    replace_synonyms,
    split_words,
    stem_name,
    stem_word,
)


@dataclass(frozen=True, slots=True, eq=False)
class Lexicon:
    foods_by_name: Mapping[str, Food]
    """Keyed by case-folded name or alias; everyday foods take precedence, then FNDDS."""
    everyday_foods: Mapping[Food, tuple[str, ...]]
    """In the order of the data files, each with the stems of its name."""
    index: SearchIndex
    speller: Speller
    protected_names: PhraseTable[bool]
    """Everyday names in which a keyword or modifier is part of the name."""

    def get_food(self, name: str) -> Food:
        return self.foods_by_name[name.casefold()]

    def find_food(self, name: str) -> Food | None:
        return self.foods_by_name.get(" ".join(name.split()).casefold())

    def tokenize(self, text: str) -> list[Token]:
        words = replace_synonyms(self.speller.correct_words(split_words(text)))
        return classify_words(words, self.protected_names)


@cache
def load_catalog() -> Lexicon:
    """Load the catalog and build its indexes, on the first call only."""
    # Loading allocates many objects and frees none, so collecting would only double its time.
    gc.disable()
    try:
        return _build_lexicon()
    finally:
        gc.enable()


def _build_lexicon() -> Lexicon:
    foods = load_foods()
    foods_by_name = {
        name.casefold(): food
        for food in foods
        if food.dataset is Dataset.EVERYDAY
        for name in (food.name, *food.aliases)
    }
    everyday_names = list(foods_by_name)
    for food in sorted(foods, key=lambda food: -DATASET_PRIORS[food.dataset]):
        foods_by_name.setdefault(food.name.casefold(), food)
    index = SearchIndex(document for food in foods for document in build_documents(food))
    clear_segment_caches()
    known_stems = [*index.get_words(), *map(stem_word, vocabulary.FILLERS)]
    return Lexicon(
        foods_by_name=foods_by_name,
        everyday_foods={
            food: stem_name(food.name) for food in foods if food.dataset is Dataset.EVERYDAY
        },
        index=index,
        speller=Speller(_count_spelling_targets(everyday_names), known_stems),
        protected_names=PhraseTable(dict.fromkeys(_find_protected_names(everyday_names), True)),
    )


def _count_spelling_targets(names: Sequence[str]) -> Counter[str]:
    synonyms = (*vocabulary.FOOD_SYNONYMS.values(), *vocabulary.QUANTITY_SYNONYMS.values())
    keywords = (
        *vocabulary.UNITS,
        *vocabulary.SIZES,
        *vocabulary.WEAK_MODIFIERS,
        *vocabulary.STRONG_MODIFIERS,
        *(spelling for spellings in synonyms for spelling in spellings),
    )
    return Counter(word.text for word in split_words(" ".join((*names, *keywords))))


def _find_protected_names(names: Sequence[str]) -> Iterator[tuple[str, ...]]:
    for name in names:
        stems = stem_name(name)
        words = name.split()
        kinds = [kind for word in words for kind in _classify_alone(word)]
        is_plain = set(kinds) <= {Kind.NOUN, Kind.MODIFIER} and kinds[-1] is Kind.NOUN
        is_quantified = kinds[0] is Kind.UNIT and "of" in words  # "cup of tea"
        is_negated = not {"no", "without"}.isdisjoint(words[1:])
        if len(stems) > 1 and not (is_plain or is_quantified or is_negated):
            yield stems


@cache
def _classify_alone(word: str) -> tuple[Kind, ...]:
    tokens = classify_words(replace_synonyms(split_words(word)), PhraseTable[bool]({}))
    return tuple(token.kind for token in tokens)
