"""Test accounts."""

from datetime import date, timedelta
from typing import Literal
from uuid import uuid4

from sqlalchemy.ext.asyncio import AsyncSession

from app.core.clock import get_current_time
from app.models import Guide, User
from app.runtime import Runtime
from app.schemas.base import RequestBody
from app.schemas.guides import ActivityFactor, GuideInputs, WeeklyGoal
from app.services.guides import save_guide
from dev.history import add_history

ADULT_AGE = 18


class AccountOptions(RequestBody):
    email: str | None = None
    handle: str | None = None
    plan: Literal["subscriber", "free", "freeUsed", "expired"] = "subscriber"
    age: int | None = 30
    """None leaves guide setup undone."""
    history_day_count: int = 0
    time_zone: str = "UTC"


TEST_LOGINS = {
    "Subscriber": AccountOptions(email="maya@example.com", handle="maya", history_day_count=21),
    "New free user": AccountOptions(email="sam@example.com", plan="free", age=None),
    "15-year-old": AccountOptions(email="robin@example.com", plan="free", age=15),
}


async def create_account(db: AsyncSession, runtime: Runtime, options: AccountOptions) -> User:
    now = get_current_time()
    expiry_by_plan = {"subscriber": now + timedelta(days=365), "expired": now - timedelta(days=1)}
    user = User(
        email=options.email or f"user-{uuid4().hex[:12]}@example.com",
        handle=options.handle,
        time_zone=options.time_zone,
        pro_expires_at=expiry_by_plan.get(options.plan),
        free_estimate_meal_id=None if options.plan == "free" else uuid4(),
    )
    db.add(user)
    await db.flush()
    if options.age is not None:
        guide = await _save_default_guide(db, runtime, user, options.age)
        guide.effective_date -= timedelta(days=options.history_day_count)
    await add_history(db, runtime, user, options.history_day_count)
    await db.commit()
    return user


async def _save_default_guide(db: AsyncSession, runtime: Runtime, user: User, age: int) -> Guide:
    half_a_year_ago = get_current_time().date() - timedelta(days=182)
    inputs = GuideInputs(
        enabled=age >= ADULT_AGE,
        birth_date=date(half_a_year_ago.year - age, half_a_year_ago.month, 1),
        sex="female",
        height_cm=165,
        weight_kg=60,
        activity=ActivityFactor.LIGHT,
        goal_kg_per_week=WeeklyGoal.MAINTAIN,
    )
    return await save_guide(db, runtime, user.id, inputs)
