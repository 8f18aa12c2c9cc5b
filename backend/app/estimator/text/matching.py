"""Finds the foods that the phrases of a description mention."""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass, replace
from itertools import groupby

from app.estimator.catalog.food import Dataset, Food, Role
from app.estimator.text import vocabulary
from app.estimator.text.documents import (
    STOP_STEMS,
    STRONG_STEMS,
    format_head_term,
    format_pair_terms,
)
from app.estimator.text.index import Match, Query
from app.estimator.text.lexicon import Lexicon
from app.estimator.text.phrases import Link, Phrase
from app.estimator.text.quantities import Quantity
from app.estimator.text.tokens import Kind, Token
from app.estimator.text.words import stem_words

NOUN_WEIGHT = 1.0
STRONG_MODIFIER_WEIGHT = 1.0
WEAK_MODIFIER_WEIGHT = 0.3
HEAD_WEIGHT = 0.8
PAIR_WEIGHT = 0.15
MIN_SCORE = 0.1
MIN_COMMON_WORD_SCORE = 1.1
MAX_JOINED_PHRASES = 5
JOIN_BONUSES = {Link.WITH: 0.2, Link.FROM: 0.6, Link.AND: 0.0, Link.COMMA: -0.2, Link.NOT: 0.0}

_FLAVOR_STEMS = stem_words(vocabulary.FLAVORS)
_FILLED_DISH_STEMS = stem_words(vocabulary.FILLED_DISHES)
_FLAVORED_ROLES = (Role.SNACK, Role.DRINK, Role.CONDIMENT)


@dataclass(frozen=True, slots=True)
class Mention:
    food: Food
    link: Link
    quantity: Quantity
    words: tuple[Token, ...]
    """The nouns and modifiers that the user wrote for this food."""
    quality: float
    """From 0 to 1: how completely `food` and `words` explain each other."""
    is_ingredient: bool = False
    """True for a food in the name of the previous dish: the spinach of a "spinach omelet"."""


@dataclass(frozen=True, slots=True)
class Matches:
    mentions: list[Mention]
    unmatched: list[Sequence[Token]]
    """Runs of words that may be a food."""


def match_phrases(phrases: Sequence[Phrase], lexicon: Lexicon) -> Matches:
    matches = Matches([], [])
    for span in _choose_spans(_join_fillings(phrases, lexicon), lexicon):
        _match_span(span, lexicon, matches)
    return matches


def build_query(span: Sequence[Phrase]) -> dict[str, float]:
    query: dict[str, float] = {}
    head_words: Sequence[Token] = ()
    stems: list[str] = []
    is_past_head = False
    for index, phrase in enumerate(span):
        is_past_head = is_past_head or (index > 0 and phrase.link not in (Link.AND, Link.COMMA))
        head_words = head_words if is_past_head else phrase.words
        prefix = "no_" if index and phrase.link is Link.NOT else ""
        for word in (*phrase.words, *phrase.remarks):
            if word.stem not in STOP_STEMS:
                stems.append(prefix + word.stem)
                query[stems[-1]] = max(_get_weight(word), query.get(stems[-1], 0))
    query |= dict.fromkeys(format_pair_terms(stems), PAIR_WEIGHT)
    query[format_head_term(_find_head(head_words).stem)] = HEAD_WEIGHT
    return query


def _get_weight(word: Token) -> float:
    if word.kind is Kind.NOUN:
        return NOUN_WEIGHT
    return STRONG_MODIFIER_WEIGHT if word.stem in STRONG_STEMS else WEAK_MODIFIER_WEIGHT


def _find_head(words: Sequence[Token]) -> Token:
    """Return the last noun before any preposition inside a name ("beans on toast")."""
    nouns = [word for word in words if word.kind is Kind.NOUN]
    for index, noun in enumerate(nouns):
        if index and noun.text in ("with", "on", "in"):
            return nouns[index - 1]
    return nouns[-1]


def _find_match(span: Sequence[Phrase], lexicon: Lexicon) -> Match | None:
    """Return the food that explains a noun of every phrase in `span`."""
    match = lexicon.index.find_best(build_query(span), (noun.stem for noun in span[0].nouns))
    if match is None or match.score < MIN_SCORE:
        return None
    for phrase in span[1:]:
        prefix = "no_" if phrase.link is Link.NOT else ""
        if not any(match.has_term(prefix + noun.stem) for noun in phrase.nouns):
            return None
    nouns = [noun for phrase in span for noun in phrase.nouns if match.has_term(noun.stem)]
    is_prose = all(lexicon.speller.is_common_english(noun.text) for noun in nouns)
    return None if is_prose and match.score < MIN_COMMON_WORD_SCORE else match


def _join_fillings(phrases: Sequence[Phrase], lexicon: Lexicon) -> list[Phrase]:
    """Join "turkey" to "avocado wrap" in "turkey and avocado wrap"."""
    joined: list[Phrase] = []
    for phrase in phrases:
        is_filled_dish = len(phrase.nouns) > 1 and phrase.nouns[-1].stem in _FILLED_DISH_STEMS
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
    match = _find_match([phrase], lexicon) if phrase.link is not Link.NOT else None
    return match is not None and match.document.food.group.role in (Role.FILLING, Role.CONDIMENT)


def _choose_spans(phrases: Sequence[Phrase], lexicon: Lexicon) -> list[Sequence[Phrase]]:
    """Partition `phrases` into one span per food so that the total score is highest."""
    best: list[tuple[float, list[Sequence[Phrase]]]] = [(0, [])]
    for end in range(1, len(phrases) + 1):
        options = []
        for start in range(end - 1, max(end - MAX_JOINED_PHRASES, 0) - 1, -1):
            span = phrases[start:end]
            if len(span) > 1 and not _can_join(span[0], span[1]):
                break
            match = _find_match(span, lexicon)
            if match or len(span) == 1:
                score = max(match.score - HEAD_WEIGHT, 0) if match else 0
                score += sum(JOIN_BONUSES[phrase.link] for phrase in span[1:])
                options.append((best[start][0] + score, [*best[start][1], span]))
        best.append(max(options, key=lambda option: option[0]))
    return best[-1][1]


def _can_join(first: Phrase, second: Phrase) -> bool:
    if second.link is Link.STOP or second.quantity.has_amount or first.link is Link.NOT:
        return False
    return second.link in (Link.WITH, Link.FROM) or not second.quantity.is_stated


def _match_span(span: Sequence[Phrase], lexicon: Lexicon, matches: Matches) -> None:
    first = span[0]
    match = _find_match(span, lexicon)
    if match is None:
        if first.link not in (Link.NOT, Link.FROM) and _may_be_food(first, lexicon):
            matches.unmatched.append(first.words)
        return
    words = tuple(word for phrase in span for word in (*phrase.words, *phrase.remarks))
    mention = Mention(match.document.food, first.link, first.quantity, words, 0)
    others = [
        other for run in _find_unexplained_runs(span, match) for other in _match_run(run, lexicon)
    ]
    explained = {word for other in others for word in other.words}
    query = build_query(span)
    mention = replace(mention, quality=_rate_match(match, query, words, explained, lexicon))
    matches.mentions.extend(_arrange(mention, others, match))
    unknown = [
        word
        for word in words
        if word.kind is Kind.NOUN
        and word.stem not in lexicon.index
        and not lexicon.speller.is_english(word.text)
    ]
    if unknown and first.link not in (Link.NOT, Link.FROM):
        matches.unmatched.append(unknown)


def _may_be_food(phrase: Phrase, lexicon: Lexicon) -> bool:
    return phrase.quantity.unit is not None or not all(
        lexicon.speller.is_common_english(noun.text) for noun in phrase.nouns
    )


def _find_unexplained_runs(span: Sequence[Phrase], match: Match) -> Iterator[list[Token]]:
    is_flavored = match.document.food.group.role in _FLAVORED_ROLES
    for phrase in span:
        if phrase.link is not Link.NOT or phrase is span[0]:
            for is_explained, run in groupby(phrase.words, lambda word: match.has_term(word.stem)):
                words = [word for word in run if not (is_flavored and word.stem in _FLAVOR_STEMS)]
                if not is_explained:
                    yield words


def _match_run(words: Sequence[Token], lexicon: Lexicon) -> list[Mention]:
    """Return the everyday foods that are named in full in a run such as "eggs toast coffee"."""
    words = [word for word in words if word.stem not in STOP_STEMS]
    phrase = Phrase(Link.AND, Quantity(), tuple(words))
    match = _find_match([phrase], lexicon) if phrase.nouns else None
    if match is None or match.document.food.dataset is not Dataset.EVERYDAY:
        return []
    if not match.document.penalties.keys() <= {word.stem for word in words}:
        return []
    own_words = tuple(word for word in words if word.stem in match.document.penalties)
    mentions = [Mention(match.document.food, Link.AND, Quantity(), own_words, 0.85)]
    for is_own, run in groupby(words, own_words.__contains__):
        mentions += [] if is_own else _match_run(list(run), lexicon)
    return sorted(mentions, key=lambda mention: mention.words[0].start)


def _arrange(mention: Mention, others: Sequence[Mention], match: Match) -> list[Mention]:
    """Order the foods of one span: a dish precedes its ingredients; a list keeps its order."""
    if not others or mention.link is Link.NOT:
        return [mention, *(replace(other, link=Link.NOT) for other in others)]
    start = min(word.start for word in mention.words if match.has_term(word.stem))
    is_dish = mention.food.group.role is Role.DISH or any(
        word.stem in _FILLED_DISH_STEMS or word.text == "salad" for word in mention.words
    )
    before = [other for other in others if other.words[0].start < start]
    after = [other for other in others if other not in before]
    if is_dish or mention.quantity.unit or mention.quantity.measure:
        ingredients = [replace(other, link=Link.WITH, is_ingredient=True) for other in others]
        return [mention, *ingredients]
    if not before:
        return [mention, *after]
    # In "2 eggs toast", the quantity and the link belong to the first food.
    first = replace(before[0], link=mention.link, quantity=mention.quantity)
    return [first, *before[1:], replace(mention, link=Link.AND, quantity=Quantity()), *after]


def _rate_match(
    match: Match, query: Query, words: Sequence[Token], explained: set[Token], lexicon: Lexicon
) -> float:
    weights = [
        (_get_weight(word), match.has_term(word.stem) or match.has_term(f"no_{word.stem}"))
        for word in words
        if word not in explained
        and word.stem not in STOP_STEMS
        and (word.kind is Kind.NOUN or word.stem in STRONG_STEMS)
    ]
    matched_weight = sum(weight for weight, is_matched in weights if is_matched)
    missed_weight = sum(weight for weight, is_matched in weights if not is_matched)
    penalty = sum(cost for term, cost in match.document.penalties.items() if term not in query)
    return matched_weight / (matched_weight + 0.5 * missed_weight + 0.5 * penalty + 1e-9)
