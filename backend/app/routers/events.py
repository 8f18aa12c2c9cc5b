"""The WebSocket that prompts a device to refresh."""

import asyncio
from contextlib import suppress

from fastapi import APIRouter, WebSocket, WebSocketDisconnect, status
from pydantic import ValidationError

from app.core.database import STORAGE_ERRORS
from app.core.errors import UnauthorizedError
from app.routers.dependencies import AppRuntime
from app.runtime import Runtime
from app.schemas.auth import SocketAuthentication
from app.services.sessions import Identity, authenticate_token

AUTHENTICATION_TIMEOUT_SECONDS = 10
UNAUTHORIZED_CLOSE_CODE = 4401

router = APIRouter()


@router.websocket("/events")
async def stream_events(websocket: WebSocket, runtime: AppRuntime) -> None:
    """The first message is `{"token": ...}`, which keeps the token out of the URL."""
    await websocket.accept()
    try:
        token = await _receive_token(websocket)
        async with asyncio.TaskGroup() as tasks:
            tasks.create_task(_forward_events(websocket, runtime, token))
            tasks.create_task(_raise_on_disconnect(websocket))
    except* (UnauthorizedError, ValidationError, TimeoutError):
        with suppress(WebSocketDisconnect, RuntimeError):
            await websocket.close(UNAUTHORIZED_CLOSE_CODE)
    except* STORAGE_ERRORS:
        with suppress(WebSocketDisconnect, RuntimeError):
            await websocket.close(status.WS_1013_TRY_AGAIN_LATER)
    except* WebSocketDisconnect:
        pass


async def _receive_token(websocket: WebSocket) -> str:
    async with asyncio.timeout(AUTHENTICATION_TIMEOUT_SECONDS):
        message = await websocket.receive()
    return SocketAuthentication.model_validate_json(message.get("text") or "").token


async def _forward_events(websocket: WebSocket, runtime: Runtime, token: str) -> None:
    identity = await _authenticate(runtime, token)
    with runtime.events.subscribe(identity.user_id) as events:
        # A revocation that preceded the subscription has sent its event to no one.
        events.put_nowait("reauthenticate")
        await websocket.send_json({"type": "connected"})
        while True:
            event_type = await events.get()
            if event_type == "reauthenticate":
                await _authenticate(runtime, token)
            else:
                await websocket.send_json({"type": event_type})


async def _authenticate(runtime: Runtime, token: str) -> Identity:
    async with runtime.create_session() as db:
        return await authenticate_token(db, runtime, token)


async def _raise_on_disconnect(websocket: WebSocket) -> None:
    while (await websocket.receive())["type"] != "websocket.disconnect":
        pass
    raise WebSocketDisconnect
