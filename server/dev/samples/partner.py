from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from dev.logins import PRIYA, TOM, get_login_user
from gable.context import AppContext
from gable.homes.models import SavedHome
from gable.partner.codes import get_or_create_code
from gable.partner.service import link_partners
from gable.sync.service import write_record

PARTNER_RATINGS = (5, 3, 4)


async def load_samples(context: AppContext, session: AsyncSession) -> None:
    """Link Tom to Priya. He rates her first three homes, and has yet to rate the rest."""
    priya = await get_login_user(session, PRIYA)
    tom = await get_login_user(session, TOM)
    link_code = await get_or_create_code(session, user=priya)
    await link_partners(session, storage=context.storage, user=tom, code=link_code.code)
    property_ids = await session.scalars(
        select(SavedHome.property_id)
        .where(SavedHome.journey_id == tom.journey_id)
        .order_by(SavedHome.saved_at)
    )
    for property_id, value in zip(property_ids.all(), PARTNER_RATINGS, strict=False):
        key = f"{property_id}:{tom.id}"
        await write_record(session, user=tom, entity="rating", key=key, fields={"value": value})
