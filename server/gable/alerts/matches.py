"""Finds the new listings that alerts match, and lists them for their user."""

from collections.abc import Sequence
from datetime import datetime

from sqlalchemy import and_, false, func, literal, select, true, update
from sqlalchemy.dialects.mysql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from gable.alerts.models import Alert, AlertMatch
from gable.alerts.schemas import AlertMatchList
from gable.clock import get_current_time
from gable.database import UtcDateTime
from gable.properties.filters import create_filter_conditions
from gable.properties.models import AreaAlias, Property
from gable.properties.revisions import get_feed_revision
from gable.users.models import User

MAX_LISTED_MATCH_COUNT = 100


async def insert_matches(
    session: AsyncSession, alerts: Sequence[Alert], *, revision: int, now: datetime
) -> None:
    timestamp = literal(now, UtcDateTime)
    conditions = create_filter_conditions(
        currency=Alert.currency,
        area_key=Alert.area_key,
        min_price=Alert.min_price,
        max_price=Alert.max_price,
        min_beds=Alert.min_beds,
        property_type=Alert.type,
    )
    matches = (
        select(Alert.user_id, Property.id, timestamp.label("matched"), timestamp.label("notify"))
        # The aliases change no result: they lead from an alert to its towns' index entries. The
        # plan is fixed because table statistics are stale just after an import.
        .prefix_with("STRAIGHT_JOIN")
        .with_hint(Property, "FORCE INDEX (ix_feed_town_revision)")
        .join(AreaAlias, AreaAlias.alias_key == Alert.area_key)
        .join(Property, and_(Property.town_key == AreaAlias.town_key, *conditions))
        .where(
            Alert.id.in_([alert.id for alert in alerts]),
            Property.feed_revision > Alert.last_feed_revision,
            Property.feed_revision <= revision,
        )
        # Concurrent runs then take their row locks in the same order.
        .order_by(Alert.user_id, Property.id)
    )
    await session.execute(
        insert(AlertMatch)
        .from_select(["user_id", "property_id", "matched_at", "notify_at"], matches)
        .on_duplicate_key_update(is_seen=AlertMatch.is_seen)
    )


async def run_alerts(session: AsyncSession, alerts: Sequence[Alert]) -> None:
    """Match `alerts`, which the caller has locked, against the imports since their last run."""
    revision, now = await get_feed_revision(session), get_current_time()
    await insert_matches(session, alerts, revision=revision, now=now)
    await session.execute(
        update(Alert)
        .where(Alert.id.in_([alert.id for alert in alerts]))
        .values(last_feed_revision=revision, last_run_at=now)
        .execution_options(synchronize_session=False)
    )


async def list_matches(session: AsyncSession, *, user: User) -> AlertMatchList:
    listed_matches = (
        select(AlertMatch, Property)
        .join(Property)
        .where(AlertMatch.user_id == user.id, Property.is_listed == true())
    )
    rows = await session.execute(
        listed_matches.order_by(
            AlertMatch.matched_at.desc(), Property.listed_at.desc(), Property.id
        ).limit(MAX_LISTED_MATCH_COUNT)
    )
    items = [
        {"property": listing, "matched_at": match.matched_at, "is_seen": match.is_seen}
        for match, listing in rows
    ]
    unseen_count = await session.scalar(
        listed_matches.with_only_columns(func.count(), maintain_column_froms=True).where(
            AlertMatch.is_seen == false()
        )
    )
    return AlertMatchList.model_validate({"items": items, "unseen_count": unseen_count})


async def mark_matches_seen(session: AsyncSession, *, user: User) -> None:
    await session.execute(
        update(AlertMatch)
        .where(AlertMatch.user_id == user.id, AlertMatch.is_seen == false())
        .values(is_seen=True)
    )
