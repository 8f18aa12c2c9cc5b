"""Reactions. Only the sender and the meal's owner see one."""

from uuid import UUID

from sqlalchemy import ColumnElement, delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.exc import IntegrityError
from sqlalchemy.ext.asyncio import AsyncSession

from app.core.errors import NotFoundError
from app.models import Meal, Reaction, User
from app.runtime import Runtime
from app.schemas.circle import Member, NewReaction, ReceivedReaction
from app.services.circle.visibility import find_visible_meal, list_friends, require_member


async def save_reaction(
    db: AsyncSession, runtime: Runtime, user_id: UUID, body: NewReaction
) -> None:
    meal = await _get_visible_meal(db, user_id, body.meal_id)
    try:
        await db.execute(
            insert(Reaction)
            .values(meal_id=meal.id, from_user_id=user_id, emoji=body.emoji)
            .on_conflict_do_update(constraint="pk_reactions", set_={"emoji": body.emoji})
        )
    except IntegrityError as error:
        # The owner deleted the meal after the visibility check.
        raise NotFoundError("meal") from error
    await db.commit()
    await runtime.events.publish("circle", [meal.user_id, user_id])


async def delete_reaction(db: AsyncSession, runtime: Runtime, user_id: UUID, meal_id: UUID) -> None:
    meal = await _get_visible_meal(db, user_id, meal_id)
    await db.execute(
        delete(Reaction).where(Reaction.meal_id == meal_id, Reaction.from_user_id == user_id)
    )
    await db.commit()
    await runtime.events.publish("circle", [meal.user_id, user_id])


async def list_meal_reactions(
    db: AsyncSession, owner_id: UUID, meal_id: UUID
) -> list[ReceivedReaction]:
    """Empty for another user's meal."""
    friends = await list_friends(db, await require_member(db, owner_id))
    return await list_received_reactions(db, owner_id, friends, Meal.id == meal_id)


async def list_received_reactions(
    db: AsyncSession, owner_id: UUID, friends: list[User], meal_criterion: ColumnElement[bool]
) -> list[ReceivedReaction]:
    """A reaction is listed only while its sender is among `friends`."""
    friends_by_id = {friend.id: friend for friend in friends}
    reactions = await db.scalars(
        select(Reaction)
        .join(Meal)
        .where(Meal.user_id == owner_id, meal_criterion)
        .order_by(Reaction.created_at)
    )
    return [
        ReceivedReaction(
            meal_id=reaction.meal_id, sender=Member.model_validate(sender), emoji=reaction.emoji
        )
        for reaction in reactions
        if (sender := friends_by_id.get(reaction.from_user_id))
    ]


async def _get_visible_meal(db: AsyncSession, viewer_id: UUID, meal_id: UUID) -> Meal:
    meal = await find_visible_meal(db, await require_member(db, viewer_id), Meal.id == meal_id)
    if meal is None:
        raise NotFoundError("meal")
    return meal
