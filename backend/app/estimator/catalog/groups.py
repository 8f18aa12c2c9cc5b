"""Reads the food groups of `data/groups.toml`."""

from pathlib import Path

import rtoml

from app.estimator.catalog.food import Group, Role, parse_portion

GROUPS_PATH = Path(__file__).parent / "data" / "groups.toml"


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
