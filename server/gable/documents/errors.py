from gable.documents.models import MAX_DOCUMENT_COUNT
from gable.errors import (
    ConflictError,
    ForbiddenError,
    InvalidInputError,
    LimitExceededError,
    NotFoundError,
    PayloadTooLargeError,
)


class DocumentNotFoundError(NotFoundError):
    message = "That file has been deleted or is no longer shared with you."


class NotDocumentOwnerError(ForbiddenError):
    code = "not_document_owner"
    message = "Only the person who owns this file can do that."


class EmptyFileError(InvalidInputError):
    code = "empty_file"
    message = "That file is empty."


class UnsupportedFileTypeError(InvalidInputError):
    status_code = 415
    code = "unsupported_file_type"
    message = "That file isn't a PDF, JPG or PNG."


class FileTooLargeError(PayloadTooLargeError):
    message = "That file is too large. The limit is 20 MB."


class DocumentLimitError(LimitExceededError):
    message = f"Documents is full: a journey holds up to {MAX_DOCUMENT_COUNT} files."


class NoPartnerError(ConflictError):
    code = "no_partner"
    message = "Link with a partner before you share a file."
