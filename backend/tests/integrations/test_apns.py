from datetime import UTC, datetime, timedelta
from uuid import uuid4

import jwt
import pytest
import time_machine

from app.integrations.apns import ApnsSender
from app.integrations.push import PushError, PushMessage, PushResult
from tests.mocks.apple import BUNDLE_ID, generate_key

SIGNING_KEY = generate_key()
TOKEN = "ab" * 32
DEVICE_PATH = f"/3/device/{TOKEN}"
MESSAGE = PushMessage("Your meal estimate is ready", uuid4())


@pytest.fixture
def sender(mock_server, vendor_client):
    mock_server.set_response("POST", DEVICE_PATH)
    return ApnsSender(
        http_client=vendor_client,
        bundle_id=BUNDLE_ID,
        team_id="TEAM123456",
        key_id="KEY1234567",
        signing_key=jwt.Key.load(SIGNING_KEY, "ES256"),
        api_url=mock_server.url,
    )


async def test_alert_carries_the_text_and_meal_id(sender, mock_server):
    assert await sender.send_message(TOKEN, MESSAGE) is PushResult.ACCEPTED
    [request] = mock_server.requests
    assert request.headers["apns-topic"] == BUNDLE_ID
    assert request.headers["apns-push-type"] == "alert"
    assert request.parse_json() == {
        "aps": {"alert": {"body": MESSAGE.text}, "sound": "default"},
        "body": {"mealId": str(MESSAGE.meal_id)},
    }


async def test_provider_token_is_signed_with_the_team_key(sender, mock_server):
    await sender.send_message(TOKEN, MESSAGE)
    token = mock_server.requests[0].headers["authorization"].removeprefix("bearer ")
    public_key = jwt.Key.load(SIGNING_KEY.public_key(), "ES256")
    decoded = jwt.decode_complete(token, public_key, issuer="TEAM123456")
    assert decoded["header"]["kid"] == "KEY1234567"


@pytest.mark.parametrize(("elapsed_minutes", "expected_token_count"), [(20, 1), (59, 2)])
async def test_provider_token_is_replaced_between_20_and_60_minutes(
    sender, mock_server, elapsed_minutes, expected_token_count
):
    await sender.send_message(TOKEN, MESSAGE)
    with time_machine.travel(datetime.now(UTC) + timedelta(minutes=elapsed_minutes)):
        await sender.send_message(TOKEN, MESSAGE)
    tokens = {request.headers["authorization"] for request in mock_server.requests}
    assert len(tokens) == expected_token_count


@pytest.mark.parametrize(
    ("status_code", "reason"),
    [(410, "Unregistered"), (410, "ExpiredToken"), (400, "BadDeviceToken")],
)
async def test_dead_token_is_reported(sender, mock_server, status_code, reason):
    mock_server.set_response("POST", DEVICE_PATH, {"reason": reason}, status_code)
    assert await sender.send_message(TOKEN, MESSAGE) is PushResult.DEAD_TOKEN


@pytest.mark.parametrize(
    ("status_code", "payload"),
    [(403, {"reason": "InvalidProviderToken"}), (400, {"reason": "BadTopic"}), (502, b"<html>")],
)
async def test_other_failure_raises(sender, mock_server, status_code, payload):
    mock_server.set_response("POST", DEVICE_PATH, payload, status_code)
    with pytest.raises(PushError):
        await sender.send_message(TOKEN, MESSAGE)


async def test_dropped_connection_raises(sender, mock_server):
    mock_server.drop_connections("POST", DEVICE_PATH)
    with pytest.raises(PushError):
        await sender.send_message(TOKEN, MESSAGE)
