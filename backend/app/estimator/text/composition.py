"""Relates the mentions of a meal to each other: additions, parts of dishes and negations."""

from collections.abc import Sequence
from dataclasses import dataclass, replace

from app.estimator.catalog.food import Food, Role
from app.estimator.text.matching import Mention
from app.estimator.text.phrases import Link
from app.estimator.text.portions import Basis, Serving, resolve_serving
from app.estimator.text.tokens import Kind
from app.estimator.text.units import is_bulk_unit
from app.estimator.text.words import stem_name, stem_word

MAX_REMOVED_SHARE = 0.4
MAX_PART_EXCESS = 1.3

_BLENDED_GROUPS = ("smoothie", "milkshake")
_SPREAD_BASE_GROUPS = ("bread", "bagel")
# A recipe's fat and sugar are for cooking it; "with butter" means more on top.
_COOKING_GROUPS = ("fat", "sugar")


@dataclass(frozen=True, slots=True)
class Item:
    """One food of the meal."""

    mention: Mention
    serving: Serving
    host: Food | None = None
    """The food that this one is a topping, filling or side of."""
    is_in_prose: bool = False
    """True in a wordy description, where a food without an amount often restates another."""
    is_answered: bool = False
    """True when the serving comes from the answer to a question."""

    @property
    def food(self) -> Food:
        return self.mention.food

    @property
    def kcal(self) -> float:
        return self.food.get_kcal(self.serving.grams)


@dataclass(frozen=True, slots=True)
class Meal:
    items: list[Item]
    excluded: list[Food]
    """Foods that the description negates."""


def compose_meal(mentions: Sequence[Mention]) -> Meal:
    meal = Meal([], [])
    for main, dependents in _group_mentions(mentions):
        if main.link is Link.NOT:
            meal.excluded.append(main.food)
        elif not _is_restatement(main, meal.items):
            meal.items.extend(
                item for item in _compose_dish(main, dependents) if item.serving.grams
            )
        meal.excluded.extend(other.food for other in dependents if other.link is Link.NOT)
    return meal


def _group_mentions(mentions: Sequence[Mention]) -> list[tuple[Mention, list[Mention]]]:
    """Pair each main food with the following mentions that add to it or take from it."""
    groups: list[tuple[Mention, list[Mention]]] = []
    link = Link.STOP
    for mention in mentions:
        if mention.link is Link.LIST:
            is_recipe = bool(groups) and _has_ingredients(groups[-1][0].food)
            mention = replace(
                mention,
                link=Link.INSIDE if is_recipe and not mention.quantity.has_article else Link.COMMA,
            )
        link = _inherit_link(mention, link)
        has_host = bool(groups) and groups[-1][0].link is not Link.NOT
        if has_host and link in (Link.FROM, Link.OR) and not mention.quantity.has_amount:
            continue
        if has_host and link in (Link.WITH, Link.INSIDE, Link.NOT):
            groups[-1][1].append(replace(mention, link=link))
        else:
            groups.append((replace(mention, link=link), []))
            link = mention.inner_link or link
    return groups


def _has_ingredients(food: Food) -> bool:
    return food.group.name in (*_BLENDED_GROUPS, "salad", "sandwich", "burrito")


def _compose_dish(main: Mention, dependents: Sequence[Mention]) -> list[Item]:
    host = Item(main, resolve_serving(main))
    additions = []
    for mention in dependents:
        if mention.link is Link.NOT:
            host = _remove_part(host, mention)
        elif serving := _count_host_by_part(host, mention):
            host = replace(host, serving=serving)
        else:
            additions.append(_build_addition(mention, host))
    if _is_recipe_title(host, additions):
        return [replace(item, host=None) for item in additions]
    return [host, *(item for item in additions if not _is_part(item, host))]


def _count_host_by_part(host: Item, mention: Mention) -> Serving | None:
    """Return the serving of an "omelet with 3 eggs", a dish that has a portion named "egg"."""
    unit, count = mention.food.name.lower(), mention.quantity.count
    if not count or host.mention.quantity.has_amount or unit not in host.food.portions:
        return None
    return Serving(count, unit, host.food.portions[unit], Basis.COUNTED)


def _build_addition(mention: Mention, host: Item) -> Item:
    if mention.link is not Link.INSIDE and not _is_addition(mention.food, host.food):
        return Item(mention, resolve_serving(mention))
    serving = resolve_serving(mention, host.food)
    is_spread = mention.food.group.role is Role.CONDIMENT and serving.basis is Basis.TYPICAL
    if (
        is_spread
        and host.food.group.name in _SPREAD_BASE_GROUPS
        and not is_bulk_unit(host.serving.unit)
    ):
        serving = serving.scale(host.serving.amount)  # Each slice of "2 toasts with butter".
    return Item(mention, serving, host.food)


def _is_recipe_title(host: Item, additions: Sequence[Item]) -> bool:
    """Return whether the additions make up the dish: "smoothie made with mango and yogurt"."""
    ingredient_kcal = [
        item.kcal
        for item in additions
        if item.mention.quantity.has_amount or item.mention.link is Link.INSIDE
    ]
    return (
        host.food.group.name in _BLENDED_GROUPS
        and not (host.mention.quantity.has_amount or host.mention.quantity.size)
        and len(ingredient_kcal) > 1
        and sum(ingredient_kcal) >= host.kcal / 2
    )


def _inherit_link(mention: Mention, previous_link: Link) -> Link:
    """Continue "with" over a list ("with milk and sugar") until another dish or drink begins."""
    if mention.link is Link.OR and previous_link is Link.NOT:
        return Link.NOT
    if mention.link not in (Link.AND, Link.COMMA):
        return mention.link
    group, quantity = mention.food.group, mention.quantity
    is_topping = group.role in (Role.FILLING, Role.CONDIMENT)
    if previous_link is Link.NOT:
        is_continued = is_topping and not quantity.is_stated and mention.link is Link.AND
        return Link.NOT if is_continued else mention.link
    is_topping = is_topping or group.role is Role.STAPLE or mention.food.addition is not None
    if previous_link is Link.WITH and is_topping and not quantity.has_article:
        return Link.WITH
    if previous_link is Link.INSIDE and not quantity.has_article:
        return Link.INSIDE if is_topping else mention.link
    if group.role is Role.CONDIMENT or (group.name == "milk" and mention.link is Link.AND):
        return mention.link if quantity.is_stated else Link.WITH
    return mention.link


def _is_restatement(mention: Mention, items: Sequence[Item]) -> bool:
    """Return whether `mention` names the previous food again: "a pear, my favorite fruit"."""
    if not items or mention.link is not Link.COMMA or mention.quantity.has_amount:
        return False
    previous = items[-1].food
    return mention.food is previous or mention.food.name.lower() == previous.group.name


def _is_addition(food: Food, host: Food) -> bool:
    """Return whether `food` goes in or on `host`; a drink or a dish beside it does not."""
    if food.group.role is Role.DRINK:
        return food.group.name in host.group.additions or host.group.role is Role.DRINK
    if food.group.role is Role.STAPLE:
        return host.group.role is not Role.DRINK
    return food.group.role is not Role.DISH


def _is_part(item: Item, host: Item) -> bool:
    """Return whether the numbers of `host` already count `item`."""
    mention, quantity, host_quantity = item.mention, item.mention.quantity, host.mention.quantity
    if any(word.text == "extra" for word in mention.words):
        return False
    if quantity.unit or quantity.measure:
        return False
    if quantity.count:
        included_grams = host.food.recipe_shares.get(item.food.name, 0) * host.serving.grams
        return item.serving.grams <= MAX_PART_EXCESS * included_grams
    is_sized = host_quantity.measure or host_quantity.unit == "cup"
    if mention.link is Link.INSIDE and (is_sized or host.food.group.name in _BLENDED_GROUPS):
        return True
    is_weighed_dish = host_quantity.measure and host.food.group.role is Role.DISH
    if is_weighed_dish and item.food.group.role is Role.FILLING and not quantity.has_article:
        return True
    return _contains(host.food, mention)


def _contains(dish: Food, mention: Mention) -> bool:
    part_names = list(dish.includes)
    if dish.group.role is Role.DISH and mention.food.group.name not in _COOKING_GROUPS:
        part_names += dish.recipe_shares
    part_stems = {
        *(stem_name(name)[-1] for name in part_names),
        *(stem_word(part) for part in dish.group.parts),
        *(stem_name(dish.name) if dish.group.role is not Role.DRINK else ()),
    }
    nouns = [word.stem for word in mention.words if word.kind is Kind.NOUN]
    head_stems = {*nouns[-1:], stem_name(mention.food.name)[-1]}
    return mention.food.name in part_names or not head_stems.isdisjoint(part_stems)


def _remove_part(host: Item, mention: Mention) -> Item:
    """Subtract a negated food from a dish that contains it: "a burger without the bun"."""
    dish, part = host.food, mention.food
    part_grams = dish.recipe_shares.get(part.name, 0) * dish.default_grams
    if not part_grams and not _contains(dish, mention):
        return host
    part_grams = part_grams or resolve_serving(mention, dish).grams
    max_kcal = MAX_REMOVED_SHARE * dish.get_kcal(dish.default_grams)
    if part.get_kcal(part_grams) > max_kcal:
        part_grams *= max_kcal / part.get_kcal(part_grams)
    nutrients = dish.nutrients.subtract(part.nutrients.scale(part_grams / dish.default_grams))
    conjunction = "or" if " without " in dish.name else "without"
    name = f"{dish.name} {conjunction} {' '.join(word.text for word in mention.words)}"
    food = replace(dish, name=name, nutrients=nutrients)
    return replace(host, mention=replace(host.mention, food=food))
