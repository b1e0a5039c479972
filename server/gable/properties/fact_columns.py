from decimal import Decimal

from sqlalchemy import Numeric, SmallInteger, String
from sqlalchemy.orm import Mapped, mapped_column

from gable.database import create_exact_string
from gable.properties.facts import MAX_AREA_LENGTH, MAX_URL_LENGTH, PropertyType, Tenure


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
