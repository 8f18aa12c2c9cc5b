import math
from dataclasses import astuple

import pytest
from hypothesis import example, given, settings
from hypothesis import strategies as st

from app.estimator.text import estimate_answered_text, estimate_food, estimate_text, vocabulary
from app.estimator.types import NoFoodFoundError
from tests.estimator.helpers import get_only_food

SEEDED = settings(derandomize=True, deadline=None, database=None, max_examples=300)

FOODS = ["eggs", "rice", "pizza", "milk", "chicken", "toast", "almonds", "beer", "omelet", "water"]
FRAGMENTS = [
    *(FOODS * 15),
    *vocabulary.UNITS,
    *vocabulary.SIZES,
    *vocabulary.MULTIPLIERS,
    *vocabulary.VAGUE_AMOUNTS,
    *(phrase for phrases in vocabulary.CONNECTORS.values() for phrase in phrases),
    *(["a", "of", "x", "0", "2", "1/0", "1,5", "½", "9" * 40, "-", "🍕", "%", "whole"] * 5),
]
descriptions = st.text(max_size=500) | st.lists(st.sampled_from(FRAGMENTS), max_size=25).map(
    " ".join
)


def assert_valid(estimate):
    kcal = sum(food.nutrients.kcal for food in estimate.foods)
    assert estimate.name
    assert 0 <= estimate.confidence <= 1
    assert 0 <= estimate.kcal_low <= kcal + 0.1
    assert kcal - 0.1 <= estimate.kcal_high < math.inf
    for food in estimate.foods:
        assert 0 < food.amount < math.inf
        assert all(0 <= value < math.inf for value in astuple(food.nutrients))
        assert food.unit_grams[food.unit] * food.amount == pytest.approx(food.grams, rel=1e-4)


@SEEDED
@given(descriptions)
@example("9" * 400 + " eggs")
@example("٣ eggs, ² toast, ① apple, ㎏ rice")
def test_any_description_gives_a_valid_estimate_or_no_food(description):
    try:
        estimate = estimate_text(description)
    except NoFoodFoundError:
        return
    assert_valid(estimate)


@SEEDED
@given(descriptions)
def test_any_answer_gives_a_valid_estimate_without_a_question(answer):
    estimate = estimate_answered_text("some pasta", answer)
    assert estimate.question is None
    assert_valid(estimate)


@SEEDED
@given(
    amount=st.integers(2, 20),
    unit=st.sampled_from(["g", "oz", "cups", "tbsp", "servings", "bowls", "pieces"]),
    food=st.sampled_from(FOODS),
)
def test_doubling_an_amount_doubles_the_food(amount, unit, food):
    single = get_only_food(f"{amount} {unit} of {food}")
    double = get_only_food(f"{2 * amount} {unit} of {food}")
    assert astuple(double.nutrients) == pytest.approx(astuple(single.nutrients.scale(2)))


@SEEDED
@given(
    quantity=st.sampled_from(["", "2", "a large", "3 slices of", "a small bowl of", "8 oz"]),
    food=st.sampled_from(FOODS),
)
def test_estimating_a_food_again_gives_the_same_numbers(quantity, food):
    first = get_only_food(f"{quantity} {food}")
    second = estimate_food(first.name, first.amount, first.unit)
    assert astuple(second.nutrients) == pytest.approx(astuple(first.nutrients))
