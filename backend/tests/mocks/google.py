"""A mock of Google's token endpoint and of the Play Developer API."""

from cryptography.hazmat.primitives.asymmetric import rsa

from app.integrations.google_auth import ServiceAccount
from app.integrations.google_play import GooglePlayVerifier
from tests.mocks.apple import BUNDLE_ID, get_time_after_days, serialize_key

ACCOUNT_KEY = rsa.generate_private_key(public_exponent=65537, key_size=2048)
PURCHASE_TOKEN = "abcdefgh.AO-J1Oy_token"
PURCHASES_PATH = f"/androidpublisher/v3/applications/{BUNDLE_ID}/purchases"
SUBSCRIPTION_PATH = f"{PURCHASES_PATH}/subscriptionsv2/tokens/{PURCHASE_TOKEN}"
ACKNOWLEDGE_PATH = (
    f"{PURCHASES_PATH}/subscriptions/forkful_pro_yearly/tokens/{PURCHASE_TOKEN}:acknowledge"
)


def create_service_account(server):
    """Return an account whose token endpoint is on `server`."""
    server.set_response("POST", "/token", {"access_token": "access-token", "expires_in": 3599})
    return ServiceAccount(
        project_id="forkful-project",
        client_email="server@example.com",
        private_key=serialize_key(ACCOUNT_KEY),
        token_uri=f"{server.url}/token",
    )


class MockGooglePlay:
    def __init__(self, server, http_client):
        self.server = server
        self.verifier = GooglePlayVerifier(
            http_client=http_client,
            package_name=BUNDLE_ID,
            service_account=create_service_account(server),
            api_url=server.url,
        )
        server.set_response("POST", ACKNOWLEDGE_PATH, status_code=204)

    def set_subscription(
        self, state="ACTIVE", expires_at=None, account_id=None, is_acknowledged=False, **overrides
    ):
        """Make the API report this state, and return the purchase token."""
        expiry_time = (expires_at or get_time_after_days(365)).isoformat()
        acknowledgement = "ACKNOWLEDGED" if is_acknowledged else "PENDING"
        subscription = {
            "subscriptionState": f"SUBSCRIPTION_STATE_{state}",
            "acknowledgementState": f"ACKNOWLEDGEMENT_STATE_{acknowledgement}",
            "lineItems": [{"productId": "forkful_pro_yearly", "expiryTime": expiry_time}],
            **overrides,
        }
        if account_id:
            identifiers = {"obfuscatedExternalAccountId": str(account_id)}
            subscription["externalAccountIdentifiers"] = identifiers
        self.server.set_response("GET", SUBSCRIPTION_PATH, subscription)
        return PURCHASE_TOKEN
