"""Seeded requests, generated from the OpenAPI document, never give a server error."""

import asyncio
import json
from uuid import uuid4

import pytest
import schemathesis
from fastapi import FastAPI
from hypothesis import HealthCheck, Phase, given, seed
from hypothesis import settings as hypothesis_settings
from schemathesis import GenerationMode

from app.routers import api_router
from tests.support.account import build_manual_meal, build_text_meal, build_weight

SEED = 1
EXAMPLE_COUNT = 12
EXTREME_TEXTS = ["", "nul\x00text", "surrogate\ud800", "x" * 5000, "9999-12-31", "0001-01-01"]
EXTREME_NUMBERS = [float("nan"), float("inf"), 1e308, 5e-324, 10**400, 2**63, -1, 0]
JSON_HEADERS = {"Content-Type": "application/json"}


def load_operations():
    app = FastAPI()
    app.include_router(api_router)
    schema = schemathesis.openapi.from_dict(app.openapi())
    return [result.ok() for result in schema.get_all_operations()]


def parametrize_operations(operations):
    return pytest.mark.parametrize("operation", operations, ids=lambda operation: operation.label)


OPERATIONS = load_operations()
JSON_OPERATIONS = [
    operation
    for operation in OPERATIONS
    if any(body.media_type == "application/json" for body in operation.body)
]


def generate_cases(operation, mode):
    cases = []

    @seed(SEED)
    @hypothesis_settings(
        max_examples=EXAMPLE_COUNT,
        database=None,
        deadline=None,
        phases=[Phase.generate],
        suppress_health_check=list(HealthCheck),
    )
    @given(operation.as_strategy(generation_mode=mode))
    def collect_case(case):
        cases.append(case)

    collect_case()
    return cases


def replace_ids(values, ids):
    """A random id or handle names nothing, so that request would stop at its 404."""
    if isinstance(values, dict):
        values.update({name: ids[name] for name in values.keys() & ids.keys()})


def generate_mutations(value):
    """Yield copies of the JSON `value`, each with one leaf replaced by an extreme value."""
    if isinstance(value, dict):
        for key, child in value.items():
            yield from (value | {key: mutation} for mutation in generate_mutations(child))
    elif isinstance(value, list) and value:
        yield from ([mutation, *value[1:]] for mutation in generate_mutations(value[0]))
    elif isinstance(value, str):
        yield from EXTREME_TEXTS
    elif isinstance(value, int | float):
        yield from EXTREME_NUMBERS


async def create_rows(account):
    """Return the ids of the account's rows, by the names of the parameters that take them."""
    photo_key = await account.upload_photo()
    meal = await account.call("POST", "/meals", build_manual_meal(photoKey=photo_key))
    weight = await account.call("POST", "/weights", build_weight())
    return {
        "meal_id": meal["id"],
        "mealId": meal["id"],
        "food_id": meal["foods"][0]["id"],
        "weight_id": weight["id"],
        "photo_key": photo_key,
        "photoKey": await account.upload_photo(),
        "member_id": str(account.id),
        "userId": str(account.id),
        "handle": account.handle,
    }


@parametrize_operations(OPERATIONS)
async def test_generated_requests_give_no_server_error(operation, friends, base_url):
    account, friend = friends
    id_sets = [await create_rows(account), await create_rows(friend), {}]
    cases = generate_cases(operation, GenerationMode.POSITIVE)
    if operation.body or operation.path_parameters or operation.query:
        cases += generate_cases(operation, GenerationMode.NEGATIVE)

    for index, case in enumerate(cases):
        for values in (case.path_parameters, case.body):
            replace_ids(values, id_sets[index % len(id_sets)])
        headers = {"Authorization": f"Bearer {account.token}"}
        response = await asyncio.to_thread(case.call, base_url=base_url, headers=headers)
        assert response.status_code < 500, case.as_curl_command()

    assert (await account.get("/sync")).status_code < 500
    assert (await friend.get("/circle/today")).status_code == 200


@parametrize_operations(JSON_OPERATIONS)
async def test_extreme_values_give_no_server_error(operation, friends):
    account, friend = friends
    ids = await create_rows(account)
    cases = generate_cases(operation, GenerationMode.POSITIVE)
    case = max(cases, key=lambda case: sum(1 for _ in generate_mutations(case.body)))
    replace_ids(case.path_parameters, ids)
    replace_ids(case.body, ids)

    for body in generate_mutations(case.body):
        # A repeated id would return the stored row before the mutated value is used.
        content = json.dumps(body).replace(case.body.get("id", str(uuid4())), str(uuid4()))
        response = await account.request(
            case.method, case.formatted_path, content=content, headers=JSON_HEADERS
        )
        assert response.status_code < 500, content

    assert (await account.get("/sync")).status_code == 200
    assert (await friend.get("/circle/today")).status_code == 200


@pytest.mark.parametrize("text", EXTREME_TEXTS, ids=lambda text: ascii(text[:12]))
async def test_routes_outside_the_document_give_no_server_error(client, text):
    form = {"email": f"{text}@example.com", "code": text}
    form_parts = {
        name: (None, value.encode(errors="surrogatepass")) for name, value in form.items()
    }
    notification = json.dumps({"signedPayload": text})

    responses = [
        await client.post("/delete-account", files=form_parts),
        await client.post("/delete-account/confirm", files=form_parts),
        await client.post(
            "/subscriptions/app-store-notifications", content=notification, headers=JSON_HEADERS
        ),
    ]

    assert max(response.status_code for response in responses) < 500


@pytest.mark.parametrize(
    "content",
    [b"", b"{", b"\xff\xfe{", b"[" * 50_000, b'{"weightKg":' + b"9" * 50_000 + b"}", b"null"],
    ids=["empty", "truncated", "not UTF-8", "deeply nested", "long integer", "null"],
)
async def test_malformed_json_is_refused(account, content):
    response = await account.post("/weights", content=content, headers=JSON_HEADERS)

    assert response.status_code in (400, 422)


@pytest.mark.parametrize("token", [b"x", b"a.b.c", b"\xff\xfe", b"e30.e30.", b"W10.W10.W10"])
async def test_malformed_token_is_unauthorized(client, token):
    response = await client.get("/me", headers={"Authorization": b"Bearer " + token})

    assert response.status_code == 401


@pytest.mark.parametrize("text", ["0 g rice", "1/0 cup rice", f"{10**40} eggs", "nan g rice"])
async def test_extreme_amount_in_a_description_leaves_an_editable_meal(account, run_jobs, text):
    meal = await account.call("POST", "/meals", build_text_meal(f"an apple and {text}"))
    await run_jobs()

    foods = (await account.get_meal(meal))["foods"]
    responses = [await account.patch(f"/foods/{food['id']}", json={"amount": 1}) for food in foods]

    assert {response.status_code for response in responses} == {200}
