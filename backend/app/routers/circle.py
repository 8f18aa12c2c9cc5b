from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from app.models import User
from app.routers.dependencies import AppRuntime, CurrentUserId, Database
from app.schemas.circle import (
    CircleQuery,
    CircleResponse,
    FriendRequestResult,
    HandleLookup,
    Member,
    NewReaction,
    NewReport,
    ReceivedReaction,
)
from app.services.circle import friendships, moderation, reactions, today

router = APIRouter(tags=["circle"])


@router.get("/circle/today")
async def get_circle(
    _query: Annotated[CircleQuery, Query()], db: Database, user_id: CurrentUserId
) -> CircleResponse:
    return await today.get_circle(db, user_id)


@router.post("/circle/search", response_model=Member)
async def search_member(
    body: HandleLookup, db: Database, runtime: AppRuntime, user_id: CurrentUserId
) -> User:
    return await friendships.search_member(db, runtime, user_id, body.handle)


@router.post("/friendships")
async def send_request(
    body: HandleLookup, db: Database, runtime: AppRuntime, user_id: CurrentUserId
) -> FriendRequestResult:
    status = await friendships.send_request(db, runtime, user_id, body.handle)
    return FriendRequestResult(status=status)


@router.post("/friendships/{member_id}/accept", status_code=204)
async def accept_request(
    member_id: UUID, db: Database, runtime: AppRuntime, user_id: CurrentUserId
) -> None:
    await friendships.answer_request(db, runtime, user_id, member_id, "accepted")


@router.post("/friendships/{member_id}/decline", status_code=204)
async def decline_request(
    member_id: UUID, db: Database, runtime: AppRuntime, user_id: CurrentUserId
) -> None:
    await friendships.answer_request(db, runtime, user_id, member_id, "declined")


@router.delete("/friendships/{member_id}", status_code=204)
async def end_friendship(
    member_id: UUID, db: Database, runtime: AppRuntime, user_id: CurrentUserId
) -> None:
    await friendships.end_friendship(db, runtime, user_id, member_id)


@router.put("/blocks/{member_id}", status_code=204)
async def block_member(
    member_id: UUID, db: Database, runtime: AppRuntime, user_id: CurrentUserId
) -> None:
    await friendships.block_member(db, runtime, user_id, member_id)


@router.delete("/blocks/{member_id}", status_code=204)
async def unblock_member(
    member_id: UUID, db: Database, runtime: AppRuntime, user_id: CurrentUserId
) -> None:
    await friendships.unblock_member(db, runtime, user_id, member_id)


@router.post("/reactions", status_code=204)
async def save_reaction(
    body: NewReaction, db: Database, runtime: AppRuntime, user_id: CurrentUserId
) -> None:
    await reactions.save_reaction(db, runtime, user_id, body)


@router.get("/reactions/{meal_id}")
async def list_meal_reactions(
    meal_id: UUID, db: Database, user_id: CurrentUserId
) -> list[ReceivedReaction]:
    return await reactions.list_meal_reactions(db, user_id, meal_id)


@router.delete("/reactions/{meal_id}", status_code=204)
async def delete_reaction(
    meal_id: UUID, db: Database, runtime: AppRuntime, user_id: CurrentUserId
) -> None:
    await reactions.delete_reaction(db, runtime, user_id, meal_id)


@router.post("/reports", status_code=204)
async def create_report(
    body: NewReport, db: Database, runtime: AppRuntime, user_id: CurrentUserId
) -> None:
    await moderation.create_report(db, runtime, user_id, body)
