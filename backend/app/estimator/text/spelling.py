"""Corrects misspelled food words and recognizes ordinary English."""

from collections.abc import Iterable, Mapping

from rapidfuzz import process
from rapidfuzz.distance import OSA
from spellchecker import SpellChecker

from app.estimator.text.words import Word, stem_word

MIN_CORRECTED_LENGTH = 4
MIN_LENGTH_FOR_TWO_EDITS = 8
# Counts in pyspellchecker's subtitle corpus: "brest" has 50, "haggis" 285 and "laptop" 7,973.
MAX_MISSPELLING_COUNT = 100
MIN_COMMON_WORD_COUNT = 2500


class Speller:
    def __init__(self, target_counts: Mapping[str, int], known_stems: Iterable[str]) -> None:
        """Misspellings become keys of `target_counts`; the higher count breaks a tie."""
        self._targets = sorted(target_counts, key=target_counts.__getitem__, reverse=True)
        self._known_stems = {*known_stems, *map(stem_word, target_counts)}
        self._english = SpellChecker(distance=1)

    def is_english(self, text: str) -> bool:
        return text in self._english

    def is_common_english(self, text: str) -> bool:
        return len(text) <= 2 or self._english[text] >= MIN_COMMON_WORD_COUNT

    def correct_words(self, words: Iterable[Word]) -> list[Word]:
        return [
            word._replace(text=text) for word in words for text in self._correct(word.text).split()
        ]

    def _correct(self, text: str) -> str:
        if (
            len(text) < MIN_CORRECTED_LENGTH
            or not text.isalpha()
            or stem_word(text) in self._known_stems
            or self._english[text] > MAX_MISSPELLING_COUNT
        ):
            return text
        max_edits = 2 if len(text) >= MIN_LENGTH_FOR_TWO_EDITS and text not in self._english else 1
        candidates = process.extract(
            text, self._targets, scorer=OSA.distance, score_cutoff=max_edits
        )
        target = next((target for target, *_ in candidates if target[0] == text[0]), None)
        return target or self._split_compound(text) or text

    def _split_compound(self, text: str) -> str | None:
        """Split a compound of two known words, such as "chickenbreast"."""
        if text in self._english:
            return None
        for index in range(3, len(text) - 2):
            if {stem_word(text[:index]), stem_word(text[index:])} <= self._known_stems:
                return f"{text[:index]} {text[index:]}"
        return None
