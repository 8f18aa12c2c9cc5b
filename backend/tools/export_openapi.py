"""Print the API's OpenAPI document."""

import json

from fastapi import FastAPI

from app.main import API_TITLE, API_VERSION
from app.routers import api_router

if __name__ == "__main__":
    app = FastAPI(title=API_TITLE, version=API_VERSION)
    app.include_router(api_router)
    print(json.dumps(app.openapi(), indent=2, ensure_ascii=False))
