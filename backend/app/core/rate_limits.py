"""Rate limits, counted in Redis and shared by all API processes."""

import math
import time
from collections.abc import Awaitable, Callable
from dataclasses import dataclass

import limits
import structlog
from limits.aio.storage import RedisStorage
from limits.aio.strategies import MovingWindowRateLimiter
from limits.errors import StorageError
from redis.asyncio import ConnectionPool

from app.core.errors import RateLimitError, UnavailableError

logger = structlog.get_logger()


@dataclass(frozen=True)
class RateLimit:
    name: str
    rate: str
    """In the notation of the `limits` library, such as `10/hour`."""
    is_waived_during_outage: bool = False
    """True for a limit on an action that must succeed while Redis is unavailable."""


class RateLimiter:
    def __init__(self, connection_pool: ConnectionPool, key_prefix: str) -> None:
        storage = RedisStorage(
            # The URI selects the storage type; the address is the pool's.
            "async+redis://localhost:6379",
            implementation="redispy",
            wrap_exceptions=True,
            key_prefix=f"{key_prefix}:limits",
            connection_pool=connection_pool,  # type: ignore[arg-type]
        )
        self._strategy = MovingWindowRateLimiter(storage)

    async def consume(self, limit: RateLimit, key: object) -> None:
        """Count one use of `limit` by `key`, or raise `RateLimitError`."""
        await self._enforce(self._strategy.hit, limit, key)

    async def require_capacity(self, limit: RateLimit, key: object) -> None:
        """Raise `RateLimitError` if `key` has used up `limit`, and count nothing."""
        await self._enforce(self._strategy.test, limit, key)

    async def _enforce(
        self, is_allowed: Callable[..., Awaitable[bool]], limit: RateLimit, key: object
    ) -> None:
        rate = limits.parse(limit.rate)
        try:
            if await is_allowed(rate, limit.name, str(key)):
                return
            window = await self._strategy.get_window_stats(rate, limit.name, str(key))
        except StorageError as error:
            logger.error("rate_limit_storage_unavailable", limit=limit.name)
            if limit.is_waived_during_outage:
                return
            raise UnavailableError("unavailable", "Redis is unavailable. Retry later.") from error
        raise RateLimitError(
            f"The limit on {limit.name} is {rate}.",
            retry_after_seconds=max(1, math.ceil(window.reset_time - time.time())),
        )
