"""A journey is guarded by its owners' user rows, which are always locked in id order."""

from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import bindparam, select, union
from sqlalchemy.ext.asyncio import AsyncSession

from gable.errors import UnauthorizedError
from gable.journeys.models import Journey
from gable.users.models import User

# Every sync runs these statements, and building one costs about as much as running it.
IS_LISTED_USER = User.id.in_(bindparam("user_ids", expanding=True))
SELECT_JOURNEY_IDS = union(
    select(User.id, User.journey_id).where(IS_LISTED_USER),
    select(User.id, User.journey_id).where(
        User.journey_id.in_(select(User.journey_id).where(IS_LISTED_USER))
    ),
)
LOCK_USERS = (
    select(User)
    .where(IS_LISTED_USER)
    .order_by(User.id)
    .with_for_update()
    .execution_options(populate_existing=True)
)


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
    result = await session.execute(SELECT_JOURNEY_IDS, {"user_ids": list(user_ids)})
    return {row.id: row.journey_id for row in result}


async def lock_users(session: AsyncSession, *, user_ids: Sequence[UUID]) -> list[User]:
    """Lock and refresh `user_ids` and their partners, until the transaction ends.

    Take this lock before any write. When a link or unlink commits during the wait, the locks are
    released by committing and taken again: adding a lock out of id order could deadlock.
    """
    while True:
        journey_ids = await find_journey_ids(session, user_ids)
        users = list(await session.scalars(LOCK_USERS, {"user_ids": list(journey_ids)}))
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
