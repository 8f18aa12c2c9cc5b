"""Fixtures for tests of the real API on PostgreSQL and Redis. Each test makes its own accounts."""

import logging
import os
from contextlib import AsyncExitStack
from datetime import UTC, datetime

import httpx
import pytest
import time_machine

from app import worker
from app.core.clock import get_current_time
from app.core.logging import configure_logging
from app.estimator.photo import PhotoEstimator
from app.integrations.push import PushPlatform
from dev import environment
from dev.application import create_development_app
from tests.support.account import Account, build_photo_meal, build_text_meal
from tests.support.circle import create_friends
from tests.support.push import RecordingSender
from tests.support.server import serve_app

CLOCK_OFFSET = datetime(2030, 6, 12, 9, tzinfo=UTC) - get_current_time()


@pytest.fixture(autouse=True)
def shift_clock():
    """Every run starts on the same morning, so that no test crosses midnight UTC."""
    with time_machine.travel(get_current_time() + CLOCK_OFFSET):
        yield


@pytest.fixture(scope="session")
async def settings():
    configure_logging(logging.WARNING)
    settings = await environment.create_settings(f"_test_{os.getpid()}")
    await environment.prepare_database(settings)
    yield settings
    await environment.drop_stored_data(settings)


@pytest.fixture(scope="session")
def app(settings):
    return create_development_app(settings)


@pytest.fixture(scope="session")
async def base_url(app):
    async with serve_app(app) as url:
        yield url


@pytest.fixture(scope="session")
def runtime(app, base_url):
    return app.state.runtime


@pytest.fixture
async def db(runtime):
    async with runtime.create_session() as session:
        yield session


@pytest.fixture(scope="session")
async def client(base_url):
    """A client without a token."""
    async with httpx.AsyncClient(base_url=base_url, timeout=30) as client:
        yield client


@pytest.fixture
async def create_account(client, base_url):
    """Takes the fields of `dev.accounts.AccountOptions`; the default is an adult subscriber."""
    async with AsyncExitStack() as open_clients:

        async def create(**options):
            response = await client.post("/dev/accounts", json=options)
            account = Account(base_url, response.raise_for_status().json())
            return await open_clients.enter_async_context(account)

        yield create


@pytest.fixture
async def account(create_account):
    return await create_account()


@pytest.fixture
async def friends(create_account):
    return await create_friends(create_account)


@pytest.fixture
def push_sender(runtime, monkeypatch):
    sender = RecordingSender()
    monkeypatch.setitem(runtime.integrations.push_senders, PushPlatform.IOS, sender)
    return sender


@pytest.fixture(scope="session")
def run_jobs(runtime):
    """Runs the real worker until the given queues are empty. No job runs otherwise."""
    photo_estimator = PhotoEstimator()

    async def run(queue_names=("photos", "default")):
        for queue_name in queue_names:
            queue_worker = worker.create_queue_worker(
                queue_name, {"runtime": runtime, "photo_estimator": photo_estimator}
            )
            queue_worker.burst = True
            await queue_worker.run_check()
            await queue_worker.close()

    return run


@pytest.fixture
def log_meal(run_jobs):
    """Creates a typed meal and returns it once estimated."""

    async def log(account, text="two eggs and toast", **overrides):
        meal = await account.call("POST", "/meals", build_text_meal(text, **overrides))
        await run_jobs()
        return await account.get_meal(meal)

    return log


@pytest.fixture
def log_photo(run_jobs):
    """Creates a photo meal and returns it once estimated."""

    async def log(account, image_bytes=None, **overrides):
        body = build_photo_meal(await account.upload_photo(image_bytes), **overrides)
        meal = await account.call("POST", "/meals", body)
        await run_jobs()
        return await account.get_meal(meal)

    return log
