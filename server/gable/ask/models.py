from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, Index, SmallInteger, String, Text
from sqlalchemy.orm import Mapped, mapped_column

from gable.ask.engine import ProfessionalKind
from gable.clock import get_current_time
from gable.database import TABLE_OPTIONS, Base

MAX_QUESTION_LENGTH = 1000


class AskLog(Base):
    """One question and its answer. A day's rows are also the count for the daily limit."""

    __tablename__ = "ask_logs"
    __table_args__ = (Index(None, "user_id", "created_at"), TABLE_OPTIONS)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    stage_index: Mapped[int] = mapped_column(SmallInteger)
    question: Mapped[str] = mapped_column(String(MAX_QUESTION_LENGTH))
    answer: Mapped[str] = mapped_column(Text)
    title: Mapped[str | None] = mapped_column(Text)
    is_answered: Mapped[bool]
    suggested_professional_kind: Mapped[ProfessionalKind | None] = mapped_column(String(16))
    suggested_questions: Mapped[list[str]]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
