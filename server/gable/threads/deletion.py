from sqlalchemy import or_, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import selectinload

from gable.push.gateway import PushGateway
from gable.threads.models import Thread
from gable.threads.notifications import cancel_notification
from gable.threads.service import publish_thread_update
from gable.users.models import User


async def leave_threads(session: AsyncSession, *, push_gateway: PushGateway, user: User) -> None:
    """Prepare the threads of `user` for the deletion of that row, which removes their messages.

    The row locks make the later of two concurrent purges see that it leaves a thread empty.
    """
    threads = await session.scalars(
        select(Thread)
        .where(or_(Thread.buyer_id == user.id, Thread.professional_id == user.id))
        .options(selectinload(Thread.participants))
        .order_by(Thread.id)
        .with_for_update()
    )
    for thread in threads:
        if thread.user_ids == [user.id]:
            await session.delete(thread)
            continue
        for participant in thread.participants:
            # A notification quotes its sender's name and text.
            await cancel_notification(session, push_gateway=push_gateway, participant=participant)
        publish_thread_update(session, thread)
    await session.flush()
