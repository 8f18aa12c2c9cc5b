"""An API client for one signed-in account, and request bodies."""

import asyncio
import json
from contextlib import asynccontextmanager
from datetime import UTC, datetime
from io import BytesIO
from uuid import UUID, uuid4

import httpx
from PIL import Image
from websockets.asyncio.client import connect

EVENT_TIMEOUT_SECONDS = 10


def get_utc_date():
    return datetime.now(UTC).date().isoformat()


def build_text_meal(text="two eggs and toast", **overrides):
    meal = {"id": str(uuid4()), "localDate": get_utc_date(), "slot": "lunch", "source": "text"}
    return meal | {"text": text} | overrides


def build_nutrients(kcal=100):
    return {"kcal": kcal, "proteinG": 10, "carbsG": 8, "fatG": 3, "fiberG": 1}


def build_known_food(name="Soup", kcal=100):
    food = {"id": str(uuid4()), "name": name, "amount": 1, "unit": "serving"}
    return food | {"nutrients": build_nutrients(kcal)}


def build_manual_meal(**overrides):
    meal = {"id": str(uuid4()), "localDate": get_utc_date(), "slot": "lunch", "source": "manual"}
    return meal | {"name": "Soup", "foods": [build_known_food()]} | overrides


def build_photo_meal(photo_key, **overrides):
    meal = {"id": str(uuid4()), "localDate": get_utc_date(), "slot": "lunch", "source": "photo"}
    return meal | {"photoKey": photo_key} | overrides


def build_weight(**overrides):
    return {"id": str(uuid4()), "date": get_utc_date(), "weightKg": 70.5} | overrides


def encode_image(image=None, image_format="JPEG", **options):
    output = BytesIO()
    (image or Image.new("RGB", (64, 48), "orange")).save(output, image_format, **options)
    return output.getvalue()


class Account(httpx.AsyncClient):
    def __init__(self, base_url, session):
        self.token = session["token"]
        self.id = UUID(session["profile"]["id"])
        self.email = session["profile"]["email"]
        self.handle = session["profile"]["handle"]
        super().__init__(
            base_url=base_url,
            headers={"Authorization": f"Bearer {self.token}"},
            timeout=30,
            verify=False,  # Plain HTTP on loopback: skips loading the certificate store.
        )

    async def call(self, method, path, body=None, **options):
        """Return the JSON of a response that must be successful."""
        response = await self.request(method, path, json=body, **options)
        assert response.is_success, f"{response.status_code} {response.text}"
        return response.json() if response.content else None

    async def get_meal(self, meal):
        meals = await self.call("GET", "/meals", params={"date": meal["localDate"]})
        return next(stored for stored in meals if stored["id"] == meal["id"])

    async def upload_photo(self, image_bytes=None):
        files = {"file": ("meal.jpg", image_bytes or encode_image(), "image/jpeg")}
        return (await self.call("POST", "/media", files=files))["photoKey"]

    async def register_push_token(self, token=None):
        token = token or uuid4().hex
        await self.call("PUT", "/push-token", {"platform": "ios", "token": token})
        return token

    @asynccontextmanager
    async def open_events(self, base_url=None):
        """Yield an authenticated WebSocket, on this client's server unless `base_url` is given."""
        socket_url = str(base_url or self.base_url).replace("http", "ws", 1).rstrip("/")
        async with connect(f"{socket_url}/events", proxy=None) as socket:
            await socket.send(json.dumps({"token": self.token}))
            assert await receive_event(socket) == "connected"
            yield socket


async def receive_event(socket):
    async with asyncio.timeout(EVENT_TIMEOUT_SECONDS):
        return json.loads(await socket.recv())["type"]
