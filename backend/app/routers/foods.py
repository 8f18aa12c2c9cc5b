"""Each route returns the food's whole meal, which is the unit of synchronization."""

from uuid import UUID

from fastapi import APIRouter

from app.models import Meal
from app.routers.dependencies import AppRuntime, CurrentUserId, Database
from app.schemas.foods import FoodAddition, FoodUpdate
from app.schemas.meals import MealResponse
from app.services import foods

router = APIRouter(tags=["foods"])


@router.post("/meals/{meal_id}/foods", response_model=MealResponse)
async def add_food(
    meal_id: UUID, body: FoodAddition, db: Database, runtime: AppRuntime, user_id: CurrentUserId
) -> Meal:
    return await foods.add_food(db, runtime, user_id, meal_id, body)


@router.patch("/foods/{food_id}", response_model=MealResponse)
async def update_food(
    food_id: UUID, body: FoodUpdate, db: Database, runtime: AppRuntime, user_id: CurrentUserId
) -> Meal:
    return await foods.update_food(db, runtime, user_id, food_id, body)


@router.delete("/foods/{food_id}", response_model=MealResponse)
async def remove_food(
    food_id: UUID, db: Database, runtime: AppRuntime, user_id: CurrentUserId
) -> Meal:
    return await foods.remove_food(db, runtime, user_id, food_id)
