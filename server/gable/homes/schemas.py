from typing import Annotated
from uuid import UUID

from pydantic import Field

from gable.homes.models import HomeStatus
from gable.properties.facts import PropertyFacts
from gable.schemas import ApiSchema, Money, Price, Timestamp

MAX_NOTES_LENGTH = 5000


class SavedHomeFields(PropertyFacts):
    status: HomeStatus | None = None
    notes: Annotated[str, Field(max_length=MAX_NOTES_LENGTH)] | None = None
    offer_price: Price | None = None
    expected_rent: Money | None = None
    is_deleted: bool | None = None
    saved_at: Timestamp | None = None


class SavedHomeRecord(SavedHomeFields):
    # Notes joined by a link may exceed the limit for one edit.
    notes: str | None = None
    saved_by: UUID | None = None


class RatingFields(ApiSchema):
    value: Annotated[int, Field(ge=1, le=5)] | None = None


class RatingRecord(RatingFields):
    property_id: UUID
    user_id: UUID


class PhotoFields(ApiSchema):
    is_deleted: bool | None = None


class PhotoRecord(PhotoFields):
    property_id: UUID
    created_at: Timestamp
    uploaded_by: UUID | None = None
