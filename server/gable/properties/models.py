from datetime import datetime
from decimal import Decimal
from uuid import UUID, uuid4

from sqlalchemy import String, text
from sqlalchemy.orm import Mapped, mapped_column

from gable.clock import get_current_time
from gable.database import Base, create_exact_string
from gable.properties.facts import MAX_ADDRESS_LENGTH, OptionalFactColumns, PropertySource
from gable.regions.types import Region


class Property(OptionalFactColumns, Base):
    __tablename__ = "properties"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    source: Mapped[PropertySource] = mapped_column(String(8))
    external_id: Mapped[str | None] = mapped_column(create_exact_string(100), unique=True)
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
