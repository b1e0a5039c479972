"""Threads as one user sees them, in a fixed number of queries."""

from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased, selectinload

from gable.professionals.models import ProfessionalProfile
from gable.threads import errors
from gable.threads.access import select_threads
from gable.threads.models import Message, Thread, ThreadParticipant
from gable.threads.notifications import create_preview
from gable.threads.schemas import Counterpart, MessagePreview, ThreadResponse
from gable.users.models import User


async def list_threads(
    session: AsyncSession, *, user: User, thread_id: UUID | None = None
) -> list[ThreadResponse]:
    """Most recently active first. A professional's unread threads come before the others."""
    statement = select_threads(user).options(selectinload(Thread.participants))
    if thread_id:
        statement = statement.where(Thread.id == thread_id)
    threads = (await session.scalars(statement.order_by(Thread.updated_at.desc()))).all()
    thread_ids = [thread.id for thread in threads]
    counterparts = await load_counterparts(session, user=user, thread_ids=thread_ids)
    unread_counts = await count_unread_messages(session, user=user, thread_ids=thread_ids)
    previews = await load_previews(session, thread_ids=thread_ids)
    responses = [
        ThreadResponse(
            id=thread.id,
            counterpart=counterparts.get(thread.id),
            has_blocked=thread.get_participant(user.id).has_blocked,
            read_sequence=thread.get_participant(user.id).read_sequence,
            unread_count=unread_counts.get(thread.id, 0),
            last_message=previews.get(thread.id),
            updated_at=thread.updated_at,
        )
        for thread in threads
    ]
    if user.role == "professional":
        responses.sort(key=lambda response: response.unread_count == 0)
    return responses


async def describe_thread(session: AsyncSession, *, user: User, thread_id: UUID) -> ThreadResponse:
    responses = await list_threads(session, user=user, thread_id=thread_id)
    if not responses:
        raise errors.ThreadNotFoundError
    return responses[0]


async def load_counterparts(
    session: AsyncSession, *, user: User, thread_ids: list[UUID]
) -> dict[UUID, Counterpart]:
    rows = await session.execute(
        select(
            ThreadParticipant.thread_id,
            ThreadParticipant.has_blocked,
            ThreadParticipant.read_sequence,
            ThreadParticipant.read_at,
            User.id,
            User.display_name,
            ProfessionalProfile.kind,
            ProfessionalProfile.firm,
            func.coalesce(ProfessionalProfile.verified, False).label("verified"),
        )
        .join(User, User.id == ThreadParticipant.user_id)
        .outerjoin(ProfessionalProfile, ProfessionalProfile.user_id == User.id)
        .where(ThreadParticipant.thread_id.in_(thread_ids), User.id != user.id)
    )
    return {row.thread_id: Counterpart.model_validate(row) for row in rows}


async def count_unread_messages(
    session: AsyncSession, *, user: User, thread_ids: list[UUID]
) -> dict[UUID, int]:
    rows = await session.execute(
        select(Message.thread_id, func.count().label("unread_count"))
        .join(ThreadParticipant, ThreadParticipant.thread_id == Message.thread_id)
        .where(
            ThreadParticipant.thread_id.in_(thread_ids),
            ThreadParticipant.user_id == user.id,
            Message.sequence > ThreadParticipant.read_sequence,
            Message.sender_id != user.id,
        )
        .group_by(Message.thread_id)
    )
    return {row.thread_id: row.unread_count for row in rows}


async def load_previews(
    session: AsyncSession, *, thread_ids: list[UUID]
) -> dict[UUID, MessagePreview]:
    # `Thread.last_sequence` may name a message that was purged with its sender.
    other = aliased(Message)
    newest = (
        select(other.thread_id, func.max(other.sequence).label("sequence"))
        .where(other.thread_id.in_(thread_ids))
        .group_by(other.thread_id)
        .subquery()
    )
    is_newest = (Message.thread_id == newest.c.thread_id) & (Message.sequence == newest.c.sequence)
    return {
        message.thread_id: MessagePreview(
            sender_id=message.sender_id,
            text=create_preview(message),
            has_attachment=message.has_attachment,
        )
        for message in await session.scalars(select(Message).join(newest, is_newest))
    }
