import pytest


@pytest.fixture
async def corrected_pasta(account, log_meal):
    meal = await log_meal(account, "a cup of pasta")
    await account.call("PATCH", f"/foods/{meal['foods'][0]['id']}", {"amount": 2.25})


async def test_corrected_portion_answers_the_next_vague_description(
    account, log_meal, corrected_pasta
):
    meal = await log_meal(account, "some pasta")

    [pasta] = meal["foods"]
    assert (meal["status"], pasta["amount"], pasta["isUsual"]) == ("ready", 2.25, True)


async def test_stated_amount_overrides_the_corrected_portion(account, log_meal, corrected_pasta):
    meal = await log_meal(account, "1 cup of pasta")

    assert meal["foods"][0]["amount"] == 1


async def test_cleared_corrections_no_longer_apply(account, log_meal, corrected_pasta):
    await account.call("DELETE", "/me/corrections")

    assert (await log_meal(account, "some pasta"))["status"] == "needsQuestion"


async def test_corrections_apply_only_to_their_user(create_account, log_meal, corrected_pasta):
    assert (await log_meal(await create_account(), "some pasta"))["status"] == "needsQuestion"
