"""PostgreSQL engine construction."""

from sqlalchemy import make_url
from sqlalchemy.exc import DBAPIError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from sqlalchemy.ext.asyncio import AsyncEngine, create_async_engine

CONNECT_TIMEOUT_SECONDS = 5
STORAGE_ERRORS = (DBAPIError, PoolTimeoutError, OSError)
"""What an outage of PostgreSQL or of the media directory raises."""


def create_database_engine(database_url: str, pool_size: int = 5) -> AsyncEngine:
    return create_async_engine(
        make_url(database_url).set(drivername="postgresql+asyncpg"),
        pool_size=pool_size,
        max_overflow=0,
        # Statement parameters hold meal text and weights, which must not reach the logs.
        hide_parameters=True,
        connect_args={"server_settings": {"timezone": "UTC"}, "timeout": CONNECT_TIMEOUT_SECONDS},
    )
