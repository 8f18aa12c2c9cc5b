import math

import pytest

from app.estimator.photo.model_files import PortionCoefficients
from app.estimator.photo.portions import estimate_servings
from app.estimator.photo.recognition import RecognizedFood, RecognizedMeal
from app.estimator.text import load_catalog


def recognize_food(name, confidence=0.9, area=0.25):
    return RecognizedFood(load_catalog().get_food(name), confidence, area)


def estimate_factors(foods, photo_kcal, **coefficients):
    """Return each serving as a multiple of the food's typical one."""
    servings = estimate_servings(
        RecognizedMeal(foods, photo_kcal), PortionCoefficients(photo_kcal_weight=1, **coefficients)
    )
    return [
        serving.amount / item.food.default.amount
        for item, serving in zip(foods, servings, strict=True)
    ]


@pytest.mark.parametrize("factor", [0.5, 1, 2])
def test_serving_follows_the_kcal_of_the_photo(factor):
    rice = recognize_food("White rice")

    assert estimate_factors([rice], factor * rice.typical_kcal) == [factor]


def test_serving_is_at_most_three_typical_ones():
    assert estimate_factors([recognize_food("White rice")], 5000) == [3]


def test_visible_area_divides_the_meal():
    rice, pasta = recognize_food("White rice", area=0.4), recognize_food("Pasta", area=0.1)
    photo_kcal = 2 * rice.typical_kcal + 0.5 * pasta.typical_kcal

    assert estimate_factors([rice, pasta], photo_kcal, area_exponent=1) == [2, 0.5]


def test_drink_keeps_its_serving_and_the_food_takes_the_rest():
    rice, juice = recognize_food("White rice"), recognize_food("Orange juice")

    assert estimate_factors([rice, juice], 2 * rice.typical_kcal + juice.typical_kcal) == [2, 1]


@pytest.mark.parametrize(("kcal_ratio", "expected_count"), [(0.4, 1), (1.6, 1), (1.9, 2)])
def test_single_item_is_counted_whole(kcal_ratio, expected_count):
    apple = recognize_food("Apple")

    assert estimate_factors([apple], kcal_ratio * apple.typical_kcal) == [expected_count]


def test_item_beside_a_drink_is_counted_whole():
    egg, juice = recognize_food("Fried egg"), recognize_food("Orange juice")

    assert estimate_factors([egg, juice], juice.typical_kcal) == [1, 1]


def test_drink_does_not_take_its_kcal_from_a_light_meal():
    rice, juice = recognize_food("White rice"), recognize_food("Orange juice")

    assert estimate_factors([rice, juice], (rice.typical_kcal + juice.typical_kcal) / 2) == [0.5, 1]


@pytest.mark.parametrize("name", ["Orange juice", "Water"])
def test_drink_on_its_own_is_one_serving(name):
    assert estimate_factors([recognize_food(name, area=0.9)], 600) == [1]


def test_offset_scales_a_meal():
    rice = recognize_food("White rice")

    assert estimate_factors([rice], rice.typical_kcal, offset=math.log(2)) == [2]


@pytest.mark.parametrize(("confidence", "expected_factor"), [(1, 3), (0, 2)])
def test_unsure_meal_moves_toward_a_typical_meal(confidence, expected_factor):
    rice = recognize_food("White rice", confidence)

    factors = estimate_factors([rice], 3 * rice.typical_kcal, typical_meal_weight=1)

    assert factors == [expected_factor]


def test_unsure_snack_stays_a_snack():
    broccoli = recognize_food("Broccoli", confidence=0)

    assert estimate_factors(
        [broccoli], broccoli.typical_kcal, typical_meal_weight=1, offset=0.3
    ) == [1]
