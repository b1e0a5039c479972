from datetime import datetime
from typing import Literal
from uuid import UUID

from sqlalchemy import ForeignKey, String
from sqlalchemy.orm import Mapped, mapped_column

from gable.database import Base, create_exact_string

ProviderId = Literal["apple", "google"]


class SocialIdentity(Base):
    """`subject` is the provider's account id, which survives a change of email address."""

    __tablename__ = "social_identities"

    provider: Mapped[ProviderId] = mapped_column(String(16), primary_key=True)
    subject: Mapped[str] = mapped_column(create_exact_string(255), primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)


class UsedNonce(Base):
    """Kept until its ID token expires, so that the token signs in once."""

    __tablename__ = "used_nonces"

    nonce_hash: Mapped[str] = mapped_column(create_exact_string(64), primary_key=True)
    expires_at: Mapped[datetime] = mapped_column(index=True)
