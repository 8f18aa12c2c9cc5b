"""Pages of the rows that changed after a device's cursor."""

from collections.abc import Sequence
from typing import TypeVar
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from app.models import Guide, Meal, Tombstone, WeightEntry
from app.schemas.sync import SyncPage
from app.services.profiles import get_profile, get_user

PAGE_SIZE = 200

PagedRow = TypeVar("PagedRow", Meal, WeightEntry, Tombstone)


async def get_sync_page(db: AsyncSession, user_id: UUID, cursor: int) -> SyncPage:
    """Return the changes in the revisions after `cursor`. The profile and guides are not paged.

    A row that changes during this call gets a revision above `latest_revision`, so the next
    call returns it.
    """
    user = await get_user(db, user_id)
    latest_revision = user.revision
    meals = await _list_changed_rows(db, Meal, user_id, cursor, latest_revision)
    weights = await _list_changed_rows(db, WeightEntry, user_id, cursor, latest_revision)
    tombstones = await _list_changed_rows(db, Tombstone, user_id, cursor, latest_revision)
    guides = await db.scalars(
        select(Guide).where(Guide.user_id == user_id, Guide.revision > cursor)
    )

    truncated_revisions = [
        rows[-1].revision for rows in (meals, weights, tombstones) if len(rows) == PAGE_SIZE
    ]
    next_cursor = min(truncated_revisions, default=latest_revision)
    return SyncPage.model_validate(
        {
            "cursor": next_cursor,
            "has_more": next_cursor < latest_revision,
            "profile": await get_profile(db, user_id),
            "guides": guides.all(),
            "meals": [meal for meal in meals if meal.revision <= next_cursor],
            "weights": [entry for entry in weights if entry.revision <= next_cursor],
            "deleted_meal_ids": [row.entity_id for row in tombstones if row.kind == "meal"],
            "deleted_weight_ids": [row.entity_id for row in tombstones if row.kind == "weight"],
        }
    )


async def _list_changed_rows(
    db: AsyncSession, model: type[PagedRow], user_id: UUID, cursor: int, latest_revision: int
) -> Sequence[PagedRow]:
    rows = await db.scalars(
        select(model)
        .where(model.user_id == user_id, model.revision > cursor, model.revision <= latest_revision)
        .order_by(model.revision)
        .limit(PAGE_SIZE)
    )
    return rows.unique().all()
