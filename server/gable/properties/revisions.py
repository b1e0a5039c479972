"""The feed revision, which tells an alert which imports it has not yet read."""

from sqlalchemy import select
from sqlalchemy.dialects.mysql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from gable.properties.models import FeedState

FEED_STATE_ID = 1


async def get_feed_revision(session: AsyncSession) -> int:
    """Does not wait for a running import, whose revision is invisible until it commits."""
    return await session.scalar(select(FeedState.revision)) or 0


async def increment_feed_revision(session: AsyncSession) -> int:
    """Blocks other imports until `session` commits."""
    await session.execute(
        insert(FeedState)
        .values(id=FEED_STATE_ID, revision=1)
        .on_duplicate_key_update(revision=FeedState.revision + 1)
    )
    return await get_feed_revision(session)
