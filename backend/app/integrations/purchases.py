"""The interface to an app store's record of a subscription."""

from dataclasses import dataclass
from datetime import datetime
from enum import StrEnum
from typing import Protocol, runtime_checkable
from uuid import UUID

# The product identifiers in App Store Connect and the Play Console.
PRODUCT_IDS = frozenset({"forkful_pro_monthly", "forkful_pro_yearly"})


class Store(StrEnum):
    APP_STORE = "appStore"
    GOOGLE_PLAY = "googlePlay"


class InvalidPurchaseError(Exception):
    """The input is not a purchase of one of this app's products. A retry cannot succeed."""


class StoreUnavailableError(Exception):
    """The store gave no usable response. A retry can succeed."""


@dataclass(frozen=True)
class VerifiedPurchase:
    """A subscription's state, as the store reports it now."""

    # Constant across renewals and unique within the store.
    purchase_id: str
    product_id: str
    # The user id that the app passed to the store; None for a purchase made outside the app.
    account_id: UUID | None
    # The end of access, grace period included. In the past if unpaid, expired or refunded.
    expires_at: datetime
    needs_acknowledgement: bool = False


class PurchaseVerifier(Protocol):
    """Each method raises InvalidPurchaseError or StoreUnavailableError on failure."""

    async def verify_receipt(self, receipt: str) -> VerifiedPurchase:
        """Return the current state of the subscription that a device's `receipt` proves."""

    async def fetch_purchase(self, purchase_id: str) -> VerifiedPurchase:
        """Return the current state of a subscription that was verified before."""

    async def acknowledge_purchase(self, purchase: VerifiedPurchase) -> None:
        """Tell the store that `purchase` was delivered."""


@runtime_checkable
class NotificationVerifier(Protocol):
    """A store that also notifies the server of changes."""

    async def verify_notification(self, signed_payload: str) -> VerifiedPurchase | None:
        """Return the current state of the subscription that the notification names, if any."""
