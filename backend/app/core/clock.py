"""The server's clock. No rule depends on a device's clock."""

from datetime import UTC, date, datetime, time, timedelta
from zoneinfo import ZoneInfo


def get_current_time() -> datetime:
    return datetime.now(UTC)


def get_local_date(time_zone: str) -> date:
    return datetime.now(ZoneInfo(time_zone)).date()


def get_next_midnight(time_zone: str) -> datetime:
    tomorrow = get_local_date(time_zone) + timedelta(days=1)
    return datetime.combine(tomorrow, time.min, ZoneInfo(time_zone)).astimezone(UTC)


def calculate_age(birth_date: date, on_date: date) -> int:
    is_before_birthday = (on_date.month, on_date.day) < (birth_date.month, birth_date.day)
    return on_date.year - birth_date.year - is_before_birthday
