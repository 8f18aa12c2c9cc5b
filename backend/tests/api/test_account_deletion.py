from uuid import uuid4

import pytest
from sqlalchemy import Text, cast, func, literal_column, or_, select

from app.models import Base
from app.services.account_deletion import purge_deleted_accounts
from tests.support.account import build_manual_meal, build_weight

TABLES_KEYED_BY_EMAIL = {"sign_in_codes"}


def cascades_from_users(table):
    return table.name == "users" or any(
        key.ondelete == "CASCADE"
        and not key.parent.nullable
        and cascades_from_users(key.column.table)
        for key in table.foreign_keys
    )


async def list_tables_containing(db, texts):
    table_names = []
    for table in Base.metadata.sorted_tables:
        row_text = cast(literal_column(table.name), Text)
        condition = or_(*(row_text.contains(text) for text in texts))
        if await db.scalar(select(func.count()).select_from(table).where(condition)):
            table_names.append(table.name)
    return table_names


@pytest.fixture
async def filled_account(create_account, client, log_meal):
    account = await create_account(handle=uuid4().hex[:12])
    meal = await log_meal(account)
    await account.call("PATCH", f"/foods/{meal['foods'][0]['id']}", {"amount": 3})
    await account.call("DELETE", f"/foods/{meal['foods'][1]['id']}")
    await account.call("POST", "/meals", build_manual_meal(photoKey=await account.upload_photo()))
    await account.call("POST", "/weights", build_weight())
    await account.call(
        "PATCH", "/me", {"reminder": {"slot": "lunch", "enabled": True, "time": "12:00"}}
    )
    await client.post("/auth/request", json={"email": account.email})
    return account


def test_every_table_is_purged_with_its_user():
    tables = Base.metadata.sorted_tables

    assert {
        table.name for table in tables if not cascades_from_users(table)
    } == TABLES_KEYED_BY_EMAIL


async def test_deletion_signs_out_at_once(account):
    await account.call("DELETE", "/me")

    assert (await account.get("/me")).status_code == 401


async def test_deletion_frees_the_email_and_handle_at_once(create_account):
    account = await create_account(handle=uuid4().hex[:12])
    await account.call("DELETE", "/me")

    new_account = await create_account(email=account.email, handle=account.handle)

    assert new_account.id != account.id


async def test_purge_leaves_no_row_of_the_user(db, runtime, filled_account):
    identifiers = [str(filled_account.id), filled_account.email, filled_account.handle]
    assert len(await list_tables_containing(db, identifiers)) >= 10

    await filled_account.call("DELETE", "/me")
    await purge_deleted_accounts(db, runtime)

    assert await list_tables_containing(db, identifiers) == []


async def test_purge_removes_the_users_photos(db, runtime, filled_account):
    photo_directory = runtime.settings.media_directory / str(filled_account.id)
    assert photo_directory.exists()

    await filled_account.call("DELETE", "/me")
    await purge_deleted_accounts(db, runtime)

    assert not photo_directory.exists()
