"""What a friend receives, on which day, and at what cost."""

from datetime import UTC, date, datetime
from uuid import uuid4

import pytest
import time_machine
from sqlalchemy import event

from app.models import Food, Friendship, Meal, Reaction, User
from app.schemas.foods import MAX_NAME_LENGTH
from tests.support.account import build_known_food, build_text_meal, get_utc_date
from tests.support.circle import (
    create_friendship,
    create_handle,
    create_member,
    get_circle,
    list_visible_meals,
    log_manual_meal,
)


async def test_friend_receives_only_allowlisted_fields(friends, log_meal):
    owner, viewer = friends
    await log_meal(owner, "two eggs and toast")

    [friend] = (await get_circle(viewer))["friends"]

    [meal] = friend["meals"]
    assert set(friend) == {"id", "handle", "meals"}
    assert set(meal) == {"id", "name", "slot", "photoKey", "foods", "expiresAt", "reaction"}
    assert set(meal["foods"][0]) == {
        *("name", "amount", "unit", "grams"),
        *("kcal", "proteinG", "carbsG", "fatG", "fiberG"),
    }


async def test_description_does_not_reach_friend(friends, log_meal):
    owner, viewer = friends
    await log_meal(owner, "two eggs and toast after my interview at Zyxcorp")

    [meal] = await list_visible_meals(viewer)

    assert "egg" in meal["name"].lower()
    assert "zyxcorp" not in str(meal).lower()


@pytest.mark.parametrize("description", ["Zyxcorp canteen special", "Zyxcorp canteen. " * 20])
async def test_name_that_repeats_description_is_replaced(friends, description):
    owner, viewer = friends
    name = description[:MAX_NAME_LENGTH]
    meal = await owner.call("POST", "/meals", build_text_meal(description))
    entry = {"name": name, "foods": [build_known_food(name)]}
    await owner.call("PUT", f"/meals/{meal['id']}/foods", entry)

    [shared_meal] = await list_visible_meals(viewer)

    assert (shared_meal["name"], shared_meal["foods"][0]["name"]) == ("Lunch", "Lunch")


async def test_added_food_is_withheld_until_estimated(friends, log_meal):
    owner, viewer = friends
    meal = await log_meal(owner, "an apple")
    await owner.call("POST", f"/meals/{meal['id']}/foods", {"id": str(uuid4()), "name": "Zyxcorp"})

    [shared_meal] = await list_visible_meals(viewer)

    assert len(shared_meal["foods"]) == 1
    assert "Zyxcorp" not in shared_meal["name"]


async def test_text_of_an_added_food_does_not_reach_friend(friends, log_meal, run_jobs):
    owner, viewer = friends
    meal = await log_meal(owner, "hello there")
    addition = {"id": str(uuid4()), "name": "an apple at Zyxcorp"}
    await owner.call("POST", f"/meals/{meal['id']}/foods", addition)
    await run_jobs()

    [shared_meal] = await list_visible_meals(viewer)

    assert shared_meal["name"] == "Apple"


@pytest.mark.parametrize("query", ["date=2020-01-01", f"userId={uuid4()}"])
async def test_request_for_date_or_user_is_rejected(friends, query):
    _, viewer = friends

    assert (await viewer.get(f"/circle/today?{query}")).status_code == 422


@pytest.mark.parametrize(
    ("owner_zone", "viewer_zone", "utc_time", "expected_date", "expected_expiry"),
    [
        ("Europe/Berlin", "UTC", "2031-01-09T23:30", "2031-01-10", "2031-01-10T23:00"),
        ("Pacific/Auckland", "UTC", "2031-01-09T19:00", "2031-01-10", "2031-01-10T11:00"),
        (
            "Pacific/Kiritimati",
            "Pacific/Pago_Pago",
            "2031-01-10T10:30",
            "2031-01-11",
            "2031-01-11T10:00",
        ),
        (
            "Pacific/Pago_Pago",
            "Pacific/Kiritimati",
            "2031-01-10T10:30",
            "2031-01-09",
            "2031-01-10T11:00",
        ),
        ("Europe/Berlin", "UTC", "2031-03-29T23:30", "2031-03-30", "2031-03-30T22:00"),
    ],
)
async def test_friend_sees_the_owners_today(
    create_account, owner_zone, viewer_zone, utc_time, expected_date, expected_expiry
):
    with time_machine.travel(datetime.fromisoformat(utc_time).replace(tzinfo=UTC)):
        owner = await create_member(create_account, timeZone=owner_zone)
        viewer = await create_member(create_account, timeZone=viewer_zone)
        await create_friendship(owner, viewer)
        for day in ("2031-01-09", "2031-01-10", "2031-01-11", "2031-03-29", "2031-03-30"):
            await log_manual_meal(owner, localDate=day, name=day)

        meals = await list_visible_meals(viewer)

    assert [(meal["name"], meal["expiresAt"]) for meal in meals] == [
        (expected_date, f"{expected_expiry}:00Z")
    ]


async def test_meal_and_photo_expire_at_the_owners_midnight(friends):
    owner, viewer = friends
    await log_manual_meal(owner, photoKey=await owner.upload_photo())
    [meal] = await list_visible_meals(viewer)

    with time_machine.travel(datetime.fromisoformat(meal["expiresAt"])):
        assert await list_visible_meals(viewer) == []
        assert (await viewer.get(f"/media/{meal['photoKey']}")).status_code == 404


async def test_photo_without_meal_is_private(friends):
    owner, viewer = friends
    await log_manual_meal(owner)

    assert (await viewer.get(f"/media/{await owner.upload_photo()}")).status_code == 404


async def test_new_reaction_replaces_the_previous_one(friends):
    owner, viewer = friends
    meal = await log_manual_meal(owner)

    for emoji in ("😋", "❤️"):
        await viewer.call("POST", "/reactions", {"mealId": meal["id"], "emoji": emoji})

    sender = {"id": str(viewer.id), "handle": viewer.handle}
    expected_reactions = [{"mealId": meal["id"], "sender": sender, "emoji": "❤️"}]
    assert await owner.call("GET", f"/reactions/{meal['id']}") == expected_reactions
    assert (await get_circle(owner))["receivedReactions"] == expected_reactions
    assert (await list_visible_meals(viewer))[0]["reaction"] == "❤️"


@pytest.mark.parametrize("path", ["/reactions/{meal_id}", "/friendships/{owner_id}"])
async def test_reaction_disappears_with_its_removal_or_the_friendships(friends, path):
    owner, viewer = friends
    meal = await log_manual_meal(owner)
    await viewer.call("POST", "/reactions", {"mealId": meal["id"], "emoji": "😋"})

    await viewer.call("DELETE", path.format(meal_id=meal["id"], owner_id=owner.id))

    assert await owner.call("GET", f"/reactions/{meal['id']}") == []


async def test_friend_does_not_see_another_friends_reaction(friends, create_account):
    owner, sender = friends
    viewer = await create_member(create_account)
    await create_friendship(owner, viewer)
    await create_friendship(sender, viewer)
    meal = await log_manual_meal(owner)

    await sender.call("POST", "/reactions", {"mealId": meal["id"], "emoji": "😋"})

    assert "😋" not in str(await get_circle(viewer))
    assert await viewer.call("GET", f"/reactions/{meal['id']}") == []


async def test_unlisted_emoji_is_rejected(friends):
    owner, viewer = friends
    meal = await log_manual_meal(owner)

    response = await viewer.post("/reactions", json={"mealId": meal["id"], "emoji": "👎"})

    assert response.status_code == 422


async def insert_friends_with_meals(db, viewer, friend_count):
    users = [
        User(handle=create_handle(), birth_date=date(1990, 1, 1), guide_setup_done=True)
        for _ in range(friend_count)
    ]
    db.add_all(users)
    await db.flush()
    portion = dict.fromkeys(("amount", "kcal", "protein_g", "carbs_g", "fat_g", "fiber_g"), 1)
    meal_values = {"slot": "lunch", "source": "manual", "status": "ready", "revision": 1}
    meals = [
        Meal(
            id=uuid4(),
            user_id=user.id,
            local_date=date.fromisoformat(get_utc_date()),
            foods=[Food(name="Soup", unit="bowl", **portion)],
            **meal_values,
        )
        for user in users
    ]
    db.add_all(meals)
    await db.flush()
    for meal in meals:
        db.add(Friendship(requester_id=meal.user_id, addressee_id=viewer.id, status="accepted"))
        db.add(Reaction(meal_id=meal.id, from_user_id=viewer.id, emoji="😋"))
    await db.commit()


async def test_query_count_is_independent_of_friend_count(create_account, db):
    async def count_queries(friend_count):
        viewer = await create_member(create_account)
        await insert_friends_with_meals(db, viewer, friend_count)
        statements = []

        def record_statement(_connection, _cursor, statement, *_arguments):
            statements.append(statement)

        event.listen(db.bind.sync_engine, "before_cursor_execute", record_statement)
        meals = await list_visible_meals(viewer)
        event.remove(db.bind.sync_engine, "before_cursor_execute", record_statement)
        assert len(meals) == friend_count
        return len(statements)

    assert await count_queries(200) == await count_queries(1) == 6
