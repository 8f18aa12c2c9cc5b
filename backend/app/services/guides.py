"""A user's guide and its history."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from app.core.clock import calculate_age, get_local_date
from app.models import Guide, User
from app.runtime import Runtime
from app.schemas.guides import GuideInputs, GuidePreview
from app.services.changes import begin_change, commit_change
from app.services.circle.events import capture_shared_profile, notify_contacts
from app.services.guide_formula import calculate_guide
from app.services.profiles import get_user


async def preview_guide(db: AsyncSession, user_id: UUID, inputs: GuideInputs) -> GuidePreview:
    return _calculate_for_user(await get_user(db, user_id), inputs)


async def save_guide(
    db: AsyncSession, runtime: Runtime, user_id: UUID, inputs: GuideInputs
) -> Guide:
    """Apply `inputs` from the user's today on. Earlier days keep their guide."""
    user = await begin_change(db, user_id)
    shared_profile = capture_shared_profile(user)
    values = {
        **inputs.model_dump(mode="json", exclude={"birth_date"}),
        **_calculate_for_user(user, inputs).model_dump(exclude={"steps"}),
        "user_id": user_id,
        "revision": user.revision,
    }
    today = get_local_date(user.time_zone)
    # A row is dated after today when the user has since crossed time zones westward.
    later_dates = await db.scalars(
        select(Guide.effective_date).where(Guide.user_id == user_id, Guide.effective_date > today)
    )
    for later_date in later_dates.all():
        await db.merge(Guide(effective_date=later_date, **values))
    guide = await db.merge(Guide(effective_date=today, **values))
    user.birth_date = inputs.birth_date
    user.guide_setup_done = True
    await commit_change(db, runtime, user)
    if capture_shared_profile(user) != shared_profile:
        await notify_contacts(db, runtime, user_id)
    return guide


def _calculate_for_user(user: User, inputs: GuideInputs) -> GuidePreview:
    return calculate_guide(inputs, calculate_age(inputs.birth_date, get_local_date(user.time_zone)))
