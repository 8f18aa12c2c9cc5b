"""A user's profile and preferences."""

from typing import get_args
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.exc import IntegrityError
from sqlalchemy.ext.asyncio import AsyncSession

from app.core.errors import ConflictError, UnauthorizedError
from app.core.rate_limits import RateLimit
from app.models import Correction, Reminder, User
from app.models.user import ReminderSlot
from app.runtime import Runtime
from app.schemas.profile import ProfileResponse, ProfileUpdate, ReminderResponse
from app.services.allowance import count_remaining_free_reestimates
from app.services.changes import begin_change, commit_change
from app.services.circle.events import capture_shared_profile, notify_contacts

HANDLE_CHANGE_LIMIT = RateLimit("handle changes", "60/hour", is_waived_during_outage=True)
"""`handle_taken` reveals that a handle exists, so changes are limited as searches are."""
DEFAULT_REMINDER_TIMES = {"breakfast": "08:00", "lunch": "12:30", "dinner": "19:00"}


async def get_user(db: AsyncSession, user_id: UUID) -> User:
    user = await db.get(User, user_id)
    if user is None or user.deleted_requested_at is not None:
        raise UnauthorizedError
    return user


async def get_profile(db: AsyncSession, user_id: UUID) -> ProfileResponse:
    user = await get_user(db, user_id)
    correction_count = await db.scalar(select(func.count()).where(Correction.user_id == user_id))
    derived_values = {
        "free_reestimates_left": count_remaining_free_reestimates(user),
        "correction_count": correction_count,
        "reminders": await _list_reminders(db, user_id),
    }
    stored_values = {
        name: getattr(user, name) for name in ProfileResponse.model_fields.keys() - derived_values
    }
    return ProfileResponse.model_validate(stored_values | derived_values)


async def update_profile(
    db: AsyncSession, runtime: Runtime, user_id: UUID, body: ProfileUpdate
) -> ProfileResponse:
    if body.handle is not None:
        await runtime.rate_limiter.consume(HANDLE_CHANGE_LIMIT, user_id)
    user = await begin_change(db, user_id)
    shared_profile = capture_shared_profile(user)
    if body.reminder:
        await db.merge(Reminder(user_id=user_id, **body.reminder.model_dump()))
    for name, value in body.model_dump(exclude_none=True, exclude={"reminder"}).items():
        setattr(user, name, value)
    try:
        await commit_change(db, runtime, user)
    except IntegrityError as error:
        raise ConflictError("handle_taken", "The handle is in use.", "handle") from error
    if capture_shared_profile(user) != shared_profile:
        await notify_contacts(db, runtime, user_id)
    return await get_profile(db, user_id)


async def _list_reminders(db: AsyncSession, user_id: UUID) -> list[ReminderResponse]:
    stored_reminders = await db.scalars(select(Reminder).where(Reminder.user_id == user_id))
    reminders_by_slot = {reminder.slot: reminder for reminder in stored_reminders}
    return [
        ReminderResponse.model_validate(reminders_by_slot[slot])
        if slot in reminders_by_slot
        else ReminderResponse(slot=slot, enabled=False, time=DEFAULT_REMINDER_TIMES[slot])
        for slot in get_args(ReminderSlot)
    ]
