"""Splits the tokens of a description into phrases, each with at most one quantity."""

from collections.abc import Collection, Iterator, Sequence
from dataclasses import dataclass, replace
from enum import StrEnum

from app.estimator.text import vocabulary
from app.estimator.text.quantities import EXACT_UNITS, Quantity, combine_numbers, parse_quantity
from app.estimator.text.tokens import Kind, Token

# Units before a food that also choose between foods: "a bar of chocolate".
_FORM_UNITS = frozenset({"bar", "stick", "cone", "patty", "fillet", "strip"})
_MEASURING_UNITS = EXACT_UNITS | set(vocabulary.VOLUME_UNITS)


class Link(StrEnum):
    """How a phrase follows the previous one, weakest first. Values are connector keys."""

    COMMA = "comma"
    LIST = "list"
    """A dash or colon: the ingredients of a dish follow, or else further foods."""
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
_REMARK_LINKS = (Link.COMMA, Link.LIST, Link.INSIDE)
_CONNECTOR_LINKS = {"on": Link.WITH, "open": Link.INSIDE, "close": Link.COMMA}


@dataclass(frozen=True, slots=True)
class Phrase:
    link: Link
    quantity: Quantity
    words: tuple[Token, ...]
    """Nouns, modifiers and the units that follow a noun ("protein bar"), in order."""
    remarks: tuple[Token, ...] = ()
    """Modifiers from following phrases that have no noun: "chicken, grilled"."""
    is_base: bool = False
    """True after "on"."""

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
            link, run = (
                _CONNECTOR_LINKS.get(token.text) or Link(token.text),
                [token] if token.text == "on" else [],
            )
            continue
        if _starts_new_food(run, tokens[index:]):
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


def _starts_new_food(run: Sequence[Token], following: Sequence[Token]) -> bool:
    """Return whether `following` begins another food although no connector precedes it."""
    kinds = [token.kind for token in run]
    if Kind.NOUN not in kinds:
        return False
    match following[0].kind:
        case Kind.ARTICLE | Kind.VAGUE:  # "coffee | a banana"
            return True
        case Kind.NOUN | Kind.MODIFIER:  # "chicken 150 g | rice"
            return kinds[-2:] == [Kind.NUMBER, Kind.UNIT] and kinds[0] in (Kind.NOUN, Kind.MODIFIER)
        case Kind.UNIT | Kind.SIZE:  # "coffee | glass of water", but not "a juice box of apple"
            is_counted = kinds[-1] is Kind.NUMBER or Kind.ARTICLE in kinds
            return not is_counted and _is_followed_by(following, {"of"})
        case Kind.NUMBER:
            return kinds[-1] is not Kind.TIMES and _counts_next_food(kinds, following)
        case _:
            return False


def _counts_next_food(run_kinds: Sequence[Kind], following: Sequence[Token]) -> bool:
    """Tell the number of "2 eggs 1 toast" from those of "eggs 2" and "chicken 100 g"."""
    rest = [token for token in following[1:3] if token.kind is not Kind.TIMES]
    if not rest or rest[0].kind is Kind.CONNECTOR:
        return False
    if Kind.NUMBER in run_kinds or Kind.ARTICLE in run_kinds:
        return True
    return not _is_followed_by(following, _MEASURING_UNITS) or _is_followed_by(rest, {"of"})


def _is_followed_by(tokens: Sequence[Token], texts: Collection[str]) -> bool:
    return len(tokens) > 1 and tokens[1].text in texts


def _build_phrase(link: Link, run: Sequence[Token]) -> Phrase:
    words: list[Token] = []
    quantity_tokens: list[Token] = []
    for index, token in enumerate(run):
        if token.kind in (Kind.NOUN, Kind.MODIFIER) or _is_trailing_unit(run, index):
            words.append(token)
        elif token.kind is Kind.SIZE and _is_followed_by(run[index:], vocabulary.SIZED_ATTRIBUTES):
            words.append(replace(token, kind=Kind.MODIFIER))
        else:
            quantity_tokens.append(token)
            if token.text in _FORM_UNITS:
                words.append(replace(token, kind=Kind.MODIFIER))
    is_base = bool(run) and run[0].kind is Kind.CONNECTOR
    if is_base and len(words) == 1 and words[0].text in vocabulary.BREAD_KINDS:
        words.append(replace(words[0], kind=Kind.NOUN, text="bread"))
    return Phrase(link, parse_quantity(quantity_tokens), tuple(words), is_base=is_base)


def _is_trailing_unit(run: Sequence[Token], index: int) -> bool:
    return (
        run[index].kind is Kind.UNIT
        and any(token.kind is Kind.NOUN for token in run[:index])
        and run[index - 1].kind is not Kind.NUMBER
        and not _is_followed_by(run[index:], {"of"})
    )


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
        if phrase.link not in _REMARK_LINKS:
            return False
        return not previous.quantity.has_amount or following[0].link is not Link.COMMA
    return phrase.link is not Link.STOP


def _prepend(earlier: Phrase, phrase: Phrase) -> Phrase:
    """Join a phrase without a noun to the next one: "a warm, crispy waffle"."""
    link = max(earlier.link, phrase.link, key=list(Link).index)
    if phrase.link in (Link.FROM, Link.LIST):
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
    is_restated = remark.quantity.measure or remark.link in (*_REMARK_LINKS, Link.STOP)
    quantity = replace(remark.quantity, has_article=False) if is_restated else Quantity()
    return replace(
        phrase, quantity=phrase.quantity.merge(quantity), remarks=(*phrase.remarks, *words)
    )
