from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from gable.clock import get_current_time
from gable.documents.access import get_attachable_document
from gable.errors import ConflictError
from gable.events.publishing import publish_event
from gable.push.gateway import PushGateway
from gable.threads.access import check_thread_open, get_thread, lock_thread
from gable.threads.models import Message, Thread
from gable.threads.notifications import notify_recipient
from gable.threads.schemas import MessageInput, MessagePage, MessageQuery, MessageResponse
from gable.users.models import User


async def list_messages(
    session: AsyncSession, *, user: User, thread_id: UUID, query: MessageQuery
) -> MessagePage:
    thread = await get_thread(session, user=user, thread_id=thread_id)
    statement = select(Message).where(Message.thread_id == thread.id).limit(query.limit + 1)
    if query.before is not None:
        statement = statement.where(Message.sequence < query.before)
    if query.after is None:
        statement = statement.order_by(Message.sequence.desc())
    else:
        statement = statement.where(Message.sequence > query.after).order_by(Message.sequence)
    messages = (await session.scalars(statement)).all()
    page = sorted(messages[: query.limit], key=lambda message: message.sequence)
    return MessagePage(
        items=[MessageResponse.model_validate(message) for message in page],
        has_more=len(messages) > query.limit,
    )


async def send_message(
    session: AsyncSession, *, push_gateway: PushGateway, sender: User, values: MessageInput
) -> Message:
    """Publish `message.new`, which is also the acknowledgement. A retry only repeats that."""
    thread = await lock_thread(session, user=sender, thread_id=values.thread_id)
    message = await session.scalar(
        select(Message).where(Message.thread_id == thread.id, Message.id == values.id)
    )
    user_ids = [sender.id]
    if message is None:
        message = await append_message(session, sender=sender, thread=thread, values=values)
        if recipient := thread.find_other_participant(sender.id):
            user_ids.append(recipient.user_id)
            await notify_recipient(
                session,
                push_gateway=push_gateway,
                sender=sender,
                recipient=recipient,
                message=message,
            )
    elif message.sender_id != sender.id:
        raise ConflictError
    data = MessageResponse.model_validate(message)
    publish_event(session, user_ids=user_ids, event_type="message.new", data=data)
    return message


async def append_message(
    session: AsyncSession, *, sender: User, thread: Thread, values: MessageInput
) -> Message:
    check_thread_open(thread)
    document = None
    if values.document_id:
        document = await get_attachable_document(
            session, sender=sender, thread=thread, document_id=values.document_id
        )
    thread.last_sequence += 1
    thread.updated_at = get_current_time()
    message = Message(
        thread_id=thread.id,
        sequence=thread.last_sequence,
        id=values.id,
        sender_id=sender.id,
        text=values.text,
        has_attachment=document is not None,
        document=document,
        created_at=thread.updated_at,
    )
    session.add(message)
    await session.flush()
    return message
