"""Read-only meal queries.

PostgreSQL assembles each meal as JSON, which costs a fraction of building ORM objects for it and
its foods. The statements are built once, since building one costs as much as running it.
"""

from datetime import date
from typing import Any
from uuid import UUID

from pydantic import BaseModel
from sqlalchemy import ColumnElement, Text, bindparam, cast, func, literal_column, select
from sqlalchemy.dialects.postgresql import aggregate_order_by
from sqlalchemy.ext.asyncio import AsyncSession

from app.models import Base, Food, Meal
from app.schemas.foods import FoodResponse
from app.schemas.meals import MealResponse


def _build_json_object(
    schema: type[BaseModel], model: type[Base], **nested_values: ColumnElement[Any]
) -> ColumnElement[Any]:
    """Map each field of `schema` to the column of the same name, or to a nested value."""
    values = dict(model.__table__.columns.items()) | nested_values
    arguments: list[ColumnElement[Any]] = []
    for name in schema.model_fields:
        arguments += [literal_column(f"'{name}'"), values[name]]
    return func.json_build_object(*arguments)


_FOOD_JSON = aggregate_order_by(_build_json_object(FoodResponse, Food), Food.position)
_FOODS_JSON = (
    select(func.coalesce(func.json_agg(_FOOD_JSON), literal_column("'[]'")))
    .where(Food.meal_id == Meal.id)
    .scalar_subquery()
)
_MEAL_JSON = cast(_build_json_object(MealResponse, Meal, foods=_FOODS_JSON), Text)

_MEALS_OF_DAY = (
    select(_MEAL_JSON)
    .where(Meal.user_id == bindparam("user_id"), Meal.local_date == bindparam("local_date"))
    .order_by(Meal.created_at)
)
_MEALS_BY_REVISION = select(_MEAL_JSON).where(
    Meal.user_id == bindparam("user_id"),
    Meal.revision > bindparam("after_revision"),
    Meal.revision <= bindparam("last_revision"),
)


async def list_meals(db: AsyncSession, user_id: UUID, local_date: date) -> list[MealResponse]:
    connection = await db.connection()
    rows = await connection.scalars(_MEALS_OF_DAY, {"user_id": user_id, "local_date": local_date})
    return [MealResponse.model_validate_json(row) for row in rows]


async def list_changed_meals(
    db: AsyncSession, user_id: UUID, after_revision: int, last_revision: int
) -> list[MealResponse]:
    rows = await db.scalars(
        _MEALS_BY_REVISION,
        {"user_id": user_id, "after_revision": after_revision, "last_revision": last_revision},
    )
    return [MealResponse.model_validate_json(row) for row in rows]
