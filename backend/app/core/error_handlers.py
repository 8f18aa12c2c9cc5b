"""Conversion of every expected exception to the API's one error body."""

from collections.abc import Mapping

import structlog
from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy.exc import IntegrityError
from starlette.exceptions import HTTPException

from app.core.database import STORAGE_ERRORS
from app.core.errors import ApiError

logger = structlog.get_logger()


def create_error_response(
    status_code: int,
    code: str,
    message: str,
    field: str | None = None,
    headers: Mapping[str, str] | None = None,
) -> JSONResponse:
    return JSONResponse({"code": code, "message": message, "field": field}, status_code, headers)


def add_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_: Request, error: ApiError) -> JSONResponse:
        return create_error_response(
            error.status_code, error.code, error.message, error.field, error.headers
        )

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_: Request, error: RequestValidationError) -> JSONResponse:
        # The rejected input is not echoed: it may hold NaN or text that JSON cannot encode.
        first_error = error.errors()[0]
        field = ".".join(str(part) for part in first_error["loc"][1:]) or str(first_error["loc"][0])
        message = f"{field}: {first_error['msg']}"
        return create_error_response(
            422, "invalid_input", _replace_surrogates(message), _replace_surrogates(field)
        )

    @app.exception_handler(HTTPException)
    async def handle_http_error(_: Request, error: HTTPException) -> JSONResponse:
        code = f"http_{error.status_code}"
        return create_error_response(error.status_code, code, error.detail, headers=error.headers)

    @app.exception_handler(IntegrityError)
    async def handle_integrity_error(_: Request, __: IntegrityError) -> JSONResponse:
        return create_error_response(409, "conflict", "An id in the request is already in use.")

    async def handle_storage_error(_: Request, error: Exception) -> JSONResponse:
        logger.error("storage_unavailable", error_type=type(error).__name__)
        return create_error_response(503, "unavailable", "Storage is unavailable. Retry later.")

    for error_type in STORAGE_ERRORS:
        app.add_exception_handler(error_type, handle_storage_error)


def _replace_surrogates(text: str) -> str:
    return text.encode(errors="replace").decode()
