"""Read photos from git clones, remove duplicates and write small, labelled shards."""

import argparse
import io
import itertools
import json
import random
from collections import Counter
from collections.abc import Iterator
from multiprocessing.pool import Pool
from pathlib import Path, PurePosixPath

import numpy as np
from PIL import Image, ImageOps

from tools.photo_model.label_files import LabelFile, load_model_labels
from tools.photo_model.readers import DEFERRED_LABEL, READERS
from tools.photo_model.shards import IMAGE_SIZE, MASK_SIZE, Photo, write_shard
from tools.photo_model.sources import IMAGE_SUFFIXES, Clone, Source, load_sources
from tools.photo_model.vocabulary import NON_FOOD_LABEL, Vocabulary

SHARD_PHOTO_COUNT = 1000
JPEG_QUALITY = 88
MAX_DUPLICATE_DISTANCE = 4
"""Hamming distance between the 64-bit difference hashes of two copies of a photo."""
FOODSEG_CATEGORIES_PATH = "data/FoodSeg103/category_id.txt"


def compute_hash(image: Image.Image) -> int:
    pixels = np.asarray(image.convert("L").resize((9, 8), Image.Resampling.BOX))
    return int.from_bytes(np.packbits(pixels[:, 1:] > pixels[:, :-1]).tobytes())


class DuplicateIndex:
    def __init__(self) -> None:
        self._hashes = np.zeros(500_000, dtype=np.uint64)
        self._hash_count = 0

    def add_hash(self, image_hash: int) -> bool:
        """Add `image_hash`. Return False when a near-duplicate is already indexed."""
        distances = np.bitwise_count(self._hashes[: self._hash_count] ^ np.uint64(image_hash))
        self._hashes[self._hash_count] = image_hash
        self._hash_count += 1
        return not (distances <= MAX_DUPLICATE_DISTANCE).any()


def encode_photo(photo: Photo) -> tuple[Photo, int] | None:
    """Shrink the image to a square JPEG and hash it. Return None when it cannot be decoded."""
    try:
        with Image.open(io.BytesIO(photo.image)) as original:
            original.draft("RGB", (IMAGE_SIZE, IMAGE_SIZE))
            image = ImageOps.exif_transpose(original).convert("RGB")
    except (OSError, ValueError, SyntaxError):
        return None
    image = image.resize((IMAGE_SIZE, IMAGE_SIZE), Image.Resampling.BILINEAR)
    buffer = io.BytesIO()
    image.save(buffer, "JPEG", quality=JPEG_QUALITY)
    photo.image = buffer.getvalue()
    return photo, compute_hash(image)


def attach_mask(photo: Photo, clone: Clone, categories: dict[int, str]) -> None:
    """Add the FoodSeg103 mask, and label the photo with each category's share of the food area."""
    mask_path = photo.path.replace("img_dir", "ann_dir").removesuffix(".jpg") + ".png"
    with Image.open(io.BytesIO(clone.read_file(mask_path))) as original:
        values = np.asarray(original.resize((MASK_SIZE, MASK_SIZE), Image.Resampling.NEAREST))
    pixel_counts = Counter(values[values > 0].tolist())
    photo.labels = {
        categories[value]: round(count / pixel_counts.total(), 3)
        for value, count in pixel_counts.items()
    }
    photo.mask_labels = {str(value): categories[value] for value in pixel_counts}
    buffer = io.BytesIO()
    Image.fromarray(values).save(buffer, "PNG")
    photo.mask = buffer.getvalue()


def select_photos(source: Source, clone: Clone, label_file: LabelFile, seed: int) -> list[Photo]:
    """Return up to `source.label_limit` photos per known label, without their image bytes."""
    vocabulary = Vocabulary()
    photos_by_identity: dict[str, Photo] = {}
    for path in clone.list_images():
        label = READERS[source.reader](PurePosixPath(path))
        entry = label_file.get(f"{source.name}/{path}", {"foods": {label: 1.0} if label else {}})
        if label is None or entry is None or (source.reader == "label_file" and not entry["foods"]):
            continue
        if entry["foods"] and not any(
            name == NON_FOOD_LABEL or vocabulary.find_foods(source.name, name)
            for name in entry["foods"]
        ):
            continue
        # UECFood repeats a photo of several dishes, under one file name, in each dish's directory.
        identity = PurePosixPath(path).name if source.reader == "uec" else path
        photo = Photo(source.name, path, {}, b"", kcal=entry.get("kcal"))
        photos_by_identity.setdefault(identity, photo).labels.update(entry["foods"])

    candidates = list(photos_by_identity.values())
    random.Random(seed).shuffle(candidates)
    label_counts: Counter[str] = Counter()
    photos = []
    for photo in candidates:
        rarest_label = min(photo.labels, key=label_counts.__getitem__, default=DEFERRED_LABEL)
        label_counts[rarest_label] += 1
        if label_counts[rarest_label] <= source.label_limit:
            photos.append(photo)
    return photos


def read_photos(source: Source, clone: Clone, photos: list[Photo]) -> Iterator[Photo]:
    categories = {}
    if source.reader == "mask":
        lines = clone.read_file(FOODSEG_CATEGORIES_PATH).decode().casefold().splitlines()
        categories = {int(line.split()[0]): " ".join(line.split()[1:]) for line in lines}
    for photo in photos:
        photo.image = clone.read_file(photo.path)
        if categories:
            attach_mask(photo, clone, categories)
        yield photo


def index_excluded_photos(directories: list[Path], index: DuplicateIndex) -> None:
    for path in itertools.chain.from_iterable(directory.rglob("*") for directory in directories):
        if path.suffix.lower() in IMAGE_SUFFIXES and (
            encoded := encode_photo(Photo("", "", {}, path.read_bytes()))
        ):
            index.add_hash(encoded[1])


def parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("clones_directory", type=Path, help="holds <owner>/<repository> clones")
    parser.add_argument("output_directory", type=Path, help="must not exist yet")
    parser.add_argument(
        "--labels",
        type=Path,
        help='JSON object from "<source>/<path>" to {"foods": {"<label>": share}, "kcal": number}, '
        "where kcal is optional, or to null to skip the photo",
    )
    parser.add_argument(
        "--exclude",
        type=Path,
        nargs="*",
        default=[],
        help="directories of evaluation photos, whose near-duplicates are dropped",
    )
    parser.add_argument("--commercial-only", action="store_true")
    parser.add_argument("--processes", type=int, default=2)
    parser.add_argument("--seed", type=int, default=0)
    return parser.parse_args()


def main() -> None:
    arguments = parse_arguments()
    # Training reads every shard in the directory, so none may remain from other options.
    arguments.output_directory.mkdir(parents=True)
    label_file = json.loads(arguments.labels.read_text()) if arguments.labels else {}
    index = DuplicateIndex()
    index_excluded_photos(arguments.exclude, index)
    with Pool(arguments.processes) as pool:
        for source in load_sources().values():
            if arguments.commercial_only and not source.commercial:
                continue
            with Clone(arguments.clones_directory, source) as clone:
                labels = load_model_labels(source) | label_file
                selected = select_photos(source, clone, labels, arguments.seed)
                unique_count = 0
                for start in range(0, len(selected), SHARD_PHOTO_COUNT):
                    batch = read_photos(source, clone, selected[start : start + SHARD_PHOTO_COUNT])
                    encoded = filter(None, pool.imap(encode_photo, batch, chunksize=20))
                    photos = [photo for photo, image_hash in encoded if index.add_hash(image_hash)]
                    name = f"{source.name}-{start // SHARD_PHOTO_COUNT:03}.zip"
                    write_shard(arguments.output_directory / name, photos)
                    unique_count += len(photos)
            print(f"{source.name}: {unique_count} unique of {len(selected)} selected", flush=True)


if __name__ == "__main__":
    main()
