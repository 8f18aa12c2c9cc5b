"""Decodes a photo into a randomly altered crop. OpenCV releases the GIL, so threads scale."""

import math

import cv2
import numpy as np
from numpy.random import Generator
from numpy.typing import NDArray

from tools.photo_model.dataset import IGNORED_CELL

CELL_SIZE = 16
BACKGROUND_CELL = 0
CUTOUT_PROBABILITY = 0.15
"""That a photo with a mask loses its background. Otherwise white would mean "no food"."""

Pixels = NDArray[np.uint8]


def decode_image(content: bytes, size: int) -> Pixels:
    image = cv2.imdecode(np.frombuffer(content, np.uint8), cv2.IMREAD_COLOR_RGB)
    return np.asarray(cv2.resize(image, (size, size), interpolation=cv2.INTER_AREA), np.uint8)


def sample_transform(generator: Generator) -> NDArray[np.float64]:
    """Return a 2×3 matrix from crop to photo coordinates, both in [-1, 1]."""
    scale, stretch = generator.uniform(0.62, 1.08), math.exp(generator.uniform(-0.15, 0.15))
    width, height = scale * stretch * generator.choice([-1, 1]), scale / stretch
    quarter_turns = generator.integers(4) if generator.random() < 0.25 else 0
    angle = generator.uniform(-0.2, 0.2) + quarter_turns * math.pi / 2
    shift_x, shift_y = generator.uniform(-1, 1, 2) * (abs(1 - scale) * 0.8 + 0.03)
    cosine, sine = math.cos(angle), math.sin(angle)
    return np.array(
        [[width * cosine, -height * sine, shift_x], [width * sine, height * cosine, shift_y]]
    )


def warp_pixels(
    source: Pixels, transform: NDArray[np.float64], size: int, interpolation: int
) -> Pixels:
    linear = transform[:, :2] * len(source) / size
    center = (transform[:, 2] + 1) * len(source) / 2 - 0.5
    matrix = np.column_stack([linear, center - linear.sum(axis=1) * (size - 1) / 2])
    flags = interpolation | cv2.WARP_INVERSE_MAP
    crop = cv2.warpAffine(source, matrix, (size, size), flags=flags, borderMode=cv2.BORDER_REFLECT)
    return np.asarray(crop, np.uint8)


def jitter_colors(image: Pixels, generator: Generator) -> Pixels:
    """Vary the saturation, gamma, exposure, white balance and contrast."""
    saturation = generator.uniform(0.7, 1.25)
    image = cv2.transform(image, saturation * np.eye(3) + (1 - saturation) / 3)
    levels = np.linspace(0, 1, 256)[:, None] ** math.exp(generator.uniform(-0.25, 0.25))
    levels = levels * generator.uniform(0.75, 1.15) * generator.uniform(0.93, 1.07, 3)
    levels = 0.5 + (levels - 0.5) * generator.uniform(0.8, 1.15)
    return np.asarray(cv2.LUT(image, (255 * levels.clip(0, 1)).astype(np.uint8)[None]), np.uint8)


def whiten_background(image: Pixels, cells: Pixels) -> Pixels:
    is_background = (cells == BACKGROUND_CELL).astype(np.uint8) * 255
    whiteness = np.asarray(cv2.resize(is_background, image.shape[:2]), np.uint8)
    return np.maximum(image, whiteness[..., None])


def augment_photo(content: bytes, cells: Pixels, size: int, seed: int) -> tuple[Pixels, Pixels]:
    """Return a `size`-pixel crop of the JPEG `content`, and the same crop of its `cells`."""
    generator = np.random.default_rng(seed)
    image = jitter_colors(decode_image(content, round(size * 8 / 7)), generator)
    if cells[0, 0] != IGNORED_CELL and generator.random() < CUTOUT_PROBABILITY:
        image = whiten_background(image, cells)
    transform = sample_transform(generator)
    return (
        warp_pixels(image, transform, size, cv2.INTER_LINEAR),
        warp_pixels(cells, transform, size // CELL_SIZE, cv2.INTER_NEAREST),
    )
