from sqlalchemy import select

from app.models import User
from app.runtime import Runtime
from dev.accounts import TEST_LOGINS, create_account


async def seed_test_logins(runtime: Runtime) -> None:
    """Create each test login that does not exist."""
    async with runtime.create_session() as db:
        for options in TEST_LOGINS.values():
            if not await db.scalar(select(User.id).where(User.email == options.email)):
                await create_account(db, runtime, options)
