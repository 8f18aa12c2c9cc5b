from fastapi import APIRouter
from fastapi.responses import HTMLResponse

from app.core.templates import render_template
from app.routers.dependencies import AppRuntime, CurrentIdentity, Database, IpAddress
from app.schemas.auth import SessionResponse, SignInRequest, SignInVerification
from app.services import sessions, sign_in_codes

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/request", status_code=204)
async def request_code(
    body: SignInRequest, db: Database, runtime: AppRuntime, ip_address: IpAddress
) -> None:
    await sign_in_codes.send_code(db, runtime, body.email, ip_address, "sign_in")


@router.post("/verify")
async def verify_code(
    body: SignInVerification, db: Database, runtime: AppRuntime
) -> SessionResponse:
    return await sessions.sign_in(db, runtime, body.email, body.code)


@router.delete("/session", status_code=204)
async def sign_out(db: Database, runtime: AppRuntime, identity: CurrentIdentity) -> None:
    await sessions.sign_out(db, runtime, identity)


@router.get("/link", include_in_schema=False)
async def show_link_page() -> HTMLResponse:
    """Forwards the emailed link to the app. It consumes nothing, so mail scanners do no harm."""
    return HTMLResponse(render_template("sign_in_link.html"))
