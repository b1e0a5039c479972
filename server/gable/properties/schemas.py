from typing import Annotated, Any, Literal
from uuid import UUID

from pydantic import AfterValidator, Field, StringConstraints, model_validator

from gable.properties.facts import MAX_AREA_LABEL_LENGTH, Currency, PropertyType, RoomCount
from gable.properties.priorities import PRIORITIES, RANK_WEIGHTS
from gable.properties.records import PropertyRecord
from gable.regions.types import Region
from gable.schemas import ApiSchema, Money

DEFAULT_PAGE_SIZE = 20
MAX_PAGE_SIZE = 100

Sort = Literal["newest", "price_asc", "price_desc", "best_match"]
AreaText = Annotated[
    str, StringConstraints(strip_whitespace=True, max_length=MAX_AREA_LABEL_LENGTH)
]


def validate_priorities(text: str) -> str:
    priority_ids = text.split(",")
    if len(priority_ids) > len(RANK_WEIGHTS) or not PRIORITIES.keys() >= set(priority_ids):
        raise ValueError(f"List up to {len(RANK_WEIGHTS)} of: {', '.join(PRIORITIES)}.")
    return text


class FeedQuery(ApiSchema):
    area: AreaText | None = None
    min_price: Money | None = None
    max_price: Money | None = None
    beds: RoomCount | None = Field(None, description="The minimum number of bedrooms.")
    type: PropertyType | None = None
    currency: Currency | None = Field(
        None, description="Defaults to the area's currency, else that of the caller's region."
    )
    sort: Sort = "newest"
    priorities: Annotated[str, AfterValidator(validate_priorities)] | None = Field(
        None, description="Comma-separated quiz priority ids, for the best_match sort."
    )
    cursor: Annotated[str, Field(max_length=400)] | None = None
    limit: int = Field(DEFAULT_PAGE_SIZE, ge=1, le=MAX_PAGE_SIZE)

    @model_validator(mode="before")
    @classmethod
    def drop_blank_parameters(cls, parameters: dict[str, Any]) -> dict[str, Any]:
        return {name: value for name, value in parameters.items() if str(value).strip()}

    @property
    def priority_ids(self) -> list[str]:
        """Empty unless the sort uses them."""
        return self.priorities.split(",") if self.priorities and self.sort == "best_match" else []


class Listing(PropertyRecord):
    id: UUID
    agent_name: str | None = None
    is_listed: bool = Field(description="False for a withdrawn listing and a manual property.")


class ListingPage(ApiSchema):
    items: list[Listing]
    next_cursor: str | None
    currency: Currency = Field(description="The currency of every item and of the price filters.")
    total_count: int | None = Field(description="Set on the first page only; at most 1,000.")
    is_count_capped: bool


class AreaSuggestion(ApiSchema):
    label: str = Field(description="A value for the `area` filter.")
    region: Region
    currency: Currency
    listing_count: int


class AreaSuggestionList(ApiSchema):
    items: list[AreaSuggestion]
    exact_match: AreaSuggestion | None = Field(description="The area that the whole text names.")
