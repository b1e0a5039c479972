"""Who sees a document. Every query for a caller's documents starts here."""

from uuid import UUID

from sqlalchemy import ColumnElement, Select, func, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from gable.documents import errors
from gable.documents.models import MAX_DOCUMENT_COUNT, Document
from gable.threads.models import Message, Thread
from gable.users.models import User


def is_in_journey_of(buyer: User) -> ColumnElement[bool]:
    return Document.owner_id.in_(select(User.id).where(User.journey_id == buyer.journey_id))


def is_visible_to(user: User) -> ColumnElement[bool]:
    if user.role == "buyer":
        is_readable = or_(Document.owner_id == user.id, Document.is_shared_with_partner)
        return is_in_journey_of(user) & is_readable
    attachments = select(Message.document_id).join(Thread).where(Thread.professional_id == user.id)
    return Document.id.in_(attachments)


def select_visible_documents(user: User) -> Select[Document]:
    return select(Document).where(is_visible_to(user))


async def get_visible_document(session: AsyncSession, *, user: User, document_id: UUID) -> Document:
    document = await session.scalar(
        select_visible_documents(user).where(Document.id == document_id)
    )
    if document is None:
        raise errors.DocumentNotFoundError
    return document


async def get_owned_document(session: AsyncSession, *, user: User, document_id: UUID) -> Document:
    document = await get_visible_document(session, user=user, document_id=document_id)
    if document.owner_id != user.id:
        raise errors.NotDocumentOwnerError
    return document


async def get_attachable_document(
    session: AsyncSession, *, sender: User, thread: Thread, document_id: UUID
) -> Document:
    """Only the thread's buyer's documents are attachable: a professional cannot forward one."""
    if sender.id == thread.buyer_id:
        return await get_owned_document(session, user=sender, document_id=document_id)
    document = await session.scalar(
        select(Document).where(
            Document.id == document_id,
            Document.owner_id == thread.buyer_id,
            or_(Document.uploaded_by == sender.id, is_visible_to(sender)),
        )
    )
    if document is None:
        raise errors.DocumentNotFoundError
    return document


async def count_remaining_documents(session: AsyncSession, *, buyer: User) -> int:
    """A link can take a journey past the limit, which leaves 0."""
    counts = await session.scalars(select(func.count(Document.id)).where(is_in_journey_of(buyer)))
    return max(0, MAX_DOCUMENT_COUNT - counts.one())
