"""Job functions and schedules. Run in production with `python -m app.worker`."""

import asyncio
import json
import signal
from contextlib import suppress
from dataclasses import dataclass
from typing import Any
from uuid import UUID

import structlog
from arq import ArqRedis, cron
from arq.cron import CronJob
from arq.worker import Worker, func
from redis.asyncio import ConnectionPool
from redis.exceptions import RedisError

from app.core.errors import NotFoundError, UnauthorizedError
from app.core.events import RECONNECT_DELAY_SECONDS
from app.core.jobs import QueueName, get_queue_key, serialize_job
from app.core.logging import configure_logging
from app.core.settings import ProductionSettings, Settings
from app.estimator.photo import PhotoEstimator
from app.estimator.text import load_catalog
from app.production import create_integrations
from app.runtime import Integrations, Runtime, open_runtime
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

logger = structlog.get_logger()

JobContext = dict[Any, Any]
"""The runtime and the photo estimator. arq's types require the parameter name `ctx`."""


@dataclass(frozen=True)
class QueueOptions:
    concurrent_job_count: int
    job_timeout_seconds: int = 15
    """arq locks a killed worker's job for the queue's longest timeout plus 10 seconds."""
    poll_delay_seconds: float = 0.02


QUEUES: dict[QueueName, QueueOptions] = {
    "default": QueueOptions(concurrent_job_count=10),
    # A backlog of photos never delays a text estimate.
    "photos": QueueOptions(concurrent_job_count=2),
    "schedules": QueueOptions(5, job_timeout_seconds=300, poll_delay_seconds=0.5),
}
SUBSCRIPTION_CHECK_TIMEOUT_SECONDS = 55
REDIS_CONNECT_TIMEOUT_SECONDS = 10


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


def create_queue_worker(queue_name: QueueName, ctx: JobContext) -> Worker:
    settings: Settings = ctx["runtime"].settings
    queue = QUEUES[queue_name]
    # No socket_timeout: redis-py implements it with asyncio.wait_for, which on Python 3.11 can
    # swallow the cancellation that stops this worker.
    connection_pool = ConnectionPool.from_url(
        settings.redis_url,
        socket_connect_timeout=REDIS_CONNECT_TIMEOUT_SECONDS,
        socket_keepalive=True,
    )
    return Worker(
        functions=[func(estimate_meal), func(estimate_foods), func(notify_estimate_finished)],
        cron_jobs=create_schedules(settings.redis_key_prefix)
        if queue_name == "schedules"
        else None,
        queue_name=get_queue_key(settings.redis_key_prefix, queue_name),
        redis_pool=ArqRedis(
            connection_pool, job_serializer=serialize_job, job_deserializer=json.loads
        ),
        job_serializer=serialize_job,
        job_deserializer=json.loads,
        ctx=dict(ctx),
        max_jobs=queue.concurrent_job_count,
        job_timeout=queue.job_timeout_seconds,
        keep_result=0,
        poll_delay=queue.poll_delay_seconds,
        handle_signals=False,
    )


async def serve_queue(queue_name: QueueName, ctx: JobContext) -> None:
    """An arq worker exits on any Redis error, so a new one replaces it until Redis is back."""
    while True:
        worker = create_queue_worker(queue_name, ctx)
        connection_pool = worker.pool.connection_pool
        try:
            await worker.async_run()
        except RedisError as error:
            logger.error("queue_disconnected", queue=queue_name, error_type=type(error).__name__)
        finally:
            # close() cancels the running jobs, and then fails if Redis is unreachable.
            await asyncio.gather(worker.close(), return_exceptions=True)
            await connection_pool.disconnect()
        await asyncio.sleep(RECONNECT_DELAY_SECONDS)


async def serve_queues(runtime: Runtime) -> None:
    """Run jobs until cancelled. An interrupted job runs again, here or in another worker."""
    load_catalog()
    ctx = {
        "runtime": runtime,
        "photo_estimator": PhotoEstimator(runtime.settings.photo_model_directory),
    }
    async with asyncio.TaskGroup() as tasks:
        for queue_name in QUEUES:
            tasks.create_task(serve_queue(queue_name, ctx))


async def run_worker(settings: Settings, integrations: Integrations) -> None:
    """Serve the queues until SIGINT or SIGTERM."""
    async with open_runtime(settings, integrations) as runtime:
        serve_task = asyncio.create_task(serve_queues(runtime))
        for signal_number in (signal.SIGINT, signal.SIGTERM):
            asyncio.get_running_loop().add_signal_handler(signal_number, serve_task.cancel)
        with suppress(asyncio.CancelledError):
            await serve_task


if __name__ == "__main__":
    configure_logging()
    production_settings = ProductionSettings()
    asyncio.run(run_worker(production_settings, create_integrations(production_settings)))
