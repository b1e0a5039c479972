from collections.abc import Mapping
from typing import Any

from sqlalchemy.ext.asyncio import AsyncSession

from gable.journeys.models import STAGE_COUNT, Journey
from gable.sync.edits import create_edit
from gable.sync.service import write_edits, write_record
from gable.users.models import User

# The columns of `JourneyState` that are copied from a `User`.
JOURNEY_PROFILE_COLUMNS = ("region", "buyer_type", "first_purchase")


async def create_journey(session: AsyncSession, *, owner: User) -> None:
    journey = Journey(revision=0)
    session.add(journey)
    await session.flush()
    owner.journey_id = journey.id
    await session.flush()
    # Edit time 0 makes these initial values lose to any edit, whatever the device's clock says.
    edits = [create_edit("journey", "current", {"currentStage": 1}, edited_at_ms=0)]
    edits += [
        create_edit("stage", str(stage_index), {"status": "not_started"}, edited_at_ms=0)
        for stage_index in range(1, STAGE_COUNT + 1)
    ]
    await write_edits(session, user=owner, edits=edits)


async def update_journey_profile(
    session: AsyncSession, *, user: User, values: Mapping[str, Any]
) -> None:
    """Also notifies both owners when `values` is empty, since sync carries their names."""
    await write_record(session, user=user, entity="journey", key="current", server_values=values)
