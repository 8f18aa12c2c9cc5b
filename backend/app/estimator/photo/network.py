"""Runs the ONNX network on several views of a photo."""

from dataclasses import dataclass
from pathlib import Path

import numpy as np
import onnxruntime
from numpy.typing import NDArray
from PIL import Image, ImageOps

FloatArray = NDArray[np.float64]

VIEW_SIZE = 256
ZOOM_BORDER_SHARE = 0.12
FIRST_FAMILY_CELL_CLASS = 2
"""Cell classes 0 and 1 are the background and food of no known family."""


@dataclass(frozen=True)
class Prediction:
    food_probability: float
    """That the photo shows food or drink."""
    main_food_logits: FloatArray
    """Per food."""
    presence_probabilities: FloatArray
    """Per family."""
    kcal: float
    """Total for the photo, from the `log_kcal` output and independent of the catalog."""
    food_area: float
    """Share of the photo that food covers."""
    family_areas: FloatArray
    """Share of the photo that each family covers; near 0 for families without training masks."""


def compute_softmax(logits: FloatArray, axis: int = -1) -> FloatArray:
    exponentials: FloatArray = np.exp(logits - logits.max(axis=axis, keepdims=True))
    totals: FloatArray = exponentials.sum(axis=axis, keepdims=True)
    return exponentials / totals


def compute_sigmoid(logits: FloatArray) -> FloatArray:
    return np.exp(-np.logaddexp(0, -logits))


def create_views(image: Image.Image) -> list[Image.Image]:
    """Return the whole photo, the mirror image of its central square, and a closer crop."""
    size, resampling = (VIEW_SIZE, VIEW_SIZE), Image.Resampling.BILINEAR
    return [
        image.resize(size, resampling),
        ImageOps.mirror(ImageOps.fit(image, size, resampling)),
        ImageOps.fit(image, size, resampling, bleed=ZOOM_BORDER_SHARE),
    ]


class Network:
    def __init__(self, model_directory: Path) -> None:
        options = onnxruntime.SessionOptions()
        options.intra_op_num_threads = 1
        self._session = onnxruntime.InferenceSession(
            model_directory / "network.onnx", options, providers=["CPUExecutionProvider"]
        )

    def predict(self, image: Image.Image) -> Prediction:
        pixels = np.array([np.asarray(view) for view in create_views(image)], dtype=np.float32)
        outputs = self._session.run(
            ["main_food", "presence", "is_food", "log_kcal", "cells"],
            {"images": pixels.transpose(0, 3, 1, 2) / 127.5 - 1},
        )
        main_food, presence, is_food, log_kcal, cells = (o.astype(np.float64) for o in outputs)
        areas = compute_softmax(cells[0], axis=0).mean(axis=(1, 2))
        return Prediction(
            food_probability=compute_sigmoid(is_food.mean(axis=0)).item(),
            main_food_logits=main_food.mean(axis=0),
            presence_probabilities=compute_sigmoid(presence.mean(axis=0)),
            kcal=float(np.exp(log_kcal.mean())),
            food_area=float(1 - areas[0]),
            family_areas=areas[FIRST_FAMILY_CELL_CLASS:],
        )
