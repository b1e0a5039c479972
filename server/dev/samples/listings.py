from sqlalchemy.ext.asyncio import AsyncSession

from dev.listings.generator import generate_sample_feed
from gable.clock import get_current_time
from gable.context import AppContext
from gable.properties.importing.rows import ListingRow
from gable.properties.importing.writer import import_listings


async def load_samples(context: AppContext, session: AsyncSession) -> None:
    rows = map(ListingRow.model_validate, generate_sample_feed(get_current_time()))
    await import_listings(session, rows)
