"""Finding members, and the transitions of a friendship."""

from typing import Literal
from uuid import UUID

from sqlalchemy import select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession

from app.core.errors import InvalidInputError, NotFoundError
from app.core.rate_limits import RateLimit
from app.models import Friendship, User
from app.runtime import Runtime
from app.services.circle.visibility import is_member, require_member

SEARCH_LIMIT = RateLimit("handle searches", "60/hour")
REQUEST_LIMIT = RateLimit("friend requests", "60/hour")


async def search_member(db: AsyncSession, runtime: Runtime, user_id: UUID, handle: str) -> User:
    await require_member(db, user_id)
    await runtime.rate_limiter.consume(SEARCH_LIMIT, user_id)
    member = await db.scalar(select(User).where(User.handle == handle))
    friendship = await _find_friendship(db, user_id, member.id) if member else None
    return _require_findable(member, friendship)


async def send_request(
    db: AsyncSession, runtime: Runtime, user_id: UUID, handle: str
) -> Literal["pending", "accepted"]:
    """A request that crosses one from the same member accepts it."""
    await require_member(db, user_id)
    await runtime.rate_limiter.consume(REQUEST_LIMIT, user_id)
    member = await db.scalar(select(User).where(User.handle == handle))
    friendship = await _lock_friendship(db, user_id, member.id) if member else None
    member = _require_findable(member, friendship)

    if friendship is None or friendship.status == "declined":
        await _replace_friendship(
            db,
            friendship,
            Friendship(requester_id=user_id, addressee_id=member.id, status="pending"),
        )
        await _commit_and_notify(db, runtime, user_id, member.id)
        return "pending"
    if friendship.status == "pending":
        if friendship.requester_id == user_id:
            return "pending"
        friendship.status = "accepted"
        await _commit_and_notify(db, runtime, user_id, member.id)
    return "accepted"


async def answer_request(
    db: AsyncSession,
    runtime: Runtime,
    user_id: UUID,
    requester_id: UUID,
    answer: Literal["accepted", "declined"],
) -> None:
    """Repeating an answer succeeds."""
    await require_member(db, user_id)
    friendship = await _lock_friendship(db, user_id, requester_id)
    if (
        friendship is None
        or friendship.addressee_id != user_id
        or friendship.status not in ("pending", answer)
        or not is_member(await db.get_one(User, requester_id))
    ):
        raise NotFoundError("request")
    if friendship.status == "pending":
        friendship.status = answer
        await _commit_and_notify(db, runtime, user_id, requester_id)


async def end_friendship(db: AsyncSession, runtime: Runtime, user_id: UUID, other_id: UUID) -> None:
    """Cancel a request or remove a friend. A block stays."""
    await require_member(db, user_id)
    friendship = await _lock_friendship(db, user_id, other_id)
    if friendship and friendship.status in ("pending", "accepted"):
        await db.delete(friendship)
        await _commit_and_notify(db, runtime, user_id, other_id)


async def block_member(db: AsyncSession, runtime: Runtime, user_id: UUID, other_id: UUID) -> None:
    await require_member(db, user_id)
    friendship = await _lock_friendship(db, user_id, other_id)
    if _is_blocked_by(friendship, user_id):
        return
    _require_findable(await db.get(User, other_id), friendship)
    was_listed = friendship is not None and friendship.status != "declined"
    await _replace_friendship(
        db, friendship, Friendship(requester_id=user_id, addressee_id=other_id, status="blocked")
    )
    await _commit_and_notify(db, runtime, user_id, *([other_id] if was_listed else []))


async def unblock_member(db: AsyncSession, runtime: Runtime, user_id: UUID, other_id: UUID) -> None:
    """Deletes the pair's row, so an earlier friendship is not restored."""
    await require_member(db, user_id)
    friendship = await _lock_friendship(db, user_id, other_id)
    if _is_blocked_by(friendship, user_id):
        await db.delete(friendship)
        await _commit_and_notify(db, runtime, user_id)


def _is_blocked_by(friendship: Friendship | None, user_id: UUID) -> bool:
    return (
        friendship is not None
        and friendship.status == "blocked"
        and friendship.requester_id == user_id
    )


def _require_findable(user: User | None, friendship: Friendship | None) -> User:
    """Every cause gives the same error, so that none is revealed."""
    if user is None or not is_member(user) or (friendship and friendship.status == "blocked"):
        raise NotFoundError("member")
    return user


async def _find_friendship(db: AsyncSession, user_id: UUID, other_id: UUID) -> Friendship | None:
    pair = tuple_(Friendship.requester_id, Friendship.addressee_id)
    return await db.scalar(
        select(Friendship).where(pair.in_([(user_id, other_id), (other_id, user_id)]))
    )


async def _lock_friendship(db: AsyncSession, user_id: UUID, other_id: UUID) -> Friendship | None:
    """Serialize the pair's changes on the user row with the lower id, which always exists."""
    if user_id == other_id:
        raise InvalidInputError("own_account", "The other member must not be the caller.")
    await db.execute(
        select(User.id).where(User.id == min(user_id, other_id)).with_for_update(key_share=True)
    )
    return await _find_friendship(db, user_id, other_id)


async def _replace_friendship(
    db: AsyncSession, previous: Friendship | None, replacement: Friendship
) -> None:
    if previous is not None:
        await db.delete(previous)
        await db.flush()
    db.add(replacement)


async def _commit_and_notify(db: AsyncSession, runtime: Runtime, *user_ids: UUID) -> None:
    await db.commit()
    await runtime.events.publish("circle", user_ids)
