"""Circle's bodies. The responses are allowlists: they derive from no schema of the owner's."""

from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from app.models.circle import Emoji, ReportReason
from app.models.meal import MealSlot
from app.schemas.base import RequestBody, ResponseBody
from app.schemas.profile import Handle


class CircleQuery(RequestBody):
    """Has no field, so that a request for a date or for a user is rejected."""


class HandleLookup(RequestBody):
    handle: Handle


class NewReaction(RequestBody):
    meal_id: UUID
    emoji: Emoji


class NewReport(RequestBody):
    user_id: UUID
    reason: ReportReason
    details: Annotated[str, Field(max_length=1000)] | None = None


class FriendRequestResult(ResponseBody):
    status: Literal["pending", "accepted"]


class Member(ResponseBody):
    id: UUID
    handle: str


class SharedFood(ResponseBody):
    name: str
    amount: float
    unit: str
    grams: float | None
    kcal: float
    protein_g: float
    carbs_g: float
    fat_g: float
    fiber_g: float


class SharedMeal(ResponseBody):
    id: UUID
    name: str
    slot: MealSlot
    photo_key: UUID | None
    foods: list[SharedFood]
    expires_at: datetime = Field(description="The owner's next midnight.")
    reaction: Emoji | None = Field(description="The viewer's own reaction.")


class Friend(Member):
    meals: list[SharedMeal]


class ReceivedReaction(ResponseBody):
    meal_id: UUID
    sender: Member
    emoji: Emoji


class CircleResponse(ResponseBody):
    friends: list[Friend]
    incoming_requests: list[Member]
    outgoing_requests: list[Member]
    blocked_members: list[Member]
    received_reactions: list[ReceivedReaction] = Field(
        description="Reactions to the viewer's own meals of today."
    )
