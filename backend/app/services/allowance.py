"""Who may request an estimate. Callers hold the user's row lock."""

from uuid import UUID

from app.core.errors import SubscriptionRequiredError
from app.core.rate_limits import RateLimit
from app.models import Meal, User
from app.runtime import Runtime

FREE_REESTIMATE_LIMIT = 20
ESTIMATE_LIMIT = RateLimit("estimates", "200/day", is_waived_during_outage=True)


async def reserve_estimate(runtime: Runtime, user: User, meal_id: UUID) -> None:
    if not user.pro_active:
        if user.free_estimate_used:
            raise SubscriptionRequiredError("The free estimate is used.")
        user.free_estimate_meal_id = meal_id
    await runtime.rate_limiter.consume(ESTIMATE_LIMIT, user.id)


def release_estimate(user: User, meal: Meal) -> None:
    if user.free_estimate_meal_id == meal.id and not meal.was_estimated:
        user.free_estimate_meal_id = None


async def reserve_reestimate(runtime: Runtime, user: User, meal_id: UUID) -> None:
    if not user.pro_active:
        if user.free_estimate_meal_id != meal_id or count_remaining_free_reestimates(user) == 0:
            raise SubscriptionRequiredError(
                f"Without a subscription only the free meal is re-estimated, "
                f"at most {FREE_REESTIMATE_LIMIT} times."
            )
        user.free_reestimate_count += 1
    await runtime.rate_limiter.consume(ESTIMATE_LIMIT, user.id)


def count_remaining_free_reestimates(user: User) -> int:
    return FREE_REESTIMATE_LIMIT - user.free_reestimate_count
