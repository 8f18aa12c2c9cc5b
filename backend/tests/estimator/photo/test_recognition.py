import numpy as np
import pytest

from app.estimator.photo.model_files import Calibration, FoodClass, FoodClasses
from app.estimator.photo.network import Prediction
from app.estimator.photo.recognition import Recognizer

FAMILIES = {
    "Fried egg": "egg",
    "Boiled egg": "egg",
    "Scrambled eggs": "egg",
    "Pancakes": "pancakes",
    "Toast": "bread",
    "Cheeseburger": "burger",
    "Cheese": "cheese",
    "French fries": "fries",
    "Apple": "apple",
}
BREAKFAST_FAMILIES = {"egg", "pancakes", "bread"}
CLASSES = FoodClasses(
    tuple(
        FoodClass(
            name, family, frozenset({"breakfast" if family in BREAKFAST_FAMILIES else "lunch"})
        )
        for name, family in FAMILIES.items()
    )
)


def recognize_foods(
    probabilities, presence=None, areas=None, calibration=None, kcal=100, **context
):
    families = dict.fromkeys(FAMILIES.values())
    prediction = Prediction(
        food_probability=1,
        main_food_logits=np.log([probabilities.get(name, 1e-4) for name in FAMILIES]),
        presence_probabilities=np.array([(presence or {}).get(name, 0) for name in families]),
        kcal=kcal,
        food_area=0.5,
        family_areas=np.array([(areas or {}).get(name, 0) for name in families]),
    )
    recognizer = Recognizer(CLASSES, calibration or Calibration())
    return recognizer.recognize_meal(prediction, **context).foods


def get_names(foods):
    return [item.food.name for item in foods]


def test_probabilities_of_one_family_are_summed():
    [main] = recognize_foods({"Pancakes": 0.4, "Fried egg": 0.35, "Boiled egg": 0.25})

    assert main.food.name == "Fried egg"
    assert main.confidence == pytest.approx(0.6, abs=0.01)


def test_food_bias_changes_the_ranking():
    calibration = Calibration(food_biases={"Toast": 1})

    foods = recognize_foods({"Pancakes": 0.6, "Toast": 0.4}, calibration=calibration)

    assert get_names(foods) == ["Toast"]


@pytest.mark.parametrize(
    ("slot", "expected_name"), [("breakfast", "Pancakes"), ("lunch", "Cheeseburger")]
)
def test_slot_breaks_a_tie(slot, expected_name):
    foods = recognize_foods({"Pancakes": 0.5, "Cheeseburger": 0.5}, slot=slot)

    assert get_names(foods) == [expected_name]


def test_history_promotes_a_close_candidate():
    foods = recognize_foods({"Pancakes": 0.6, "Toast": 0.4}, food_history={"toast": 5})

    assert get_names(foods) == ["Toast"]


def test_history_does_not_override_a_confident_prediction():
    foods = recognize_foods({"Pancakes": 0.9, "Toast": 0.1}, food_history={"toast": 10_000})

    assert get_names(foods) == ["Pancakes"]


def test_present_families_become_sides():
    foods = recognize_foods({"Fried egg": 1}, presence={"egg": 0.9, "bread": 0.8, "apple": 0.1})

    assert get_names(foods) == ["Fried egg", "Toast"]


def test_unexplained_kcal_add_a_less_probable_side():
    foods = recognize_foods({"Toast": 1}, presence={"fries": 0.15, "apple": 0.1}, kcal=500)

    assert get_names(foods) == ["Toast", "French fries"]


def test_ingredient_of_the_main_dish_is_not_a_side():
    foods = recognize_foods({"Cheeseburger": 1}, presence={"cheese": 0.9, "fries": 0.8})

    assert get_names(foods) == ["Cheeseburger", "French fries"]


def test_main_food_covers_the_area_that_sides_leave():
    foods = recognize_foods({"Fried egg": 1}, presence={"bread": 0.8}, areas={"bread": 0.2})

    assert [item.area for item in foods] == pytest.approx([0.3, 0.2])


def test_alternatives_are_four_foods_that_are_not_in_the_meal():
    foods = recognize_foods({"Fried egg": 0.6, "Toast": 0.4}, presence={"bread": 0.8})

    assert len(set(foods[0].alternatives) - set(get_names(foods))) == 4


def test_alternatives_prefer_another_family():
    [main] = recognize_foods({"Fried egg": 0.5, "Boiled egg": 0.3, "Pancakes": 0.2})

    assert main.alternatives[:2] == ("Pancakes", "Boiled egg")
