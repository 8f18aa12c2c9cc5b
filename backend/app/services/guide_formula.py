"""The calorie guide's arithmetic. `Decimal` keeps halves exact, so that they round up."""

from decimal import ROUND_HALF_UP, Decimal

from app.core.errors import InvalidInputError
from app.schemas.guides import GuideInputs, GuidePreview, GuideSteps

MINIMUM_ACCOUNT_AGE = 13
MAXIMUM_AGE = 120
MINIMUM_WEIGHT_LOSS_AGE = 18
MINIMUM_WEIGHT_LOSS_BMI = 18.5
KCAL_PER_KG = 7700
FLOOR_KCAL = 1200
SEX_OFFSET_KCAL = {"male": 5, "female": -161}
FIBER_G_PER_1000_KCAL = 14
FIBER_G_WITHOUT_GUIDE = 28


def calculate_guide(inputs: GuideInputs, age: int) -> GuidePreview:
    _check_age(age)
    if not inputs.enabled:
        return GuidePreview(
            calorie_guide=None,
            protein_g=None,
            carbs_g=None,
            fat_g=None,
            fiber_g=FIBER_G_WITHOUT_GUIDE,
            steps=None,
        )
    steps = _calculate_steps(inputs, age)
    kcal = Decimal(max(steps.rounded_kcal, FLOOR_KCAL))
    return GuidePreview(
        calorie_guide=int(kcal),
        protein_g=_round_half_up(kcal * Decimal("0.25") / 4),
        carbs_g=_round_half_up(kcal * Decimal("0.45") / 4),
        fat_g=_round_half_up(kcal * Decimal("0.30") / 9),
        fiber_g=_round_half_up(kcal * FIBER_G_PER_1000_KCAL / 1000),
        steps=steps,
    )


def _calculate_steps(inputs: GuideInputs, age: int) -> GuideSteps:
    if (
        inputs.sex is None
        or inputs.height_cm is None
        or inputs.weight_kg is None
        or inputs.activity is None
        or inputs.goal_kg_per_week is None
    ):
        raise InvalidInputError(
            "guide_incomplete",
            "sex, heightCm, weightKg, activity and goalKgPerWeek are required when enabled.",
        )
    if inputs.goal_kg_per_week < 0:
        _check_weight_loss_allowed(age, bmi=inputs.weight_kg / (inputs.height_cm / 100) ** 2)

    # Mifflin–St Jeor equation.
    resting_kcal = (
        10 * Decimal(str(inputs.weight_kg))
        + Decimal("6.25") * Decimal(str(inputs.height_cm))
        - 5 * age
        + SEX_OFFSET_KCAL[inputs.sex]
    )
    maintenance_kcal = resting_kcal * Decimal(str(inputs.activity.value))
    goal_adjustment_kcal = Decimal(str(inputs.goal_kg_per_week.value)) * KCAL_PER_KG / 7
    rounded_kcal = _round_half_up((maintenance_kcal + goal_adjustment_kcal) / 10) * 10
    return GuideSteps(
        age=age,
        resting_kcal=_round_half_up(resting_kcal),
        maintenance_kcal=_round_half_up(maintenance_kcal),
        goal_adjustment_kcal=_round_half_up(goal_adjustment_kcal),
        rounded_kcal=rounded_kcal,
        floor_applied=rounded_kcal < FLOOR_KCAL,
    )


def _check_age(age: int) -> None:
    if not 0 <= age <= MAXIMUM_AGE:
        raise InvalidInputError(
            "birth_date_invalid", f"birthDate must give an age of 0 to {MAXIMUM_AGE}.", "birthDate"
        )
    if age < MINIMUM_ACCOUNT_AGE:
        raise InvalidInputError(
            "below_minimum_age", f"The minimum account age is {MINIMUM_ACCOUNT_AGE}.", "birthDate"
        )


def _check_weight_loss_allowed(age: int, bmi: float) -> None:
    if age < MINIMUM_WEIGHT_LOSS_AGE:
        raise InvalidInputError(
            "loss_goal_under_age",
            f"goalKgPerWeek must not be negative under age {MINIMUM_WEIGHT_LOSS_AGE}.",
            "goalKgPerWeek",
        )
    if bmi < MINIMUM_WEIGHT_LOSS_BMI:
        raise InvalidInputError(
            "loss_goal_low_bmi",
            f"goalKgPerWeek must not be negative below a BMI of {MINIMUM_WEIGHT_LOSS_BMI}.",
            "goalKgPerWeek",
        )


def _round_half_up(value: Decimal) -> int:
    return int(value.to_integral_value(ROUND_HALF_UP))
