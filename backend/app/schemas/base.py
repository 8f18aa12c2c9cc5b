"""Base schemas and the field types that several bodies share."""

import re
from datetime import date
from typing import Annotated

from pydantic import AfterValidator, BaseModel, ConfigDict, Field, field_validator
from pydantic.alias_generators import to_camel

UNSTORABLE_CHARACTERS = re.compile("[\x00\ud800-\udfff]")
EARLIEST_DATE = date(1900, 1, 1)
LATEST_DATE = date(2199, 12, 31)


class RequestBody(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        extra="forbid",
        str_strip_whitespace=True,
        allow_inf_nan=False,
    )

    @field_validator("*", mode="after")
    @classmethod
    def reject_unstorable_text(cls, value: object) -> object:
        if isinstance(value, str) and UNSTORABLE_CHARACTERS.search(value):
            raise ValueError("text must not contain NUL or an unpaired surrogate")
        return value


class ResponseBody(BaseModel):
    model_config = ConfigDict(alias_generator=to_camel, validate_by_name=True, from_attributes=True)


class ErrorResponse(ResponseBody):
    code: str
    message: str
    field: str | None


def check_date_range(value: date) -> date:
    if not EARLIEST_DATE <= value <= LATEST_DATE:
        raise ValueError(f"date must be between {EARLIEST_DATE} and {LATEST_DATE}")
    return value


CalendarDate = Annotated[date, AfterValidator(check_date_range)]
WallClockTime = Annotated[str, Field(pattern=r"^([01][0-9]|2[0-3]):[0-5][0-9]$")]
WeightKg = Annotated[float, Field(ge=20, le=400)]
