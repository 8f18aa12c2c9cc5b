"""Request body limits."""

from starlette.types import ASGIApp, Message, Receive, Scope, Send

from app.core.error_handlers import create_error_response

MAX_JSON_BODY_BYTES = 64 * 1024
MAX_PHOTO_BODY_BYTES = 15 * 1024 * 1024
LIMIT_MESSAGE = (
    f"The request body exceeds its limit: {MAX_JSON_BODY_BYTES // 1024} KB for JSON, "
    f"{MAX_PHOTO_BODY_BYTES // 1024**2} MB for a photo."
)


class BodyLimitMessageMiddleware:
    """Replaces Starlette's plain-text 413 response with an error body that names the limits."""

    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        is_replaced = False

        async def send_or_replace(message: Message) -> None:
            nonlocal is_replaced
            if message["type"] == "http.response.start" and message["status"] == 413:
                is_replaced = True
                response = create_error_response(413, "body_too_large", LIMIT_MESSAGE)
                await response(scope, receive, send)
            elif not is_replaced:
                await send(message)

        await self._app(scope, receive, send_or_replace)
