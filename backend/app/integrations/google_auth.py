"""OAuth 2.0 access tokens for a Google service account (the JWT bearer grant of RFC 7523)."""

import time
from collections.abc import AsyncGenerator

import httpx
import jwt
from pydantic import BaseModel, ConfigDict, SecretStr

ASSERTION_LIFETIME_SECONDS = 3600
REFRESH_MARGIN_SECONDS = 300


class ServiceAccount(BaseModel):
    """The fields of a service account's JSON key file."""

    model_config = ConfigDict(hide_input_in_errors=True)

    project_id: str
    client_email: str
    private_key: SecretStr
    token_uri: str


class ServiceAccountAuth(httpx.Auth):
    """Adds a cached access token to each request. A refused grant raises HTTPStatusError."""

    def __init__(self, account: ServiceAccount, scope: str) -> None:
        self._account = account
        self._signing_key = jwt.Key.load(account.private_key.get_secret_value(), "RS256")
        self._scope = scope
        self._access_token = ""
        self._refresh_at = 0.0

    async def async_auth_flow(
        self, request: httpx.Request
    ) -> AsyncGenerator[httpx.Request, httpx.Response]:
        if time.time() >= self._refresh_at:
            token_request = self._build_token_request()
            token_request.extensions["timeout"] = request.extensions["timeout"]
            token_response = yield token_request
            await token_response.aread()
            grant = token_response.raise_for_status().json()
            self._access_token = grant["access_token"]
            self._refresh_at = time.time() + grant["expires_in"] - REFRESH_MARGIN_SECONDS
        request.headers["Authorization"] = f"Bearer {self._access_token}"
        response = yield request
        if response.status_code == httpx.codes.UNAUTHORIZED:
            self._refresh_at = 0.0

    def _build_token_request(self) -> httpx.Request:
        issued_at = int(time.time())
        claims = {
            "iss": self._account.client_email,
            "scope": self._scope,
            "aud": self._account.token_uri,
            "iat": issued_at,
            "exp": issued_at + ASSERTION_LIFETIME_SECONDS,
        }
        form = {
            "grant_type": "urn:ietf:params:oauth:grant-type:jwt-bearer",
            "assertion": jwt.encode(claims, self._signing_key),
        }
        return httpx.Request("POST", self._account.token_uri, data=form)
