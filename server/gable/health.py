from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from gable.dependencies import Session
from gable.schemas import ApiSchema

router = APIRouter(tags=["health"])


class HealthResponse(ApiSchema):
    status: Literal["ok"]


@router.get("/health")
async def get_health(session: Session) -> HealthResponse:
    await session.execute(select(1))
    return HealthResponse(status="ok")
