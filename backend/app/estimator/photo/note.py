"""Applies the user's note to the foods that the network recognized."""

from collections.abc import Sequence
from dataclasses import replace

from app.estimator.catalog.food import Role
from app.estimator.photo.recognition import is_overlapping
from app.estimator.text.composition import Item, Meal, compose_meal
from app.estimator.text.lexicon import Lexicon
from app.estimator.text.matching import Mention
from app.estimator.text.parsing import find_mentions
from app.estimator.text.phrases import Link
from app.estimator.text.portions import Basis
from app.estimator.text.quantities import combine_numbers, parse_quantity
from app.estimator.text.tokens import Kind

MIN_MENTION_QUALITY = 0.6
ADDITION_PREFIXES = frozenset({Link.WITH, Link.AND, Link.INSIDE, "extra"})


def apply_note(items: Sequence[Item], note: str, lexicon: Lexicon) -> Meal:
    """Return the meal that `note` and `items` describe together. `items[0]` is the main food.

    A note may state the main food's amount ("300 g"), add or remove foods ("fried in butter",
    "no cheese") or name foods ("2 eggs"). Any other note changes nothing.
    """
    mentions = [m for m in find_mentions(note, lexicon)[0] if m.quality >= MIN_MENTION_QUALITY]
    if not mentions:
        return Meal([*_apply_amount(items[0], note, lexicon), *items[1:]], [])
    if _is_addition(mentions[0], items[0], note, lexicon):
        return _apply_additions(items, mentions)
    return _apply_named_foods(items, compose_meal(mentions))


def _apply_amount(main: Item, note: str, lexicon: Lexicon) -> list[Item]:
    tokens = combine_numbers(lexicon.tokenize(note))
    quantity = parse_quantity(tokens)
    has_unit = bool(quantity.measure or quantity.unit)
    is_count = quantity.count is not None and quantity.count >= 1
    # Without a unit, "table 12", "at 7" and "big party" state no amount.
    has_other_subject = any(token.kind is Kind.NOUN for token in tokens) or (
        is_count and len(tokens) > 1
    )
    if quantity.count == 0 or (has_other_subject and not has_unit):
        return [main]
    if has_unit or is_count or quantity.size:
        return compose_meal([replace(main.mention, quantity=quantity)]).items
    factor = quantity.count or quantity.vague_factor or 1
    return [replace(main, serving=main.serving.scale(factor))]


def _is_addition(first: Mention, main: Item, note: str, lexicon: Lexicon) -> bool:
    role = first.food.group.role
    prefix = [t.text for t in lexicon.tokenize(note) if t.start <= first.words[0].start]
    return (
        first.link is Link.NOT
        or role is Role.CONDIMENT
        or (role is Role.DRINK and main.food.group.role is not Role.DRINK)
        or not ADDITION_PREFIXES.isdisjoint(prefix)
    )


def _apply_additions(items: Sequence[Item], mentions: Sequence[Mention]) -> Meal:
    excluded = [mention.food for mention in mentions if mention.link is Link.NOT]
    main, *sides = [item for item in items if item.food not in excluded] or items
    dependents = [
        mention if mention.link is Link.NOT else replace(mention, link=Link.WITH)
        for mention in mentions
        if not (mention.link is Link.NOT and mention.food is main.food)
    ]
    meal = compose_meal([main.mention, *dependents])
    meal_items = [
        replace(item, serving=main.serving)
        if item.mention.words == main.mention.words and item.serving.basis is Basis.TYPICAL
        else item
        for item in meal.items
    ]
    mentioned_groups = {mention.food.group for mention in mentions}
    kept_sides = [side for side in sides if side.food.group not in mentioned_groups]
    return Meal([*meal_items, *kept_sides], excluded)


def _apply_named_foods(items: Sequence[Item], named: Meal) -> Meal:
    """Keep the other recognized foods only if the network also saw each food that is named."""

    def is_same_kind(first: Item, second: Item) -> bool:
        return first.food.group is second.food.group or is_overlapping(first.food, second.food)

    if not named.items:
        return Meal(list(items), named.excluded)
    named_mains = [item for item in named.items if item.host is None]
    if not all(any(is_same_kind(main, item) for item in items) for main in named_mains):
        return named
    others = [
        item
        for item in items
        if item.food not in named.excluded
        and not any(is_same_kind(item, named_item) for named_item in named.items)
    ]
    named_items = [_keep_recognized_serving(item, items) for item in named.items]
    return Meal([*named_items, *others], named.excluded)


def _keep_recognized_serving(named_item: Item, items: Sequence[Item]) -> Item:
    """A note that only confirms a food ("rice") leaves its portion as the photo shows it."""
    recognized = next((item for item in items if item.food is named_item.food), None)
    mention = named_item.mention
    has_amount = mention.quantity.is_stated or mention.quantity.vague_factor or mention.is_plural
    if recognized is None or has_amount:
        return named_item
    return replace(named_item, serving=recognized.serving)
