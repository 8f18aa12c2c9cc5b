"""The sweep's count of attempts. tests/faults covers recovery from real process failures."""

from datetime import timedelta
from unittest.mock import AsyncMock

import pytest

from app.services import estimate_sweep, estimation
from app.services.push import ESTIMATE_TEXTS
from tests.support.account import build_photo_meal, build_text_meal


@pytest.fixture
def run_sweep(runtime, monkeypatch):
    """Every pending estimate counts as stalled, and the second lost job fails it."""
    monkeypatch.setattr(estimate_sweep, "STALLED_AFTER", timedelta(0))
    monkeypatch.setattr(estimate_sweep, "MAX_SWEEP_COUNT", 1)
    return lambda: estimate_sweep.sweep_stalled_estimates(runtime)


async def test_meal_that_waits_in_a_backlog_does_not_fail(account, run_sweep, run_jobs):
    meal = await account.call("POST", "/meals", build_text_meal())

    for _ in range(3):
        await run_sweep()
    await run_jobs()

    assert (await account.get_meal(meal))["status"] == "ready"


async def test_photo_that_the_sweep_fails_sends_a_push(
    account, run_sweep, run_jobs, push_sender, monkeypatch
):
    await account.register_push_token()
    monkeypatch.setattr(estimation, "estimate_meal", AsyncMock())
    await account.call("POST", "/meals", build_photo_meal(await account.upload_photo()))

    for _ in range(2):
        await run_jobs()
        await run_sweep()
    await run_jobs()

    assert [message.text for _, message in push_sender.deliveries] == [ESTIMATE_TEXTS["failed"]]
