from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from gable.clock import get_current_time
from gable.events.publishing import publish_event
from gable.journeys.locking import lock_users
from gable.professionals.directory import get_listed_profile
from gable.push.gateway import PushGateway
from gable.threads.access import lock_thread, select_threads
from gable.threads.models import Message, Thread, ThreadParticipant
from gable.threads.notifications import cancel_notification
from gable.threads.schemas import ReadInput
from gable.users.models import User


async def get_or_create_thread(
    session: AsyncSession, *, buyer: User, professional_id: UUID
) -> Thread:
    await lock_users(session, user_ids=[buyer.id, professional_id])
    statement = select_threads(buyer).where(Thread.professional_id == professional_id)
    if thread := await session.scalar(statement):
        return thread
    await get_listed_profile(session, user_id=professional_id)
    thread = Thread(buyer_id=buyer.id, professional_id=professional_id)
    session.add(thread)
    await session.flush()
    session.add_all(
        ThreadParticipant(thread_id=thread.id, user_id=user_id) for user_id in thread.user_ids
    )
    await session.flush()
    return thread


def publish_thread_update(session: AsyncSession, thread: Thread) -> None:
    publish_event(
        session, user_ids=thread.user_ids, event_type="thread.updated", data={"threadId": thread.id}
    )


async def set_thread_blocked(
    session: AsyncSession, *, user: User, thread_id: UUID, has_blocked: bool
) -> None:
    """Each side has its own flag, so only the user who blocked a thread can lift that block."""
    thread = await lock_thread(session, user=user, thread_id=thread_id)
    thread.get_participant(user.id).has_blocked = has_blocked
    publish_thread_update(session, thread)


async def mark_thread_read(
    session: AsyncSession, *, push_gateway: PushGateway, user: User, read: ReadInput
) -> None:
    """The read position only advances, and only to an incoming message that exists."""
    thread = await lock_thread(session, user=user, thread_id=read.thread_id)
    participant = thread.get_participant(user.id)
    newest_unread = select(func.max(Message.sequence)).where(
        Message.thread_id == thread.id,
        Message.sender_id != user.id,
        Message.sequence > participant.read_sequence,
    )
    sequence = await session.scalar(newest_unread.where(Message.sequence <= read.sequence))
    if sequence is None:
        return
    if sequence == await session.scalar(newest_unread):
        await cancel_notification(session, push_gateway=push_gateway, participant=participant)
    participant.read_sequence, participant.read_at = sequence, get_current_time()
    publish_event(
        session,
        user_ids=thread.user_ids,
        event_type="thread.read",
        data={"threadId": thread.id, "userId": user.id, "sequence": sequence},
    )
