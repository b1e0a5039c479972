from sqlalchemy.ext.asyncio import AsyncSession

from dev.logins import LOGINS, create_onboarded_user
from gable.context import AppContext


async def load_samples(context: AppContext, session: AsyncSession) -> None:
    for login in LOGINS:
        await create_onboarded_user(session, email=login.email, profile=login.profile)
