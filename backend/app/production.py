"""Production wiring. Serve with `uvicorn --factory app.production:create_production_app`."""

import sys
from pathlib import Path

import httpx
import jwt
import structlog
from fastapi import FastAPI
from pydantic import ValidationError
from uvicorn.config import STARTUP_FAILURE

from app.core.logging import configure_logging
from app.core.settings import ProductionSettings
from app.integrations import apns
from app.integrations.app_store import AppStoreVerifier
from app.integrations.fcm import FcmSender
from app.integrations.google_auth import ServiceAccount
from app.integrations.google_play import GooglePlayVerifier
from app.integrations.mail import SmtpMailer
from app.integrations.purchases import PurchaseVerifier, Store
from app.integrations.push import PushPlatform, PushSender
from app.main import create_app
from app.runtime import Integrations

logger = structlog.get_logger()

VENDOR_TIMEOUT_SECONDS = 5


def create_production_app() -> FastAPI:
    configure_logging()
    try:
        settings = ProductionSettings()
        integrations = create_integrations(settings)
    except (ValidationError, jwt.InvalidKeyError) as error:
        logger.error("invalid_settings", cause=str(error))
        # After any other exit code, uvicorn's supervisor restarts this process indefinitely.
        sys.exit(STARTUP_FAILURE)
    return create_app(settings, integrations)


def create_integrations(settings: ProductionSettings) -> Integrations:
    http_client = httpx.AsyncClient(http2=True, timeout=VENDOR_TIMEOUT_SECONDS)
    return Integrations(
        mailer=SmtpMailer(
            host=settings.smtp_host,
            port=settings.smtp_port,
            security=settings.smtp_security,
            sender=settings.mail_sender,
            username=settings.smtp_username,
            password=settings.smtp_password.get_secret_value() if settings.smtp_password else None,
        ),
        purchase_verifiers=_create_purchase_verifiers(settings, http_client),
        push_senders=_create_push_senders(settings, http_client),
    )


def _create_purchase_verifiers(
    settings: ProductionSettings, http_client: httpx.AsyncClient
) -> dict[Store, PurchaseVerifier]:
    verifiers: dict[Store, PurchaseVerifier] = {}
    if settings.app_store:
        verifiers[Store.APP_STORE] = AppStoreVerifier(
            http_client=http_client,
            bundle_id=settings.application_id,
            issuer_id=settings.app_store.issuer_id,
            key_id=settings.app_store.key_id,
            signing_key=_load_apple_key(settings.app_store.key_file),
        )
    if settings.google_play_key_file:
        verifiers[Store.GOOGLE_PLAY] = GooglePlayVerifier(
            http_client=http_client,
            package_name=settings.application_id,
            service_account=_load_service_account(settings.google_play_key_file),
        )
    return verifiers


def _create_push_senders(
    settings: ProductionSettings, http_client: httpx.AsyncClient
) -> dict[PushPlatform, PushSender]:
    senders: dict[PushPlatform, PushSender] = {}
    if settings.apns:
        senders[PushPlatform.IOS] = apns.ApnsSender(
            http_client=http_client,
            bundle_id=settings.application_id,
            team_id=settings.apns.team_id,
            key_id=settings.apns.key_id,
            signing_key=_load_apple_key(settings.apns.key_file),
            api_url=apns.SANDBOX_URL if settings.apns.use_sandbox else apns.PRODUCTION_URL,
        )
    if settings.fcm_key_file:
        senders[PushPlatform.ANDROID] = FcmSender(
            http_client=http_client, service_account=_load_service_account(settings.fcm_key_file)
        )
    return senders


def _load_apple_key(path: Path) -> jwt.Key:
    return jwt.Key.load(path.read_bytes(), "ES256")


def _load_service_account(path: Path) -> ServiceAccount:
    return ServiceAccount.model_validate_json(path.read_bytes())
