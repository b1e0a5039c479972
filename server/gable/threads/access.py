"""Who sees a thread. Every query for a caller's threads starts here."""

from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import selectinload

from gable.journeys.locking import lock_users
from gable.threads import errors
from gable.threads.models import Thread
from gable.users.models import User


def select_threads(user: User) -> Select[Thread]:
    """A thread does not exist for its professional until the buyer has written in it."""
    if user.role == "professional":
        return select(Thread).where(Thread.professional_id == user.id, Thread.last_sequence > 0)
    return select(Thread).where(Thread.buyer_id == user.id)


async def find_thread(session: AsyncSession, statement: Select[Thread], thread_id: UUID) -> Thread:
    thread = await session.scalar(statement.where(Thread.id == thread_id))
    if thread is None:
        raise errors.ThreadNotFoundError
    return thread


async def get_thread(session: AsyncSession, *, user: User, thread_id: UUID) -> Thread:
    return await find_thread(session, select_threads(user), thread_id)


async def lock_thread(session: AsyncSession, *, user: User, thread_id: UUID) -> Thread:
    """Return the current thread with its participants, locked until the transaction ends.

    The lock is its users' rows, as for journeys and documents: one lock order, so no deadlock.
    """
    thread = await get_thread(session, user=user, thread_id=thread_id)
    await lock_users(session, user_ids=thread.user_ids)
    statement = select_threads(user).options(selectinload(Thread.participants))
    return await find_thread(
        session, statement.execution_options(populate_existing=True), thread_id
    )


def check_thread_open(thread: Thread) -> None:
    if len(thread.user_ids) < 2:
        raise errors.ThreadClosedError
    if any(participant.has_blocked for participant in thread.participants):
        raise errors.ThreadBlockedError
