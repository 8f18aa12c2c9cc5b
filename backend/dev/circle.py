"""Sample friends, with meals for the current day."""

from dataclasses import dataclass
from pathlib import Path
from uuid import uuid4

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from app.core.clock import get_local_date
from app.models import Friendship, Meal, Reaction, User
from app.models.circle import Emoji, FriendshipStatus
from app.models.meal import MealSlot
from app.runtime import Runtime
from app.services.changes import begin_change
from app.services.photo_uploads import upload_photo
from app.services.photos import attach_photo
from dev.accounts import AccountOptions, create_account
from dev.history import add_history, create_ready_meal

PHOTO_DIRECTORY = Path(__file__).parent / "photos"


@dataclass(frozen=True)
class SampleMeal:
    slot: MealSlot
    description: str
    photo_name: str | None = None


@dataclass(frozen=True)
class SampleContact:
    handle: str
    status: FriendshipStatus
    meals: tuple[SampleMeal, ...] = ()
    reaction: Emoji | None = None
    """Given to the test login's first meal of the day."""


SAMPLE_CONTACTS = (
    SampleContact(
        "jonas",
        "accepted",
        meals=(
            SampleMeal("breakfast", "an espresso with sugar", "coffee.jpg"),
            SampleMeal("lunch", "a chicken burrito"),
        ),
        reaction="😋",
    ),
    SampleContact(
        "priya_cooks",
        "accepted",
        meals=(
            SampleMeal("breakfast", "a cup of strawberries", "strawberry.jpg"),
            SampleMeal("snack", "an avocado", "avocado.jpg"),
        ),
        reaction="🙌",
    ),
    SampleContact("theo", "accepted"),
    SampleContact("lena", "pending", meals=(SampleMeal("snack", "an orange", "orange.jpg"),)),
)


async def seed_circle(db: AsyncSession, runtime: Runtime, user: User) -> None:
    """Create `user`'s missing contacts, and add meals for everyone who has none today."""
    if not await _find_first_meal_of_today(db, user):
        await add_history(db, runtime, await begin_change(db, user.id), day_count=1)
    for sample in SAMPLE_CONTACTS:
        email = f"{sample.handle}@example.com"
        contact = await db.scalar(select(User).where(User.email == email))
        if contact is None:
            options = AccountOptions(email=email, handle=sample.handle)
            contact = await create_account(db, runtime, options)
            db.add(Friendship(requester_id=contact.id, addressee_id=user.id, status=sample.status))
        if not await _find_first_meal_of_today(db, contact):
            for sample_meal in sample.meals:
                await _add_meal(db, runtime, contact, sample_meal)
        meal = await _find_first_meal_of_today(db, user)
        if sample.reaction and meal and not await db.get(Reaction, (meal.id, contact.id)):
            db.add(Reaction(meal_id=meal.id, from_user_id=contact.id, emoji=sample.reaction))
        await db.commit()


async def _find_first_meal_of_today(db: AsyncSession, user: User) -> Meal | None:
    meals = await db.scalars(
        select(Meal)
        .where(Meal.user_id == user.id, Meal.local_date == get_local_date(user.time_zone))
        .order_by(Meal.created_at)
    )
    return meals.unique().first()


async def _add_meal(db: AsyncSession, runtime: Runtime, owner: User, sample: SampleMeal) -> None:
    photo_key = None
    if sample.photo_name:
        photo_key = uuid4()
        image_bytes = (PHOTO_DIRECTORY / sample.photo_name).read_bytes()
        async with runtime.create_session() as upload_db:
            await upload_photo(upload_db, runtime, owner.id, photo_key, image_bytes)
        await attach_photo(db, owner.id, photo_key)
    owner = await begin_change(db, owner.id)
    today = get_local_date(owner.time_zone)
    meal = create_ready_meal(owner, today, sample.slot, sample.description)
    meal.photo_key = photo_key
    db.add(meal)
    await db.commit()
