import re

import pytest

from tests.support.codes import build_incorrect_code, create_email

PAGE_PATHS = ["/privacy", "/terms", "/support", "/delete-account"]


@pytest.fixture
def request_code(client, runtime):
    async def request(email):
        (await client.post("/delete-account", data={"email": email})).raise_for_status()
        return runtime.integrations.mailer.find_latest_code(email.strip().lower()).code

    return request


async def confirm_deletion(client, email, code):
    return await client.post("/delete-account/confirm", data={"email": email, "code": code})


@pytest.mark.parametrize("path", PAGE_PATHS)
async def test_page_names_the_operator_and_contact(client, settings, path):
    html = (await client.get(path)).raise_for_status().text
    assert settings.operator_name in html
    assert f"mailto:{settings.support_email}" in html


async def test_every_local_link_resolves(client):
    html = "".join([(await client.get(path)).text for path in PAGE_PATHS])
    paths = set(re.findall(r'(?:href|src)="(/[^"]*)"', html))
    assert paths > set(PAGE_PATHS)
    assert {(await client.get(path)).status_code for path in paths} == {200}


async def test_emailed_code_deletes_the_account(client, account, request_code):
    response = await confirm_deletion(client, account.email, await request_code(account.email))
    assert "Your account is deleted" in response.text
    assert (await account.get("/me")).status_code == 401


async def test_letter_case_and_spaces_are_ignored(client, account, request_code):
    typed_email = f" {account.email.upper()} "
    code = await request_code(typed_email)
    response = await confirm_deletion(client, typed_email, f"{code[:3]} {code[3:]} ")
    assert "Your account is deleted" in response.text


async def test_incorrect_code_deletes_nothing(client, account, request_code):
    incorrect_code = build_incorrect_code(await request_code(account.email))
    response = await confirm_deletion(client, account.email, incorrect_code)
    assert "That code doesn’t match" in response.text
    assert (await account.get("/me")).status_code == 200


async def test_code_request_does_not_reveal_an_account(client, account):
    pages = {
        (await client.post("/delete-account", data={"email": email})).text.replace(email, "")
        for email in (account.email, create_email())
    }
    assert len(pages) == 1


async def test_owner_of_an_unused_address_is_told_so(client, request_code):
    email = create_email()
    response = await confirm_deletion(client, email, await request_code(email))
    assert "No account found" in response.text


async def test_immediate_second_request_names_the_limit(client, account, request_code):
    await request_code(account.email)
    response = await client.post("/delete-account", data={"email": account.email})
    assert response.status_code == 429
    assert "one code every 30 seconds" in response.text


@pytest.mark.parametrize("path", ["/delete-account", "/delete-account/confirm"])
async def test_invalid_email_is_kept_as_text(client, path):
    response = await client.post(path, data={"email": '"><b>name'})
    assert response.status_code == 422
    assert 'value="&#34;&gt;&lt;b&gt;name"' in response.text
    assert "<b>" not in response.text
