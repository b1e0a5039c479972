import logging
from collections.abc import Sequence
from uuid import uuid4

from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession

from gable.documents.models import Document
from gable.files.service import copy_file
from gable.storage import FileStorage
from gable.users.models import User

logger = logging.getLogger(__name__)


async def copy_shared_documents(
    session: AsyncSession, *, storage: FileStorage, owners: Sequence[User]
) -> None:
    """Give each of the two locked `owners` a copy of the other's shared documents.

    Sharing is turned off on the originals and on the copies.
    """
    first, second = owners
    is_shared = Document.owner_id.in_([first.id, second.id]) & Document.is_shared_with_partner
    documents = (await session.scalars(select(Document).where(is_shared))).all()
    await session.execute(update(Document).where(is_shared).values(is_shared_with_partner=False))
    for document in documents:
        partner = second if document.owner_id == first.id else first
        await copy_document(session, storage=storage, document=document, new_owner=partner)
    await session.flush()


async def copy_document(
    session: AsyncSession, *, storage: FileStorage, document: Document, new_owner: User
) -> None:
    """The copy has a file of its own, and refers to no user but `new_owner`."""
    try:
        storage_path = await copy_file(session, storage=storage, storage_path=document.storage_path)
    except FileNotFoundError:
        # A lost file must not keep two people linked.
        logger.error("Document id=%s has no file at %s", document.id, document.storage_path)
        return
    session.add(
        Document(
            # The ORM sends one INSERT for each row whose primary key is left to its default.
            id=uuid4(),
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
