from typing import Literal
from uuid import UUID

from sqlalchemy import Computed, ForeignKey, Index, String, Text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from gable.database import TABLE_OPTIONS, Base
from gable.users.models import User

ProfessionalKind = Literal["broker", "lawyer", "surveyor"]

MAX_FIRM_LENGTH = 80
MAX_AREA_LENGTH = 120
MAX_BIO_LENGTH = 1000
MAX_FEE_NOTE_LENGTH = 120
MAX_REGULATOR_NUMBER_LENGTH = 40


class ProfessionalProfile(Base):
    """An unfilled text column is empty. `lat` and `lng` are null while `area` is."""

    __tablename__ = "professional_profiles"
    __table_args__ = (
        # The directory ranks from these indexes alone, then reads one page of rows.
        Index("ix_professional_profiles_position", "kind", "is_complete", "lat", "lng"),
        Index("ix_professional_profiles_rank", "kind", "is_complete", "listing_rank"),
        TABLE_OPTIONS,
    )

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    kind: Mapped[ProfessionalKind] = mapped_column(String(16))
    firm: Mapped[str] = mapped_column(String(MAX_FIRM_LENGTH))
    area: Mapped[str] = mapped_column(String(MAX_AREA_LENGTH))
    lat: Mapped[float | None]
    lng: Mapped[float | None]
    bio: Mapped[str] = mapped_column(Text)
    fee_note: Mapped[str] = mapped_column(String(MAX_FEE_NOTE_LENGTH))
    regulator_number: Mapped[str] = mapped_column(String(MAX_REGULATOR_NUMBER_LENGTH))
    is_complete: Mapped[bool]
    verified: Mapped[bool] = mapped_column(default=False)
    # Sorts verified profiles first in an ascending index.
    listing_rank: Mapped[int | None] = mapped_column(Computed("1 - verified", persisted=True))

    user: Mapped[User] = relationship(lazy="joined", innerjoin=True)

    @property
    def display_name(self) -> str | None:
        return self.user.display_name

    @property
    def is_listed(self) -> bool:
        return self.is_complete and self.user.deletion_requested_at is None
