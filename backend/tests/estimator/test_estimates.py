import json
import subprocess
import sys

import pytest

from app.estimator.naming import join_food_names
from app.estimator.text import estimate_answered_text, estimate_food, estimate_text
from app.estimator.types import NoFoodFoundError, Nutrients, PortionCorrection

USUAL_PASTA = PortionCorrection(3, "cup", 420, Nutrients(650, 24, 130, 4, 8))
CORRECTIONS = {"pasta": USUAL_PASTA}


@pytest.mark.parametrize(
    ("description", "name"),
    [
        ("two eggs and toast", "Eggs and toast"),
        ("oatmeal with blueberries and honey", "Oatmeal with blueberries and honey"),
        ("an apple and a big mac", "Apple and Big Mac"),
        ("a banana and greek yogurt", "Banana and Greek yogurt"),
    ],
)
def test_meal_name_reads_naturally(description, name):
    assert estimate_text(description).name == name


def test_long_meal_is_named_after_its_largest_foods_in_order():
    foods = [("Lettuce", 5), ("Rice", 200), ("Steak", 450), ("Water", 0), ("Beer", 150)]
    assert join_food_names(foods) == "Rice, steak and beer"


@pytest.mark.parametrize(
    ("description", "suggestions"),
    [
        ("toast", ("Butter",)),
        ("a salad", ("Salad dressing",)),
        ("dry toast", ()),
        ("toast with jam", ()),
        ("peanut butter toast", ()),
        ("30 g toast", ()),
        ("cheeseburger and fries", ()),
    ],
)
def test_suggests_only_likely_and_material_foods(description, suggestions):
    assert estimate_text(description).suggestions == suggestions


def test_range_is_narrower_for_a_weighed_food():
    weighed, unweighed = estimate_text("150 g salmon"), estimate_text("salmon")
    assert unweighed.kcal_low < weighed.kcal_low < weighed.kcal_high < unweighed.kcal_high


def test_alternatives_are_the_common_varieties():
    assert set(estimate_food("egg").alternatives) >= {"Boiled egg", "Fried egg", "Scrambled eggs"}


def test_correction_supplies_the_portion_and_replaces_the_question():
    estimate = estimate_text("some pasta", CORRECTIONS)
    (food,) = estimate.foods
    assert (food.amount, food.unit, food.nutrients) == (3, "cup", USUAL_PASTA.nutrients)
    assert food.is_usual
    assert estimate.question is None
    assert estimate.confidence >= 0.6


@pytest.mark.parametrize("description", ["1 cup of pasta", "100 g pasta", "a small pasta"])
def test_stated_amount_overrides_a_correction(description):
    assert not estimate_text(description, CORRECTIONS).foods[0].is_usual


def test_correction_applies_beside_an_answered_food():
    estimate = estimate_answered_text("pasta and some steak", "300 g", CORRECTIONS)
    assert [food.is_usual for food in estimate.foods] == [True, False]


def test_correction_without_a_weight_keeps_its_unit():
    corrections = {"pasta": PortionCorrection(1, "tub", None, USUAL_PASTA.nutrients)}
    food = estimate_food("pasta", corrections=corrections)
    assert food.grams is None
    assert next(iter(food.unit_grams)) == "tub"


@pytest.mark.parametrize(
    ("arguments", "amount", "unit"),
    [
        (("2 slices of ham",), 2, "slice"),
        (("Toast", 3), 3, "slice"),
        (("White rice", 120, "g"), 120, "g"),
        (("White rice", 2, "Cups"), 2, "cup"),
        (("Milk", 8, "fl oz"), 8, "fl oz"),
        (("White rice", 2, "slice"), 1, "cup"),
        (("White rice", 2, "blorp"), 1, "cup"),
    ],
)
def test_food_has_the_given_portion_or_its_default(arguments, amount, unit):
    food = estimate_food(*arguments)
    assert (food.amount, food.unit) == (amount, unit)


@pytest.mark.parametrize("name", ["Butter", "Olive oil", "Mayonnaise"])
def test_accompaniment_defaults_to_a_small_portion(name):
    assert estimate_food(name).grams <= 15


@pytest.mark.parametrize("name", ["Rice", "potatoes", "Eggs"])
def test_generic_name_gives_the_everyday_food(name):
    assert estimate_food(name).name == estimate_text(f"1 cup of {name}").foods[0].name


def test_unknown_food_name_is_an_error():
    with pytest.raises(NoFoodFoundError):
        estimate_food("blorptang")


def test_command_prints_one_line_per_description():
    process = subprocess.run(
        [sys.executable, "-m", "app.estimator", "text"],
        input="two eggs\n\nsome pasta\n",
        capture_output=True,
        text=True,
        check=True,
    )
    eggs, empty, pasta = map(json.loads, process.stdout.splitlines())
    assert (eggs["foods"][0]["amount"], eggs["questionOptions"]) == (2, None)
    assert empty == {"error": "no_food_found"}
    assert pasta["questionOptions"][0] == "A small bowl"


def test_types_and_naming_import_without_the_catalog():
    script = "import sys, app.estimator.types, app.estimator.naming; print(*sys.modules)"
    modules = subprocess.check_output([sys.executable, "-c", script], text=True).split()
    assert "app.estimator.catalog" not in modules
