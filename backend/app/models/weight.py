import datetime
from uuid import UUID

from sqlalchemy import Index
from sqlalchemy.orm import Mapped, mapped_column

from app.models.base import Base, CreatedAt, Revision, UserId


class WeightEntry(Base):
    __tablename__ = "weight_entries"
    __table_args__ = (Index(None, "user_id", "revision"),)

    id: Mapped[UUID] = mapped_column(primary_key=True)
    user_id: Mapped[UserId]
    date: Mapped[datetime.date]
    weight_kg: Mapped[float]
    note: Mapped[str | None]
    revision: Mapped[Revision]
    created_at: Mapped[CreatedAt]
