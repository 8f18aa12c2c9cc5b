"""Reports, and the operator's response to them."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import Row, select
from sqlalchemy.ext.asyncio import AsyncSession

from app.core.clock import get_current_time
from app.core.errors import NotFoundError
from app.core.rate_limits import RateLimit
from app.models import Report, User
from app.runtime import Runtime
from app.schemas.circle import NewReport
from app.services.circle.events import notify_contacts
from app.services.circle.visibility import require_member
from app.services.sessions import commit_and_revoke_sessions

REPORT_LIMIT = RateLimit("reports", "20/day")


async def create_report(db: AsyncSession, runtime: Runtime, user_id: UUID, body: NewReport) -> None:
    """A block in either direction does not prevent a report."""
    await require_member(db, user_id)
    await runtime.rate_limiter.consume(REPORT_LIMIT, user_id)
    reported = await db.get(User, body.user_id)
    if reported is None or reported.handle is None:
        raise NotFoundError("member")
    db.add(
        Report(
            reporter_id=user_id,
            reported_id=reported.id,
            reported_handle=reported.handle,
            reason=body.reason,
            details=body.details or None,
        )
    )
    await db.commit()


async def list_reports(db: AsyncSession, limit: int) -> Sequence[Row[Report, datetime | None]]:
    """The newest reports, each with the reported account's `suspended_at`."""
    rows = await db.execute(
        select(Report, User.suspended_at)
        .join(User, User.id == Report.reported_id)
        .order_by(Report.created_at.desc())
        .limit(limit)
    )
    return rows.all()


async def suspend_account(db: AsyncSession, runtime: Runtime, user_id: UUID) -> None:
    user = await _get_account(db, user_id)
    user.suspended_at = user.suspended_at or get_current_time()
    await commit_and_revoke_sessions(db, runtime, user_id)
    await notify_contacts(db, runtime, user_id)


async def reinstate_account(db: AsyncSession, runtime: Runtime, user_id: UUID) -> None:
    user = await _get_account(db, user_id)
    user.suspended_at = None
    await db.commit()
    await notify_contacts(db, runtime, user_id)


async def _get_account(db: AsyncSession, user_id: UUID) -> User:
    user = await db.get(User, user_id)
    if user is None:
        raise NotFoundError(f"account {user_id}")
    return user
