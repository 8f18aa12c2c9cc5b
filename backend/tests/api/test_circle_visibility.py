"""Every relationship against every resource: only the permitted cells succeed."""

from datetime import date, timedelta

import pytest

from app.services.circle.moderation import suspend_account
from tests.support.account import build_photo_meal, build_weight, get_utc_date
from tests.support.circle import (
    count_circle_events,
    create_friendship,
    create_member,
    log_manual_meal,
    send_request,
)

PERMITTED_TO_FRIENDS = {"today meal", "today photo", "today reaction", "today event"}
PRIVATE_WEIGHT_KG = 123.456
PRIVATE_HEIGHT_CM = 187.654


def build_guide(age):
    birth_date = date(date.fromisoformat(get_utc_date()).year - age, 1, 1)
    return {"enabled": False, "birthDate": birth_date.isoformat()}


async def create_owner_meals(owner):
    async def log_with_photo(**overrides):
        return await log_manual_meal(owner, photoKey=await owner.upload_photo(), **overrides)

    today = date.fromisoformat(get_utc_date())
    meals = {
        "today": await log_with_photo(),
        "yesterday": await log_with_photo(localDate=str(today - timedelta(days=1))),
        "tomorrow": await log_with_photo(localDate=str(today + timedelta(days=1))),
        "hidden": await log_with_photo(),
        "unfinished": await owner.call(
            "POST", "/meals", build_photo_meal(await owner.upload_photo())
        ),
    }
    await owner.call("PATCH", f"/meals/{meals['hidden']['id']}", {"hiddenFromCircle": True})
    return meals


async def apply_relationship(relationship, viewer, owner, db, runtime):
    if not relationship.startswith(("none", "pending", "declined")):
        await create_friendship(viewer, owner)
    match relationship:
        case "pending from viewer":
            await send_request(viewer, owner)
        case "pending from owner":
            await send_request(owner, viewer)
        case "declined":
            await send_request(viewer, owner)
            await owner.call("POST", f"/friendships/{viewer.id}/decline")
        case "removed":
            await owner.call("DELETE", f"/friendships/{viewer.id}")
        case "blocked by viewer":
            await viewer.call("PUT", f"/blocks/{owner.id}")
        case "blocked by owner":
            await owner.call("PUT", f"/blocks/{viewer.id}")
        case "owner deleted":
            await owner.call("DELETE", "/me")
        case "owner suspended":
            await suspend_account(db, runtime, owner.id)
        case "owner under 16":
            await owner.call("PUT", "/guide", build_guide(age=15))
        case "viewer under 16":
            await viewer.call("PUT", "/guide", build_guide(age=15))


async def list_accessible_resources(viewer, owner, meals, weight, runtime):
    readable_text = "".join(
        [
            (await viewer.get(path)).text
            for path in ("/circle/today", "/sync?cursor=0", f"/meals?date={get_utc_date()}")
        ]
    )
    is_accessible = {
        "weight": str(PRIVATE_WEIGHT_KG) in readable_text or weight["id"] in readable_text,
        "guide": str(PRIVATE_HEIGHT_CM) in readable_text,
        "email": owner.email in readable_text,
    }
    async with viewer.open_events() as socket:
        for kind, meal in meals.items():
            await owner.patch(f"/meals/{meal['id']}", json={"name": "Renamed"})
            is_accessible[f"{kind} event"] = await count_circle_events(socket, runtime, viewer) > 0
    for kind, meal in meals.items():
        photo = await viewer.get(f"/media/{meal['photoKey']}")
        reaction = await viewer.post("/reactions", json={"mealId": meal["id"], "emoji": "🔥"})
        assert {photo.status_code, reaction.status_code} <= {200, 204, 403, 404}
        is_accessible[f"{kind} meal"] = meal["id"] in readable_text
        is_accessible[f"{kind} photo"] = photo.is_success
        is_accessible[f"{kind} reaction"] = reaction.is_success
    return {resource for resource, is_true in is_accessible.items() if is_true}


@pytest.mark.parametrize(
    ("relationship", "expected_resources"),
    [
        ("accepted", PERMITTED_TO_FRIENDS),
        ("none", set()),
        ("pending from viewer", set()),
        ("pending from owner", set()),
        ("declined", set()),
        ("removed", set()),
        ("blocked by viewer", set()),
        ("blocked by owner", set()),
        ("owner deleted", set()),
        ("owner suspended", set()),
        ("owner under 16", set()),
        ("viewer under 16", set()),
    ],
)
async def test_only_permitted_resources_are_accessible(
    create_account, db, runtime, relationship, expected_resources
):
    viewer, owner = await create_member(create_account), await create_member(create_account)
    meals = await create_owner_meals(owner)
    weight = await owner.call("POST", "/weights", build_weight(weightKg=PRIVATE_WEIGHT_KG))
    await owner.call("PUT", "/guide", build_guide(age=30) | {"heightCm": PRIVATE_HEIGHT_CM})

    await apply_relationship(relationship, viewer, owner, db, runtime)

    resources = await list_accessible_resources(viewer, owner, meals, weight, runtime)
    assert resources == expected_resources
