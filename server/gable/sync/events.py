"""Socket events that tell a phone to call `POST /sync`."""

from collections.abc import Collection

from sqlalchemy.ext.asyncio import AsyncSession

from gable.events.publishing import publish_event
from gable.journeys.locking import LockedJourney
from gable.sync.entities import RATING, Entity
from gable.users.models import User

JOURNEY_UPDATED_EVENT = "journey.updated"
RATING_CHANGED_EVENT = "rating.changed"


def publish_changes(
    session: AsyncSession, entities: Collection[Entity], *, user: User, journey: LockedJourney
) -> None:
    """A partner is not told of edits to private records."""
    if RATING in entities:
        publish_event(session, user_ids=journey.owner_ids, event_type=RATING_CHANGED_EVENT)
    if other_entities := set(entities) - {RATING}:
        is_private = all(entity.is_private for entity in other_entities)
        user_ids = [user.id] if is_private else journey.owner_ids
        publish_event(session, user_ids=user_ids, event_type=JOURNEY_UPDATED_EVENT)
