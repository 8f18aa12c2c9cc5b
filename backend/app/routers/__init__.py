from fastapi import APIRouter

from app.routers import (
    auth,
    circle,
    events,
    foods,
    guides,
    health,
    meals,
    media,
    pages,
    profile,
    push,
    subscriptions,
    sync,
    weights,
)
from app.schemas.base import ErrorResponse

api_router = APIRouter(
    responses={"4XX": {"model": ErrorResponse}, "503": {"model": ErrorResponse}},
    generate_unique_id_function=lambda route: route.name,
)
# Routes are tried in order, so the most requested routers come first.
api_router.include_router(meals.router)
api_router.include_router(sync.router)
api_router.include_router(circle.router)
api_router.include_router(auth.router)
api_router.include_router(events.router)
api_router.include_router(foods.router)
api_router.include_router(guides.router)
api_router.include_router(health.router)
api_router.include_router(media.router)
api_router.include_router(pages.router)
api_router.include_router(profile.router)
api_router.include_router(push.router)
api_router.include_router(subscriptions.router)
api_router.include_router(weights.router)
