"""Label readers, one per source layout. Each maps an image path to its label, or None to skip."""

import re
from collections.abc import Callable
from pathlib import PurePosixPath

from tools.photo_model.vocabulary import NON_FOOD_LABEL

DEFERRED_LABEL = ""
"""The photo's labels come from a mask or a label file."""

# WordNet offsets of ImageNet's dishes, produce and drinks, and of corn and edible fungi.
IMAGENET_FOOD_OFFSETS = (range(7_565_083, 7_932_040), range(12_144_580, 13_133_614))
# Objects and animals that are commonly photographed with or as food.
IMAGENET_AMBIGUOUS_PATTERN = re.compile(
    r"bottle|beer|mug|cup|goblet|bowl|plate|tray|pan$|wok|pot$|oven|rotisserie|bakery|butcher"
    r"|grocery|confectionery|restaurant|dining|crab|lobster|crayfish|packet|pitcher|jug|espresso"
)
CALTECH_FOOD_CLASSES = {"pizza", "strawberry", "cup", "crab", "lobster", "crayfish", "octopus"}
CALTECH_PHOTOS_PER_CLASS = 25


def normalize_label(text: str) -> str:
    return re.sub(r"[_-]", " ", text).casefold()


def read_directory_label(path: PurePosixPath) -> str:
    return normalize_label(path.parent.name)


def read_file_name_label(path: PurePosixPath) -> str:
    """Return the letters of the file name, such as `apple` for `apple001S(1).JPG`."""
    return re.sub(r"[\d_]|[ST]\(.*", "", path.stem).casefold()


def read_uec_label(path: PurePosixPath) -> str:
    return f"uec:{path.parent.name}"


def read_grocery_label(path: PurePosixPath) -> str | None:
    """Return the coarse class of `dataset/<split>/<group>/<coarse class>/...`."""
    return normalize_label(path.parts[3]) if path.parts[1] in {"train", "val", "test"} else None


def read_imagenet_label(path: PurePosixPath) -> str | None:
    offset = int(path.name[1:9])
    is_food = any(offset in offsets for offsets in IMAGENET_FOOD_OFFSETS)
    return None if is_food or IMAGENET_AMBIGUOUS_PATTERN.search(path.stem) else NON_FOOD_LABEL


def read_caltech_label(path: PurePosixPath) -> str | None:
    photo_number = int(path.stem.removeprefix("image_"))
    if path.parent.name in CALTECH_FOOD_CLASSES or photo_number > CALTECH_PHOTOS_PER_CLASS:
        return None
    return NON_FOOD_LABEL


def defer_label(path: PurePosixPath) -> str:
    return DEFERRED_LABEL


READERS: dict[str, Callable[[PurePosixPath], str | None]] = {
    "directory": read_directory_label,
    "file_name": read_file_name_label,
    "uec": read_uec_label,
    "grocery": read_grocery_label,
    "imagenet": read_imagenet_label,
    "caltech": read_caltech_label,
    "mask": defer_label,
    "label_file": defer_label,
}
