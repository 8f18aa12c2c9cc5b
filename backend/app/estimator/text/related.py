"""Foods to offer beside an estimate: alternatives to each food, and likely omissions."""

from functools import lru_cache

from app.estimator.catalog.food import Dataset, Food, Role
from app.estimator.text import vocabulary
from app.estimator.text.composition import Item, Meal
from app.estimator.text.documents import format_head_term
from app.estimator.text.lexicon import Lexicon
from app.estimator.text.portions import Basis, resolve_addition
from app.estimator.text.tokens import MODIFIER_STEMS
from app.estimator.text.words import stem_name

MAX_ALTERNATIVES = 4
MAX_SUGGESTIONS = 2
MIN_SUGGESTION_KCAL = 20
MIN_SUGGESTION_SHARE = 0.12
CANDIDATE_COUNT = 60


@lru_cache(maxsize=4096)
def find_alternatives(name: str, group_name: str, lexicon: Lexicon) -> tuple[str, ...]:
    """Return foods with a name like `name`, everyday foods of the same group first."""
    stems = stem_name(name.split(" with")[0])
    nouns = [stem for stem in stems if stem not in MODIFIER_STEMS] or stems
    query = dict.fromkeys(stems, 0.5) | {nouns[-1]: 2, format_head_term(nouns[-1]): 2}
    foods = [
        lexicon.get_food(match.document.food.name)
        for match in lexicon.index.find_top(query, nouns, CANDIDATE_COUNT)
    ]
    foods = [food for food in foods if food.dataset in (Dataset.EVERYDAY, Dataset.FNDDS)]
    foods.sort(
        key=lambda food: (food.group.name != group_name, food.dataset is not Dataset.EVERYDAY)
    )
    names = dict.fromkeys(food.name for food in foods if food.name.casefold() != name.casefold())
    return tuple(names)[:MAX_ALTERNATIVES]


def suggest_foods(meal: Meal, settled_names: set[str], lexicon: Lexicon) -> tuple[str, ...]:
    """Return the first accompaniment of each food, if the description leaves it open."""
    present = [*(item.food for item in meal.items), *meal.excluded]
    min_kcal = max(
        MIN_SUGGESTION_KCAL, MIN_SUGGESTION_SHARE * sum(item.kcal for item in meal.items)
    )
    names = []
    for item in meal.items:
        if item.food.accompaniments and item.food.name not in settled_names:
            food = lexicon.get_food(item.food.accompaniments[0])
            is_material = food.get_kcal(resolve_addition(food, item.food).grams) >= min_kcal
            is_mentioned = any(_is_substitute(other, food) for other in present)
            if is_material and not is_mentioned and _is_left_open(item, meal):
                names.append(food.name)
    return tuple(dict.fromkeys(names))[:MAX_SUGGESTIONS]


def _is_substitute(food: Food, accompaniment: Food) -> bool:
    roles = {food.group.role, accompaniment.group.role}
    return food.group is accompaniment.group or roles == {Role.CONDIMENT}


def _is_left_open(item: Item, meal: Meal) -> bool:
    """Someone who weighs a food, calls it plain or lists its toppings has omitted nothing."""
    return not (
        item.serving.basis is Basis.MEASURED
        or item.host is not None
        or any(word.text in vocabulary.PLAIN_WORDS for word in item.mention.words)
        or any(other.host is item.food for other in meal.items)
    )
