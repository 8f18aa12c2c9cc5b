"""Turns USDA rows into foods with plain names and household portions."""

import re
from collections.abc import Iterable, Iterator, Mapping, Sequence

from app.estimator.catalog.food import Dataset, Food, Group, Portion
from app.estimator.catalog.names import get_name_endings
from app.estimator.catalog.usda import UsdaRow

# SR28 rows that only recipes use: FNDDS has these foods as eaten, without trade grades or mixes.
UNSEARCHED_CATEGORIES = frozenset(
    {
        "American Indian/Alaska Native Foods",
        "Baby Foods",
        "Beef Products",
        "Lamb, Veal, and Game Products",
        "Pork Products",
        "Poultry Products",
    }
)
UNSEARCHED_DESCRIPTION = re.compile(
    r"with salt|unprepared|unenriched|industrial|condensed$|dry mix$|solids and liquids|CAMPBELL"
    r"|USDA Commodity|[Ii]nfant formula|undiluted|without added"
)
SINGLE_ITEM_UNITS = ("item", "sandwich", "bar", "serving")


def build_base_foods(
    usda_rows: Iterable[UsdaRow], groups: Mapping[str, Group], everyday_foods: Sequence[Food]
) -> Iterator[Food]:
    """Yield a food per row. It has the portions of the everyday food that it is a variety of."""
    relatives = {
        (food.group, get_name_endings(name)[0]): food
        for food in everyday_foods
        for name in (*food.aliases, food.name)
        if " with " not in name
    }
    relatives_by_row = {food.description: food for food in reversed(everyday_foods)}
    for row in usda_rows:
        if not _is_searched(row):
            continue
        group = groups[row.group]
        template = relatives_by_row.get(row.description) or _find_template(
            row.name, group, relatives
        )
        own_unit = next((unit for unit in SINGLE_ITEM_UNITS if unit in row.portions), None)
        yield Food(
            name=row.name,
            dataset=Dataset(row.reference.partition(":")[0]),
            group=group,
            nutrients=row.nutrients,
            portions={**template.portions, **row.portions},
            default=Portion(1, own_unit) if own_unit else template.default,
            description=row.description,
            addition=template.addition if isinstance(template, Food) else None,
        )


def _is_searched(row: UsdaRow) -> bool:
    return not row.reference.startswith("sr:") or not (
        row.category in UNSEARCHED_CATEGORIES or UNSEARCHED_DESCRIPTION.search(row.description)
    )


def _find_template(
    name: str, group: Group, relatives: Mapping[tuple[Group, str], Food]
) -> Food | Group:
    keys = ((group, ending) for ending in get_name_endings(name))
    return next((relatives[key] for key in keys if key in relatives), group)
