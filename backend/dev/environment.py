"""Settings and databases for development and tests, which need no configuration."""

import asyncio
import os
import secrets
import shutil
from pathlib import Path

import asyncpg
from alembic import command
from alembic.config import Config
from pydantic import SecretStr
from redis.asyncio import Redis
from redis.exceptions import RedisError
from sqlalchemy import URL, make_url

from app.core.settings import Settings

BACKEND_DIRECTORY = Path(__file__).parent.parent
DATA_DIRECTORY = BACKEND_DIRECTORY / "var"
LOCAL_DATABASE_URLS = (
    "postgresql:///forkful_dev",
    "postgresql://postgres:postgres@localhost/forkful_dev",
)
"""The operating-system user's role, then the superuser of a default installation."""
LOCAL_REDIS_URL = "redis://localhost:6379"
CONNECT_TIMEOUT_SECONDS = 5


class ServiceUnreachableError(Exception):
    pass


async def create_settings(name_suffix: str = "", public_url: str = "http://localhost") -> Settings:
    """A non-empty `name_suffix` selects a separate database, Redis prefix and media directory."""
    database_url = await find_database_url()
    database_name = f"{database_url.database}{name_suffix}"
    return Settings(
        database_url=database_url.set(database=database_name).render_as_string(hide_password=False),
        redis_url=await find_redis_url(),
        redis_key_prefix=database_name,
        secret_key=load_secret_key(),
        public_url=public_url,
        media_directory=DATA_DIRECTORY / database_name,
        sign_in_requests_per_ip="10000/hour",
        operator_name="Example Operator Ltd",
        support_email="support@example.com",
    )


async def find_database_url() -> URL:
    configured_url = os.environ.get("DATABASE_URL")
    causes = []
    for candidate in [configured_url] if configured_url else LOCAL_DATABASE_URLS:
        url = make_url(candidate).set(drivername="postgresql")
        try:
            await (await _connect_to_server(url)).close()
        except (OSError, asyncpg.PostgresError) as error:
            causes.append(f"  {url}: {error}")
        else:
            return url
    raise ServiceUnreachableError(
        "PostgreSQL is unreachable. Start it, or set DATABASE_URL, for example "
        "postgresql://user:password@localhost/forkful_dev\n" + "\n".join(causes)
    )


async def find_redis_url() -> str:
    redis_url = os.environ.get("REDIS_URL", LOCAL_REDIS_URL)
    try:
        async with Redis.from_url(
            redis_url, socket_connect_timeout=CONNECT_TIMEOUT_SECONDS
        ) as redis:
            await redis.ping()
    except RedisError as error:
        raise ServiceUnreachableError(
            f"Redis is unreachable. Start it, or set REDIS_URL, for example {LOCAL_REDIS_URL}\n"
            f"  {error}"
        ) from error
    return redis_url


def load_secret_key() -> SecretStr:
    """Each checkout has its own key, kept so that sessions survive a restart."""
    path = DATA_DIRECTORY / "secret_key"
    if not path.exists():
        DATA_DIRECTORY.mkdir(exist_ok=True)
        path.write_text(secrets.token_hex(32))
    return SecretStr(path.read_text())


async def prepare_database(settings: Settings) -> None:
    """Create the database if it is missing, and migrate it."""
    url = make_url(settings.database_url)
    connection = await _connect_to_server(url)
    if not await connection.fetchval("SELECT 1 FROM pg_database WHERE datname = $1", url.database):
        await connection.execute(f'CREATE DATABASE "{url.database}"')
    await connection.close()
    await asyncio.to_thread(command.upgrade, create_alembic_config(settings), "head")


async def drop_stored_data(settings: Settings) -> None:
    """Remove the database, Redis keys and photos that `settings` name."""
    url = make_url(settings.database_url)
    connection = await _connect_to_server(url)
    await connection.execute(f'DROP DATABASE IF EXISTS "{url.database}" WITH (FORCE)')
    await connection.close()
    async with Redis.from_url(settings.redis_url) as redis:
        for pattern in (f"{settings.redis_key_prefix}:*", f"arq:*:{settings.redis_key_prefix}:*"):
            async for key in redis.scan_iter(pattern, count=1000):
                await redis.delete(key)
    await asyncio.to_thread(shutil.rmtree, settings.media_directory, ignore_errors=True)


def create_alembic_config(settings: Settings) -> Config:
    return Config(
        BACKEND_DIRECTORY / "alembic.ini", attributes={"database_url": settings.database_url}
    )


async def _connect_to_server(url: URL) -> asyncpg.Connection:
    server_url = url.set(database="postgres")
    return await asyncpg.connect(
        server_url.render_as_string(hide_password=False), timeout=CONNECT_TIMEOUT_SECONDS
    )
