"""Assigns each food to a group of `data/groups.toml`."""

from collections import Counter, defaultdict
from collections.abc import Iterable
from pathlib import Path

import rtoml

from app.estimator.catalog.food import Group, Role, parse_portion
from app.estimator.catalog.names import format_plain_name, get_name_endings
from app.estimator.catalog.usda import UsdaRow

GROUPS_PATH = Path(__file__).parent / "data" / "groups.toml"
MIN_CHOCOLATE_FAT = 12

# Groups whose SR28 or branded category says more than the ending of a name does.
_RELIABLE_GROUPS = ("seasoning", "cereal")


def read_groups() -> dict[str, Group]:
    tables = rtoml.load(GROUPS_PATH)
    return {
        name: Group(
            name=name,
            role=Role(table["role"]),
            categories=tuple(table["categories"]),
            default=parse_portion(table["default"], table["portions"]),
            portions=table["portions"],
            parts=tuple(table.get("parts", ())),
            additions=table.get("additions", {}),
        )
        for name, table in tables.items()
    }


class GroupClassifier:
    """Uses a food's FNDDS category, or else the FNDDS foods whose names end like its name."""

    def __init__(self, usda_rows: Iterable[UsdaRow]) -> None:
        self._groups = read_groups()
        self._category_groups = {
            category: group for group in self._groups.values() for category in group.categories
        }
        self._fndds_categories: set[str] = set()
        votes: defaultdict[str, Counter[Group]] = defaultdict(Counter)
        for row in usda_rows:
            if row.reference.startswith("fndds:") and not row.category.startswith("Baby"):
                self._fndds_categories.add(row.category)
                for ending in get_name_endings(format_plain_name(row.description)):
                    votes[ending][self._category_groups[row.category]] += 1
        self._ending_groups = {
            ending: max(counts, key=counts.__getitem__) for ending, counts in votes.items()
        }

    def classify(self, name: str, row: UsdaRow) -> Group:
        if row.description.startswith("Candies") or row.category in ("Candy", "Chocolate"):
            return self._groups[
                "chocolate" if row.nutrients.fat_g >= MIN_CHOCOLATE_FAT else "candy"
            ]
        category_group = self._category_groups.get(row.category, self._groups["other"])
        if row.category in self._fndds_categories or category_group.name in _RELIABLE_GROUPS:
            return category_group
        return self._find_by_ending(name) or category_group

    def get_group(self, name: str) -> Group:
        if name not in self._groups:
            raise ValueError(f"unknown group {name!r}")
        return self._groups[name]

    def _find_by_ending(self, name: str) -> Group | None:
        endings = get_name_endings(name)
        return next(
            (self._ending_groups[end] for end in endings if end in self._ending_groups), None
        )
