from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from app.models.base import Base, UserId


class Subscription(Base):
    """A verified store subscription. The primary key gives each one a single owner."""

    __tablename__ = "subscriptions"

    store: Mapped[str] = mapped_column(primary_key=True)
    purchase_id: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[UserId] = mapped_column(index=True)
    product_id: Mapped[str]
    expires_at: Mapped[datetime]
    next_check_at: Mapped[datetime | None] = mapped_column(index=True)
    """None once the subscription has been expired for too long to recover."""
