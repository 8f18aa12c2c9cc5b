import asyncio
from uuid import uuid4

import pytest
from sqlalchemy import Text, cast, func, literal_column, or_, select

from app.models import Base
from app.services.account_deletion import purge_deleted_accounts
from app.services.photo_uploads import upload_photo
from tests.support.account import build_manual_meal, build_weight, encode_image
from tests.support.circle import create_handle

TABLES_KEYED_BY_EMAIL = {"sign_in_codes"}


def has_cascade_from_users(table):
    return table.name == "users" or any(
        key.ondelete == "CASCADE"
        and not key.parent.nullable
        and has_cascade_from_users(key.column.table)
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
async def populated_account(create_account, client, log_meal):
    account = await create_account(handle=create_handle())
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
        table.name for table in tables if not has_cascade_from_users(table)
    } == TABLES_KEYED_BY_EMAIL


async def test_deletion_signs_out_at_once(account):
    await account.call("DELETE", "/me")

    assert (await account.get("/me")).status_code == 401


async def test_deletion_frees_the_email_and_handle_at_once(create_account):
    account = await create_account(handle=create_handle())
    await account.call("DELETE", "/me")

    new_account = await create_account(email=account.email, handle=account.handle)

    assert new_account.id != account.id


async def test_purge_leaves_no_row_of_the_user(db, runtime, populated_account):
    identifiers = [str(populated_account.id), populated_account.email, populated_account.handle]
    assert len(await list_tables_containing(db, identifiers)) >= 10

    await populated_account.call("DELETE", "/me")
    await purge_deleted_accounts(db, runtime)

    assert await list_tables_containing(db, identifiers) == []


async def test_purge_removes_the_users_photos(db, runtime, populated_account):
    photo_directory = runtime.settings.media_directory / str(populated_account.id)
    assert photo_directory.exists()

    await populated_account.call("DELETE", "/me")
    await purge_deleted_accounts(db, runtime)

    assert not photo_directory.exists()


async def test_upload_that_overlaps_the_purge_leaves_no_photo(db, runtime, account, monkeypatch):
    delete_user_photos = runtime.media_storage.delete_user_photos
    uploads = []

    async def finish_authenticated_upload():
        async with runtime.create_session() as upload_db:
            await upload_photo(upload_db, runtime, account.id, uuid4(), encode_image())

    async def delete_and_start_upload(user_id):
        await delete_user_photos(user_id)
        if user_id == account.id:
            uploads.append(asyncio.create_task(finish_authenticated_upload()))
            await asyncio.wait(uploads, timeout=1)

    monkeypatch.setattr(runtime.media_storage, "delete_user_photos", delete_and_start_upload)
    await account.call("DELETE", "/me")

    await purge_deleted_accounts(db, runtime)
    await asyncio.gather(*uploads, return_exceptions=True)

    assert not (runtime.settings.media_directory / str(account.id)).exists()
