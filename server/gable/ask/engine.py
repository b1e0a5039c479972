"""The interface between the Ask endpoints and whatever produces answers."""

from dataclasses import dataclass, field
from typing import Literal, Protocol

from gable.regions.types import Region

ProfessionalKind = Literal["broker", "lawyer", "surveyor"]

DISCLAIMER = (
    "This is general guidance, not financial, legal or tax advice. "
    "Please speak to a qualified professional."
)


@dataclass(frozen=True, kw_only=True)
class Question:
    text: str
    stage_index: int
    region: Region


@dataclass(frozen=True, kw_only=True)
class Answer:
    """`text` has one paragraph a line, and its last line is `DISCLAIMER`."""

    text: str
    is_answered: bool
    # The question that the text answers, which lets the reader notice a near miss.
    title: str | None = None
    suggested_professional_kind: ProfessionalKind | None = None
    suggested_questions: list[str] = field(default_factory=list)


class AnswerEngine(Protocol):
    async def answer_question(self, question: Question) -> Answer:
        """Return an answer, or one with `is_answered=False` when nothing fits."""

    def get_common_questions(self, *, stage_index: int, region: Region) -> list[str]:
        """Return questions that `answer_question` can answer for this stage and region."""
