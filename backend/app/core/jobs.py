"""The job queues in Redis. Database rows say what is due, so the sweep replaces a lost job."""

import json
from typing import Any, Literal

import structlog
from arq import ArqRedis
from redis.exceptions import RedisError

logger = structlog.get_logger()

QueueName = Literal["default", "photos", "schedules"]


def serialize_job(job: dict[str, Any]) -> bytes:
    return json.dumps(job, default=str).encode()


def get_queue_key(key_prefix: str, queue_name: QueueName) -> str:
    return f"{key_prefix}:queue:{queue_name}"


class JobQueue:
    def __init__(self, redis: ArqRedis, key_prefix: str) -> None:
        self._redis = redis
        self._key_prefix = key_prefix

    async def enqueue(
        self, function_name: str, *arguments: object, queue_name: QueueName = "default"
    ) -> bool:
        """Return False if an identical job is queued or running, or if Redis is unavailable."""
        try:
            job = await self._redis.enqueue_job(
                function_name,
                *arguments,
                _job_id=":".join(map(str, (self._key_prefix, function_name, *arguments))),
                _queue_name=get_queue_key(self._key_prefix, queue_name),
            )
        except RedisError:
            logger.error("job_enqueue_failed", function_name=function_name)
            return False
        return job is not None
