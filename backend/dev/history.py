"""Sample meals and weights. The real estimator supplies every number."""

import random
from datetime import date, timedelta
from functools import cache
from uuid import uuid4

from sqlalchemy.ext.asyncio import AsyncSession

from app.core.clock import get_local_date
from app.estimator.types import Estimate
from app.models import Meal, User, WeightEntry
from app.models.meal import MealSlot
from app.runtime import Runtime
from app.services.estimate_results import apply_estimate

DESCRIPTIONS: dict[MealSlot, tuple[str, ...]] = {
    "breakfast": (
        "two eggs and toast with butter",
        "a bowl of oatmeal with a banana and honey",
        "greek yogurt with granola and blueberries",
        "a croissant and a cappuccino",
    ),
    "lunch": (
        "a chicken caesar salad",
        "a turkey sandwich and an apple",
        "a bowl of lentil soup and a bread roll",
        "a chicken burrito",
    ),
    "snack": ("a large latte", "a handful of almonds", "an apple", "a protein bar"),
    "dinner": (
        "salmon with a cup of rice and broccoli",
        "a plate of spaghetti bolognese",
        "two slices of pepperoni pizza and a side salad",
        "a bowl of chicken curry with a naan",
    ),
}
TIMES: dict[MealSlot, str] = {
    "breakfast": "08:10",
    "lunch": "12:45",
    "snack": "15:20",
    "dinner": "19:30",
}


async def add_history(db: AsyncSession, runtime: Runtime, user: User, day_count: int) -> None:
    """Add `day_count` days that end today, whose dinner is still to come."""
    generator = random.Random(user.email)
    today = get_local_date(user.time_zone)
    for days_ago in reversed(range(day_count)):
        day = today - timedelta(days=days_ago)
        for slot, descriptions in DESCRIPTIONS.items():
            if days_ago > 0 or slot != "dinner":
                db.add(create_ready_meal(user, day, slot, generator.choice(descriptions)))
        if days_ago % 2 == 0:
            trend_kg = 60 + min(days_ago, 200) * 0.05
            db.add(_create_weight(user, day, round(generator.gauss(trend_kg, 0.25), 1)))
    await db.flush()


def create_ready_meal(user: User, day: date, slot: MealSlot, description: str) -> Meal:
    user.revision += 1
    meal = Meal(
        id=uuid4(),
        user_id=user.id,
        local_date=day,
        local_time=TIMES[slot],
        slot=slot,
        source="text",
        text=description,
        revision=user.revision,
    )
    apply_estimate(meal, _estimate_description(description))
    meal.status = "ready"
    meal.needs_review = False
    meal.suggestions = []
    return meal


@cache
def _estimate_description(description: str) -> Estimate:
    # Imported on use, so that an API process that creates no history does not load the catalog.
    from app.estimator.text import estimate_text

    return estimate_text(description)


def _create_weight(user: User, day: date, weight_kg: float) -> WeightEntry:
    user.revision += 1
    return WeightEntry(
        id=uuid4(), user_id=user.id, date=day, weight_kg=weight_kg, revision=user.revision
    )
