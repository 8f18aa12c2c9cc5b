from datetime import date, datetime
from typing import Any, Literal
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, Index, Text, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.ext.orderinglist import ordering_list
from sqlalchemy.orm import Mapped, mapped_column, relationship

from app.core.clock import get_current_time
from app.models.base import Base, CreatedAt, PortionColumns, Revision, UserId

MealSlot = Literal["breakfast", "lunch", "dinner", "snack"]
MealSource = Literal["text", "photo", "manual", "copy"]
MealStatus = Literal["estimating", "needsQuestion", "ready", "failed"]
FoodStatus = Literal["estimating", "ready", "failed"]
FailureCode = Literal["no_food_found", "invalid_image", "too_many_foods", "internal_error"]

MAX_FOODS_PER_MEAL = 50
IS_ESTIMATING = text("status = 'estimating'")


class Meal(Base):
    __tablename__ = "meals"
    __table_args__ = (
        Index(None, "user_id", "local_date"),
        Index(None, "user_id", "revision"),
        Index(None, "updated_at", postgresql_where=IS_ESTIMATING),
        Index(None, "photo_key", postgresql_where=text("photo_key IS NOT NULL")),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    user_id: Mapped[UserId]
    local_date: Mapped[date]
    local_time: Mapped[str | None]
    """Wall-clock time as `HH:MM`; None for a meal added to a past day."""
    slot: Mapped[MealSlot] = mapped_column(Text)
    source: Mapped[MealSource] = mapped_column(Text)
    name: Mapped[str | None]
    name_edited: Mapped[bool] = mapped_column(default=False)
    text: Mapped[str | None]
    """The description. On a photo meal it replaces the photo as the estimator's input."""
    note: Mapped[str | None]
    photo_key: Mapped[UUID | None] = mapped_column(ForeignKey("photos.key"))
    hidden_from_circle: Mapped[bool] = mapped_column(default=False)
    portion_factor: Mapped[float] = mapped_column(default=1.0)

    status: Mapped[MealStatus] = mapped_column(Text)
    failure_code: Mapped[FailureCode | None] = mapped_column(Text)
    estimate_version: Mapped[int] = mapped_column(default=0)
    """Incremented when the estimator's input changes; a job for an older version is discarded."""
    was_estimated: Mapped[bool] = mapped_column(default=False)
    """True from the first successful estimate on, after which its allowance is never released."""
    sweep_count: Mapped[int] = mapped_column(default=0)
    """How often the sweep has replaced a lost job since the meal last changed."""
    needs_review: Mapped[bool] = mapped_column(default=False)
    confidence: Mapped[float | None]
    kcal_low: Mapped[float | None]
    kcal_high: Mapped[float | None]
    suggestions: Mapped[list[str]] = mapped_column(default=list)
    unmatched_text: Mapped[list[str]] = mapped_column(default=list)

    question: Mapped[str | None]
    question_options: Mapped[list[str] | None]
    question_option_details: Mapped[list[str] | None]
    question_answered: Mapped[bool] = mapped_column(default=False)
    answer: Mapped[str | None]

    revision: Mapped[Revision]
    created_at: Mapped[CreatedAt]
    updated_at: Mapped[datetime] = mapped_column(
        default=get_current_time, onupdate=get_current_time
    )

    foods: Mapped[list["Food"]] = relationship(
        order_by="Food.position",
        collection_class=ordering_list("position"),
        cascade="all, delete-orphan",
        passive_deletes=True,
        lazy="joined",
    )


class Food(PortionColumns, Base):
    __tablename__ = "foods"
    __table_args__ = (Index(None, "status", postgresql_where=IS_ESTIMATING),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    meal_id: Mapped[UUID] = mapped_column(ForeignKey("meals.id", ondelete="CASCADE"), index=True)
    position: Mapped[int]
    name: Mapped[str]
    catalog_name: Mapped[str | None]
    """The estimator's name for this food, which keys the user's portion corrections."""
    status: Mapped[FoodStatus] = mapped_column(Text, default="ready")
    has_portion: Mapped[bool] = mapped_column(default=True)
    """False for a food added by name alone, until the estimator or the user sets its portion."""
    confidence: Mapped[float] = mapped_column(default=1.0)
    user_edited: Mapped[bool] = mapped_column(default=False)
    numbers_typed: Mapped[bool] = mapped_column(default=False)
    is_usual: Mapped[bool] = mapped_column(default=False)
    is_implausible: Mapped[bool] = mapped_column(default=False)
    alternatives: Mapped[list[str]] = mapped_column(default=list)
    units: Mapped[list[dict[str, Any]]] = mapped_column(JSONB, default=list)
    """Valid units as `{"unit": name, "grams": grams in one}`, most useful first."""
    source: Mapped[str | None]

    @property
    def is_unresolved(self) -> bool:
        """True for an added food before its first numbers, while its name is the typed text."""
        return not self.has_portion and self.status != "ready"


class Correction(PortionColumns, Base):
    """The portion and numbers that a user last saved for a catalog food."""

    __tablename__ = "corrections"

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    food_key: Mapped[str] = mapped_column(primary_key=True)


class Photo(Base):
    __tablename__ = "photos"

    key: Mapped[UUID] = mapped_column(primary_key=True)
    user_id: Mapped[UserId] = mapped_column(index=True)
    orphaned_at: Mapped[datetime | None] = mapped_column(index=True)
    """Set while no meal refers to the photo."""
