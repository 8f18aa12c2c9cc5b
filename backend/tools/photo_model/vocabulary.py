"""The model's foods, and the mapping from each source's labels to them (foods.tsv)."""

import csv
from collections import defaultdict
from dataclasses import dataclass
from pathlib import Path

FOODS_PATH = Path(__file__).with_name("foods.tsv")
NON_FOOD_LABEL = "non-food"


@dataclass(frozen=True)
class Food:
    name: str
    family: str
    """Foods of one family look alike, and a plate holds at most one of them."""
    slots: tuple[str, ...]
    weight: float
    """Relative sampling weight: above 1 for what people eat daily, below 1 for rare dishes."""
    labels: tuple[str, ...]


class Vocabulary:
    """A label that several rows of foods.tsv list means "one of these foods"."""

    def __init__(self) -> None:
        with FOODS_PATH.open(encoding="utf-8") as foods_file:
            self.foods = [
                Food(
                    name=row["food"],
                    family=row["family"],
                    slots=tuple(row["slots"].split(",")),
                    weight=float(row["weight"]),
                    labels=tuple(filter(None, row["labels"].split(","))),
                )
                for row in csv.DictReader(foods_file, delimiter="\t")
            ]
        self.families = list(dict.fromkeys(food.family for food in self.foods))
        self._indices_by_label: dict[str, set[int]] = defaultdict(set)
        for index, food in enumerate(self.foods):
            for label in (food.name.casefold(), *food.labels):
                self._indices_by_label[label].add(index)

    def find_foods(self, source_name: str, label: str) -> tuple[int, ...]:
        """Return the food indices of `label`. `<source_name>:<label>` takes precedence."""
        for key in (f"{source_name}:{label}", label):
            if key in self._indices_by_label:
                return tuple(sorted(self._indices_by_label[key]))
        return ()

    def get_family_index(self, food_index: int) -> int:
        return self.families.index(self.foods[food_index].family)
