"""The HTTP and WebSocket application."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI
from fastapi.staticfiles import StaticFiles
from starlette.middleware.body_limit import RequestBodyLimitMiddleware

from app.core.body_limits import MAX_JSON_BODY_BYTES, BodyLimitMessageMiddleware
from app.core.error_handlers import add_error_handlers
from app.core.logging import RequestLogMiddleware
from app.core.settings import Settings
from app.routers import api_router
from app.runtime import Integrations, open_runtime

API_TITLE = "Forkful API"
API_VERSION = "1.0.0"


def create_app(settings: Settings, integrations: Integrations) -> FastAPI:
    @asynccontextmanager
    async def manage_lifespan(app: FastAPI) -> AsyncIterator[None]:
        async with open_runtime(settings, integrations) as runtime:
            app.state.runtime = runtime
            relay_task = asyncio.create_task(runtime.events.relay_forever())
            yield
            # On Python 3.11 a Redis command can swallow a cancellation, so it is repeated.
            while relay_task.cancel():
                await asyncio.wait([relay_task], timeout=1)

    app = FastAPI(title=API_TITLE, version=API_VERSION, lifespan=manage_lifespan, openapi_url=None)
    app.include_router(api_router)
    app.mount("/static", StaticFiles(packages=[("app", "static")]))
    add_error_handlers(app)
    # The middleware added last runs first.
    app.add_middleware(RequestBodyLimitMiddleware, max_body_size=MAX_JSON_BODY_BYTES)
    app.add_middleware(BodyLimitMessageMiddleware)
    app.add_middleware(RequestLogMiddleware)
    return app
