"""The foods that the estimator knows."""

from app.estimator.catalog.base import build_base_foods
from app.estimator.catalog.everyday import load_everyday_foods
from app.estimator.catalog.food import Food
from app.estimator.catalog.groups import GroupClassifier
from app.estimator.catalog.usda import read_usda_rows


def load_foods() -> list[Food]:
    """Return the everyday foods, then the USDA foods. Raises CatalogError for invalid data."""
    usda_rows = read_usda_rows()
    classifier = GroupClassifier(usda_rows.values())
    everyday_foods = load_everyday_foods(usda_rows, classifier)
    return [*everyday_foods, *build_base_foods(usda_rows.values(), classifier, everyday_foods)]
