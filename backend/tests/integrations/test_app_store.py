from datetime import UTC, datetime
from uuid import uuid4

import jwt
import pytest

from app.integrations.purchases import InvalidPurchaseError, StoreUnavailableError, VerifiedPurchase
from tests.mocks import apple
from tests.mocks.apple import convert_to_milliseconds, get_time_after_days


async def test_active_subscription_is_verified(app_store):
    account_id, expires_at = uuid4(), get_time_after_days(30)
    receipt = app_store.set_subscription(
        appAccountToken=str(account_id), expiresDate=convert_to_milliseconds(expires_at)
    )
    assert await app_store.verifier.verify_receipt(receipt) == VerifiedPurchase(
        purchase_id=f"Production:{apple.ORIGINAL_TRANSACTION_ID}",
        product_id="forkful_pro_monthly",
        account_id=account_id,
        expires_at=expires_at,
    )


async def test_sandbox_transaction_is_checked_against_the_sandbox_api(app_store):
    receipt = app_store.set_subscription(environment="Sandbox")
    purchase = await app_store.verifier.verify_receipt(receipt)
    assert purchase.purchase_id.startswith("Sandbox:")
    assert app_store.server.requests[0].path.startswith("/sandbox/")


async def test_api_request_is_signed_with_the_purchase_key(app_store):
    await app_store.verifier.verify_receipt(app_store.set_subscription())
    token = app_store.server.requests[0].headers["Authorization"].removeprefix("Bearer ")
    decoded = jwt.decode_complete(
        token, jwt.Key.load(app_store.api_key.public_key(), "ES256"), audience="appstoreconnect-v1"
    )
    assert decoded["header"]["kid"] == "KEY1234567"
    assert (decoded["payload"]["iss"], decoded["payload"]["bid"]) == ("issuer-id", apple.BUNDLE_ID)


@pytest.mark.parametrize(
    "overrides",
    [
        {"bundleId": "com.example.other"},
        {"productId": "other_product"},
        {"environment": "Xcode"},
        {"environment": "LocalTesting"},
        {"expiresDate": None},
    ],
)
async def test_foreign_transaction_is_rejected_without_an_api_request(app_store, overrides):
    with pytest.raises(InvalidPurchaseError):
        await app_store.verifier.verify_receipt(app_store.set_subscription(**overrides))
    assert app_store.server.requests == []


async def test_receipt_from_before_a_refund_reports_the_refund(app_store):
    receipt = app_store.set_subscription()
    app_store.refund_subscription()
    purchase = await app_store.verifier.verify_receipt(receipt)
    assert purchase.expires_at <= datetime.now(UTC)


@pytest.mark.parametrize(
    ("status", "expected_access"),
    [(apple.BILLING_GRACE_PERIOD, True), (apple.BILLING_RETRY, False), (apple.EXPIRED, False)],
)
async def test_only_a_grace_period_extends_an_unpaid_renewal(app_store, status, expected_access):
    receipt = app_store.set_subscription(
        status,
        renewal_info={"gracePeriodExpiresDate": convert_to_milliseconds(get_time_after_days(15))},
        expiresDate=convert_to_milliseconds(get_time_after_days(-1)),
    )
    purchase = await app_store.verifier.verify_receipt(receipt)
    assert (purchase.expires_at > datetime.now(UTC)) is expected_access


async def test_api_response_with_a_forged_transaction_is_rejected(app_store):
    receipt = app_store.set_subscription()
    app_store.authority = apple.CertificateAuthority()
    app_store.set_subscription()
    with pytest.raises(InvalidPurchaseError):
        await app_store.verifier.verify_receipt(receipt)


@pytest.mark.parametrize("status_code", [200, 401, 404, 429, 500])
async def test_unusable_api_response_is_a_temporary_error(app_store, status_code):
    receipt = app_store.set_subscription()
    app_store.server.set_response("GET", apple.STATUS_PATH, b"<html>", status_code)
    with pytest.raises(StoreUnavailableError):
        await app_store.verifier.verify_receipt(receipt)


async def test_notification_resolves_to_its_subscription(app_store):
    notification = app_store.sign_notification("DID_RENEW", app_store.set_subscription())
    purchase = await app_store.verifier.verify_notification(notification)
    assert purchase.purchase_id == f"Production:{apple.ORIGINAL_TRANSACTION_ID}"


async def test_notification_without_a_transaction_resolves_to_none(app_store):
    notification = app_store.sign_notification("TEST", None)
    assert await app_store.verifier.verify_notification(notification) is None


async def test_forged_notification_with_a_genuine_transaction_is_rejected(app_store):
    data = {"signedTransactionInfo": app_store.set_subscription()}
    notification = apple.CertificateAuthority().sign_payload({"data": data})
    with pytest.raises(InvalidPurchaseError):
        await app_store.verifier.verify_notification(notification)
