from sqlalchemy.ext.asyncio import AsyncSession

from dev.logins import PRIYA, TOM, get_login_user
from gable.context import AppContext
from gable.partner.codes import get_or_create_code
from gable.partner.service import link_partners


async def load_samples(context: AppContext, session: AsyncSession) -> None:
    priya = await get_login_user(session, PRIYA)
    tom = await get_login_user(session, TOM)
    link_code = await get_or_create_code(session, user=priya)
    await link_partners(session, storage=context.storage, user=tom, code=link_code.code)
