"""The foods that the estimator knows."""

from app.estimator.catalog.base import build_base_foods
from app.estimator.catalog.everyday import load_everyday_foods
from app.estimator.catalog.food import Food
from app.estimator.catalog.groups import read_groups
from app.estimator.catalog.usda import read_usda_rows


def load_foods() -> list[Food]:
    """Return the everyday foods, then the USDA foods. Raises CatalogError for invalid data."""
    usda_rows = read_usda_rows()
    groups = read_groups()
    everyday_foods = load_everyday_foods(usda_rows, groups)
    return [*everyday_foods, *build_base_foods(usda_rows.values(), groups, everyday_foods)]
