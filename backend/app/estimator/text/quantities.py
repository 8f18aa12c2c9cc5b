"""Reads the amount that a run of tokens states."""

from collections.abc import Sequence
from dataclasses import dataclass, replace

from app.estimator.catalog.food import Portion
from app.estimator.text import vocabulary
from app.estimator.text.tokens import MAX_NUMBER, Kind, Token

EXACT_UNITS = frozenset({*vocabulary.MASS_UNITS, "ml", "cl", "dl", "l", "fl oz", "kcal"})


@dataclass(frozen=True, slots=True)
class Quantity:
    """The text "two large 12 oz cans" has count 2, size large, unit can and a measure of 12 oz."""

    count: float | None = None
    size: str | None = None
    unit: str | None = None
    measure: Portion | None = None
    """The weight, exact volume or energy of each of `count`."""
    vague_factor: float | None = None
    has_article: bool = False

    @property
    def is_stated(self) -> bool:
        return self.has_amount or self.has_article or self.size is not None

    @property
    def has_amount(self) -> bool:
        return any(value is not None for value in (self.count, self.unit, self.measure))

    def merge(self, later: "Quantity") -> "Quantity":
        """Complete this quantity with a later remark, whose measure is the total weight."""
        if self.measure:
            return self
        if later.measure:
            return replace(later, unit=self.unit)
        if self.count is not None and later.count is not None:
            return self
        return Quantity(
            count=later.count if self.count is None else self.count,
            size=self.size or later.size,
            unit=self.unit or later.unit,
            measure=self.measure,
            vague_factor=self.vague_factor or later.vague_factor,
            has_article=self.has_article or later.has_article,
        )


def combine_numbers(tokens: Sequence[Token]) -> list[Token]:
    """Reduce "1 1/2", "two and a half", "2-3" and "half a dozen" to one number token each."""
    combined: list[Token] = []
    for token in tokens:
        if token.text in vocabulary.IGNORED_UNITS and combined and combined[-1].kind is Kind.NUMBER:
            combined.pop()
        if token.kind not in (Kind.NUMBER, Kind.MULTIPLIER):
            combined.append(token)
            continue
        start = len(combined)
        while start and combined[start - 1].text in ("a", "an", "and", "to", "or", "of"):
            start -= 1
        value = None
        if start and combined[start - 1].kind is Kind.NUMBER:
            between = [skipped.text for skipped in combined[start:]]
            value = _combine_pair(combined[start - 1].value, between, token)
        if value is None:
            combined.append(replace(token, kind=Kind.NUMBER))
        else:
            combined[start - 1 :] = [
                replace(combined[start - 1], value=min(value, MAX_NUMBER), end=token.end)
            ]
    return combined


def _combine_pair(first: float, between: list[str], second: Token) -> float | None:
    if "and" in between and second.value < 1:
        return first + second.value
    if between in (["to"], ["or"]) and first < second.value:
        return (first + second.value) / 2
    if second.kind is Kind.MULTIPLIER:
        return first * second.value
    is_fraction = "/" in second.text and second.value < 1 and first % 1 == 0
    is_compound = second.text.isalpha() and first >= 20 and first % 10 == 0 and second.value < 10
    if not between and (is_fraction or is_compound):
        return first + second.value
    return None


def parse_quantity(tokens: Sequence[Token]) -> Quantity:
    """Read the quantity tokens among `tokens`, after `combine_numbers`."""
    quantity = Quantity()
    numbers: list[float] = []
    for token in tokens:
        match token.kind:
            case Kind.NUMBER:
                if quantity.unit in vocabulary.CONTAINER_UNITS and token.value > 1:
                    quantity = replace(quantity, unit=None)  # "a pack of two bars"
                numbers.append(token.value)
            case Kind.ARTICLE:
                quantity = replace(quantity, has_article=True)
            case Kind.VAGUE:
                quantity = replace(quantity, vague_factor=token.value)
            case Kind.SIZE if token.text != "medium" or not quantity.size:
                quantity = replace(quantity, size=quantity.size or token.text)
            case Kind.UNIT if token.text == vocabulary.LENGTH_UNIT:
                if numbers:
                    quantity = replace(quantity, size=f"{numbers.pop():g} {token.text}")
            case Kind.UNIT if token.text in EXACT_UNITS:
                if numbers or not quantity.measure:
                    measure = Portion(numbers.pop() if numbers else 1, token.text)
                    quantity = replace(quantity, measure=quantity.measure or measure)
            case Kind.UNIT:
                if quantity.unit in (None, "serving"):
                    quantity = replace(quantity, unit=token.text)
    if not numbers:
        return quantity
    # "2 x 6 piece nuggets" multiplies; a third number is a remark.
    count = numbers[0] * numbers[1] if len(numbers) > 1 else numbers[0]
    return replace(quantity, count=count)
