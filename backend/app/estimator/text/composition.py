"""Relates the mentions of a meal to each other: additions, parts of dishes and negations."""

from collections.abc import Sequence
from dataclasses import dataclass, replace

from app.estimator.catalog.food import Food, Role
from app.estimator.text.matching import Mention
from app.estimator.text.phrases import Link
from app.estimator.text.portions import Serving, resolve_serving
from app.estimator.text.tokens import Kind
from app.estimator.text.words import stem_name, stem_word

MAX_REMOVED_SHARE = 0.4


@dataclass(frozen=True, slots=True)
class Item:
    """One food of the meal."""

    mention: Mention
    serving: Serving
    host: Food | None = None
    """The food that this one is a topping, filling or side of."""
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
    host_index: int | None = None
    link = Link.STOP
    for mention in mentions:
        link = _inherit_link(mention, link)
        host = meal.items[host_index] if host_index is not None else None
        if link is Link.NOT or mention.quantity.count == 0:
            meal.excluded.append(mention.food)
            if host and host_index is not None:
                meal.items[host_index] = _remove_part(host, mention)
        elif host and link in (Link.WITH, Link.FROM):
            if link is Link.WITH and not _is_part(mention, host):
                host_food = host.food if _is_addition(mention.food, host.food) else None
                meal.items.append(Item(mention, resolve_serving(mention, host_food), host_food))
        else:
            host_index = len(meal.items)
            meal.items.append(Item(mention, resolve_serving(mention)))
    return meal


def _inherit_link(mention: Mention, previous_link: Link) -> Link:
    """Continue "with" over a list ("with milk and sugar") until another dish or drink begins."""
    if mention.link not in (Link.AND, Link.COMMA):
        return mention.link
    role = mention.food.group.role
    if previous_link is Link.NOT:
        is_topping = role in (Role.FILLING, Role.CONDIMENT) and not mention.quantity.is_stated
        return Link.NOT if is_topping and mention.link is Link.AND else mention.link
    is_topping = role in (Role.FILLING, Role.CONDIMENT) or mention.food.addition is not None
    if previous_link is Link.WITH and is_topping and not mention.quantity.has_article:
        return Link.WITH
    if role is Role.CONDIMENT or (mention.food.group.name == "milk" and mention.link is Link.AND):
        return Link.WITH if not mention.quantity.is_stated else mention.link
    return mention.link


def _is_addition(food: Food, host: Food) -> bool:
    """Return whether `food` goes in or on `host`; a drink or a dish beside it does not."""
    if food.group.role is Role.DRINK:
        return food.group.name in host.group.additions or host.group.role is Role.DRINK
    return food.group.role is not Role.DISH


def _is_part(mention: Mention, host: Item) -> bool:
    """Return whether the host's numbers already count the food of `mention`."""
    if mention.quantity.has_amount:
        return False
    is_weighed = host.mention.quantity.measure or host.mention.quantity.unit == "cup"
    if mention.is_ingredient and is_weighed:
        return True
    if any(word.text == "extra" for word in mention.words):
        return False
    return _contains(host.food, mention)


def _contains(dish: Food, mention: Mention) -> bool:
    nouns = [word.stem for word in mention.words if word.kind is Kind.NOUN]
    part_stems = {
        *(stem_name(name)[-1] for name in dish.includes),
        *(stem_word(part) for part in dish.group.parts),
        *(stem_name(dish.name) if dish.group.role is not Role.DRINK else ()),
    }
    head_stems = {*nouns[-1:], stem_name(mention.food.name)[-1]}
    return mention.food.name in dish.includes or not head_stems.isdisjoint(part_stems)


def _remove_part(host: Item, mention: Mention) -> Item:
    """Subtract a negated food from a dish that contains it: "a burger without the bun"."""
    dish, part = host.food, mention.food
    if not _contains(dish, mention) or not dish.nutrients.kcal:
        return host
    part_grams = resolve_serving(mention, dish).grams
    max_kcal = MAX_REMOVED_SHARE * dish.get_kcal(dish.default_grams)
    if part.get_kcal(part_grams) > max_kcal:
        part_grams *= max_kcal / part.get_kcal(part_grams)
    nutrients = dish.nutrients.subtract(part.nutrients.scale(part_grams / dish.default_grams))
    conjunction = "or" if " without " in dish.name else "without"
    name = f"{dish.name} {conjunction} {part.name.lower()}"
    food = replace(dish, name=name, nutrients=nutrients)
    return replace(host, mention=replace(host.mention, food=food))
