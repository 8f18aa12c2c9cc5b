"""The base table of USDA rows, which `tools.build_catalog` generates."""

import csv
from collections.abc import Mapping
from dataclasses import dataclass
from pathlib import Path

from app.estimator.types import Nutrients

USDA_TABLE_PATH = Path(__file__).parent / "data" / "usda_foods.tsv"
USDA_COLUMNS = (
    "dataset",
    "id",
    "description",
    "name",
    "category",
    "group",
    "kcal",
    "protein_g",
    "carbs_g",
    "fat_g",
    "fiber_g",
    "portions",
)


@dataclass(frozen=True, slots=True)
class UsdaRow:
    reference: str
    """`sr:<NDB number>`, `fndds:<description>` or `branded:<description>`."""
    description: str
    name: str
    """The user-visible form of `description`."""
    category: str
    group: str
    """A table name in `data/groups.toml`."""
    nutrients: Nutrients
    """Per 100 g."""
    portions: Mapping[str, float]
    """Grams in one of each unit."""


def read_usda_rows() -> dict[str, UsdaRow]:
    """Return the base table keyed by `UsdaRow.reference`."""
    with USDA_TABLE_PATH.open(encoding="utf-8", newline="") as file:
        _header, *records = csv.reader(file, delimiter="\t")
    return {row.reference: row for row in map(_parse_record, records)}


def _parse_record(record: list[str]) -> UsdaRow:
    dataset, row_id, description, name, category, group, *nutrients, portions = record
    pairs = (portion.split("=") for portion in portions.split(";") if portion)
    return UsdaRow(
        reference=f"{dataset}:{row_id or description}",
        description=description,
        name=name,
        category=category,
        group=group,
        nutrients=Nutrients(*map(float, nutrients)),
        portions={unit: float(grams) for unit, grams in pairs},
    )
