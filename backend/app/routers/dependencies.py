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


async def open_database_session(runtime: AppRuntime) -> AsyncIterator[AsyncSession]:
    """Services commit their own changes; anything uncommitted is rolled back."""
    async with runtime.create_session() as db:
        yield db


Database = Annotated[AsyncSession, Depends(open_database_session, scope="function")]


async def get_identity(
    db: Database,
    runtime: AppRuntime,
    credentials: Annotated[HTTPAuthorizationCredentials | None, Depends(bearer_scheme)],
) -> Identity:
    if credentials is None:
        raise UnauthorizedError
    return await authenticate_token(db, runtime, credentials.credentials)


CurrentIdentity = Annotated[Identity, Depends(get_identity)]


async def get_user_id(identity: CurrentIdentity) -> UUID:
    return identity.user_id


CurrentUserId = Annotated[UUID, Depends(get_user_id)]


async def get_ip_address(request: Request) -> str:
    """Behind a proxy, uvicorn's `--forwarded-allow-ips` makes this the client's address."""
    return request.client.host if request.client else "unknown"


IpAddress = Annotated[str, Depends(get_ip_address)]
