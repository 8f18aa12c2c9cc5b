"""Server settings, read from environment variables of the same name in upper case."""

from pathlib import Path
from typing import Annotated, Literal

import limits
from pydantic import AfterValidator, BaseModel, EmailStr, Field, FilePath, SecretStr, validate_email
from pydantic_settings import BaseSettings, SettingsConfigDict


def check_rate(value: str) -> str:
    limits.parse(value)
    return value


def check_mailbox(value: str) -> str:
    """Accept `hello@example.com` and `Name <hello@example.com>`."""
    validate_email(value)
    return value


class DatabaseSettings(BaseSettings):
    """The subset that migrations need."""

    model_config = SettingsConfigDict(hide_input_in_errors=True, env_nested_delimiter="__")

    database_url: str


class Settings(DatabaseSettings):
    database_pool_size: int = 10
    redis_url: str
    redis_key_prefix: str = "forkful"
    secret_key: SecretStr = Field(min_length=32)
    public_url: str = Field(pattern=r"^https?://.*[^/]$")
    media_directory: Path
    photo_model_directory: Path | None = None
    sign_in_requests_per_ip: Annotated[str, AfterValidator(check_rate)] = "100/hour"
    operator_name: str = Field(min_length=1)
    support_email: EmailStr


class AppStoreSettings(BaseModel):
    issuer_id: str
    key_id: str
    key_file: FilePath


class ApnsSettings(BaseModel):
    team_id: str
    key_id: str
    key_file: FilePath
    use_sandbox: bool = False


class ProductionSettings(Settings):
    """Adds the credentials of the integrations that the production entry points construct."""

    public_url: str = Field(pattern=r"^https://.*[^/]$")
    smtp_host: str
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    mail_sender: Annotated[str, AfterValidator(check_mailbox)]
    application_id: str = "app.forkful"
    """The iOS bundle identifier and the Android package name."""
    app_store: AppStoreSettings | None = None
    apns: ApnsSettings | None = None
    google_play_key_file: FilePath | None = None
    fcm_key_file: FilePath | None = None
