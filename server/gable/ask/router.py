from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, FastAPI, Query

from gable.ask.engine import Question
from gable.ask.factory import load_guide_engine
from gable.ask.schemas import (
    AnswerResponse,
    AskHistoryPage,
    AskLogResponse,
    AskOverview,
    QuestionInput,
)
from gable.ask.service import DAILY_QUESTION_LIMIT, ask_question, get_remaining_count, list_history
from gable.auth.dependencies import CurrentBuyer
from gable.dependencies import Context, Session
from gable.journeys.schemas import StageIndex
from gable.regions.types import Region


@asynccontextmanager
async def preload_guide(app: FastAPI) -> AsyncIterator[None]:
    """An invalid guide stops the server from starting, and no request waits for the index."""
    load_guide_engine()
    yield


router = APIRouter(tags=["ask"], lifespan=preload_guide)


async def get_buyer_region(user: CurrentBuyer) -> Region:
    if user.region is None:
        raise RuntimeError(f"Buyer user_id={user.id} has no region")
    return user.region


BuyerRegion = Annotated[Region, Depends(get_buyer_region)]


@router.post("/ask")
async def create_answer(
    body: QuestionInput, user: CurrentBuyer, region: BuyerRegion, context: Context, session: Session
) -> AnswerResponse:
    question = Question(text=body.question, stage_index=body.stage_index, region=region)
    ask_log, remaining_count = await ask_question(
        session, engine=context.answer_engine, user=user, question=question
    )
    return AnswerResponse(
        **dict(AskLogResponse.model_validate(ask_log)), remaining_count=remaining_count
    )


@router.get("/ask/overview")
async def get_ask_overview(
    stage_index: Annotated[StageIndex, Query(alias="stageIndex")],
    user: CurrentBuyer,
    region: BuyerRegion,
    context: Context,
    session: Session,
) -> AskOverview:
    return AskOverview(
        common_questions=context.answer_engine.get_common_questions(
            stage_index=stage_index, region=region
        ),
        remaining_count=await get_remaining_count(session, user=user),
        daily_limit=DAILY_QUESTION_LIMIT,
    )


@router.get("/ask/history")
async def list_ask_history(
    user: CurrentBuyer, session: Session, cursor: UUID | None = None
) -> AskHistoryPage:
    return await list_history(session, user=user, cursor=cursor)
