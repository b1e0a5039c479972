from dataclasses import dataclass
from datetime import timedelta

from sqlalchemy.ext.asyncio import AsyncSession

from dev.logins import PRIYA, TOM, get_login_user
from gable.clock import get_current_time
from gable.context import AppContext
from gable.properties.importing.rows import create_listing_id
from gable.sync.service import write_record


@dataclass(frozen=True)
class SampleHome:
    external_id: str
    status: str
    priya_rating: int
    tom_rating: int | None
    notes: str | None = None


# Newest first, as Saved lists them.
SAMPLE_HOMES = (
    SampleHome(
        "sample-alder-road",
        "viewed",
        priya_rating=5,
        tom_rating=4,
        notes="Lovely light in the front room. Ask about the boiler and the damp patch.",
    ),
    SampleHome(
        "sample-linden-avenue",
        "viewing_booked",
        priya_rating=4,
        tom_rating=5,
        notes="Big garden. Check the traffic at school time.",
    ),
    SampleHome("sample-weavers-mill", "interested", priya_rating=3, tom_rating=None),
    SampleHome("sample-orchard-close", "interested", priya_rating=3, tom_rating=3),
)


async def load_samples(context: AppContext, session: AsyncSession) -> None:
    priya = await get_login_user(session, PRIYA)
    tom = await get_login_user(session, TOM)
    for index, home in enumerate(SAMPLE_HOMES):
        property_id = create_listing_id(home.external_id)
        saved_at = get_current_time() - timedelta(days=index + 1)
        fields = {"status": home.status, "notes": home.notes, "savedAt": saved_at.isoformat()}
        await write_record(session, user=priya, entity="savedHome", key=property_id, fields=fields)
        for user, value in ((priya, home.priya_rating), (tom, home.tom_rating)):
            key = f"{property_id}:{user.id}"
            await write_record(
                session, user=user, entity="rating", key=key, fields={"value": value}
            )
