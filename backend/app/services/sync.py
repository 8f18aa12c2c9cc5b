"""Pages of the rows that changed after a device's cursor."""

from collections.abc import Sequence
from typing import TypeVar
from uuid import UUID

from sqlalchemy import bindparam, literal, select, union_all
from sqlalchemy.ext.asyncio import AsyncSession

from app.models import Guide, Meal, Tombstone, WeightEntry
from app.schemas.sync import SyncPage
from app.services.meal_reads import list_changed_meals
from app.services.profiles import get_profile, get_user

PAGE_SIZE = 300

Row = TypeVar("Row", Guide, WeightEntry, Tombstone)

_NEXT_CHANGES = (
    union_all(
        *(
            select(model.revision, literal(model.__tablename__).label("table_name"))
            .where(
                model.user_id == bindparam("user_id"),
                model.revision > bindparam("cursor"),
                model.revision <= bindparam("latest_revision"),
            )
            .order_by(model.revision)
            .limit(bindparam("page_size"))
            for model in (Meal, WeightEntry, Tombstone, Guide)
        )
    )
    .order_by("revision")
    .limit(bindparam("page_size"))
)


async def get_sync_page(db: AsyncSession, user_id: UUID, cursor: int) -> SyncPage:
    """Return the changes in the revisions after `cursor`. The profile and guides are not paged.

    A row that changes during this call gets a revision above `latest_revision`, so the next
    call returns it.
    """
    user = await get_user(db, user_id)
    latest_revision = user.revision
    parameters = {
        "user_id": user_id,
        "cursor": cursor,
        "latest_revision": latest_revision,
        "page_size": PAGE_SIZE,
    }
    changes = (await db.execute(_NEXT_CHANGES, parameters)).all()
    next_cursor = changes[-1].revision if len(changes) == PAGE_SIZE else latest_revision
    changed_tables = {change.table_name for change in changes}

    async def list_rows(model: type[Row], last_revision: int) -> Sequence[Row]:
        is_covered_by_changes = last_revision == next_cursor
        if is_covered_by_changes and model.__tablename__ not in changed_tables:
            return []
        is_in_page = model.revision.between(cursor + 1, last_revision)
        return (await db.scalars(select(model).where(model.user_id == user_id, is_in_page))).all()

    tombstones = await list_rows(Tombstone, next_cursor)
    return SyncPage.model_validate(
        {
            "cursor": next_cursor,
            "has_more": next_cursor < latest_revision,
            "profile": await get_profile(db, user_id),
            # Today needs the latest guide from the first page on.
            "guides": await list_rows(Guide, latest_revision),
            "meals": await list_changed_meals(db, user_id, cursor, next_cursor),
            "weights": await list_rows(WeightEntry, next_cursor),
            "deleted_meal_ids": [row.entity_id for row in tombstones if row.kind == "meal"],
            "deleted_weight_ids": [row.entity_id for row in tombstones if row.kind == "weight"],
        }
    )
