"""A cursor is `journeyId:revision`. A row id or a timestamp would miss out-of-order commits."""

import re
from uuid import UUID

from sqlalchemy import update

from gable.clock import get_current_time
from gable.context import AppContext
from gable.journeys.models import Journey
from gable.sync.edits import convert_to_epoch_ms


def format_cursor(journey: Journey) -> str:
    return f"{journey.id}:{journey.revision}"


def read_cursor_revision(cursor: str | None, journey_id: UUID | None) -> int | None:
    match = re.fullmatch(f"{journey_id}:([0-9]+)", cursor or "")
    return int(match[1]) if match else None


def parse_cursor(cursor: str | None, journey: Journey) -> int | None:
    """Return the cursor's revision, or None when the phone needs a snapshot."""
    revision = read_cursor_revision(cursor, journey.id)
    if revision is not None and journey.min_cursor_revision <= revision <= journey.revision:
        return revision
    return None


async def invalidate_cursors(context: AppContext) -> None:
    """A restored journey would issue revisions again that phones hold for other content.

    The time in milliseconds exceeds every revision issued so far, also since an earlier call.
    """
    revision = convert_to_epoch_ms(get_current_time())
    async with context.begin_transaction() as session:
        await session.execute(
            update(Journey).values(revision=revision, min_cursor_revision=revision)
        )
