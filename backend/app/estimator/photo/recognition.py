"""Chooses the main food, its sides and their alternatives from the network's prediction."""

import math
from collections.abc import Mapping, Sequence
from dataclasses import dataclass

import numpy as np

from app.estimator.catalog.food import Food, Role
from app.estimator.photo.model_files import Calibration, FoodClasses
from app.estimator.photo.network import FloatArray, Prediction, compute_softmax
from app.estimator.text import load_catalog
from app.estimator.text.parsing import parse_food

UNUSUAL_SLOT_BIAS = -0.5
HISTORY_WEIGHT = 0.4
MAX_HISTORY_BIAS = 1.2
MIN_SIDE_PROBABILITY = 0.5
MIN_EXPLAINED_KCAL_SHARE = 1 / 3
"""While typical servings explain less of the photo's kcal than this, the meal lacks a food."""
MIN_MISSING_SIDE_PROBABILITY = 0.08
MAX_SIDE_COUNT = 3
ALTERNATIVE_COUNT = 4
REPEATED_FAMILY_FACTOR = 0.1
"""Applied to a candidate's probability for each food of its family that is already offered."""
MAX_CONFIDENCE = 0.9


@dataclass(frozen=True)
class RecognizedFood:
    food: Food
    confidence: float
    area: float
    """Share of the photo that the food covers."""
    alternatives: tuple[str, ...] = ()

    @property
    def typical_kcal(self) -> float:
        return _get_typical_kcal(self.food)


@dataclass(frozen=True)
class RecognizedMeal:
    foods: Sequence[RecognizedFood]
    """The main food, then the sides in order of probability."""
    photo_kcal: float


class Recognizer:
    def __init__(self, classes: FoodClasses, calibration: Calibration) -> None:
        self._classes = classes
        self._calibration = calibration
        self._family_indices = classes.family_indices
        self._biases = np.array([calibration.food_biases.get(f.name, 0) for f in classes.foods])
        self.foods = [parse_food(food.name, load_catalog()).food for food in classes.foods]

    def recognize_meal(
        self,
        prediction: Prediction,
        slot: str | None = None,
        food_history: Mapping[str, int] | None = None,
    ) -> RecognizedMeal:
        presence = prediction.presence_probabilities
        probabilities = compute_softmax(
            self._calibration.main_food_weight * prediction.main_food_logits
            + self._calibration.presence_weight * np.log(presence[self._family_indices] + 1e-9)
            + self._biases
            + self._compute_context_biases(slot, food_history or {})
        )
        family_probabilities = np.bincount(self._family_indices, probabilities)
        main_family = int(family_probabilities.argmax())
        main_index = self._choose_family_member(main_family, probabilities)
        confidence = self._calibrate_confidence(float(family_probabilities[main_family]))
        side_indices = self._choose_sides(main_index, prediction, probabilities)
        sides = [
            RecognizedFood(
                self.foods[index],
                confidence=min(MAX_CONFIDENCE, float(presence[self._family_indices[index]])),
                area=float(prediction.family_areas[self._family_indices[index]]),
            )
            for index in side_indices
        ]
        main = RecognizedFood(
            self.foods[main_index],
            confidence=confidence,
            area=prediction.food_area - sum(side.area for side in sides),
            alternatives=self._choose_alternatives([main_index, *side_indices], probabilities),
        )
        return RecognizedMeal([main, *sides], prediction.kcal)

    def _compute_context_biases(
        self, slot: str | None, food_history: Mapping[str, int]
    ) -> FloatArray:
        is_unusual = [slot is not None and slot not in food.slots for food in self._classes.foods]
        log_counts = np.log1p([food_history.get(food.name.casefold(), 0) for food in self.foods])
        history_biases = np.minimum(HISTORY_WEIGHT * log_counts, MAX_HISTORY_BIAS)
        return np.add(history_biases, np.where(is_unusual, UNUSUAL_SLOT_BIAS, 0))

    def _choose_family_member(self, family_index: int, probabilities: FloatArray) -> int:
        return int((probabilities * (self._family_indices == family_index)).argmax())

    def _choose_sides(
        self, main_index: int, prediction: Prediction, probabilities: FloatArray
    ) -> list[int]:
        """Return one food of each family that is present, unless a chosen dish contains it."""
        indices = [main_index]
        presence = prediction.presence_probabilities
        is_drink = self.foods[main_index].group.role is Role.DRINK
        for family_index in np.argsort(-presence):
            kcal = sum(_get_typical_kcal(self.foods[index]) for index in indices)
            is_incomplete = not is_drink and kcal < MIN_EXPLAINED_KCAL_SHARE * prediction.kcal
            threshold = MIN_MISSING_SIDE_PROBABILITY if is_incomplete else MIN_SIDE_PROBABILITY
            if presence[family_index] < threshold:
                break
            index = self._choose_family_member(family_index, probabilities)
            if not any(self._is_overlapping(index, chosen_index) for chosen_index in indices):
                indices.append(index)
        return indices[1 : 1 + MAX_SIDE_COUNT]

    def _is_overlapping(self, first_index: int, second_index: int) -> bool:
        if self._family_indices[first_index] == self._family_indices[second_index]:
            return True
        first, second = self.foods[first_index], self.foods[second_index]
        return is_overlapping(first, second)

    def _choose_alternatives(
        self, chosen_indices: list[int], probabilities: FloatArray
    ) -> tuple[str, ...]:
        scores = probabilities.copy()
        offered_indices = list(chosen_indices)
        for position in range(len(chosen_indices) + ALTERNATIVE_COUNT):
            if position == len(offered_indices):
                offered_indices.append(int(scores.argmax()))
            index = offered_indices[position]
            scores[self._family_indices == self._family_indices[index]] *= REPEATED_FAMILY_FACTOR
            scores[index] = -1
        return tuple(self.foods[index].name for index in offered_indices[len(chosen_indices) :])

    def _calibrate_confidence(self, probability: float) -> float:
        """Apply Platt scaling."""
        logit = math.log((probability + 1e-6) / (1 - probability + 1e-6))
        scaled = self._calibration.confidence_slope * logit + self._calibration.confidence_intercept
        return min(MAX_CONFIDENCE, 1 / (1 + math.exp(-scaled)))


def is_overlapping(first: Food, second: Food) -> bool:
    """Return whether logging both foods would count the same kind of food twice."""
    if first.group is second.group and first.group.role in (Role.DISH, Role.DRINK):
        return True
    return _has_ingredient_like(first, second) or _has_ingredient_like(second, first)


def _has_ingredient_like(dish: Food, food: Food) -> bool:
    ingredients = (load_catalog().find_food(name) for name in (*dish.recipe_shares, *dish.includes))
    return any(ingredient and ingredient.group is food.group for ingredient in ingredients)


def _get_typical_kcal(food: Food) -> float:
    return food.get_kcal(food.default_grams)
