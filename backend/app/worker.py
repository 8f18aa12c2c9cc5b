"""The process that serves the job queues. Run in production with `python -m app.worker`."""

import asyncio
import json
import signal
from contextlib import suppress
from dataclasses import dataclass

import structlog
from arq import ArqRedis
from arq.worker import Worker
from redis.asyncio import ConnectionPool
from redis.exceptions import RedisError

from app.core.events import RECONNECT_DELAY_SECONDS
from app.core.jobs import QueueName, get_queue_key, serialize_job
from app.core.logging import configure_logging
from app.core.settings import ProductionSettings, Settings
from app.estimator.photo import PhotoEstimator
from app.estimator.text import load_catalog
from app.job_functions import QUEUED_JOBS, JobContext, create_schedules
from app.production import create_integrations
from app.runtime import Integrations, Runtime, open_runtime

logger = structlog.get_logger()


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
REDIS_CONNECT_TIMEOUT_SECONDS = 10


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
        functions=QUEUED_JOBS,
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
