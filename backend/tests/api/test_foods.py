from uuid import uuid4

import pytest

from app.services import estimation
from tests.support.account import build_nutrients

THREE_FOODS = "two eggs, a slice of toast and a banana"


@pytest.fixture
async def meal(account, log_meal):
    return await log_meal(account, THREE_FOODS)


@pytest.fixture
def edit_food(account, meal, run_jobs):
    """Updates the food at `index` and returns it once the worker is idle."""

    async def edit(index, **update):
        await account.call("PATCH", f"/foods/{meal['foods'][index]['id']}", update)
        await run_jobs()
        return (await account.get_meal(meal))["foods"][index]

    return edit


async def test_changing_one_amount_changes_only_that_food(account, meal, edit_food):
    toast = await edit_food(1, amount=3)

    egg, _, banana = (await account.get_meal(meal))["foods"]
    assert toast["kcal"] == pytest.approx(3 * meal["foods"][1]["kcal"])
    assert [egg, banana] == [meal["foods"][0], meal["foods"][2]]


async def test_replayed_amount_change_scales_once(meal, edit_food):
    await edit_food(1, amount=2)

    toast = await edit_food(1, amount=2)

    assert toast["kcal"] == 2 * meal["foods"][1]["kcal"]


async def test_changing_the_unit_converts_by_weight(meal, edit_food):
    original = meal["foods"][2]

    banana = await edit_food(2, amount=50, unit="g")

    assert banana["kcal"] == pytest.approx(original["kcal"] * 50 / original["grams"])


async def test_renaming_reestimates_only_that_food(account, meal, edit_food):
    apple = await edit_food(2, name="Apple")

    assert "apple" in apple["source"].lower()
    assert (await account.get_meal(meal))["foods"][:2] == meal["foods"][:2]


async def test_failed_reestimate_keeps_the_numbers(meal, edit_food):
    food = await edit_food(2, name="zorblax")

    assert (food["status"], food["kcal"]) == ("failed", meal["foods"][2]["kcal"])


async def test_typed_numbers_survive_a_rename(edit_food):
    await edit_food(2, nutrients=build_nutrients(kcal=77))

    assert (await edit_food(2, name="Apple"))["kcal"] == 77


async def test_added_food_is_estimated_with_its_stated_amount(account, meal, run_jobs):
    addition = {"id": str(uuid4()), "name": "2 slices of ham"}

    await account.call("POST", f"/meals/{meal['id']}/foods", addition)
    await run_jobs()

    ham = (await account.get_meal(meal))["foods"][-1]
    assert (ham["status"], ham["amount"], ham["unit"]) == ("ready", 2, "slice")


async def test_added_food_resolves_its_unmatched_text(account, log_meal):
    meal = await log_meal(account, "toast and a zorblax")
    addition = {"id": str(uuid4()), "name": "Jam", "resolvedText": meal["unmatchedText"][0]}

    updated_meal = await account.call("POST", f"/meals/{meal['id']}/foods", addition)

    assert updated_meal["unmatchedText"] == []


@pytest.mark.parametrize("nutrients", [None, build_nutrients()], ids=["estimated", "typed"])
async def test_added_food_joins_the_meal_name(account, log_meal, run_jobs, nutrients):
    meal = await log_meal(account, "a banana")
    addition = {"id": str(uuid4()), "name": "Apple", "nutrients": nutrients}

    await account.call("POST", f"/meals/{meal['id']}/foods", addition)
    await run_jobs()

    assert (await account.get_meal(meal))["name"] == "Banana and apple"


async def test_portion_factor_applies_to_a_food_that_is_still_being_added(account, meal, run_jobs):
    addition = {"id": str(uuid4()), "name": "30 g almonds"}
    await account.call("POST", f"/meals/{meal['id']}/foods", addition)

    await account.call("PATCH", f"/meals/{meal['id']}", {"portionFactor": 2})
    await run_jobs()

    assert (await account.get_meal(meal))["foods"][-1]["grams"] == 60


async def test_estimator_defect_fails_the_food_at_once(edit_food, monkeypatch):
    monkeypatch.setattr(estimation, "estimate_food", lambda *_: 1 / 0)

    assert (await edit_food(2, name="Apple"))["status"] == "failed"


async def test_removed_food_leaves_the_meal(account, meal):
    updated_meal = await account.call("DELETE", f"/foods/{meal['foods'][2]['id']}")

    assert updated_meal["foods"] == meal["foods"][:2]


async def test_removed_food_leaves_the_meal_name(account, meal):
    updated_meal = await account.call("DELETE", f"/foods/{meal['foods'][2]['id']}")

    assert "banana" not in updated_meal["name"].lower()


async def test_replayed_addition_does_not_restore_a_removed_food(account, meal):
    addition = {"id": str(uuid4()), "name": "Jam", "nutrients": build_nutrients()}
    await account.call("POST", f"/meals/{meal['id']}/foods", addition)
    await account.call("DELETE", f"/foods/{addition['id']}")

    await account.post(f"/meals/{meal['id']}/foods", json=addition)

    assert (await account.get_meal(meal))["foods"] == meal["foods"]
