from app.services import sync
from tests.support.account import build_manual_meal, build_weight


async def pull_changes(account, cursor=0):
    return await account.call("GET", "/sync", params={"cursor": cursor})


async def test_cursor_returns_only_later_changes(account):
    await account.call("POST", "/meals", build_manual_meal())
    cursor = (await pull_changes(account))["cursor"]
    weight = await account.call("POST", "/weights", build_weight())

    page = await pull_changes(account, cursor)

    assert (page["meals"], page["weights"]) == ([], [weight])


async def test_food_edit_returns_its_meal(account):
    meal = await account.call("POST", "/meals", build_manual_meal())
    cursor = (await pull_changes(account))["cursor"]

    await account.call("PATCH", f"/foods/{meal['foods'][0]['id']}", {"amount": 2})

    assert (await pull_changes(account, cursor))["meals"][0]["foods"][0]["amount"] == 2


async def test_deletions_arrive_as_tombstones(account):
    meal = await account.call("POST", "/meals", build_manual_meal())
    weight = await account.call("POST", "/weights", build_weight())

    await account.call("DELETE", f"/meals/{meal['id']}")
    await account.call("DELETE", f"/weights/{weight['id']}")

    page = await pull_changes(account)
    assert (page["meals"], page["deletedMealIds"]) == ([], [meal["id"]])
    assert (page["weights"], page["deletedWeightIds"]) == ([], [weight["id"]])


async def test_pages_hold_every_row_once(account, monkeypatch):
    monkeypatch.setattr(sync, "PAGE_SIZE", 2)
    expected_ids = []
    for _ in range(3):
        expected_ids += [
            (await account.call("POST", "/meals", build_manual_meal()))["id"],
            (await account.call("POST", "/meals", build_manual_meal()))["id"],
            (await account.call("POST", "/weights", build_weight()))["id"],
        ]

    pages = [await pull_changes(account)]
    while pages[-1]["hasMore"]:
        pages.append(await pull_changes(account, pages[-1]["cursor"]))

    pulled_ids = [row["id"] for page in pages for row in page["meals"] + page["weights"]]
    assert len(pages) > 1
    assert sorted(pulled_ids) == sorted(expected_ids)


async def test_repeated_weight_creation_keeps_a_later_edit(account):
    body = build_weight(weightKg=70)
    await account.call("POST", "/weights", body)
    await account.call("PUT", f"/weights/{body['id']}", {"date": body["date"], "weightKg": 71})

    await account.call("POST", "/weights", body)

    assert [entry["weightKg"] for entry in (await pull_changes(account))["weights"]] == [71]
