"""Uploaded files. A storage path is a generated name, never derived from user input."""

import shutil
from collections.abc import AsyncIterator
from os import fsync
from pathlib import Path
from typing import IO, Protocol
from uuid import uuid4

import anyio
from anyio.to_thread import run_sync

CHUNK_BYTES = 256 * 1024


class FileStorage(Protocol):
    async def save(self, source: IO[bytes]) -> str:
        """Stream `source` from its current position to a new file; return its storage path."""

    async def open(self, storage_path: str) -> AsyncIterator[bytes]:
        """Return the file's chunks. A missing file raises here, before any chunk is read."""

    async def copy(self, storage_path: str) -> str:
        """Return the storage path of an independent copy."""

    async def delete(self, storage_path: str) -> None:
        """Delete the file, if it exists."""


class DiskFileStorage:
    def __init__(self, directory: Path) -> None:
        self.directory = directory

    async def save(self, source: IO[bytes]) -> str:
        return await run_sync(self._write_file, source)

    async def open(self, storage_path: str) -> AsyncIterator[bytes]:
        path = anyio.Path(self.directory / storage_path)
        await path.stat()
        return self._read_chunks(path)

    async def copy(self, storage_path: str) -> str:
        async with await anyio.open_file(self.directory / storage_path, "rb") as source:
            return await run_sync(self._write_file, source.wrapped)

    async def delete(self, storage_path: str) -> None:
        await anyio.Path(self.directory / storage_path).unlink(missing_ok=True)

    def _write_file(self, source: IO[bytes]) -> str:
        name = uuid4().hex
        storage_path = f"{name[:2]}/{name}"
        path = self.directory / storage_path
        path.parent.mkdir(parents=True, exist_ok=True, mode=0o700)
        try:
            with path.open("xb") as destination:
                shutil.copyfileobj(source, destination, CHUNK_BYTES)
                # The row that names this file is committed next, so the file must be durable.
                destination.flush()
                fsync(destination.fileno())
        except BaseException:
            path.unlink(missing_ok=True)
            raise
        return storage_path

    async def _read_chunks(self, path: anyio.Path) -> AsyncIterator[bytes]:
        async with await path.open("rb") as file:
            while chunk := await file.read(CHUNK_BYTES):
                yield chunk
