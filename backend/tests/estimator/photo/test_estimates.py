import pytest

from app.estimator.photo.estimates import build_photo_estimate
from app.estimator.photo.model_files import Calibration, PortionCoefficients
from app.estimator.photo.recognition import RecognizedFood, RecognizedMeal
from app.estimator.text import estimate_food, load_catalog

ALTERNATIVES = ("Waffle", "Crepe")


def build_estimate(*names, note=None, confidence=0.9, **coefficients):
    foods = [
        RecognizedFood(load_catalog().get_food(name), confidence, 0.25, ALTERNATIVES)
        for name in names
    ]
    calibration = Calibration(portion=PortionCoefficients(**coefficients))
    return build_photo_estimate(RecognizedMeal(foods, photo_kcal=400), calibration, note)


def get_names(estimate):
    return [food.name for food in estimate.foods]


def test_nutrients_are_those_of_the_catalog_serving():
    assert build_estimate("Pancakes").foods[0].nutrients == estimate_food("Pancakes").nutrients


def test_main_food_offers_the_recognized_alternatives():
    assert build_estimate("Pancakes").foods[0].alternatives == ALTERNATIVES


def test_range_contains_the_total():
    estimate = build_estimate("Fried egg", "Toast")

    kcal = sum(food.nutrients.kcal for food in estimate.foods)
    assert estimate.kcal_low < kcal < estimate.kcal_high


@pytest.mark.parametrize(("confidence", "needs_review"), [(0.3, True), (0.65, True), (0.75, False)])
def test_unsure_main_food_needs_review(confidence, needs_review):
    assert (build_estimate("Pancakes", confidence=confidence).confidence < 0.6) is needs_review


@pytest.mark.parametrize(
    ("names", "note", "expected_names"),
    [
        (["Fried egg"], "fried in butter", ["Fried egg", "Butter"]),
        (["Coffee"], "With oat milk", ["Coffee", "Oat milk"]),
        (["Pizza"], "and a coke", ["Pizza", "Cola"]),
        (["Fried egg", "Toast"], "no toast", ["Fried egg"]),
        (["Toast", "Fried egg"], "no toast", ["Fried egg"]),
        (["Toast"], "no toast", ["Toast"]),
        (["Cheeseburger"], "without cheese", ["Cheeseburger without cheese"]),
        (["Fried egg", "Toast"], "2 poached eggs", ["Poached egg", "Toast"]),
        (["Pancakes", "Bacon"], "lentil soup", ["Lentil soup"]),
        (["Pancakes"], "at home with mom", ["Pancakes"]),
    ],
)
def test_note_changes_the_foods(names, note, expected_names):
    assert get_names(build_estimate(*names, note=note)) == expected_names


@pytest.mark.parametrize("note", ["300 g", "300G", "0,3 kg"])
def test_note_sets_the_weight_of_the_main_food(note):
    assert build_estimate("White rice", note=note).foods[0].grams == pytest.approx(300)


def test_fraction_in_the_note_scales_the_main_food():
    estimate = build_estimate("White rice", note="half")

    assert estimate.foods[0].grams == estimate_food("White rice").grams / 2


@pytest.mark.parametrize("note", ["table 12", "at 7", "0", "   ", "🙂"])
def test_note_without_an_amount_keeps_the_portion(note):
    assert build_estimate("Pancakes", note=note).foods == build_estimate("Pancakes").foods


def test_addition_keeps_the_portion_from_the_photo():
    estimate = build_estimate("White rice", note="with butter", photo_kcal_weight=1)

    assert estimate.foods[0].grams == 2 * estimate_food("White rice").grams


def test_note_that_confirms_the_food_keeps_the_portion_from_the_photo():
    estimate = build_estimate("White rice", note="rice", photo_kcal_weight=1)

    assert estimate.foods[0].grams == 2 * estimate_food("White rice").grams


def test_note_that_names_the_meal_removes_the_uncertainty_of_the_photo():
    assert build_estimate("Pancakes", note="2 waffles", confidence=0.1).confidence >= 0.6


def test_implausible_amount_in_the_note_needs_review():
    assert build_estimate("Pancakes", note="50 kg").confidence < 0.6
