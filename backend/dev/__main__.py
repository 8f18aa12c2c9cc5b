"""The development entry point: `python -m dev <command>`."""

import argparse
import asyncio
import logging
import sys

import uvicorn
import uvloop
from alembic import command

from app.core.logging import configure_logging
from app.core.settings import Settings
from app.runtime import open_runtime
from dev import environment
from dev.application import create_development_app, create_fake_integrations
from dev.seed import seed_test_logins


def parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(prog="python -m dev")
    parser.add_argument(
        "command", choices=["prepare", "reset", "api", "worker", "check-migrations"]
    )
    parser.add_argument("--host", default="127.0.0.1")
    parser.add_argument("--port", type=int, default=8000)
    parser.add_argument("--suffix", default="", help="selects a separate database and Redis prefix")
    parser.add_argument("--quiet", action="store_true", help="log warnings and errors only")
    return parser.parse_args()


async def prepare_data(settings: Settings) -> None:
    await environment.prepare_database(settings)
    async with open_runtime(settings, create_fake_integrations(settings)) as runtime:
        await seed_test_logins(runtime)


async def check_migrations() -> None:
    """Fail if the migrations, applied to an empty database, differ from the models."""
    settings = await environment.create_settings("_migration_check")
    try:
        await environment.prepare_database(settings)
        await asyncio.to_thread(command.check, environment.create_alembic_config(settings))
    finally:
        await environment.drop_stored_data(settings)


async def run_command(arguments: argparse.Namespace) -> None:
    public_url = f"http://localhost:{arguments.port}"
    settings = await environment.create_settings(arguments.suffix, public_url)
    match arguments.command:
        case "prepare":
            await prepare_data(settings)
        case "reset":
            await environment.drop_stored_data(settings)
            await prepare_data(settings)
        case "api":
            app = create_development_app(settings)
            config = uvicorn.Config(app, arguments.host, arguments.port, log_level="warning")
            await uvicorn.Server(config).serve()
        case "worker":
            # Imported on use, so that the API process does not load ONNX Runtime.
            from app.worker import run_worker

            await run_worker(settings, create_fake_integrations(settings))
        case "check-migrations":
            await check_migrations()


if __name__ == "__main__":
    parsed_arguments = parse_arguments()
    configure_logging(logging.WARNING if parsed_arguments.quiet else logging.INFO)
    try:
        uvloop.run(run_command(parsed_arguments))
    except environment.ServiceUnreachableError as error:
        sys.exit(str(error))
    except KeyboardInterrupt:
        pass
