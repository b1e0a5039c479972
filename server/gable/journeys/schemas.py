from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints

from gable.journeys.models import MAX_TASK_TITLE_LENGTH, STAGE_COUNT, StageStatus
from gable.regions.types import Region
from gable.schemas import ApiSchema, Timestamp
from gable.users.models import BuyerType

StageIndex = Annotated[int, Field(ge=1, le=STAGE_COUNT)]
TaskTitle = Annotated[
    str, StringConstraints(strip_whitespace=True, min_length=1, max_length=MAX_TASK_TITLE_LENGTH)
]


class JourneyFields(ApiSchema):
    current_stage: StageIndex | None = None
    is_cash_purchase: bool | None = None
    is_selling: bool | None = None


class JourneyRecord(JourneyFields):
    region: Region | None = None
    buyer_type: BuyerType | None = None
    first_purchase: bool | None = None


class StageFields(ApiSchema):
    status: StageStatus | None = None


class TaskFields(ApiSchema):
    stage_index: StageIndex | None = None
    title: TaskTitle | None = None
    done: bool | None = None
    due_at: Timestamp | None = None
    remind_at: Timestamp | None = None
    is_deleted: bool | None = None
    created_at: Timestamp | None = None


class TaskRecord(TaskFields):
    created_by: UUID | None = None


class JourneyOwner(ApiSchema):
    id: UUID
    display_name: str
    first_purchase: bool


class JourneySummary(ApiSchema):
    id: UUID
    owners: list[JourneyOwner]
