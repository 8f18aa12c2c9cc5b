import asyncio
import json

import asyncpg
import pytest
from sqlalchemy import make_url
from websockets.asyncio.client import connect
from websockets.exceptions import ConnectionClosed

from tests.faults.processes import wait_until
from tests.support.account import build_weight, receive_event

TRY_AGAIN_LATER_CLOSE_CODE = 1013


async def test_requests_during_an_outage_are_answered_with_503(account, postgres):
    await postgres.stop()

    # The first request finds a dead pooled connection, and the second cannot connect.
    responses = [await account.post("/weights", json=build_weight()) for _ in range(2)]

    assert [response.status_code for response in responses] == [503, 503]
    assert responses[0].json()["code"] == "unavailable"


async def test_refused_connections_are_answered_with_503(account, postgres, settings):
    database_name = make_url(settings.database_url).database
    connection = await asyncpg.connect(postgres.url)
    await connection.execute(f"ALTER DATABASE {database_name} ALLOW_CONNECTIONS false")
    await connection.execute(
        "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity WHERE datname = $1",
        database_name,
    )

    responses = [await account.get("/me") for _ in range(2)]

    await connection.execute(f"ALTER DATABASE {database_name} ALLOW_CONNECTIONS true")
    await connection.close()
    assert [response.status_code for response in responses] == [503, 503]


async def test_writes_retried_across_a_restart_are_stored_once(account, postgres):
    weights = [build_weight() for _ in range(20)]
    status_codes = set()

    async def post_until_stored(weight):
        async def post_weight():
            response = await account.post("/weights", json=weight)
            status_codes.add(response.status_code)
            return response.is_success

        await wait_until(post_weight)

    writes = [asyncio.create_task(post_until_stored(weight)) for weight in weights]
    await asyncio.wait(writes, return_when=asyncio.FIRST_COMPLETED)
    await postgres.stop()
    await postgres.start()
    await asyncio.gather(*writes)

    stored_weights = (await account.call("GET", "/sync"))["weights"]
    assert sorted(row["id"] for row in stored_weights) == sorted(row["id"] for row in weights)
    assert status_codes <= {200, 503}


async def test_estimate_interrupted_by_a_restart_finishes(
    postgres, block_estimate, wait_for_estimate
):
    async with block_estimate() as meal:
        await postgres.stop()

    await postgres.start()

    assert (await wait_for_estimate(meal))["status"] == "ready"


async def test_websocket_opened_during_an_outage_is_told_to_retry(account, base_url, postgres):
    await postgres.stop()

    async with connect(f"{base_url.replace('http', 'ws')}/events", proxy=None) as socket:
        await socket.send(json.dumps({"token": account.token}))
        with pytest.raises(ConnectionClosed) as closed:
            await receive_event(socket)

    assert closed.value.rcvd.code == TRY_AGAIN_LATER_CLOSE_CODE
