from typing import Any
from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.ext.asyncio import AsyncSession

from gable.alerts.models import Alert
from gable.alerts.schemas import AlertInput
from gable.clock import get_current_time
from gable.errors import LimitExceededError, NotFoundError
from gable.journeys.locking import lock_users
from gable.properties.area_keys import create_area_key
from gable.properties.areas import choose_currency, find_aliases
from gable.properties.filters import validate_price_range
from gable.properties.revisions import get_feed_revision
from gable.users.models import User

MAX_ACTIVE_ALERT_COUNT = 10
MAX_ALERT_COUNT = 50


def select_alerts(user: User) -> Select[Alert]:
    return select(Alert).where(Alert.user_id == user.id)


async def list_alerts(session: AsyncSession, *, user: User) -> list[Alert]:
    return list(await session.scalars(select_alerts(user).order_by(Alert.created_at)))


async def lock_alert(session: AsyncSession, *, user: User, alert_id: UUID) -> Alert:
    alert = await session.scalar(select_alerts(user).where(Alert.id == alert_id).with_for_update())
    if alert is None:
        raise NotFoundError("We couldn't find that alert.")
    return alert


async def lock_and_list_alerts(session: AsyncSession, *, user: User) -> list[Alert]:
    """The user lock serialises limit checks. Like the job, take it after any alert lock."""
    await lock_users(session, user_ids=[user.id])
    return await list_alerts(session, user=user)


def check_active_limit(alerts: list[Alert]) -> None:
    if sum(alert.active for alert in alerts) >= MAX_ACTIVE_ALERT_COUNT:
        raise LimitExceededError(
            f"You can have {MAX_ACTIVE_ALERT_COUNT} active alerts. Pause or delete one first."
        )


async def resolve_values(session: AsyncSession, *, user: User, body: AlertInput) -> dict[str, Any]:
    validate_price_range(body.min_price, body.max_price)
    area_key = create_area_key(body.area)
    currency = body.currency or choose_currency(
        await find_aliases(session, area_key), region=user.region
    )
    return dict(body) | {"area_key": area_key, "currency": currency}


async def restart_alert(session: AsyncSession, alert: Alert) -> None:
    """Listings that are already in the feed never match `alert`."""
    alert.last_feed_revision = await get_feed_revision(session)
    alert.last_run_at = get_current_time()


async def create_alert(session: AsyncSession, *, user: User, body: AlertInput) -> Alert:
    """Returns an identical alert if one exists, so that a retried request is harmless."""
    values = await resolve_values(session, user=user, body=body)
    alerts = await lock_and_list_alerts(session, user=user)
    for alert in alerts:
        if all(getattr(alert, name) == values[name] for name in values.keys() - {"area"}):
            return alert
    if len(alerts) >= MAX_ALERT_COUNT:
        raise LimitExceededError(f"You can keep {MAX_ALERT_COUNT} alerts. Delete one first.")
    if body.active:
        check_active_limit(alerts)
    alert = Alert(user_id=user.id, **values)
    await restart_alert(session, alert)
    session.add(alert)
    await session.flush()
    return alert


async def update_alert(
    session: AsyncSession, *, user: User, alert_id: UUID, body: AlertInput
) -> Alert:
    values = await resolve_values(session, user=user, body=body)
    alert = await lock_alert(session, user=user, alert_id=alert_id)
    if body.active and not alert.active:
        check_active_limit(await lock_and_list_alerts(session, user=user))
        await restart_alert(session, alert)
    for name, value in values.items():
        setattr(alert, name, value)
    await session.flush()
    return alert


async def delete_alert(session: AsyncSession, *, user: User, alert_id: UUID) -> None:
    await session.delete(await lock_alert(session, user=user, alert_id=alert_id))
    await session.flush()
