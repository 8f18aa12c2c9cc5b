"""Classifies the words of a description."""

import re
from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from enum import Enum, auto
from fractions import Fraction

from app.estimator.text import vocabulary
from app.estimator.text.words import PhraseTable, Word, build_phrase_table, stem_word, stem_words

MAX_NUMBER = 100_000.0

_NUMBER_PATTERN = re.compile(r"[0-9]*[.,/]?[0-9]+([.,][0-9]+)*")
_THOUSANDS_SEPARATOR = re.compile(r"(?<=[1-9]),(?=\d{3}\b)|(?<=\d0),(?=\d{3}\b)")


class Kind(Enum):
    NOUN = auto()
    """A word that may name a food."""
    MODIFIER = auto()
    FILLER = auto()
    CONNECTOR = auto()
    ARTICLE = auto()
    NUMBER = auto()
    MULTIPLIER = auto()
    TIMES = auto()
    VAGUE = auto()
    SIZE = auto()
    UNIT = auto()


@dataclass(frozen=True, slots=True)
class Token:
    kind: Kind
    text: str
    """The word; for a unit, size or connector, its key in the vocabulary."""
    start: int
    end: int
    value: float = 0
    is_in_name: bool = False
    """True inside a food's name, as "and" is in "mac and cheese"."""

    @property
    def stem(self) -> str:
        return stem_word(self.text)


_FILLERS = vocabulary.FILLERS | vocabulary.IGNORED_UNITS
_MODIFIERS = vocabulary.WEAK_MODIFIERS | vocabulary.STRONG_MODIFIERS
MODIFIER_STEMS = stem_words(_MODIFIERS)

_KEYWORDS = build_phrase_table(
    {unit: (Kind.UNIT, unit) for unit in vocabulary.UNITS}
    | {size: (Kind.SIZE, size) for size in vocabulary.SIZES}
    | {
        phrase: (Kind.CONNECTOR, connector)
        for connector, phrases in vocabulary.CONNECTORS.items()
        for phrase in phrases
    }
)
# After a number these are units: "100 g flour" is not gram flour, but "1 pound cake" is a cake.
_MEASURES = {*vocabulary.MASS_UNITS, *vocabulary.VOLUME_UNITS} - {"lb"}
_VALUE_TABLES = (
    (Kind.NUMBER, vocabulary.NUMBERS),
    (Kind.MULTIPLIER, vocabulary.MULTIPLIERS),
    (Kind.VAGUE, vocabulary.VAGUE_AMOUNTS),
)


def parse_number(text: str) -> float | None:
    """Parse `2`, `1.5`, `1,5`, `1,200` or `1/2`, up to MAX_NUMBER."""
    if not _NUMBER_PATTERN.fullmatch(text):
        return None
    try:
        number = Fraction(_THOUSANDS_SEPARATOR.sub("", text).replace(",", "."))
    except (ValueError, ZeroDivisionError):
        return None
    return float(number) if number < MAX_NUMBER else MAX_NUMBER


def classify_words(words: Sequence[Word], food_names: PhraseTable[bool]) -> list[Token]:
    """Classify `words`. Inside one of `food_names`, no word is a keyword ("7 up", "pot pie")."""
    stems = [stem_word("and" if word.text in ("&", "n") else word.text) for word in words]
    tokens: list[Token] = []
    index = 0
    while index < len(words):
        name_length, _ = food_names.find(stems, index) or (0, False)
        keyword_length, keyword = _KEYWORDS.find(stems, index) or (0, None)
        is_counted = bool(tokens) and tokens[-1].kind is Kind.NUMBER
        is_measure = is_counted and keyword is not None and keyword[1] in _MEASURES
        if name_length > keyword_length and not is_measure:
            tokens += _classify_name(words[index : index + name_length])
            index += name_length
        elif keyword:
            tokens.append(
                Token(*keyword, words[index].start, words[index + keyword_length - 1].end)
            )
            index += keyword_length
        else:
            tokens.append(_classify_word(words[index]))
            index += 1
    return tokens


def _classify_name(words: Sequence[Word]) -> Iterator[Token]:
    for index, word in enumerate(words):
        is_modifier = index < len(words) - 1 and word.text in _MODIFIERS
        yield Token(Kind.MODIFIER if is_modifier else Kind.NOUN, *word, is_in_name=True)


def _classify_word(word: Word) -> Token:
    if (number := parse_number(word.text)) is not None:
        return Token(Kind.NUMBER, *word, value=number)
    for kind, values in _VALUE_TABLES:
        if word.text in values:
            return Token(kind, *word, value=values[word.text])
    if word.text in vocabulary.ARTICLES:
        return Token(Kind.ARTICLE, *word)
    if word.text == "x":
        return Token(Kind.TIMES, *word)
    if word.text in _MODIFIERS or word.text.endswith("%"):
        return Token(Kind.MODIFIER, *word)
    if word.text in _FILLERS or (
        word.text[:-1] in _FILLERS
        and word.text not in vocabulary.PLURAL_ONLY_WORDS
        and word.text[-1] == "s"
    ):
        return Token(Kind.FILLER, *word)
    return Token(Kind.NOUN if word.text[0].isalpha() else Kind.FILLER, *word)
