from typing import Literal, Protocol
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

NotificationKind = Literal["alert", "message"]


class PushGateway(Protocol):
    """Each method takes part in the caller's transaction."""

    async def register(self, session: AsyncSession, *, user_id: UUID, token: str) -> None:
        """Store an installation's token."""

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

    async def cancel(self, session: AsyncSession, *, notification_id: UUID) -> None:
        """Withdraw a notification that has not been collected."""
