"""Checks an upload by its content; its name and declared type are ignored."""

from typing import IO

from anyio.to_thread import run_sync
from fastapi import UploadFile
from PIL.JpegImagePlugin import JpegImageFile

from gable.error_handlers import MEGABYTE
from gable.errors import InvalidInputError, PayloadTooLargeError

MEDIA_TYPE = "image/jpeg"
MAX_FILE_MEGABYTES = 10
MAX_FILE_BYTES = MAX_FILE_MEGABYTES * MEGABYTE
# Twice the size that the app resizes to. It bounds the memory that a decoder needs.
MAX_DIMENSION = 4096


def decode_jpeg(source: IO[bytes]) -> None:
    with JpegImageFile(source) as image:
        if max(image.size) > MAX_DIMENSION:
            message = f"A photo can be up to {MAX_DIMENSION:,} pixels wide or tall."
            raise InvalidInputError(message, code="photo_too_large")
        # Decoding at the smallest scale is quick, and still detects a truncated file.
        image.draft("L", (1, 1))
        image.load()


async def validate_jpeg(file: UploadFile) -> None:
    """Raise an `ApiError` unless `file` is a complete JPEG within the limits; then rewind it."""
    if (file.size or 0) > MAX_FILE_BYTES:
        raise PayloadTooLargeError(f"A photo can be up to {MAX_FILE_MEGABYTES} MB.")
    try:
        await run_sync(decode_jpeg, file.file)
    except (OSError, SyntaxError, ValueError):
        # Pillow's format plugins raise SyntaxError for data in another format.
        message = "That file isn't a JPEG photo, or it is damaged."
        raise InvalidInputError(message, code="invalid_photo") from None
    await file.seek(0)
