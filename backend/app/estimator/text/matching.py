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
CONNECTED_PAIR_WEIGHT = 0.45
MIN_SCORE = -0.3
MIN_COMMON_WORD_SCORE = 1.12
MAX_PROSE_PENALTY = 0.2
MAX_JOINED_PHRASES = 5
RUN_QUALITY = 0.85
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

_CLASS_STEMS = stem_words(vocabulary.CLASS_WORDS)
_FLAVOR_STEMS = stem_words(vocabulary.FLAVORS)
_FILLED_DISH_STEMS = stem_words(vocabulary.FILLED_DISHES)
_ATTACHING_LINKS = (Link.WITH, Link.INSIDE)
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
    inner_link: Link | None = None
    """The "with" inside the words of one food ("pasta with pesto"), which a list may continue."""

    head: Token | None = None
    """The noun that names the food; the last of `words` if None."""

    @property
    def is_plural(self) -> bool:
        head = self.head or (self.words[-1] if self.words else None)
        return head is not None and head.text.endswith("s") and not head.text.endswith(("ss", "us"))


@dataclass(frozen=True, slots=True)
class Matches:
    mentions: list[Mention]
    unmatched: list[Sequence[Token]]
    """Runs of words that may be a food."""


def match_phrases(phrases: Sequence[Phrase], lexicon: Lexicon) -> Matches:
    matches = Matches([], [])
    for span in _choose_spans(_join_fillings(phrases, lexicon), lexicon):
        span_matches = _match_span(span, lexicon)
        matches.mentions.extend(span_matches.mentions)
        matches.unmatched.extend(span_matches.unmatched)
    return matches


def build_query(span: Sequence[Phrase]) -> dict[str, float]:
    query: dict[str, float] = {}
    head_words = span[0].words
    stems: list[str] = []
    is_past_head = False
    for index, phrase in enumerate(span):
        if index:
            is_past_head = is_past_head or phrase.link not in (Link.AND, Link.COMMA, Link.OR)
            head_words = head_words if is_past_head else phrase.words
            stems.append("and")
        prefix = "no_" if index and phrase.link is Link.NOT else ""
        for word in (*phrase.words, *phrase.remarks):
            stems.append(word.stem if word.stem in STOP_STEMS else prefix + word.stem)
            query[stems[-1]] = max(_get_weight(word), query.get(stems[-1], 0))
    for term in format_pair_terms(stems):
        query[term] = CONNECTED_PAIR_WEIGHT if "&" in term else PAIR_WEIGHT
    for head in (_find_head(head_words), head_words[-1]):
        query[format_head_term(head.stem)] = HEAD_WEIGHT
    return query


def _get_weight(word: Token) -> float:
    if word.kind is Kind.NOUN or (word.kind is Kind.UNIT and word.text in vocabulary.NAMING_UNITS):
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
    query = build_query(span)
    match = lexicon.index.find_best(query, (noun.stem for noun in span[0].nouns))
    if match is None or match.score < MIN_SCORE:
        return None
    for phrase in span[1:]:
        prefix = "no_" if phrase.link is Link.NOT else ""
        if not any(match.has_term(prefix + noun.stem) for noun in phrase.nouns):
            return None
    nouns = [noun for phrase in span for noun in phrase.nouns if match.has_term(noun.stem)]
    is_prose = all(lexicon.speller.is_common_english(noun.text) for noun in nouns)
    is_weak = match.score < MIN_COMMON_WORD_SCORE and match.get_penalty(query) > MAX_PROSE_PENALTY
    return None if is_prose and is_weak else match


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
            if len(span) == 1 or (match and not _is_plain_list(span)):
                score = max(match.score - HEAD_WEIGHT, 0) if match else 0
                score += _compute_join_bonus(span, match) if match else 0
                options.append((best[start][0] + score, [*best[start][1], span]))
        best.append(max(options, key=lambda option: option[0]))
    return best[-1][1]


def _compute_join_bonus(span: Sequence[Phrase], match: Match) -> float:
    is_dish = match.document.food.group.role is Role.DISH and span[0].nouns[-1].text != "salad"
    total = 0.0
    link = Link.STOP
    for phrase in span[1:]:
        is_continued = link in _ATTACHING_LINKS and phrase.link in (Link.AND, Link.COMMA)
        link = link if is_continued else phrase.link
        total += JOIN_BONUSES[link]
        if link in _ATTACHING_LINKS:
            total += DISH_JOIN_BONUS if is_dish else 0
            total += WEIGHED_JOIN_BONUS if span[0].quantity.measure else 0
    return total


def _is_plain_list(span: Sequence[Phrase]) -> bool:
    """Return whether a comma separates foods in `span`, not the fillings of a dish."""
    for phrase in span[1:]:
        if phrase.link is Link.COMMA:
            return len(span[-1].nouns) == 1
        if phrase.link in _ATTACHING_LINKS:
            break
    return False


def _can_join(first: Phrase, second: Phrase) -> bool:
    if second.link is Link.STOP or second.quantity.has_amount or first.link is Link.NOT:
        return False
    return second.link in (*_ATTACHING_LINKS, Link.FROM) or not second.quantity.is_stated


def _match_span(span: Sequence[Phrase], lexicon: Lexicon) -> Matches:
    first = span[0]
    is_eaten = first.link not in (Link.NOT, Link.FROM)
    match = _find_match(span, lexicon)
    if match is None:
        return Matches([], [first.words] if is_eaten and _may_be_food(first, lexicon) else [])
    words = tuple(word for phrase in span for word in (*phrase.words, *phrase.remarks))
    others = [
        other for run in _find_unexplained_runs(span, match) for other in _match_run(run, lexicon)
    ]
    explained = {word for other in others for word in other.words}
    quality = _rate_match(
        match, build_query(span), [word for word in words if word not in explained]
    )
    inner_link = next((phrase.link for phrase in span[1:] if phrase.link in _ATTACHING_LINKS), None)
    head = _find_head(first.words)
    mention = Mention(
        match.document.food, first.link, first.quantity, words, quality, inner_link, head
    )
    matches = _arrange(mention, others, match)
    unknown = [word for word in words if _is_unknown(word, lexicon)]
    if unknown and is_eaten:
        matches.unmatched.append(unknown)
    return matches


def _is_unknown(word: Token, lexicon: Lexicon) -> bool:
    return (
        word.kind is Kind.NOUN
        and not word.is_in_name
        and word.stem not in lexicon.index
        and not lexicon.speller.is_english(word.text)
    )


def _may_be_food(phrase: Phrase, lexicon: Lexicon) -> bool:
    return phrase.quantity.unit is not None or not all(
        lexicon.speller.is_common_english(noun.text) for noun in phrase.nouns
    )


def _find_unexplained_runs(span: Sequence[Phrase], match: Match) -> Iterator[list[Token]]:
    for phrase in span:
        if phrase.link is not Link.NOT or phrase is span[0]:
            for is_explained, run in groupby(phrase.words, lambda word: match.has_term(word.stem)):
                if not is_explained:
                    yield list(run)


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
    mentions = [Mention(match.document.food, Link.AND, Quantity(), own_words, RUN_QUALITY)]
    for is_own, run in groupby(words, own_words.__contains__):
        mentions += [] if is_own else _match_run(list(run), lexicon)
    return sorted(mentions, key=lambda mention: mention.words[0].start)


def _arrange(mention: Mention, others: Sequence[Mention], match: Match) -> Matches:
    """Decide what the further foods of one span are: flavors, ingredients or a list."""
    if mention.link is Link.NOT:
        return Matches([mention, *(replace(other, link=Link.NOT) for other in others)], [])
    own_words = [word for word in mention.words if match.has_term(word.stem)]
    others = [other for other in others if not _is_descriptive(other, mention, own_words)]
    if not others:
        return Matches([mention], [])
    if mention.food.group.role is Role.DISH or own_words[-1].stem in _FILLED_DISH_STEMS:
        parts = [
            replace(other, link=Link.INSIDE) if other.food.group.role is not Role.DRINK else other
            for other in others
        ]
        return Matches([mention, *parts], [])
    listed = sorted(
        [replace(mention, words=tuple(own_words)), *others], key=lambda food: food.words[0].start
    )
    first, *rest = listed
    quantity = mention.quantity
    if quantity.unit or quantity.measure:
        # "1 cup kombucha cranberry" is one product, whichever word comes last.
        if first.food.group.role in _FLAVORED_ROLES and _is_flavor(own_words):
            return Matches([replace(first, link=mention.link, quantity=quantity)], [])
    elif not quantity.is_stated or first.words[-1].text.endswith("s"):
        rest = [replace(other, link=Link.AND, quantity=Quantity()) for other in rest]
        return Matches([replace(first, link=mention.link, quantity=quantity), *rest], [])
    return Matches([mention], [other.words for other in others])


def _is_descriptive(other: Mention, mention: Mention, own_words: Sequence[Token]) -> bool:
    """Return whether `other` only describes `mention`: "lemon" of a risotto, "nut" of a bar."""
    role = mention.food.group.role
    is_before = other.words[0].start < own_words[-1].start
    if other.food is mention.food:
        return True
    if _is_flavor(other.words) and (is_before or mention.quantity.has_amount):
        is_seasoning = other.food.group.name in ("citrus", "seasoning", "dressing")
        if (
            role in _FLAVORED_ROLES
            or is_seasoning
            or (mention.quantity.has_amount and role is not Role.DISH)
        ):
            return True
    is_class = len(other.words) == 1 and other.words[0].stem in _CLASS_STEMS
    if role is Role.DISH:
        return is_class and other.food.group.role is not Role.FILLING
    return is_class and (mention.quantity.is_stated or other.food.group is mention.food.group)


def _is_flavor(words: Sequence[Token]) -> bool:
    return all(word.stem in _FLAVOR_STEMS for word in words if word.kind is Kind.NOUN)


def _rate_match(match: Match, query: Query, words: Sequence[Token]) -> float:
    weights = [
        (_get_weight(word), match.has_term(word.stem) or match.has_term(f"no_{word.stem}"))
        for word in words
        if word.stem not in STOP_STEMS and (word.kind is Kind.NOUN or word.stem in STRONG_STEMS)
    ]
    matched_weight = sum(weight for weight, is_matched in weights if is_matched)
    missed_weight = sum(weight for weight, is_matched in weights if not is_matched)
    penalty = match.get_penalty(query)
    return matched_weight / (matched_weight + 0.5 * missed_weight + 0.5 * penalty + 1e-9)
