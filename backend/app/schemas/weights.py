import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from app.schemas.base import CalendarDate, RequestBody, ResponseBody, WeightKg


class WeightValues(RequestBody):
    date: CalendarDate
    weight_kg: WeightKg
    note: Annotated[str, Field(max_length=200)] | None = None


class NewWeight(WeightValues):
    id: UUID


class WeightResponse(ResponseBody):
    id: UUID
    date: datetime.date
    weight_kg: float
    note: str | None
    created_at: datetime.datetime
