from pydantic import ConfigDict, Field

from app.integrations.purchases import Store
from app.schemas.base import RequestBody


class PurchaseSubmission(RequestBody):
    store: Store
    receipt: str = Field(min_length=1, max_length=20_000)


class AppStoreNotification(RequestBody):
    model_config = ConfigDict(extra="ignore")

    signed_payload: str
