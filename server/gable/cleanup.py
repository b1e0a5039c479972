"""Deletes short-lived rows after they expire."""

from datetime import timedelta

from sqlalchemy import delete

from gable.auth.models import AuthSession, SignInCode
from gable.clock import get_current_time
from gable.context import AppContext
from gable.partner.models import LinkCode
from gable.rate_limits.models import RateLimitCounter
from gable.social.models import UsedNonce
from gable.sync.models import AppliedMutation

MAX_DELETED_ROW_COUNT = 10_000
RETENTION_AFTER_EXPIRY = (
    (SignInCode, timedelta()),
    (AuthSession, timedelta()),
    (RateLimitCounter, timedelta()),
    (AppliedMutation, timedelta()),
    (UsedNonce, timedelta()),
    (LinkCode, timedelta(days=30)),
)


async def delete_expired_rows(context: AppContext) -> None:
    """Idempotent, so processes may run it concurrently without claiming rows."""
    for model, retention in RETENTION_AFTER_EXPIRY:
        statement = delete(model).where(model.expires_at < get_current_time() - retention)
        async with context.begin_transaction() as session:
            await session.execute(statement.with_dialect_options(mysql_limit=MAX_DELETED_ROW_COUNT))
