from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from gable.database import Base, create_exact_string


class RateLimitCounter(Base):
    __tablename__ = "rate_limit_counters"

    # A hash, so that the table holds no email or client address.
    key_hash: Mapped[str] = mapped_column(create_exact_string(64), primary_key=True)
    attempt_count: Mapped[int]
    expires_at: Mapped[datetime] = mapped_column(index=True)
