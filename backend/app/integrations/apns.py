"""Apple Push Notification service, with token-based authentication."""

import time
from dataclasses import dataclass, field
from urllib.parse import quote

import httpx
import jwt

from app.integrations.push import MESSAGE_TTL_SECONDS, PushError, PushMessage, PushResult

PRODUCTION_URL = "https://api.push.apple.com"
SANDBOX_URL = "https://api.sandbox.push.apple.com"

# APNs refuses a provider token older than 60 minutes, and one replaced within 20 minutes.
PROVIDER_TOKEN_LIFETIME_SECONDS = 40 * 60
DEAD_TOKEN_REASONS = frozenset({"BadDeviceToken", "ExpiredToken", "Unregistered"})


@dataclass(kw_only=True)
class ApnsSender:
    # APNs accepts only HTTP/2, so the client needs http2=True.
    http_client: httpx.AsyncClient
    bundle_id: str
    team_id: str
    key_id: str
    signing_key: jwt.Key
    api_url: str = PRODUCTION_URL
    _provider_token: str = field(default="", init=False, repr=False)
    _issued_at: int = field(default=0, init=False)

    async def send_message(self, token: str, message: PushMessage) -> PushResult:
        headers = {
            "authorization": f"bearer {self._get_provider_token()}",
            "apns-topic": self.bundle_id,
            "apns-push-type": "alert",
            "apns-expiration": str(int(time.time()) + MESSAGE_TTL_SECONDS),
            "apns-collapse-id": str(message.meal_id),
        }
        payload = {
            "aps": {"alert": {"body": message.text}, "sound": "default"},
            # expo-notifications exposes the "body" key as the notification's data.
            "body": {"mealId": str(message.meal_id)},
        }
        try:
            response = await self.http_client.post(
                f"{self.api_url}/3/device/{quote(token, safe='')}", headers=headers, json=payload
            )
            if response.is_success:
                return PushResult.ACCEPTED
            reason = response.json().get("reason")
        except (httpx.HTTPError, ValueError) as error:
            raise PushError(f"APNs request failed: {type(error).__name__}") from error
        if reason in DEAD_TOKEN_REASONS:
            return PushResult.DEAD_TOKEN
        raise PushError(f"APNs returned status {response.status_code}, reason {reason}")

    def _get_provider_token(self) -> str:
        now = int(time.time())
        if now - self._issued_at >= PROVIDER_TOKEN_LIFETIME_SECONDS:
            self._provider_token = jwt.encode(
                {"iss": self.team_id, "iat": now},
                self.signing_key,
                headers={"kid": self.key_id},
            )
            self._issued_at = now
        return self._provider_token
