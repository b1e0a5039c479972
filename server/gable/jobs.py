"""Jobs that every server process starts once a minute.

A job claims its due work with `SELECT … FOR UPDATE SKIP LOCKED`, so that restarts and extra
processes neither skip nor repeat it.
"""

from collections.abc import Awaitable, Callable, Sequence
from datetime import UTC

from apscheduler.schedulers.asyncio import AsyncIOScheduler

from gable.account.jobs import purge_due_accounts
from gable.alerts.jobs import run_due_alerts
from gable.cleanup import delete_expired_rows
from gable.context import AppContext
from gable.files.jobs import resolve_pending_files
from gable.photos.jobs import remove_deleted_photo_files
from gable.push.jobs import delete_old_notifications

Job = Callable[[AppContext], Awaitable[object]]

JOBS: Sequence[Job] = (
    delete_expired_rows,
    delete_old_notifications,
    purge_due_accounts,
    remove_deleted_photo_files,
    resolve_pending_files,
    run_due_alerts,
)


def create_scheduler(context: AppContext) -> AsyncIOScheduler:
    """A failing job is logged and runs again at the next tick; a running one is not restarted."""
    scheduler = AsyncIOScheduler(timezone=UTC, job_defaults={"misfire_grace_time": None})
    for job in JOBS:
        scheduler.add_job(job, "interval", minutes=1, args=[context])
    return scheduler
