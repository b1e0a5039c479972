from sqlalchemy import select, update

from gable.auth.models import AuthSession
from gable.cleanup import delete_expired_rows
from gable.clock import get_current_time


async def test_deletes_only_expired_rows(buyer, other_buyer, context):
    expire_sessions = update(AuthSession).values(expires_at=get_current_time())
    async with context.begin_transaction() as session:
        await session.execute(expire_sessions.where(AuthSession.user_id == buyer.user.id))

    await delete_expired_rows(context)

    async with context.begin_transaction() as session:
        assert list(await session.scalars(select(AuthSession.user_id))) == [other_buyer.user.id]
