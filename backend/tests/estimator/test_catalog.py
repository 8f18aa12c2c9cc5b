import pytest

from app.estimator.catalog.everyday import CatalogError, load_everyday_foods
from app.estimator.catalog.food import Dataset
from app.estimator.catalog.groups import read_groups
from app.estimator.catalog.names import format_plain_name
from app.estimator.catalog.usda import read_usda_rows
from app.estimator.text import estimate_food, estimate_text, load_catalog
from tools.build_catalog import normalize_unit
from tools.review_catalog import find_implausible_values

WATER = """
[Water]
aliases = ["aqua"]
usda = "fndds:Water, tap"
default = "250 g"
"""


@pytest.fixture(scope="module")
def usda_rows():
    return read_usda_rows()


@pytest.fixture
def load_text(usda_rows, tmp_path):
    def load(text):
        (tmp_path / "drinks.toml").write_text(WATER + text)
        return load_everyday_foods(usda_rows, read_groups(), tmp_path)

    return load


def test_everyday_foods_are_plausible():
    foods = load_catalog().everyday_foods
    assert len(foods) >= 1200
    assert [(food.name, *find_implausible_values(food)) for food in foods] == [
        (food.name,) for food in foods
    ]


def test_each_everyday_name_is_recognized_after_an_amount():
    mismatches = {
        food.name: names
        for food in load_catalog().everyday_foods
        if (names := [found.name for found in estimate_text(f"90 g of {food.name}").foods])
        != [food.name]
    }
    assert mismatches == {}


def test_each_alternative_resolves_to_itself():
    for food in list(load_catalog().everyday_foods)[::20]:
        for name in estimate_food(food.name).alternatives:
            assert estimate_food(name).name == name


def test_each_usda_food_has_a_default_portion():
    foods = load_catalog().foods_by_name.values()
    assert all(food.default_grams > 0 for food in foods if food.dataset is not Dataset.EVERYDAY)


def test_each_fndds_category_has_a_group(usda_rows):
    categories = {row.category for key, row in usda_rows.items() if key.startswith("fndds:")}
    assert categories <= {name for group in read_groups().values() for name in group.categories}


def test_recipe_divides_by_its_finished_weight(load_text, usda_rows):
    _, syrup = load_text("""
[Syrup]
group = "syrup"
recipe = { "sr:19335" = 100, Water = 150 }
yield_grams = 200
default = "20 g"
""")
    assert syrup.nutrients.kcal == pytest.approx(usda_rows["sr:19335"].nutrients.kcal / 2)


@pytest.mark.parametrize(
    ("lines", "message"),
    [
        ('usda = "sr:0"\ndefault = "1 g"', "unknown USDA row 'sr:0'"),
        ('usda = "sr:19335"\ndefault = "1 cup"', "portion '1 cup'"),
        ('usda = "sr:19335"\ndefault = "1 g"\naliases = ["aqua"]', "alias 'aqua' belongs to"),
        ('usda = "sr:19335"\ndefault = "1 g"\nincludes = ["Ice"]', "unknown food 'Ice'"),
        ('usda = "sr:19335"\ndefault = "1 g"\ngroup = "x"', "unknown group 'x'"),
        ('usda = "sr:19335"\ndefault = "1 g"\ncolor = "red"', "color: Extra inputs"),
        ('recipe = { Tea = 1 }\ndefault = "1 g"', "recipe cycle Tea > Tea"),
        ('recipe = { Water = 1 }\ndefault = "1 g"', "needs a group"),
        ('default = "1 g"', "exactly one of usda and recipe"),
    ],
)
def test_invalid_entry_is_reported_with_its_file_and_name(load_text, lines, message):
    with pytest.raises(CatalogError) as raised:
        load_text(f"[Tea]\n{lines}")
    (error,) = raised.value.messages
    assert error.startswith("drinks.toml [Tea]: ")
    assert message in error


def test_all_errors_are_reported_together(load_text):
    with pytest.raises(CatalogError) as raised:
        load_text('[Tea]\nusda = "sr:0"\ndefault = "1 g"\n[Milk]\nusda = "sr:01077"')
    assert len(raised.value.messages) == 2


@pytest.mark.parametrize(
    ("description", "name"),
    [
        ("Rice, brown, cooked, NS as to fat", "Cooked brown rice"),
        ("Fish, salmon, steamed", "Steamed salmon"),
        ("Taco, meat, no cheese", "Meat taco without cheese"),
        ("Okra, fresh, cooked, fat added", "Cooked fresh okra with fat"),
        ("Candies, BABY RUTH Bar", "Baby Ruth Bar"),
    ],
)
def test_usda_description_becomes_a_plain_name(description, name):
    assert format_plain_name(description) == name


@pytest.mark.parametrize(
    ("label", "unit"),
    [("cup, chopped", "cup"), ('slice, large (4")', "large slice"), ("crackers", "cracker")],
)
def test_usda_portion_label_becomes_a_unit(label, unit):
    assert normalize_unit(label) == unit
