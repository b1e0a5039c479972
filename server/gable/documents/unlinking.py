import logging
from collections.abc import Sequence
from functools import partial

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from gable.documents.models import Document
from gable.storage import FileStorage
from gable.transactions import run_after_rollback
from gable.users.models import User

logger = logging.getLogger(__name__)


async def copy_shared_documents(
    session: AsyncSession, *, storage: FileStorage, owners: Sequence[User]
) -> None:
    """Give each of the two locked `owners` a copy of the other's shared documents.

    Sharing is turned off on the originals and on the copies.
    """
    first, second = owners
    for owner, partner in ((first, second), (second, first)):
        documents = await session.scalars(
            select(Document).where(Document.owner_id == owner.id, Document.is_shared_with_partner)
        )
        for document in documents:
            document.is_shared_with_partner = False
            await copy_document(session, storage=storage, document=document, new_owner=partner)
    await session.flush()


async def copy_document(
    session: AsyncSession, *, storage: FileStorage, document: Document, new_owner: User
) -> None:
    """The copy has a file of its own, and refers to no user but `new_owner`."""
    try:
        storage_path = await storage.copy(document.storage_path)
    except FileNotFoundError:
        # A lost file must not keep two people linked.
        logger.error("Document id=%s has no file at %s", document.id, document.storage_path)
        return
    run_after_rollback(session, partial(storage.delete, storage_path))
    session.add(
        Document(
            owner_id=new_owner.id,
            stage_index=document.stage_index,
            name=document.name,
            mime_type=document.mime_type,
            size_bytes=document.size_bytes,
            storage_path=storage_path,
            uploaded_by=new_owner.id,
            created_at=document.created_at,
        )
    )
