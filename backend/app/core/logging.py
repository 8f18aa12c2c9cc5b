"""Structured logs. They hold route templates and ids, never tokens, meal text or weights."""

import logging
import time
import traceback

import structlog
from starlette.types import ASGIApp, Message, Receive, Scope, Send
from structlog.typing import ExcInfo

logger = structlog.get_logger()


def configure_logging(minimum_level: int = logging.INFO) -> None:
    structlog.configure(
        processors=[
            structlog.processors.add_log_level,
            structlog.processors.TimeStamper(fmt="iso"),
            structlog.processors.ExceptionRenderer(_format_exception),
            structlog.processors.JSONRenderer(),
        ],
        wrapper_class=structlog.make_filtering_bound_logger(minimum_level),
        cache_logger_on_first_use=True,
    )
    # Below WARNING, uvicorn logs clients' addresses, and httpx logs URLs that hold store tokens.
    logging.basicConfig(handlers=[_LibraryLogHandler(logging.WARNING)], force=True)
    logging.getLogger("uvicorn").handlers.clear()
    logging.getLogger("uvicorn").propagate = True


def _format_exception(exc_info: ExcInfo) -> str:
    """Format the stack and the type only, since the message may quote a user's input."""
    exception_type, _, stack = exc_info
    return "".join([*traceback.format_tb(stack), exception_type.__name__])


class _LibraryLogHandler(logging.Handler):
    """Writes the standard library's log records as structured logs."""

    def emit(self, record: logging.LogRecord) -> None:
        if isinstance(record.args, tuple):
            record.args = tuple(
                type(argument).__name__ if isinstance(argument, BaseException) else argument
                for argument in record.args
            )
        logger.log(
            record.levelno, record.getMessage(), logger=record.name, exc_info=record.exc_info
        )


class RequestLogMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        start_time = time.perf_counter()

        async def log_and_send(message: Message) -> None:
            if message["type"] == "http.response.start":
                logger.info(
                    "request",
                    method=scope["method"],
                    route=getattr(scope.get("route"), "path", None),
                    status=message["status"],
                    duration_ms=round((time.perf_counter() - start_time) * 1000, 1),
                )
            await send(message)

        await self._app(scope, receive, log_and_send)
