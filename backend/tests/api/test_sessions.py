import pytest
from websockets.exceptions import ConnectionClosed

from app.routers import events
from app.services import sessions
from tests.support.account import receive_event
from tests.support.clock import advance_clock


async def test_sign_out_revokes_the_token(account):
    await account.call("DELETE", "/auth/session")

    assert (await account.get("/me")).status_code == 401


async def test_sign_out_closes_the_websocket(account):
    async with account.open_events() as socket:
        await account.call("DELETE", "/auth/session")
        with pytest.raises(ConnectionClosed) as closed:
            await receive_event(socket)

    assert closed.value.rcvd.code == 4401


async def test_unused_session_expires(account):
    with advance_clock(days=91):
        assert (await account.get("/me")).status_code == 401


async def test_active_session_renews(account):
    with advance_clock(days=60):
        await account.call("GET", "/me")

    with advance_clock(days=120):
        assert (await account.get("/me")).status_code == 200


async def test_sign_out_during_the_handshake_closes_the_websocket(account, monkeypatch):
    async def authenticate_and_sign_out(db, runtime, token):
        identity = await sessions.authenticate_token(db, runtime, token)
        with runtime.events.subscribe(identity.user_id) as published_events:
            await sessions.sign_out(db, runtime, identity)
            await published_events.get()
        return identity

    monkeypatch.setattr(events, "authenticate_token", authenticate_and_sign_out)

    async with account.open_events() as socket:
        with pytest.raises(ConnectionClosed):
            await receive_event(socket)
