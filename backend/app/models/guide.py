from datetime import date
from typing import Literal

from sqlalchemy import Text
from sqlalchemy.orm import Mapped, mapped_column

from app.models.base import Base, Revision, UserId

Sex = Literal["male", "female"]


class Guide(Base):
    """A user's guide from `effective_date` until the next row's."""

    __tablename__ = "guides"

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    effective_date: Mapped[date] = mapped_column(primary_key=True)
    enabled: Mapped[bool]
    sex: Mapped[Sex | None] = mapped_column(Text)
    height_cm: Mapped[float | None]
    weight_kg: Mapped[float | None]
    activity: Mapped[float | None]
    goal_kg_per_week: Mapped[float | None]
    calorie_guide: Mapped[int | None]
    protein_g: Mapped[int | None]
    carbs_g: Mapped[int | None]
    fat_g: Mapped[int | None]
    fiber_g: Mapped[int]
    revision: Mapped[Revision]
