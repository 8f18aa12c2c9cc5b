from unittest.mock import Mock
from uuid import UUID, uuid4

import pytest

from app.estimator.photo import PhotoEstimator
from app.estimator.text import estimate_text
from app.estimator.types import NoFoodFoundError
from app.integrations.push import PushError, PushMessage, PushResult
from app.services.push import ESTIMATE_TEXTS, send_push
from tests.support.account import Account

MESSAGE = PushMessage("Text", uuid4())


@pytest.fixture
def estimate_photo(monkeypatch):
    """A stub, so that these tests do not depend on what the model recognizes."""
    stub = Mock(return_value=estimate_text("an apple"))
    monkeypatch.setattr(PhotoEstimator, "estimate", stub)
    return stub


async def test_ready_photo_estimate_sends_a_push(account, push_sender, estimate_photo, log_photo):
    token = await account.register_push_token()
    meal = await log_photo(account)
    expected_message = PushMessage("Your meal estimate is ready", UUID(meal["id"]))
    assert push_sender.deliveries == [(token, expected_message)]


async def test_failed_photo_estimate_says_so(account, push_sender, estimate_photo, log_photo):
    await account.register_push_token()
    estimate_photo.side_effect = NoFoodFoundError
    await log_photo(account)
    assert [message.text for _, message in push_sender.deliveries] == [ESTIMATE_TEXTS["failed"]]


async def test_text_estimate_sends_no_push(account, push_sender, log_meal):
    await account.register_push_token()
    await log_meal(account)
    assert push_sender.deliveries == []


async def test_push_failure_does_not_fail_the_estimate(
    account, push_sender, estimate_photo, log_photo
):
    await account.register_push_token()
    push_sender.result = PushError("APNs is unreachable")
    assert (await log_photo(account))["status"] == "ready"
    assert len(push_sender.deliveries) == 1


@pytest.mark.parametrize(
    ("result", "expected_attempt_count"), [(PushResult.DEAD_TOKEN, 1), (PushError("Timeout"), 2)]
)
async def test_only_a_dead_token_is_dropped(
    account, runtime, push_sender, result, expected_attempt_count
):
    await account.register_push_token()
    push_sender.result = result
    await send_push(runtime, account.id, MESSAGE)
    await send_push(runtime, account.id, MESSAGE)
    assert len(push_sender.deliveries) == expected_attempt_count


async def test_signing_out_detaches_only_that_device(
    account, client, base_url, runtime, push_sender
):
    session = (await client.post("/dev/sign-in", json={"email": account.email})).json()
    async with Account(base_url, session) as second_device:
        second_token = await second_device.register_push_token()
    await account.register_push_token()
    await account.call("DELETE", "/auth/session")
    await send_push(runtime, account.id, MESSAGE)
    assert push_sender.deliveries == [(second_token, MESSAGE)]


async def test_token_moves_to_the_account_that_registers_it(
    account, create_account, runtime, push_sender
):
    token = await account.register_push_token()
    await (await create_account()).register_push_token(token)
    await send_push(runtime, account.id, MESSAGE)
    assert push_sender.deliveries == []


async def test_new_token_replaces_the_previous_one(account, runtime, push_sender):
    await account.register_push_token()
    new_token = await account.register_push_token()
    await send_push(runtime, account.id, MESSAGE)
    assert push_sender.deliveries == [(new_token, MESSAGE)]


@pytest.mark.parametrize("token", ["", "../device", "a" * 1025])
async def test_malformed_token_is_rejected(account, token):
    response = await account.put("/push-token", json={"platform": "ios", "token": token})
    assert response.status_code == 422
