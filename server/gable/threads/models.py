from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, Text, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from gable.clock import get_current_time
from gable.database import TABLE_OPTIONS, Base
from gable.documents.models import Document


class Thread(Base):
    """`buyer_id` or `professional_id` is null once that account has been purged."""

    __tablename__ = "threads"
    __table_args__ = (UniqueConstraint("buyer_id", "professional_id"), TABLE_OPTIONS)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    buyer_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"))
    professional_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    last_sequence: Mapped[int] = mapped_column(default=0)
    updated_at: Mapped[datetime] = mapped_column(default=get_current_time)

    participants: Mapped[list["ThreadParticipant"]] = relationship(lazy="raise", viewonly=True)

    @property
    def user_ids(self) -> list[UUID]:
        return [user_id for user_id in (self.buyer_id, self.professional_id) if user_id]

    def get_participant(self, user_id: UUID) -> "ThreadParticipant":
        return next(item for item in self.participants if item.user_id == user_id)

    def find_other_participant(self, user_id: UUID) -> "ThreadParticipant | None":
        return next((item for item in self.participants if item.user_id != user_id), None)


class ThreadParticipant(Base):
    """One user's state in a thread."""

    __tablename__ = "thread_participants"

    thread_id: Mapped[UUID] = mapped_column(
        ForeignKey("threads.id", ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    # The sequence of the newest incoming message that the user has read, at `read_at`.
    read_sequence: Mapped[int] = mapped_column(default=0)
    read_at: Mapped[datetime | None]
    has_blocked: Mapped[bool] = mapped_column(default=False)
    # The notification of the newest unread message. The push gateway owns the id.
    notification_id: Mapped[UUID | None]


class Message(Base):
    """`sequence` is assigned under lock, so messages of a thread commit in sequence order."""

    __tablename__ = "messages"
    __table_args__ = (UniqueConstraint("thread_id", "id"), TABLE_OPTIONS)

    thread_id: Mapped[UUID] = mapped_column(
        ForeignKey("threads.id", ondelete="CASCADE"), primary_key=True
    )
    sequence: Mapped[int] = mapped_column(primary_key=True, autoincrement=False)
    # Made by the sender's phone, so that a retry is recognised.
    id: Mapped[UUID]
    sender_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    text: Mapped[str] = mapped_column(Text)
    # Stays true after the attached document is deleted.
    has_attachment: Mapped[bool]
    document_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("documents.id", ondelete="SET NULL"), index=True
    )
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)

    document: Mapped[Document | None] = relationship(lazy="joined")
