"""Verification of the JSON Web Signatures that the App Store issues."""

from base64 import b64decode
from datetime import datetime
from typing import Annotated, Any

import jwt
from cryptography import x509
from cryptography.hazmat.primitives import hashes
from cryptography.hazmat.primitives.asymmetric import ec
from cryptography.x509 import verification
from pydantic import AwareDatetime, BaseModel, Field

from app.integrations.purchases import InvalidPurchaseError

# SHA-256 of Apple Root CA - G3 (https://www.apple.com/certificateauthority/), valid until 2039.
APPLE_ROOT_FINGERPRINT = "63343abfb89a6a03ebb57e9b3f5fa7be7c4f5c756f3017b3a8c488c3653e9179"
# Apple's root also certifies developers' keys. These extensions mark the App Store's own chain.
RECEIPT_SIGNING_OID = x509.ObjectIdentifier("1.2.840.113635.100.6.11.1")
DEVELOPER_RELATIONS_OID = x509.ObjectIdentifier("1.2.840.113635.100.6.2.1")


class _Header(BaseModel):
    x5c: Annotated[list[str], Field(min_length=3, max_length=3)]


class _SignedPayload(BaseModel):
    signed_date: AwareDatetime = Field(alias="signedDate")


def decode_signed_payload(token: str, root_fingerprint: str) -> dict[str, Any]:
    """Return the payload of `token`, or raise InvalidPurchaseError if Apple did not sign it."""
    try:
        unverified = jwt.decode_complete(token, options={"verify_signature": False})
        leaf, intermediate, root = (
            x509.load_der_x509_certificate(b64decode(encoded, validate=True))
            for encoded in _Header.model_validate(unverified["header"]).x5c
        )
        if root.fingerprint(hashes.SHA256()).hex() != root_fingerprint:
            raise InvalidPurchaseError("The root certificate in x5c is not the pinned root")
        # A yearly subscription's transaction can outlive the certificate that signed it.
        signed_at = _SignedPayload.model_validate(unverified["payload"]).signed_date
        public_key = _verify_chain(leaf, intermediate, root, signed_at)
        return jwt.decode(token, jwt.Key.load(public_key, "ES256"))
    except (
        jwt.PyJWTError,
        ValueError,
        x509.ExtensionNotFound,
        x509.InvalidVersion,
        verification.VerificationError,
    ) as error:
        raise InvalidPurchaseError(f"Invalid signature: {type(error).__name__}") from error


def _verify_chain(
    leaf: x509.Certificate,
    intermediate: x509.Certificate,
    root: x509.Certificate,
    signed_at: datetime,
) -> ec.EllipticCurvePublicKey:
    verifier = (
        verification.PolicyBuilder()
        .store(verification.Store([root]))
        .time(signed_at)
        .extension_policies(
            ca_policy=verification.ExtensionPolicy.webpki_defaults_ca(),
            # The default policy is for TLS and requires a subject alternative name.
            ee_policy=verification.ExtensionPolicy.permit_all(),
        )
        .build_client_verifier()
    )
    chain = verifier.verify(leaf, [intermediate]).chain
    chain[0].extensions.get_extension_for_oid(RECEIPT_SIGNING_OID)
    chain[1].extensions.get_extension_for_oid(DEVELOPER_RELATIONS_OID)
    public_key = leaf.public_key()
    if not isinstance(public_key, ec.EllipticCurvePublicKey):
        raise ValueError("The leaf certificate's public key is not an elliptic-curve key")
    return public_key
