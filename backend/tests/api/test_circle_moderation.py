"""Reports, and the operator's command as a separate process."""

import asyncio
import json
import sys
from uuid import uuid4

import pytest

from dev.environment import BACKEND_DIRECTORY
from tests.support.circle import create_friends, list_handles


@pytest.fixture
def run_moderation(settings):
    environment = {
        "DATABASE_URL": settings.database_url,
        "REDIS_URL": settings.redis_url,
        "REDIS_KEY_PREFIX": settings.redis_key_prefix,
        "SECRET_KEY": settings.secret_key.get_secret_value(),
        "PUBLIC_URL": "https://localhost",
        "MEDIA_DIRECTORY": str(settings.media_directory),
        "OPERATOR_NAME": settings.operator_name,
        "SUPPORT_EMAIL": settings.support_email,
        "SMTP_HOST": "localhost",
        "MAIL_SENDER": settings.support_email,
    }

    async def run(*arguments):
        """Return the exit code and the output."""
        process = await asyncio.create_subprocess_exec(
            *(sys.executable, "-m", "app.moderation", *arguments),
            cwd=BACKEND_DIRECTORY,
            env=environment,
            stdout=asyncio.subprocess.PIPE,
            stderr=asyncio.subprocess.STDOUT,
        )
        output, _ = await process.communicate()
        return process.returncode, output.decode()

    return run


async def test_report_from_a_blocked_member_is_listed(create_account, run_moderation):
    reporter, reported = await create_friends(create_account)
    await reported.call("PUT", f"/blocks/{reporter.id}")
    report = {"userId": str(reported.id), "reason": "spam", "details": "Two\nlines"}
    await reporter.call("POST", "/reports", report)

    _, output = await run_moderation("reports", "--limit", "1")

    assert json.loads(output).items() >= (report | {"handle": reported.handle}).items()


async def test_suspension_lasts_until_reinstatement(create_account, run_moderation):
    friend, suspended = await create_friends(create_account)

    await run_moderation("suspend", str(suspended.id))
    assert (await suspended.get("/circle/today")).status_code == 401
    assert await list_handles(friend, "friends") == []

    await run_moderation("reinstate", str(suspended.id))
    assert await list_handles(friend, "friends") == [suspended.handle]


async def test_unknown_account_fails_the_command(base_url, run_moderation):
    user_id = uuid4()

    result = await run_moderation("suspend", str(user_id))

    assert result == (1, f"The account {user_id} does not exist.\n")
