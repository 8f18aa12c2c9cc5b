"""Reads the JSON files of a model directory. docs/photo-model.md describes the directory."""

from collections.abc import Mapping
from dataclasses import dataclass, field
from functools import cached_property
from pathlib import Path

import numpy as np
from numpy.typing import NDArray
from pydantic import TypeAdapter

BUNDLED_MODEL_DIRECTORY = Path(__file__).parent / "model"
CALIBRATION_FILE_NAME = "calibration.json"


@dataclass(frozen=True)
class FoodClass:
    name: str
    """A name or alias in the catalog."""
    family: str
    """Foods of one family look alike, and a plate holds at most one of them."""
    slots: frozenset[str]
    """The meal slots in which people commonly eat the food."""


@dataclass(frozen=True)
class FoodClasses:
    foods: tuple[FoodClass, ...]
    """In the order of the network's `main_food` output."""

    @cached_property
    def family_indices(self) -> NDArray[np.intp]:
        """For each food, the index of its family in the network's `presence` output."""
        families = list(dict.fromkeys(food.family for food in self.foods))
        return np.array([families.index(food.family) for food in self.foods])


@dataclass(frozen=True)
class PortionCoefficients:
    """Weights on a logarithmic scale. The defaults leave the catalog's servings unchanged."""

    offset: float = 0
    photo_kcal_weight: float = 0
    """Of the network's kcal, against that of the typical servings."""
    typical_meal_weight: float = 0
    """Of a typical meal's kcal, when the main food is wholly uncertain."""
    area_exponent: float = 0
    """On each food's visible area, which divides the meal among its foods."""


@dataclass(frozen=True)
class Calibration:
    """Values that tools/photo_model/calibrate.py fits. The defaults suit an unfitted network."""

    main_food_weight: float = 1
    presence_weight: float = 0
    food_biases: Mapping[str, float] = field(default_factory=dict)
    """Log prior per food name: how much more often it is eaten than it was trained on."""
    confidence_slope: float = 1
    confidence_intercept: float = 0
    portion: PortionCoefficients = PortionCoefficients()
    kcal_low_factor: float = 0.6
    kcal_high_factor: float = 1.6


def load_food_classes(model_directory: Path) -> FoodClasses:
    content = (model_directory / "foods.json").read_bytes()
    return FoodClasses(TypeAdapter(tuple[FoodClass, ...]).validate_json(content))


def load_calibration(model_directory: Path) -> Calibration:
    content = (model_directory / CALIBRATION_FILE_NAME).read_bytes()
    return TypeAdapter(Calibration).validate_json(content)
