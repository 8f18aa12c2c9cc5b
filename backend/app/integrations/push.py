"""The interface to a platform's push notification service."""

from dataclasses import dataclass
from enum import Enum, StrEnum, auto
from typing import Protocol
from uuid import UUID

# How long the service keeps a notification for a device that is offline.
MESSAGE_TTL_SECONDS = 6 * 3600


class PushPlatform(StrEnum):
    IOS = "ios"
    ANDROID = "android"


@dataclass(frozen=True)
class PushMessage:
    text: str
    # The meal that a tap opens. A later message about the same meal replaces this one.
    meal_id: UUID


class PushResult(Enum):
    ACCEPTED = auto()
    # The token will never work again, as after the app is uninstalled.
    DEAD_TOKEN = auto()


class PushError(Exception):
    """The service was unreachable, or refused the message for a reason other than the token."""


class PushSender(Protocol):
    async def send_message(self, token: str, message: PushMessage) -> PushResult:
        """Send `message` to the device that has `token`, or raise PushError."""
