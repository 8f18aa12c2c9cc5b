"""The connections and integrations that one API or worker process holds."""

import json
from collections.abc import AsyncIterator, Mapping
from contextlib import asynccontextmanager
from dataclasses import dataclass

from arq import ArqRedis
from redis.asyncio import ConnectionPool
from sqlalchemy.ext.asyncio import AsyncSession, async_sessionmaker

from app.core.database import create_database_engine
from app.core.events import EventBus
from app.core.jobs import JobQueue, serialize_job
from app.core.rate_limits import RateLimiter
from app.core.settings import Settings
from app.integrations.mail import Mailer
from app.integrations.media_storage import MediaStorage
from app.integrations.purchases import PurchaseVerifier, Store
from app.integrations.push import PushPlatform, PushSender

REDIS_TIMEOUT_SECONDS = 2


@dataclass(frozen=True)
class Integrations:
    """External services. Each entry point passes its own implementations."""

    mailer: Mailer
    purchase_verifiers: Mapping[Store, PurchaseVerifier]
    push_senders: Mapping[PushPlatform, PushSender]


@dataclass(frozen=True)
class Runtime:
    settings: Settings
    integrations: Integrations
    create_session: async_sessionmaker[AsyncSession]
    create_read_session: async_sessionmaker[AsyncSession]
    """Skips BEGIN and ROLLBACK. At READ COMMITTED a transaction adds nothing to plain reads."""
    redis: ArqRedis
    jobs: JobQueue
    events: EventBus
    rate_limiter: RateLimiter
    media_storage: MediaStorage


@asynccontextmanager
async def open_runtime(settings: Settings, integrations: Integrations) -> AsyncIterator[Runtime]:
    engine = create_database_engine(settings.database_url, settings.database_pool_size)
    redis_pool = ConnectionPool.from_url(
        settings.redis_url,
        socket_connect_timeout=REDIS_TIMEOUT_SECONDS,
        socket_timeout=REDIS_TIMEOUT_SECONDS,
    )
    redis = ArqRedis(redis_pool, job_serializer=serialize_job, job_deserializer=json.loads)
    try:
        yield Runtime(
            settings=settings,
            integrations=integrations,
            create_session=async_sessionmaker(engine, expire_on_commit=False),
            create_read_session=async_sessionmaker(
                engine.execution_options(isolation_level="AUTOCOMMIT"), expire_on_commit=False
            ),
            redis=redis,
            jobs=JobQueue(redis, settings.redis_key_prefix),
            events=EventBus(redis, settings.redis_key_prefix),
            rate_limiter=RateLimiter(redis_pool, settings.redis_key_prefix),
            media_storage=MediaStorage(settings.media_directory),
        )
    finally:
        await redis_pool.disconnect()
        await engine.dispose()
