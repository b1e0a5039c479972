from datetime import datetime
from decimal import Decimal
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, Index, SmallInteger, String, false
from sqlalchemy.orm import Mapped, mapped_column

from gable.clock import get_current_time
from gable.database import TABLE_OPTIONS, Base, create_exact_string
from gable.properties.facts import MAX_AREA_LABEL_LENGTH, Currency, PropertyType


class Alert(Base):
    __tablename__ = "alerts"
    __table_args__ = (Index(None, "active", "last_run_at"), TABLE_OPTIONS)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    area: Mapped[str] = mapped_column(String(MAX_AREA_LABEL_LENGTH))
    area_key: Mapped[str] = mapped_column(create_exact_string(MAX_AREA_LABEL_LENGTH))
    currency: Mapped[Currency] = mapped_column(create_exact_string(3))
    min_price: Mapped[Decimal | None]
    max_price: Mapped[Decimal | None]
    min_beds: Mapped[int | None] = mapped_column(SmallInteger)
    type: Mapped[PropertyType | None] = mapped_column(create_exact_string(16))
    active: Mapped[bool]
    last_run_at: Mapped[datetime]
    # A timestamp alone would miss an import that commits during a run.
    last_feed_revision: Mapped[int]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)


class AlertMatch(Base):
    """The primary key makes a property notify a user once, however many alerts match it."""

    __tablename__ = "alert_matches"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    property_id: Mapped[UUID] = mapped_column(
        ForeignKey("properties.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    matched_at: Mapped[datetime]
    is_seen: Mapped[bool] = mapped_column(server_default=false())
    # When delivery is next due; null once the push gateway has accepted the notification.
    notify_at: Mapped[datetime | None] = mapped_column(index=True)
