from datetime import datetime, timedelta

from sqlalchemy import select, true

from gable.alerts.delivery import deliver_matches
from gable.alerts.matches import run_alerts
from gable.alerts.models import Alert
from gable.clock import get_current_time
from gable.context import AppContext

RUN_INTERVAL = timedelta(hours=6)
ALERT_BATCH_SIZE = 500


async def run_alert_batch(context: AppContext, *, last_run_before: datetime) -> int:
    async with context.begin_transaction() as session:
        result = await session.scalars(
            select(Alert)
            .where(Alert.active == true(), Alert.last_run_at < last_run_before)
            .limit(ALERT_BATCH_SIZE)
            .with_for_update(skip_locked=True)
        )
        if alerts := list(result):
            await run_alerts(session, alerts)
        return len(alerts)


async def run_due_alerts(context: AppContext, *, interval: timedelta = RUN_INTERVAL) -> int:
    """Returns the number of alerts run. Matches commit before any delivery is attempted."""
    last_run_before = get_current_time() - interval
    alert_count = 0
    while batch_size := await run_alert_batch(context, last_run_before=last_run_before):
        alert_count += batch_size
    await deliver_matches(context)
    return alert_count
