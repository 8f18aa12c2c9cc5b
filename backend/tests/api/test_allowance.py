import pytest

from tests.support.account import build_known_food, build_manual_meal, build_text_meal


@pytest.fixture
async def free_account(create_account):
    return await create_account(plan="free")


async def is_estimate_allowed(account):
    response = await account.post("/meals", json=build_text_meal())
    assert response.status_code in (200, 402)
    return response.is_success


async def test_free_user_gets_one_estimate(free_account):
    assert [await is_estimate_allowed(free_account) for _ in range(2)] == [True, False]


async def test_subscriber_gets_further_estimates(account):
    assert [await is_estimate_allowed(account) for _ in range(2)] == [True, True]


async def test_expired_subscriber_gets_no_estimate(create_account):
    assert not await is_estimate_allowed(await create_account(plan="expired"))


async def test_replay_of_the_free_meal_is_not_refused(free_account):
    body = build_text_meal()
    await free_account.call("POST", "/meals", body)

    assert (await free_account.post("/meals", json=body)).status_code == 200


async def test_failed_estimate_releases_the_free_estimate(free_account, log_meal):
    await log_meal(free_account, "hello there")

    assert await is_estimate_allowed(free_account)


async def test_deleting_the_meal_does_not_release_the_free_estimate(free_account, log_meal):
    meal = await log_meal(free_account)

    await free_account.call("DELETE", f"/meals/{meal['id']}")

    assert not await is_estimate_allowed(free_account)


async def test_emptying_the_meal_does_not_release_the_free_estimate(
    free_account, log_meal, run_jobs
):
    meal = await log_meal(free_account, "a banana")
    await free_account.call("DELETE", f"/foods/{meal['foods'][0]['id']}")

    await free_account.call("PUT", f"/meals/{meal['id']}/description", {"text": "hello there"})
    await run_jobs()
    entry = {"name": "Soup", "foods": [build_known_food()]}
    await free_account.call("PUT", f"/meals/{meal['id']}/foods", entry)

    assert not await is_estimate_allowed(free_account)


@pytest.mark.parametrize("source", ["manual", "copy"])
async def test_meal_with_known_numbers_is_free(create_account, source):
    account = await create_account(plan="freeUsed")

    meal = await account.call("POST", "/meals", build_manual_meal(source=source))

    assert meal["status"] == "ready"


async def test_free_meal_allows_twenty_reestimates(free_account, log_meal):
    [food] = (await log_meal(free_account, "a banana"))["foods"]

    responses = [
        await free_account.patch(f"/foods/{food['id']}", json={"name": name})
        for name in ["Apple", "Pear"] * 10 + ["Plum"]
    ]

    assert [response.status_code for response in responses] == [200] * 20 + [402]


@pytest.mark.parametrize(
    ("update", "expected_status"), [({"name": "Pear"}, 402), ({"amount": 2}, 200)]
)
async def test_copied_meal_scales_but_is_not_reestimated(free_account, update, expected_status):
    food = build_known_food() | {"numbersTyped": False}
    await free_account.call("POST", "/meals", build_manual_meal(source="copy", foods=[food]))

    response = await free_account.patch(f"/foods/{food['id']}", json=update)

    assert response.status_code == expected_status


async def test_client_cannot_set_its_subscription(free_account):
    assert (await free_account.patch("/me", json={"proActive": True})).status_code == 422
