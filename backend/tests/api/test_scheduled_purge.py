"""The scheduled job. The tests of account deletion and of photos cover its other steps."""

import pytest
from sqlalchemy import func, select

from app.job_functions import purge_expired_data
from app.models import SignInCode, UserSession
from tests.support.clock import advance_clock


@pytest.mark.parametrize(("elapsed_minutes", "expected_count"), [(9, 1), (11, 0)])
async def test_only_an_expired_code_is_purged(
    client, db, runtime, account, elapsed_minutes, expected_count
):
    await client.post("/auth/request", json={"email": account.email})

    with advance_clock(minutes=elapsed_minutes):
        await purge_expired_data({"runtime": runtime})

    code_count = await db.scalar(select(func.count()).where(SignInCode.email == account.email))
    assert code_count == expected_count


@pytest.mark.parametrize(("elapsed_days", "expected_count"), [(89, 1), (91, 0)])
async def test_only_an_expired_session_is_purged(
    db, runtime, account, elapsed_days, expected_count
):
    with advance_clock(days=elapsed_days):
        await purge_expired_data({"runtime": runtime})

    session_count = await db.scalar(select(func.count()).where(UserSession.user_id == account.id))
    assert session_count == expected_count
