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


async def request_account_deletion(db: AsyncSession, runtime: Runtime, user_id: UUID) -> None:
    user = await begin_change(db, user_id)
    await db.execute(delete(SignInCode).where(SignInCode.email == user.email))
    user.deleted_requested_at = get_current_time()
    user.email = None
    user.handle = None
    await commit_and_revoke_sessions(db, runtime, user_id)
    await notify_contacts(db, runtime, user_id)


async def purge_deleted_accounts(db: AsyncSession, runtime: Runtime) -> None:
    user_ids = await db.scalars(select(User.id).where(User.deleted_requested_at.is_not(None)))
    for user_id in user_ids.all():
        # Files first: if this fails, the remaining row makes the next run try again.
        await runtime.media_storage.delete_user_photos(user_id)
        await db.execute(delete(User).where(User.id == user_id))
        await db.commit()
