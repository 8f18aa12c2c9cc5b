"""Read shards, and turn their labels into target tensors."""

import io
import zlib
from collections import Counter
from dataclasses import dataclass
from pathlib import Path

import numpy as np
import torch
from numpy.typing import NDArray
from PIL import Image
from torch import Tensor

from tools.photo_model.shards import MASK_SIZE, Photo, read_shard
from tools.photo_model.sources import load_sources
from tools.photo_model.vocabulary import NON_FOOD_LABEL, Vocabulary

ITEMIZED_SOURCES = {"myfoodrepo", "foodseg103", "nutrition5k", "snapme", "epicurious", "allrecipes"}
"""Sources that label every food in a photo, so that an unlisted food is absent."""
UNLISTED_FOOD_WEIGHT = 0.15
"""Weight of "this family is absent" in the other sources."""
MIN_PRESENT_SHARE = 0.05
MAIN_FOOD_SHARPNESS = 1.5
"""Exponent on a food's share of the meal that gives its weight as the main food."""
IGNORED_CELL = 255
MIN_KCAL = 20
"""Keeps the logarithm finite for water and tea."""
VALIDATION_MODULUS = 50


@dataclass
class Dataset:
    """The targets of N photos."""

    cells: NDArray[np.uint8]
    """N×MASK_SIZE×MASK_SIZE class indices of `Outputs.cells`, or IGNORED_CELL."""
    label_foods: Tensor
    """Labels×foods: 1 where the label accepts the food. The first rows are the identity."""
    main_labels: Tensor
    """N×labels target distribution. All zero for a photo without a known food."""
    presence: Tensor
    presence_weights: Tensor
    is_food: Tensor
    log_kcal: Tensor
    """NaN where the kcal is unknown."""
    sampling_weights: Tensor
    is_validation: Tensor

    def get_validation_rows(self) -> Tensor:
        return (self.is_validation & (self.main_labels.sum(dim=1) > 0)).nonzero()[:, 0]

    def measure_accuracy(self, rows: Tensor, food_scores: Tensor) -> float:
        """Return the share of `rows` whose highest-scoring food is one of their labels."""
        accepted_foods = self.main_labels[rows] @ self.label_foods > 0
        return float(accepted_foods.gather(1, food_scores.argmax(1, keepdim=True)).float().mean())


def load_photos(shards_directory: Path) -> list[Photo]:
    return [photo for path in sorted(shards_directory.glob("*.zip")) for photo in read_shard(path)]


def decode_cells(photo: Photo, vocabulary: Vocabulary) -> NDArray[np.uint8]:
    cell_classes = np.ones(256, np.uint8)
    cell_classes[0] = 0
    for value, label in (photo.mask_labels or {}).items():
        if foods := vocabulary.find_foods(photo.source, label):
            cell_classes[int(value)] = 2 + vocabulary.get_family_index(foods[0])
    return cell_classes[np.asarray(Image.open(io.BytesIO(photo.mask)), dtype=np.uint8)]


def compute_sampling_weights(photos: list[Photo], vocabulary: Vocabulary) -> list[float]:
    """Weight each photo by its source, by its main food, and up to twofold for a rare food."""
    sources = load_sources()
    main_foods = [
        vocabulary.find_foods(
            photo.source, max(photo.labels, key=photo.labels.__getitem__, default="")
        )
        for photo in photos
    ]
    photo_counts = Counter(main_foods)
    return [
        sources[photo.source].weight
        * max((vocabulary.foods[index].weight for index in foods), default=1)
        * min(2, max(1, (200 / photo_counts[foods]) ** 0.4))
        for photo, foods in zip(photos, main_foods, strict=True)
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
    kcals = [np.nan if photo.kcal is None else photo.kcal for photo in photos]

    def to_tensor(values: object) -> Tensor:
        return torch.as_tensor(values, device=device)

    return Dataset(
        cells=cells,
        label_foods=to_tensor(label_foods),
        main_labels=to_tensor(main_labels),
        presence=to_tensor(presence >= MIN_PRESENT_SHARE).float(),
        presence_weights=to_tensor(presence_weights),
        is_food=to_tensor([NON_FOOD_LABEL not in photo.labels for photo in photos]).float(),
        log_kcal=to_tensor(np.array(kcals, np.float32)).clamp_min(MIN_KCAL).log(),
        sampling_weights=to_tensor(compute_sampling_weights(photos, vocabulary)),
        is_validation=to_tensor(
            [zlib.crc32(photo.path.encode()) % VALIDATION_MODULUS == 0 for photo in photos]
        ),
    )
