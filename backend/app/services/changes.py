"""The transaction that surrounds every change to a user's synchronized rows."""

from uuid import UUID

from sqlalchemy import update
from sqlalchemy.ext.asyncio import AsyncSession

from app.core.errors import NotFoundError, UnauthorizedError
from app.models import Tombstone, User
from app.models.tombstone import EntityKind
from app.runtime import Runtime


async def begin_change(db: AsyncSession, user_id: UUID) -> User:
    """Increment the user's revision and return the current row.

    The row lock lasts until commit. It serializes a user's writes, so revisions commit in
    order and an allowance check cannot race. Changed rows take `user.revision`.
    """
    user = await db.scalar(
        update(User)
        .where(User.id == user_id, User.deleted_requested_at.is_(None))
        .values(revision=User.revision + 1)
        .returning(User),
        execution_options={"populate_existing": True},
    )
    if user is None:
        raise UnauthorizedError
    return user


async def commit_change(db: AsyncSession, runtime: Runtime, user: User) -> None:
    await db.commit()
    await runtime.events.publish("sync", [user.id])


async def record_deletion(db: AsyncSession, user: User, kind: EntityKind, entity_id: UUID) -> None:
    await db.merge(
        Tombstone(user_id=user.id, entity_id=entity_id, kind=kind, revision=user.revision)
    )


async def require_not_deleted(
    db: AsyncSession, user: User, kind: EntityKind, entity_id: UUID
) -> None:
    if await db.get(Tombstone, (user.id, entity_id)):
        raise NotFoundError(kind)
