from fastapi import APIRouter
from redis.exceptions import RedisError
from sqlalchemy import select

from app.core.errors import UnavailableError
from app.routers.dependencies import AppRuntime, Database

router = APIRouter(tags=["health"])


@router.get("/health")
async def check_health(db: Database, runtime: AppRuntime) -> dict[str, str]:
    """Answers 200 when PostgreSQL and Redis respond, and 503 otherwise."""
    await db.execute(select(1))
    try:
        await runtime.redis.ping()
    except RedisError as error:
        raise UnavailableError("unavailable", "Redis is unavailable.") from error
    return {"status": "ok"}
