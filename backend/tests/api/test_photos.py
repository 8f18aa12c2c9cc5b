from io import BytesIO
from pathlib import Path
from uuid import UUID, uuid4

import pytest
from PIL import ExifTags, Image

from app.services.photos import purge_orphaned_photos
from dev.environment import BACKEND_DIRECTORY
from tests.support.account import build_manual_meal, build_photo_meal, build_text_meal, encode_image
from tests.support.clock import advance_clock

PHOTO_DIRECTORY = BACKEND_DIRECTORY / "dev" / "photos"
COFFEE_JPEG = (PHOTO_DIRECTORY / "coffee.jpg").read_bytes()
COFFEE_HEIC = (Path(__file__).parent / "fixtures" / "coffee.heic").read_bytes()
COFFEE_PNG = encode_image(Image.open(BytesIO(COFFEE_JPEG)).convert("RGBA"), "PNG")


async def download_photo(account, photo_key, size="full"):
    response = await account.get(f"/media/{photo_key}", params={"size": size})
    return Image.open(BytesIO(response.raise_for_status().content))


@pytest.fixture
def check_is_purged(db, runtime, account):
    """Runs the purge an hour from now and reports whether the photo's file is gone."""

    async def check(photo_key):
        with advance_clock(hours=1):
            await purge_orphaned_photos(db, runtime)
        return not runtime.media_storage.get_path(account.id, UUID(photo_key), "full").exists()

    return check


@pytest.mark.parametrize(
    "image_bytes", [COFFEE_JPEG, COFFEE_HEIC, COFFEE_PNG], ids=["JPEG", "HEIC", "PNG with alpha"]
)
async def test_photo_is_estimated_without_a_question(account, log_photo, image_bytes):
    meal = await log_photo(account, image_bytes)

    assert meal["status"] == "ready"
    assert meal["foods"]


async def test_declared_content_type_is_ignored(account):
    files = {"file": ("meal.heic", COFFEE_JPEG, "image/heic")}

    assert (await account.post("/media", files=files)).status_code == 200


async def test_note_overrides_the_model(account, log_photo):
    meal = await log_photo(account, COFFEE_JPEG, note="hot chocolate")

    assert "Hot chocolate" in [food["name"] for food in meal["foods"]]


async def test_photo_without_food_fails_and_spends_no_allowance(create_account, log_photo):
    account = await create_account(plan="free")

    meal = await log_photo(account, (PHOTO_DIRECTORY / "cat.jpg").read_bytes())

    assert meal["failureCode"] == "no_food_found"
    assert not (await account.call("GET", "/me"))["freeEstimateUsed"]


async def test_photo_backlog_does_not_delay_a_text_estimate(account, run_jobs):
    photo_body = build_photo_meal(await account.upload_photo(COFFEE_JPEG))
    photo_meal = await account.call("POST", "/meals", photo_body)
    text_meal = await account.call("POST", "/meals", build_text_meal())

    await run_jobs(["default"])

    statuses = [(await account.get_meal(meal))["status"] for meal in (photo_meal, text_meal)]
    assert statuses == ["estimating", "ready"]


async def test_photo_is_stored_upright_without_metadata(account):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    exif.get_ifd(ExifTags.IFD.GPSInfo)[ExifTags.GPS.GPSLatitudeRef] = "N"
    image_bytes = encode_image(Image.new("RGB", (80, 40)), exif=exif, comment="private")

    stored_image = await download_photo(account, await account.upload_photo(image_bytes))

    assert stored_image.size == (40, 80)
    assert not {"exif", "xmp", "comment"} & stored_image.info.keys()


async def test_transparent_pixels_become_white(account):
    image_bytes = encode_image(Image.new("RGBA", (40, 40), (0, 0, 0, 0)), "PNG")

    stored_image = await download_photo(account, await account.upload_photo(image_bytes))

    assert stored_image.getpixel((20, 20)) == (255, 255, 255)


async def test_thumbnail_is_a_small_square(account):
    photo_key = await account.upload_photo(COFFEE_JPEG)

    assert (await download_photo(account, photo_key, "thumbnail")).size == (320, 320)


@pytest.mark.parametrize("content", [b"plain text", COFFEE_JPEG[:2000]], ids=["text", "truncated"])
async def test_unreadable_file_is_refused(account, content):
    response = await account.post("/media", files={"file": ("meal.jpg", content)})

    assert response.json()["code"] == "invalid_image"


async def test_repeated_upload_returns_the_same_key(account):
    form = {"data": {"photoKey": str(uuid4())}, "files": {"file": ("meal.jpg", COFFEE_JPEG)}}

    responses = [await account.call("POST", "/media", **form) for _ in range(2)]

    assert responses == [form["data"], form["data"]]


async def test_unused_upload_check_is_purged(account, check_is_purged):
    assert await check_is_purged(await account.upload_photo())


async def test_photo_of_a_meal_is_kept(account, check_is_purged):
    photo_key = await account.upload_photo()
    await account.call("POST", "/meals", build_manual_meal(photoKey=photo_key))

    assert not await check_is_purged(photo_key)


async def test_photo_of_a_deleted_meal_check_is_purged(account, check_is_purged):
    photo_key = await account.upload_photo()
    meal = await account.call("POST", "/meals", build_manual_meal(photoKey=photo_key))

    await account.call("DELETE", f"/meals/{meal['id']}")

    assert await check_is_purged(photo_key)
