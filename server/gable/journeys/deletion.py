from sqlalchemy import delete, exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from gable.files.service import release_files
from gable.homes.models import JourneyProperty, Photo
from gable.journeys.locking import lock_journey
from gable.properties.models import Property
from gable.storage import FileStorage
from gable.users.models import User


async def delete_journey(session: AsyncSession, *, storage: FileStorage, user: User) -> None:
    """Delete an unlinked buyer's journey, its photo files and the manual properties only it has."""
    locked = await lock_journey(session, user=user)
    if len(locked.owners) > 1:
        raise ValueError(f"journey_id={locked.id} has two owners: unlink them first")
    storage_paths = await session.scalars(
        select(Photo.storage_path).where(Photo.journey_id == locked.id)
    )
    await release_files(session, storage=storage, storage_paths=filter(None, storage_paths))

    # The locks make the later of two concurrent deletions see that it held the last reference.
    manual_property_ids = await session.scalars(
        select(Property.id)
        .join(JourneyProperty)
        .where(JourneyProperty.journey_id == locked.id, Property.source == "manual")
        .with_for_update()
    )
    user.journey_id = None
    await session.flush()
    await session.delete(locked.journey)
    await session.flush()
    is_referenced = exists().where(JourneyProperty.property_id == Property.id)
    await session.execute(
        delete(Property).where(Property.id.in_(manual_property_ids.all()), ~is_referenced)
    )
