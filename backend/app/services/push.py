"""Push tokens, and the notification that a photo estimate has finished."""

import asyncio
from uuid import UUID

import structlog
from sqlalchemy import delete, or_, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from app.core.clock import get_current_time
from app.integrations.push import PushError, PushMessage, PushPlatform, PushResult
from app.models import PushToken, UserSession
from app.runtime import Runtime
from app.schemas.push import PushRegistration
from app.services.meal_changes import find_meal

logger = structlog.get_logger()

ESTIMATE_TEXTS = {
    "ready": "Your meal estimate is ready",
    "failed": "We couldn’t estimate your meal. Tap to try again or enter it yourself.",
}
"""By meal status. The texts name no food: they cross Apple's and Google's servers."""


async def register_token(db: AsyncSession, session_id: UUID, body: PushRegistration) -> None:
    """Replace this session's token, and take the token from any other session."""
    await db.execute(
        delete(PushToken).where(
            or_(PushToken.session_id == session_id, PushToken.token == body.token)
        )
    )
    await db.execute(
        insert(PushToken)
        .values(session_id=session_id, platform=body.platform, token=body.token)
        .on_conflict_do_nothing()
    )
    await db.commit()


async def notify_estimate_finished(runtime: Runtime, user_id: UUID, meal_id: UUID) -> None:
    async with runtime.create_session() as db:
        meal = await find_meal(db, user_id, meal_id)
    if meal is not None and meal.status in ESTIMATE_TEXTS:
        await send_push(runtime, user_id, PushMessage(ESTIMATE_TEXTS[meal.status], meal_id))


async def send_push(runtime: Runtime, user_id: UUID, message: PushMessage) -> None:
    """Send `message` to each signed-in device of the user. A failure is only logged."""
    async with runtime.create_session() as db:
        push_tokens = await db.scalars(
            select(PushToken)
            .join(UserSession)
            .where(UserSession.user_id == user_id, UserSession.expires_at > get_current_time())
        )
        deliveries = [_send_to_device(runtime, token, message) for token in push_tokens]
    await asyncio.gather(*deliveries)


async def _send_to_device(runtime: Runtime, push_token: PushToken, message: PushMessage) -> None:
    sender = runtime.integrations.push_senders.get(PushPlatform(push_token.platform))
    if sender is None:
        logger.warning("push_not_configured", platform=push_token.platform)
        return
    try:
        result = await sender.send_message(push_token.token, message)
    except PushError as error:
        logger.error("push_failed", platform=push_token.platform, cause=str(error))
        return
    if result is PushResult.DEAD_TOKEN:
        async with runtime.create_session() as db:
            await db.execute(delete(PushToken).where(PushToken.token == push_token.token))
            await db.commit()
