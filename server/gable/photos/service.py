from typing import IO
from uuid import UUID

from sqlalchemy import Select, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from gable.clock import get_current_time
from gable.errors import LimitExceededError, NotFoundError
from gable.files.service import save_file
from gable.homes.models import Photo, SavedHome
from gable.journeys.locking import lock_journey
from gable.storage import FileStorage
from gable.sync.service import write_record
from gable.users.models import User

MAX_PHOTO_COUNT = 20


def select_live_photos(user: User) -> Select[Photo]:
    """A professional has no journey, and so matches no photo."""
    return select(Photo).where(Photo.journey_id == user.journey_id, Photo.is_deleted.is_not(True))


async def get_storage_path(session: AsyncSession, *, user: User, photo_id: UUID) -> str:
    photo = await session.scalar(select_live_photos(user).where(Photo.id == photo_id))
    if photo is None or photo.storage_path is None:
        raise NotFoundError("That photo is no longer available.")
    return photo.storage_path


async def check_home_accepts_photo(session: AsyncSession, *, user: User, property_id: UUID) -> None:
    """A removed home still accepts its queued photos, because the removal can be undone."""
    if await session.get(SavedHome, (user.journey_id, property_id)) is None:
        raise NotFoundError("Save this home before adding photos to it.")
    home_photos = select_live_photos(user).where(Photo.property_id == property_id)
    photo_count = (await session.scalars(home_photos.with_only_columns(func.count()))).one()
    if photo_count >= MAX_PHOTO_COUNT:
        raise LimitExceededError(
            f"A home can have up to {MAX_PHOTO_COUNT} photos. Delete one to add another."
        )


async def add_photo(
    session: AsyncSession,
    *,
    storage: FileStorage,
    user: User,
    photo_id: UUID,
    property_id: UUID,
    source: IO[bytes],
) -> Photo:
    """Return the stored photo, unchanged, when the journey already has one with `photo_id`."""
    journey = await lock_journey(session, user=user)
    primary_key = (journey.id, photo_id)
    if stored_photo := await session.get(Photo, primary_key):
        return stored_photo
    await check_home_accepts_photo(session, user=user, property_id=property_id)
    storage_path = await save_file(session, storage=storage, source=source)
    server_values = {
        "property_id": property_id,
        "storage_path": storage_path,
        "created_at": get_current_time(),
    }
    await write_record(
        session, user=user, entity="photo", key=photo_id, server_values=server_values
    )
    return await session.get_one(Photo, primary_key)
