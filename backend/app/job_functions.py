"""The jobs that the worker runs, and the schedules of the periodic ones."""

from contextlib import suppress
from typing import Any
from uuid import UUID

from arq import cron
from arq.cron import CronJob
from arq.worker import func

from app.core.errors import NotFoundError, UnauthorizedError
from app.runtime import Runtime
from app.services import (
    account_deletion,
    estimate_sweep,
    estimation,
    photos,
    push,
    sessions,
    subscription_checks,
)
from app.services.sign_in_codes import purge_expired_codes

JobContext = dict[Any, Any]
"""The runtime and the photo estimator. arq's types require the parameter name `ctx`."""

SUBSCRIPTION_CHECK_TIMEOUT_SECONDS = 55


async def estimate_meal(ctx: JobContext, user_id: str, meal_id: str, version: int) -> None:
    # The meal or its account may have been deleted since the job was enqueued.
    with suppress(NotFoundError, UnauthorizedError):
        await estimation.estimate_meal(
            ctx["runtime"], ctx["photo_estimator"], UUID(user_id), UUID(meal_id), version
        )


async def estimate_foods(ctx: JobContext, user_id: str, meal_id: str, _revision: int) -> None:
    """`_revision` only distinguishes this job's id from that of a job that is finishing."""
    with suppress(NotFoundError, UnauthorizedError):
        await estimation.estimate_pending_foods(ctx["runtime"], UUID(user_id), UUID(meal_id))


async def notify_estimate_finished(ctx: JobContext, user_id: str, meal_id: str) -> None:
    await push.notify_estimate_finished(ctx["runtime"], UUID(user_id), UUID(meal_id))


async def check_subscriptions(ctx: JobContext) -> None:
    await subscription_checks.check_due_subscriptions(ctx["runtime"])


async def sweep_estimates(ctx: JobContext) -> None:
    await estimate_sweep.sweep_stalled_estimates(ctx["runtime"])


async def purge_expired_data(ctx: JobContext) -> None:
    runtime: Runtime = ctx["runtime"]
    async with runtime.create_session() as db:
        await account_deletion.purge_deleted_accounts(db, runtime)
        await photos.purge_orphaned_photos(db, runtime)
        await sessions.purge_expired_sessions(db)
        await purge_expired_codes(db)


QUEUED_JOBS = [func(estimate_meal), func(estimate_foods), func(notify_estimate_finished)]


def create_schedules(key_prefix: str) -> list[CronJob]:
    """arq derives a job's id from its name, so the prefix separates deployments in one Redis."""
    return [
        cron(sweep_estimates, name=f"{key_prefix}:sweep", second=set(range(0, 60, 5))),
        cron(purge_expired_data, name=f"{key_prefix}:purge", minute=set(range(0, 60, 10))),
        cron(
            check_subscriptions,
            name=f"{key_prefix}:subscriptions",
            timeout=SUBSCRIPTION_CHECK_TIMEOUT_SECONDS,
        ),
    ]
