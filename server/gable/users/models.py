from datetime import datetime
from typing import Literal
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, String
from sqlalchemy.orm import Mapped, mapped_column

from gable.clock import get_current_time
from gable.database import Base, create_exact_string
from gable.regions.types import Region

Role = Literal["buyer", "professional"]
BuyerType = Literal["first_time", "moving_up", "downsizing", "investor"]

MAX_EMAIL_LENGTH = 254
MAX_DISPLAY_NAME_LENGTH = 80


class User(Base):
    """The profile columns are null until onboarding. Only a buyer has a journey."""

    __tablename__ = "users"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    email: Mapped[str] = mapped_column(create_exact_string(MAX_EMAIL_LENGTH), unique=True)
    display_name: Mapped[str | None] = mapped_column(String(MAX_DISPLAY_NAME_LENGTH))
    role: Mapped[Role | None] = mapped_column(String(16))
    buyer_type: Mapped[BuyerType | None] = mapped_column(String(16))
    region: Mapped[Region | None] = mapped_column(String(32))
    first_purchase: Mapped[bool | None]
    journey_id: Mapped[UUID | None] = mapped_column(ForeignKey("journeys.id"), index=True)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    deletion_requested_at: Mapped[datetime | None] = mapped_column(index=True)

    @property
    def is_onboarded(self) -> bool:
        return self.role is not None
