"""The operator's command: `python -m app.moderation`, with the API's environment variables."""

import argparse
import asyncio
import json
import sys
from uuid import UUID

from app.core.errors import NotFoundError
from app.core.settings import ProductionSettings
from app.production import create_integrations
from app.runtime import open_runtime
from app.services.circle import moderation

DEFAULT_REPORT_COUNT = 50


def parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(prog="python -m app.moderation")
    commands = parser.add_subparsers(dest="command", required=True)
    reports = commands.add_parser("reports", help="print the newest reports as JSON lines")
    reports.add_argument("--limit", type=int, default=DEFAULT_REPORT_COUNT)
    suspend = commands.add_parser("suspend", help="sign an account out, hide it, refuse sign-in")
    suspend.add_argument("user_id", type=UUID)
    reinstate = commands.add_parser("reinstate", help="lift a suspension")
    reinstate.add_argument("user_id", type=UUID)
    return parser.parse_args()


async def run_command(arguments: argparse.Namespace) -> None:
    settings = ProductionSettings()
    async with (
        open_runtime(settings, create_integrations(settings)) as runtime,
        runtime.create_session() as db,
    ):
        match arguments.command:
            case "reports":
                for report, suspended_at in await moderation.list_reports(db, arguments.limit):
                    fields = {
                        "createdAt": report.created_at,
                        "userId": report.reported_id,
                        "handle": report.reported_handle,
                        "suspendedAt": suspended_at,
                        "reporterId": report.reporter_id,
                        "reason": report.reason,
                        "details": report.details,
                    }
                    # JSON escapes the terminal control characters that `details` may contain.
                    print(json.dumps(fields, default=str))
            case "suspend":
                await moderation.suspend_account(db, runtime, arguments.user_id)
                print(f"Suspended {arguments.user_id}")
            case "reinstate":
                await moderation.reinstate_account(db, runtime, arguments.user_id)
                print(f"Reinstated {arguments.user_id}")


if __name__ == "__main__":
    try:
        asyncio.run(run_command(parse_arguments()))
    except NotFoundError as error:
        sys.exit(error.message)
