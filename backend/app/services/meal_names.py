from app.estimator.naming import join_food_names
from app.models import Meal


def refresh_meal_name(meal: Meal) -> None:
    """Derive the name from the foods, unless the user has named the meal."""
    if meal.name_edited or not meal.foods:
        return
    foods = [food for food in meal.foods if not food.is_unresolved] or meal.foods
    meal.name = join_food_names([(food.name, food.kcal) for food in foods])
