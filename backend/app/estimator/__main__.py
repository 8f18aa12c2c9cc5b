"""Print one JSON line per input line: `python -m app.estimator text|photo`."""

import argparse
import json
import sys
from collections.abc import Callable
from pathlib import Path

from app.estimator.text import estimate_text
from app.estimator.types import Estimate, EstimatedFood, EstimationError, InvalidImageError


def serialize_food(food: EstimatedFood) -> dict[str, object]:
    return {
        "name": food.name,
        "amount": food.amount,
        "unit": food.unit,
        "grams": None if food.grams is None else round(food.grams, 1),
        "kcal": round(food.nutrients.kcal, 1),
        "proteinG": round(food.nutrients.protein_g, 1),
        "carbsG": round(food.nutrients.carbs_g, 1),
        "fatG": round(food.nutrients.fat_g, 1),
        "fiberG": round(food.nutrients.fiber_g, 1),
        "confidence": food.confidence,
        "alternatives": food.alternatives,
    }


def serialize_estimate(estimate: Estimate) -> dict[str, object]:
    question = estimate.question
    return {
        "name": estimate.name,
        "confidence": estimate.confidence,
        "kcalLow": estimate.kcal_low,
        "kcalHigh": estimate.kcal_high,
        "question": question.text if question else None,
        "questionOptions": [option.label for option in question.options] if question else None,
        "suggestions": estimate.suggestions,
        "unmatchedText": estimate.unmatched_text,
        "foods": [serialize_food(food) for food in estimate.foods],
    }


def create_photo_estimator() -> Callable[[str], Estimate]:
    # Imported here so that the text subcommand does not load ONNX Runtime.
    from app.estimator.photo import PhotoEstimator

    estimator = PhotoEstimator()

    def estimate_path(path: str) -> Estimate:
        try:
            image_bytes = Path(path).read_bytes()
        except (OSError, ValueError) as error:
            raise InvalidImageError(f"cannot read {path!r}") from error
        return estimator.estimate(image_bytes)

    return estimate_path


def main() -> None:
    parser = argparse.ArgumentParser(prog="python -m app.estimator")
    parser.add_argument(
        "source",
        choices=("text", "photo"),
        help="whether each line of standard input is a description or an image path",
    )
    estimate = estimate_text if parser.parse_args().source == "text" else create_photo_estimator()
    for line in sys.stdin.buffer:
        try:
            result = serialize_estimate(estimate(line.decode(errors="replace").rstrip("\r\n")))
        except EstimationError as error:
            result = {"error": error.code}
        print(json.dumps(result), flush=True)


if __name__ == "__main__":
    main()
