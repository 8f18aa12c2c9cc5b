"""Session tokens and sign-in code hashes, both keyed with `SECRET_KEY`."""

import hmac
from functools import lru_cache
from uuid import UUID

import jwt
from pydantic import SecretStr

from app.core.errors import UnauthorizedError

ALGORITHM = "HS256"


def encode_session_token(session_id: UUID, secret_key: SecretStr) -> str:
    """The token has no expiry of its own: the session row that it names holds the expiry."""
    return jwt.encode({"sid": str(session_id)}, _load_key(secret_key), ALGORITHM)


@lru_cache(maxsize=10_000)
def decode_session_token(token: str, secret_key: SecretStr) -> UUID:
    """Cached, since the result never changes; revocation is checked against the session row."""
    try:
        claims = jwt.decode(token, _load_key(secret_key), [ALGORITHM], options={"require": ["sid"]})
    except jwt.InvalidTokenError as error:
        raise UnauthorizedError from error
    return UUID(claims["sid"])


def hash_sign_in_code(email: str, code: str, secret_key: SecretStr) -> str:
    message = f"sign-in:{email}:{code}".encode()
    return hmac.new(secret_key.get_secret_value().encode(), message, "sha256").hexdigest()


def _load_key(secret_key: SecretStr) -> jwt.Key:
    return jwt.Key.load(secret_key.get_secret_value(), ALGORITHM)
