"""Hands recorded matches to the push gateway."""

import logging
from collections.abc import Sequence
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from gable.alerts.messages import create_match_notification, create_summary_notification
from gable.alerts.models import AlertMatch
from gable.clock import get_current_time
from gable.context import AppContext
from gable.events.publishing import publish_event
from gable.properties.models import Property
from gable.push.gateway import NewNotification
from gable.users.models import User

logger = logging.getLogger(__name__)

MATCHES_UPDATED_EVENT = "alerts.matched"
USER_BATCH_SIZE = 200
# More matches than this for one user are sent as one summary.
MAX_SEPARATE_NOTIFICATION_COUNT = 10
RETRY_DELAY = timedelta(minutes=10)


async def claim_recipients(session: AsyncSession, *, now: datetime) -> list[UUID]:
    """The lock on a user also blocks new matches for them, through the foreign key."""
    due_user_ids = await session.scalars(
        select(AlertMatch.user_id)
        .where(AlertMatch.notify_at <= now)
        .distinct()
        .limit(USER_BATCH_SIZE)
    )
    claimed = select(User.id).where(User.id.in_(list(due_user_ids)))
    return list(await session.scalars(claimed.with_for_update(skip_locked=True)))


async def create_notifications(
    session: AsyncSession, user_ids: Sequence[UUID], *, now: datetime
) -> list[NewNotification]:
    due = select(AlertMatch.user_id).where(
        AlertMatch.user_id.in_(user_ids), AlertMatch.notify_at <= now
    )
    counts = await session.execute(
        due.add_columns(func.count())
        .group_by(AlertMatch.user_id)
        .having(func.count() > MAX_SEPARATE_NOTIFICATION_COUNT)
    )
    summaries = [create_summary_notification(user_id, count) for user_id, count in counts]
    matches = await session.execute(
        due.add_columns(Property)
        .join(Property)
        .where(AlertMatch.user_id.not_in([summary.user_id for summary in summaries]))
    )
    return summaries + [create_match_notification(user_id, listing) for user_id, listing in matches]


async def deliver_batch(context: AppContext) -> int:
    """Returns the number of users claimed. The gateway shares the transaction: no repeat sends."""
    now, retry_at = get_current_time(), None
    async with context.begin_transaction() as session:
        user_ids = await claim_recipients(session, now=now)
        if not user_ids:
            return 0
        notifications = await create_notifications(session, user_ids, now=now)
        try:
            async with session.begin_nested():
                await context.push_gateway.send_many(session, notifications=notifications)
        except Exception:
            logger.exception("Alert delivery failed: notification_count=%d", len(notifications))
            retry_at = now + RETRY_DELAY
        await session.execute(
            update(AlertMatch)
            .where(AlertMatch.user_id.in_(user_ids), AlertMatch.notify_at <= now)
            .values(notify_at=retry_at)
            .execution_options(synchronize_session=False)
        )
        publish_event(session, user_ids=user_ids, event_type=MATCHES_UPDATED_EVENT)
    return len(user_ids)


async def deliver_matches(context: AppContext) -> None:
    while await deliver_batch(context):
        pass
