"""Runs the bundled model on real photos."""

import json
import shutil
from concurrent.futures import ThreadPoolExecutor
from io import BytesIO
from pathlib import Path

import pytest
from PIL import Image

from app.estimator.photo import PhotoEstimator
from app.estimator.photo.model_files import BUNDLED_MODEL_DIRECTORY, load_food_classes
from app.estimator.text import load_catalog
from app.estimator.types import InvalidImageError, NoFoodFoundError

PHOTOS_DIRECTORY = Path(__file__).parents[3] / "dev" / "photos"


@pytest.fixture(scope="module")
def estimator():
    return PhotoEstimator()


def read_photo(name):
    return (PHOTOS_DIRECTORY / f"{name}.jpg").read_bytes()


def encode_png(image):
    buffer = BytesIO()
    image.save(buffer, "PNG")
    return buffer.getvalue()


@pytest.mark.parametrize(
    ("photo_name", "expected_name"),
    [
        ("coffee", "Coffee with milk"),
        ("strawberry", "Strawberries"),
        ("orange", "Orange"),
        ("avocado", "Avocado"),
    ],
)
def test_food_is_recognized(estimator, photo_name, expected_name):
    estimate = estimator.estimate(read_photo(photo_name))

    assert [food.name for food in estimate.foods] == [expected_name]


def test_estimate_has_no_question(estimator):
    assert estimator.estimate(read_photo("coffee")).question is None


def test_photo_without_food_is_rejected(estimator):
    with pytest.raises(NoFoodFoundError):
        estimator.estimate(read_photo("cat"))


@pytest.mark.parametrize("color", ["black", "white", "gray", "tan"])
@pytest.mark.parametrize("size", [(1, 1), (640, 480), (1200, 2)])
def test_blank_image_is_rejected(estimator, color, size):
    with pytest.raises(NoFoodFoundError):
        estimator.estimate(encode_png(Image.new("RGB", size, color)))


def test_note_is_estimated_for_review_when_the_photo_shows_no_food(estimator):
    estimate = estimator.estimate(read_photo("cat"), note="a banana")

    assert [food.name for food in estimate.foods] == ["Banana"]
    assert estimate.confidence < 0.6


def test_photo_and_note_without_food_are_rejected(estimator):
    with pytest.raises(NoFoodFoundError):
        estimator.estimate(read_photo("cat"), note="at home")


@pytest.mark.parametrize("image_bytes", [b"", b"not an image", read_photo("coffee")[:300]])
def test_unreadable_image_is_invalid(estimator, image_bytes):
    with pytest.raises(InvalidImageError):
        estimator.estimate(image_bytes)


def test_concurrent_estimates_equal_sequential_ones(estimator):
    photos = [read_photo(name) for name in ("coffee", "strawberry", "orange")]

    with ThreadPoolExecutor(len(photos)) as executor:
        estimates = list(executor.map(estimator.estimate, photos))

    assert estimates == [estimator.estimate(photo) for photo in photos]


def test_model_directory_replaces_the_bundled_model(tmp_path):
    shutil.copytree(BUNDLED_MODEL_DIRECTORY, tmp_path, dirs_exist_ok=True)
    (tmp_path / "calibration.json").write_text(json.dumps({"food_biases": {"Pizza": 100}}))

    assert PhotoEstimator(tmp_path).estimate(read_photo("coffee")).foods[0].name == "Pizza"


def test_every_class_names_a_distinct_catalog_food():
    names = [food.name for food in load_food_classes(BUNDLED_MODEL_DIRECTORY).foods]

    foods = {name: load_catalog().find_food(name) for name in names}
    assert [name for name, food in foods.items() if food is None] == []
    assert len(set(foods.values())) == len(names) >= 200
