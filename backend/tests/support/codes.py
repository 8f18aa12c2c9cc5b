"""Email addresses and the one-time codes that are sent to them."""

from uuid import uuid4


def create_email():
    return f"{uuid4().hex}@example.com"


def build_incorrect_code(code):
    return f"{(int(code) + 1) % 1_000_000:06}"
