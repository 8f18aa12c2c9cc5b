from uuid import UUID

from fastapi import APIRouter

from app.models import Meal
from app.routers.dependencies import AppRuntime, CurrentUserId, Database
from app.schemas.base import CalendarDate
from app.schemas.meals import (
    ManualEntry,
    MealAnswer,
    MealDescription,
    MealResponse,
    MealUpdate,
    NewMeal,
)
from app.services import estimate_requests, meal_reads, meals

router = APIRouter(prefix="/meals", tags=["meals"])


@router.get("")
async def list_meals(
    date: CalendarDate, db: Database, user_id: CurrentUserId
) -> list[MealResponse]:
    return await meal_reads.list_meals(db, user_id, date)


@router.post("", response_model=MealResponse)
async def create_meal(
    body: NewMeal, db: Database, runtime: AppRuntime, user_id: CurrentUserId
) -> Meal:
    return await meals.create_meal(db, runtime, user_id, body)


@router.patch("/{meal_id}", response_model=MealResponse)
async def update_meal(
    meal_id: UUID, body: MealUpdate, db: Database, runtime: AppRuntime, user_id: CurrentUserId
) -> Meal:
    return await meals.update_meal(db, runtime, user_id, meal_id, body)


@router.delete("/{meal_id}", status_code=204)
async def delete_meal(
    meal_id: UUID, db: Database, runtime: AppRuntime, user_id: CurrentUserId
) -> None:
    await meals.delete_meal(db, runtime, user_id, meal_id)


@router.post("/{meal_id}/answer", response_model=MealResponse)
async def answer_question(
    meal_id: UUID, body: MealAnswer, db: Database, runtime: AppRuntime, user_id: CurrentUserId
) -> Meal:
    return await estimate_requests.answer_question(db, runtime, user_id, meal_id, body.answer)


@router.post("/{meal_id}/retry", response_model=MealResponse)
async def retry_meal(
    meal_id: UUID, db: Database, runtime: AppRuntime, user_id: CurrentUserId
) -> Meal:
    return await estimate_requests.retry_meal(db, runtime, user_id, meal_id)


@router.put("/{meal_id}/description", response_model=MealResponse)
async def describe_meal(
    meal_id: UUID, body: MealDescription, db: Database, runtime: AppRuntime, user_id: CurrentUserId
) -> Meal:
    return await estimate_requests.describe_meal(db, runtime, user_id, meal_id, body.text)


@router.put("/{meal_id}/foods", response_model=MealResponse)
async def enter_meal_manually(
    meal_id: UUID, body: ManualEntry, db: Database, runtime: AppRuntime, user_id: CurrentUserId
) -> Meal:
    return await meals.enter_meal_manually(db, runtime, user_id, meal_id, body)
