"""Events that prompt connected devices to refresh, relayed through Redis pub/sub."""

import asyncio
import json
from collections import defaultdict
from collections.abc import Iterable, Iterator
from contextlib import contextmanager
from typing import Literal
from uuid import UUID

import structlog
from redis.asyncio import Redis
from redis.exceptions import RedisError

logger = structlog.get_logger()

EventType = Literal["sync", "circle", "reauthenticate"]
"""`reauthenticate` stays in the server: the WebSocket handler checks its session again."""

RECONNECT_DELAY_SECONDS = 1
POLL_TIMEOUT_SECONDS = 30


class EventBus:
    def __init__(self, redis: Redis, key_prefix: str) -> None:
        self._redis = redis
        self._channel = f"{key_prefix}:events"
        self._queues_by_user_id: defaultdict[str, set[asyncio.Queue[EventType]]] = defaultdict(set)

    async def publish(self, event_type: EventType, user_ids: Iterable[UUID]) -> None:
        """Publish to every API process. Devices also pull unprompted, so a loss is harmless."""
        payload = json.dumps({"type": event_type, "userIds": list(map(str, user_ids))})
        try:
            await self._redis.publish(self._channel, payload)
        except RedisError:
            logger.error("event_publish_failed", event_type=event_type)

    @contextmanager
    def subscribe(self, user_id: UUID) -> Iterator[asyncio.Queue[EventType]]:
        queue: asyncio.Queue[EventType] = asyncio.Queue()
        queues = self._queues_by_user_id[str(user_id)]
        queues.add(queue)
        try:
            yield queue
        finally:
            queues.remove(queue)
            if not queues:
                del self._queues_by_user_id[str(user_id)]

    async def relay_forever(self) -> None:
        """Deliver published events to this process's subscribers."""
        while True:
            try:
                await self._relay_until_disconnected()
            except RedisError:
                logger.error("event_relay_disconnected")
                await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _relay_until_disconnected(self) -> None:
        async with self._redis.pubsub() as pubsub:
            await pubsub.subscribe(self._channel)
            while True:
                message = await pubsub.get_message(timeout=POLL_TIMEOUT_SECONDS)
                if message is None:
                    await pubsub.ping()
                elif message["type"] == "subscribe":
                    self._deliver_missed_events()
                elif message["type"] == "message":
                    event = json.loads(message["data"])
                    self._deliver(event["type"], event["userIds"])

    def _deliver_missed_events(self) -> None:
        """Any event may have been published while this process was not subscribed."""
        self._deliver("reauthenticate", self._queues_by_user_id)
        self._deliver("sync", self._queues_by_user_id)
        self._deliver("circle", self._queues_by_user_id)

    def _deliver(self, event_type: EventType, user_ids: Iterable[str]) -> None:
        for user_id in user_ids:
            for queue in self._queues_by_user_id.get(user_id, ()):
                queue.put_nowait(event_type)
