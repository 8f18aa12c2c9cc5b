"""Estimates a meal from its photo. docs/photo-model.md describes the model."""

from collections.abc import Mapping
from pathlib import Path

from PIL import Image, ImageStat

from app.estimator.images import decode_image
from app.estimator.photo.estimates import build_photo_estimate
from app.estimator.photo.model_files import (
    BUNDLED_MODEL_DIRECTORY,
    load_calibration,
    load_food_classes,
)
from app.estimator.photo.network import Network
from app.estimator.photo.recognition import Recognizer
from app.estimator.text import estimate_answered_text
from app.estimator.types import Estimate, NoFoodFoundError

MIN_FOOD_PROBABILITY = 0.8
MIN_PIXEL_DEVIATION = 4
"""Standard deviation, on a scale of 255, below which a photo is blank (a covered lens, a wall)."""


class PhotoEstimator:
    """Thread-safe. Each call of `estimate` uses one CPU core."""

    def __init__(self, model_directory: Path | None = None) -> None:
        model_directory = model_directory or BUNDLED_MODEL_DIRECTORY
        self._network = Network(model_directory)
        self._calibration = load_calibration(model_directory)
        self._recognizer = Recognizer(load_food_classes(model_directory), self._calibration)

    def estimate(
        self,
        image_bytes: bytes,
        *,
        note: str | None = None,
        slot: str | None = None,
        food_history: Mapping[str, int] | None = None,
    ) -> Estimate:
        """Return an estimate without a question, whose first food is the main one.

        `food_history` maps case-folded food names to how often the user logged them.
        Raises InvalidImageError, or NoFoodFoundError if neither the photo nor `note` has food.
        """
        image = decode_image(image_bytes)
        prediction = self._network.predict(image)
        if prediction.food_probability < MIN_FOOD_PROBABILITY or _is_blank(image):
            if not note:
                raise NoFoodFoundError("the photo shows no food")
            return estimate_answered_text(note, answer=None)
        meal = self._recognizer.recognize_meal(prediction, slot, food_history)
        return build_photo_estimate(meal, self._calibration, note)


def _is_blank(image: Image.Image) -> bool:
    return max(ImageStat.Stat(image).stddev) < MIN_PIXEL_DEVIATION
