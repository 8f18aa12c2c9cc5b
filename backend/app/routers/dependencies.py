"""Dependencies that route handlers declare."""

from collections.abc import AsyncIterator
from typing import Annotated
from uuid import UUID

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlalchemy.ext.asyncio import AsyncSession
from starlette.requests import HTTPConnection

from app.core.errors import UnauthorizedError
from app.runtime import Runtime
from app.services.sessions import Identity, authenticate_token

bearer_scheme = HTTPBearer(auto_error=False)


async def get_runtime(connection: HTTPConnection) -> Runtime:
    runtime: Runtime = connection.app.state.runtime
    return runtime


AppRuntime = Annotated[Runtime, Depends(get_runtime)]


# Every request resolves the dependencies below, and each `Depends` costs time, so they read the
# runtime from the request instead of declaring it.


async def open_database_session(request: Request) -> AsyncIterator[AsyncSession]:
    """Services commit their own changes; anything uncommitted is rolled back."""
    runtime = await get_runtime(request)
    is_read = request.method == "GET"
    async with runtime.create_read_session() if is_read else runtime.create_session() as db:
        yield db


Database = Annotated[AsyncSession, Depends(open_database_session, scope="function")]
Credentials = Annotated[HTTPAuthorizationCredentials | None, Depends(bearer_scheme)]


async def get_identity(request: Request, db: Database, credentials: Credentials) -> Identity:
    if credentials is None:
        raise UnauthorizedError
    return await authenticate_token(db, await get_runtime(request), credentials.credentials)


CurrentIdentity = Annotated[Identity, Depends(get_identity)]


async def get_user_id(request: Request, db: Database, credentials: Credentials) -> UUID:
    return (await get_identity(request, db, credentials)).user_id


CurrentUserId = Annotated[UUID, Depends(get_user_id)]


async def get_ip_address(request: Request) -> str:
    """Behind a proxy, uvicorn's `--forwarded-allow-ips` makes this the client's address."""
    return request.client.host if request.client else "unknown"


IpAddress = Annotated[str, Depends(get_ip_address)]
