from datetime import timedelta

from fastapi import APIRouter
from fastapi.responses import StreamingResponse

from gable.account.archive import stream_archive
from gable.account.deletion import cancel_deletion, request_deletion
from gable.account.export import build_export
from gable.auth.dependencies import CurrentUser
from gable.dependencies import Context, Session
from gable.rate_limits.service import RateLimit, enforce_rate_limit
from gable.users.schemas import UserResponse

router = APIRouter(tags=["account"])

ZIP_MEDIA_TYPE = "application/zip"
EXPORT_LIMIT = RateLimit(
    name="export",
    max_attempt_count=10,
    window=timedelta(hours=1),
    message="You've exported your data several times. Try again in an hour.",
)
DELETION_REQUEST_LIMIT = RateLimit(
    name="deletion_request",
    max_attempt_count=10,
    window=timedelta(hours=1),
    message="Too many tries. Try again in an hour.",
)


@router.get(
    "/me/export",
    response_class=StreamingResponse,
    responses={200: {"content": {ZIP_MEDIA_TYPE: {}}}},
)
async def export_account(
    user: CurrentUser, context: Context, session: Session
) -> StreamingResponse:
    """The records are read first, so the download holds no database connection."""
    await enforce_rate_limit(session, limit=EXPORT_LIMIT, subject=user.id)
    export = await build_export(session, user=user)
    return StreamingResponse(
        stream_archive(export, storage=context.storage),
        media_type=ZIP_MEDIA_TYPE,
        headers={"Content-Disposition": 'attachment; filename="gable-export.zip"'},
    )


@router.put("/me/deletion")
async def request_account_deletion(
    user: CurrentUser, context: Context, session: Session
) -> UserResponse:
    await enforce_rate_limit(session, limit=DELETION_REQUEST_LIMIT, subject=user.id)
    await request_deletion(session, mailer=context.mailer, user=user)
    return UserResponse.model_validate(user)


@router.delete("/me/deletion")
async def cancel_account_deletion(user: CurrentUser, session: Session) -> UserResponse:
    await cancel_deletion(session, user=user)
    return UserResponse.model_validate(user)
