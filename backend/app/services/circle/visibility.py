"""Who may see what. Meals, photos, reactions and events all decide through this module.

Dates are compared in Python, because PostgreSQL may not know every time zone that a user has.
"""

from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import ColumnElement, case, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from app.core.clock import calculate_age, get_local_date
from app.core.errors import ForbiddenError
from app.models import Friendship, Meal, User
from app.models.circle import FriendshipStatus

MINIMUM_AGE = 16


@dataclass(frozen=True)
class Contact:
    """A member who has a friendship row with the viewer."""

    user: User
    status: FriendshipStatus
    is_requester: bool


def find_access_error(user: User) -> ForbiddenError | None:
    if user.deleted_requested_at is not None or user.suspended_at is not None:
        return ForbiddenError("account_inactive", "The account is deleted or suspended.")
    if not user.guide_setup_done or user.birth_date is None:
        return ForbiddenError("guide_setup_required", "Circle requires guideSetupDone.")
    if calculate_age(user.birth_date, get_local_date(user.time_zone)) < MINIMUM_AGE:
        return ForbiddenError("under_age", f"Circle requires an age of {MINIMUM_AGE} or more.")
    if user.handle is None:
        return ForbiddenError("handle_required", "Circle requires a handle.")
    return None


def is_member(user: User) -> bool:
    return find_access_error(user) is None


async def require_member(db: AsyncSession, user_id: UUID) -> User:
    user = await db.get_one(User, user_id)
    if error := find_access_error(user):
        raise error
    return user


def is_shared(meal: Meal, owner: User) -> bool:
    return (
        meal.status == "ready"
        and not meal.hidden_from_circle
        and bool(meal.foods)
        and meal.local_date == get_local_date(owner.time_zone)
    )


async def list_contacts(
    db: AsyncSession, user_id: UUID, *criteria: ColumnElement[bool]
) -> list[Contact]:
    """Ordered by handle. `criteria` narrow the result by the contact's `User` columns."""
    is_requester = Friendship.addressee_id == user_id
    contact_id = case((is_requester, Friendship.requester_id), else_=Friendship.addressee_id)
    rows = await db.execute(
        select(User, Friendship.status, is_requester)
        .join_from(Friendship, User, User.id == contact_id)
        .where(or_(Friendship.requester_id == user_id, is_requester), *criteria)
        .order_by(User.handle)
    )
    contacts = (Contact(*row) for row in rows)
    return [contact for contact in contacts if is_member(contact.user)]


def filter_friends(contacts: Sequence[Contact]) -> list[User]:
    return [contact.user for contact in contacts if contact.status == "accepted"]


async def list_friends(db: AsyncSession, user: User, *criteria: ColumnElement[bool]) -> list[User]:
    """The relation is symmetric: these users see `user`'s shared meals, and `user` sees theirs."""
    if not is_member(user):
        return []
    return filter_friends(await list_contacts(db, user.id, *criteria))


async def list_shared_meals(
    db: AsyncSession, owners: Sequence[User], *criteria: ColumnElement[bool]
) -> list[Meal]:
    """In the order of logging."""
    owners_by_id = {owner.id: owner for owner in owners}
    current_dates = {get_local_date(owner.time_zone) for owner in owners}
    meals = await db.scalars(
        select(Meal)
        .where(Meal.user_id.in_(owners_by_id), Meal.local_date.in_(current_dates), *criteria)
        .order_by(Meal.created_at)
    )
    return [meal for meal in meals.unique() if is_shared(meal, owners_by_id[meal.user_id])]


async def find_visible_meal(
    db: AsyncSession, viewer: User, criterion: ColumnElement[bool]
) -> Meal | None:
    """The friend's meal that `criterion` identifies, if `viewer` may see it now."""
    owners = await list_friends(db, viewer, User.id.in_(select(Meal.user_id).where(criterion)))
    meals = await list_shared_meals(db, owners, criterion)
    return meals[0] if meals else None
