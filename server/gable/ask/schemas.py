from typing import Annotated
from uuid import UUID

from pydantic import StringConstraints

from gable.ask.engine import ProfessionalKind
from gable.ask.models import MAX_QUESTION_LENGTH
from gable.journeys.schemas import StageIndex
from gable.schemas import ApiSchema, Timestamp


class QuestionInput(ApiSchema):
    stage_index: StageIndex
    question: Annotated[
        str, StringConstraints(strip_whitespace=True, min_length=1, max_length=MAX_QUESTION_LENGTH)
    ]


class AskLogResponse(ApiSchema):
    """`answer` is plain text with one paragraph a line. Its last line is the disclaimer."""

    id: UUID
    stage_index: int
    question: str
    answer: str
    title: str | None
    is_answered: bool
    suggested_professional_kind: ProfessionalKind | None
    suggested_questions: list[str]
    created_at: Timestamp


class AnswerResponse(AskLogResponse):
    remaining_count: int


class AskHistoryPage(ApiSchema):
    """`items` are newest first."""

    items: list[AskLogResponse]
    next_cursor: UUID | None


class AskOverview(ApiSchema):
    common_questions: list[str]
    remaining_count: int
    daily_limit: int
