"""A meal as the owner's friends receive it."""

from app.core.clock import get_next_midnight
from app.models import Meal, User
from app.models.circle import Emoji
from app.schemas.circle import SharedFood, SharedMeal
from app.schemas.foods import MAX_NAME_LENGTH


def build_shared_meal(meal: Meal, owner: User, reaction: Emoji | None = None) -> SharedMeal:
    foods = []
    for food in meal.foods:
        if not food.is_unresolved:
            shared_food = SharedFood.model_validate(food)
            if food.catalog_name is None:
                shared_food.name = _redact_description(food.name, meal)
            foods.append(shared_food)
    return SharedMeal(
        id=meal.id,
        name=_choose_name(meal, foods),
        slot=meal.slot,
        photo_key=meal.photo_key,
        foods=foods,
        expires_at=get_next_midnight(owner.time_zone),
        reaction=reaction,
    )


def _choose_name(meal: Meal, foods: list[SharedFood]) -> str:
    if meal.name and meal.name_edited:
        return _redact_description(meal.name, meal)
    # The stored name derives from the foods' names, so it may contain one that is withheld.
    if meal.name and [food.name for food in foods] == [food.name for food in meal.foods]:
        return meal.name
    return foods[0].name if foods else meal.slot.capitalize()


def _redact_description(typed_name: str, meal: Meal) -> str:
    """Replace a name that repeats the private description, as after a failed estimate."""
    descriptions = {
        text[:MAX_NAME_LENGTH].strip().casefold() for text in (meal.text, meal.note) if text
    }
    return meal.slot.capitalize() if typed_name.casefold() in descriptions else typed_name
