from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, String
from sqlalchemy.orm import Mapped, mapped_column, relationship

from gable.database import Base, create_exact_string
from gable.users.models import MAX_EMAIL_LENGTH, User


class SignInCode(Base):
    """An email has at most one code: a new request replaces the previous one."""

    __tablename__ = "sign_in_codes"

    email: Mapped[str] = mapped_column(create_exact_string(MAX_EMAIL_LENGTH), primary_key=True)
    code_hash: Mapped[str] = mapped_column(String(128))
    failed_attempt_count: Mapped[int]
    expires_at: Mapped[datetime] = mapped_column(index=True)


class AuthSession(Base):
    """One signed-in device. A token is valid only while its row exists."""

    __tablename__ = "auth_sessions"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    expires_at: Mapped[datetime] = mapped_column(index=True)

    user: Mapped[User] = relationship(lazy="joined", innerjoin=True)
