"""What a file is, judged by its content, and the name that it may carry."""

import re
import unicodedata
from urllib.parse import quote

from fastapi import UploadFile
from filetype import match
from filetype.types.archive import Pdf
from filetype.types.image import Jpeg, Png

from gable.body_limits import UploadRoute
from gable.documents import errors
from gable.documents.models import MAX_NAME_LENGTH, MimeType

SIGNATURE_BYTE_COUNT = 16
DEFAULT_STEM = "Document"
EXTENSIONS_BY_MIME_TYPE: dict[MimeType, str] = {
    "application/pdf": ".pdf",
    "image/jpeg": ".jpg",
    "image/png": ".png",
}

KNOWN_EXTENSION = re.compile(r"\.(pdf|jpe?g|png)\s*$", re.IGNORECASE)
PATH_SEPARATORS = re.compile(r"\.*[/\\]+")
# Bidirectional overrides can disguise an extension. Joiners stay, because emoji need them.
CONTROL_CHARACTERS = re.compile(r"[\x00-\x1f\x7f-\x9f\u202a-\u202e\u2066-\u2069]")


async def inspect_upload(file: UploadFile) -> tuple[MimeType, int]:
    """Return the MIME type and the size in bytes of an acceptable `file`, which is left rewound."""
    if not file.size:
        raise errors.EmptyFileError
    if file.size > UploadRoute.max_file_bytes:
        raise errors.FileTooLargeError
    file_type = match(await file.read(SIGNATURE_BYTE_COUNT), matchers=[Pdf(), Jpeg(), Png()])
    if file_type is None:
        raise errors.UnsupportedFileTypeError
    await file.seek(0)
    return file_type.mime, file.size


def normalize_name(name: str, mime_type: MimeType) -> str:
    """Return `name` as a single path segment that ends in the extension of `mime_type`."""
    stem = KNOWN_EXTENSION.sub("", unicodedata.normalize("NFC", name))
    stem = PATH_SEPARATORS.sub("-", CONTROL_CHARACTERS.sub(" ", stem))
    stem = " ".join(stem.split()).lstrip(".- ")
    extension = EXTENSIONS_BY_MIME_TYPE[mime_type]
    return (stem[: MAX_NAME_LENGTH - len(extension)].rstrip(". ") or DEFAULT_STEM) + extension


def format_content_disposition(name: str) -> str:
    """RFC 6266. Percent-encoding leaves no character of `name` that a header would interpret."""
    return f"attachment; filename*=UTF-8''{quote(name, safe='')}"
