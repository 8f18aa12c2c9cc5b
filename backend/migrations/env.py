"""Runs migrations against `DATABASE_URL`, or against the URL that a caller passes in."""

import asyncio

from alembic import context
from sqlalchemy import Connection

from app.core.database import create_database_engine
from app.core.settings import DatabaseSettings
from app.models import Base


def apply_migrations(connection: Connection) -> None:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()


async def migrate_database(database_url: str) -> None:
    engine = create_database_engine(database_url)
    async with engine.connect() as connection:
        await connection.run_sync(apply_migrations)
    await engine.dispose()


asyncio.run(
    migrate_database(
        context.config.attributes.get("database_url") or DatabaseSettings().database_url
    )
)
