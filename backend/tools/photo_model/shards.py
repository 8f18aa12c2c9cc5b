"""Prepared photos on disk: one zip archive per shard, with a manifest."""

import json
import zipfile
from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from pathlib import Path

IMAGE_SIZE = 256
MASK_SIZE = 64


@dataclass
class Photo:
    source: str
    path: str
    labels: dict[str, float]
    """Share of the meal per source label. Empty for a food photo without labels."""
    image: bytes
    """WebP, at most IMAGE_SIZE pixels square."""
    mask: bytes = b""
    """PNG, MASK_SIZE pixels square. Each value is an index into `mask_labels`."""
    mask_labels: dict[str, str] | None = None


def write_shard(path: Path, photos: Sequence[Photo]) -> None:
    manifest = [
        [
            photo.source,
            photo.path,
            photo.labels,
            len(photo.image),
            len(photo.mask),
            photo.mask_labels,
        ]
        for photo in photos
    ]
    with zipfile.ZipFile(path, "w") as archive:
        archive.writestr("manifest.json", json.dumps(manifest), zipfile.ZIP_DEFLATED)
        archive.writestr("data.bin", b"".join(photo.image + photo.mask for photo in photos))


def read_shard(path: Path) -> Iterator[Photo]:
    with zipfile.ZipFile(path) as archive, archive.open("data.bin") as data:
        manifest = json.loads(archive.read("manifest.json"))
        for source, photo_path, labels, image_size, mask_size, mask_labels in manifest:
            image, mask = data.read(image_size), data.read(mask_size)
            yield Photo(source, photo_path, labels, image, mask, mask_labels)
