"""Assembles photos into batches on the training device."""

import random
from concurrent.futures import ThreadPoolExecutor
from typing import NamedTuple

import numpy as np
import torch
from torch import Tensor

from tools.photo_model.augmentation import CELL_SIZE, Pixels, augment_photo, decode_image
from tools.photo_model.dataset import Dataset
from tools.photo_model.loss import Targets, select_targets
from tools.photo_model.shards import Photo

PASTE_PROBABILITY = 0.2


class Batch(NamedTuple):
    images: Tensor
    cells: Tensor
    targets: Targets


def paste_strips(crops: Pixels, width: int, start: int) -> None:
    """Replace the left `width` columns of each crop with the previous crop's, from `start`."""
    crops[:, :, :width] = np.roll(crops[:, :, start : start + width], 1, axis=0)


class BatchBuilder:
    def __init__(self, photos: list[Photo], dataset: Dataset, size: int) -> None:
        self._photos = photos
        self._dataset = dataset
        self._size = size
        self._device = dataset.is_food.device
        self._executor = ThreadPoolExecutor(torch.get_num_threads())

    def build_training_batch(self, rows: Tensor) -> Batch:
        def augment_row(row: int, seed: int) -> tuple[Pixels, Pixels]:
            content, cells = self._photos[row].image, self._dataset.cells[row]
            return augment_photo(content, cells, self._size, seed)

        seeds = [random.getrandbits(64) for _ in range(len(rows))]
        crops = self._executor.map(augment_row, rows.tolist(), seeds)
        images, cells = map(np.stack, zip(*crops, strict=True))
        targets = select_targets(self._dataset, rows)
        if random.random() < PASTE_PROBABILITY:
            # Two photos side by side approximate a plate of two foods.
            column_count = self._size // CELL_SIZE
            width = random.randint(column_count // 3, column_count // 2)
            start = (column_count - width) // 2
            paste_strips(images, width * CELL_SIZE, start * CELL_SIZE)
            paste_strips(cells, width, start)
            targets = targets.mix_pairs(width / column_count)
        cell_classes = torch.from_numpy(cells).to(self._device).long()
        return Batch(self._normalize_images(images), cell_classes, targets)

    def build_validation_images(self, rows: Tensor) -> Tensor:
        images = [decode_image(self._photos[row].image, self._size) for row in rows.tolist()]
        return self._normalize_images(np.stack(images))

    def _normalize_images(self, images: Pixels) -> Tensor:
        """Return N×3×H×W values in [-1, 1], in the channels-last memory format."""
        return torch.from_numpy(images).to(self._device).permute(0, 3, 1, 2).float() / 127.5 - 1
