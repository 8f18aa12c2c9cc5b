"""Turns USDA descriptions into text that users see."""

import re
import string

from app.estimator.naming import format_in_sentence

MAX_PREFIX_COUNT = 3

# First segments that name a class and read badly after the food: "Fish, salmon" is "Salmon".
_OMITTED_CLASS = re.compile(
    r"(fish|candies|snacks?|beverages|nuts|seeds|spices|crustaceans|mollusks|alcoholic beverages?"
    r"|fast foods?|restaurant|game meat|melons|sweeteners|formulated bar|leavening agents"
    r"|frozen novelties|desserts|toppings|carbonated beverage)",
    re.IGNORECASE,
)
_SURVEY_TERM = re.compile(
    r"NFS|NS as to|^separable|^trimmed|all (grades|classes|varieties|types|commercial)|^composite"
    r"|^(choice|select|prime|imported|domestic|(un)?enriched|drained|other|regular|plain)$"
    r"|^(broilers?|commercial|variety meats|solids and|drained solids|year round|mature seeds)"
    r"|^with(out)? (added )?(salt|vitamin|calcium|ascorbic)|^ready.to.(eat|serve|drink|feed)$"
    r"|^(dry|moist) heat|^from (fast food|restaurant|raw|fresh|other)|^as ingredient|^for use"
    r"|^(excluding|excludes|includes)|^mixed species|^no added fat$"
)
_TRAILING_PHRASE = re.compile(r"(with|without|from|made|no|not|in|on|and|prepared|cooked with) ")
_MEASUREMENT = re.compile(r"\d+ |Stage \d|\d+\"")
_NAME_TAIL = re.compile(r" (with|from|on) .*")
_PARENTHETICAL = re.compile(r" ?\(.*?(\)|$)")
_UPPERCASE_WORD = re.compile(r"\b[A-Z][A-Z'&.-]{2,}\b")


def format_source(description: str) -> str:
    return f"USDA data for {format_in_sentence(format_plain_name(description))}"


def format_plain_name(description: str) -> str:
    """Reorder a description such as `Rice, brown, cooked, NFS` to `Cooked brown rice`."""
    head, *qualifiers = (part.strip() for part in _PARENTHETICAL.sub("", description).split(","))
    qualifiers = [part for part in qualifiers if part and not _SURVEY_TERM.search(part)]
    if qualifiers and _OMITTED_CLASS.fullmatch(head):
        head, *qualifiers = qualifiers
    head = head.replace("Cereals ready-to-eat", "Cereal")
    if qualifiers and qualifiers[0].lower().endswith(head.lower().removesuffix("s")):
        head, *qualifiers = qualifiers
    qualifiers = [_reword(part) for part in qualifiers if not _MEASUREMENT.match(part)]
    suffixes = [part for part in qualifiers if _is_trailing(part)]
    prefixes = [part for part in qualifiers if part not in suffixes]
    if len(prefixes) > MAX_PREFIX_COUNT:
        prefixes = [*prefixes[: MAX_PREFIX_COUNT - 1], prefixes[-1]]
    if _UPPERCASE_WORD.match(head):
        parts = [head, *prefixes, *suffixes]
    else:
        parts = [*reversed(prefixes), _lowercase_initial(head), *suffixes]
    name = _UPPERCASE_WORD.sub(lambda match: string.capwords(match[0]), " ".join(parts))
    return name[0].upper() + name[1:]


def get_name_endings(name: str) -> list[str]:
    """Return the endings of the words before `with`, longest first and without a plural s."""
    words = _NAME_TAIL.sub("", name).lower().removesuffix("s").split()
    return [" ".join(words[index:]) for index in range(len(words))]


def _reword(qualifier: str) -> str:
    if qualifier.startswith("no "):
        return f"without {qualifier.removeprefix('no ')}"
    if qualifier.endswith(" not eaten"):
        return f"without {qualifier.removesuffix(' not eaten')}"
    if qualifier.endswith((" added", " eaten")):
        return f"with {qualifier.rpartition(' ')[0]}"
    return qualifier.removesuffix(" type")


def _is_trailing(qualifier: str) -> bool:
    return bool(_TRAILING_PHRASE.match(qualifier)) or qualifier.endswith(" only")


def _lowercase_initial(name: str) -> str:
    return name.lower() if name[1:].islower() else name
