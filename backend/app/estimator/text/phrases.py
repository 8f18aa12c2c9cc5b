"""Splits the tokens of a description into phrases, each with at most one quantity."""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass, replace
from enum import StrEnum

from app.estimator.text import vocabulary
from app.estimator.text.quantities import EXACT_UNITS, Quantity, combine_numbers, parse_quantity
from app.estimator.text.tokens import Kind, Token

# Quantity words that also choose between foods: "a bar of chocolate".
_NAMING_WORDS = frozenset({"bar", "stick", "cone", "patty", "fillet", "strip"})
_MEASURING_UNITS = EXACT_UNITS | set(vocabulary.VOLUME_UNITS)


class Link(StrEnum):
    """How a phrase follows the previous one, weakest first. Values are connector keys."""

    COMMA = "comma"
    AND = "and"
    OR = "or"
    FROM = "from"
    """Introduces an origin or a purpose, which is no further food."""
    WITH = "with"
    INSIDE = "inside"
    """Introduces what the previous food is made of."""
    STOP = "stop"
    NOT = "not"


ATTACHING_LINKS = (Link.WITH, Link.INSIDE)
_PARENTHESIS_LINKS = {"open": Link.INSIDE, "close": Link.COMMA}


@dataclass(frozen=True, slots=True)
class Phrase:
    link: Link
    quantity: Quantity
    words: tuple[Token, ...]
    """Nouns, modifiers and the units that follow a noun ("protein bar"), in order."""
    remarks: tuple[Token, ...] = ()
    """Modifiers from following phrases that have no noun: "chicken, grilled"."""

    @property
    def nouns(self) -> list[Token]:
        return [word for word in self.words if word.kind is Kind.NOUN]


def split_phrases(tokens: Sequence[Token]) -> list[Phrase]:
    """Return the phrases that have a noun; the others are folded into their neighbors."""
    runs = _split_runs(combine_numbers(list(_drop_leading_parentheses(tokens))))
    phrases = [_build_phrase(link, run) for link, run in runs]
    return _fold_nounless_phrases(phrases)


def _split_runs(tokens: Sequence[Token]) -> Iterator[tuple[Link, list[Token]]]:
    link = Link.STOP
    run: list[Token] = []
    for index, token in enumerate(tokens):
        if token.kind is Kind.CONNECTOR:
            yield link, run
            link, run = _PARENTHESIS_LINKS.get(token.text) or Link(token.text), []
            continue
        if _starts_new_quantity(run, tokens[index:]):
            yield link, run
            link, run = Link.COMMA, []
        run.append(token)
    yield link, run


def _drop_leading_parentheses(tokens: Sequence[Token]) -> Iterator[Token]:
    """Drop the parentheses that precede a food, as in "1 cup (Kashi) cereal"."""
    has_noun = is_dropping = False
    for token in tokens:
        is_connector = token.kind is Kind.CONNECTOR
        if is_connector and token.text == "open" and not has_noun:
            is_dropping = True
        elif is_connector and token.text == "close" and is_dropping:
            is_dropping = False
        else:
            has_noun = not is_connector and (has_noun or token.kind is Kind.NOUN)
            yield token


def _starts_new_quantity(run: Sequence[Token], following: Sequence[Token]) -> bool:
    """Tell "2 eggs 1 toast" (a new food) from "chicken 100g" (the same food)."""
    token = following[0]
    if not any(previous.kind is Kind.NOUN for previous in run):
        return False
    next_texts = [next_token.text for next_token in following[1:4]]
    if token.kind in (Kind.NOUN, Kind.MODIFIER):
        is_measured = [previous.kind for previous in run[-2:]] == [Kind.NUMBER, Kind.UNIT]
        return is_measured and run[0].kind in (Kind.NOUN, Kind.MODIFIER)
    if token.kind in (Kind.ARTICLE, Kind.VAGUE):
        return True
    if token.kind in (Kind.UNIT, Kind.SIZE):
        is_counted = run[-1].kind is Kind.NUMBER or any(
            previous.kind is Kind.ARTICLE for previous in run
        )
        return not is_counted and "of" in next_texts[:1]
    if token.kind is not Kind.NUMBER or run[-1].kind is Kind.TIMES:
        return False
    if len(following) < 2 or following[1].kind in (Kind.CONNECTOR, Kind.TIMES):
        return (
            len(following) > 2
            and following[1].kind is Kind.TIMES
            and following[2].kind is not Kind.CONNECTOR
        )
    if any(previous.kind in (Kind.NUMBER, Kind.ARTICLE) for previous in run):
        return True
    return not (next_texts and next_texts[0] in _MEASURING_UNITS and "of" not in next_texts[1:2])


def _build_phrase(link: Link, run: Sequence[Token]) -> Phrase:
    words: list[Token] = []
    quantity_tokens: list[Token] = []
    has_noun = False
    for index, token in enumerate(run):
        has_noun = has_noun or token.kind is Kind.NOUN
        is_counted = (index > 0 and run[index - 1].kind is Kind.NUMBER) or any(
            following.text == "of" for following in run[index + 1 : index + 2]
        )
        if token.kind in (Kind.NOUN, Kind.MODIFIER) or (
            token.kind is Kind.UNIT and has_noun and not is_counted
        ):
            words.append(token)
        elif token.kind is Kind.SIZE and _describes_next_word(run[index:]):
            words.append(replace(token, kind=Kind.MODIFIER))
        else:
            quantity_tokens.append(token)
            if token.text in _NAMING_WORDS:
                words.append(replace(token, kind=Kind.MODIFIER))
    return Phrase(link, parse_quantity(quantity_tokens), tuple(words))


def _describes_next_word(tokens: Sequence[Token]) -> bool:
    return len(tokens) > 1 and tokens[1].text in ("crust", "rare", "roast", "grain", "cut")


def _fold_nounless_phrases(phrases: Sequence[Phrase]) -> list[Phrase]:
    folded: list[Phrase] = []
    pending: Phrase | None = None
    for index, phrase in enumerate(phrases):
        if pending:
            phrase = _prepend(pending, phrase)
            pending = None
        if phrase.nouns:
            folded.append(phrase)
        elif folded and _is_remark(phrase, folded[-1], phrases[index + 1 :]):
            folded[-1] = _append_remark(folded[-1], phrase)
        else:
            pending = phrase
    return folded


def _is_remark(phrase: Phrase, previous: Phrase, following: Sequence[Phrase]) -> bool:
    """Return whether a phrase without a noun describes the previous food, not the next one."""
    if not phrase.words and not phrase.quantity.is_stated:
        return False
    if not following or following[0].link is Link.STOP:
        return True
    next_quantity = following[0].quantity
    if next_quantity.count is not None or next_quantity.measure or next_quantity.has_article:
        return True
    if phrase.quantity.has_article:
        return False
    if phrase.quantity.is_stated:
        if phrase.link not in (Link.COMMA, Link.INSIDE):
            return False
        return not previous.quantity.has_amount or following[0].link is not Link.COMMA
    return phrase.link is not Link.STOP


def _prepend(earlier: Phrase, phrase: Phrase) -> Phrase:
    """Join a phrase without a noun to the next one: "a warm, crispy waffle"."""
    link = max(earlier.link, phrase.link, key=list(Link).index)
    if phrase.link is Link.FROM:
        link = earlier.link
    if phrase.link is Link.NOT and earlier.quantity.has_amount and len(phrase.words) > 1:
        return replace(earlier, words=phrase.words[1:])  # "2 no bake cookies"
    if earlier.link is Link.NOT and earlier.words:
        return phrase
    if phrase.quantity.is_stated and not earlier.quantity.has_amount:
        return replace(phrase, link=link)
    words = (*earlier.words, *phrase.words) if phrase.link is not Link.STOP else phrase.words
    return Phrase(link, earlier.quantity.merge(phrase.quantity), words)


def _append_remark(phrase: Phrase, remark: Phrase) -> Phrase:
    words = remark.words
    if remark.link is Link.NOT:
        words = tuple(replace(word, text=f"no_{word.stem}") for word in words)
    is_restated = remark.quantity.measure or remark.link in (Link.COMMA, Link.STOP, Link.INSIDE)
    quantity = replace(remark.quantity, has_article=False) if is_restated else Quantity()
    return replace(
        phrase, quantity=phrase.quantity.merge(quantity), remarks=(*phrase.remarks, *words)
    )
