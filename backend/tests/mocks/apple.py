"""A local certificate authority shaped like Apple's, and a mock App Store Server API."""

from base64 import b64encode
from datetime import UTC, datetime, timedelta

import jwt
from cryptography import x509
from cryptography.hazmat.primitives import hashes, serialization
from cryptography.hazmat.primitives.asymmetric import ec

from app.integrations.app_store import AppStoreVerifier
from app.integrations.app_store_signature import DEVELOPER_RELATIONS_OID, RECEIPT_SIGNING_OID

BUNDLE_ID = "com.example.forkful"
ORIGINAL_TRANSACTION_ID = "2000000000000001"
STATUS_PATH = f"/production/inApps/v1/subscriptions/{ORIGINAL_TRANSACTION_ID}"
ACTIVE, EXPIRED, BILLING_RETRY, BILLING_GRACE_PERIOD, REVOKED = 1, 2, 3, 4, 5


def get_time_after_days(days):
    return datetime.now(UTC).replace(microsecond=0) + timedelta(days=days)


def convert_to_milliseconds(moment):
    return int(moment.timestamp() * 1000)


def generate_key():
    return ec.generate_private_key(ec.SECP256R1())


def serialize_key(key):
    encoding, key_format = serialization.Encoding.PEM, serialization.PrivateFormat.PKCS8
    return key.private_bytes(encoding, key_format, serialization.NoEncryption()).decode()


def issue_certificate(name, key, issuer_name, issuer_key, marker_oid=None, valid_days=365):
    is_authority = name != "Leaf"
    key_usage = x509.KeyUsage(
        digital_signature=not is_authority,
        key_cert_sign=is_authority,
        crl_sign=is_authority,
        content_commitment=False,
        key_encipherment=False,
        data_encipherment=False,
        key_agreement=False,
        encipher_only=False,
        decipher_only=False,
    )
    builder = (
        x509.CertificateBuilder()
        .subject_name(x509.Name.from_rfc4514_string(f"CN={name}"))
        .issuer_name(x509.Name.from_rfc4514_string(f"CN={issuer_name}"))
        .public_key(key.public_key())
        .serial_number(x509.random_serial_number())
        .not_valid_before(get_time_after_days(-365))
        .not_valid_after(get_time_after_days(valid_days))
        .add_extension(x509.BasicConstraints(ca=is_authority, path_length=None), critical=True)
        .add_extension(key_usage, critical=True)
    )
    if marker_oid:
        marker = x509.UnrecognizedExtension(marker_oid, b"\x05\x00")
        builder = builder.add_extension(marker, critical=False)
    return builder.sign(issuer_key, hashes.SHA256())


class CertificateAuthority:
    def __init__(
        self,
        leaf_oid=RECEIPT_SIGNING_OID,
        intermediate_oid=DEVELOPER_RELATIONS_OID,
        leaf_valid_days=365,
    ):
        root_key, issuer_key, self.leaf_key = generate_key(), generate_key(), generate_key()
        self.chain = [
            issue_certificate(
                "Leaf", self.leaf_key, "Issuer", issuer_key, leaf_oid, leaf_valid_days
            ),
            issue_certificate("Issuer", issuer_key, "Root", root_key, intermediate_oid),
            issue_certificate("Root", root_key, "Root", root_key),
        ]
        self.root_fingerprint = self.chain[2].fingerprint(hashes.SHA256()).hex()

    def sign_payload(self, payload, key=None, algorithm="ES256"):
        x5c = [
            b64encode(certificate.public_bytes(serialization.Encoding.DER)).decode()
            for certificate in self.chain
        ]
        claims = {"signedDate": convert_to_milliseconds(get_time_after_days(0)), **payload}
        signing_key = None if algorithm == "none" else jwt.Key.load(key or self.leaf_key, algorithm)
        return jwt.encode(claims, signing_key, algorithm, headers={"x5c": x5c})


def build_transaction(**overrides):
    return {
        "bundleId": BUNDLE_ID,
        "environment": "Production",
        "originalTransactionId": ORIGINAL_TRANSACTION_ID,
        "productId": "forkful_pro_monthly",
        "expiresDate": convert_to_milliseconds(get_time_after_days(30)),
        **overrides,
    }


class MockAppStore:
    def __init__(self, server, http_client):
        self.server = server
        self.authority = CertificateAuthority()
        self.api_key = generate_key()
        self.verifier = AppStoreVerifier(
            http_client=http_client,
            bundle_id=BUNDLE_ID,
            issuer_id="issuer-id",
            key_id="KEY1234567",
            signing_key=jwt.Key.load(self.api_key, "ES256"),
            root_fingerprint=self.authority.root_fingerprint,
            api_urls={"Production": f"{server.url}/production", "Sandbox": f"{server.url}/sandbox"},
        )

    def set_subscription(self, status=ACTIVE, renewal_info=None, **overrides):
        """Make the API report this state, and return the signed transaction."""
        transaction = build_transaction(**overrides)
        signed_transaction = self.authority.sign_payload(transaction)
        last_transaction = {
            "originalTransactionId": ORIGINAL_TRANSACTION_ID,
            "status": status,
            "signedTransactionInfo": signed_transaction,
            "signedRenewalInfo": self.authority.sign_payload(renewal_info or {}),
        }
        path = STATUS_PATH.replace("production", transaction["environment"].lower())
        self.server.set_response("GET", path, {"data": [{"lastTransactions": [last_transaction]}]})
        return signed_transaction

    def refund_subscription(self, **overrides):
        revocation_date = convert_to_milliseconds(get_time_after_days(0))
        return self.set_subscription(REVOKED, revocationDate=revocation_date, **overrides)

    def sign_notification(self, notification_type, signed_transaction):
        data = {"bundleId": BUNDLE_ID, "signedTransactionInfo": signed_transaction}
        return self.authority.sign_payload({"notificationType": notification_type, "data": data})
