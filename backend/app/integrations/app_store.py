"""App Store subscriptions.

A signed transaction or notification only identifies a subscription. Its state always comes from
the App Store Server API, so a replayed or reordered message cannot undo a refund.
"""

import time
from collections.abc import Mapping
from dataclasses import dataclass, field
from datetime import UTC, datetime
from enum import IntEnum
from typing import Literal, TypeVar
from uuid import UUID

import httpx
import jwt
from pydantic import AwareDatetime, ValidationError

from app.integrations.app_store_signature import APPLE_ROOT_FINGERPRINT, decode_signed_payload
from app.integrations.purchases import (
    PRODUCT_IDS,
    InvalidPurchaseError,
    StoreUnavailableError,
    VerifiedPurchase,
)
from app.integrations.vendor_model import VendorModel

API_URLS = {
    "Production": "https://api.storekit.apple.com",
    "Sandbox": "https://api.storekit-sandbox.apple.com",
}
API_TOKEN_LIFETIME_SECONDS = 300

PayloadT = TypeVar("PayloadT", bound=VendorModel)


class _Status(IntEnum):
    ACTIVE = 1
    BILLING_GRACE_PERIOD = 4


class _Transaction(VendorModel):
    bundle_id: str
    # App Review and TestFlight purchase in Sandbox. Apple signs no other environment.
    environment: Literal["Production", "Sandbox"]
    original_transaction_id: str
    product_id: str
    expires_date: AwareDatetime
    revocation_date: AwareDatetime | None = None
    app_account_token: UUID | None = None

    @property
    def purchase_id(self) -> str:
        return f"{self.environment}:{self.original_transaction_id}"


class _RenewalInfo(VendorModel):
    grace_period_expires_date: AwareDatetime | None = None


class _NotificationData(VendorModel):
    signed_transaction_info: str | None = None


class _Notification(VendorModel):
    data: _NotificationData | None = None


class _LastTransaction(VendorModel):
    original_transaction_id: str
    status: int
    signed_transaction_info: str
    signed_renewal_info: str


class _SubscriptionGroup(VendorModel):
    last_transactions: list[_LastTransaction]


class _StatusResponse(VendorModel):
    data: list[_SubscriptionGroup]


@dataclass(frozen=True, kw_only=True)
class AppStoreVerifier:
    http_client: httpx.AsyncClient
    bundle_id: str
    # The In-App Purchase key from App Store Connect, loaded for ES256.
    issuer_id: str
    key_id: str
    signing_key: jwt.Key
    root_fingerprint: str = APPLE_ROOT_FINGERPRINT
    api_urls: Mapping[str, str] = field(default_factory=API_URLS.copy)

    async def verify_receipt(self, receipt: str) -> VerifiedPurchase:
        return await self.fetch_purchase(self._decode_transaction(receipt).purchase_id)

    async def verify_notification(self, signed_payload: str) -> VerifiedPurchase | None:
        data = self._decode_payload(signed_payload, _Notification).data
        if data is None or data.signed_transaction_info is None:
            return None
        return await self.verify_receipt(data.signed_transaction_info)

    async def fetch_purchase(self, purchase_id: str) -> VerifiedPurchase:
        latest = await self._fetch_last_transaction(purchase_id)
        transaction = self._decode_transaction(latest.signed_transaction_info)
        return VerifiedPurchase(
            purchase_id=transaction.purchase_id,
            product_id=transaction.product_id,
            account_id=transaction.app_account_token,
            expires_at=self._compute_expiry(latest, transaction),
        )

    async def acknowledge_purchase(self, purchase: VerifiedPurchase) -> None:
        """The App Store has no server-side acknowledgement: the device finishes transactions."""

    def _compute_expiry(self, latest: _LastTransaction, transaction: _Transaction) -> datetime:
        if transaction.revocation_date is not None:
            return min(transaction.revocation_date, transaction.expires_date)
        if latest.status == _Status.ACTIVE:
            return transaction.expires_date
        if latest.status == _Status.BILLING_GRACE_PERIOD:
            renewal = self._decode_payload(latest.signed_renewal_info, _RenewalInfo)
            return renewal.grace_period_expires_date or transaction.expires_date
        return min(transaction.expires_date, datetime.now(UTC))

    async def _fetch_last_transaction(self, purchase_id: str) -> _LastTransaction:
        environment, transaction_id = purchase_id.split(":")
        try:
            response = await self.http_client.get(
                f"{self.api_urls[environment]}/inApps/v1/subscriptions/{transaction_id}",
                headers={"Authorization": f"Bearer {self._create_api_token()}"},
            )
            # Apple signed this identifier, so even a 404 is treated as temporary.
            statuses = _StatusResponse.model_validate_json(response.raise_for_status().content)
        except (httpx.HTTPError, ValidationError) as error:
            raise StoreUnavailableError(f"App Store Server API: {error!r}") from error
        for group in statuses.data:
            for latest in group.last_transactions:
                if latest.original_transaction_id == transaction_id:
                    return latest
        raise InvalidPurchaseError(f"No subscription has originalTransactionId {transaction_id}")

    def _create_api_token(self) -> str:
        issued_at = int(time.time())
        claims = {
            "iss": self.issuer_id,
            "iat": issued_at,
            "exp": issued_at + API_TOKEN_LIFETIME_SECONDS,
            "aud": "appstoreconnect-v1",
            "bid": self.bundle_id,
        }
        return jwt.encode(claims, self.signing_key, headers={"kid": self.key_id})

    def _decode_transaction(self, token: str) -> _Transaction:
        transaction = self._decode_payload(token, _Transaction)
        if transaction.bundle_id != self.bundle_id:
            raise InvalidPurchaseError(f"Unexpected bundleId {transaction.bundle_id}")
        if transaction.product_id not in PRODUCT_IDS:
            raise InvalidPurchaseError(f"Unexpected productId {transaction.product_id}")
        return transaction

    def _decode_payload(self, token: str, model: type[PayloadT]) -> PayloadT:
        try:
            return model.model_validate(decode_signed_payload(token, self.root_fingerprint))
        except ValidationError as error:
            raise InvalidPurchaseError(f"Unexpected payload: {error}") from error
