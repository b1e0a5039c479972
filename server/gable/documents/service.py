from collections import defaultdict
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from gable.documents import errors
from gable.documents.access import (
    count_remaining_documents,
    get_owned_document,
    select_visible_documents,
)
from gable.documents.events import publish_document_change
from gable.documents.files import normalize_name
from gable.documents.models import Document
from gable.documents.schemas import DocumentEntry, DocumentList, DocumentUpdate
from gable.files.service import release_files
from gable.journeys.locking import lock_users
from gable.storage import FileStorage
from gable.threads.models import Message, Thread
from gable.users.models import User


async def list_documents(session: AsyncSession, *, buyer: User) -> DocumentList:
    documents = await session.scalars(
        select_visible_documents(buyer).order_by(Document.created_at.desc(), Document.id)
    )
    names_by_document_id = await load_professional_names(session, buyer=buyer)
    entries = []
    for document in documents:
        names = names_by_document_id[document.id]
        entry = DocumentEntry.model_validate(document)
        entry.received_from = names.pop(document.uploaded_by, None)
        entry.sent_to = sorted(names.values())
        entries.append(entry)
    remaining_count = await count_remaining_documents(session, buyer=buyer)
    return DocumentList(items=entries, remaining_count=remaining_count)


async def load_professional_names(
    session: AsyncSession, *, buyer: User
) -> defaultdict[UUID, dict[UUID | None, str]]:
    """For each document attached in a thread of `buyer`, its professionals' names by user id."""
    rows = await session.execute(
        select(Message.document_id, User.id, User.display_name)
        .join(Thread, Thread.id == Message.thread_id)
        .join(User, User.id == Thread.professional_id)
        .where(Thread.buyer_id == buyer.id, Message.document_id.is_not(None))
    )
    names: defaultdict[UUID, dict[UUID | None, str]] = defaultdict(dict)
    for row in rows:
        names[row.document_id][row.id] = row.display_name
    return names


async def update_document(
    session: AsyncSession, *, user: User, document_id: UUID, update: DocumentUpdate
) -> Document:
    journey_owners = await lock_users(session, user_ids=[user.id])
    document = await get_owned_document(session, user=user, document_id=document_id)
    if update.name is not None:
        document.name = normalize_name(update.name, document.mime_type)
    if update.stage_index is not None:
        document.stage_index = update.stage_index
    if update.is_shared_with_partner is not None:
        # Otherwise a later link would expose the document to someone its owner never chose.
        if update.is_shared_with_partner and len(journey_owners) == 1:
            raise errors.NoPartnerError
        document.is_shared_with_partner = update.is_shared_with_partner
    await publish_document_change(session, document=document, owner=user)
    return document


async def delete_document(
    session: AsyncSession, *, storage: FileStorage, user: User, document_id: UUID
) -> None:
    await lock_users(session, user_ids=[user.id])
    document = await get_owned_document(session, user=user, document_id=document_id)
    await publish_document_change(session, document=document, owner=user)
    await session.delete(document)
    await release_files(session, storage=storage, storage_paths=[document.storage_path])
