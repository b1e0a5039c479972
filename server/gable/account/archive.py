"""Writes an export as a ZIP stream, holding one file in memory at a time."""

import logging
from collections.abc import AsyncIterator
from dataclasses import dataclass, field
from typing import Any
from zipfile import ZIP_DEFLATED

from pydantic_core import to_json
from starlette.concurrency import iterate_in_threadpool
from zipstream import ZipStream

from gable.storage import FileStorage

logger = logging.getLogger(__name__)

Record = dict[str, Any]


@dataclass
class Export:
    """Both dictionaries are keyed by the entry's name in the archive."""

    json_values: dict[str, object] = field(default_factory=dict)
    storage_paths: dict[str, str] = field(default_factory=dict)

    def add_records(self, name: str, records: list[Record]) -> None:
        if records:
            self.json_values[f"records/{name}.json"] = records


async def stream_archive(export: Export, *, storage: FileStorage) -> AsyncIterator[bytes]:
    archive = ZipStream()
    for name, value in export.json_values.items():
        archive.add(to_json(value, indent=2, by_alias=True), name, compress_type=ZIP_DEFLATED)
    for name, storage_path in export.storage_paths.items():
        try:
            archive.add([chunk async for chunk in await storage.open(storage_path)], name)
        except FileNotFoundError:
            logger.warning("storage_path=%s was deleted during an export", storage_path)
        async for chunk in iterate_in_threadpool(archive.all_files()):
            yield chunk
    async for chunk in iterate_in_threadpool(archive.finalize()):
        yield chunk
