"""Steps that Circle's tests share."""

from uuid import uuid4

from tests.support.account import build_manual_meal, receive_event

SENTINEL_EVENT = "sentinel"


def create_handle():
    return f"user_{uuid4().hex[:12]}"


async def create_member(create_account, **options):
    return await create_account(handle=create_handle(), **options)


async def send_request(requester, addressee):
    return await requester.call("POST", "/friendships", {"handle": addressee.handle})


async def create_friendship(requester, addressee):
    await send_request(requester, addressee)
    await addressee.call("POST", f"/friendships/{requester.id}/accept")


async def create_friends(create_account):
    owner, friend = await create_member(create_account), await create_member(create_account)
    await create_friendship(owner, friend)
    return owner, friend


async def log_manual_meal(account, **overrides):
    return await account.call("POST", "/meals", build_manual_meal(**overrides))


async def get_circle(account):
    return await account.call("GET", "/circle/today")


async def list_handles(account, list_name):
    return [member["handle"] for member in (await get_circle(account))[list_name]]


async def list_visible_meals(account):
    return [meal for friend in (await get_circle(account))["friends"] for meal in friend["meals"]]


async def count_circle_events(socket, runtime, account):
    """Events arrive in order, so a sentinel marks the end of those already published."""
    await runtime.events.publish(SENTINEL_EVENT, [account.id])
    event_types = []
    while (event_type := await receive_event(socket)) != SENTINEL_EVENT:
        event_types.append(event_type)
    return event_types.count("circle")
