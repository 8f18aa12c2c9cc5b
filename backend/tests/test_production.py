import pytest
from pydantic import ValidationError

from app.core.settings import ProductionSettings
from app.production import create_production_app

ENVIRONMENT = {
    "DATABASE_URL": "postgresql://localhost/unused",
    "REDIS_URL": "redis://localhost",
    "SECRET_KEY": "k" * 32,
    "PUBLIC_URL": "https://api.example.com",
    "MEDIA_DIRECTORY": "unused",
    "SMTP_HOST": "localhost",
    "MAIL_SENDER": "Forkful <hello@example.com>",
    "OPERATOR_NAME": "Example",
    "SUPPORT_EMAIL": "hello@example.com",
}


@pytest.fixture(autouse=True)
def production_environment(monkeypatch):
    for name, value in ENVIRONMENT.items():
        monkeypatch.setenv(name, value)


@pytest.mark.parametrize("name", ENVIRONMENT)
def test_production_refuses_to_start_without_a_required_setting(monkeypatch, name):
    monkeypatch.delenv(name)

    with pytest.raises(ValidationError, match=name.lower()):
        create_production_app()


@pytest.mark.parametrize(
    ("name", "value"),
    [("SECRET_KEY", "short"), ("PUBLIC_URL", "http://api.example.com"), ("SMTP_SECURITY", "none")],
)
def test_production_refuses_an_insecure_setting(monkeypatch, name, value):
    monkeypatch.setenv(name, value)

    with pytest.raises(ValidationError, match=name.lower()):
        ProductionSettings()


def test_production_has_no_development_route():
    paths = create_production_app().openapi()["paths"]

    assert "/meals" in paths
    assert [path for path in paths if path.startswith("/dev")] == []
