"""The facts of a home. A `Property` states them, and a `SavedHome` may override each one."""

from decimal import Decimal
from typing import Annotated, Literal

from pydantic import AfterValidator, Field, HttpUrl, StringConstraints, ValidationError
from sqlalchemy import Numeric, SmallInteger, String
from sqlalchemy.orm import Mapped, mapped_column

from gable.database import create_exact_string
from gable.regions.types import Region
from gable.schemas import ApiSchema, DecimalString, Money, Price

MAX_ADDRESS_LENGTH = 200
MAX_AREA_LENGTH = 100
MAX_URL_LENGTH = 2000

PropertySource = Literal["feed", "manual"]
PropertyType = Literal["house", "flat", "bungalow", "other"]
Tenure = Literal["freehold", "leasehold", "share_of_freehold"]
Feature = Literal[
    "garden",
    "parking",
    "period_features",
    "near_station",
    "near_schools",
    "quiet_street",
    "home_office",
    "chain_free",
    "step_free",
    "balcony",
]


def validate_web_url(url: str) -> str:
    try:
        HttpUrl(url)
    except ValidationError:
        raise ValueError("Enter a link that starts with http:// or https://.") from None
    return url


Address = Annotated[
    str, StringConstraints(strip_whitespace=True, min_length=1, max_length=MAX_ADDRESS_LENGTH)
]
Area = Annotated[str, StringConstraints(strip_whitespace=True, max_length=MAX_AREA_LENGTH)]
RoomCount = Annotated[int, Field(ge=0, le=100)]
FloorArea = Annotated[DecimalString, Field(gt=0, le=100_000, decimal_places=2)]
LeaseYears = Annotated[int, Field(ge=0, le=9999)]
# The UK's EPC scale is A to G; Ireland's BER scale subdivides most letters.
EnergyRating = Annotated[str, Field(pattern=r"^[A-G][0-3]?$")]
WebUrl = Annotated[
    str,
    StringConstraints(strip_whitespace=True, max_length=MAX_URL_LENGTH),
    AfterValidator(validate_web_url),
]


class PropertyFacts(ApiSchema):
    address: Address | None = None
    price: Price | None = None
    region: Region | None = None
    area: Area | None = None
    bedrooms: RoomCount | None = None
    bathrooms: RoomCount | None = None
    type: PropertyType | None = None
    floor_area_sqm: FloorArea | None = None
    tenure: Tenure | None = None
    lease_years: LeaseYears | None = None
    service_charge: Money | None = None
    ground_rent: Money | None = None
    council_tax: Money | None = None
    energy_rating: EnergyRating | None = None
    is_new_build: bool | None = None
    features: Annotated[list[Feature], Field(max_length=20)] | None = None
    listing_url: WebUrl | None = None


class OptionalFactColumns:
    """The columns of `PropertyFacts`, except those that a `Property` requires."""

    area: Mapped[str | None] = mapped_column(String(MAX_AREA_LENGTH))
    bedrooms: Mapped[int | None] = mapped_column(SmallInteger)
    bathrooms: Mapped[int | None] = mapped_column(SmallInteger)
    type: Mapped[PropertyType | None] = mapped_column(create_exact_string(16))
    floor_area_sqm: Mapped[Decimal | None] = mapped_column(Numeric(8, 2))
    tenure: Mapped[Tenure | None] = mapped_column(String(24))
    lease_years: Mapped[int | None] = mapped_column(SmallInteger)
    service_charge: Mapped[Decimal | None]
    ground_rent: Mapped[Decimal | None]
    council_tax: Mapped[Decimal | None]
    energy_rating: Mapped[str | None] = mapped_column(create_exact_string(2))
    is_new_build: Mapped[bool | None]
    features: Mapped[list[str] | None]
    listing_url: Mapped[str | None] = mapped_column(String(MAX_URL_LENGTH))
