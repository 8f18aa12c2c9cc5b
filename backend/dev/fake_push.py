"""A fake of APNs and FCM. Its counterpart in the app is dev/fakes/push.ts."""

import asyncio
import json
from contextlib import suppress

import structlog
from fastapi import APIRouter, WebSocket, WebSocketDisconnect
from redis.asyncio import Redis

from app.core.settings import Settings
from app.integrations.push import MESSAGE_TTL_SECONDS, PushMessage, PushResult
from app.routers.dependencies import AppRuntime

logger = structlog.get_logger()
router = APIRouter(prefix="/dev")

POLL_INTERVAL_SECONDS = 0.25


def get_inbox_key(settings: Settings, token: str) -> str:
    return f"{settings.redis_key_prefix}:push:{token}"


class FakePushSender:
    """Logs each message and queues it in Redis, from where the API process relays it."""

    def __init__(self, settings: Settings) -> None:
        self._settings = settings

    async def send_message(self, token: str, message: PushMessage) -> PushResult:
        logger.info("fake_push_sent", text=message.text, meal_id=str(message.meal_id))
        inbox_key = get_inbox_key(self._settings, token)
        payload = json.dumps({"text": message.text, "mealId": str(message.meal_id)})
        async with Redis.from_url(self._settings.redis_url) as redis:
            pipeline = redis.pipeline()
            pipeline.rpush(inbox_key, payload)
            pipeline.expire(inbox_key, MESSAGE_TTL_SECONDS)
            await pipeline.execute()
        return PushResult.ACCEPTED


@router.websocket("/push/{token}")
async def relay_messages(socket: WebSocket, runtime: AppRuntime, token: str) -> None:
    await socket.accept()
    inbox_key = get_inbox_key(runtime.settings, token)
    with suppress(WebSocketDisconnect):
        while True:
            while payload := await runtime.redis.lpop(inbox_key):  # type: ignore[misc]
                await socket.send_text(payload.decode())
            # The app sends nothing; receiving is how a disconnection is detected.
            with suppress(TimeoutError):
                await asyncio.wait_for(socket.receive_text(), POLL_INTERVAL_SECONDS)
