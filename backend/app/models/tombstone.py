from typing import Literal
from uuid import UUID

from sqlalchemy import Index, Text
from sqlalchemy.orm import Mapped, mapped_column

from app.models.base import Base, Revision, UserId

EntityKind = Literal["meal", "food", "weight"]


class Tombstone(Base):
    """Records a deletion, so that other devices learn of it and a replay cannot undo it."""

    __tablename__ = "tombstones"
    __table_args__ = (Index(None, "user_id", "revision"),)

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    entity_id: Mapped[UUID] = mapped_column(primary_key=True)
    kind: Mapped[EntityKind] = mapped_column(Text)
    revision: Mapped[Revision]
