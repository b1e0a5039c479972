from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, String
from sqlalchemy.orm import Mapped, mapped_column

from gable.clock import get_current_time
from gable.database import Base
from gable.push.gateway import NotificationKind

MAX_TITLE_LENGTH = 150
MAX_BODY_LENGTH = 250


class PushInstallation(Base):
    """One signed-in copy of the app. Signing out deletes it, and its pending notifications."""

    __tablename__ = "push_installations"

    token: Mapped[UUID] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    auth_session_id: Mapped[UUID] = mapped_column(
        ForeignKey("auth_sessions.id", ondelete="CASCADE"), unique=True
    )


class PendingNotification(Base):
    """A notification that one installation has not acknowledged."""

    __tablename__ = "pending_notifications"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    installation_token: Mapped[UUID] = mapped_column(
        ForeignKey("push_installations.token", ondelete="CASCADE"), primary_key=True, index=True
    )
    kind: Mapped[NotificationKind] = mapped_column(String(16))
    title: Mapped[str] = mapped_column(String(MAX_TITLE_LENGTH))
    body: Mapped[str] = mapped_column(String(MAX_BODY_LENGTH))
    route: Mapped[str] = mapped_column(String(200))
    created_at: Mapped[datetime] = mapped_column(default=get_current_time, index=True)


class MutedNotificationKind(Base):
    """Every kind is on unless it has a row here."""

    __tablename__ = "muted_notification_kinds"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    kind: Mapped[str] = mapped_column(String(16), primary_key=True)
