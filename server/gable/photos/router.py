from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Form, UploadFile
from fastapi.responses import StreamingResponse

from gable.auth.dependencies import CurrentBuyer, CurrentUser
from gable.body_limits import UploadRoute
from gable.dependencies import Context, Session
from gable.homes.schemas import PhotoRecord
from gable.photos import service
from gable.photos.jpeg import MAX_FILE_BYTES, MEDIA_TYPE, validate_jpeg

# A photo never changes, but only the requester's own phone may keep a copy.
DOWNLOAD_HEADERS = {
    "Cache-Control": "private, max-age=31536000, immutable",
    "Vary": "Authorization",
    "X-Content-Type-Options": "nosniff",
}


class PhotoUploadRoute(UploadRoute):
    max_file_bytes = MAX_FILE_BYTES


router = APIRouter(prefix="/photos", tags=["photos"], route_class=PhotoUploadRoute)


@router.post("", status_code=201)
async def upload_photo(
    context: Context,
    session: Session,
    user: CurrentBuyer,
    photo_id: Annotated[UUID, Form(alias="id")],
    property_id: Annotated[UUID, Form(alias="propertyId")],
    file: UploadFile,
) -> PhotoRecord:
    """Add a JPEG to a saved home. The phone makes `id`, so a repeated upload has no effect."""
    await validate_jpeg(file)
    photo = await service.add_photo(
        session,
        storage=context.storage,
        user=user,
        photo_id=photo_id,
        property_id=property_id,
        source=file.file,
    )
    return PhotoRecord.model_validate(photo)


@router.get(
    "/{photo_id}",
    response_class=StreamingResponse,
    responses={200: {"content": {MEDIA_TYPE: {}}}},
)
async def download_photo(
    context: Context, session: Session, user: CurrentUser, photo_id: UUID
) -> StreamingResponse:
    storage_path = await service.get_storage_path(session, user=user, photo_id=photo_id)
    chunks = await context.storage.open(storage_path)
    return StreamingResponse(chunks, media_type=MEDIA_TYPE, headers=DOWNLOAD_HEADERS)
