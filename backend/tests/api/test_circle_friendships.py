"""Access to Circle, search, requests and blocks."""

import asyncio
from datetime import UTC, datetime, time
from uuid import uuid4

import pytest
import time_machine
from sqlalchemy import func, select

from app.models import Friendship, User
from tests.support.circle import (
    create_friendship,
    create_handle,
    create_member,
    get_circle,
    list_handles,
    send_request,
)


@pytest.fixture
async def member(create_account):
    return await create_member(create_account)


@pytest.fixture
async def other_member(create_account):
    return await create_member(create_account)


async def search_handle(account, handle):
    return await account.post("/circle/search", json={"handle": handle})


@pytest.mark.parametrize(
    ("age", "has_handle", "expected_code"),
    [(15, True, "under_age"), (None, True, "guide_setup_required"), (30, False, "handle_required")],
)
async def test_every_route_refuses_a_non_member(
    create_account, other_member, age, has_handle, expected_code
):
    account = await create_account(age=age, handle=create_handle() if has_handle else None)
    requests = [
        ("GET", "/circle/today", None),
        ("POST", "/circle/search", {"handle": other_member.handle}),
        ("POST", "/friendships", {"handle": other_member.handle}),
        ("POST", f"/friendships/{other_member.id}/accept", None),
        ("POST", f"/friendships/{other_member.id}/decline", None),
        ("DELETE", f"/friendships/{other_member.id}", None),
        ("PUT", f"/blocks/{other_member.id}", None),
        ("DELETE", f"/blocks/{other_member.id}", None),
        ("POST", "/reactions", {"mealId": str(uuid4()), "emoji": "🔥"}),
        ("GET", f"/reactions/{uuid4()}", None),
        ("DELETE", f"/reactions/{uuid4()}", None),
        ("POST", "/reports", {"userId": str(other_member.id), "reason": "spam"}),
    ]

    for method, path, body in requests:
        response = await account.request(method, path, json=body)
        assert (response.status_code, response.json()["code"]) == (403, expected_code), path


async def test_circle_opens_on_the_sixteenth_birthday(member, db):
    user = await db.get(User, member.id)
    today = datetime.now(UTC).date()
    user.birth_date = today.replace(year=today.year - 16)
    await db.commit()
    midnight = datetime.combine(today, time.min, UTC).timestamp()

    with time_machine.travel(midnight - 60):
        assert (await member.get("/circle/today")).status_code == 403
    with time_machine.travel(midnight):
        assert (await member.get("/circle/today")).status_code == 200


async def test_search_accepts_a_handle_as_typed(member, other_member):
    response = await search_handle(member, f" @{other_member.handle.upper()} ")

    assert response.json() == {"id": str(other_member.id), "handle": other_member.handle}


@pytest.mark.parametrize("path", ["/circle/search", "/friendships"])
async def test_every_unfindable_handle_gives_the_same_response(
    create_account, member, other_member, path
):
    minor = await create_member(create_account, age=15)
    blocker, blocked, deleted = [await create_member(create_account) for _ in range(3)]
    await blocker.call("PUT", f"/blocks/{member.id}")
    await member.call("PUT", f"/blocks/{blocked.id}")
    await deleted.call("DELETE", "/me")
    prefix = other_member.handle[:-1]
    handles = [
        create_handle(),
        prefix,
        minor.handle,
        blocker.handle,
        blocked.handle,
        deleted.handle,
    ]

    responses = [await member.post(path, json={"handle": handle}) for handle in handles]

    assert {(response.status_code, response.text) for response in responses} == {
        (404, responses[0].text)
    }


async def test_repeated_request_is_listed_once_on_each_side(member, other_member):
    await send_request(member, other_member)

    assert await send_request(member, other_member) == {"status": "pending"}
    assert await list_handles(member, "outgoingRequests") == [other_member.handle]
    assert await list_handles(other_member, "incomingRequests") == [member.handle]


async def test_request_to_oneself_is_rejected(member):
    response = await member.post("/friendships", json={"handle": member.handle})

    assert (response.status_code, response.json()["code"]) == (422, "own_account")


async def test_requester_cannot_accept(member, other_member):
    await send_request(member, other_member)

    assert (await member.post(f"/friendships/{other_member.id}/accept")).status_code == 404


async def test_cancelled_request_cannot_be_accepted(member, other_member):
    await send_request(member, other_member)
    await member.call("DELETE", f"/friendships/{other_member.id}")

    assert (await other_member.post(f"/friendships/{member.id}/accept")).status_code == 404


async def test_request_after_a_decline_needs_new_consent(member, other_member):
    await send_request(member, other_member)
    await other_member.call("POST", f"/friendships/{member.id}/decline")

    assert await send_request(other_member, member) == {"status": "pending"}
    assert await list_handles(member, "incomingRequests") == [other_member.handle]


async def test_concurrent_crossed_requests_make_one_friendship(create_account, member, db):
    other_members = [await create_member(create_account) for _ in range(5)]

    await asyncio.gather(
        *(
            send_request(*pair)
            for other_member in other_members
            for pair in ((member, other_member), (other_member, member))
        )
    )

    assert await list_handles(member, "friends") == sorted(
        other_member.handle for other_member in other_members
    )
    involves_member = (Friendship.requester_id == member.id) | (
        Friendship.addressee_id == member.id
    )
    assert await db.scalar(select(func.count()).where(involves_member)) == len(other_members)


async def test_block_is_listed_for_the_blocker_only(member, other_member):
    await create_friendship(member, other_member)

    await other_member.call("PUT", f"/blocks/{member.id}")

    assert await list_handles(other_member, "blockedMembers") == [member.handle]
    assert not any((await get_circle(member)).values())


async def test_blocked_member_cannot_lift_the_block(member, other_member):
    await other_member.call("PUT", f"/blocks/{member.id}")

    await member.delete(f"/friendships/{other_member.id}")
    await member.put(f"/blocks/{other_member.id}")
    await member.delete(f"/blocks/{other_member.id}")

    assert await list_handles(other_member, "blockedMembers") == [member.handle]


async def test_unblocking_does_not_restore_the_friendship(member, other_member):
    await create_friendship(member, other_member)
    await member.call("PUT", f"/blocks/{other_member.id}")

    await member.call("DELETE", f"/blocks/{other_member.id}")

    assert not any((await get_circle(member)).values())
    assert (await search_handle(other_member, member.handle)).status_code == 200
