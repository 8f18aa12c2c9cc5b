import pytest

from app.estimator.text import estimate_text
from app.schemas.foods import MAX_FOOD_KCAL
from tests.estimator.helpers import get_names, get_only_food


@pytest.mark.parametrize(
    ("description", "amount", "unit"),
    [
        ("1.5 cups of milk", 1.5, "cup"),
        ("1,5 cups of milk", 1.5, "cup"),
        ("1 1/2 cups milk", 1.5, "cup"),
        ("1½ cups milk", 1.5, "cup"),
        ("one and a half cups of milk", 1.5, "cup"),
        ("three quarters of a cup of milk", 0.75, "cup"),
        (".5 cup milk", 0.5, "cup"),
        ("1,200 ml milk", 1200, "ml"),
        ("0,250 l milk", 0.25, "l"),
        ("milk (2 cups)", 2, "cup"),
        ("2 T butter", 2, "tbsp"),
        ("2-3 slices of ham", 2.5, "slice"),
        ("2 or 3 slices of ham", 2.5, "slice"),
        ("ham 80g", 80, "g"),
        ("100 g flour", 100, "g"),
        ("rice 200", 200, "g"),
        ("two 12 oz beers", 24, "oz"),
        ("2x banana", 2, "medium"),
        ("bananas x3", 3, "medium"),
        ("a couple of bananas", 2, "medium"),
        ("half a banana", 0.5, "medium"),
        ("🍌🍌", 2, "medium"),
        ("banana, small", 1, "small"),
        ("half a dozen oysters", 6, "piece"),
        ("twenty five almonds", 25, "piece"),
        ("3 egg omelet", 3, "egg"),
        ("a fun size snickers", 1, "fun size"),
        ("🍕🍕", 2, "slice"),
        ("3 pizza", 3, "slice"),
        ("half a pizza", 0.5, "pizza"),
        ("a whole pizza", 1, "whole"),
    ],
)
def test_reads_amount_and_unit(description, amount, unit):
    food = get_only_food(description)
    assert (food.amount, food.unit) == (amount, unit)


@pytest.mark.parametrize(
    ("description", "min_grams", "max_grams"),
    [
        ("two slices of bread", 45, 80),
        ("a handful of almonds", 20, 40),
        ("20 almonds", 20, 30),
        ("a splash of milk", 10, 45),
        ("1/2 lb ground turkey", 226, 228),
        ("12 oz cola", 355, 375),
        ("a 12 inch pizza", 500, 800),
        ("a double shot latte", 300, 480),
    ],
)
def test_weight_is_specific_to_the_food(description, min_grams, max_grams):
    assert min_grams <= get_only_food(description).grams <= max_grams


@pytest.mark.parametrize(
    ("description", "amounts"),
    [
        ("2 eggs 3 sausages", [2, 3]),
        ("chicken 150g rice 100g", [150, 100]),
        ("egg x 2, toast x 3", [2, 3]),
        ("2 eggs,3 sausages", [2, 3]),
        ("2 eggs\n3 sausages", [2, 3]),
        ("1 cup, chopped broccoli, 2 carrots", [1, 2]),
        ("a scone with jam alongside 240 g of cool, plain water", [1, 1, 240]),
    ],
)
def test_each_amount_belongs_to_its_food(description, amounts):
    assert [food.amount for food in estimate_text(description).foods] == amounts


@pytest.mark.parametrize(
    "description", ["at 8:30 a banana", "7am banana", "banana, 20 minutes ago"]
)
def test_time_is_not_an_amount(description):
    assert get_only_food(description).amount == 1


def test_stated_calories_set_the_portion():
    assert get_only_food("protein bar 200 calories").nutrients.kcal == pytest.approx(200)


def test_bare_plural_means_two():
    assert get_only_food("eggs").amount == 2


@pytest.mark.parametrize("description", ["0 eggs and an apple", "0 g rice and an apple"])
def test_zero_amount_adds_no_food(description):
    assert get_names(description) == ["Apple"]


def test_alcohol_counts_beyond_its_macronutrients():
    nutrients = get_only_food("a pint of beer").nutrients
    assert nutrients.kcal > 2 * (4 * nutrients.protein_g + 4 * nutrients.carbs_g)


@pytest.mark.parametrize("description", ["500 eggs", "5 kg rice", "40 pizzas"])
def test_implausible_amount_is_flagged(description):
    estimate = estimate_text(description)
    assert estimate.foods[0].is_implausible
    assert estimate.confidence < 0.6


@pytest.mark.parametrize("description", ["99999999999 eggs", "9999 kg butter", "0.00001 g rice"])
def test_absurd_amount_stays_within_the_limits_of_a_stored_food(description):
    food = get_only_food(description)
    assert 0.001 <= food.amount <= 100_000
    assert food.nutrients.kcal <= MAX_FOOD_KCAL
