"""Assigns each USDA row to a food group, for `tools.build_catalog`."""

from collections import Counter, defaultdict
from collections.abc import Sequence
from dataclasses import replace

from app.estimator.catalog.groups import read_groups
from app.estimator.catalog.names import get_name_endings
from app.estimator.catalog.usda import UsdaRow

MIN_CHOCOLATE_FAT = 12
# Groups whose SR28 or branded category says more than the ending of a name does.
RELIABLE_GROUPS = ("seasoning", "cereal")


def assign_groups(rows: Sequence[UsdaRow]) -> list[UsdaRow]:
    """Group FNDDS rows by category, and other rows with the FNDDS rows whose names end alike."""
    category_groups = {
        category: group.name for group in read_groups().values() for category in group.categories
    }
    votes: defaultdict[str, Counter[str]] = defaultdict(Counter)
    for row in rows:
        if row.reference.startswith("fndds:") and not row.category.startswith("Baby"):
            for ending in get_name_endings(row.name):
                votes[ending][category_groups[row.category]] += 1

    def choose_group(row: UsdaRow) -> str:
        if row.description.startswith("Candies") or row.category in ("Candy", "Chocolate"):
            return "chocolate" if row.nutrients.fat_g >= MIN_CHOCOLATE_FAT else "candy"
        group = category_groups.get(row.category, "other")
        if row.reference.startswith("fndds:") or group in RELIABLE_GROUPS:
            return group
        endings = (ending for ending in get_name_endings(row.name) if ending in votes)
        return next((votes[ending].most_common(1)[0][0] for ending in endings), group)

    return [replace(row, group=choose_group(row)) for row in rows]
