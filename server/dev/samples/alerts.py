from sqlalchemy.ext.asyncio import AsyncSession

from dev.logins import PRIYA, get_login_user
from gable.alerts.models import AlertMatch
from gable.alerts.schemas import AlertInput
from gable.alerts.service import create_alert
from gable.clock import get_current_time
from gable.context import AppContext
from gable.properties.importing.rows import create_listing_id

ALERTS = (
    {"area": "Cheadle, Stockport", "minBeds": 3, "maxPrice": "337500"},
    {"area": "Marple, Stockport", "minBeds": 2, "maxPrice": "325000"},
    {"area": "Reddish, Stockport", "type": "flat", "maxPrice": "250000", "active": False},
)
MATCHED_EXTERNAL_IDS = ("sample-linden-avenue", "sample-orchard-close")


async def load_samples(context: AppContext, session: AsyncSession) -> None:
    user, now = await get_login_user(session, PRIYA), get_current_time()
    for fields in ALERTS:
        await create_alert(session, user=user, body=AlertInput.model_validate(fields))
    session.add_all(
        AlertMatch(user_id=user.id, property_id=create_listing_id(external_id), matched_at=now)
        for external_id in MATCHED_EXTERNAL_IDS
    )
