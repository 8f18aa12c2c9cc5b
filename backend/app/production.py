"""Production wiring. Serve with `uvicorn --factory app.production:create_production_app`."""

from fastapi import FastAPI

from app.core.logging import configure_logging
from app.core.settings import ProductionSettings
from app.integrations.mail import SmtpMailer
from app.main import create_app
from app.runtime import Integrations


def create_production_app() -> FastAPI:
    configure_logging()
    settings = ProductionSettings()
    return create_app(settings, create_integrations(settings))


def create_integrations(settings: ProductionSettings) -> Integrations:
    return Integrations(
        mailer=SmtpMailer(
            host=settings.smtp_host,
            port=settings.smtp_port,
            security=settings.smtp_security,
            sender=settings.mail_sender,
            username=settings.smtp_username,
            password=settings.smtp_password.get_secret_value() if settings.smtp_password else None,
        ),
    )
