"""List the everyday foods' errors, and the entries that are far from a reference table.

    python -m tools.review_catalog [reference.jsonl]

Each line of the reference is an FNDDS food with `name`, `kcal` per 100 g and `portions`.
"""

import argparse
import json
import re
import sys
from collections.abc import Iterator
from pathlib import Path
from typing import Any

from app.estimator.catalog import load_foods
from app.estimator.catalog.everyday import CatalogError
from app.estimator.catalog.food import Dataset, Food

MAX_DENSITY_RATIO = 1.4
MAX_PORTION_RATIO = 2.0
MIN_KCAL_DIFFERENCE = 25
MAX_DEFAULT_KCAL = 1600
MAX_DEFAULT_GRAMS = 1000
MAX_KCAL_PER_100_G = 905
MAX_CUP_GRAMS = 360
UNSPECIFIED_PORTION_LABEL = "Quantity not specified"


def find_implausible_values(food: Food) -> Iterator[str]:
    default_kcal = food.get_kcal(food.default_grams)
    if food.nutrients.kcal > MAX_KCAL_PER_100_G:
        yield f"{food.nutrients.kcal:.0f} kcal per 100 g"
    if default_kcal > MAX_DEFAULT_KCAL or food.default_grams > MAX_DEFAULT_GRAMS:
        yield f"default portion of {food.default_grams:.0f} g and {default_kcal:.0f} kcal"
    if food.portions.get("cup", 0) > MAX_CUP_GRAMS:
        yield f"cup of {food.portions['cup']:.0f} g"
    sizes = [food.portions[size] for size in ("small", "medium", "large") if size in food.portions]
    if sizes != sorted(sizes):
        yield f"small, medium and large are not ascending: {sizes}"


def build_name_key(name: str) -> frozenset[str]:
    return frozenset(word.removesuffix("s") for word in re.findall(r"\w+", name.lower())) - {"nf"}


def is_far(value: float, expected: float, max_ratio: float) -> bool:
    return not expected / max_ratio <= value <= expected * max_ratio


def find_deviations(food: Food, reference: dict[str, Any]) -> Iterator[str]:
    kcal, expected_kcal = food.nutrients.kcal, reference["kcal"]
    if (
        is_far(kcal, expected_kcal, MAX_DENSITY_RATIO)
        and abs(kcal - expected_kcal) > MIN_KCAL_DIFFERENCE
    ):
        yield f"{kcal:.0f} kcal per 100 g, reference {expected_kcal}"
    actual_grams = {f"1 {unit}": grams for unit, grams in food.portions.items()}
    actual_grams[UNSPECIFIED_PORTION_LABEL] = food.default_grams
    for label, expected_grams in reference["portions"]:
        if label in actual_grams and is_far(actual_grams[label], expected_grams, MAX_PORTION_RATIO):
            yield f"{label}: {actual_grams[label]:.0f} g, reference {expected_grams:.0f}"


def print_deviations(foods: list[Food], reference_path: Path) -> None:
    records = map(json.loads, reference_path.read_text(encoding="utf-8").splitlines())
    references = {build_name_key(record["name"]): record for record in records}
    for food in foods:
        keys = map(build_name_key, (food.name, food.description, *food.aliases))
        reference = next((references[key] for key in keys if key in references), None)
        if reference and (deviations := list(find_deviations(food, reference))):
            print(f"[{food.name}] against {reference['name']!r}: {'; '.join(deviations)}")


def main() -> None:
    parser = argparse.ArgumentParser(description="Review the everyday foods.")
    parser.add_argument("reference", type=Path, nargs="?", help="FNDDS foods as JSON lines")
    arguments = parser.parse_args()
    try:
        foods = [food for food in load_foods() if food.dataset is Dataset.EVERYDAY]
    except CatalogError as error:
        sys.exit(f"{error}\n{len(error.messages)} errors")
    for food in foods:
        for problem in find_implausible_values(food):
            print(f"[{food.name}] is implausible: {problem}")
    if arguments.reference:
        print_deviations(foods, arguments.reference)
    print(f"{len(foods)} foods, no errors")


if __name__ == "__main__":
    main()
