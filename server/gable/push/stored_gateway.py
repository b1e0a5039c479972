"""The production gateway. It has no vendor: an open app gets a socket event, and a closed one
collects its stored notifications from a background task."""

from collections import defaultdict
from collections.abc import Collection, Sequence
from uuid import UUID

from sqlalchemy import delete, insert, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from gable.events.publishing import publish_event
from gable.push.gateway import NewNotification, PushGateway
from gable.push.models import (
    MAX_BODY_LENGTH,
    MAX_TITLE_LENGTH,
    PendingNotification,
    PushInstallation,
)
from gable.push.preferences import find_muted_kinds
from gable.push.schemas import NotificationResponse

NOTIFICATION_EVENT = "notification.new"


class StoredPushGateway(PushGateway):
    async def register(
        self, session: AsyncSession, *, user_id: UUID, auth_session_id: UUID, token: UUID
    ) -> None:
        has_token = PushInstallation.token == token
        has_session = PushInstallation.auth_session_id == auth_session_id
        if await session.scalar(select(PushInstallation.token).where(has_token, has_session)):
            return
        # Replacing the row, not updating it, discards the previous session's notifications.
        await session.execute(delete(PushInstallation).where(or_(has_token, has_session)))
        await session.execute(
            insert(PushInstallation)
            .prefix_with("IGNORE")
            .values(token=token, user_id=user_id, auth_session_id=auth_session_id)
        )

    async def send_many(
        self, session: AsyncSession, *, notifications: Sequence[NewNotification]
    ) -> list[UUID]:
        user_ids = {notification.user_id for notification in notifications}
        muted_kinds = await find_muted_kinds(session, user_ids=user_ids)
        tokens_by_user_id = await lock_installations(session, user_ids=user_ids)
        allowed = [item for item in notifications if (item.user_id, item.kind) not in muted_kinds]
        rows = []
        for notification in allowed:
            content, user_id = build_content(notification), notification.user_id
            publish_event(session, user_ids=[user_id], event_type=NOTIFICATION_EVENT, data=content)
            rows += [
                {**dict(content), "installation_token": token}
                for token in tokens_by_user_id[user_id]
            ]
        if rows:
            await session.execute(insert(PendingNotification), rows)
        return [notification.id for notification in allowed]

    async def cancel(self, session: AsyncSession, *, notification_id: UUID) -> None:
        await session.execute(
            delete(PendingNotification).where(PendingNotification.id == notification_id)
        )


async def lock_installations(
    session: AsyncSession, *, user_ids: Collection[UUID]
) -> defaultdict[UUID, list[UUID]]:
    """The shared lock keeps a concurrent sign-out from failing the insert's foreign key."""
    rows = await session.execute(
        select(PushInstallation.user_id, PushInstallation.token)
        .where(PushInstallation.user_id.in_(user_ids))
        .with_for_update(read=True)
    )
    tokens_by_user_id = defaultdict(list)
    for user_id, token in rows:
        tokens_by_user_id[user_id].append(token)
    return tokens_by_user_id


def build_content(notification: NewNotification) -> NotificationResponse:
    return NotificationResponse(
        id=notification.id,
        kind=notification.kind,
        title=truncate_text(notification.title, MAX_TITLE_LENGTH),
        body=truncate_text(notification.body, MAX_BODY_LENGTH),
        route=notification.route,
    )


def truncate_text(text: str, max_length: int) -> str:
    return text if len(text) <= max_length else text[: max_length - 1] + "…"
