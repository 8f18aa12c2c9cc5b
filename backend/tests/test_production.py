import json
import subprocess
import sys

import jwt
import pytest
from pydantic import ValidationError

from app.core.settings import ProductionSettings
from app.integrations.app_store_signature import APPLE_ROOT_FINGERPRINT
from app.integrations.purchases import Store
from app.integrations.push import PushPlatform
from app.production import create_integrations, create_production_app
from dev.environment import BACKEND_DIRECTORY
from tests.mocks.apple import generate_key, serialize_key
from tests.mocks.google import ACCOUNT_KEY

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
        ProductionSettings()


def test_server_with_several_workers_exits_without_a_required_setting(monkeypatch):
    monkeypatch.delenv("SECRET_KEY")
    options = ["--factory", "app.production:create_production_app", "--port=0", "--workers=2"]

    result = subprocess.run(
        [sys.executable, "-m", "uvicorn", *options],
        cwd=BACKEND_DIRECTORY,
        capture_output=True,
        text=True,
        timeout=120,
    )

    assert "failed to start" in result.stderr
    assert "secret_key" in result.stdout


@pytest.mark.parametrize(
    ("name", "value"),
    [("SECRET_KEY", "short"), ("PUBLIC_URL", "http://api.example.com"), ("SMTP_SECURITY", "none")],
)
def test_production_refuses_an_insecure_setting(monkeypatch, name, value):
    monkeypatch.setenv(name, value)

    with pytest.raises(ValidationError, match=name.lower()):
        ProductionSettings()


@pytest.mark.parametrize(
    ("name", "value"), [("SIGN_IN_REQUESTS_PER_IP", "100"), ("MAIL_SENDER", "Forkful")]
)
def test_setting_that_would_break_sign_in_fails_at_startup(monkeypatch, name, value):
    monkeypatch.setenv(name, value)

    with pytest.raises(ValidationError, match=name.lower()):
        ProductionSettings()


def test_production_has_no_development_route():
    paths = create_production_app().openapi()["paths"]

    assert "/meals" in paths
    assert [path for path in paths if path.startswith("/dev")] == []


@pytest.fixture
def load_integrations(monkeypatch):
    def load(**variables):
        for name, value in variables.items():
            monkeypatch.setenv(name, str(value))
        return create_integrations(ProductionSettings())

    return load


@pytest.fixture
def vendor_variables(tmp_path):
    apple_key_file, google_key_file = tmp_path / "key.p8", tmp_path / "account.json"
    apple_key_file.write_text(serialize_key(generate_key()))
    account = {
        "type": "service_account",
        "project_id": "project",
        "client_email": "server@example.com",
        "private_key": serialize_key(ACCOUNT_KEY),
        "token_uri": "https://example.com/token",
    }
    google_key_file.write_text(json.dumps(account))
    return {
        "APP_STORE__ISSUER_ID": "issuer",
        "APP_STORE__KEY_ID": "1234567890",
        "APP_STORE__KEY_FILE": apple_key_file,
        "APNS__TEAM_ID": "TEAM123456",
        "APNS__KEY_ID": "KEY1234567",
        "APNS__KEY_FILE": apple_key_file,
        "GOOGLE_PLAY_KEY_FILE": google_key_file,
        "FCM_KEY_FILE": google_key_file,
    }


def test_credentials_enable_both_stores_and_push_services(load_integrations, vendor_variables):
    integrations = load_integrations(**vendor_variables)
    assert set(integrations.purchase_verifiers) == set(Store)
    assert set(integrations.push_senders) == set(PushPlatform)


def test_app_store_verifier_trusts_apples_root(load_integrations, vendor_variables):
    verifier = load_integrations(**vendor_variables).purchase_verifiers[Store.APP_STORE]
    assert verifier.root_fingerprint == APPLE_ROOT_FINGERPRINT


def test_no_purchase_is_verifiable_without_credentials(load_integrations):
    assert load_integrations().purchase_verifiers == {}


def test_incomplete_credentials_fail_at_startup(load_integrations):
    with pytest.raises(ValidationError, match=r"app_store\.key_file"):
        load_integrations(APP_STORE__ISSUER_ID="issuer", APP_STORE__KEY_ID="KEY1234567")


def test_invalid_key_fails_at_startup(load_integrations, vendor_variables):
    vendor_variables["APNS__KEY_FILE"].write_text("not a key")
    with pytest.raises(jwt.InvalidKeyError):
        load_integrations(**vendor_variables)
