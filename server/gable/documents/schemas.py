from typing import Annotated
from uuid import UUID, uuid4

from fastapi import UploadFile
from pydantic import Field, StringConstraints

from gable.documents.models import MAX_NAME_LENGTH, MimeType
from gable.journeys.schemas import StageIndex
from gable.schemas import ApiSchema, Timestamp

# Longer than any file system's limit. A name is shortened to `MAX_NAME_LENGTH` when it is stored.
MAX_UPLOAD_NAME_LENGTH = 1000

DocumentName = Annotated[
    str, StringConstraints(strip_whitespace=True, min_length=1, max_length=MAX_NAME_LENGTH)
]


class DocumentUpload(ApiSchema):
    """With `threadId` the professional's kind decides the stage; otherwise give `stageIndex`.

    Repeating an upload with the same `id` returns the first result. `name` defaults to the file's.
    """

    file: UploadFile
    id: UUID = Field(default_factory=uuid4)
    name: str | None = Field(None, max_length=MAX_UPLOAD_NAME_LENGTH)
    stage_index: StageIndex | None = None
    thread_id: UUID | None = None


class DocumentUpdate(ApiSchema):
    name: DocumentName | None = None
    stage_index: StageIndex | None = None
    is_shared_with_partner: bool | None = None


class DocumentSummary(ApiSchema):
    id: UUID
    name: str
    mime_type: MimeType
    size_bytes: int
    stage_index: int


class DocumentEntry(DocumentSummary):
    """`receivedFrom` and `sentTo` name professionals, and are empty on a partner's document."""

    owner_id: UUID
    is_shared_with_partner: bool
    created_at: Timestamp
    received_from: str | None = None
    sent_to: list[str] = Field(default_factory=list)


class DocumentList(ApiSchema):
    """`remainingCount` is how many more documents the journey can hold."""

    items: list[DocumentEntry]
    remaining_count: int
