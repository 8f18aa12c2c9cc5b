from app.estimator.text import estimate_text


def get_names(description):
    return [food.name for food in estimate_text(description).foods]


def get_only_food(description):
    (food,) = estimate_text(description).foods
    return food


def get_kcal(description):
    return sum(food.nutrients.kcal for food in estimate_text(description).foods)
