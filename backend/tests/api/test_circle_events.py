"""Live events. The listener is connected to a second API instance, which shares only Redis."""

import pytest

from dev.application import create_development_app
from tests.support.account import build_text_meal, build_weight
from tests.support.circle import (
    count_circle_events,
    create_handle,
    create_member,
    log_manual_meal,
    send_request,
)
from tests.support.server import serve_app


@pytest.fixture(scope="module")
async def second_base_url(settings):
    async with serve_app(create_development_app(settings)) as url:
        yield url


@pytest.fixture
def count_events(second_base_url, runtime):
    """Count the `circle` events that `listener` receives while `action` is awaited."""

    async def count(listener, action):
        async with listener.open_events(second_base_url) as socket:
            await count_circle_events(socket, runtime, listener)
            await action
            return await count_circle_events(socket, runtime, listener)

    return count


async def test_request_reaches_the_addressee(create_account, count_events):
    requester, addressee = await create_member(create_account), await create_member(create_account)

    assert await count_events(addressee, send_request(requester, addressee)) == 1


async def test_acceptance_reaches_the_requester(create_account, count_events):
    requester, addressee = await create_member(create_account), await create_member(create_account)
    await send_request(requester, addressee)

    acceptance = addressee.call("POST", f"/friendships/{requester.id}/accept")

    assert await count_events(requester, acceptance) == 1


async def test_typed_meal_is_announced_only_once_ready(friends, count_events, run_jobs):
    owner, friend = friends

    assert await count_events(friend, owner.call("POST", "/meals", build_text_meal())) == 0
    assert await count_events(friend, run_jobs(["default"])) == 1


@pytest.mark.parametrize(
    ("method", "body", "expected_count"),
    [
        ("PATCH", {"portionFactor": 2}, 1),
        ("PATCH", {"hiddenFromCircle": True}, 1),
        ("PATCH", {"localDate": "2020-01-01"}, 1),
        ("DELETE", None, 1),
        ("PATCH", {"accepted": True}, 0),
    ],
)
async def test_change_to_shared_meal_is_announced_if_visible(
    friends, count_events, method, body, expected_count
):
    owner, friend = friends
    meal = await log_manual_meal(owner)

    change = owner.call(method, f"/meals/{meal['id']}", body)

    assert await count_events(friend, change) == expected_count


async def test_deleting_a_hidden_meal_is_not_announced(friends, count_events):
    owner, friend = friends
    meal = await log_manual_meal(owner)
    await owner.call("PATCH", f"/meals/{meal['id']}", {"hiddenFromCircle": True})

    assert await count_events(friend, owner.call("DELETE", f"/meals/{meal['id']}")) == 0


@pytest.mark.parametrize(
    ("method", "path", "body", "expected_count"),
    [
        ("PATCH", "/me", {"handle": create_handle()}, 1),
        ("PATCH", "/me", {"timeZone": "Pacific/Kiritimati"}, 1),
        ("DELETE", "/me", None, 1),
        ("PATCH", "/me", {"theme": "dark"}, 0),
        ("PUT", "/guide", {"enabled": False, "birthDate": "1980-01-01"}, 0),
        ("POST", "/weights", build_weight(), 0),
    ],
)
async def test_account_change_is_announced_if_visible(
    friends, count_events, method, path, body, expected_count
):
    owner, friend = friends

    assert await count_events(friend, owner.call(method, path, body)) == expected_count


async def test_reaction_reaches_the_owner(friends, count_events):
    owner, friend = friends
    meal = await log_manual_meal(owner)

    reaction = friend.call("POST", "/reactions", {"mealId": meal["id"], "emoji": "👏"})

    assert await count_events(owner, reaction) == 1


async def test_block_is_not_announced_to_a_stranger(create_account, count_events):
    blocker, stranger = await create_member(create_account), await create_member(create_account)

    assert await count_events(stranger, blocker.call("PUT", f"/blocks/{stranger.id}")) == 0
