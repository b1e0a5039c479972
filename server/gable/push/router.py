from uuid import UUID

from fastapi import APIRouter, status

from gable.auth.dependencies import CurrentAuthSession, CurrentUser
from gable.dependencies import Context, Session
from gable.push.collection import delete_notifications, list_notifications
from gable.push.models import PendingNotification
from gable.push.preferences import load_settings, save_settings
from gable.push.schemas import (
    Acknowledgement,
    NotificationList,
    NotificationSettings,
    NotificationSettingsUpdate,
)

router = APIRouter(tags=["push"])


@router.put("/push/installations/{token}", status_code=status.HTTP_204_NO_CONTENT)
async def register_installation(
    token: UUID, auth_session: CurrentAuthSession, context: Context, session: Session
) -> None:
    await context.push_gateway.register(
        session, user_id=auth_session.user_id, auth_session_id=auth_session.id, token=token
    )


@router.get("/push/installations/{token}/notifications")
async def collect_notifications(
    token: UUID, user: CurrentUser, session: Session
) -> NotificationList:
    """The oldest notifications that this installation has not acknowledged."""
    notifications = await list_notifications(session, user_id=user.id, token=token)
    return NotificationList.model_validate({"items": notifications})


@router.post("/push/installations/{token}/acknowledgements", status_code=status.HTTP_204_NO_CONTENT)
async def acknowledge_notifications(
    token: UUID, body: Acknowledgement, user: CurrentUser, session: Session
) -> None:
    await delete_notifications(
        session,
        PendingNotification.installation_token == token,
        PendingNotification.id.in_(body.ids),
        user_id=user.id,
    )


@router.get("/me/notification-settings")
async def get_notification_settings(user: CurrentUser, session: Session) -> NotificationSettings:
    return await load_settings(session, user_id=user.id)


@router.patch("/me/notification-settings")
async def update_notification_settings(
    changes: NotificationSettingsUpdate, user: CurrentUser, session: Session
) -> NotificationSettings:
    await save_settings(session, user_id=user.id, changes=changes)
    return await load_settings(session, user_id=user.id)
