"""Labels that are stored apart from their photos."""

import csv
from pathlib import Path
from typing import NotRequired, TypedDict

from tools.photo_model.sources import Source

MODEL_LABELS_DIRECTORY = Path(__file__).with_name("model_labels")
RANK_SHARE_FACTOR = 0.6
"""A row lists the main food first. Each further food counts this much of the one before it."""


class LabelEntry(TypedDict):
    foods: dict[str, float]
    """Share of the meal per label."""
    kcal: NotRequired[float | None]


LabelFile = dict[str, LabelEntry | None]
"""By `<source name>/<path>`. None excludes the photo."""


def load_model_labels(source: Source) -> LabelFile:
    """Return the rows of model_labels/<source name>.tsv, or none for a source without that file."""
    path = MODEL_LABELS_DIRECTORY / f"{source.name}.tsv"
    if not path.exists():
        return {}
    with path.open(encoding="utf-8") as labels_file:
        return {
            f"{source.name}/{source.directory}/{row['file']}": {
                "foods": {
                    label: RANK_SHARE_FACTOR**rank
                    for rank, label in enumerate(row["foods"].split(","))
                },
                "kcal": float(row["kcal"]) if row["kcal"] else None,
            }
            for row in csv.DictReader(labels_file, delimiter="\t")
        }
