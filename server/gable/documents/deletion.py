from functools import partial

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from gable.documents.models import Document
from gable.storage import FileStorage
from gable.transactions import run_after_commit
from gable.users.models import User


async def delete_owned_documents(
    session: AsyncSession, *, storage: FileStorage, user: User
) -> None:
    """Delete the documents of the locked `user`, and their files once `session` commits."""
    is_owned = Document.owner_id == user.id
    for storage_path in await session.scalars(select(Document.storage_path).where(is_owned)):
        run_after_commit(session, partial(storage.delete, storage_path))
    await session.execute(delete(Document).where(is_owned))
