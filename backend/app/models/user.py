from datetime import date, datetime
from typing import Literal
from uuid import UUID, uuid4

from sqlalchemy import Index, Text, text
from sqlalchemy.orm import Mapped, mapped_column

from app.core.clock import get_current_time
from app.models.base import Base, CreatedAt, Revision, UserId

Theme = Literal["system", "light", "dark"]
WeightUnit = Literal["kg", "lb"]
HeightUnit = Literal["cm", "ft"]
ReminderSlot = Literal["breakfast", "lunch", "dinner"]


class User(Base):
    __tablename__ = "users"
    __table_args__ = (
        Index(
            None, "deleted_requested_at", postgresql_where=text("deleted_requested_at IS NOT NULL")
        ),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    email: Mapped[str | None] = mapped_column(unique=True)
    """Cleared, like `handle`, when deletion is requested, so that both are free at once."""
    handle: Mapped[str | None] = mapped_column(unique=True)
    birth_date: Mapped[date | None]
    time_zone: Mapped[str] = mapped_column(default="UTC")
    theme: Mapped[Theme] = mapped_column(Text, default="system")
    weight_unit: Mapped[WeightUnit | None] = mapped_column(Text)
    height_unit: Mapped[HeightUnit | None] = mapped_column(Text)
    guide_setup_done: Mapped[bool] = mapped_column(default=False)
    free_estimate_meal_id: Mapped[UUID | None]
    """Not a foreign key: deleting that meal does not release the free estimate."""
    free_reestimate_count: Mapped[int] = mapped_column(default=0)
    pro_expires_at: Mapped[datetime | None]
    revision: Mapped[Revision] = mapped_column(default=0)
    created_at: Mapped[CreatedAt]
    suspended_at: Mapped[datetime | None]
    deleted_requested_at: Mapped[datetime | None]

    @property
    def free_estimate_used(self) -> bool:
        return self.free_estimate_meal_id is not None

    @property
    def pro_active(self) -> bool:
        return self.pro_expires_at is not None and self.pro_expires_at > get_current_time()


class Reminder(Base):
    __tablename__ = "reminders"

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    slot: Mapped[ReminderSlot] = mapped_column(Text, primary_key=True)
    enabled: Mapped[bool]
    time: Mapped[str]
    """Wall-clock time as `HH:MM`."""
