"""Score the photo estimator on labelled photos: `python -m tools.evaluate_photos SET...`.

A set is a JSON Lines file or a directory of photos without food. Each line has `file` (relative
to the JSON Lines file) and, where known, `kcal` and `acceptedWords`: the words of which a correct
food name contains one.
"""

import argparse
import json
import re
import resource
import statistics
import time
from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from pathlib import Path

from app.estimator.photo import PhotoEstimator
from app.estimator.types import Estimate, EstimationError

MIN_MEAL_CONFIDENCE = 0.6
MIN_FOOD_CONFIDENCE = 0.5
MIN_RATIO_KCAL = 50
"""Meals below this energy are left out of the percentage error and the range coverage."""


@dataclass(frozen=True)
class Example:
    path: Path
    kcal: float | None = None
    accepted_words: tuple[str, ...] = ()

    def accepts_name(self, name: str) -> bool:
        return any(
            re.search(rf"\b{re.escape(word)}(e?s)?\b", name, re.IGNORECASE)
            for word in self.accepted_words
        )


Result = tuple[Example, Estimate | None]


def load_examples(path: Path) -> list[Example]:
    if path.is_dir():
        return [Example(photo_path) for photo_path in sorted(path.iterdir())]
    rows = map(json.loads, path.read_text(encoding="utf-8").splitlines())
    return [
        Example(path.parent / row["file"], row.get("kcal"), tuple(row.get("acceptedWords", ())))
        for row in rows
    ]


def get_kcal(estimate: Estimate | None) -> float:
    return sum(food.nutrients.kcal for food in estimate.foods) if estimate else 0


def is_flagged(estimate: Estimate | None) -> bool:
    return (
        estimate is None
        or estimate.confidence < MIN_MEAL_CONFIDENCE
        or any(food.confidence < MIN_FOOD_CONFIDENCE for food in estimate.foods)
    )


def is_first_food_correct(example: Example, estimate: Estimate | None) -> bool:
    return estimate is not None and example.accepts_name(estimate.foods[0].name)


def is_food_offered(example: Example, estimate: Estimate | None) -> bool:
    if estimate is None:
        return False
    names = [*(food.name for food in estimate.foods), *estimate.foods[0].alternatives]
    return any(map(example.accepts_name, names))


def compute_percentage(values: Iterable[bool]) -> float:
    return 100 * statistics.fmean(list(values) or [float("nan")])


def compute_metrics(results: Sequence[Result]) -> dict[str, float]:
    """Return percentages, and `kcal_mae` in kcal. A rejected photo counts as 0 kcal."""
    metrics = {
        "rejected": compute_percentage(estimate is None for _, estimate in results),
        "flagged": compute_percentage(is_flagged(estimate) for _, estimate in results),
    }
    if named := [result for result in results if result[0].accepted_words]:
        metrics["first_food_accuracy"] = compute_percentage(
            is_first_food_correct(*result) for result in named
        )
        metrics["offered_accuracy"] = compute_percentage(is_food_offered(*r) for r in named)
        metrics["unflagged_wrong_food"] = compute_percentage(
            not is_first_food_correct(*result) for result in named if not is_flagged(result[1])
        )
    if weighed := [(ex.kcal, estimate) for ex, estimate in results if ex.kcal is not None]:
        metrics["kcal_mae"] = statistics.fmean(abs(get_kcal(est) - kcal) for kcal, est in weighed)
        meals = [(kcal, estimate) for kcal, estimate in weighed if kcal >= MIN_RATIO_KCAL]
        metrics["kcal_median_ape"] = statistics.median(
            100 * abs(get_kcal(estimate) / kcal - 1) for kcal, estimate in meals
        )
        metrics["range_coverage"] = compute_percentage(
            estimate is not None and estimate.kcal_low <= kcal <= estimate.kcal_high
            for kcal, estimate in meals
        )
    return metrics


def print_metrics(set_path: Path, results: Sequence[Result]) -> None:
    metrics = ", ".join(f"{name} {value:.1f}" for name, value in compute_metrics(results).items())
    print(f"{set_path.stem} ({len(results)} photos): {metrics}")


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("sets", type=Path, nargs="+")
    parser.add_argument("--model-directory", type=Path)
    arguments = parser.parse_args()
    estimator = PhotoEstimator(arguments.model_directory)
    durations_ms = []
    for set_path in arguments.sets:
        results: list[Result] = []
        for example in load_examples(set_path):
            image_bytes = example.path.read_bytes()
            start_time = time.process_time()
            try:
                results.append((example, estimator.estimate(image_bytes)))
            except EstimationError:
                results.append((example, None))
            durations_ms.append(1000 * (time.process_time() - start_time))
        print_metrics(set_path, results)
    p95_ms = statistics.quantiles(durations_ms, n=20)[-1]
    peak_mb = resource.getrusage(resource.RUSAGE_SELF).ru_maxrss / 1024
    print(
        f"CPU time per photo: median {statistics.median(durations_ms):.0f} ms, p95 {p95_ms:.0f} ms"
    )
    print(f"Peak resident memory: {peak_mb:.0f} MB (on Linux)")


if __name__ == "__main__":
    main()
