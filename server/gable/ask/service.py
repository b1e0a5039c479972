import logging
from datetime import datetime, time
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import Select, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from gable.ask.engine import Answer, AnswerEngine, Question
from gable.ask.models import AskLog
from gable.ask.schemas import AskHistoryPage, AskLogResponse
from gable.clock import get_current_time
from gable.errors import RateLimitedError, ServiceUnavailableError
from gable.journeys.locking import lock_journey
from gable.users.models import User

logger = logging.getLogger(__name__)

DAILY_QUESTION_LIMIT = 30
HISTORY_PAGE_SIZE = 20
# Every region, Ireland included, keeps this time.
LOCAL_TIME_ZONE = ZoneInfo("Europe/London")


class DailyLimitError(RateLimitedError):
    code = "daily_question_limit"
    message = f"You've asked {DAILY_QUESTION_LIMIT} questions today. You can ask more tomorrow."


class AnswerFailedError(ServiceUnavailableError):
    code = "answer_failed"
    message = "Couldn't answer now, try again."


def select_ask_logs(user: User) -> Select[AskLog]:
    return select(AskLog).where(AskLog.user_id == user.id)


async def get_remaining_count(session: AsyncSession, *, user: User) -> int:
    today = get_current_time().astimezone(LOCAL_TIME_ZONE).date()
    midnight = datetime.combine(today, time.min, LOCAL_TIME_ZONE)
    todays_logs = select_ask_logs(user).where(AskLog.created_at >= midnight)
    counts = await session.scalars(todays_logs.with_only_columns(func.count(AskLog.id)))
    return max(DAILY_QUESTION_LIMIT - counts.one(), 0)


async def request_answer(engine: AnswerEngine, question: Question) -> Answer:
    try:
        return await engine.answer_question(question)
    except Exception as error:
        logger.exception("answer_question failed for stage_index=%d", question.stage_index)
        raise AnswerFailedError from error


async def ask_question(
    session: AsyncSession, *, engine: AnswerEngine, user: User, question: Question
) -> tuple[AskLog, int]:
    """Return the stored answer and the number of questions that remain today."""
    answer = await request_answer(engine, question)
    # The lock serializes count and insert, so parallel requests cannot exceed the limit.
    await lock_journey(session, user=user)
    remaining_count = await get_remaining_count(session, user=user)
    if remaining_count == 0:
        raise DailyLimitError
    ask_log = AskLog(
        user_id=user.id,
        stage_index=question.stage_index,
        question=question.text,
        answer=answer.text,
        title=answer.title,
        is_answered=answer.is_answered,
        suggested_professional_kind=answer.suggested_professional_kind,
        suggested_questions=answer.suggested_questions,
    )
    session.add(ask_log)
    await session.flush()
    return ask_log, remaining_count - 1


async def list_history(session: AsyncSession, *, user: User, cursor: UUID | None) -> AskHistoryPage:
    """A user's rows are inserted under a lock, so `created_at` orders them without ties."""
    statement = select_ask_logs(user).order_by(AskLog.created_at.desc())
    if cursor is not None:
        cursor_log = select_ask_logs(user).where(AskLog.id == cursor).subquery()
        statement = statement.where(
            AskLog.created_at < select(cursor_log.c.created_at).scalar_subquery()
        )
    ask_logs = list(await session.scalars(statement.limit(HISTORY_PAGE_SIZE + 1)))
    items = [AskLogResponse.model_validate(ask_log) for ask_log in ask_logs[:HISTORY_PAGE_SIZE]]
    return AskHistoryPage(
        items=items, next_cursor=items[-1].id if len(ask_logs) > len(items) else None
    )
