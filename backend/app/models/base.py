"""The declarative base and the column types that several tables share."""

from datetime import datetime
from typing import Annotated, Any, ClassVar
from uuid import UUID

from sqlalchemy import BigInteger, DateTime, Double, ForeignKey, MetaData, Text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import DeclarativeBase, Mapped, mapped_column

from app.core.clock import get_current_time
from app.estimator.types import Nutrients

UserId = Annotated[UUID, mapped_column(ForeignKey("users.id", ondelete="CASCADE"))]
"""Every row of a user cascades from `users`, which is how account deletion purges it."""

Revision = Annotated[int, mapped_column(BigInteger)]
CreatedAt = Annotated[datetime, mapped_column(default=get_current_time)]


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {
        datetime: DateTime(timezone=True),
        float: Double,
        str: Text,
        list[str]: ARRAY(Text),
    }


class PortionColumns:
    """An amount of a food and the nutrients of that whole amount."""

    amount: Mapped[float]
    unit: Mapped[str]
    grams: Mapped[float | None]
    kcal: Mapped[float]
    protein_g: Mapped[float]
    carbs_g: Mapped[float]
    fat_g: Mapped[float]
    fiber_g: Mapped[float]

    @property
    def nutrients(self) -> Nutrients:
        return Nutrients(self.kcal, self.protein_g, self.carbs_g, self.fat_g, self.fiber_g)

    @nutrients.setter
    def nutrients(self, nutrients: Nutrients) -> None:
        self.kcal = nutrients.kcal
        self.protein_g = nutrients.protein_g
        self.carbs_g = nutrients.carbs_g
        self.fat_g = nutrients.fat_g
        self.fiber_g = nutrients.fiber_g
