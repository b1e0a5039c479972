"""Ties a stored file to the transaction that writes or deletes its row.

A file is marked pending until that transaction's outcome has been applied to it. If the process
dies first, `resolve_pending_files` finds the mark.
"""

from collections.abc import Iterable
from functools import partial
from typing import IO

from sqlalchemy.ext.asyncio import AsyncSession

from gable.storage import FileStorage
from gable.transactions import run_after_commit, run_after_rollback

RELEASED_PATHS = "released_storage_paths"


def track_new_file(session: AsyncSession, storage: FileStorage, storage_path: str) -> str:
    async def keep_file() -> None:
        if storage_path not in session.info.get(RELEASED_PATHS, ()):
            await storage.clear_pending(storage_path)

    run_after_commit(session, keep_file)
    run_after_rollback(session, partial(storage.delete, storage_path))
    return storage_path


async def save_file(session: AsyncSession, *, storage: FileStorage, source: IO[bytes]) -> str:
    """Return the storage path of a file that is deleted unless `session` commits."""
    return track_new_file(session, storage, await storage.save(source))


async def copy_file(session: AsyncSession, *, storage: FileStorage, storage_path: str) -> str:
    """Return the storage path of a copy that is deleted unless `session` commits."""
    return track_new_file(session, storage, await storage.copy(storage_path))


async def release_files(
    session: AsyncSession, *, storage: FileStorage, storage_paths: Iterable[str]
) -> None:
    """Delete the files once `session`, which removes the rows that name them, has committed."""
    for storage_path in storage_paths:
        await storage.mark_pending(storage_path)
        session.info.setdefault(RELEASED_PATHS, set()).add(storage_path)
        run_after_commit(session, partial(storage.delete, storage_path))
