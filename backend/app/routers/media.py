from typing import Annotated
from uuid import UUID, uuid4

from fastapi import APIRouter, Form, Response, UploadFile

from app.core.body_limits import MAX_PHOTO_BODY_BYTES
from app.integrations.media_storage import PhotoSize
from app.routers.dependencies import AppRuntime, CurrentUserId, Database
from app.schemas.meals import PhotoResponse
from app.services import photo_uploads, photos

router = APIRouter(prefix="/media", tags=["media"])


@router.post("", max_body_size=MAX_PHOTO_BODY_BYTES)
async def upload_photo(
    file: UploadFile,
    db: Database,
    runtime: AppRuntime,
    user_id: CurrentUserId,
    photo_key: Annotated[UUID | None, Form(alias="photoKey")] = None,
) -> PhotoResponse:
    """A client-generated `photoKey` makes the upload idempotent."""
    photo_key = photo_key or uuid4()
    await photo_uploads.upload_photo(db, runtime, user_id, photo_key, await file.read())
    return PhotoResponse(photo_key=photo_key)


@router.get(
    "/{photo_key}", response_class=Response, responses={200: {"content": {"image/jpeg": {}}}}
)
async def get_photo(
    photo_key: UUID,
    db: Database,
    runtime: AppRuntime,
    user_id: CurrentUserId,
    size: PhotoSize = "full",
) -> Response:
    jpeg = await photos.read_photo(db, runtime, user_id, photo_key, size)
    return Response(jpeg, media_type="image/jpeg", headers={"Cache-Control": "no-store"})
