from dataclasses import replace

import pytest

from app.estimator.text import estimate_text
from app.estimator.types import Estimate, EstimatedFood, Nutrients
from app.services import estimation
from app.services.estimate_results import requires_review
from tests.support.account import (
    build_known_food,
    build_manual_meal,
    build_text_meal,
    receive_event,
)


async def test_typed_meal_becomes_ready_with_its_foods(account, log_meal):
    meal = await log_meal(account, "two eggs and toast")

    assert meal["status"] == "ready"
    assert [(food["name"], food["amount"]) for food in meal["foods"]] == [("Egg", 2), ("Toast", 1)]


async def test_finished_estimate_is_announced_on_the_websocket(account, run_jobs):
    await account.call("POST", "/meals", build_text_meal())

    async with account.open_events() as socket:
        await run_jobs()

        assert await receive_event(socket) == "sync"


async def test_repeated_creation_makes_one_meal(account):
    body = build_text_meal()

    await account.call("POST", "/meals", body)
    await account.call("POST", "/meals", body)

    assert len(await account.call("GET", "/meals", params={"date": body["localDate"]})) == 1


async def test_vague_description_asks_one_question(account, log_meal):
    meal = await log_meal(account, "some pasta")

    assert meal["status"] == "needsQuestion"
    assert len(meal["questionOptions"]) == len(meal["questionOptionDetails"]) >= 2


async def test_answer_sets_the_portion(account, log_meal, run_jobs):
    meal = await log_meal(account, "some pasta")

    await account.call("POST", f"/meals/{meal['id']}/answer", {"answer": "300 g"})
    await run_jobs()

    answered_meal = await account.get_meal(meal)
    assert (answered_meal["status"], answered_meal["foods"][0]["grams"]) == ("ready", 300)


async def test_unsure_answer_needs_review(account, log_meal, run_jobs):
    meal = await log_meal(account, "some pasta")

    await account.call("POST", f"/meals/{meal['id']}/answer", {"answer": None})
    await run_jobs()

    answered_meal = await account.get_meal(meal)
    assert (answered_meal["status"], answered_meal["needsReview"]) == ("ready", True)


async def test_text_without_food_fails_with_its_cause(account, log_meal):
    meal = await log_meal(account, "hello there")

    assert (meal["status"], meal["failureCode"]) == ("failed", "no_food_found")


async def test_retry_recovers_from_an_estimator_defect(account, log_meal, run_jobs, monkeypatch):
    with monkeypatch.context() as patch:
        patch.setattr(estimation, "estimate_text", lambda *_: 1 / 0)
        meal = await log_meal(account)
    assert meal["failureCode"] == "internal_error"

    await account.call("POST", f"/meals/{meal['id']}/retry")
    await run_jobs()

    assert (await account.get_meal(meal))["status"] == "ready"


@pytest.mark.parametrize(
    ("meal_confidence", "food_confidence", "suggestions", "expected"),
    [
        (0.6, 0.5, (), False),
        (0.59, 0.9, (), True),
        (0.9, 0.49, (), True),
        (0.9, 0.9, ("Butter",), True),
    ],
)
def test_review_thresholds(meal_confidence, food_confidence, suggestions, expected):
    food = EstimatedFood(
        "Egg", 1, "large", 50, Nutrients(72, 6, 0, 5, 0), food_confidence, (), {}, ""
    )
    estimate = Estimate("Egg", (food,), meal_confidence, 60, 80, suggestions=suggestions)

    assert requires_review(estimate) is expected


async def test_estimate_with_low_confidence_needs_review(account, log_meal, monkeypatch):
    estimate = replace(estimate_text("an apple"), confidence=0.4)
    monkeypatch.setattr(estimation, "estimate_text", lambda *_: estimate)

    meal = await log_meal(account, "an apple")

    assert (meal["status"], meal["confidence"], meal["needsReview"]) == ("ready", 0.4, True)


@pytest.mark.parametrize("update", [{"accepted": True}, {"name": "Brunch"}, {"portionFactor": 2}])
async def test_accepting_or_editing_clears_needs_review(account, log_meal, update):
    meal = await log_meal(account, "toast and a zorblax")
    assert meal["needsReview"]

    updated_meal = await account.call("PATCH", f"/meals/{meal['id']}", update)

    assert not updated_meal["needsReview"]


async def test_replayed_portion_factor_scales_once(account):
    meal = await account.call("POST", "/meals", build_manual_meal())

    for _ in range(2):
        updated_meal = await account.call("PATCH", f"/meals/{meal['id']}", {"portionFactor": 1.5})

    assert (updated_meal["foods"][0]["amount"], updated_meal["foods"][0]["kcal"]) == (1.5, 150)


async def test_typed_name_survives_a_late_estimate(account, run_jobs):
    meal = await account.call("POST", "/meals", build_text_meal())

    await account.call("PATCH", f"/meals/{meal['id']}", {"name": "Brunch"})
    await run_jobs()

    assert (await account.get_meal(meal))["name"] == "Brunch"


async def test_manual_entry_beats_a_late_estimate(account, run_jobs):
    meal = await account.call("POST", "/meals", build_text_meal())
    entry = {"name": "Brunch", "foods": [build_known_food(kcal=321)]}

    await account.call("PUT", f"/meals/{meal['id']}/foods", entry)
    await run_jobs()

    assert [food["kcal"] for food in (await account.get_meal(meal))["foods"]] == [321]


async def test_new_description_replaces_the_foods(account, log_meal, run_jobs):
    meal = await log_meal(account)

    await account.call("PUT", f"/meals/{meal['id']}/description", {"text": "a banana"})
    await run_jobs()

    assert [food["name"] for food in (await account.get_meal(meal))["foods"]] == ["Banana"]


async def test_new_description_without_food_keeps_the_foods(account, log_meal, run_jobs):
    meal = await log_meal(account)

    await account.call("PUT", f"/meals/{meal['id']}/description", {"text": "hello there"})
    await run_jobs()

    assert (await account.get_meal(meal))["foods"] == meal["foods"]


async def test_replayed_creation_does_not_restore_a_deleted_meal(account):
    body = build_manual_meal()
    await account.call("POST", "/meals", body)
    await account.call("DELETE", f"/meals/{body['id']}")

    response = await account.post("/meals", json=body)

    assert response.json()["code"] == "not_found"


async def test_replayed_manual_entry_keeps_a_food_added_since(account):
    meal = await account.call("POST", "/meals", build_text_meal())
    path = f"/meals/{meal['id']}/foods"
    entry = {"name": "Soup", "foods": [build_known_food()]}
    await account.call("PUT", path, entry)
    addition = {key: build_known_food("Bread")[key] for key in ("id", "name", "nutrients")}
    await account.call("POST", path, addition)

    meal = await account.call("PUT", path, entry)

    assert [food["name"] for food in meal["foods"]] == ["Soup", "Bread"]
