from collections.abc import Sequence
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from gable.push.gateway import NewNotification, PushGateway
from gable.push.stored_gateway import StoredPushGateway


class FakePushGateway(PushGateway):
    """Records calls in memory."""

    def __init__(self) -> None:
        self.user_ids_by_token: dict[UUID, UUID] = {}
        self.sent: list[NewNotification] = []
        self.cancelled_ids: list[UUID] = []

    async def register(
        self, session: AsyncSession, *, user_id: UUID, auth_session_id: UUID, token: UUID
    ) -> None:
        self.user_ids_by_token[token] = user_id

    async def send_many(
        self, session: AsyncSession, *, notifications: Sequence[NewNotification]
    ) -> list[UUID]:
        self.sent += notifications
        return [notification.id for notification in notifications]

    async def cancel(self, session: AsyncSession, *, notification_id: UUID) -> None:
        self.cancelled_ids.append(notification_id)


def create_dev_push_gateway() -> PushGateway:
    """The production gateway needs no vendor, so the dev server delivers to the app for real."""
    return StoredPushGateway()
