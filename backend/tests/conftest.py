"""Fixtures for local mocks of Apple's and Google's servers."""

from threading import Thread

import httpx
import pytest

from tests.mocks.apple import MockAppStore
from tests.mocks.google import MockGooglePlay
from tests.mocks.server import MockServer


@pytest.fixture
def mock_server():
    with MockServer() as server:
        Thread(target=server.serve_forever, kwargs={"poll_interval": 0.005}, daemon=True).start()
        yield server
        server.shutdown()


@pytest.fixture(scope="session")
async def vendor_client():
    async with httpx.AsyncClient(trust_env=False) as client:
        yield client


@pytest.fixture
def app_store(mock_server, vendor_client):
    return MockAppStore(mock_server, vendor_client)


@pytest.fixture
def google_play(mock_server, vendor_client):
    return MockGooglePlay(mock_server, vendor_client)
