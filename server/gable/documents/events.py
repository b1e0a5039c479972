from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from gable.documents.models import Document
from gable.events.publishing import publish_event
from gable.threads.models import Message, Thread
from gable.users.models import User


async def publish_document_change(
    session: AsyncSession, *, document: Document, owner: User
) -> None:
    """Tell the journey's owners, whose remaining count may change, and the document's recipients.

    The event has no data, so it discloses nothing about a private document.
    """
    journey_owners = select(User.id).where(User.journey_id == owner.journey_id)
    recipients = select(Thread.professional_id).join(Message)
    recipients = recipients.where(Message.document_id == document.id)
    user_ids = await session.scalars(journey_owners.union(recipients))
    publish_event(session, user_ids=filter(None, user_ids), event_type="document.changed")
