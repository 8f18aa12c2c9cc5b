"""The production application with fake integrations and the development routes."""

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from app.core.settings import Settings
from app.integrations.purchases import Store
from app.integrations.push import PushPlatform
from app.main import create_app
from app.runtime import Integrations
from dev import fake_push, fake_store
from dev.fake_mailer import FakeMailer
from dev.routes import router

BROWSER_PREVIEW_ORIGINS = r"http://(localhost|127\.0\.0\.1):\d+"


def create_fake_integrations(settings: Settings) -> Integrations:
    return Integrations(
        mailer=FakeMailer(),
        purchase_verifiers=dict.fromkeys(Store, fake_store.FakePurchaseVerifier()),
        push_senders=dict.fromkeys(PushPlatform, fake_push.FakePushSender(settings)),
    )


def create_development_app(settings: Settings) -> FastAPI:
    app = create_app(settings, create_fake_integrations(settings))
    app.include_router(router)
    app.include_router(fake_push.router)
    app.include_router(fake_store.router)
    app.add_middleware(
        CORSMiddleware,
        allow_origin_regex=BROWSER_PREVIEW_ORIGINS,
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["Retry-After"],
    )
    return app
