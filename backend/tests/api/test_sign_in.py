import asyncio
from dataclasses import replace
from email import message_from_bytes, policy

import httpx
import pytest
from aiosmtpd.smtp import SMTP
from sqlalchemy import select

from app.integrations.mail import Mail, MailDeliveryError, SmtpMailer
from app.main import create_app
from app.models import SignInCode
from tests.support.clock import advance_clock
from tests.support.codes import build_incorrect_code, create_email
from tests.support.server import serve_app


class Inbox:
    def __init__(self):
        self.messages = []

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return "250 OK"


@pytest.fixture
def inbox():
    return Inbox()


@pytest.fixture
async def smtp_mailer(inbox):
    server = await asyncio.get_running_loop().create_server(
        lambda: SMTP(inbox, hostname="localhost"), "127.0.0.1"
    )
    port = server.sockets[0].getsockname()[1]
    yield SmtpMailer("127.0.0.1", port, "none", "Forkful <hello@example.com>")
    server.close()


@pytest.fixture
def email():
    return create_email()


@pytest.fixture
async def code(client, runtime, email):
    (await client.post("/auth/request", json={"email": email})).raise_for_status()
    return runtime.integrations.mailer.find_latest_code(email).code


def verify_code(client, email, code):
    return client.post("/auth/verify", json={"email": email, "code": code})


async def test_code_and_link_sent_over_smtp_sign_a_new_user_in(runtime, smtp_mailer, inbox, email):
    app = create_app(runtime.settings, replace(runtime.integrations, mailer=smtp_mailer))
    async with serve_app(app) as url, httpx.AsyncClient(base_url=url) as client:
        await client.post("/auth/request", json={"email": email})
        [message] = inbox.messages
        code = message["Subject"][:6]
        response = await verify_code(client, email, code)

    assert f"code={code}" in message.get_body("plain").get_content()
    assert response.json()["profile"]["email"] == email


async def test_mail_is_not_sent_when_required_tls_is_not_offered(smtp_mailer, inbox):
    with pytest.raises(MailDeliveryError):
        await replace(smtp_mailer, security="starttls").send(Mail("a@example.com", "S", "T", "H"))

    assert inbox.messages == []


async def test_email_ignores_case_and_surrounding_spaces(client, email, code):
    response = await verify_code(client, f"  {email.upper()} ", code)

    assert response.json()["profile"]["email"] == email


async def test_returning_user_gets_the_same_account(client, runtime, account):
    await client.post("/auth/request", json={"email": account.email})
    code = runtime.integrations.mailer.find_latest_code(account.email).code

    response = await verify_code(client, account.email, code)

    assert response.json()["profile"]["id"] == str(account.id)


async def test_known_and_unknown_addresses_get_the_same_response(client, account, email):
    known = await client.post("/auth/request", json={"email": account.email})
    unknown = await client.post("/auth/request", json={"email": email})

    assert (known.status_code, known.content) == (unknown.status_code, unknown.content)


async def test_incorrect_code_is_refused(client, email, code):
    response = await verify_code(client, email, build_incorrect_code(code))

    assert response.json()["code"] == "code_incorrect"


async def test_code_works_once(client, email, code):
    responses = await asyncio.gather(*(verify_code(client, email, code) for _ in range(3)))

    assert sorted(response.status_code for response in responses) == [200, 422, 422]


async def test_code_is_locked_after_five_attempts(client, email, code):
    for _ in range(5):
        await verify_code(client, email, build_incorrect_code(code))

    assert (await verify_code(client, email, code)).json()["code"] == "code_expired"


async def test_code_expires_after_ten_minutes(client, email, code):
    with advance_clock(minutes=10, seconds=1):
        response = await verify_code(client, email, code)

    assert response.json()["code"] == "code_expired"


async def test_code_is_stored_as_a_hash(db, email, code):
    code_hash = await db.scalar(select(SignInCode.code_hash).where(SignInCode.email == email))

    assert len(code_hash) == 64


async def test_opening_the_link_does_not_consume_the_code(client, email, code):
    (await client.get("/auth/link")).raise_for_status()

    assert (await verify_code(client, email, code)).status_code == 200


async def test_second_code_within_thirty_seconds_is_refused(client, email, code):
    response = await client.post("/auth/request", json={"email": email})

    assert response.status_code == 429
    assert 0 < int(response.headers["Retry-After"]) <= 30


async def test_eleventh_code_within_an_hour_is_refused(client, email):
    status_codes = []
    for index in range(11):
        with advance_clock(seconds=31 * index):
            response = await client.post("/auth/request", json={"email": email})
        status_codes.append(response.status_code)

    assert status_codes == [204] * 10 + [429]
