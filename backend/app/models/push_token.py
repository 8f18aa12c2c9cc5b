from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from app.models.base import Base


class PushToken(Base):
    """A device's push token. It belongs to a session, so signing out detaches it."""

    __tablename__ = "push_tokens"

    session_id: Mapped[UUID] = mapped_column(
        ForeignKey("sessions.id", ondelete="CASCADE"), primary_key=True
    )
    platform: Mapped[str]
    token: Mapped[str] = mapped_column(unique=True)
