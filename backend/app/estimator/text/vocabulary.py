"""The word lists and unit tables of `data/`, which describe each of them."""

from collections.abc import Mapping
from pathlib import Path

import rtoml

_DATA_DIRECTORY = Path(__file__).parent / "data"
_words = rtoml.load(_DATA_DIRECTORY / "words.toml")
_quantities = rtoml.load(_DATA_DIRECTORY / "quantities.toml")

FILLERS: frozenset[str] = frozenset(_words["fillers"])
WEAK_MODIFIERS: frozenset[str] = frozenset(_words["weak_modifiers"])
STRONG_MODIFIERS: frozenset[str] = frozenset(_words["strong_modifiers"])
DECISIVE_MODIFIERS: frozenset[str] = frozenset(_words["decisive_modifiers"])
FAINT_MODIFIERS: frozenset[str] = frozenset(_words["faint_modifiers"])
NEUTRAL_WORDS: frozenset[str] = frozenset(_words["neutral_words"])
CLASS_NAMES: frozenset[str] = frozenset(_words["class_names"])
FLAVORS: frozenset[str] = frozenset(_words["flavors"])
FILLED_DISHES: frozenset[str] = frozenset(_words["filled_dishes"])
PLURAL_ONLY_WORDS: frozenset[str] = frozenset(_words["plural_only_words"])
CLASS_WORDS: frozenset[str] = frozenset(_words["class_words"])
CHAIN_NAMES: frozenset[str] = frozenset(_words["chain_names"])
BREAD_KINDS: frozenset[str] = frozenset(_words["bread_kinds"])
PLAIN_WORDS: frozenset[str] = frozenset(_words["plain_words"])
CONNECTORS: Mapping[str, list[str]] = _words["connectors"]
FOOD_SYNONYMS: Mapping[str, list[str]] = _words["synonyms"]
EMOJI: Mapping[str, str] = _words["emoji"]

ARTICLES: frozenset[str] = frozenset(_quantities["articles"])
COUNT_UNITS: frozenset[str] = frozenset(_quantities["count_units"])
NAMING_UNITS: frozenset[str] = frozenset(_quantities["naming_units"])
SIZED_ATTRIBUTES: frozenset[str] = frozenset(_quantities["sized_attributes"])
CONTAINER_UNITS: frozenset[str] = frozenset(_quantities["container_units"])
IGNORED_UNITS: frozenset[str] = frozenset(_quantities["ignored_units"])
NUMBERS: Mapping[str, float] = _quantities["numbers"]
MULTIPLIERS: Mapping[str, float] = _quantities["multipliers"]
VAGUE_AMOUNTS: Mapping[str, float] = _quantities["vague_amounts"]
SIZES: Mapping[str, float] = _quantities["sizes"]
MASS_UNITS: Mapping[str, float] = _quantities["mass_units"]
VOLUME_UNITS: Mapping[str, float] = _quantities["volume_units"]
APPROXIMATE_UNITS: Mapping[str, float] = _quantities["approximate_units"]
QUANTITY_SYNONYMS: Mapping[str, list[str]] = _quantities["synonyms"]

ENERGY_UNIT = "kcal"
LENGTH_UNIT = "inch"
UNITS = frozenset(
    {*COUNT_UNITS, *MASS_UNITS, *VOLUME_UNITS, *APPROXIMATE_UNITS, ENERGY_UNIT, LENGTH_UNIT}
)
