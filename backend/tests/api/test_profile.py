from uuid import uuid4

from tests.support.circle import create_handle


async def test_handle_ignores_case_spaces_and_the_at_sign(account):
    suffix = uuid4().hex[:8]

    profile = await account.call("PATCH", "/me", {"handle": f" @Ana_{suffix} "})

    assert profile["handle"] == f"ana_{suffix}"


async def test_taken_handle_is_refused(account, create_account):
    other_account = await create_account(handle=create_handle())

    response = await account.patch("/me", json={"handle": other_account.handle})

    assert response.json()["code"] == "handle_taken"


async def test_unknown_time_zone_is_refused(account):
    response = await account.patch("/me", json={"timeZone": "Mars/Olympus"})

    assert response.json()["field"] == "timeZone"


async def test_reminders_are_off_by_default(account):
    reminders = (await account.call("GET", "/me"))["reminders"]

    assert [reminder["enabled"] for reminder in reminders] == [False, False, False]


async def test_reminder_is_stored_for_its_slot(account):
    reminder = {"slot": "dinner", "enabled": True, "time": "20:00"}

    await account.call("PATCH", "/me", {"reminder": reminder})

    assert (await account.call("GET", "/me"))["reminders"][2] == reminder
