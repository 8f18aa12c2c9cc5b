"""Photo files on disk, at `<root>/<user id>/<photo key>-<size>.jpg`."""

import asyncio
import shutil
from contextlib import suppress
from pathlib import Path
from typing import Literal, get_args
from uuid import UUID

import aiofiles
import aiofiles.os

PhotoSize = Literal["full", "thumbnail"]


class MediaStorage:
    def __init__(self, root_directory: Path) -> None:
        self._root_directory = root_directory

    def get_path(self, user_id: UUID, photo_key: UUID, size: PhotoSize) -> Path:
        return self._root_directory / str(user_id) / f"{photo_key}-{size}.jpg"

    async def write(self, user_id: UUID, photo_key: UUID, size: PhotoSize, content: bytes) -> None:
        path = self.get_path(user_id, photo_key, size)
        await aiofiles.os.makedirs(path.parent, exist_ok=True)
        async with aiofiles.open(path, "wb") as file:
            await file.write(content)

    async def read(self, user_id: UUID, photo_key: UUID, size: PhotoSize) -> bytes:
        async with aiofiles.open(self.get_path(user_id, photo_key, size), "rb") as file:
            return await file.read()

    async def delete_photo(self, user_id: UUID, photo_key: UUID) -> None:
        for size in get_args(PhotoSize):
            with suppress(FileNotFoundError):
                await aiofiles.os.remove(self.get_path(user_id, photo_key, size))

    async def delete_user_photos(self, user_id: UUID) -> None:
        with suppress(FileNotFoundError):
            await asyncio.to_thread(shutil.rmtree, self._root_directory / str(user_id))
