import pytest

from app.estimator.text import estimate_text
from app.estimator.types import NoFoodFoundError
from tests.estimator.helpers import get_kcal, get_names, get_only_food


@pytest.mark.parametrize(
    ("description", "name"),
    [
        ("  BANANA!! ", "Banana"),
        ("bannana", "Banana"),
        ("chickenbreast", "Chicken breast"),
        ("crème brûlée", "Creme brulee"),
        ("🥐", "Croissant"),
        ("yoghurt", "Yogurt"),
        ("aubergine", "Eggplant"),
        ("chocolate milk", "Chocolate milk"),
        ("milk chocolate", "Milk chocolate"),
        ("a bottle of unsweetened water", "Water"),
        ("2 strips of bacon", "Bacon"),
        ("1 container greek yogurt", "Greek yogurt"),
        ("2 tbsp roasted red pepper hummus", "Hummus"),
        ("a can of diet orange soda", "Diet soda"),
        ("For a sweet treat, I happily enjoyed a juicy pear.", "Pear"),
        ("3 slices dominos pepperoni", "Domino's pepperoni pizza"),
        ("tuna on whole wheat", "Tuna sandwich"),
        ("ham on rye", "Ham sandwich"),
        ("a pear, my favorite fruit", "Pear"),
    ],
)
def test_finds_the_food(description, name):
    assert get_names(description) == [name]


@pytest.mark.parametrize(
    ("description", "name"),
    [
        ("some fish and chips", "Fish and chips"),
        ("a bowl of mac n cheese", "Macaroni and cheese"),
        ("2 tbsp half and half", "Half and half"),
        ("2 quarter pounders", "Quarter Pounder with cheese"),
        ("a slice of pound cake", "Pound cake"),
        ("a can of 7up", "Lemon-lime soda"),
        ("a sandwich with ham and cheese", "Ham and cheese sandwich"),
        ("2 no bake cookies", "Cookie"),
    ],
)
def test_keyword_inside_a_name_does_not_split_it(description, name):
    assert get_names(description) == [name]


@pytest.mark.parametrize(
    ("description", "names"),
    [
        ("chicken, rice and broccoli", ["Chicken", "White rice", "Broccoli"]),
        ("smoothie - mango, spinach, yogurt", ["Mango", "Spinach", "Yogurt"]),
        ("100 g chicken - rice", ["Chicken", "White rice"]),
        ("mcdonalds big mac meal medium", ["Big Mac", "French fries", "Soda"]),
        ("a whopper combo with diet coke", ["Whopper", "Diet cola", "French fries"]),
        ("for my evening meal, a whopper", ["Whopper"]),
        ("150 g chicken with rice", ["Chicken", "White rice"]),
        ("coffee and cake", ["Coffee", "Cake"]),
        ("bread with banana", ["Bread", "Banana"]),
        ("salad with chicken", ["Salad", "Chicken"]),
        ("salmon asparagus quinoa", ["Salmon", "Asparagus", "Quinoa"]),
        ("turkey and avocado wrap", ["Turkey wrap", "Avocado"]),
        ("a cup of lentil soup with bread", ["Lentil soup", "Bread"]),
        ("200 g yogurt with berries", ["Yogurt", "Berries"]),
    ],
)
def test_separates_foods(description, names):
    assert get_names(description) == names


@pytest.mark.parametrize(
    ("description", "dish"),
    [
        ("cheeseburger with cheese", "cheeseburger"),
        ("a hamburger on a bun", "a hamburger"),
        ("shakshuka with 2 eggs", "shakshuka"),
        ("a lamb gyro", "a gyro"),
        ("lemon risotto", "risotto"),
        ("omelet with 3 eggs", "3 egg omelet"),
        ("smoothie with 1 banana and 1 cup of milk", "1 banana and 1 cup of milk"),
    ],
)
def test_part_of_a_dish_is_counted_once(description, dish):
    assert get_kcal(description) == pytest.approx(get_kcal(dish))


def test_milk_portion_depends_on_what_it_is_added_to():
    in_coffee = estimate_text("coffee with oat milk").foods[1]
    on_cereal = estimate_text("cereal with oat milk").foods[1]
    assert in_coffee.grams < 60 < 150 < on_cereal.grams


def test_each_slice_gets_its_spread():
    assert get_kcal("2 slices of toast with butter") == 2 * get_kcal("1 slice of toast with butter")


@pytest.mark.parametrize("description", ["coffee no milk", "coffee without milk or sugar"])
def test_negated_food_is_neither_added_nor_suggested(description):
    estimate = estimate_text(description)
    assert [food.name for food in estimate.foods] == ["Coffee"]
    assert estimate.suggestions == ()


def test_negated_part_is_subtracted_from_its_dish():
    food = get_only_food("hamburger, no bun")
    assert food.name == "Hamburger without bun"
    assert food.nutrients.carbs_g < get_only_food("hamburger").nutrients.carbs_g / 2


def test_dry_weight_uses_the_uncooked_food():
    assert get_kcal("100 g dry pasta") > 2 * get_kcal("100 g cooked pasta")


def test_usda_food_has_a_plain_name_and_household_portions():
    food = get_only_food("2 cups of raw dandelion greens")
    assert "," not in food.name
    assert (food.amount, food.unit) == (2, "cup")


@pytest.mark.parametrize(
    "description",
    [
        "",
        "asdfgh qwerty",
        "went for a run",
        "I walked the dog",
        "table 12",
        "no eggs",
        "🚗",
        "lunch",
    ],
)
def test_text_without_food_is_an_error(description):
    with pytest.raises(NoFoodFoundError):
        estimate_text(description)


@pytest.mark.parametrize("unknown", ["Blorptang", "борщ"])
def test_unknown_food_is_reported_as_typed_and_lowers_confidence(unknown):
    estimate = estimate_text(f"an apple and {unknown}")
    assert estimate.unmatched_text == (unknown,)
    assert estimate.confidence < 0.6


def test_ordinary_words_are_not_reported():
    assert estimate_text("an apple before my run").unmatched_text == ()


def test_foods_beyond_the_limit_are_reported():
    estimate = estimate_text("1 egg, " * 50 + "1 pear")
    assert len(estimate.foods) == 50
    assert estimate.unmatched_text == ("Pear",)
