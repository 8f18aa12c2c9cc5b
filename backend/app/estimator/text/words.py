"""Splits text into normalized words. Descriptions and food names pass through the same steps."""

import re
import unicodedata
from collections.abc import Iterator, Mapping, Sequence
from functools import lru_cache
from typing import Generic, NamedTuple, TypeVar

import Stemmer  # type: ignore[import-not-found]  # A C extension without type stubs.

from app.estimator.text import vocabulary

Value = TypeVar("Value")

_WORD_PATTERN = re.compile(
    r"""
      (?P<time>\b\d{1,2}(?::\d\d)?\ ?[ap]m\b | \b\d{1,2}:\d\d\b)
    | \d+(?:\.\d+)?\ ?%
    | \d+[/⁄]\d+ | \d+(?:,\d{3})*[.,]\d+ | (?<![\w.])\.\d+ | \d+ | [¼-¾⅐-⅞]
    | \bw/o\b | \bw/ | \b[bgv]\d{1,2}\b
    | (?<=\d\ )(?-i:(?P<tablespoon>T)|(?P<teaspoon>t))(?=\ )(?!\ bone)
    | [^\W\d_¼-¾⅐-⅞]+(?:['’][^\W\d_]+)*
    | (?P<range>(?<=\d)\ ?[-–]\ ?(?=\d))
    | (?P<separator>\ [-–]\ | —)
    | (?P<line>[\n•|])
    | [,.;:!?&+/×"()\[\]] | (?P<emoji>[\u2615\U0001F300-\U0001FAFF])(?P=emoji)*
    """,
    re.VERBOSE | re.IGNORECASE,
)
_GROUP_TEXTS = {
    "time": "",
    "range": "to",
    "separator": "-",
    "line": ";",
    "tablespoon": "tbsp",
    "teaspoon": "tsp",
}
_SYMBOL_TEXTS = {'"': "inch", "w/": "with", "[": "(", "]": ")"}
_IGNORED_CHARACTERS = re.compile(r"[\u0300-\u036f'’ ]")
_DERIVED_WORD = re.compile(r"(ed|ing|er|or|al|ful|....ly)$")
_stemmer = Stemmer.Stemmer("english", 0)


class Word(NamedTuple):
    text: str
    """Lower case, without accents and apostrophes."""
    start: int
    end: int
    """`start` and `end` are offsets into the source text."""


@lru_cache(maxsize=32_768)
def stem_word(word: str) -> str:
    """Merge singular and plural, but keep derived words apart: "fried" is not "fries"."""
    if word in vocabulary.PLURAL_ONLY_WORDS:
        return word
    singular = word.removesuffix("s")
    return singular if _DERIVED_WORD.search(singular) else str(_stemmer.stemWord(word))


def split_words(text: str) -> list[Word]:
    words = []
    for match in _WORD_PATTERN.finditer(text):
        if match.lastgroup == "emoji":
            folded = _spell_emoji(match[0])
        else:
            folded = _GROUP_TEXTS[match.lastgroup] if match.lastgroup else _fold(match[0])
        words += [Word(part, match.start(), match.end()) for part in folded.split()]
    return words


def _spell_emoji(repeated_emoji: str) -> str:
    name = vocabulary.EMOJI.get(repeated_emoji[0], "")
    return f"{len(repeated_emoji)} {name}" if name and len(repeated_emoji) > 1 else name


@lru_cache(maxsize=32_768)
def _fold(text: str) -> str:
    folded = _IGNORED_CHARACTERS.sub("", unicodedata.normalize("NFKD", text).casefold())
    return _SYMBOL_TEXTS.get(folded, folded.replace("⁄", "/"))


class PhraseTable(Generic[Value]):
    """Finds the longest known phrase at a position in a sequence of stems."""

    def __init__(self, values: Mapping[tuple[str, ...], Value]) -> None:
        self._values = values
        self._max_lengths: dict[str, int] = {}
        for first_stem, *rest in values:
            self._max_lengths[first_stem] = max(len(rest) + 1, self._max_lengths.get(first_stem, 0))

    def find(self, stems: Sequence[str], start: int) -> tuple[int, Value] | None:
        """Return the length and value of the longest phrase that begins at `stems[start]`."""
        if stems[start] not in self._max_lengths:
            return None
        max_length = min(self._max_lengths[stems[start]], len(stems) - start)
        for length in range(max_length, 0, -1):
            key = tuple(stems[start : start + length])
            if key in self._values:
                return length, self._values[key]
        return None

    def scan(self, stems: Sequence[str]) -> Iterator[tuple[int, int, Value | None]]:
        """Yield consecutive `(start, end, value)` spans; a stem outside any phrase has None."""
        start = 0
        while start < len(stems):
            length, value = self.find(stems, start) or (1, None)
            yield start, start + length, value
            start += length


def build_phrase_table(phrases: Mapping[str, Value]) -> PhraseTable[Value]:
    return PhraseTable(
        {tuple(map(stem_word, phrase.split())): value for phrase, value in phrases.items()}
    )


_SYNONYMS = build_phrase_table(
    {
        spelling: replacement
        for synonyms in (vocabulary.FOOD_SYNONYMS, vocabulary.QUANTITY_SYNONYMS)
        for replacement, spellings in synonyms.items()
        for spelling in spellings
    }
)


def replace_synonyms(words: Sequence[Word]) -> list[Word]:
    replaced = []
    for start, end, replacement in _SYNONYMS.scan([stem_word(word.text) for word in words]):
        if replacement is None:
            replaced.append(words[start])
        else:
            first, last = words[start], words[end - 1]
            replaced += [Word(part, first.start, last.end) for part in replacement.split()]
    return replaced


@lru_cache(maxsize=8192)
def stem_name(name: str) -> tuple[str, ...]:
    """Return the stems of a food name, as they are in a description, with "&" spelled out."""
    stems = [stem for part in name.split() for stem in _stem_part(part)]
    replaced: list[str] = []
    for start, _, replacement in _SYNONYMS.scan(stems):
        replaced += map(stem_word, replacement.split()) if replacement else stems[start : start + 1]
    return tuple("and" if stem in ("&", "n") else stem for stem in replaced)


@lru_cache(maxsize=16_384)
def _stem_part(text: str) -> tuple[str, ...]:
    return tuple(stem_word(word.text) for word in split_words(text))


def stem_words(words: frozenset[str]) -> frozenset[str]:
    return frozenset(map(stem_word, words))
