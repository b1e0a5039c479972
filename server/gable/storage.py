"""Uploaded files. A storage path is a generated name, never derived from user input."""

import shutil
from collections.abc import AsyncIterator, Callable
from contextlib import suppress
from datetime import datetime
from functools import partial
from os import fsync
from pathlib import Path
from typing import IO, Protocol
from uuid import uuid4

import anyio
from anyio.to_thread import run_sync

CHUNK_BYTES = 256 * 1024
DIRECTORY_MODE = 0o700


class FileStorage(Protocol):
    """A file never changes. Create and delete one through `gable.files.service`."""

    async def save(self, source: IO[bytes]) -> str:
        """Stream `source` to a new, pending file, and return its storage path."""

    async def open(self, storage_path: str) -> AsyncIterator[bytes]:
        """Return the file's chunks. A missing file raises here, before any chunk is read."""

    async def copy(self, storage_path: str) -> str:
        """Return the storage path of a pending copy, which outlives the original."""

    async def delete(self, storage_path: str) -> None:
        """Delete the file, if it exists, and then its pending mark."""

    async def mark_pending(self, storage_path: str) -> None:
        """Record that an unfinished transaction decides whether the file is kept."""

    async def clear_pending(self, storage_path: str) -> None: ...

    async def list_pending(self, marked_before: datetime) -> list[str]: ...


def format_storage_path(name: str) -> str:
    return f"{name[:2]}/{name}"


def write_stream(source: IO[bytes], path: Path) -> None:
    with path.open("xb") as destination:
        shutil.copyfileobj(source, destination, CHUNK_BYTES)
        # The row that names this file is committed next, so the file must be durable.
        destination.flush()
        fsync(destination.fileno())


async def read_chunks(path: anyio.Path) -> AsyncIterator[bytes]:
    async with await path.open("rb") as file:
        while chunk := await file.read(CHUNK_BYTES):
            yield chunk


class DiskFileStorage:
    """A copy is a hard link, and a pending mark is an empty file in `pending/`."""

    def __init__(self, directory: Path) -> None:
        self.directory = directory
        self.pending_directory = directory / "pending"

    async def save(self, source: IO[bytes]) -> str:
        return await run_sync(self._create_file, partial(write_stream, source))

    async def open(self, storage_path: str) -> AsyncIterator[bytes]:
        path = anyio.Path(self.directory / storage_path)
        await path.stat()
        return read_chunks(path)

    async def copy(self, storage_path: str) -> str:
        original = self.directory / storage_path
        return await run_sync(self._create_file, lambda path: path.hardlink_to(original))

    async def delete(self, storage_path: str) -> None:
        await run_sync(self._delete_file, storage_path)

    async def mark_pending(self, storage_path: str) -> None:
        await run_sync(self._create_mark, storage_path)

    async def clear_pending(self, storage_path: str) -> None:
        await anyio.Path(self._get_mark_path(storage_path)).unlink(missing_ok=True)

    async def list_pending(self, marked_before: datetime) -> list[str]:
        storage_paths = []
        async for mark in anyio.Path(self.pending_directory).glob("*"):
            # A transaction may clear its mark during the listing.
            with suppress(FileNotFoundError):
                if (await mark.stat()).st_mtime <= marked_before.timestamp():
                    storage_paths.append(format_storage_path(mark.name))
        return storage_paths

    def _get_mark_path(self, storage_path: str) -> Path:
        return self.pending_directory / Path(storage_path).name

    def _create_mark(self, storage_path: str) -> None:
        self.pending_directory.mkdir(parents=True, exist_ok=True, mode=DIRECTORY_MODE)
        self._get_mark_path(storage_path).touch()

    def _create_file(self, write: Callable[[Path], None]) -> str:
        storage_path = format_storage_path(uuid4().hex)
        path = self.directory / storage_path
        self._create_mark(storage_path)
        try:
            path.parent.mkdir(exist_ok=True, mode=DIRECTORY_MODE)
            write(path)
        except BaseException:
            self._delete_file(storage_path)
            raise
        return storage_path

    def _delete_file(self, storage_path: str) -> None:
        (self.directory / storage_path).unlink(missing_ok=True)
        self._get_mark_path(storage_path).unlink(missing_ok=True)
