"""The public pages that the app and the store listings link to."""

from typing import Annotated

from fastapi import APIRouter, Form
from fastapi.responses import HTMLResponse
from pydantic import ValidationError

from app.core.errors import ApiError
from app.core.templates import render_template
from app.routers.dependencies import AppRuntime, Database, IpAddress
from app.runtime import Runtime
from app.schemas.auth import SignInRequest, SignInVerification
from app.services import account_deletion, sign_in_codes

router = APIRouter(include_in_schema=False)

FormText = Annotated[str, Form()]
PAGE_HEADERS = {
    "Content-Security-Policy": "default-src 'self'; form-action 'self'; frame-ancestors 'none'"
}


def render_page(
    runtime: Runtime, page_name: str, status_code: int = 200, **values: object
) -> HTMLResponse:
    html = render_template(
        f"pages/{page_name}.html",
        operator_name=runtime.settings.operator_name,
        support_email=runtime.settings.support_email,
        **values,
    )
    return HTMLResponse(html, status_code, PAGE_HEADERS)


@router.get("/privacy")
async def show_privacy_policy(runtime: AppRuntime) -> HTMLResponse:
    return render_page(runtime, "privacy")


@router.get("/terms")
async def show_terms(runtime: AppRuntime) -> HTMLResponse:
    return render_page(runtime, "terms")


@router.get("/support")
async def show_support(runtime: AppRuntime) -> HTMLResponse:
    return render_page(runtime, "support")


@router.get("/delete-account")
async def show_deletion_form(runtime: AppRuntime) -> HTMLResponse:
    return render_page(runtime, "deletion_request", email="", error=None)


@router.post("/delete-account")
async def request_deletion_code(
    db: Database, runtime: AppRuntime, ip_address: IpAddress, email: FormText = ""
) -> HTMLResponse:
    try:
        request = SignInRequest(email=email)
        await sign_in_codes.send_code(db, runtime, request.email, ip_address, "deletion")
    except ValidationError:
        return render_page(runtime, "deletion_request", 422, email=email, error="invalid_email")
    except ApiError as error:
        return render_page(
            runtime, "deletion_request", error.status_code, email=email, error=error.code
        )
    return render_page(runtime, "deletion_code", email=request.email, error=None)


@router.post("/delete-account/confirm")
async def confirm_deletion(
    db: Database, runtime: AppRuntime, email: FormText = "", code: FormText = ""
) -> HTMLResponse:
    try:
        request = SignInVerification(email=email, code="".join(code.split()))
        was_deleted = await account_deletion.delete_account_by_code(
            db, runtime, request.email, request.code
        )
    except ValidationError:
        return render_page(runtime, "deletion_code", 422, email=email, error="invalid_code")
    except ApiError as error:
        return render_page(
            runtime, "deletion_code", error.status_code, email=email, error=error.code
        )
    return render_page(runtime, "deletion_result", email=request.email, was_deleted=was_deleted)
