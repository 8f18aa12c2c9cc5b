from unittest.mock import Mock
from uuid import UUID, uuid4

import pytest

from app.estimator.photo import PhotoEstimator
from app.estimator.text import estimate_text
from app.estimator.types import NoFoodFoundError
from app.integrations.push import PushError, PushMessage, PushPlatform, PushResult
from app.services.push import ESTIMATE_TEXTS, send_push
from tests.support.account import Account, build_photo_meal

MESSAGE = PushMessage("Text", uuid4())


class RecordingSender:
    def __init__(self):
        self.deliveries = []
        self.result = PushResult.ACCEPTED

    async def send_message(self, token, message):
        self.deliveries.append((token, message))
        if isinstance(self.result, Exception):
            raise self.result
        return self.result


@pytest.fixture
def sender(runtime, monkeypatch):
    sender = RecordingSender()
    monkeypatch.setitem(runtime.integrations.push_senders, PushPlatform.IOS, sender)
    return sender


@pytest.fixture
def log_photo(run_jobs, monkeypatch):
    """The estimator is stubbed, so that these tests do not depend on what the model recognizes."""

    async def log(account, error=None):
        estimate = Mock(return_value=estimate_text("an apple"), side_effect=error)
        monkeypatch.setattr(PhotoEstimator, "estimate", estimate)
        meal = await account.call("POST", "/meals", build_photo_meal(await account.upload_photo()))
        await run_jobs(("photos", "default"))
        return await account.get_meal(meal)

    return log


async def register_token(account, token=None):
    token = token or uuid4().hex
    await account.call("PUT", "/push-token", {"platform": "ios", "token": token})
    return token


async def test_ready_photo_estimate_sends_a_push(account, sender, log_photo):
    token = await register_token(account)
    meal = await log_photo(account)
    expected_message = PushMessage("Your meal estimate is ready", UUID(meal["id"]))
    assert sender.deliveries == [(token, expected_message)]


async def test_failed_photo_estimate_says_so(account, sender, log_photo):
    await register_token(account)
    await log_photo(account, NoFoodFoundError)
    assert [message.text for _, message in sender.deliveries] == [ESTIMATE_TEXTS["failed"]]


async def test_text_estimate_sends_no_push(account, sender, log_meal):
    await register_token(account)
    await log_meal(account)
    assert sender.deliveries == []


async def test_push_failure_does_not_fail_the_estimate(account, sender, log_photo):
    await register_token(account)
    sender.result = PushError("APNs is unreachable")
    assert (await log_photo(account))["status"] == "ready"
    assert len(sender.deliveries) == 1


@pytest.mark.parametrize(
    ("result", "expected_attempt_count"), [(PushResult.DEAD_TOKEN, 1), (PushError("Timeout"), 2)]
)
async def test_only_a_dead_token_is_dropped(
    account, runtime, sender, result, expected_attempt_count
):
    await register_token(account)
    sender.result = result
    await send_push(runtime, account.id, MESSAGE)
    await send_push(runtime, account.id, MESSAGE)
    assert len(sender.deliveries) == expected_attempt_count


async def test_signing_out_detaches_only_that_device(account, client, base_url, runtime, sender):
    session = (await client.post("/dev/sign-in", json={"email": account.email})).json()
    async with Account(base_url, session) as second_device:
        second_token = await register_token(second_device)
    await register_token(account)
    await account.call("DELETE", "/auth/session")
    await send_push(runtime, account.id, MESSAGE)
    assert sender.deliveries == [(second_token, MESSAGE)]


async def test_token_moves_to_the_account_that_registers_it(
    account, create_account, runtime, sender
):
    await register_token(await create_account(), await register_token(account))
    await send_push(runtime, account.id, MESSAGE)
    assert sender.deliveries == []


async def test_new_token_replaces_the_previous_one(account, runtime, sender):
    await register_token(account)
    new_token = await register_token(account)
    await send_push(runtime, account.id, MESSAGE)
    assert sender.deliveries == [(new_token, MESSAGE)]


@pytest.mark.parametrize("token", ["", "../device", "a" * 1025])
async def test_malformed_token_is_rejected(account, token):
    response = await account.put("/push-token", json={"platform": "ios", "token": token})
    assert response.status_code == 422
