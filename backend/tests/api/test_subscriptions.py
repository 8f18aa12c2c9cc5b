"""The real verifiers behind the API, against local mocks of both stores."""

import asyncio
from datetime import datetime, timedelta

import pytest
from sqlalchemy import delete, select, update

from app.core.clock import get_current_time
from app.integrations.purchases import Store
from app.models import Subscription
from app.services.subscription_checks import check_due_subscriptions
from app.services.subscriptions import compute_next_check
from tests.mocks import apple, google
from tests.mocks.apple import convert_to_milliseconds, get_time_after_days
from tests.support.account import build_text_meal, receive_event


@pytest.fixture(autouse=True)
async def use_mock_stores(monkeypatch, runtime, db, app_store, google_play):
    verifiers = runtime.integrations.purchase_verifiers
    monkeypatch.setitem(verifiers, Store.APP_STORE, app_store.verifier)
    monkeypatch.setitem(verifiers, Store.GOOGLE_PLAY, google_play.verifier)
    # The mocks use one purchase id in every test.
    await db.execute(delete(Subscription))
    await db.commit()


@pytest.fixture
async def account(create_account):
    return await create_account(plan="freeUsed")


@pytest.fixture
def run_next_check(runtime, db):
    async def run():
        await db.execute(update(Subscription).values(next_check_at=get_current_time()))
        await db.commit()
        await check_due_subscriptions(runtime)

    return run


async def submit_receipt(account, receipt, store="appStore"):
    return await account.post("/subscriptions", json={"store": store, "receipt": receipt})


async def post_notification(client, signed_payload):
    body = {"signedPayload": signed_payload}
    return await client.post("/subscriptions/app-store-notifications", json=body)


async def is_pro_active(account):
    return (await account.call("GET", "/me"))["proActive"]


async def get_pro_expiry(account):
    return datetime.fromisoformat((await account.call("GET", "/me"))["proExpiresAt"])


class TestSubmission:
    async def test_purchase_unlocks_estimates(self, account, app_store):
        assert (await account.post("/meals", json=build_text_meal())).status_code == 402
        receipt = app_store.set_subscription(appAccountToken=str(account.id))
        assert (await submit_receipt(account, receipt)).json()["proActive"]
        assert (await account.post("/meals", json=build_text_meal())).is_success

    async def test_purchase_prompts_other_devices_to_synchronize(self, account, app_store):
        async with account.open_events() as socket:
            await submit_receipt(account, app_store.set_subscription())
            assert await receive_event(socket) == "sync"

    async def test_forged_receipt_grants_nothing(self, account):
        receipt = apple.CertificateAuthority().sign_payload(apple.build_transaction())
        response = await submit_receipt(account, receipt)
        assert (response.status_code, response.json()["code"]) == (422, "invalid_purchase")
        assert not await is_pro_active(account)

    async def test_other_apps_purchase_grants_nothing(self, account, app_store):
        await submit_receipt(account, app_store.set_subscription(bundleId="com.example.other"))
        assert not await is_pro_active(account)

    async def test_expired_purchase_grants_nothing(self, account, app_store):
        expiry = convert_to_milliseconds(get_time_after_days(-1))
        receipt = app_store.set_subscription(apple.EXPIRED, expiresDate=expiry)
        assert not (await submit_receipt(account, receipt)).json()["proActive"]

    async def test_receipt_replayed_after_a_refund_grants_nothing(self, account, app_store):
        receipt = app_store.set_subscription()
        await submit_receipt(account, receipt)
        app_store.refund_subscription()
        assert not (await submit_receipt(account, receipt)).json()["proActive"]

    async def test_expired_purchase_does_not_end_another(self, account, app_store, google_play):
        await submit_receipt(account, app_store.set_subscription())
        await submit_receipt(account, google_play.set_subscription("EXPIRED"), "googlePlay")
        assert await is_pro_active(account)

    async def test_store_outage_is_a_temporary_error(self, account, app_store):
        receipt = app_store.set_subscription()
        app_store.server.drop_connections("GET", apple.STATUS_PATH)
        response = await submit_receipt(account, receipt)
        assert (response.status_code, response.json()["code"]) == (503, "store_unavailable")

    async def test_store_without_credentials_is_unavailable(self, account, runtime, monkeypatch):
        monkeypatch.delitem(runtime.integrations.purchase_verifiers, Store.GOOGLE_PLAY)
        assert (await submit_receipt(account, "token", "googlePlay")).status_code == 503


class TestOwnership:
    @pytest.fixture
    async def other_account(self, create_account):
        return await create_account(plan="freeUsed")

    async def test_purchase_of_another_account_is_refused(self, account, other_account, app_store):
        receipt = app_store.set_subscription(appAccountToken=str(account.id))
        response = await submit_receipt(other_account, receipt)
        assert (response.status_code, response.json()["code"]) == (409, "purchase_in_use")
        assert not await is_pro_active(other_account)

    async def test_concurrent_claims_yield_one_owner(self, account, other_account, google_play):
        token = google_play.set_subscription()
        accounts = [account, other_account]
        await asyncio.gather(
            *(submit_receipt(claimant, token, "googlePlay") for claimant in accounts * 3)
        )
        assert sorted([await is_pro_active(claimant) for claimant in accounts]) == [False, True]

    async def test_deleted_accounts_purchase_is_restorable(self, account, other_account, app_store):
        receipt = app_store.set_subscription(appAccountToken=str(account.id))
        await submit_receipt(account, receipt)
        await account.call("DELETE", "/me")
        assert (await submit_receipt(other_account, receipt)).json()["proActive"]

    async def test_repurchase_moves_the_subscription(self, account, other_account, app_store):
        await submit_receipt(account, app_store.set_subscription(appAccountToken=str(account.id)))
        receipt = app_store.set_subscription(appAccountToken=str(other_account.id))
        await submit_receipt(other_account, receipt)
        assert (await is_pro_active(account), await is_pro_active(other_account)) == (False, True)


class TestAppStoreNotifications:
    async def test_purchase_that_the_app_never_submitted_is_recorded(
        self, client, account, app_store
    ):
        transaction = app_store.set_subscription(appAccountToken=str(account.id))
        await post_notification(client, app_store.sign_notification("SUBSCRIBED", transaction))
        assert await is_pro_active(account)

    async def test_refund_ends_access(self, client, account, app_store):
        await submit_receipt(account, app_store.set_subscription())
        refund = app_store.sign_notification("REFUND", app_store.refund_subscription())
        await post_notification(client, refund)
        assert not await is_pro_active(account)

    async def test_renewal_delivered_after_a_refund_grants_nothing(
        self, client, account, app_store
    ):
        transaction = app_store.set_subscription(appAccountToken=str(account.id))
        app_store.refund_subscription(appAccountToken=str(account.id))
        await post_notification(client, app_store.sign_notification("DID_RENEW", transaction))
        assert not await is_pro_active(account)

    async def test_purchase_without_an_owner_is_ignored(self, client, db, app_store):
        notification = app_store.sign_notification("SUBSCRIBED", app_store.set_subscription())
        assert (await post_notification(client, notification)).status_code == 200
        assert await db.scalar(select(Subscription)) is None

    async def test_forged_notification_is_rejected(self, client):
        notification = apple.CertificateAuthority().sign_payload({"notificationType": "TEST"})
        assert (await post_notification(client, notification)).status_code == 422


class TestScheduledCheck:
    @pytest.fixture
    async def subscriber(self, account, google_play):
        token = google_play.set_subscription(
            expires_at=get_time_after_days(1), account_id=account.id
        )
        await submit_receipt(account, token, "googlePlay")
        return account

    async def test_renewal_extends_access(self, subscriber, google_play, run_next_check):
        expires_at = get_time_after_days(366)
        google_play.set_subscription(expires_at=expires_at)
        await run_next_check()
        assert await get_pro_expiry(subscriber) == expires_at

    async def test_refund_ends_access(self, subscriber, google_play, run_next_check):
        google_play.set_subscription("EXPIRED", get_time_after_days(0))
        await run_next_check()
        assert not await is_pro_active(subscriber)

    @pytest.mark.parametrize("status_code", [400, 503])
    async def test_store_error_keeps_the_paid_period_and_the_schedule(
        self, subscriber, db, google_play, run_next_check, status_code
    ):
        google_play.server.set_response("GET", google.SUBSCRIPTION_PATH, {}, status_code)
        await run_next_check()
        assert await is_pro_active(subscriber)
        assert await db.scalar(select(Subscription.next_check_at)) > get_current_time()

    async def test_subscription_is_not_checked_early(self, subscriber, runtime, google_play):
        await check_due_subscriptions(runtime)
        assert len(google_play.server.get_requests(google.SUBSCRIPTION_PATH)) == 1

    async def test_purchase_is_acknowledged_once(self, subscriber, google_play, run_next_check):
        google_play.set_subscription(is_acknowledged=True)
        await run_next_check()
        assert len(google_play.server.get_requests(google.ACKNOWLEDGE_PATH)) == 1

    async def test_failed_acknowledgement_is_repeated(self, account, google_play, run_next_check):
        google_play.server.set_response("POST", google.ACKNOWLEDGE_PATH, {}, 503)
        response = await submit_receipt(account, google_play.set_subscription(), "googlePlay")
        await run_next_check()
        assert response.json()["proActive"]
        assert len(google_play.server.get_requests(google.ACKNOWLEDGE_PATH)) == 2

    @pytest.mark.parametrize(
        ("time_to_expiry", "expected_delay"),
        [
            (timedelta(days=30), timedelta(hours=6)),
            (timedelta(hours=1), timedelta(hours=1)),
            (timedelta(seconds=-1), timedelta(minutes=1)),
            (timedelta(hours=-2), timedelta(hours=2)),
            (timedelta(days=-30), timedelta(days=1)),
        ],
    )
    def test_checks_are_most_frequent_around_expiry(self, time_to_expiry, expected_delay):
        now = get_current_time()
        delay = compute_next_check(now + time_to_expiry) - now
        assert delay.total_seconds() == pytest.approx(expected_delay.total_seconds(), abs=5)

    def test_checks_stop_60_days_after_expiry(self):
        assert compute_next_check(get_time_after_days(-61)) is None
