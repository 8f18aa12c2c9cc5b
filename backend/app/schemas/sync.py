from uuid import UUID

from app.schemas.base import ResponseBody
from app.schemas.guides import GuideResponse
from app.schemas.meals import MealResponse
from app.schemas.profile import ProfileResponse
from app.schemas.weights import WeightResponse


class SyncPage(ResponseBody):
    cursor: int
    has_more: bool
    profile: ProfileResponse
    guides: list[GuideResponse]
    meals: list[MealResponse]
    weights: list[WeightResponse]
    deleted_meal_ids: list[UUID]
    deleted_weight_ids: list[UUID]
