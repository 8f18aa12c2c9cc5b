from datetime import date, datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from app.models.meal import MAX_FOODS_PER_MEAL, FailureCode, MealSlot, MealSource, MealStatus
from app.schemas.base import CalendarDate, RequestBody, ResponseBody, WallClockTime
from app.schemas.foods import FoodName, FoodResponse, KnownFood

Description = Annotated[str, Field(min_length=3, max_length=500)]
ShortText = Annotated[str, Field(min_length=1, max_length=200)]
KnownFoods = Annotated[list[KnownFood], Field(min_length=1, max_length=MAX_FOODS_PER_MEAL)]


class NewMealBase(RequestBody):
    id: UUID
    local_date: CalendarDate
    local_time: WallClockTime | None = None
    slot: MealSlot


class NewTextMeal(NewMealBase):
    source: Literal["text"]
    text: Description


class NewPhotoMeal(NewMealBase):
    source: Literal["photo"]
    photo_key: UUID
    note: ShortText | None = None


class NewKnownMeal(NewMealBase):
    """A meal that needs no estimate, and is therefore free."""

    source: Literal["manual", "copy"]
    name: FoodName
    foods: KnownFoods
    photo_key: UUID | None = None


NewMeal = Annotated[NewTextMeal | NewPhotoMeal | NewKnownMeal, Field(discriminator="source")]


class MealUpdate(RequestBody):
    """An omitted or null field keeps its value."""

    name: FoodName | None = None
    slot: MealSlot | None = None
    local_date: CalendarDate | None = None
    hidden_from_circle: bool | None = None
    portion_factor: Annotated[float, Field(ge=0.1, le=10)] | None = Field(
        default=None, description="The whole meal's size, relative to its estimate."
    )
    accepted: Literal[True] | None = Field(default=None, description="The user's “Looks right”.")


class ManualEntry(RequestBody):
    name: FoodName
    foods: KnownFoods


class MealAnswer(RequestBody):
    answer: ShortText | None = Field(description="Null means “I'm not sure”.")


class MealDescription(RequestBody):
    text: Description


class MealResponse(ResponseBody):
    id: UUID
    local_date: date
    local_time: str | None
    slot: MealSlot
    source: MealSource
    name: str | None
    text: str | None
    note: str | None
    photo_key: UUID | None
    hidden_from_circle: bool
    portion_factor: float
    status: MealStatus
    failure_code: FailureCode | None
    needs_review: bool
    confidence: float | None
    kcal_low: float | None
    kcal_high: float | None
    suggestions: list[str]
    unmatched_text: list[str]
    question: str | None
    question_options: list[str] | None
    question_option_details: list[str] | None
    foods: list[FoodResponse]
    created_at: datetime
    updated_at: datetime


class PhotoResponse(ResponseBody):
    photo_key: UUID
