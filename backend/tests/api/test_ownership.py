"""One user can never read or change another's rows."""

import re
from uuid import uuid4

import pytest

from tests.support.account import (
    build_known_food,
    build_manual_meal,
    build_photo_meal,
    build_weight,
    get_utc_date,
)


@pytest.fixture
async def row_ids(account):
    photo_key = await account.upload_photo()
    meal = await account.call("POST", "/meals", build_manual_meal(photoKey=photo_key))
    weight = await account.call("POST", "/weights", build_weight())
    return {
        "meal": meal["id"],
        "food": meal["foods"][0]["id"],
        "weight": weight["id"],
        "photo": photo_key,
    }


@pytest.fixture
async def other_account(create_account):
    return await create_account()


@pytest.mark.parametrize(
    ("method", "path", "body"),
    [
        ("PATCH", "/meals/{meal}", {"name": "Changed"}),
        ("POST", "/meals/{meal}/answer", {"answer": None}),
        ("POST", "/meals/{meal}/retry", None),
        ("PUT", "/meals/{meal}/description", {"text": "a banana"}),
        ("PUT", "/meals/{meal}/foods", {"name": "Changed", "foods": [build_known_food()]}),
        ("POST", "/meals/{meal}/foods", {"id": str(uuid4()), "name": "Jam"}),
        ("PATCH", "/foods/{food}", {"amount": 2}),
        ("DELETE", "/foods/{food}", None),
        ("PUT", "/weights/{weight}", {"date": "2027-01-01", "weightKg": 50}),
        ("GET", "/media/{photo}", None),
    ],
)
async def test_another_users_row_is_not_found(row_ids, other_account, method, path, body):
    response = await other_account.request(method, path.format(**row_ids), json=body)

    assert response.json()["code"] == "not_found"


async def test_deleting_or_reusing_another_users_ids_changes_nothing(
    account, row_ids, other_account
):
    expected_page = await account.call("GET", "/sync")

    await other_account.post("/meals", json=build_manual_meal(id=row_ids["meal"]))
    await other_account.post(
        "/meals", json=build_manual_meal(foods=[build_known_food() | {"id": row_ids["food"]}])
    )
    await other_account.post("/weights", json=build_weight(id=row_ids["weight"], weightKg=50))
    await other_account.delete(f"/meals/{row_ids['meal']}")
    await other_account.delete(f"/weights/{row_ids['weight']}")

    assert await account.call("GET", "/sync") == expected_page


async def test_lists_hold_only_the_users_own_rows(row_ids, other_account):
    page = await other_account.call("GET", "/sync")
    meals = await other_account.call("GET", "/meals", params={"date": get_utc_date()})

    assert (page["meals"], page["weights"], meals) == ([], [], [])


async def test_photo_key_belongs_to_its_uploader(account, other_account):
    response = await other_account.post(
        "/meals", json=build_photo_meal(await account.upload_photo())
    )

    assert response.json()["code"] == "unknown_photo"


async def test_every_user_route_requires_a_token(app, client):
    public_prefixes = ("/auth/request", "/auth/verify", "/health", "/dev/")
    status_by_route = {
        (method, path): (
            await client.request(method, re.sub(r"{.*?}", str(uuid4()), path))
        ).status_code
        for path, operations in app.openapi()["paths"].items()
        for method in operations
        if not path.startswith(public_prefixes) and "notifications" not in path
    }

    assert {route for route, status in status_by_route.items() if status != 401} == set()
