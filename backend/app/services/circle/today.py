"""Everything that the Circle screen shows, in a constant number of queries."""

from collections import defaultdict
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from app.core.clock import get_local_date
from app.models import Meal, Reaction, User
from app.models.circle import FriendshipStatus
from app.schemas.circle import CircleResponse, Friend, Member, SharedMeal
from app.services.circle.reactions import list_received_reactions
from app.services.circle.shared_meals import build_shared_meal
from app.services.circle.visibility import (
    Contact,
    filter_friends,
    list_contacts,
    list_shared_meals,
    require_member,
)


async def get_circle(db: AsyncSession, viewer_id: UUID) -> CircleResponse:
    viewer = await require_member(db, viewer_id)
    contacts = await list_contacts(db, viewer_id)
    friends = filter_friends(contacts)
    meals_by_owner_id = await _group_shared_meals(db, viewer_id, friends)
    return CircleResponse(
        friends=[
            Friend(id=friend.id, handle=friend.handle, meals=meals_by_owner_id[friend.id])
            for friend in friends
        ],
        incoming_requests=_filter_members(contacts, "pending", is_requester=True),
        outgoing_requests=_filter_members(contacts, "pending", is_requester=False),
        blocked_members=_filter_members(contacts, "blocked", is_requester=False),
        received_reactions=await list_received_reactions(
            db, viewer_id, friends, Meal.local_date == get_local_date(viewer.time_zone)
        ),
    )


async def _group_shared_meals(
    db: AsyncSession, viewer_id: UUID, friends: list[User]
) -> defaultdict[UUID, list[SharedMeal]]:
    meals = await list_shared_meals(db, friends)
    reactions = await db.execute(
        select(Reaction.meal_id, Reaction.emoji).where(
            Reaction.from_user_id == viewer_id, Reaction.meal_id.in_(meal.id for meal in meals)
        )
    )
    emojis_by_meal_id = dict(reactions.all())
    friends_by_id = {friend.id: friend for friend in friends}
    meals_by_owner_id = defaultdict(list)
    for meal in meals:
        meals_by_owner_id[meal.user_id].append(
            build_shared_meal(meal, friends_by_id[meal.user_id], emojis_by_meal_id.get(meal.id))
        )
    return meals_by_owner_id


def _filter_members(
    contacts: list[Contact], status: FriendshipStatus, *, is_requester: bool
) -> list[Member]:
    return [
        Member.model_validate(contact.user)
        for contact in contacts
        if contact.status == status and contact.is_requester == is_requester
    ]
