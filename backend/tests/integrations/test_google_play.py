from datetime import UTC, datetime
from uuid import uuid4

import pytest

from app.integrations.purchases import InvalidPurchaseError, StoreUnavailableError, VerifiedPurchase
from tests.mocks.apple import get_time_after_days
from tests.mocks.google import ACKNOWLEDGE_PATH, PURCHASE_TOKEN, SUBSCRIPTION_PATH


async def test_active_subscription_is_verified(google_play):
    account_id, expires_at = uuid4(), get_time_after_days(365)
    token = google_play.set_subscription(expires_at=expires_at, account_id=account_id)
    assert await google_play.verifier.verify_receipt(token) == VerifiedPurchase(
        purchase_id=token,
        product_id="forkful_pro_yearly",
        account_id=account_id,
        expires_at=expires_at,
        needs_acknowledgement=True,
    )


@pytest.mark.parametrize("state", ["IN_GRACE_PERIOD", "CANCELED"])
async def test_access_lasts_until_the_expiry_time(google_play, state):
    expires_at = get_time_after_days(3)
    token = google_play.set_subscription(state, expires_at)
    assert (await google_play.verifier.verify_receipt(token)).expires_at == expires_at


@pytest.mark.parametrize(
    "state", ["PENDING", "PAUSED", "ON_HOLD", "EXPIRED", "PENDING_PURCHASE_CANCELED", "UNSPECIFIED"]
)
async def test_unpaid_state_grants_no_access_and_is_not_acknowledged(google_play, state):
    purchase = await google_play.verifier.verify_receipt(google_play.set_subscription(state))
    assert purchase.expires_at <= datetime.now(UTC)
    assert not purchase.needs_acknowledgement


async def test_resubscription_in_the_play_store_names_the_previous_account(google_play):
    account_id = uuid4()
    identifiers = {"obfuscatedExternalAccountId": str(account_id)}
    token = google_play.set_subscription(
        outOfAppPurchaseContext={"expiredExternalAccountIdentifiers": identifiers}
    )
    assert (await google_play.verifier.verify_receipt(token)).account_id == account_id


async def test_unknown_product_is_rejected(google_play):
    token = google_play.set_subscription(lineItems=[{"productId": "other_product"}])
    with pytest.raises(InvalidPurchaseError):
        await google_play.verifier.verify_receipt(token)


@pytest.mark.parametrize("receipt", ["", "..", "a/../b", "token?alt=media", "token\n", "é" * 9])
async def test_malformed_token_is_rejected_without_a_request(google_play, receipt):
    with pytest.raises(InvalidPurchaseError):
        await google_play.verifier.verify_receipt(receipt)
    assert google_play.server.requests == []


@pytest.mark.parametrize(
    ("status_code", "expected_error"),
    [
        (400, InvalidPurchaseError),
        (404, InvalidPurchaseError),
        (410, InvalidPurchaseError),
        (200, StoreUnavailableError),
        (401, StoreUnavailableError),
        (403, StoreUnavailableError),
        (503, StoreUnavailableError),
    ],
)
async def test_error_response_is_classified(google_play, status_code, expected_error):
    google_play.server.set_response("GET", SUBSCRIPTION_PATH, {}, status_code)
    with pytest.raises(expected_error):
        await google_play.verifier.verify_receipt(PURCHASE_TOKEN)


async def test_refused_credentials_are_a_temporary_error(google_play):
    google_play.server.set_response("POST", "/token", {"error": "invalid_grant"}, 400)
    with pytest.raises(StoreUnavailableError):
        await google_play.verifier.verify_receipt(google_play.set_subscription())


async def test_dropped_connection_is_a_temporary_error(google_play):
    google_play.server.drop_connections("GET", SUBSCRIPTION_PATH)
    with pytest.raises(StoreUnavailableError):
        await google_play.verifier.verify_receipt(PURCHASE_TOKEN)


async def test_acknowledgement_names_the_product_and_token(google_play):
    purchase = await google_play.verifier.verify_receipt(google_play.set_subscription())
    await google_play.verifier.acknowledge_purchase(purchase)
    assert len(google_play.server.get_requests(ACKNOWLEDGE_PATH)) == 1
