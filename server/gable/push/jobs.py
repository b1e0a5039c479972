from datetime import timedelta

from sqlalchemy import delete

from gable.cleanup import MAX_DELETED_ROW_COUNT
from gable.clock import get_current_time
from gable.context import AppContext
from gable.push.models import PendingNotification

RETENTION = timedelta(days=7)


async def delete_old_notifications(context: AppContext) -> None:
    """Idempotent, so processes may run it concurrently without claiming rows."""
    statement = delete(PendingNotification).where(
        PendingNotification.created_at < get_current_time() - RETENTION
    )
    async with context.begin_transaction() as session:
        await session.execute(statement.with_dialect_options(mysql_limit=MAX_DELETED_ROW_COUNT))
