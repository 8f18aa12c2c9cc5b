from fastapi import APIRouter

from app.routers.dependencies import CurrentIdentity, Database
from app.schemas.push import PushRegistration
from app.services import push

router = APIRouter(tags=["push"])


@router.put("/push-token", status_code=204)
async def register_push_token(
    body: PushRegistration, db: Database, identity: CurrentIdentity
) -> None:
    await push.register_token(db, identity.session_id, body)
