"""Account deletion for someone without the app, authorized by an emailed code."""

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from app.core.templates import render_template
from app.integrations.mail import Mail
from app.models import User
from app.runtime import Runtime
from app.services.account_deletion import request_account_deletion
from app.services.sign_in_codes import CODE_LIFETIME_MINUTES, consume_code, deliver_mail, issue_code


async def send_deletion_code(
    db: AsyncSession, runtime: Runtime, email: str, ip_address: str
) -> None:
    """Behaves the same for known and unknown addresses, so that it reveals no account."""
    code = await issue_code(db, runtime, email, ip_address)
    values = {"code": code, "lifetime_minutes": CODE_LIFETIME_MINUTES}
    mail = Mail(
        recipient=email,
        subject=f"{code} is your code to delete your Forkful account",
        text=render_template("deletion_mail.txt", **values),
        html=render_template("deletion_mail.html", **values),
    )
    await deliver_mail(runtime, mail)


async def delete_account_by_code(db: AsyncSession, runtime: Runtime, email: str, code: str) -> bool:
    """Return False if `code` is correct but no account has `email`."""
    await consume_code(db, runtime, email, code)
    user_id = await db.scalar(select(User.id).where(User.email == email))
    if user_id is None:
        await db.commit()
        return False
    await request_account_deletion(db, runtime, user_id)
    return True
