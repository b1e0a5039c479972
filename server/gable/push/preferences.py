from collections.abc import Collection
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.mysql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from gable.push.collection import delete_notifications
from gable.push.models import MutedNotificationKind, PendingNotification
from gable.push.schemas import NotificationSettings, NotificationSettingsUpdate


async def find_muted_kinds(
    session: AsyncSession, *, user_ids: Collection[UUID]
) -> set[tuple[UUID, str]]:
    rows = await session.execute(
        select(MutedNotificationKind.user_id, MutedNotificationKind.kind).where(
            MutedNotificationKind.user_id.in_(user_ids)
        )
    )
    return {(user_id, kind) for user_id, kind in rows}


async def load_settings(session: AsyncSession, *, user_id: UUID) -> NotificationSettings:
    muted_kinds = await find_muted_kinds(session, user_ids=[user_id])
    return NotificationSettings.model_validate(
        {kind: (user_id, kind) not in muted_kinds for kind in NotificationSettings.model_fields}
    )


async def save_settings(
    session: AsyncSession, *, user_id: UUID, changes: NotificationSettingsUpdate
) -> None:
    """Turning a kind off also withdraws its uncollected notifications."""
    for kind, is_enabled in changes.model_dump(exclude_none=True).items():
        row = {"user_id": user_id, "kind": kind}
        if is_enabled:
            await session.execute(delete(MutedNotificationKind).filter_by(**row))
        else:
            statement = insert(MutedNotificationKind).values(row)
            await session.execute(statement.on_duplicate_key_update(kind=kind))
            await delete_notifications(session, PendingNotification.kind == kind, user_id=user_id)
