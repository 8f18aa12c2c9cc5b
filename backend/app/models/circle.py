from typing import Literal
from uuid import UUID, uuid4

from sqlalchemy import CheckConstraint, ForeignKey, Index, Text, text
from sqlalchemy.orm import Mapped, mapped_column

from app.models.base import Base, CreatedAt, UserId

FriendshipStatus = Literal["pending", "accepted", "declined", "blocked"]
Emoji = Literal["😋", "😍", "👏", "🙌", "💪", "🔥", "❤️", "🤩"]
ReportReason = Literal["harassment", "inappropriate", "spam", "underAge", "other"]


class Friendship(Base):
    """The one row of a pair of users. When `blocked`, the requester blocked the addressee."""

    __tablename__ = "friendships"
    __table_args__ = (
        CheckConstraint("requester_id <> addressee_id", name="distinct_users"),
        Index(
            "uq_friendships_pair",
            text("LEAST(requester_id, addressee_id)"),
            text("GREATEST(requester_id, addressee_id)"),
            unique=True,
        ),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    requester_id: Mapped[UserId] = mapped_column(index=True)
    addressee_id: Mapped[UserId] = mapped_column(index=True)
    status: Mapped[FriendshipStatus] = mapped_column(Text)
    created_at: Mapped[CreatedAt]


class Reaction(Base):
    __tablename__ = "reactions"

    meal_id: Mapped[UUID] = mapped_column(
        ForeignKey("meals.id", ondelete="CASCADE"), primary_key=True
    )
    from_user_id: Mapped[UserId] = mapped_column(primary_key=True, index=True)
    emoji: Mapped[Emoji] = mapped_column(Text)
    created_at: Mapped[CreatedAt]


class Report(Base):
    __tablename__ = "reports"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    reporter_id: Mapped[UserId] = mapped_column(index=True)
    reported_id: Mapped[UserId] = mapped_column(index=True)
    reported_handle: Mapped[str]
    """The handle at the time of the report, since it may be what was reported."""
    reason: Mapped[ReportReason] = mapped_column(Text)
    details: Mapped[str | None]
    created_at: Mapped[CreatedAt]
