"""Fixed-window rate limits. The counters are in MySQL, so they hold across processes."""

from dataclasses import dataclass
from datetime import timedelta
from hashlib import sha256

from sqlalchemy import case, select
from sqlalchemy.dialects.mysql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from gable.clock import get_current_time
from gable.config import Settings
from gable.errors import RateLimitedError
from gable.rate_limits.models import RateLimitCounter


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_attempt_count: int
    window: timedelta
    message: str


def create_address_limit(name: str, settings: Settings) -> RateLimit:
    return RateLimit(
        name=f"{name}_per_address",
        max_attempt_count=settings.hourly_requests_per_address,
        window=timedelta(hours=1),
        message="Too many tries from this network. Try again in an hour.",
    )


async def enforce_rate_limit(session: AsyncSession, *, limit: RateLimit, subject: object) -> None:
    """Count one attempt by `subject`, and raise `RateLimitedError` past the limit.

    This commits `session`, so that the attempt counts even if the request then fails. Call it
    before any write or lock.
    """
    key_hash = sha256(f"{limit.name}:{subject}".encode()).hexdigest()
    now = get_current_time()
    has_expired = RateLimitCounter.expires_at <= now
    statement = insert(RateLimitCounter).values(
        key_hash=key_hash, attempt_count=1, expires_at=now + limit.window
    )
    # MySQL assigns left to right, so `expires_at` must change last.
    next_count = case((has_expired, 1), else_=RateLimitCounter.attempt_count + 1)
    next_expiry = case(
        (has_expired, statement.inserted.expires_at), else_=RateLimitCounter.expires_at
    )
    await session.execute(
        statement.on_duplicate_key_update(
            [("attempt_count", next_count), ("expires_at", next_expiry)]
        )
    )
    counts = await session.scalars(
        select(RateLimitCounter.attempt_count).where(RateLimitCounter.key_hash == key_hash)
    )
    attempt_count = counts.one()
    await session.commit()
    if attempt_count > limit.max_attempt_count:
        raise RateLimitedError(limit.message)
