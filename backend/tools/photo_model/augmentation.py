"""Batched augmentation that runs on the training device."""

import math

import torch
from torch import Tensor
from torch.nn import functional

CROP_SIZE = 224
CELL_TARGET_SIZE = CROP_SIZE // 16


def normalize_images(images: Tensor) -> Tensor:
    return images.float() / 127.5 - 1


def sample_uniform(images: Tensor, low: float, high: float, channels: int = 1) -> Tensor:
    """Return one value per image and channel, shaped to broadcast over `images`."""
    return torch.empty(len(images), channels, 1, 1, device=images.device).uniform_(low, high)


def sample_transforms(images: Tensor) -> Tensor:
    """Return N×2×3 affine matrices: zoom, stretch, shift, flip and rotation."""

    def sample(low: float, high: float) -> Tensor:
        return sample_uniform(images, low, high).flatten()

    scale, stretch = sample(0.55, 1.1), sample(-0.18, 0.18).exp()
    width, height = scale * stretch * sample(-1, 1).sign(), scale / stretch
    quarter_turns = (sample(0, 1) < 0.25) * sample(0, 4).floor()
    angle = sample(-0.3, 0.3) + quarter_turns * math.pi / 2
    max_shift = (1 - scale).abs() + 0.05
    cosine, sine = angle.cos(), angle.sin()
    first_row = [width * cosine, -height * sine, max_shift * sample(-1, 1)]
    second_row = [width * sine, height * cosine, max_shift * sample(-1, 1)]
    return torch.stack(first_row + second_row, dim=1).view(-1, 2, 3)


def jitter_colors(images: Tensor) -> Tensor:
    """Vary the exposure, white balance, saturation and contrast of `images` in [0, 1]."""
    images = images.clamp_min(1e-4) ** sample_uniform(images, -0.35, 0.35).exp()
    images = images * sample_uniform(images, 0.7, 1.2) * sample_uniform(images, 0.9, 1.1, 3)
    gray = images.mean(dim=1, keepdim=True)
    images = gray + (images - gray) * sample_uniform(images, 0.6, 1.3)
    mean = gray.mean(dim=(2, 3), keepdim=True)
    return (mean + (images - mean) * sample_uniform(images, 0.7, 1.25)).clamp(0, 1)


def augment_batch(images: Tensor, cells: Tensor) -> tuple[Tensor, Tensor]:
    """Return normalized crops of the uint8 `images`, and the same crops of `cells`."""
    transforms = sample_transforms(images)

    def warp(source: Tensor, size: int, mode: str) -> Tensor:
        # Equal to affine_grid, whose batched matrix product is slow for many pixels.
        axis = (torch.arange(size, device=source.device) + 0.5) * 2 / size - 1
        columns = transforms[:, None, None].unbind(dim=-1)
        grid = columns[0] * axis[:, None] + columns[1] * axis[:, None, None] + columns[2]
        return functional.grid_sample(source.float(), grid, mode, "reflection", False)

    crops = jitter_colors(warp(images, CROP_SIZE, "bilinear") / 255) * 2 - 1
    return crops, warp(cells[:, None], CELL_TARGET_SIZE, "nearest")[:, 0].long()


def paste_strips(batch: Tensor, cell_count: int) -> Tensor:
    """Replace the left `cell_count` cell columns of each crop with the previous crop's center."""
    size = batch.shape[-1]
    width = cell_count * size // CELL_TARGET_SIZE
    start = (CELL_TARGET_SIZE - cell_count) // 2 * size // CELL_TARGET_SIZE
    return torch.cat([batch.roll(1, 0)[..., start : start + width], batch[..., width:]], dim=-1)
