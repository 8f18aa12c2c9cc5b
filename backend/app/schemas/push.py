from pydantic import Field

from app.integrations.push import PushPlatform
from app.schemas.base import RequestBody


class PushRegistration(RequestBody):
    platform: PushPlatform
    token: str = Field(max_length=1024, pattern=r"^[A-Za-z0-9_:-]+$")
