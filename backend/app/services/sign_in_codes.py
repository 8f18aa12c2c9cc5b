"""One-time codes that prove ownership of an email address."""

import hmac
import secrets
from datetime import timedelta
from typing import Literal
from urllib.parse import urlencode

import structlog
from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from app.core.clock import get_current_time
from app.core.errors import InvalidInputError, UnavailableError
from app.core.rate_limits import RateLimit
from app.core.templates import render_template
from app.core.tokens import hash_sign_in_code
from app.integrations.mail import Mail, MailDeliveryError
from app.models import SignInCode
from app.runtime import Runtime

logger = structlog.get_logger()

CodePurpose = Literal["sign_in", "deletion"]

MAIL_SUBJECTS: dict[CodePurpose, str] = {
    "sign_in": "{code} is your Forkful code",
    "deletion": "{code} is your code to delete your Forkful account",
}
CODE_LIFETIME_MINUTES = 10
MAX_ATTEMPT_COUNT = 5
EMAIL_LIMITS = (
    RateLimit("codes per email", "1/30 seconds"),
    RateLimit("codes per email", "10/hour"),
)


async def send_code(
    db: AsyncSession, runtime: Runtime, email: str, ip_address: str, purpose: CodePurpose
) -> None:
    """Behaves the same for known and unknown addresses, so that it reveals no account."""
    code = await _issue_code(db, runtime, email, ip_address)
    # A fragment is not sent to the server, so the code stays out of proxy logs.
    link = f"{runtime.settings.public_url}/auth/link#{urlencode({'email': email, 'code': code})}"
    values = {"code": code, "link": link, "lifetime_minutes": CODE_LIFETIME_MINUTES}
    mail = Mail(
        recipient=email,
        subject=MAIL_SUBJECTS[purpose].format(code=code),
        text=render_template(f"{purpose}_mail.txt", **values),
        html=render_template(f"{purpose}_mail.html", **values),
    )
    try:
        await runtime.integrations.mailer.send(mail)
    except MailDeliveryError as error:
        logger.error("mail_delivery_failed", cause=str(error))
        raise UnavailableError("mail_unavailable", "The mail was not delivered.") from error


async def _issue_code(db: AsyncSession, runtime: Runtime, email: str, ip_address: str) -> str:
    """Store a new code for `email`, replacing the previous one, and return it."""
    ip_limit = RateLimit("codes per IP address", runtime.settings.sign_in_requests_per_ip)
    await runtime.rate_limiter.consume(ip_limit, ip_address)
    for limit in EMAIL_LIMITS:
        await runtime.rate_limiter.consume(limit, email)
    code = f"{secrets.randbelow(1_000_000):06}"
    values = {
        "code_hash": hash_sign_in_code(email, code, runtime.settings.secret_key),
        "attempt_count": 0,
        "expires_at": get_current_time() + timedelta(minutes=CODE_LIFETIME_MINUTES),
    }
    await db.execute(
        insert(SignInCode)
        .values(email=email, **values)
        .on_conflict_do_update(index_elements=[SignInCode.email], set_=values)
    )
    await db.commit()
    return code


async def consume_code(db: AsyncSession, runtime: Runtime, email: str, code: str) -> None:
    """Delete the matching code in the caller's transaction, or count a failed attempt and raise."""
    stored_code = await db.get(SignInCode, email, with_for_update=True)
    if (
        stored_code is None
        or stored_code.expires_at <= get_current_time()
        or stored_code.attempt_count >= MAX_ATTEMPT_COUNT
    ):
        raise InvalidInputError("code_expired", "The code is expired, used or locked.", "code")
    code_hash = hash_sign_in_code(email, code, runtime.settings.secret_key)
    if not hmac.compare_digest(stored_code.code_hash, code_hash):
        stored_code.attempt_count += 1
        await db.commit()
        raise InvalidInputError("code_incorrect", "The code does not match.", "code")
    await db.delete(stored_code)


async def purge_expired_codes(db: AsyncSession) -> None:
    await db.execute(delete(SignInCode).where(SignInCode.expires_at <= get_current_time()))
    await db.commit()
