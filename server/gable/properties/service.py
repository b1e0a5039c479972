from uuid import UUID

from sqlalchemy import exists, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from gable.errors import NotFoundError
from gable.homes.models import JourneyProperty
from gable.properties.models import Property
from gable.users.models import User


async def get_property(session: AsyncSession, *, user: User, property_id: UUID) -> Property:
    """A manual property is visible only to the journeys that hold it."""
    is_in_journey = exists().where(
        JourneyProperty.property_id == Property.id, JourneyProperty.journey_id == user.journey_id
    )
    found = await session.scalar(
        select(Property).where(
            Property.id == property_id, or_(Property.source == "feed", is_in_journey)
        )
    )
    if found is None:
        raise NotFoundError("We couldn't find that home.")
    return found
