"""Values that the estimator accepts and returns."""

from collections.abc import Iterable, Mapping
from dataclasses import astuple, dataclass


class EstimationError(Exception):
    """The input cannot be estimated. `code` is the machine-readable cause."""

    code: str


class NoFoodFoundError(EstimationError):
    code = "no_food_found"


class InvalidImageError(EstimationError):
    code = "invalid_image"


@dataclass(frozen=True, slots=True)
class Nutrients:
    kcal: float
    protein_g: float
    carbs_g: float
    fat_g: float
    fiber_g: float

    def scale(self, factor: float) -> "Nutrients":
        return Nutrients(
            kcal=self.kcal * factor,
            protein_g=self.protein_g * factor,
            carbs_g=self.carbs_g * factor,
            fat_g=self.fat_g * factor,
            fiber_g=self.fiber_g * factor,
        )

    def subtract(self, other: "Nutrients") -> "Nutrients":
        """Return the difference, with no value below zero."""
        pairs = zip(astuple(self), astuple(other), strict=True)
        return Nutrients(*(max(minuend - subtrahend, 0) for minuend, subtrahend in pairs))


def sum_nutrients(parts: Iterable[Nutrients]) -> Nutrients:
    summands = list(parts)
    return Nutrients(
        kcal=sum(part.kcal for part in summands),
        protein_g=sum(part.protein_g for part in summands),
        carbs_g=sum(part.carbs_g for part in summands),
        fat_g=sum(part.fat_g for part in summands),
        fiber_g=sum(part.fiber_g for part in summands),
    )


@dataclass(frozen=True, slots=True)
class EstimatedFood:
    name: str
    amount: float
    unit: str
    """Singular unit name, such as `slice`, `cup`, `large` or `g`."""
    grams: float | None
    """None only for a correction whose numbers the user typed without a weight."""
    nutrients: Nutrients
    """Nutrients of the whole `amount`."""
    confidence: float
    alternatives: tuple[str, ...]
    """At most four food names, each of which `estimate_food` resolves."""
    unit_grams: Mapping[str, float]
    """Grams in one of each valid unit, most useful unit first. Includes `unit`."""
    source: str
    """User-visible provenance, such as `USDA data for cooked brown rice`."""
    is_usual: bool = False
    """True when the portion came from a `PortionCorrection`."""
    is_implausible: bool = False
    """True when the stated amount is far beyond what one person eats in a meal."""


@dataclass(frozen=True, slots=True)
class QuestionOption:
    label: str
    """The answer itself, such as `A small bowl`."""
    detail: str
    """Its measure, such as `About 1 cup`."""


@dataclass(frozen=True, slots=True)
class Question:
    text: str
    options: tuple[QuestionOption, ...]


@dataclass(frozen=True, slots=True)
class Estimate:
    name: str
    foods: tuple[EstimatedFood, ...]
    """With a `question`, the typical-portion estimate."""
    confidence: float
    kcal_low: float
    kcal_high: float
    question: Question | None = None
    suggestions: tuple[str, ...] = ()
    unmatched_text: tuple[str, ...] = ()


@dataclass(frozen=True, slots=True)
class PortionCorrection:
    """The portion and nutrients that a user last saved for a food."""

    amount: float
    unit: str
    grams: float | None
    nutrients: Nutrients


Corrections = Mapping[str, PortionCorrection]
"""Corrections keyed by the case-folded `EstimatedFood.name`."""
