from dataclasses import dataclass
from uuid import UUID, uuid4

from sqlalchemy.ext.asyncio import AsyncSession

from gable.push.gateway import NotificationKind, PushGateway


@dataclass(frozen=True)
class SentNotification:
    id: UUID
    user_id: UUID
    kind: NotificationKind
    title: str
    body: str
    route: str


class FakePushGateway:
    """Records calls in memory."""

    def __init__(self) -> None:
        self.user_ids_by_token: dict[str, UUID] = {}
        self.sent: list[SentNotification] = []
        self.cancelled_ids: list[UUID] = []

    async def register(self, session: AsyncSession, *, user_id: UUID, token: str) -> None:
        self.user_ids_by_token[token] = user_id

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
        self.sent.append(SentNotification(uuid4(), user_id, kind, title, body, route))
        return self.sent[-1].id

    async def cancel(self, session: AsyncSession, *, notification_id: UUID) -> None:
        self.cancelled_ids.append(notification_id)


def create_dev_push_gateway() -> PushGateway:
    return FakePushGateway()
