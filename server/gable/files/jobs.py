from datetime import timedelta

from sqlalchemy import select, union

from gable.clock import get_current_time
from gable.context import AppContext
from gable.documents.models import Document
from gable.homes.models import Photo

# Longer than any transaction that writes or releases a file.
MIN_PENDING_AGE = timedelta(hours=1)
BATCH_SIZE = 5000


async def resolve_pending_files(
    context: AppContext, *, min_age: timedelta = MIN_PENDING_AGE
) -> None:
    """Keep each pending file that a row names, and delete the others. Idempotent.

    An unmarked file is never deleted, so a wrong `DATABASE_URL` cannot empty the file store.
    """
    marked_before = get_current_time() - min_age
    pending_paths = (await context.storage.list_pending(marked_before))[:BATCH_SIZE]
    if not pending_paths:
        return
    columns = (Document.storage_path, Photo.storage_path)
    statement = union(*(select(column).where(column.in_(pending_paths)) for column in columns))
    async with context.begin_transaction() as session:
        referenced_paths = set(await session.scalars(statement))
    for storage_path in pending_paths:
        if storage_path in referenced_paths:
            await context.storage.clear_pending(storage_path)
        else:
            await context.storage.delete(storage_path)
