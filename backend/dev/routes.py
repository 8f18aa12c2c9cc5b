"""Routes for the developer panel and the end-to-end tests."""

from fastapi import APIRouter
from sqlalchemy import select

from app.core.errors import NotFoundError
from app.models import User
from app.routers.dependencies import AppRuntime, Database
from app.schemas.auth import SessionResponse, SignInRequest
from app.services.sessions import create_session
from dev.accounts import TEST_LOGINS, AccountOptions, create_account
from dev.fake_mailer import FakeMailer, MailedCode
from dev.seed import seed_test_logins

router = APIRouter(prefix="/dev")


@router.get("/logins")
async def list_test_logins() -> list[dict[str, str | None]]:
    return [{"label": label, "email": options.email} for label, options in TEST_LOGINS.items()]


@router.post("/sign-in")
async def sign_in_without_code(
    body: SignInRequest, db: Database, runtime: AppRuntime
) -> SessionResponse:
    await seed_test_logins(runtime)
    user = await db.scalar(select(User).where(User.email == body.email))
    if user is None:
        raise NotFoundError("account")
    return await create_session(db, runtime, user)


@router.post("/accounts")
async def create_signed_in_account(
    body: AccountOptions, db: Database, runtime: AppRuntime
) -> SessionResponse:
    return await create_session(db, runtime, await create_account(db, runtime, body))


@router.get("/latest-code")
async def get_latest_code(runtime: AppRuntime, email: str | None = None) -> MailedCode | None:
    mailer = runtime.integrations.mailer
    assert isinstance(mailer, FakeMailer)
    return mailer.find_latest_code(email)
