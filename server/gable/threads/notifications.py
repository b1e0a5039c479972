"""A participant has at most one notification per thread: that of the newest unread message."""

from sqlalchemy.ext.asyncio import AsyncSession

from gable.push.gateway import PushGateway
from gable.threads.models import Message, ThreadParticipant
from gable.users.models import User

MAX_PREVIEW_LENGTH = 140


def create_preview(message: Message) -> str:
    """The message on one line: its text, or else the name of its attachment."""
    text = " ".join(message.text.split()) or (message.document.name if message.document else "")
    return text if len(text) <= MAX_PREVIEW_LENGTH else text[: MAX_PREVIEW_LENGTH - 1] + "…"


async def cancel_notification(
    session: AsyncSession, *, push_gateway: PushGateway, participant: ThreadParticipant
) -> None:
    if participant.notification_id:
        await push_gateway.cancel(session, notification_id=participant.notification_id)
        participant.notification_id = None


async def notify_recipient(
    session: AsyncSession,
    *,
    push_gateway: PushGateway,
    sender: User,
    recipient: ThreadParticipant,
    message: Message,
) -> None:
    await cancel_notification(session, push_gateway=push_gateway, participant=recipient)
    recipient.notification_id = await push_gateway.send(
        session,
        user_id=recipient.user_id,
        kind="message",
        title=sender.display_name or "New message",
        body=create_preview(message),
        route=f"/chats/{message.thread_id}",
    )
