from collections.abc import Iterable

from sqlalchemy.ext.asyncio import AsyncSession

from dev.listings.generator import JsonObject
from gable.properties.importing.encoding import encode_row
from gable.properties.importing.rows import ListingRow
from gable.properties.importing.writer import import_listings


async def load_listings(session: AsyncSession, listings: Iterable[JsonObject]) -> None:
    await import_listings(session, map(encode_row, map(ListingRow.model_validate, listings)))
