from typing import Annotated

from pydantic import AfterValidator, EmailStr, Field

from app.schemas.base import RequestBody, ResponseBody
from app.schemas.profile import ProfileResponse

Email = Annotated[EmailStr, AfterValidator(str.lower)]


class SignInRequest(RequestBody):
    email: Email


class SignInVerification(RequestBody):
    email: Email
    code: str = Field(pattern=r"^[0-9]{6}$")


class SessionResponse(ResponseBody):
    token: str
    profile: ProfileResponse


class SocketAuthentication(RequestBody):
    token: str
