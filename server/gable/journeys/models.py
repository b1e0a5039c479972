from datetime import datetime
from typing import Literal
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, ForeignKey, SmallInteger, String
from sqlalchemy.orm import Mapped, mapped_column

from gable.database import Base, create_exact_string
from gable.regions.types import Region
from gable.sync.columns import JourneyOwnedColumns
from gable.users.models import BuyerType

StageStatus = Literal["not_started", "in_progress", "done"]

STAGE_COUNT = 7
MAX_TASK_TITLE_LENGTH = 120


class Journey(Base):
    """Its owners are the one or two users whose `journey_id` names it.

    They never change: linking and unlinking delete the journey and create new ones.
    """

    __tablename__ = "journeys"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    revision: Mapped[int] = mapped_column(BigInteger)
    # An older cursor gets a snapshot.
    min_cursor_revision: Mapped[int] = mapped_column(BigInteger, default=0, server_default="0")


class JourneyState(JourneyOwnedColumns, Base):
    """The current stage, and the facts from which both owners' phones choose starter tasks."""

    __tablename__ = "journey_states"

    current_stage: Mapped[int | None] = mapped_column(SmallInteger)
    is_cash_purchase: Mapped[bool | None]
    is_selling: Mapped[bool | None]
    region: Mapped[Region | None] = mapped_column(String(32))
    buyer_type: Mapped[BuyerType | None] = mapped_column(String(16))
    first_purchase: Mapped[bool | None]


class Stage(JourneyOwnedColumns, Base):
    __tablename__ = "stages"

    stage_index: Mapped[int] = mapped_column(SmallInteger, primary_key=True)
    status: Mapped[StageStatus | None] = mapped_column(String(16))


class Task(JourneyOwnedColumns, Base):
    """A starter task has a row only once it is edited, holding only the edited columns."""

    __tablename__ = "tasks"

    task_key: Mapped[str] = mapped_column(create_exact_string(64), primary_key=True)
    stage_index: Mapped[int | None] = mapped_column(SmallInteger)
    title: Mapped[str | None] = mapped_column(String(MAX_TASK_TITLE_LENGTH))
    done: Mapped[bool | None]
    due_at: Mapped[datetime | None]
    remind_at: Mapped[datetime | None]
    is_deleted: Mapped[bool | None]
    created_at: Mapped[datetime | None]
    created_by: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
