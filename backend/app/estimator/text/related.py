"""Foods to offer beside an estimate: alternatives to each food, and likely omissions."""

from functools import lru_cache

from app.estimator.catalog.food import Food, Group, Role
from app.estimator.text import vocabulary
from app.estimator.text.composition import Item, Meal
from app.estimator.text.lexicon import Lexicon
from app.estimator.text.portions import Basis, resolve_addition
from app.estimator.text.words import stem_name

MAX_ALTERNATIVES = 4
# A generic food is followed by its varieties.
FORWARD_BIAS = 2.25
MAX_SUGGESTIONS = 2
MIN_SUGGESTION_KCAL = 20
MIN_SUGGESTION_SHARE = 0.12


@lru_cache(maxsize=4096)
def find_alternatives(name: str, group: Group, lexicon: Lexicon) -> tuple[str, ...]:
    """Return other everyday foods of `group`.

    Foods that share more of the name come first. The data files list similar foods together, so
    the distance in that order breaks ties.
    """
    stems = stem_name(name.split(" with")[0])
    own_food = lexicon.find_food(name)
    relatives = [food for food in lexicon.everyday_foods if food.group is group]
    position = relatives.index(own_food) if own_food in relatives else 0
    ranks = {}
    for index, food in enumerate(relatives):
        food_stems = lexicon.everyday_foods[food]
        shared_count = (food_stems[-1] == stems[-1]) + len(set(stems).intersection(food_stems))
        if food is not own_food and not food.is_uncooked_form:
            ranks[food.name] = (-shared_count, abs(index - position - FORWARD_BIAS))
    return tuple(sorted(ranks, key=ranks.__getitem__)[:MAX_ALTERNATIVES])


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
    has_same_head = stem_name(food.name)[-1] == stem_name(accompaniment.name)[-1]
    return food.group is accompaniment.group or roles == {Role.CONDIMENT} or has_same_head


def _is_left_open(item: Item, meal: Meal) -> bool:
    """Someone who weighs a food, calls it plain or lists its toppings has omitted nothing."""
    return not (
        item.serving.basis is Basis.MEASURED
        or item.host is not None
        or " with" in item.food.name
        or any(word.text in vocabulary.PLAIN_WORDS for word in item.mention.words)
        or any(other.host is item.food for other in meal.items)
    )
