"""Account deletion: hidden at once, purged by a scheduled job."""

from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from app.core.clock import get_current_time
from app.models import SignInCode, User
from app.runtime import Runtime
from app.services.changes import begin_change
from app.services.circle.events import notify_contacts
from app.services.sessions import commit_and_revoke_sessions
from app.services.sign_in_codes import consume_code


async def request_account_deletion(db: AsyncSession, runtime: Runtime, user_id: UUID) -> None:
    user = await begin_change(db, user_id)
    await db.execute(delete(SignInCode).where(SignInCode.email == user.email))
    user.deleted_requested_at = get_current_time()
    user.email = None
    user.handle = None
    await commit_and_revoke_sessions(db, runtime, user_id)
    await notify_contacts(db, runtime, user_id)


async def delete_account_by_code(db: AsyncSession, runtime: Runtime, email: str, code: str) -> bool:
    """Return False if `code` is correct but no account has `email`."""
    await consume_code(db, runtime, email, code)
    user_id = await db.scalar(select(User.id).where(User.email == email))
    if user_id is None:
        await db.commit()
        return False
    await request_account_deletion(db, runtime, user_id)
    return True


async def purge_deleted_accounts(db: AsyncSession, runtime: Runtime) -> None:
    user_ids = await db.scalars(select(User.id).where(User.deleted_requested_at.is_not(None)))
    for user_id in user_ids.all():
        # The row's lock excludes a concurrent upload. The commit comes last, so that the next
        # run retries if deleting the files fails.
        await db.execute(delete(User).where(User.id == user_id))
        await runtime.media_storage.delete_user_photos(user_id)
        await db.commit()
