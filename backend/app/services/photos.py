"""Attaching, reading and purging stored photos."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from app.core.clock import get_current_time
from app.core.errors import InvalidInputError, NotFoundError
from app.integrations.media_storage import PhotoSize
from app.models import Meal, Photo, User
from app.runtime import Runtime
from app.services.circle.visibility import find_visible_meal

ORPHAN_LIFETIME = timedelta(minutes=30)


async def attach_photo(db: AsyncSession, user_id: UUID, photo_key: UUID) -> None:
    photo = await lock_own_photo(db, user_id, photo_key)
    if photo.orphaned_at is None:
        raise InvalidInputError("photo_in_use", "photoKey belongs to another meal.", "photoKey")
    photo.orphaned_at = None


async def detach_photo(db: AsyncSession, user_id: UUID, photo_key: UUID) -> None:
    photo = await lock_own_photo(db, user_id, photo_key)
    photo.orphaned_at = get_current_time()


async def read_photo(
    db: AsyncSession, runtime: Runtime, viewer_id: UUID, photo_key: UUID, size: PhotoSize
) -> bytes:
    photo = await db.get(Photo, photo_key)
    if photo is None or not await _can_view_photo(db, viewer_id, photo):
        raise NotFoundError("photo")
    return await runtime.media_storage.read(photo.user_id, photo_key, size)


async def purge_orphaned_photos(db: AsyncSession, runtime: Runtime) -> None:
    photos = await db.scalars(
        select(Photo)
        .where(Photo.orphaned_at < get_current_time() - ORPHAN_LIFETIME)
        .with_for_update(skip_locked=True)
    )
    for photo in photos.all():
        await runtime.media_storage.delete_photo(photo.user_id, photo.key)
        await db.delete(photo)
    await db.commit()


async def _can_view_photo(db: AsyncSession, viewer_id: UUID, photo: Photo) -> bool:
    if photo.user_id == viewer_id:
        return True
    viewer = await db.get_one(User, viewer_id)
    return await find_visible_meal(db, viewer, Meal.photo_key == photo.key) is not None


async def lock_own_photo(db: AsyncSession, user_id: UUID, photo_key: UUID) -> Photo:
    photo = await db.get(Photo, photo_key, with_for_update=True)
    if photo is None or photo.user_id != user_id:
        raise InvalidInputError("unknown_photo", "photoKey is not this user's upload.", "photoKey")
    return photo
