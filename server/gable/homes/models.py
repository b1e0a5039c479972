"""A journey's shortlist.

Only `JourneyProperty` has a foreign key to `properties`, and every other row here has a matching
`JourneyProperty`. A foreign key check on each edit would wait for a running feed import.
"""

from datetime import datetime
from decimal import Decimal
from typing import Literal
from uuid import UUID

from sqlalchemy import ForeignKey, Index, SmallInteger, String
from sqlalchemy.dialects.mysql import MEDIUMTEXT
from sqlalchemy.orm import Mapped, mapped_column

from gable.database import TABLE_OPTIONS, Base, create_exact_string
from gable.properties.fact_columns import OptionalFactColumns
from gable.properties.facts import MAX_ADDRESS_LENGTH
from gable.regions.types import Region
from gable.sync.columns import JourneyOwnedColumns

HomeStatus = Literal["interested", "viewing_booked", "viewed", "offer_made", "rejected"]


class JourneyProperty(JourneyOwnedColumns, Base):
    """Makes a property visible to a journey, which added it by hand or saved it from the feed."""

    __tablename__ = "journey_properties"

    property_id: Mapped[UUID] = mapped_column(
        ForeignKey("properties.id"), primary_key=True, index=True
    )
    # `Property.updated_at` as of this row's revision.
    property_updated_at: Mapped[datetime]


class SavedHome(JourneyOwnedColumns, OptionalFactColumns, Base):
    """A non-null fact overrides the property's."""

    __tablename__ = "saved_homes"

    property_id: Mapped[UUID] = mapped_column(primary_key=True)
    address: Mapped[str | None] = mapped_column(String(MAX_ADDRESS_LENGTH))
    price: Mapped[Decimal | None]
    region: Mapped[Region | None] = mapped_column(String(32))
    status: Mapped[HomeStatus | None] = mapped_column(String(16))
    # Linking joins two notes, so the stored text may exceed the limit for one edit.
    notes: Mapped[str | None] = mapped_column(MEDIUMTEXT)
    offer_price: Mapped[Decimal | None]
    expected_rent: Mapped[Decimal | None]
    is_deleted: Mapped[bool | None]
    saved_at: Mapped[datetime | None]
    saved_by: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )


class Rating(JourneyOwnedColumns, Base):
    __tablename__ = "ratings"

    property_id: Mapped[UUID] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    value: Mapped[int | None] = mapped_column(SmallInteger)


class Photo(JourneyOwnedColumns, Base):
    """An unlink gives each journey a row with the same id and a file of its own."""

    __tablename__ = "photos"
    __table_args__ = (Index(None, "is_deleted", "storage_path"), TABLE_OPTIONS)

    id: Mapped[UUID] = mapped_column(primary_key=True)
    property_id: Mapped[UUID]
    # Null once the file of a deleted photo has been removed.
    storage_path: Mapped[str | None] = mapped_column(create_exact_string(64))
    is_deleted: Mapped[bool | None]
    created_at: Mapped[datetime]
    uploaded_by: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
