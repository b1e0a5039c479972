"""Link codes. A code changes only while its owner's user row is locked."""

import secrets
from collections.abc import Collection
from datetime import timedelta
from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession

from gable.clock import get_current_time
from gable.journeys.locking import lock_journey
from gable.partner.errors import AlreadyLinkedError, UnknownCodeError
from gable.partner.models import LINK_CODE_LENGTH, LinkCode
from gable.users.models import User

# Without 0, O, 1, I and L, which look alike.
CODE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ"
CODE_LIFETIME = timedelta(hours=24)
MIN_REMAINING_LIFETIME = timedelta(hours=1)


async def generate_unused_code(session: AsyncSession) -> str:
    while True:
        code = "".join(secrets.choice(CODE_ALPHABET) for _ in range(LINK_CODE_LENGTH))
        if await session.get(LinkCode, code) is None:
            return code


async def get_or_create_code(session: AsyncSession, *, user: User) -> LinkCode:
    """Asking again returns the same code, so one that was already sent keeps working."""
    journey = await lock_journey(session, user=user)
    if len(journey.owners) > 1:
        raise AlreadyLinkedError
    now = get_current_time()
    link_code = await session.scalar(
        select(LinkCode).where(
            LinkCode.user_id == user.id, LinkCode.expires_at > now + MIN_REMAINING_LIFETIME
        )
    )
    if link_code is None:
        code = await generate_unused_code(session)
        link_code = LinkCode(code=code, user_id=user.id, expires_at=now + CODE_LIFETIME)
        session.add(link_code)
        await session.flush()
    return link_code


async def load_code(session: AsyncSession, code: str) -> LinkCode:
    link_code = await session.get(LinkCode, code, populate_existing=True)
    if link_code is None:
        raise UnknownCodeError
    return link_code


async def cancel_codes(session: AsyncSession, *, user_ids: Collection[UUID]) -> None:
    now = get_current_time()
    await session.execute(
        update(LinkCode)
        .where(LinkCode.user_id.in_(user_ids), LinkCode.expires_at > now)
        .values(expires_at=now)
    )
