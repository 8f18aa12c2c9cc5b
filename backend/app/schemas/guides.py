from datetime import date
from enum import Enum
from typing import Annotated

from pydantic import Field

from app.models.guide import Sex
from app.schemas.base import CalendarDate, RequestBody, ResponseBody, WeightKg


class ActivityFactor(float, Enum):
    SEDENTARY = 1.2
    LIGHT = 1.375
    MODERATE = 1.55
    HIGH = 1.725


class WeeklyGoal(float, Enum):
    LOSE_HALF_KG = -0.5
    LOSE_QUARTER_KG = -0.25
    MAINTAIN = 0
    GAIN_QUARTER_KG = 0.25


class GuideInputs(RequestBody):
    """With `enabled` false, only `birthDate` is required."""

    enabled: bool
    birth_date: CalendarDate
    sex: Sex | None = None
    height_cm: Annotated[float, Field(ge=100, le=250)] | None = None
    weight_kg: WeightKg | None = None
    activity: ActivityFactor | None = None
    goal_kg_per_week: WeeklyGoal | None = None


class GuideTargets(ResponseBody):
    calorie_guide: int | None
    protein_g: int | None
    carbs_g: int | None
    fat_g: int | None
    fiber_g: int


class GuideSteps(ResponseBody):
    age: int
    resting_kcal: int
    maintenance_kcal: int
    goal_adjustment_kcal: int
    rounded_kcal: int
    floor_applied: bool


class GuidePreview(GuideTargets):
    steps: GuideSteps | None


class GuideResponse(GuideTargets):
    effective_date: date
    enabled: bool
    sex: Sex | None
    height_cm: float | None
    weight_kg: float | None
    activity: ActivityFactor | None
    goal_kg_per_week: WeeklyGoal | None
