from uuid import UUID

from pydantic import Field, StrictBool

from gable.push.gateway import NotificationKind
from gable.schemas import ApiSchema

MAX_COLLECTED_COUNT = 50


class NotificationResponse(ApiSchema):
    id: UUID
    kind: NotificationKind
    title: str
    body: str
    route: str


class NotificationList(ApiSchema):
    items: list[NotificationResponse]


class Acknowledgement(ApiSchema):
    ids: list[UUID] = Field(max_length=MAX_COLLECTED_COUNT)


class NotificationSettings(ApiSchema):
    """Whether each kind is on. The app applies `reminder`, since it schedules those itself."""

    reminder: bool
    alert: bool
    message: bool


class NotificationSettingsUpdate(ApiSchema):
    reminder: StrictBool | None = None
    alert: StrictBool | None = None
    message: StrictBool | None = None
