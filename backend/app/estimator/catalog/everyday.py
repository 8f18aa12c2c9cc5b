"""Loads and validates the everyday foods in `data/foods/<category>.toml`."""

from collections.abc import Iterator, Mapping
from dataclasses import replace
from pathlib import Path

import rtoml
from pydantic import BaseModel, ConfigDict, PositiveFloat, ValidationError

from app.estimator.catalog.food import Dataset, Food, Group, Portion, Role, parse_portion
from app.estimator.catalog.usda import UsdaRow
from app.estimator.types import Nutrients, sum_nutrients

FOODS_DIRECTORY = Path(__file__).parent / "data" / "foods"


class CatalogError(Exception):
    """The data files are invalid. Each of `messages` names a file and an entry."""

    def __init__(self, messages: list[str]) -> None:
        super().__init__("\n".join(messages))
        self.messages = messages


class Entry(BaseModel):
    """One table of a data file. docs/estimation.md describes the keys."""

    model_config = ConfigDict(extra="forbid")

    aliases: tuple[str, ...] = ()
    group: str | None = None
    usda: str | None = None
    recipe: dict[str, PositiveFloat] = {}
    yield_grams: PositiveFloat | None = None
    default: str
    portions: dict[str, PositiveFloat] = {}
    accompaniments: tuple[str, ...] = ()
    includes: tuple[str, ...] = ()
    addition: str | None = None
    dry: str | None = None
    ask: bool = False

    @property
    def total_grams(self) -> float:
        return self.yield_grams or sum(self.recipe.values())


def load_everyday_foods(
    usda_rows: Mapping[str, UsdaRow], groups: Mapping[str, Group], directory: Path = FOODS_DIRECTORY
) -> list[Food]:
    """Return the foods of all files in `directory`, or raise one CatalogError with every error."""
    entries, paths, errors = _read_entries(directory)
    foods = []
    for name, entry in entries.items():
        try:
            food = _build_food(name, entries, usda_rows, groups)
            foods.append(food)
            if entry.dry:
                foods.append(_build_uncooked_food(food, _get_row(entry.dry, usda_rows)))
        except ValueError as error:
            errors.append(f"{paths[name].name} [{name}]: {error}")
        errors.extend(
            f"{paths[name].name} [{name}]: unknown food {other_name!r}"
            for other_name in (*entry.accompaniments, *entry.includes)
            if other_name not in entries
        )
    errors.extend(_find_duplicate_aliases(entries, paths))
    if errors:
        raise CatalogError(errors)
    return foods


def _read_entries(directory: Path) -> tuple[dict[str, Entry], dict[str, Path], list[str]]:
    entries: dict[str, Entry] = {}
    paths: dict[str, Path] = {}
    errors: list[str] = []
    for path in sorted(directory.glob("*.toml")):
        try:
            tables = rtoml.load(path)
        except rtoml.TomlParsingError as error:
            errors.append(f"{path.name}: {error}")
            continue
        for name, table in tables.items():
            if name in entries:
                errors.append(f"{path.name} [{name}]: also defined in {paths[name].name}")
                continue
            try:
                entries[name] = Entry.model_validate(table)
                paths[name] = path
            except ValidationError as error:
                errors.extend(
                    f"{path.name} [{name}]: {'.'.join(map(str, detail['loc']))}: {detail['msg']}"
                    for detail in error.errors()
                )
    return entries, paths, errors


def _find_duplicate_aliases(
    entries: Mapping[str, Entry], paths: Mapping[str, Path]
) -> Iterator[str]:
    owners = {name.casefold(): name for name in entries}
    for name, entry in entries.items():
        for alias in entry.aliases:
            owner = owners.setdefault(alias.casefold(), name)
            if owner != name:
                yield (
                    f"{paths[name].name} [{name}]: alias {alias!r} belongs to "
                    f"{paths[owner].name} [{owner}]"
                )


def _build_food(
    name: str,
    entries: Mapping[str, Entry],
    usda_rows: Mapping[str, UsdaRow],
    groups: Mapping[str, Group],
) -> Food:
    entry = entries[name]
    nutrients = _compute_nutrients(name, entries, usda_rows)
    row = usda_rows[entry.usda] if entry.usda else None
    group_name = entry.group or (row.group if row else None)
    if group_name is None:
        raise ValueError("a recipe needs a group")
    if group_name not in groups:
        raise ValueError(f"unknown group {group_name!r}")
    return Food(
        name=name,
        dataset=Dataset.EVERYDAY,
        group=groups[group_name],
        nutrients=nutrients,
        portions=entry.portions,
        default=parse_portion(entry.default, entry.portions),
        description=row.description if row else "",
        aliases=entry.aliases,
        accompaniments=entry.accompaniments,
        includes=entry.includes,
        recipe_shares={part: grams / entry.total_grams for part, grams in entry.recipe.items()},
        addition=parse_portion(entry.addition, entry.portions) if entry.addition else None,
        has_variable_portion=entry.ask,
    )


def _build_uncooked_food(cooked: Food, row: UsdaRow) -> Food:
    """Return the raw or dry form of `cooked`; each portion keeps its energy unless `row` has it."""
    weight_ratio = cooked.nutrients.kcal / row.nutrients.kcal
    prefix = "Raw" if cooked.group.role is Role.FILLING else "Dry"
    portions = {unit: round(grams * weight_ratio, 1) for unit, grams in cooked.portions.items()}
    if "cup" in row.portions:
        portions = {unit: grams for unit, grams in portions.items() if unit not in ("tbsp", "tsp")}
        portions["cup"] = row.portions["cup"]
    names = [name.lower().removeprefix("cooked ") for name in (cooked.name, *cooked.aliases)]
    return replace(
        cooked,
        name=f"{prefix} {names[0]}",
        description=row.description,
        nutrients=row.nutrients,
        portions=portions,
        default=Portion(round(cooked.default_grams * weight_ratio), "g"),
        aliases=tuple(f"{state} {name}" for state in ("raw", "dry") for name in names),
        accompaniments=(),
        addition=None,
        is_uncooked_form=True,
    )


def _get_row(reference: str, usda_rows: Mapping[str, UsdaRow]) -> UsdaRow:
    if reference not in usda_rows:
        raise ValueError(f"unknown USDA row {reference!r}")
    return usda_rows[reference]


def _compute_nutrients(
    key: str,
    entries: Mapping[str, Entry],
    usda_rows: Mapping[str, UsdaRow],
    ancestors: tuple[str, ...] = (),
) -> Nutrients:
    """Return the nutrients per 100 g of the entry or USDA row that `key` names."""
    if key in usda_rows:
        return usda_rows[key].nutrients
    if key not in entries:
        raise ValueError(f"unknown food or USDA row {key!r}")
    if key in ancestors:
        raise ValueError(f"recipe cycle {' > '.join((*ancestors, key))}")
    entry = entries[key]
    if bool(entry.usda) == bool(entry.recipe):
        raise ValueError(f"{key!r} needs exactly one of usda and recipe")
    if entry.usda:
        return _get_row(entry.usda, usda_rows).nutrients
    return sum_nutrients(
        _compute_nutrients(part, entries, usda_rows, (*ancestors, key)).scale(
            grams / entry.total_grams
        )
        for part, grams in entry.recipe.items()
    )
