from sqlalchemy import select, true, tuple_, update

from gable.context import AppContext
from gable.homes.models import Photo

BATCH_SIZE = 500


async def remove_deleted_photo_files(context: AppContext) -> None:
    """Files go before their paths, so a run that fails midway is completed by the next one."""
    async with context.begin_transaction() as session:
        result = await session.execute(
            select(Photo.journey_id, Photo.id, Photo.storage_path)
            .where(Photo.is_deleted == true(), Photo.storage_path.is_not(None))
            .limit(BATCH_SIZE)
            .with_for_update(skip_locked=True)
        )
        photos = result.all()
        if not photos:
            return
        for photo in photos:
            await context.storage.delete(photo.storage_path)
        primary_keys = [(photo.journey_id, photo.id) for photo in photos]
        await session.execute(
            update(Photo)
            .where(tuple_(Photo.journey_id, Photo.id).in_(primary_keys))
            .values(storage_path=None)
        )
