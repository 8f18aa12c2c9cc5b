"""PostgreSQL engine construction."""

from sqlalchemy.exc import DBAPIError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from sqlalchemy.ext.asyncio import AsyncEngine, create_async_engine

CONNECT_TIMEOUT_SECONDS = 5
STORAGE_ERRORS = (DBAPIError, PoolTimeoutError, OSError)
"""What an outage of PostgreSQL or of the media directory raises."""


def create_database_engine(database_url: str, pool_size: int = 5) -> AsyncEngine:
    """asyncpg parses `database_url`, so it takes libpq's parameters, such as `sslmode`."""
    return create_async_engine(
        "postgresql+asyncpg://",
        pool_size=pool_size,
        max_overflow=0,
        # Statement parameters hold meal text and weights, which must not reach the logs.
        hide_parameters=True,
        connect_args={
            "dsn": database_url,
            "server_settings": {"timezone": "UTC"},
            "timeout": CONNECT_TIMEOUT_SECONDS,
        },
    )
