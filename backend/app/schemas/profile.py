from datetime import date, datetime
from typing import Annotated
from uuid import UUID
from zoneinfo import available_timezones

from pydantic import AfterValidator, BeforeValidator, Field

from app.models.user import HeightUnit, ReminderSlot, Theme, WeightUnit
from app.schemas.base import RequestBody, ResponseBody, WallClockTime

TIME_ZONES = frozenset(available_timezones() - {"localtime", "Factory"})


def check_time_zone(value: str) -> str:
    if value not in TIME_ZONES:
        raise ValueError("time zone must be an IANA name such as Europe/Berlin")
    return value


def normalize_handle(value: object) -> object:
    return value.strip().removeprefix("@").lower() if isinstance(value, str) else value


TimeZone = Annotated[str, AfterValidator(check_time_zone)]
Handle = Annotated[
    str,
    Field(min_length=3, max_length=20, pattern=r"^[a-z0-9_]+$"),
    BeforeValidator(normalize_handle),
]


class ReminderUpdate(RequestBody):
    slot: ReminderSlot
    enabled: bool
    time: WallClockTime


class ProfileUpdate(RequestBody):
    """An omitted or null field keeps its value."""

    handle: Handle | None = None
    time_zone: TimeZone | None = None
    theme: Theme | None = None
    weight_unit: WeightUnit | None = None
    height_unit: HeightUnit | None = None
    reminder: ReminderUpdate | None = None


class ReminderResponse(ResponseBody):
    slot: ReminderSlot
    enabled: bool
    time: str


class ProfileResponse(ResponseBody):
    id: UUID
    email: str
    handle: str | None
    birth_date: date | None
    time_zone: str
    theme: Theme
    weight_unit: WeightUnit | None
    height_unit: HeightUnit | None
    guide_setup_done: bool
    free_estimate_used: bool
    free_estimate_meal_id: UUID | None
    free_reestimates_left: int
    pro_active: bool
    pro_expires_at: datetime | None
    correction_count: int
    reminders: list[ReminderResponse]
    created_at: datetime
