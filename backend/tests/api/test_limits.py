"""Each limit refuses with a message that names it. Sign-in code limits are in test_sign_in.py."""

import asyncio
import json
import struct
import zlib
from uuid import UUID, uuid4

import httpx
import pytest
from PIL import Image

from app.core.body_limits import MAX_JSON_BODY_BYTES, MAX_PHOTO_BODY_BYTES
from app.main import create_app
from app.services.allowance import ESTIMATE_LIMIT
from app.services.photo_uploads import UPLOAD_LIMIT
from tests.support.account import (
    build_known_food,
    build_manual_meal,
    build_nutrients,
    build_text_meal,
    build_weight,
    encode_image,
)
from tests.support.circle import create_member
from tests.support.codes import create_email
from tests.support.server import serve_app

BODY_LIMITS = [
    ("/meals", "application/json", MAX_JSON_BODY_BYTES, "64 KB"),
    ("/media", "multipart/form-data; boundary=b", MAX_PHOTO_BODY_BYTES, "15 MB"),
]
FILE_PART_HEADER = b'--b\r\nContent-Disposition: form-data; name="file"; filename="a.jpg"\r\n\r\n'
FOOD_PATH = f"/foods/{UUID(int=0)}"
GUIDE_INPUTS = {"enabled": False, "birthDate": "1990-01-01"}


def assert_refused(response, status_code, limit_text):
    assert response.status_code == status_code
    assert limit_text in response.json()["message"]


async def send_unfinished_request(account, path, headers, body=b""):
    """Return the response to a request whose body never ends, so it cannot have been awaited."""
    reader, writer = await asyncio.open_connection(account.base_url.host, account.base_url.port)
    headers |= {"Host": "localhost", "Authorization": f"Bearer {account.token}"}
    header_lines = "".join(f"{name}: {value}\r\n" for name, value in headers.items())
    writer.write(f"POST {path} HTTP/1.1\r\n{header_lines}\r\n".encode() + body)
    async with asyncio.timeout(20):
        response = await reader.readuntil(b"}")
    writer.close()
    return response.decode()


def encode_png_header(width, height):
    """The file ends before its pixels, so only a refusal that precedes decoding names the limit."""
    png = encode_image(Image.new("RGB", (1, 1)), "PNG")
    header_chunk = b"IHDR" + struct.pack(">II", width, height) + png[24:29]
    return png[:12] + header_chunk + struct.pack(">I", zlib.crc32(header_chunk)) + png[33:]


async def consume_limit(runtime, limit, account, use_count):
    for _ in range(use_count):
        await runtime.rate_limiter.consume(limit, account.id)


@pytest.mark.parametrize(("path", "content_type", "byte_limit", "limit_text"), BODY_LIMITS)
async def test_declared_oversized_body_is_refused_before_it_arrives(
    account, path, content_type, byte_limit, limit_text
):
    headers = {"Content-Type": content_type, "Content-Length": byte_limit + 1}

    response = await send_unfinished_request(account, path, headers)

    assert response.startswith("HTTP/1.1 413")
    assert limit_text in response


@pytest.mark.parametrize(("path", "content_type", "byte_limit", "limit_text"), BODY_LIMITS)
async def test_chunked_body_is_refused_when_it_passes_the_limit(
    account, path, content_type, byte_limit, limit_text
):
    headers = {"Content-Type": content_type, "Transfer-Encoding": "chunked"}
    chunk = FILE_PART_HEADER.ljust(byte_limit + 1)

    response = await send_unfinished_request(
        account, path, headers, b"%x\r\n%s\r\n" % (len(chunk), chunk)
    )

    assert response.startswith("HTTP/1.1 413")
    assert limit_text in response


async def test_json_body_at_the_limit_is_accepted(account):
    content = json.dumps(build_weight()).ljust(MAX_JSON_BODY_BYTES)

    response = await account.post(
        "/weights", content=content, headers={"Content-Type": "application/json"}
    )

    assert response.status_code == 200


async def test_photo_of_fifteen_million_bytes_is_accepted(account):
    response = await account.post("/media", files={"file": encode_image().ljust(15_000_000)})

    assert response.status_code == 200


async def test_compressed_json_body_is_not_decompressed(account):
    content = zlib.compress(json.dumps(build_weight()).ljust(30_000_000).encode())
    headers = {"Content-Type": "application/json", "Content-Encoding": "deflate"}

    response = await account.post("/weights", content=content, headers=headers)

    assert response.status_code in (400, 422)


@pytest.mark.filterwarnings("ignore::PIL.Image.DecompressionBombWarning")
@pytest.mark.parametrize("size", [(10_000, 5_001), (10_000, 10_000), (100_000, 100_000)])
async def test_image_above_fifty_megapixels_is_refused_before_decoding(account, size):
    response = await account.post("/media", files={"file": encode_png_header(*size)})

    assert_refused(response, 422, "50 megapixels")


async def test_image_of_fifty_megapixels_is_accepted(account):
    image_bytes = encode_image(Image.new("L", (10_000, 5_000)))

    assert (await account.post("/media", files={"file": image_bytes})).status_code == 200


@pytest.mark.parametrize("size", [(1, 60_000), (60_000, 1)])
async def test_image_with_an_extreme_aspect_ratio_is_refused(account, size):
    image_bytes = encode_image(Image.new("L", size), "PNG")

    response = await account.post("/media", files={"file": image_bytes})

    assert_refused(response, 422, "aspect ratio")


async def test_meal_with_fifty_one_foods_is_refused(account):
    meal = build_manual_meal(foods=[build_known_food() for _ in range(51)])

    assert_refused(await account.post("/meals", json=meal), 422, "50")


async def test_fifty_first_food_is_refused(account):
    meal = build_manual_meal(foods=[build_known_food() for _ in range(50)])
    await account.call("POST", "/meals", meal)
    food = {"id": str(uuid4()), "name": "Jam", "nutrients": build_nutrients()}

    assert_refused(await account.post(f"/meals/{meal['id']}/foods", json=food), 422, "50")


async def test_estimate_above_the_daily_limit_is_refused_and_not_stored(account, runtime):
    await consume_limit(runtime, ESTIMATE_LIMIT, account, 199)
    await account.call("POST", "/meals", build_text_meal())

    response = await account.post("/meals", json=build_text_meal())

    assert_refused(response, 429, "estimates is 200 per 1 day")
    assert len((await account.call("GET", "/sync"))["meals"]) == 1


async def test_manual_meal_is_accepted_above_the_daily_limit(account, runtime):
    await consume_limit(runtime, ESTIMATE_LIMIT, account, 200)

    assert (await account.post("/meals", json=build_manual_meal())).status_code == 200


@pytest.mark.parametrize("last_upload", [encode_image(), b"text"], ids=["valid", "unreadable"])
async def test_upload_above_the_daily_limit_is_refused(account, runtime, last_upload):
    await consume_limit(runtime, UPLOAD_LIMIT, account, 199)
    assert (await account.post("/media", files={"file": last_upload})).status_code != 429

    response = await account.post("/media", files={"file": encode_image()})

    assert_refused(response, 429, "uploads is 200 per 1 day")


@pytest.mark.parametrize(
    ("path", "limit_name"),
    [("/circle/search", "handle searches"), ("/friendships", "friend requests")],
)
async def test_sixty_first_lookup_in_an_hour_names_its_limit(create_account, path, limit_name):
    member = await create_member(create_account)

    responses = [await member.post(path, json={"handle": "nobody"}) for _ in range(61)]

    assert_refused(responses[-1], 429, f"{limit_name} is 60 per 1 hour")


async def test_sixty_first_handle_change_in_an_hour_is_refused(account, create_account):
    """A refused change reveals that a handle exists, as a search does."""
    body = {"handle": (await create_member(create_account, age=15)).handle}

    responses = [await account.patch("/me", json=body) for _ in range(61)]

    assert_refused(responses[-1], 429, "handle changes is 60 per 1 hour")


async def test_codes_for_different_addresses_share_the_limit_of_their_ip_address(runtime):
    overrides = {"sign_in_requests_per_ip": "2/hour"}
    app = create_app(runtime.settings.model_copy(update=overrides), runtime.integrations)

    async with serve_app(app) as url, httpx.AsyncClient(base_url=url) as client:
        responses = [
            await client.post("/auth/request", json={"email": create_email()}) for _ in range(3)
        ]

    assert [response.status_code for response in responses[:2]] == [204, 204]
    assert_refused(responses[2], 429, "codes per IP address is 2 per 1 hour")


@pytest.mark.parametrize(
    ("method", "path", "body", "limit_text"),
    [
        ("POST", "/weights", build_weight(weightKg=19.9), "20"),
        ("POST", "/weights", build_weight(weightKg=400.1), "400"),
        ("POST", "/weights", build_weight(weightKg=float("nan")), "finite"),
        ("PUT", "/guide", GUIDE_INPUTS | {"weightKg": 19.9}, "20"),
        ("PUT", "/guide", GUIDE_INPUTS | {"weightKg": 400.1}, "400"),
        ("PUT", "/guide", GUIDE_INPUTS | {"heightCm": 99.9}, "100"),
        ("PUT", "/guide", GUIDE_INPUTS | {"heightCm": 250.1}, "250"),
        ("PATCH", FOOD_PATH, {"amount": 0}, "0.001"),
        ("PATCH", FOOD_PATH, {"amount": float("inf")}, "finite"),
        ("PATCH", FOOD_PATH, {"nutrients": build_nutrients(kcal=-1)}, "equal to 0"),
    ],
)
async def test_number_outside_its_range_is_refused(account, method, path, body, limit_text):
    response = await account.request(
        method, path, content=json.dumps(body), headers={"Content-Type": "application/json"}
    )

    assert_refused(response, 422, limit_text)


async def test_amount_that_scales_a_nutrient_past_its_limit_is_refused(account):
    food = build_known_food(kcal=0)
    await account.call("POST", "/meals", build_manual_meal(foods=[food]))

    response = await account.patch(f"/foods/{food['id']}", json={"amount": 100_000})

    assert_refused(response, 422, "25000 g")


async def test_fifty_concurrent_first_meals_of_a_free_user_yield_one_estimate(
    create_account, run_jobs
):
    account = await create_account(plan="free")

    responses = await asyncio.gather(
        *(account.post("/meals", json=build_text_meal()) for _ in range(50))
    )
    await run_jobs()

    assert sorted(response.status_code for response in responses) == [200] + [402] * 49
    page = await account.call("GET", "/sync")
    [meal] = page["meals"]
    assert (meal["status"], meal["id"]) == ("ready", page["profile"]["freeEstimateMealId"])
