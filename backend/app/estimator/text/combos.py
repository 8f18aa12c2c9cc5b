"""Adds the fries and the drink that a fast-food "meal" or "combo" includes."""

from collections.abc import Iterator, Sequence
from dataclasses import replace

from app.estimator.catalog.food import Role
from app.estimator.text.lexicon import Lexicon
from app.estimator.text.matching import Mention
from app.estimator.text.phrases import Link
from app.estimator.text.quantities import Quantity

_COMBO_WORDS = ("meal", "combo")
_COMBO_GROUPS = ("burger", "sandwich", "nugget")


def expand_combos(mentions: Sequence[Mention], lexicon: Lexicon) -> Iterator[Mention]:
    """Yield `mentions`, and each combo's side and drink unless the description names them."""
    groups = [mention.food.group for mention in mentions]
    side_names = []
    if not any(group.name == "fried_potato" for group in groups):
        side_names.append("French fries")
    if not any(group.role is Role.DRINK for group in groups):
        side_names.append("Soda")
    sides = []
    for mention in mentions:
        if not _is_combo(mention):
            yield mention
            continue
        # The size of a combo is that of its sides. Its count is too, unless it counts nuggets.
        is_counted = mention.food.group.name != "nugget"
        quantity = Quantity(
            count=mention.quantity.count if is_counted else None,
            size=mention.quantity.size or "medium",
        )
        yield replace(mention, quantity=replace(mention.quantity, size=None))
        sides += [
            Mention(lexicon.get_food(name), Link.STOP, quantity, (), 1) for name in side_names
        ]
    yield from sides


def _is_combo(mention: Mention) -> bool:
    """Return whether a combo word follows the food's name and is not part of it."""
    food, head = mention.food, mention.head
    if head is None or food.group.name not in _COMBO_GROUPS:
        return False
    name_words = " ".join((food.name, *food.aliases)).lower().split()
    return any(
        word.text in _COMBO_WORDS and word.text not in name_words and word.start >= head.start
        for word in mention.words
    )
