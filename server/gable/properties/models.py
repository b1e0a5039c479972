from datetime import datetime
from decimal import Decimal
from uuid import UUID, uuid4

from sqlalchemy import Index, String, false, text
from sqlalchemy.orm import Mapped, mapped_column

from gable.clock import get_current_time
from gable.database import TABLE_OPTIONS, Base, create_exact_string
from gable.properties.fact_columns import OptionalFactColumns
from gable.properties.facts import (
    MAX_ADDRESS_LENGTH,
    MAX_AGENT_NAME_LENGTH,
    MAX_AREA_LABEL_LENGTH,
    MAX_AREA_LENGTH,
    MAX_EXTERNAL_ID_LENGTH,
    Currency,
    PropertySource,
)
from gable.regions.types import Region

FILTER_COLUMNS = ("area_key", "bedrooms", "type")
RANK_COLUMNS = ("feature_mask", "is_new_build", "energy_rating")
DATE_ORDER = ("listed_at", "id", "price", *FILTER_COLUMNS, *RANK_COLUMNS)
PRICE_ORDER = ("price", "id", *FILTER_COLUMNS)


class Property(OptionalFactColumns, Base):
    __tablename__ = "properties"
    # A date or price index covers every column that a search filters or sorts by, so a search
    # reads table rows only for the page that it returns.
    __table_args__ = (
        Index("ix_feed_date", "is_listed", "currency", *DATE_ORDER),
        Index("ix_feed_price", "is_listed", "currency", *PRICE_ORDER),
        Index("ix_feed_town_date", "is_listed", "currency", "town_key", *DATE_ORDER),
        Index("ix_feed_town_price", "is_listed", "currency", "town_key", *PRICE_ORDER),
        Index("ix_feed_town_revision", "town_key", "feed_revision"),
        TABLE_OPTIONS,
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    source: Mapped[PropertySource] = mapped_column(String(8))
    # Unique through `id`, which `create_listing_id` derives from it.
    external_id: Mapped[str | None] = mapped_column(create_exact_string(MAX_EXTERNAL_ID_LENGTH))
    address: Mapped[str] = mapped_column(String(MAX_ADDRESS_LENGTH))
    price: Mapped[Decimal]
    region: Mapped[Region] = mapped_column(String(32))
    photo_urls: Mapped[list[str] | None]
    lat: Mapped[float | None]
    lng: Mapped[float | None]
    listed_at: Mapped[datetime | None]
    # The database sets this when any column changes. Sync then resends a saved listing.
    updated_at: Mapped[datetime] = mapped_column(
        default=get_current_time,
        server_default=text("CURRENT_TIMESTAMP(6) ON UPDATE CURRENT_TIMESTAMP(6)"),
    )

    # The importer sets the remaining columns; a manual property leaves them unset.
    is_listed: Mapped[bool] = mapped_column(server_default=false())
    town: Mapped[str | None] = mapped_column(String(MAX_AREA_LENGTH))
    agent_name: Mapped[str | None] = mapped_column(String(MAX_AGENT_NAME_LENGTH))
    currency: Mapped[Currency | None] = mapped_column(create_exact_string(3))
    area_key: Mapped[str | None] = mapped_column(create_exact_string(MAX_AREA_LENGTH))
    # Equal to `area_key` for a listing without a town.
    town_key: Mapped[str | None] = mapped_column(create_exact_string(MAX_AREA_LENGTH))
    feature_mask: Mapped[int | None]
    content_hash: Mapped[str | None] = mapped_column(String(32))
    # The revision of the import that put this property on the market.
    feed_revision: Mapped[int | None]


class FeedState(Base):
    """One row. An import locks it until commit, so revisions become visible in order."""

    __tablename__ = "feed_state"

    id: Mapped[int] = mapped_column(primary_key=True, autoincrement=False)
    revision: Mapped[int]


class AreaAlias(Base):
    """Maps a searchable name to the town that contains it. Each import rebuilds the table."""

    __tablename__ = "area_aliases"

    alias_key: Mapped[str] = mapped_column(
        create_exact_string(MAX_AREA_LABEL_LENGTH), primary_key=True
    )
    currency: Mapped[Currency] = mapped_column(create_exact_string(3), primary_key=True)
    town_key: Mapped[str] = mapped_column(create_exact_string(MAX_AREA_LENGTH), primary_key=True)
    label: Mapped[str] = mapped_column(String(MAX_AREA_LABEL_LENGTH))
    # False for an area's bare name, which is suggested only together with its town.
    is_suggested: Mapped[bool]
    region: Mapped[Region] = mapped_column(String(32))
    listing_count: Mapped[int]
