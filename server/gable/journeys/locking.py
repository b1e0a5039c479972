"""A journey is guarded by its owners' user rows, which are always locked in id order."""

from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import select, union
from sqlalchemy.ext.asyncio import AsyncSession

from gable.errors import UnauthorizedError
from gable.journeys.models import Journey
from gable.users.models import User


@dataclass(frozen=True)
class LockedJourney:
    journey: Journey
    owners: list[User]

    @property
    def id(self) -> UUID:
        return self.journey.id

    @property
    def owner_ids(self) -> list[UUID]:
        return [owner.id for owner in self.owners]


async def find_journey_ids(
    session: AsyncSession, user_ids: Sequence[UUID]
) -> dict[UUID, UUID | None]:
    """Map each of `user_ids`, and each of their partners, to a journey id."""
    journey_ids = select(User.journey_id).where(User.id.in_(user_ids))
    statement = union(
        select(User.id, User.journey_id).where(User.id.in_(user_ids)),
        select(User.id, User.journey_id).where(User.journey_id.in_(journey_ids)),
    )
    return {row.id: row.journey_id for row in await session.execute(statement)}


async def lock_users(session: AsyncSession, *, user_ids: Sequence[UUID]) -> list[User]:
    """Lock and refresh `user_ids` and their partners, until the transaction ends.

    Take this lock before any write. When a link or unlink commits during the wait, the locks are
    released by committing and taken again: adding a lock out of id order could deadlock.
    """
    while True:
        journey_ids = await find_journey_ids(session, user_ids)
        result = await session.scalars(
            select(User)
            .where(User.id.in_(journey_ids))
            .order_by(User.id)
            .with_for_update()
            .execution_options(populate_existing=True)
        )
        users = list(result)
        if {user.id: user.journey_id for user in users} == journey_ids:
            return users
        await session.commit()


async def get_locked_journey(
    session: AsyncSession, *, user: User, locked_users: Sequence[User]
) -> LockedJourney:
    if user not in locked_users:
        # The account was purged while this request waited for the lock.
        raise UnauthorizedError
    journey = await session.get_one(Journey, user.journey_id, populate_existing=True)
    return LockedJourney(
        journey, [owner for owner in locked_users if owner.journey_id == journey.id]
    )


async def lock_journey(session: AsyncSession, *, user: User) -> LockedJourney:
    """`user` is a buyer attached to `session`. Its `journey_id` is stable once this returns."""
    locked_users = await lock_users(session, user_ids=[user.id])
    return await get_locked_journey(session, user=user, locked_users=locked_users)
