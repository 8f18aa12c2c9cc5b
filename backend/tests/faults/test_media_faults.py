from contextlib import contextmanager
from uuid import uuid4

import pytest

from app.core.rate_limits import RateLimit
from app.services import photo_uploads
from tests.support.account import build_photo_meal, build_text_meal, encode_image


@pytest.fixture
def make_media_unwritable(settings, account):
    """A file in place of the account's directory also stops root, which ignores permissions."""

    @contextmanager
    def make_unwritable():
        path = settings.media_directory / str(account.id)
        path.parent.mkdir(parents=True, exist_ok=True)
        path.touch()
        yield
        path.unlink()

    return make_unwritable


def upload_photo(account, photo_key):
    return account.post("/media", data={"photoKey": photo_key}, files={"file": encode_image()})


async def test_failed_upload_gives_503_and_stores_no_photo(account, make_media_unwritable):
    photo_key = str(uuid4())

    with make_media_unwritable():
        response = await upload_photo(account, photo_key)

    assert (response.status_code, response.json()["code"]) == (503, "unavailable")
    meal_response = await account.post("/meals", json=build_photo_meal(photo_key))
    assert meal_response.json()["code"] == "unknown_photo"


async def test_upload_succeeds_after_more_failures_than_the_daily_limit(
    account, make_media_unwritable, monkeypatch
):
    monkeypatch.setattr(photo_uploads, "UPLOAD_LIMIT", RateLimit("uploads", "2/day"))
    photo_key = str(uuid4())
    with make_media_unwritable():
        for _ in range(3):
            await upload_photo(account, photo_key)

    await upload_photo(account, photo_key)

    assert (await account.get(f"/media/{photo_key}")).status_code == 200


async def test_typed_meal_is_estimated_while_uploads_fail(
    account, make_media_unwritable, wait_for_estimate
):
    with make_media_unwritable():
        meal = await account.call("POST", "/meals", build_text_meal())

        assert (await wait_for_estimate(meal))["status"] == "ready"
