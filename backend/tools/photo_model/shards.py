"""Prepared photos on disk: one zip archive per shard, with a manifest."""

import json
import zipfile
from collections.abc import Iterator, Sequence
from dataclasses import asdict, dataclass
from pathlib import Path

IMAGE_SIZE = 256
MASK_SIZE = 64


@dataclass
class Photo:
    source: str
    path: str
    labels: dict[str, float]
    """Share of the meal per source label."""
    image: bytes
    """JPEG, IMAGE_SIZE pixels square."""
    mask: bytes = b""
    """PNG, MASK_SIZE pixels square. Each value is an index into `mask_labels`."""
    mask_labels: dict[str, str] | None = None
    kcal: float | None = None


def write_shard(path: Path, photos: Sequence[Photo]) -> None:
    manifest = [
        {**asdict(photo), "image": len(photo.image), "mask": len(photo.mask)} for photo in photos
    ]
    with zipfile.ZipFile(path, "w") as archive:
        archive.writestr("manifest.json", json.dumps(manifest), zipfile.ZIP_DEFLATED)
        archive.writestr("data.bin", b"".join(photo.image + photo.mask for photo in photos))


def read_shard(path: Path) -> Iterator[Photo]:
    with zipfile.ZipFile(path) as archive, archive.open("data.bin") as data:
        for entry in json.loads(archive.read("manifest.json")):
            image, mask = data.read(entry.pop("image")), data.read(entry.pop("mask"))
            yield Photo(image=image, mask=mask, **entry)
