import asyncio
import signal

from redis.asyncio import Redis

from tests.faults.processes import wait_until
from tests.support.account import build_text_meal, build_weight, receive_event


async def test_meal_whose_job_was_flushed_is_estimated(account, redis, worker, wait_for_estimate):
    with worker.suspend():
        meal = await account.call("POST", "/meals", build_text_meal())
        async with Redis.from_url(redis.url) as connection:
            await connection.flushall()

    assert (await wait_for_estimate(meal))["status"] == "ready"


async def test_meals_logged_before_and_during_an_outage_are_estimated_after_it(
    account, redis, block_estimate, wait_for_estimate
):
    async with block_estimate() as earlier_meal:
        await redis.stop()
    later_meal = await account.call("POST", "/meals", build_text_meal())

    await redis.start()

    assert (await wait_for_estimate(earlier_meal))["status"] == "ready"
    assert (await wait_for_estimate(later_meal))["status"] == "ready"


async def test_worker_survives_a_disconnection_while_it_claims_a_job(
    account, redis, worker, wait_for_estimate
):
    async with Redis.from_url(redis.url) as connection:
        with worker.suspend():
            meal = await account.call("POST", "/meals", build_text_meal())
            # Paused writes block the worker's transaction after its WATCH.
            await connection.client_pause(10_000, all=False)

        async def is_transaction_blocked():
            return any("b" in client["flags"] for client in await connection.client_list())

        await wait_until(is_transaction_blocked)
        await connection.client_kill_filter(_type="normal")
        await connection.client_unpause()

    assert (await wait_for_estimate(meal))["status"] == "ready"


async def test_write_succeeds_while_redis_does_not_respond(account, redis):
    with redis.suspend():
        response = await account.post("/weights", json=build_weight())

    assert response.status_code == 200


async def test_sign_in_and_health_report_an_outage(client, account, redis):
    await redis.stop()

    responses = await asyncio.gather(
        client.post("/auth/request", json={"email": account.email}), client.get("/health")
    )

    assert [response.status_code for response in responses] == [503, 503]
    assert all("Redis" in response.json()["message"] for response in responses)


async def test_open_websocket_is_prompted_to_pull_after_an_outage(account, redis):
    async with account.open_events() as socket:
        await redis.stop()
        await account.call("POST", "/weights", build_weight())

        await redis.start()

        assert await receive_event(socket) == "sync"


async def test_worker_shuts_down_during_an_outage(redis, worker):
    await redis.stop()

    assert await worker.stop(signal.SIGTERM) == 0
