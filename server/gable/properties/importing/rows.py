"""One line of an import file."""

import re
from datetime import UTC, datetime
from decimal import Decimal
from typing import Annotated, Any, Literal
from uuid import UUID, uuid5

from pydantic import (
    AfterValidator,
    ConfigDict,
    Field,
    StringConstraints,
    field_validator,
    model_validator,
)

from gable.properties.area_keys import validate_area_name
from gable.properties.facts import (
    MAX_AGENT_NAME_LENGTH,
    MAX_EXTERNAL_ID_LENGTH,
    MAX_URL_LENGTH,
    Address,
    Area,
    PropertyFacts,
)
from gable.regions.types import Region
from gable.schemas import Price, Timestamp

MAX_PHOTO_COUNT = 50
LISTING_ID_NAMESPACE = UUID("6f1c7c0e-52a1-4d0b-9a55-3b8f0d6e2c47")

# "325000.50" or "325,000.50". "325.000" is excluded, because its dot may group thousands.
AMOUNT_TEXT = re.compile(r"(?!\d{1,3}\.\d{3}$)(\d+|[1-9]\d{0,2}(,\d{3})+)(\.\d+)?", re.ASCII)
# Phones load no http image. A path is resolved against the API's address.
PHOTO_URL = re.compile(r"(https://|/)[^\s/]\S*")


def validate_photo_url(url: str) -> str:
    if not PHOTO_URL.fullmatch(url):
        raise ValueError("expected an https URL or a path on the API's host, without spaces")
    return url


AreaName = Annotated[Area, AfterValidator(validate_area_name)]
PhotoUrl = Annotated[
    str, StringConstraints(max_length=MAX_URL_LENGTH), AfterValidator(validate_photo_url)
]


def create_listing_id(external_id: str) -> UUID:
    return uuid5(LISTING_ID_NAMESPACE, external_id)


class ListingRow(PropertyFacts):
    # A misspelled key must fail, rather than drop a fact silently.
    model_config = ConfigDict(extra="forbid", str_strip_whitespace=True, coerce_numbers_to_str=True)

    external_id: str = Field(max_length=MAX_EXTERNAL_ID_LENGTH)
    address: Address
    area: AreaName
    price: Price
    region: Region
    source: Literal["feed"] = "feed"
    town: AreaName | None = None
    agent_name: str | None = Field(None, max_length=MAX_AGENT_NAME_LENGTH)
    photo_urls: list[PhotoUrl] = Field([], max_length=MAX_PHOTO_COUNT)
    lat: float | None = Field(None, ge=-90, le=90)
    lng: float | None = Field(None, ge=-180, le=180)
    listed_at: Timestamp | None = None
    is_withdrawn: bool = False

    @model_validator(mode="before")
    @classmethod
    def drop_blank_values(cls, fields: dict[str, Any]) -> dict[str, Any]:
        return {
            name: value
            for name, value in fields.items()
            if value is not None and (not isinstance(value, str) or value.strip())
        }

    @field_validator(
        "price", "floor_area_sqm", "service_charge", "ground_rent", "council_tax", mode="before"
    )
    @classmethod
    def parse_amount(cls, value: object) -> Decimal:
        """`value` is never a float, since the reader parses JSON fractions as `Decimal`."""
        if type(value) in (int, Decimal) and (amount := Decimal(str(value))) >= 0:
            return amount
        if isinstance(value, str) and AMOUNT_TEXT.fullmatch(value.strip()):
            return Decimal(value.replace(",", ""))
        raise ValueError('expected an amount such as 325000 or "325,000.50", without a symbol')

    @field_validator("region", "type", "tenure", mode="before")
    @classmethod
    def normalize_enum_value(cls, value: object) -> object:
        return "_".join(value.lower().split()) if isinstance(value, str) else value

    @field_validator("energy_rating", mode="before")
    @classmethod
    def normalize_energy_rating(cls, value: object) -> object:
        return value.upper() if isinstance(value, str) else value

    @field_validator("listed_at", mode="before")
    @classmethod
    def parse_listed_at(cls, value: object) -> datetime:
        """A value without an offset is UTC."""
        try:
            parsed = datetime.fromisoformat(str(value).strip())
        except ValueError:
            raise ValueError("expected an ISO 8601 date such as 2027-01-31") from None
        return parsed if parsed.tzinfo else parsed.replace(tzinfo=UTC)
