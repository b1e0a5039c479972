from sqlalchemy.ext.asyncio import AsyncSession

from gable.context import AppContext


async def load_samples(context: AppContext, session: AsyncSession) -> None:
    pass
