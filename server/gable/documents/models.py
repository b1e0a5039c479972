from datetime import datetime
from typing import Literal
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, String
from sqlalchemy.orm import Mapped, mapped_column

from gable.clock import get_current_time
from gable.database import Base, create_exact_string

MimeType = Literal["application/pdf", "image/jpeg", "image/png"]

MAX_DOCUMENT_COUNT = 200
MAX_NAME_LENGTH = 120


class Document(Base):
    """A document's journey is its owner's, so linking and unlinking move no rows.

    The owner is always a buyer, whoever uploaded it. No two rows share a `storage_path`.
    """

    __tablename__ = "documents"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    stage_index: Mapped[int]
    name: Mapped[str] = mapped_column(String(MAX_NAME_LENGTH))
    mime_type: Mapped[MimeType] = mapped_column(String(32))
    size_bytes: Mapped[int]
    storage_path: Mapped[str] = mapped_column(create_exact_string(255))
    is_shared_with_partner: Mapped[bool] = mapped_column(default=False)
    uploaded_by: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
