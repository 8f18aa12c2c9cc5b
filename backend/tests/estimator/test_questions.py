import pytest

from app.estimator.text import estimate_answered_text, estimate_text
from app.estimator.types import QuestionOption


def test_specific_description_is_confident_and_asks_nothing():
    estimate = estimate_text("two eggs and toast")
    assert estimate.question is None
    assert estimate.confidence >= 0.6
    assert all(food.confidence >= 0.5 for food in estimate.foods)


def test_vague_description_asks_with_concrete_options():
    question = estimate_text("some pasta").question
    assert question.text == "How much pasta did you have?"
    assert question.options[0] == QuestionOption("A small bowl", "About 1 cup")


def test_question_is_about_the_largest_vague_food():
    assert "pasta" in estimate_text("some peas and some pasta").question.text


@pytest.mark.parametrize("description", ["a bowl of pasta", "a steak with some broccoli"])
def test_stated_or_minor_portion_gets_no_question(description):
    assert estimate_text(description).question is None


@pytest.mark.parametrize("food", ["pasta", "eggs", "pizza", "wine", "cheese", "nuts", "butter"])
def test_options_give_increasing_confident_estimates(food):
    description = f"some {food}"
    options = estimate_text(description).question.options
    estimates = [estimate_answered_text(description, option.label) for option in options]
    small, regular, large = (estimate.foods[0].grams for estimate in estimates)
    assert small < regular < large
    assert all(estimate.question is None and estimate.confidence >= 0.6 for estimate in estimates)


@pytest.mark.parametrize(
    ("answer", "description"),
    [
        ("2 cups", "2 cups of pasta"),
        ("200", "200 g pasta"),
        ("about half a bowl.", "half a bowl of pasta"),
        ("100g dry", "100 g dry pasta"),
        ("300 g of spaghetti", "300 g spaghetti"),
        ("2 cups with parmesan", "2 cups of pasta with parmesan"),
    ],
)
def test_free_text_answer_equals_the_full_description(answer, description):
    answered_foods = estimate_answered_text("some pasta", answer).foods
    expected_foods = estimate_text(description).foods
    assert [(food.name, food.grams) for food in answered_foods] == [
        (food.name, food.grams) for food in expected_foods
    ]


@pytest.mark.parametrize("answer", [None, "no idea", "", "0"])
def test_unsure_answer_keeps_the_typical_portion_with_low_confidence(answer):
    estimate = estimate_answered_text("some pasta", answer)
    assert estimate.foods == estimate_text("some pasta").foods
    assert estimate.question is None
    assert estimate.confidence < 0.6


def test_answer_leaves_the_other_foods_unchanged():
    description = "an apple and some pasta"
    estimate = estimate_answered_text(description, "A large bowl")
    assert estimate.foods[0] == estimate_text(description).foods[0]
