"""The API fixtures, on a private PostgreSQL and Redis and with the worker in its own process."""

import os
import shutil
from contextlib import asynccontextmanager
from unittest.mock import patch

import asyncpg
import pytest

from dev import environment
from tests.api.conftest import account, app, base_url, client, create_account, db, runtime
from tests.faults.processes import PostgresServer, RedisServer, WorkerProcess, wait_until
from tests.support.account import build_text_meal

__all__ = ["account", "app", "base_url", "client", "create_account", "db", "runtime"]

NAME_SUFFIX = f"_faults_{os.getpid()}"


@pytest.fixture(scope="session")
async def postgres():
    server = PostgresServer()
    await server.start()
    yield server
    await server.stop()
    shutil.rmtree(server.directory)


@pytest.fixture(scope="session")
async def redis(tmp_path_factory):
    server = RedisServer(tmp_path_factory.mktemp("redis"))
    await server.start()
    yield server
    await server.stop()


@pytest.fixture(scope="session")
def service_urls(postgres, redis):
    return {"DATABASE_URL": postgres.url, "REDIS_URL": redis.url}


@pytest.fixture(scope="session")
async def settings(service_urls):
    with patch.dict(os.environ, service_urls):
        settings = await environment.create_settings(NAME_SUFFIX)
    await environment.prepare_database(settings)
    yield settings
    shutil.rmtree(settings.media_directory, ignore_errors=True)


@pytest.fixture(scope="session")
async def worker(settings, service_urls):
    process = WorkerProcess(NAME_SUFFIX, service_urls)
    await process.start()
    yield process
    await process.stop()


@pytest.fixture(autouse=True)
async def restore_processes(postgres, redis, worker, client):
    """Each test begins with a healthy deployment, whatever the previous test stopped."""
    for process in (postgres, redis, worker):
        await process.start()

    async def is_healthy():
        return (await client.get("/health")).is_success

    await wait_until(is_healthy)


@pytest.fixture
def wait_for_estimate(account):
    """Returns the meal once it has left `estimating`."""

    async def wait(meal):
        async def find_estimated_meal():
            response = await account.get("/meals", params={"date": meal["localDate"]})
            meals = response.json() if response.is_success else []
            finished_meals = {row["id"]: row for row in meals if row["status"] != "estimating"}
            return finished_meals.get(meal["id"])

        return await wait_until(find_estimated_meal)

    return wait


@pytest.fixture
def block_estimate(account, settings):
    """Yields a new meal whose job has started and waits for a table lock."""

    @asynccontextmanager
    async def block():
        connection = await asyncpg.connect(settings.database_url)
        try:
            await connection.execute("BEGIN; LOCK TABLE corrections")
            meal = await account.call("POST", "/meals", build_text_meal())
            await wait_until(
                lambda: connection.fetchval("SELECT count(*) FROM pg_locks WHERE NOT granted")
            )
            yield meal
        finally:
            connection.terminate()

    return block
