"""Decoding and storing an uploaded photo."""

import asyncio
from concurrent.futures import ThreadPoolExecutor
from io import BytesIO
from uuid import UUID

from PIL import Image, ImageOps
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from app.core.clock import get_current_time
from app.core.errors import InvalidInputError
from app.core.rate_limits import RateLimit
from app.estimator.images import ImageTooLargeError, decode_image
from app.estimator.types import InvalidImageError
from app.integrations.media_storage import PhotoSize
from app.models import Photo
from app.runtime import Runtime
from app.services.photos import lock_own_photo

UPLOAD_LIMIT = RateLimit("uploads", "200/day", is_waived_during_outage=True)
THUMBNAIL_SIZE = (320, 320)
JPEG_QUALITY = 85

# A decoded 50-megapixel image takes 200 MB, so the thread count bounds the process's memory.
_image_executor = ThreadPoolExecutor(max_workers=2, thread_name_prefix="image")


async def upload_photo(
    db: AsyncSession, runtime: Runtime, user_id: UUID, photo_key: UUID, image_bytes: bytes
) -> None:
    """A storage failure does not count toward the limit, since the device retries it unprompted."""
    # Authentication opened a transaction; its connection is not held during decoding.
    await db.close()
    await runtime.rate_limiter.require_capacity(UPLOAD_LIMIT, user_id)
    try:
        await _store_photo(db, runtime, user_id, photo_key, image_bytes)
    except InvalidInputError:
        await runtime.rate_limiter.consume(UPLOAD_LIMIT, user_id)
        raise
    await runtime.rate_limiter.consume(UPLOAD_LIMIT, user_id)


async def _store_photo(
    db: AsyncSession, runtime: Runtime, user_id: UUID, photo_key: UUID, image_bytes: bytes
) -> None:
    try:
        jpegs_by_size = await asyncio.get_running_loop().run_in_executor(
            _image_executor, _encode_sizes, image_bytes
        )
    except ImageTooLargeError as error:
        raise InvalidInputError("image_too_large", str(error), "file") from error
    except InvalidImageError as error:
        raise InvalidInputError(error.code, str(error), "file") from error

    inserted_key = await db.scalar(
        insert(Photo)
        .values(key=photo_key, user_id=user_id, orphaned_at=get_current_time())
        .on_conflict_do_nothing()
        .returning(Photo.key)
    )
    if inserted_key is None:
        existing_photo = await lock_own_photo(db, user_id, photo_key)
        if existing_photo.orphaned_at is not None:
            existing_photo.orphaned_at = get_current_time()
    else:
        for size, jpeg in jpegs_by_size.items():
            await runtime.media_storage.write(user_id, photo_key, size, jpeg)
    await db.commit()


def _encode_sizes(image_bytes: bytes) -> dict[PhotoSize, bytes]:
    image = decode_image(image_bytes)
    return {
        "full": _encode_jpeg(image),
        "thumbnail": _encode_jpeg(ImageOps.fit(image, THUMBNAIL_SIZE)),
    }


def _encode_jpeg(image: Image.Image) -> bytes:
    output = BytesIO()
    image.save(output, "JPEG", quality=JPEG_QUALITY)
    return output.getvalue()
