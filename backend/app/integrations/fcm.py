"""Firebase Cloud Messaging, through its HTTP v1 API."""

import httpx
from pydantic import AliasPath, Field, ValidationError

from app.integrations.google_auth import ServiceAccount, ServiceAccountAuth
from app.integrations.push import MESSAGE_TTL_SECONDS, PushError, PushMessage, PushResult
from app.integrations.vendor_model import VendorModel

API_URL = "https://fcm.googleapis.com"
SCOPE = "https://www.googleapis.com/auth/firebase.messaging"
# The app creates this notification channel before it registers.
CHANNEL_ID = "estimates"


class _ErrorDetail(VendorModel):
    error_code: str | None = None


class _ErrorResponse(VendorModel):
    details: list[_ErrorDetail] = Field(default=[], validation_alias=AliasPath("error", "details"))


class FcmSender:
    def __init__(
        self,
        *,
        http_client: httpx.AsyncClient,
        service_account: ServiceAccount,
        api_url: str = API_URL,
    ) -> None:
        self._http_client = http_client
        self._auth = ServiceAccountAuth(service_account, SCOPE)
        self._send_url = f"{api_url}/v1/projects/{service_account.project_id}/messages:send"

    async def send_message(self, token: str, message: PushMessage) -> PushResult:
        payload = {
            "token": token,
            "notification": {"body": message.text},
            "data": {"mealId": str(message.meal_id)},
            "android": {
                "priority": "HIGH",
                "ttl": f"{MESSAGE_TTL_SECONDS}s",
                "notification": {"channelId": CHANNEL_ID, "tag": str(message.meal_id)},
            },
        }
        try:
            response = await self._http_client.post(
                self._send_url, json={"message": payload}, auth=self._auth
            )
            if response.is_success:
                return PushResult.ACCEPTED
            details = _ErrorResponse.model_validate_json(response.content).details
        except (httpx.HTTPError, ValidationError) as error:
            raise PushError(f"FCM request failed: {type(error).__name__}") from error
        # A bare 404 can also mean a wrong project id, which says nothing about the token.
        error_codes = [detail.error_code for detail in details if detail.error_code]
        if "UNREGISTERED" in error_codes:
            return PushResult.DEAD_TOKEN
        raise PushError(f"FCM returned status {response.status_code}, errorCode {error_codes}")
