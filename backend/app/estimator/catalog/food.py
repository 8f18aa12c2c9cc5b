"""The catalog's record of one food."""

from collections.abc import Mapping
from dataclasses import dataclass, field
from enum import StrEnum
from fractions import Fraction

from app.estimator.catalog.names import format_source
from app.estimator.types import Nutrients

RECIPE_SOURCE = "A typical recipe, calculated from USDA data"


class Dataset(StrEnum):
    EVERYDAY = "everyday"
    FNDDS = "fndds"
    SR = "sr"
    BRANDED = "branded"


@dataclass(frozen=True, slots=True)
class Portion:
    amount: float
    unit: str


class Role(StrEnum):
    DRINK = "drink"
    DISH = "dish"
    SNACK = "snack"
    STAPLE = "staple"
    FILLING = "filling"
    CONDIMENT = "condiment"


@dataclass(frozen=True, slots=True, eq=False)
class Group:
    """What the foods of a USDA category share. `data/groups.toml` describes the fields."""

    name: str
    role: Role
    categories: tuple[str, ...]
    default: Portion
    portions: Mapping[str, float]
    parts: tuple[str, ...]
    additions: Mapping[str, float]


@dataclass(frozen=True, slots=True, eq=False)
class Food:
    name: str
    """User-visible name."""
    dataset: Dataset
    group: Group
    nutrients: Nutrients
    """Per 100 g."""
    portions: Mapping[str, float]
    """Grams in one of each unit that is specific to this food."""
    default: Portion
    description: str = ""
    """The description of the USDA row that supplies `nutrients`; empty for a recipe."""
    aliases: tuple[str, ...] = ()
    accompaniments: tuple[str, ...] = ()
    """Names of foods that are likely to be eaten with this one."""
    includes: tuple[str, ...] = ()
    """Names of foods that `nutrients` already counts."""
    recipe_shares: Mapping[str, float] = field(default_factory=dict)
    """Grams of each ingredient in one gram of a recipe."""
    addition: Portion | None = None
    """The portion as a topping, filling or side of another food."""
    has_variable_portion: bool = False
    is_uncooked_form: bool = False

    def get_grams(self, portion: Portion) -> float:
        """Return the weight of `portion`, whose unit is `g` or a key of `portions`."""
        return portion.amount * (1 if portion.unit == "g" else self.portions[portion.unit])

    def get_kcal(self, grams: float) -> float:
        return self.nutrients.kcal * grams / 100

    @property
    def source(self) -> str:
        """User-visible provenance."""
        return format_source(self.description) if self.description else RECIPE_SOURCE

    @property
    def default_grams(self) -> float:
        return self.get_grams(self.default)


def parse_portion(text: str, portions: Mapping[str, float]) -> Portion:
    """Parse text such as `1.5 cup`. Raises ValueError unless the unit is `g` or in `portions`."""
    amount_text, _, unit = text.partition(" ")
    amount = float(Fraction(amount_text))
    if amount <= 0 or (unit != "g" and unit not in portions):
        raise ValueError(f"portion {text!r} needs a positive amount and g or a key of portions")
    return Portion(amount, unit)
