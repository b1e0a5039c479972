"""The facts of a home. A `Property` states them, and a `SavedHome` may override each one."""

from collections.abc import Iterable
from typing import Annotated, Literal, get_args

from pydantic import AfterValidator, Field, HttpUrl, StringConstraints, ValidationError

from gable.regions.types import Region
from gable.schemas import ApiSchema, DecimalString, Money, Price

MAX_ADDRESS_LENGTH = 200
MAX_AREA_LENGTH = 100
MAX_URL_LENGTH = 2000
MAX_EXTERNAL_ID_LENGTH = 100
MAX_AGENT_NAME_LENGTH = 100
# "Area, Town"
MAX_AREA_LABEL_LENGTH = 2 * MAX_AREA_LENGTH + 2

Currency = Literal["GBP", "EUR"]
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
# Stored masks depend on the order of `Feature`, so a new feature is appended to it.
FEATURE_BITS = {feature: 1 << index for index, feature in enumerate(get_args(Feature))}


def create_feature_mask(features: Iterable[str]) -> int:
    return sum(FEATURE_BITS[feature] for feature in set(features))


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
