from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from gable.properties.area_keys import validate_area_name
from gable.properties.facts import Currency, PropertyType, RoomCount
from gable.properties.schemas import AreaText, Listing
from gable.schemas import ApiSchema, Money, Price, Timestamp


class AlertInput(ApiSchema):
    area: Annotated[AreaText, AfterValidator(validate_area_name)]
    currency: Currency | None = Field(
        None, description="Defaults to the area's currency, else that of the caller's region."
    )
    min_price: Money | None = None
    max_price: Price | None = None
    min_beds: RoomCount | None = None
    type: PropertyType | None = None
    active: bool = True


class AlertOutput(AlertInput):
    id: UUID
    currency: Currency
    last_run_at: Timestamp


class AlertList(ApiSchema):
    items: list[AlertOutput]
    max_active_count: int


class AlertMatchOutput(ApiSchema):
    property: Listing
    matched_at: Timestamp
    is_seen: bool


class AlertMatchList(ApiSchema):
    items: list[AlertMatchOutput] = Field(description="The latest 100 that are still listed.")
    unseen_count: int
