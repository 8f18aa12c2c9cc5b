"""Importing this package registers every table on `Base.metadata`."""

from app.models.auth import SignInCode, UserSession
from app.models.base import Base
from app.models.circle import Friendship, Reaction, Report
from app.models.guide import Guide
from app.models.meal import Correction, Food, Meal, Photo
from app.models.push_token import PushToken
from app.models.subscription import Subscription
from app.models.tombstone import Tombstone
from app.models.user import Reminder, User
from app.models.weight import WeightEntry

__all__ = [
    "Base",
    "Correction",
    "Food",
    "Friendship",
    "Guide",
    "Meal",
    "Photo",
    "PushToken",
    "Reaction",
    "Reminder",
    "Report",
    "SignInCode",
    "Subscription",
    "Tombstone",
    "User",
    "UserSession",
    "WeightEntry",
]
