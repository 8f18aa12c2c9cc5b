from sqlalchemy import select

from app.models import User
from app.runtime import Runtime
from dev.accounts import TEST_LOGINS, create_account
from dev.circle import seed_circle


async def seed_test_logins(runtime: Runtime) -> None:
    """Create each test login that does not exist, and the subscriber's Circle for today."""
    async with runtime.create_session() as db:
        for options in TEST_LOGINS.values():
            if not await db.scalar(select(User.id).where(User.email == options.email)):
                await create_account(db, runtime, options)
        subscriber_email = TEST_LOGINS["Subscriber"].email
        subscriber = (await db.scalars(select(User).where(User.email == subscriber_email))).one()
        await seed_circle(db, runtime, subscriber)
