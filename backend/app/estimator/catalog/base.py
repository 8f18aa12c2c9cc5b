"""Turns USDA rows into foods with plain names and household portions."""

from collections.abc import Iterable, Iterator, Mapping

from app.estimator.catalog.food import Dataset, Food, Group, Portion
from app.estimator.catalog.groups import GroupClassifier
from app.estimator.catalog.names import format_plain_name, format_source, get_name_endings
from app.estimator.catalog.usda import UsdaRow

# SR28 lists dozens of grades and trims of each cut; FNDDS has the cuts that people name.
BUTCHERY_TERMS = ("separable", "imported", "Australian", "New Zealand", "retail parts")
SINGLE_ITEM_UNITS = ("item", "sandwich", "bar", "serving")


def build_base_foods(
    usda_rows: Iterable[UsdaRow], classifier: GroupClassifier, everyday_foods: Iterable[Food]
) -> Iterator[Food]:
    """Yield a food per row. It has the portions of the everyday food that it is a variety of."""
    relatives = {
        (food.group, get_name_endings(name)[0]): food
        for food in everyday_foods
        for name in (*food.aliases, food.name)
        if " with " not in name
    }
    for row in usda_rows:
        if any(term in row.description for term in BUTCHERY_TERMS):
            continue
        name = format_plain_name(row.description)
        group = classifier.classify(name, row)
        template = _find_template(name, group, relatives)
        own_unit = next((unit for unit in SINGLE_ITEM_UNITS if unit in row.portions), None)
        yield Food(
            name=name,
            dataset=Dataset(row.reference.partition(":")[0]),
            group=group,
            source=format_source(row.description),
            nutrients=row.nutrients,
            portions={**template.portions, **row.portions},
            default=Portion(1, own_unit) if own_unit else template.default,
            description=row.description,
            addition=template.addition if isinstance(template, Food) else None,
        )


def _find_template(
    name: str, group: Group, relatives: Mapping[tuple[Group, str], Food]
) -> Food | Group:
    keys = ((group, ending) for ending in get_name_endings(name))
    return next((relatives[key] for key in keys if key in relatives), group)
