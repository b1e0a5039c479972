from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from gable.documents.models import Document
from gable.files.service import release_files
from gable.storage import FileStorage
from gable.users.models import User


async def delete_owned_documents(
    session: AsyncSession, *, storage: FileStorage, user: User
) -> None:
    """Delete the documents of the locked `user`, and their files once `session` commits."""
    is_owned = Document.owner_id == user.id
    storage_paths = await session.scalars(select(Document.storage_path).where(is_owned))
    await release_files(session, storage=storage, storage_paths=storage_paths)
    await session.execute(delete(Document).where(is_owned))
