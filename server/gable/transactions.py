"""Side effects that depend on a transaction's outcome. `AppContext.begin_transaction` runs them."""

import logging
from collections.abc import Awaitable, Callable

from sqlalchemy.ext.asyncio import AsyncSession

logger = logging.getLogger(__name__)

Callback = Callable[[], Awaitable[object]]

AFTER_COMMIT = "after_commit"
AFTER_ROLLBACK = "after_rollback"


def run_after_commit(session: AsyncSession, callback: Callback) -> None:
    session.info.setdefault(AFTER_COMMIT, []).append(callback)


def run_after_rollback(session: AsyncSession, callback: Callback) -> None:
    session.info.setdefault(AFTER_ROLLBACK, []).append(callback)


async def run_callbacks(session: AsyncSession, outcome: str) -> None:
    """The outcome is final by now, so a failing callback is logged and does not propagate."""
    for callback in session.info.pop(outcome, []):
        try:
            await callback()
        except Exception:
            logger.exception("%s callback failed", outcome)
