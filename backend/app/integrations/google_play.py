"""Google Play subscriptions, through the Play Developer API. The purchase id is the token."""

import re
from datetime import UTC, datetime
from uuid import UUID

import httpx
from pydantic import AliasChoices, AliasPath, AwareDatetime, Field, ValidationError

from app.integrations.google_auth import ServiceAccount, ServiceAccountAuth
from app.integrations.purchases import (
    PRODUCT_IDS,
    InvalidPurchaseError,
    StoreUnavailableError,
    VerifiedPurchase,
)
from app.integrations.vendor_model import VendorModel

API_URL = "https://androidpublisher.googleapis.com"
SCOPE = "https://www.googleapis.com/auth/androidpublisher"

# A token becomes a URL path segment, so it must not contain a separator or be a dot segment.
TOKEN_PATTERN = re.compile(r"[\w-][\w.-]{1,2000}", re.ASCII)
# 400 and 404: malformed, unknown or another app's token. 410: expired over 60 days ago.
INVALID_TOKEN_STATUS_CODES = frozenset({400, 404, 410})
# A cancelled subscription does not renew, and stays usable until its expiry time.
ENTITLED_STATES = frozenset(
    {
        "SUBSCRIPTION_STATE_ACTIVE",
        "SUBSCRIPTION_STATE_IN_GRACE_PERIOD",
        "SUBSCRIPTION_STATE_CANCELED",
    }
)


class _LineItem(VendorModel):
    product_id: str
    expiry_time: AwareDatetime | None = None


class _AccountIdentifiers(VendorModel):
    obfuscated_external_account_id: UUID | None = None


class _Subscription(VendorModel):
    subscription_state: str
    acknowledgement_state: str
    line_items: list[_LineItem]
    # A resubscription made in the Play Store names the account of the expired subscription.
    account: _AccountIdentifiers = Field(
        default_factory=_AccountIdentifiers,
        validation_alias=AliasChoices(
            "externalAccountIdentifiers",
            AliasPath("outOfAppPurchaseContext", "expiredExternalAccountIdentifiers"),
        ),
    )


class GooglePlayVerifier:
    def __init__(
        self,
        *,
        http_client: httpx.AsyncClient,
        package_name: str,
        service_account: ServiceAccount,
        api_url: str = API_URL,
    ) -> None:
        self._http_client = http_client
        self._auth = ServiceAccountAuth(service_account, SCOPE)
        self._base_url = f"{api_url}/androidpublisher/v3/applications/{package_name}/purchases"

    async def verify_receipt(self, receipt: str) -> VerifiedPurchase:
        if not TOKEN_PATTERN.fullmatch(receipt):
            raise InvalidPurchaseError("receipt is not a purchase token")
        return await self.fetch_purchase(receipt)

    async def fetch_purchase(self, purchase_id: str) -> VerifiedPurchase:
        response = await self._send_request("GET", f"subscriptionsv2/tokens/{purchase_id}")
        try:
            subscription = _Subscription.model_validate_json(response.content)
        except ValidationError as error:
            raise StoreUnavailableError(f"Unexpected Google Play response: {error}") from error
        items = [item for item in subscription.line_items if item.product_id in PRODUCT_IDS]
        if not items:
            raise InvalidPurchaseError("No line item has a known productId")

        now = datetime.now(UTC)
        expires_at, product_id = max((item.expiry_time or now, item.product_id) for item in items)
        is_entitled = subscription.subscription_state in ENTITLED_STATES
        is_unacknowledged = subscription.acknowledgement_state == "ACKNOWLEDGEMENT_STATE_PENDING"
        return VerifiedPurchase(
            purchase_id=purchase_id,
            product_id=product_id,
            account_id=subscription.account.obfuscated_external_account_id,
            expires_at=expires_at if is_entitled else min(expires_at, now),
            needs_acknowledgement=is_entitled and is_unacknowledged,
        )

    async def acknowledge_purchase(self, purchase: VerifiedPurchase) -> None:
        """Google refunds a purchase that is not acknowledged within three days."""
        path = f"subscriptions/{purchase.product_id}/tokens/{purchase.purchase_id}:acknowledge"
        await self._send_request("POST", path, body={})

    async def _send_request(
        self, method: str, path: str, body: dict[str, str] | None = None
    ) -> httpx.Response:
        # The errors omit httpx's messages, which contain the URL and therefore the token.
        try:
            response = await self._http_client.request(
                method, f"{self._base_url}/{path}", json=body, auth=self._auth
            )
        except httpx.HTTPError as error:
            raise StoreUnavailableError(f"Google Play: {type(error).__name__}") from error
        if response.status_code in INVALID_TOKEN_STATUS_CODES:
            raise InvalidPurchaseError(f"Google Play returned status {response.status_code}")
        if not response.is_success:
            raise StoreUnavailableError(f"Google Play returned status {response.status_code}")
        return response
