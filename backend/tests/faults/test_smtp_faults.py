import asyncio
from contextlib import asynccontextmanager
from dataclasses import replace

import httpx
import pytest

from app.integrations.mail import SmtpMailer
from app.main import create_app
from tests.support.server import serve_app


@pytest.fixture
def smtp_connections():
    return asyncio.Queue()


@pytest.fixture
def serve_with_stalled_smtp(runtime, smtp_connections):
    """Yields a client of an API with one database connection and an SMTP server that is silent."""

    @asynccontextmanager
    async def serve(timeout_seconds):
        server = await asyncio.start_server(
            lambda _, writer: smtp_connections.put_nowait(writer), "127.0.0.1"
        )
        port = server.sockets[0].getsockname()[1]
        mailer = SmtpMailer(
            "127.0.0.1", port, "none", "hello@example.com", timeout_seconds=timeout_seconds
        )
        app = create_app(
            runtime.settings.model_copy(update={"database_pool_size": 1}),
            replace(runtime.integrations, mailer=mailer),
        )
        async with serve_app(app) as url, httpx.AsyncClient(base_url=url, timeout=20) as client:
            yield client
        server.close()

    return serve


async def test_stalled_delivery_times_out_with_a_clear_error(account, serve_with_stalled_smtp):
    async with serve_with_stalled_smtp(timeout_seconds=0.2) as client:
        response = await client.post("/auth/request", json={"email": account.email})

    assert (response.status_code, response.json()["code"]) == (503, "mail_unavailable")


async def test_stalled_delivery_blocks_no_other_request(
    account, serve_with_stalled_smtp, smtp_connections
):
    async with serve_with_stalled_smtp(timeout_seconds=60) as client:
        sign_in = asyncio.create_task(client.post("/auth/request", json={"email": account.email}))
        smtp_connection = await asyncio.wait_for(smtp_connections.get(), 20)

        response = await client.get("/me", headers=account.headers)

        smtp_connection.close()
        await sign_in

    assert response.status_code == 200
