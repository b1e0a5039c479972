from sqlalchemy.ext.asyncio import AsyncSession

from dev.listings.generator import generate_sample_feed
from dev.listings.loading import load_listings
from gable.clock import get_current_time
from gable.context import AppContext


async def load_samples(context: AppContext, session: AsyncSession) -> None:
    await load_listings(session, generate_sample_feed(get_current_time()))
