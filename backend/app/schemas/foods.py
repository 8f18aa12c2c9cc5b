from typing import Annotated
from uuid import UUID

from pydantic import Field

from app.estimator.types import Nutrients
from app.models.meal import FoodStatus
from app.schemas.base import RequestBody, ResponseBody

MAX_FOOD_KCAL = 100_000
MAX_NUTRIENT_GRAMS = 25_000
MAX_NAME_LENGTH = 200

FoodName = Annotated[str, Field(min_length=1, max_length=MAX_NAME_LENGTH)]
Unit = Annotated[str, Field(min_length=1, max_length=40)]
Amount = Annotated[float, Field(ge=0.001, le=100_000)]
Grams = Annotated[float, Field(ge=0.001, le=1_000_000)]
NutrientGrams = Annotated[float, Field(ge=0, le=MAX_NUTRIENT_GRAMS)]


class NutrientsInput(RequestBody):
    kcal: float = Field(ge=0, le=MAX_FOOD_KCAL)
    protein_g: NutrientGrams
    carbs_g: NutrientGrams
    fat_g: NutrientGrams
    fiber_g: NutrientGrams

    def to_nutrients(self) -> Nutrients:
        return Nutrients(self.kcal, self.protein_g, self.carbs_g, self.fat_g, self.fiber_g)


class UnitOptionInput(RequestBody):
    unit: Unit
    grams: Grams


class KnownFood(RequestBody):
    """A food whose numbers the user typed or copied from another meal."""

    id: UUID
    name: FoodName
    amount: Amount
    unit: Unit
    grams: Grams | None = None
    nutrients: NutrientsInput
    units: list[UnitOptionInput] = Field(default=[], max_length=12)
    numbers_typed: bool = True


class FoodAddition(RequestBody):
    """Without `nutrients` the food is estimated; its `name` may then state an amount."""

    id: UUID
    name: FoodName
    nutrients: NutrientsInput | None = None
    resolved_text: Annotated[str, Field(max_length=500)] | None = Field(
        default=None, description="The suggestion or unmatched text that this food accounts for."
    )


class FoodUpdate(RequestBody):
    """An omitted or null field keeps its value."""

    name: FoodName | None = None
    amount: Amount | None = None
    unit: Unit | None = None
    nutrients: NutrientsInput | None = None


class UnitOption(ResponseBody):
    unit: str
    grams: float


class FoodResponse(ResponseBody):
    id: UUID
    name: str
    amount: float
    unit: str
    grams: float | None
    kcal: float
    protein_g: float
    carbs_g: float
    fat_g: float
    fiber_g: float
    status: FoodStatus
    confidence: float
    user_edited: bool
    numbers_typed: bool
    is_usual: bool
    is_implausible: bool
    alternatives: list[str]
    units: list[UnitOption]
    source: str | None
