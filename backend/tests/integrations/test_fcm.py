from uuid import uuid4

import pytest

from app.integrations.fcm import FcmSender
from app.integrations.push import PushError, PushMessage, PushResult
from tests.mocks.google import create_service_account

SEND_PATH = "/v1/projects/forkful-project/messages:send"
MESSAGE = PushMessage("Your meal estimate is ready", uuid4())


def build_error(error_code):
    detail = {"@type": "type.googleapis.com/google.firebase.fcm.v1.FcmError"}
    return {"error": {"details": [{**detail, "errorCode": error_code}]}}


@pytest.fixture
def sender(mock_server, vendor_client):
    return FcmSender(
        http_client=vendor_client,
        service_account=create_service_account(mock_server),
        api_url=mock_server.url,
    )


async def test_notification_carries_the_text_and_meal_id(sender, mock_server):
    mock_server.set_response("POST", SEND_PATH, {"name": "projects/forkful-project/messages/1"})
    assert await sender.send_message("device-token", MESSAGE) is PushResult.ACCEPTED
    message = mock_server.get_requests(SEND_PATH)[0].parse_json()["message"]
    assert message["token"] == "device-token"
    assert message["notification"] == {"body": MESSAGE.text}
    assert message["data"] == {"mealId": str(MESSAGE.meal_id)}


async def test_unregistered_token_is_reported_dead(sender, mock_server):
    mock_server.set_response("POST", SEND_PATH, build_error("UNREGISTERED"), 404)
    assert await sender.send_message("device-token", MESSAGE) is PushResult.DEAD_TOKEN


@pytest.mark.parametrize(
    ("status_code", "payload"),
    [
        (404, {"error": {"status": "NOT_FOUND"}}),
        (403, build_error("SENDER_ID_MISMATCH")),
        (429, build_error("QUOTA_EXCEEDED")),
        (502, b"<html>"),
    ],
)
async def test_other_failure_raises(sender, mock_server, status_code, payload):
    mock_server.set_response("POST", SEND_PATH, payload, status_code)
    with pytest.raises(PushError):
        await sender.send_message("device-token", MESSAGE)
