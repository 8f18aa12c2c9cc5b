"""Decode shards into tensors of images and targets."""

import csv
import io
import zlib
from collections import Counter
from concurrent.futures import ThreadPoolExecutor
from dataclasses import dataclass
from pathlib import Path, PurePosixPath

import cv2
import numpy as np
import torch
from numpy.typing import NDArray
from PIL import Image
from torch import Tensor

from tools.photo_model.shards import IMAGE_SIZE, MASK_SIZE, Photo, read_shard
from tools.photo_model.sources import load_sources
from tools.photo_model.vocabulary import NON_FOOD_LABEL, Vocabulary

DIARY_LABELS_PATH = Path(__file__).with_name("myfoodrepo_labels.tsv")
DIARY_SOURCE = "myfoodrepo"
ITEMIZED_SOURCES = {DIARY_SOURCE, "foodseg103", "nutrition5k"}
"""Sources that label every food in a photo, so that an unlisted food is absent."""
UNLISTED_FOOD_WEIGHT = 0.15
"""Weight of "this family is absent" in the other sources."""
UNLABELLED_WEIGHT_FACTOR = 0.25
MIN_PRESENT_SHARE = 0.08
MAIN_FOOD_SHARPNESS = 1.5
"""Exponent on a food's share of the meal that gives its weight as the main food."""
IGNORED_CELL = 255
VALIDATION_MODULUS = 50
DECODE_CHUNK_SIZE = 128


@dataclass
class Dataset:
    """The targets of N photos."""

    cells: Tensor
    """N×MASK_SIZE×MASK_SIZE class indices of `Outputs.cells`, or IGNORED_CELL."""
    label_foods: Tensor
    """Labels×foods: 1 where the label accepts the food. The first rows are the identity."""
    main_labels: Tensor
    """N×labels target distribution. All zero for unlabelled and non-food photos."""
    presence: Tensor
    presence_weights: Tensor
    is_food: Tensor
    sampling_weights: Tensor
    is_validation: Tensor

    def get_validation_rows(self) -> Tensor:
        return (self.is_validation & (self.main_labels.sum(dim=1) > 0)).nonzero()[:, 0]

    def measure_accuracy(self, rows: Tensor, food_scores: Tensor) -> float:
        """Return the share of `rows` whose highest-scoring food is one of their labels."""
        accepted_foods = self.main_labels[rows] @ self.label_foods > 0
        return float(accepted_foods.gather(1, food_scores.argmax(1, keepdim=True)).float().mean())


def decode_images(photos: list[Photo], device: torch.device) -> Tensor:
    """Return N×3×IMAGE_SIZE×IMAGE_SIZE uint8. OpenCV releases the GIL, so threads scale."""
    images = torch.empty(len(photos), IMAGE_SIZE, IMAGE_SIZE, 3, dtype=torch.uint8, device=device)

    def decode_chunk(start: int) -> None:
        chunk = [
            cv2.resize(
                cv2.imdecode(np.frombuffer(photo.image, np.uint8), cv2.IMREAD_COLOR),
                (IMAGE_SIZE, IMAGE_SIZE),
            )
            for photo in photos[start : start + DECODE_CHUNK_SIZE]
        ]
        bgr_images = torch.from_numpy(np.stack(chunk)).to(device)
        images[start : start + len(chunk)] = bgr_images.flip(3)

    with ThreadPoolExecutor() as executor:
        list(executor.map(decode_chunk, range(0, len(photos), DECODE_CHUNK_SIZE)))
    return images.permute(0, 3, 1, 2)


def load_photos(shard_paths: list[Path]) -> list[Photo]:
    """Read the shards and apply myfoodrepo_labels.tsv, which lists the main food first."""
    with DIARY_LABELS_PATH.open(encoding="utf-8") as labels_file:
        rows = csv.DictReader(labels_file, delimiter="\t")
        diary_labels = {row["file"]: row["foods"].split(",") for row in rows}
    photos = [photo for path in shard_paths for photo in read_shard(path)]
    for photo in photos:
        if photo.source == DIARY_SOURCE:
            labels = diary_labels.get(PurePosixPath(photo.path).name, [])
            photo.labels = {label: 0.6**rank for rank, label in enumerate(labels)}
    return photos


def decode_cells(photo: Photo, vocabulary: Vocabulary) -> NDArray[np.uint8]:
    cell_classes = np.ones(256, np.uint8)
    cell_classes[0] = 0
    for value, label in (photo.mask_labels or {}).items():
        if foods := vocabulary.find_foods(photo.source, label):
            cell_classes[int(value)] = 2 + vocabulary.get_family_index(foods[0])
    return cell_classes[np.asarray(Image.open(io.BytesIO(photo.mask)), dtype=np.uint8)]


def compute_sampling_weights(photos: list[Photo]) -> list[float]:
    """Weight each photo by its source, and up to threefold for a rare label."""
    sources = load_sources()
    main_labels = [max(p.labels, key=p.labels.__getitem__, default=None) for p in photos]
    label_counts = Counter(main_labels)
    return [
        sources[photo.source].weight
        * (
            min(3, max(1, (200 / label_counts[label]) ** 0.4))
            if label
            else UNLABELLED_WEIGHT_FACTOR
        )
        for photo, label in zip(photos, main_labels, strict=True)
    ]


def build_dataset(photos: list[Photo], vocabulary: Vocabulary, device: torch.device) -> Dataset:
    food_count = len(vocabulary.foods)
    label_indices: dict[tuple[int, ...], int] = {(index,): index for index in range(food_count)}
    main_labels = np.zeros((len(photos), 2 * food_count), np.float32)
    presence = np.zeros((len(photos), len(vocabulary.families)), np.float32)
    presence_weights = np.zeros_like(presence)
    cells = np.full((len(photos), MASK_SIZE, MASK_SIZE), IGNORED_CELL, np.uint8)
    for row, photo in enumerate(photos):
        total_share = sum(photo.labels.values()) or 1
        for label, share in photo.labels.items():
            if foods := vocabulary.find_foods(photo.source, label):
                label_index = label_indices.setdefault(foods, len(label_indices))
                main_labels[row, label_index] += share**MAIN_FOOD_SHARPNESS
                presence[row, vocabulary.get_family_index(foods[0])] += share / total_share
        if presence[row].any():
            absence_weight = 1 if photo.source in ITEMIZED_SOURCES else UNLISTED_FOOD_WEIGHT
            presence_weights[row] = np.where(presence[row] > 0, 1, absence_weight)
        if photo.mask:
            cells[row] = decode_cells(photo, vocabulary)

    label_foods = np.zeros((len(label_indices), food_count), np.float32)
    for foods, label_index in label_indices.items():
        label_foods[label_index, foods] = 1
    main_labels = main_labels[:, : len(label_indices)]
    main_labels /= main_labels.sum(axis=1, keepdims=True).clip(min=1e-9)

    def to_tensor(values: object) -> Tensor:
        return torch.as_tensor(values, device=device)

    return Dataset(
        cells=to_tensor(cells),
        label_foods=to_tensor(label_foods),
        main_labels=to_tensor(main_labels),
        presence=to_tensor(presence >= MIN_PRESENT_SHARE).float(),
        presence_weights=to_tensor(presence_weights),
        is_food=to_tensor([NON_FOOD_LABEL not in photo.labels for photo in photos]).float(),
        sampling_weights=to_tensor(compute_sampling_weights(photos)),
        is_validation=to_tensor(
            [zlib.crc32(photo.path.encode()) % VALIDATION_MODULUS == 0 for photo in photos]
        ),
    )
