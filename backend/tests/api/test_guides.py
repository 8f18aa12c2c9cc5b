from datetime import date, timedelta

import pytest
import time_machine

from app.core.clock import get_current_time
from app.core.errors import InvalidInputError
from app.schemas.guides import GuideInputs
from app.services.guide_formula import calculate_guide
from tests.support.account import build_weight
from tests.support.clock import advance_clock

INPUTS = {
    "enabled": True,
    "birthDate": "1990-03-04",
    "sex": "female",
    "heightCm": 165,
    "weightKg": 60,
    "activity": 1.375,
    "goalKgPerWeek": 0,
}


def calculate_sample_guide(age=30, **overrides):
    return calculate_guide(GuideInputs.model_validate(INPUTS | overrides), age)


def list_targets(guide):
    return [guide.calorie_guide, guide.protein_g, guide.carbs_g, guide.fat_g, guide.fiber_g]


@pytest.mark.parametrize(
    ("age", "expected_targets"), [(30, [1820, 114, 205, 61, 25]), (27, [1840, 115, 207, 61, 26])]
)
def test_guide_follows_the_mifflin_st_jeor_equation(age, expected_targets):
    assert list_targets(calculate_sample_guide(age)) == expected_targets


def test_male_formula_adds_five_kcal():
    guide = calculate_sample_guide(sex="male", heightCm=180, weightKg=80)

    assert guide.steps.resting_kcal == 1780


def test_weekly_goal_adjusts_the_guide():
    guide = calculate_sample_guide(goalKgPerWeek=-0.5)

    assert (guide.steps.goal_adjustment_kcal, guide.calorie_guide) == (-550, 1270)


def test_half_rounds_up():
    guide = calculate_sample_guide(sex="male", heightCm=176, weightKg=58.25, activity=1.2)

    assert (guide.steps.maintenance_kcal, guide.calorie_guide) == (1845, 1850)


def test_floor_applies_before_the_macros_are_derived():
    guide = calculate_sample_guide(
        age=60, heightCm=150, weightKg=50, activity=1.2, goalKgPerWeek=-0.5
    )

    assert guide.steps.floor_applied
    assert list_targets(guide) == [1200, 75, 135, 40, 17]


def test_disabled_guide_has_only_fiber():
    assert list_targets(calculate_sample_guide(enabled=False, sex=None)) == [
        None,
        None,
        None,
        None,
        28,
    ]


@pytest.mark.parametrize(
    ("arguments", "expected_code"),
    [
        ({"age": 12}, "below_minimum_age"),
        ({"age": -1}, "birth_date_invalid"),
        ({"age": 17, "goalKgPerWeek": -0.25}, "loss_goal_under_age"),
        ({"weightKg": 50, "goalKgPerWeek": -0.25}, "loss_goal_low_bmi"),
        ({"heightCm": None}, "guide_incomplete"),
    ],
)
def test_unsafe_or_incomplete_inputs_are_refused(arguments, expected_code):
    with pytest.raises(InvalidInputError) as raised:
        calculate_sample_guide(**arguments)

    assert raised.value.code == expected_code


async def test_saving_with_only_a_birth_date_completes_setup(create_account):
    account = await create_account(age=None)

    await account.call("PUT", "/guide", {"enabled": False, "birthDate": "1990-03-04"})

    assert (await account.call("GET", "/me"))["guideSetupDone"]


async def test_preview_stores_nothing(create_account):
    account = await create_account(age=None)

    await account.call("POST", "/guide/preview", INPUTS)

    assert (await account.call("GET", "/sync"))["guides"] == []


async def test_past_day_keeps_its_guide(account):
    [first_guide] = (await account.call("GET", "/sync"))["guides"]

    with advance_clock(days=1):
        second_guide = await account.call("PUT", "/guide", INPUTS | {"goalKgPerWeek": -0.25})

    guides = (await account.call("GET", "/sync"))["guides"]
    assert sorted(guides, key=lambda guide: guide["effectiveDate"]) == [first_guide, second_guide]


async def test_guide_is_dated_in_the_users_time_zone(create_account):
    account = await create_account(age=None, timeZone="Pacific/Auckland")
    utc_evening = get_current_time().replace(hour=20)

    with time_machine.travel(utc_evening):
        guide = await account.call("PUT", "/guide", INPUTS)

    assert date.fromisoformat(guide["effectiveDate"]) == utc_evening.date() + timedelta(days=1)


async def test_new_weight_entry_leaves_the_guide_unchanged(account):
    first_page = await account.call("GET", "/sync")

    await account.call("POST", "/weights", build_weight(weightKg=90))

    assert (await account.call("GET", "/sync"))["guides"] == first_page["guides"]
