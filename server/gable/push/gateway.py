from collections.abc import Sequence
from dataclasses import dataclass, field
from typing import Literal, Protocol
from uuid import UUID, uuid4

from sqlalchemy.ext.asyncio import AsyncSession

NotificationKind = Literal["alert", "message"]


@dataclass(frozen=True)
class NewNotification:
    """`route` is the path in the app that the notification opens."""

    user_id: UUID
    kind: NotificationKind
    title: str
    body: str
    route: str
    id: UUID = field(default_factory=uuid4, compare=False)


class PushGateway(Protocol):
    """Each method takes part in the caller's transaction."""

    async def register(
        self, session: AsyncSession, *, user_id: UUID, auth_session_id: UUID, token: UUID
    ) -> None:
        """Store an installation's token, until `auth_session_id` signs out or expires."""

    async def send_many(
        self, session: AsyncSession, *, notifications: Sequence[NewNotification]
    ) -> list[UUID]:
        """Return the ids of the notifications whose kind their user has not turned off."""

    async def cancel(self, session: AsyncSession, *, notification_id: UUID) -> None:
        """Withdraw a notification that has not been collected."""

    async def send(
        self,
        session: AsyncSession,
        *,
        user_id: UUID,
        kind: NotificationKind,
        title: str,
        body: str,
        route: str,
    ) -> UUID | None:
        """Return the notification's id, or None when the user has turned `kind` off."""
        notification = NewNotification(user_id, kind, title, body, route)
        sent_ids = await self.send_many(session, notifications=[notification])
        return sent_ids[0] if sent_ids else None
