from typing import Annotated, Self
from uuid import UUID, uuid4

from pydantic import Field, StringConstraints, model_validator

from gable.documents.schemas import DocumentSummary
from gable.professionals.models import ProfessionalKind
from gable.schemas import ApiSchema, Timestamp

MAX_MESSAGE_LENGTH = 5000
MAX_PAGE_SIZE = 100
MAX_SEQUENCE = 2**31 - 1

MessageText = Annotated[
    str, StringConstraints(strip_whitespace=True, max_length=MAX_MESSAGE_LENGTH)
]
SequenceNumber = Annotated[int, Field(ge=0, le=MAX_SEQUENCE)]


class ThreadInput(ApiSchema):
    professional_id: UUID


class MessageInput(ApiSchema):
    """The data of a `message.send` frame. Sending the same `id` again adds nothing."""

    id: UUID = Field(default_factory=uuid4)
    thread_id: UUID
    text: MessageText = ""
    document_id: UUID | None = None

    @model_validator(mode="after")
    def require_content(self) -> Self:
        if not self.text and not self.document_id:
            raise ValueError("Write a message or attach a file.")
        return self


class ReadInput(ApiSchema):
    """The data of a `thread.read` frame: the user has seen the messages up to `sequence`."""

    thread_id: UUID
    sequence: SequenceNumber


class MessageQuery(ApiSchema):
    """With `after`, the oldest messages of the range; without it, the newest."""

    after: SequenceNumber | None = None
    before: SequenceNumber | None = None
    limit: int = Field(50, ge=1, le=MAX_PAGE_SIZE)


class MessageResponse(ApiSchema):
    """`hasAttachment` with a null `document` means that the document has been deleted."""

    id: UUID
    thread_id: UUID
    sequence: int
    sender_id: UUID
    text: str
    has_attachment: bool
    document: DocumentSummary | None
    created_at: Timestamp


class MessagePage(ApiSchema):
    """`items` are in sequence order. `hasMore` refers to the direction of the query."""

    items: list[MessageResponse]
    has_more: bool


class MessagePreview(ApiSchema):
    sender_id: UUID
    text: str
    has_attachment: bool


class Counterpart(ApiSchema):
    """The other user of a thread. A buyer has no `kind` or `firm`."""

    id: UUID
    display_name: str
    kind: ProfessionalKind | None
    firm: str | None
    verified: bool
    has_blocked: bool
    read_sequence: int
    read_at: Timestamp | None


class ThreadResponse(ApiSchema):
    """A thread as its caller sees it. `counterpart` is null once that account is deleted."""

    id: UUID
    counterpart: Counterpart | None
    has_blocked: bool
    read_sequence: int
    unread_count: int
    last_message: MessagePreview | None
    updated_at: Timestamp


class ThreadList(ApiSchema):
    items: list[ThreadResponse]
