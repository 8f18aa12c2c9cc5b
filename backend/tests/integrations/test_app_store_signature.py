import jwt
import pytest

from app.integrations.app_store_signature import APPLE_ROOT_FINGERPRINT, decode_signed_payload
from app.integrations.purchases import InvalidPurchaseError
from tests.mocks.apple import (
    CertificateAuthority,
    convert_to_milliseconds,
    generate_key,
    get_time_after_days,
)


def assert_rejected(token, root_fingerprint):
    with pytest.raises(InvalidPurchaseError):
        decode_signed_payload(token, root_fingerprint)


def test_payload_signed_under_the_pinned_root_is_decoded():
    authority = CertificateAuthority()
    token = authority.sign_payload({"productId": "example"})
    assert decode_signed_payload(token, authority.root_fingerprint)["productId"] == "example"


@pytest.mark.parametrize("environment", ["Production", "Sandbox", "Xcode", "LocalTesting"])
def test_chain_under_another_root_is_rejected_in_every_environment(environment):
    token = CertificateAuthority().sign_payload({"environment": environment})
    assert_rejected(token, APPLE_ROOT_FINGERPRINT)


@pytest.mark.parametrize("first_trusted_index", [1, 2])
def test_foreign_certificates_followed_by_the_trusted_ones_are_rejected(first_trusted_index):
    trusted, foreign = CertificateAuthority(), CertificateAuthority()
    foreign.chain[first_trusted_index:] = trusted.chain[first_trusted_index:]
    assert_rejected(foreign.sign_payload({}), trusted.root_fingerprint)


@pytest.mark.parametrize(
    ("key", "algorithm"), [(generate_key(), "ES256"), ("k" * 32, "HS256"), (None, "none")]
)
def test_trusted_chain_without_the_leaf_signature_is_rejected(key, algorithm):
    authority = CertificateAuthority()
    assert_rejected(authority.sign_payload({}, key, algorithm), authority.root_fingerprint)


def test_modified_payload_is_rejected():
    authority = CertificateAuthority()
    header, _, signature = authority.sign_payload({"expiresDate": 1}).split(".")
    payload = authority.sign_payload({"expiresDate": 2}).split(".")[1]
    assert_rejected(f"{header}.{payload}.{signature}", authority.root_fingerprint)


@pytest.mark.parametrize("missing_marker", ["leaf_oid", "intermediate_oid"])
def test_certificate_issued_for_another_purpose_is_rejected(missing_marker):
    authority = CertificateAuthority(**{missing_marker: None})
    assert_rejected(authority.sign_payload({}), authority.root_fingerprint)


def test_payload_signed_after_the_leaf_expired_is_rejected():
    authority = CertificateAuthority(leaf_valid_days=-10)
    assert_rejected(authority.sign_payload({}), authority.root_fingerprint)


def test_payload_signed_before_the_leaf_expired_is_decoded():
    authority = CertificateAuthority(leaf_valid_days=-10)
    payload = {"signedDate": convert_to_milliseconds(get_time_after_days(-20))}
    token = authority.sign_payload(payload)
    assert decode_signed_payload(token, authority.root_fingerprint) == payload


@pytest.mark.parametrize("x5c", [None, [], "text", ["AAAA"] * 3, ["é"] * 3, [1, 2, 3]])
def test_malformed_certificate_chain_is_rejected(x5c):
    token = jwt.encode({}, jwt.Key.load(generate_key(), "ES256"), headers={"x5c": x5c})
    assert_rejected(token, APPLE_ROOT_FINGERPRINT)


@pytest.mark.parametrize("token", ["", "text", "a.b.c", "é.é.é"])
def test_malformed_token_is_rejected(token):
    assert_rejected(token, APPLE_ROOT_FINGERPRINT)
