"""Fit a model directory's calibration.json on labelled photos, and print held-out metrics.

Run it in the server's environment. tools/evaluate_photos.py describes the format of a set.
"""

import argparse
import json
import random
from collections.abc import Mapping, Sequence
from dataclasses import asdict, dataclass, replace
from functools import cache
from pathlib import Path

import numpy as np

from app.estimator.images import decode_image
from app.estimator.photo import MIN_FOOD_PROBABILITY
from app.estimator.photo.estimates import build_photo_estimate
from app.estimator.photo.model_files import (
    CALIBRATION_FILE_NAME,
    Calibration,
    FoodClasses,
    PortionCoefficients,
    load_food_classes,
)
from app.estimator.photo.network import (
    FloatArray,
    Network,
    Prediction,
    compute_sigmoid,
    compute_softmax,
)
from app.estimator.photo.portions import estimate_servings
from app.estimator.photo.recognition import MAX_CONFIDENCE, RecognizedMeal, Recognizer
from tools.evaluate_photos import MIN_RATIO_KCAL, Example, Result, load_examples, print_metrics

FOLD_COUNT = 5
BIAS_PENALTY = 2.0
"""Inverse variance of the Gaussian prior on each family's and each food's bias."""
MAX_FAMILY_BIAS = 1.2
MAX_FOOD_BIAS = 0.5
"""Accepted words seldom tell the foods of a family apart, so the network decides among them."""
TOPPING_FAMILIES = ("cheese", "butter")
"""Accepted words include toppings, which is no reason to favor one as the main food."""
AREA_EXPONENT = 0.25
"""Fixed, because a few hundred photos taken from unknown distances do not determine it."""
FITTED_PORTION_FIELDS = ("photo_kcal_weight", "offset", "typical_meal_weight")
RANGE_COVERAGE = 0.8


@dataclass(frozen=True)
class Sample:
    example: Example
    set_path: Path
    prediction: Prediction
    weight: float


@cache
def list_accepted_foods(example: Example, classes: FoodClasses) -> list[bool]:
    """Accept a food only if its family is accepted too.

    By name alone, the priors would favor names of several words: "Fruit salad" for any salad,
    "Cheese on toast" for any cheese.
    """
    return [
        example.accepts_name(food.name) and example.accepts_name(food.family)
        for food in classes.foods
    ]


def fit_priors(samples: Sequence[Sample], classes: FoodClasses) -> Calibration:
    """Maximize the penalized likelihood that the main food is an accepted one."""
    samples = [sample for sample in samples if any(list_accepted_foods(sample.example, classes))]
    families = classes.family_indices
    accepted = np.array([list_accepted_foods(sample.example, classes) for sample in samples])
    weights = np.array([[sample.weight] for sample in samples])
    logits = np.array([sample.prediction.main_food_logits for sample in samples])
    presence = np.array([sample.prediction.presence_probabilities for sample in samples])
    features = np.stack([logits, np.log(presence[:, families] + 1e-9)], axis=-1)
    feature_weights = np.array([1.0, 0.0])
    food_biases, family_biases = np.zeros(len(families)), np.zeros(families.max() + 1)
    for _ in range(400):
        probabilities = compute_softmax(
            features @ feature_weights + food_biases + family_biases[families]
        )
        posteriors = probabilities * accepted
        gradients = weights * (posteriors / posteriors.sum(axis=1, keepdims=True) - probabilities)
        food_gradients = gradients.sum(axis=0)
        feature_weights += 0.1 * np.einsum("sf,sfk->k", gradients, features) / len(samples)
        food_biases += 0.01 * (food_gradients - BIAS_PENALTY * food_biases)
        family_biases += 0.01 * (
            np.bincount(families, food_gradients) - BIAS_PENALTY * family_biases
        )
        food_biases = food_biases.clip(-MAX_FOOD_BIAS, MAX_FOOD_BIAS)
        family_biases = family_biases.clip(-MAX_FAMILY_BIAS, MAX_FAMILY_BIAS)
    max_biases = [0 if food.family in TOPPING_FAMILIES else np.inf for food in classes.foods]
    biases = np.minimum(food_biases + family_biases[families], max_biases).round(2).tolist()
    return Calibration(
        main_food_weight=round(float(feature_weights[0]), 3),
        presence_weight=round(float(feature_weights[1]), 3),
        food_biases={food.name: bias for food, bias in zip(classes.foods, biases, strict=True)},
    )


def fit_confidence(
    samples: Sequence[Sample], classes: FoodClasses, calibration: Calibration
) -> Calibration:
    """Fit Platt scaling of the main food's probability by Newton's method."""
    samples = [sample for sample in samples if sample.example.accepted_words]
    recognizer = Recognizer(classes, calibration)
    mains = [recognizer.recognize_meal(sample.prediction).foods[0] for sample in samples]
    is_correct = np.array(
        [s.example.accepts_name(main.food.name) for s, main in zip(samples, mains, strict=True)]
    )
    confidences = np.array([main.confidence for main in mains]).clip(max=MAX_CONFIDENCE)
    features = np.stack([np.log(confidences / (1 - confidences)), np.ones(len(mains))], axis=1)
    weights = np.array([sample.weight for sample in samples])
    coefficients = np.zeros(2)
    for _ in range(20):
        probabilities = compute_sigmoid(features @ coefficients)
        hessian = features.T * weights * probabilities * (1 - probabilities) @ features
        gradient = features.T @ (weights * (is_correct - probabilities))
        coefficients += np.linalg.solve(hessian, gradient)
    slope, intercept = coefficients.round(3).tolist()
    return replace(calibration, confidence_slope=slope, confidence_intercept=intercept)


def compute_kcals(meals: Sequence[RecognizedMeal], coefficients: PortionCoefficients) -> FloatArray:
    return np.array(
        [
            sum(
                item.food.get_kcal(serving.grams)
                for item, serving in zip(
                    meal.foods, estimate_servings(meal, coefficients), strict=True
                )
            )
            for meal in meals
        ]
    )


def fit_portions(
    samples: Sequence[Sample], classes: FoodClasses, calibration: Calibration
) -> Calibration:
    """Minimize the absolute kcal error by coordinate descent, then fit the kcal range."""
    samples = [sample for sample in samples if sample.example.kcal is not None]
    recognizer = Recognizer(classes, calibration)
    meals = [recognizer.recognize_meal(sample.prediction) for sample in samples]
    true_kcals = np.array([sample.example.kcal for sample in samples])
    weights = np.array([sample.weight for sample in samples])

    def compute_error(coefficients: PortionCoefficients) -> float:
        return float(weights @ np.abs(compute_kcals(meals, coefficients) - true_kcals))

    best = PortionCoefficients(photo_kcal_weight=0.8, area_exponent=AREA_EXPONENT)
    for step in (0.2, 0.1, 0.1, 0.05):
        for name in FITTED_PORTION_FIELDS:
            values = (round(getattr(best, name) + step * count, 2) for count in (0, -1, 1, -2, 2))
            best = min((replace(best, **{name: value}) for value in values), key=compute_error)

    ratios = true_kcals / compute_kcals(meals, best).clip(min=1)
    ratio_weights = weights * (true_kcals >= MIN_RATIO_KCAL)
    tail = (1 - RANGE_COVERAGE) / 2
    bounds = np.quantile(ratios, [tail, 1 - tail], weights=ratio_weights, method="inverted_cdf")
    low, high = bounds.round(2).tolist()
    return replace(calibration, portion=best, kcal_low_factor=low, kcal_high_factor=high)


def fit_calibration(samples: Sequence[Sample], classes: FoodClasses) -> Calibration:
    calibration = fit_confidence(samples, classes, fit_priors(samples, classes))
    return fit_portions(samples, classes, calibration)


def cross_validate(samples: Sequence[Sample], classes: FoodClasses) -> dict[Path, list[Result]]:
    results: dict[Path, list[Result]] = {sample.set_path: [] for sample in samples}
    for fold in range(FOLD_COUNT):
        others = [sample for index, sample in enumerate(samples) if index % FOLD_COUNT != fold]
        calibration = fit_calibration(others, classes)
        recognizer = Recognizer(classes, calibration)
        for sample in samples[fold::FOLD_COUNT]:
            is_food = sample.prediction.food_probability >= MIN_FOOD_PROBABILITY
            meal = recognizer.recognize_meal(sample.prediction)
            estimate = build_photo_estimate(meal, calibration) if is_food else None
            results[sample.set_path].append((sample.example, estimate))
    return results


def load_samples(model_directory: Path, set_weights: Mapping[Path, float]) -> list[Sample]:
    network = Network(model_directory)
    samples = []
    for set_path, weight in set_weights.items():
        for example in load_examples(set_path):
            prediction = network.predict(decode_image(example.path.read_bytes()))
            samples.append(Sample(example, set_path, prediction, weight))
    random.Random(0).shuffle(samples)
    return samples


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("model_directory", type=Path)
    parser.add_argument("sets", type=Path, nargs="+")
    parser.add_argument(
        "--weights", type=float, nargs="+", help="of one photo of each set, in order; default 1"
    )
    arguments = parser.parse_args()
    weights = arguments.weights or [1] * len(arguments.sets)
    if len(weights) != len(arguments.sets):
        parser.error(f"--weights has {len(weights)} values for {len(arguments.sets)} sets")
    classes = load_food_classes(arguments.model_directory)
    samples = load_samples(
        arguments.model_directory, dict(zip(arguments.sets, weights, strict=True))
    )
    for set_path, results in cross_validate(samples, classes).items():
        print_metrics(set_path, results)
    content = json.dumps(asdict(fit_calibration(samples, classes)), indent=2)
    (arguments.model_directory / CALIBRATION_FILE_NAME).write_text(f"{content}\n")


if __name__ == "__main__":
    main()
