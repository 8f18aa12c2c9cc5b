"""Applies the answer to a portion question."""

from dataclasses import replace

from app.estimator.text.composition import Item, compose_meal
from app.estimator.text.lexicon import Lexicon
from app.estimator.text.matching import Mention
from app.estimator.text.parsing import find_mentions
from app.estimator.text.phrases import Link
from app.estimator.text.questions import PortionQuestion
from app.estimator.text.tokens import Kind
from app.estimator.text.words import stem_name

_REGULAR_WORDS = frozenset({"regular", "normal", "average", "usual", "typical", "standard"})


def apply_answer(
    item: Item, question: PortionQuestion, answer: str, lexicon: Lexicon
) -> list[Item] | None:
    """Return the items that replace `item`, or None if `answer` says nothing about it."""
    if serving := question.servings.get(answer.strip().casefold()):
        return [replace(item, serving=serving, is_answered=True)]
    mentions, _ = find_mentions(answer, lexicon)
    if not mentions or not _is_variety(mentions[0], item):
        mentions, _ = find_mentions(_insert_food_name(answer, item.food.name, lexicon), lexicon)
        if not mentions or not (
            mentions[0].quantity.is_stated or mentions[0].quantity.vague_factor
        ):
            return None
    return [
        replace(answered, is_answered=True) for answered in compose_meal(mentions).items
    ] or None


def _is_variety(mention: Mention, item: Item) -> bool:
    """Return whether `mention` names the food of `item` again: "penne" for "pasta"."""
    food = mention.food
    return mention.link is Link.STOP and (
        food.group is item.food.group or stem_name(item.food.name)[-1] in stem_name(food.name)
    )


def _insert_food_name(answer: str, name: str, lexicon: Lexicon) -> str:
    """Turn "2 cups with pesto" into "2 cups Pasta with pesto", and "normal" into a size."""
    tokens = lexicon.tokenize(answer)
    connectors = [token for token in tokens if token.kind is Kind.CONNECTOR]
    end = next(
        (token.start for token in connectors if token.text in (Link.WITH, "on")), len(answer)
    )
    size = "medium" if any(token.text in _REGULAR_WORDS for token in tokens) else ""
    return f"{answer[:end].rstrip(' .!?')} {size} {name} {answer[end:]}"
