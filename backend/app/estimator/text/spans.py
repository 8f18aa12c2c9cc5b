"""Decides which consecutive phrases describe one food."""

from collections.abc import Sequence
from dataclasses import replace
from itertools import pairwise

from app.estimator.catalog.food import Role
from app.estimator.text import vocabulary
from app.estimator.text.documents import format_head_term
from app.estimator.text.index import Match
from app.estimator.text.lexicon import Lexicon
from app.estimator.text.phrases import ATTACHING_LINKS, Link, Phrase
from app.estimator.text.search import HEAD_WEIGHT, find_head, find_match
from app.estimator.text.tokens import Kind
from app.estimator.text.words import stem_words

MAX_JOINED_PHRASES = 5
JOIN_BONUSES = {
    Link.COMMA: -0.4,
    Link.AND: -0.3,
    Link.OR: 0.6,
    Link.FROM: 0.6,
    Link.WITH: -0.25,
    Link.INSIDE: 0.5,
    Link.NOT: -0.2,
}
# "Sandwich with ham" is a ham sandwich, but "bread with banana" is not banana bread.
DISH_JOIN_BONUS = 0.45
WEIGHED_JOIN_BONUS = 0.5

_PROTEIN_GROUPS = ("cold_cut", "bacon", "cheese", "poultry", "fish", "steak")
FILLED_DISH_STEMS = stem_words(vocabulary.FILLED_DISHES)


def find_spans(phrases: Sequence[Phrase], lexicon: Lexicon) -> list[Sequence[Phrase]]:
    return _choose_spans(_join_fillings(_name_sandwiches(phrases, lexicon), lexicon), lexicon)


def _name_sandwiches(phrases: Sequence[Phrase], lexicon: Lexicon) -> list[Phrase]:
    """Read "turkey on rye" as "turkey sandwich on rye"."""
    named = list(phrases)
    for index, (filling, base) in enumerate(pairwise(phrases)):
        if (
            base.is_base
            and not (base.quantity.has_amount or filling.quantity.has_amount)
            and base.nouns[-1].text != "toast"
            and _find_group_name(base, lexicon) == "bread"
            and _find_group_name(filling, lexicon) in _PROTEIN_GROUPS
        ):
            sandwich = replace(filling.words[-1], kind=Kind.NOUN, text="sandwich")
            named[index] = replace(filling, words=(*filling.words, sandwich))
    return named


def _find_group_name(phrase: Phrase, lexicon: Lexicon) -> str | None:
    match = find_match([phrase], lexicon)
    return match.document.food.group.name if match else None


def _join_fillings(phrases: Sequence[Phrase], lexicon: Lexicon) -> list[Phrase]:
    """Join "turkey" to "avocado wrap" in "turkey and avocado wrap"."""
    joined: list[Phrase] = []
    for phrase in phrases:
        is_filled_dish = len(phrase.nouns) > 1 and phrase.nouns[-1].stem in FILLED_DISH_STEMS
        while (
            is_filled_dish
            and joined
            and phrase.link in (Link.AND, Link.COMMA)
            and not phrase.quantity.is_stated
            and _is_filling(joined[-1], lexicon)
        ):
            filling = joined.pop()
            phrase = replace(filling, words=(*filling.words, *phrase.words), remarks=phrase.remarks)
        joined.append(phrase)
    return joined


def _is_filling(phrase: Phrase, lexicon: Lexicon) -> bool:
    match = find_match([phrase], lexicon) if phrase.link is not Link.NOT else None
    return match is not None and match.document.food.group.role in (Role.FILLING, Role.CONDIMENT)


def _choose_spans(phrases: Sequence[Phrase], lexicon: Lexicon) -> list[Sequence[Phrase]]:
    """Partition `phrases` into one span per food so that the total score is highest."""
    best: list[tuple[float, list[Sequence[Phrase]]]] = [(0, [])]
    for end in range(1, len(phrases) + 1):
        options = []
        for start in range(end - 1, max(end - MAX_JOINED_PHRASES, 0) - 1, -1):
            span = phrases[start:end]
            if len(span) > 1 and not _can_join(span[0], span[1], lexicon):
                break
            match = find_match(span, lexicon)
            if len(span) == 1 or (match and not _is_plain_list(span) and _has_head(span, match)):
                score = max(match.score - HEAD_WEIGHT, 0) if match else 0
                score += _compute_join_bonus(span, match) if match else 0
                options.append((best[start][0] + score, [*best[start][1], span]))
        best.append(max(options, key=lambda option: option[0]))
    return best[-1][1]


def _can_join(first: Phrase, second: Phrase, lexicon: Lexicon) -> bool:
    if (
        first.quantity.measure
        and second.link is Link.WITH
        and (
            _find_group_name(first, lexicon) in _PROTEIN_GROUPS
            and _find_group_name(second, lexicon) in ("grain", "potato")
        )
    ):
        return False  # The weight in "150 g chicken with rice" is that of the chicken.
    if (
        second.link in (Link.STOP, Link.LIST)
        or second.quantity.has_amount
        or first.link is Link.NOT
    ):
        return False
    return second.link in (*ATTACHING_LINKS, Link.FROM) or not second.quantity.is_stated


def _has_head(span: Sequence[Phrase], match: Match) -> bool:
    """Return False for "hamburger bun" as the match of "hamburger on a bun"."""
    is_attached = span[1].link in ATTACHING_LINKS
    is_dish = match.document.food.group.role is Role.DISH
    head_term = format_head_term(find_head(span[0].words).stem)
    return not is_attached or is_dish or head_term in match.document.order_terms


def _is_plain_list(span: Sequence[Phrase]) -> bool:
    """Return whether a comma separates foods in `span`, not the fillings of a dish."""
    for phrase in span[1:]:
        if phrase.link is Link.COMMA:
            return len(span[-1].nouns) == 1
        if phrase.link in ATTACHING_LINKS:
            break
    return False


def _compute_join_bonus(span: Sequence[Phrase], match: Match) -> float:
    is_dish = match.document.food.group.role is Role.DISH and span[0].nouns[-1].text != "salad"
    total = 0.0
    link = Link.STOP
    for phrase in span[1:]:
        is_continued = link in ATTACHING_LINKS and phrase.link in (Link.AND, Link.COMMA)
        link = link if is_continued else phrase.link
        total += JOIN_BONUSES[link]
        if link in ATTACHING_LINKS:
            total += DISH_JOIN_BONUS if is_dish else 0
            total += WEIGHED_JOIN_BONUS if span[0].quantity.measure else 0
    return total
