"""`circle` events. An event is information too, so it follows the visibility rule."""

from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from app.models import Meal, User
from app.runtime import Runtime
from app.schemas.circle import SharedMeal
from app.services.circle.shared_meals import build_shared_meal
from app.services.circle.visibility import is_member, is_shared, list_contacts, list_friends


def capture_shared_meal(meal: Meal, owner: User) -> SharedMeal | None:
    """What friends see of `meal`. Runs no query, so a change that they cannot see costs none."""
    return build_shared_meal(meal, owner) if is_member(owner) and is_shared(meal, owner) else None


async def notify_friends(db: AsyncSession, runtime: Runtime, owner: User) -> None:
    if friends := await list_friends(db, owner):
        await runtime.events.publish("circle", [friend.id for friend in friends])


def capture_shared_profile(user: User) -> tuple[str | None, str] | None:
    """The profile values on which the Circle of `user`'s contacts depends."""
    return (user.handle, user.time_zone) if is_member(user) else None


async def notify_contacts(db: AsyncSession, runtime: Runtime, user_id: UUID) -> None:
    """Notify friends and the users with an open request."""
    contact_ids = [
        contact.user.id
        for contact in await list_contacts(db, user_id)
        if contact.status in ("accepted", "pending")
    ]
    if contact_ids:
        await runtime.events.publish("circle", contact_ids)
