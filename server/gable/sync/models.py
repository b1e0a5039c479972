from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from gable.database import Base, create_exact_string

MAX_MUTATION_ID_LENGTH = 64


class AppliedMutation(Base):
    """Lets a replayed mutation be skipped: its edit time, capped on arrival, would win again."""

    __tablename__ = "applied_mutations"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    id: Mapped[str] = mapped_column(create_exact_string(MAX_MUTATION_ID_LENGTH), primary_key=True)
    expires_at: Mapped[datetime] = mapped_column(index=True)
