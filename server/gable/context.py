"""The collaborators of one process, shared by requests, sockets, jobs and CLI commands."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass

from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession

from gable.ask.engine import AnswerEngine
from gable.config import Settings
from gable.database import create_database_engine
from gable.events.broker import EventBroker, InProcessEventBroker
from gable.events.publishing import EVENT_BROKER
from gable.events.redis_broker import RedisEventBroker
from gable.mail import Mailer
from gable.push.gateway import PushGateway
from gable.storage import DiskFileStorage, FileStorage
from gable.transactions import AFTER_COMMIT, AFTER_ROLLBACK, run_callbacks


@dataclass(kw_only=True)
class AppContext:
    settings: Settings
    engine: AsyncEngine
    storage: FileStorage
    event_broker: EventBroker
    mailer: Mailer
    push_gateway: PushGateway
    answer_engine: AnswerEngine

    @asynccontextmanager
    async def begin_transaction(self) -> AsyncIterator[AsyncSession]:
        """Commit when the block ends, or roll back when it raises."""
        session = AsyncSession(
            self.engine, expire_on_commit=False, info={EVENT_BROKER: self.event_broker}
        )
        async with session:
            try:
                yield session
            except BaseException:
                await run_callbacks(session, AFTER_ROLLBACK)
                raise
            # A commit that raises may still have been applied, so it runs neither kind of callback.
            await session.commit()
        await run_callbacks(session, AFTER_COMMIT)

    async def close(self) -> None:
        await self.event_broker.close()
        await self.engine.dispose()


def create_context(
    settings: Settings, *, mailer: Mailer, push_gateway: PushGateway, answer_engine: AnswerEngine
) -> AppContext:
    redis_url = settings.redis_url
    return AppContext(
        settings=settings,
        engine=create_database_engine(settings.database_url),
        storage=DiskFileStorage(settings.storage_directory),
        event_broker=RedisEventBroker(redis_url) if redis_url else InProcessEventBroker(),
        mailer=mailer,
        push_gateway=push_gateway,
        answer_engine=answer_engine,
    )
