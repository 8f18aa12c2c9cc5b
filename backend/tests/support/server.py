"""A real uvicorn server on a free loopback port, in the test's event loop."""

import asyncio
from contextlib import asynccontextmanager

import uvicorn


@asynccontextmanager
async def serve_app(app):
    """Yield the server's base URL."""
    server = uvicorn.Server(uvicorn.Config(app, port=0, log_level="warning"))
    serve_task = asyncio.create_task(server.serve())
    while not server.started:
        assert not serve_task.done(), "uvicorn exited during startup"
        await asyncio.sleep(0.01)
    try:
        yield f"http://127.0.0.1:{server.servers[0].sockets[0].getsockname()[1]}"
    finally:
        server.should_exit = True
        await serve_task
