"""Signing in, authenticating a token and signing out."""

from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

from sqlalchemy import bindparam, delete, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from app.core.clock import get_current_time
from app.core.errors import ForbiddenError, UnauthorizedError
from app.core.tokens import decode_session_token, encode_session_token
from app.models import User, UserSession
from app.runtime import Runtime
from app.schemas.auth import SessionResponse
from app.services.profiles import get_profile
from app.services.sign_in_codes import consume_code

SESSION_LIFETIME = timedelta(days=90)
RENEWAL_INTERVAL = timedelta(days=1)

_SESSION_BY_ID = select(UserSession.__table__).where(UserSession.id == bindparam("session_id"))


@dataclass(frozen=True)
class Identity:
    session_id: UUID
    user_id: UUID


async def sign_in(db: AsyncSession, runtime: Runtime, email: str, code: str) -> SessionResponse:
    await consume_code(db, runtime, email, code)
    user = await db.scalar(select(User).where(User.email == email))
    if user is None:
        user = User(email=email)
        db.add(user)
        await db.flush()
    return await create_session(db, runtime, user)


async def create_session(db: AsyncSession, runtime: Runtime, user: User) -> SessionResponse:
    if user.suspended_at is not None:
        raise ForbiddenError("account_suspended", "The account is suspended.")
    session = UserSession(user_id=user.id, expires_at=get_current_time() + SESSION_LIFETIME)
    db.add(session)
    profile = await get_profile(db, user.id)
    await db.commit()
    token = encode_session_token(session.id, runtime.settings.secret_key)
    return SessionResponse(token=token, profile=profile)


async def authenticate_token(db: AsyncSession, runtime: Runtime, token: str) -> Identity:
    """Deletion and suspension delete the user's sessions, so the session row alone decides."""
    session_id = decode_session_token(token, runtime.settings.secret_key)
    connection = await db.connection()
    session = (await connection.execute(_SESSION_BY_ID, {"session_id": session_id})).first()
    now = get_current_time()
    if session is None or session.expires_at <= now:
        raise UnauthorizedError
    if session.expires_at < now + SESSION_LIFETIME - RENEWAL_INTERVAL:
        await db.execute(
            update(UserSession)
            .where(UserSession.id == session_id)
            .values(expires_at=now + SESSION_LIFETIME)
        )
        await db.commit()
    return Identity(session_id=session_id, user_id=session.user_id)


async def sign_out(db: AsyncSession, runtime: Runtime, identity: Identity) -> None:
    await db.execute(delete(UserSession).where(UserSession.id == identity.session_id))
    await db.commit()
    await runtime.events.publish("reauthenticate", [identity.user_id])


async def commit_and_revoke_sessions(db: AsyncSession, runtime: Runtime, user_id: UUID) -> None:
    await db.execute(delete(UserSession).where(UserSession.user_id == user_id))
    await db.commit()
    await runtime.events.publish("reauthenticate", [user_id])


async def purge_expired_sessions(db: AsyncSession) -> None:
    await db.execute(delete(UserSession).where(UserSession.expires_at <= get_current_time()))
    await db.commit()
