"""Reads and removes stored notifications. One stays until its installation acknowledges it."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from gable.push.models import PendingNotification, PushInstallation
from gable.push.schemas import MAX_COLLECTED_COUNT


def belongs_to_user(user_id: UUID) -> ColumnElement[bool]:
    return PendingNotification.installation_token.in_(
        select(PushInstallation.token).where(PushInstallation.user_id == user_id)
    )


async def list_notifications(
    session: AsyncSession, *, user_id: UUID, token: UUID
) -> Sequence[PendingNotification]:
    result = await session.scalars(
        select(PendingNotification)
        .where(belongs_to_user(user_id), PendingNotification.installation_token == token)
        .order_by(PendingNotification.created_at)
        .limit(MAX_COLLECTED_COUNT)
    )
    return result.all()


async def delete_notifications(
    session: AsyncSession, *conditions: ColumnElement[bool], user_id: UUID
) -> None:
    await session.execute(
        delete(PendingNotification)
        .where(belongs_to_user(user_id), *conditions)
        .execution_options(synchronize_session=False)
    )
