from datetime import UTC, datetime, timedelta
from urllib.parse import parse_qs

import httpx
import jwt
import pytest
import time_machine

from app.integrations.google_auth import ServiceAccountAuth
from tests.mocks.google import ACCOUNT_KEY, create_service_account


@pytest.fixture
def send_request(mock_server, vendor_client):
    auth = ServiceAccountAuth(create_service_account(mock_server), "example-scope")
    mock_server.set_response("GET", "/resource")
    return lambda: vendor_client.get(f"{mock_server.url}/resource", auth=auth)


async def test_signed_assertion_is_exchanged_for_a_bearer_token(mock_server, send_request):
    await send_request()
    grant_request, resource_request = mock_server.requests
    form = parse_qs(grant_request.body.decode())
    claims = jwt.decode(
        form["assertion"][0],
        jwt.Key.load(ACCOUNT_KEY.public_key(), "RS256"),
        audience=f"{mock_server.url}/token",
        issuer="server@example.com",
    )
    assert form["grant_type"] == ["urn:ietf:params:oauth:grant-type:jwt-bearer"]
    assert claims["scope"] == "example-scope"
    assert resource_request.headers["Authorization"] == "Bearer access-token"


@pytest.mark.parametrize(("elapsed_minutes", "expected_grant_count"), [(50, 1), (58, 2)])
async def test_token_is_cached_until_shortly_before_it_expires(
    mock_server, send_request, elapsed_minutes, expected_grant_count
):
    await send_request()
    with time_machine.travel(datetime.now(UTC) + timedelta(minutes=elapsed_minutes)):
        await send_request()
    assert len(mock_server.get_requests("/token")) == expected_grant_count


async def test_rejected_token_is_replaced_on_the_next_request(mock_server, send_request):
    mock_server.set_response("GET", "/resource", status_code=401)
    await send_request()
    await send_request()
    assert len(mock_server.get_requests("/token")) == 2


async def test_refused_grant_raises(mock_server, send_request):
    mock_server.set_response("POST", "/token", {"error": "invalid_grant"}, 400)
    with pytest.raises(httpx.HTTPStatusError):
        await send_request()
