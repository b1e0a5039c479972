from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from gable.database import Base, create_exact_string

LINK_CODE_LENGTH = 6


class LinkCode(Base):
    """A spent code is kept for a while, so that entering it gives the specific reason."""

    __tablename__ = "link_codes"

    code: Mapped[str] = mapped_column(create_exact_string(LINK_CODE_LENGTH), primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    expires_at: Mapped[datetime] = mapped_column(index=True)
    is_used: Mapped[bool] = mapped_column(default=False)
