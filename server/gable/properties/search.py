"""The listings feed. A result set has one currency, so prices are always comparable."""

from datetime import timedelta
from functools import partial
from typing import Any

from sqlalchemy import Row
from sqlalchemy.ext.asyncio import AsyncSession

from gable.clock import get_current_time
from gable.properties.area_keys import create_area_key
from gable.properties.areas import choose_currency, find_aliases
from gable.properties.cursors import Cursor
from gable.properties.facts import Currency
from gable.properties.filters import validate_price_range
from gable.properties.models import AreaAlias
from gable.properties.priorities import RANK_WEIGHTS
from gable.properties.schemas import FeedQuery, Listing, ListingPage
from gable.properties.search_statements import select_count, select_page
from gable.regions.types import Region

# Counting stops here, so that its cost does not grow with the feed.
MAX_TOTAL_COUNT = 1000
# Bounds the cost of looking for a score that few listings reach. It changes no result.
TOP_SCORE_WINDOW = timedelta(days=7)


def create_filter_parameters(
    query: FeedQuery, *, currency: Currency, aliases: list[AreaAlias]
) -> dict[str, Any]:
    return {
        "currency": currency,
        "area_key": query.area and create_area_key(query.area),
        "town_keys": [alias.town_key for alias in aliases if alias.currency == currency],
        "min_price": query.min_price,
        "max_price": query.max_price,
        "min_beds": query.beds,
        "property_type": query.type,
    }


def create_top_score_parameters(query: FeedQuery, cursor: Cursor | None) -> dict[str, Any]:
    top_score = cursor.score if cursor else sum(RANK_WEIGHTS[: len(query.priority_ids)])
    newest_time = cursor.listed_at if cursor else get_current_time()
    return {"top_score": top_score, "oldest_time": newest_time - TOP_SCORE_WINDOW}


async def load_page_rows(
    session: AsyncSession, query: FeedQuery, filter_parameters: dict[str, Any]
) -> list[Row[*tuple[Any, ...]]]:
    """Returns one row more than `query.limit` when a further page exists."""
    cursor = Cursor.decode(query.cursor) if query.cursor else None
    parameters = filter_parameters | {"row_limit": query.limit + 1}
    if cursor:
        parameters |= cursor.to_parameters()
    select_rows = partial(
        select_page,
        has_area=bool(query.area),
        has_cursor=cursor is not None,
        sort=query.sort,
        priority_ids=tuple(query.priority_ids),
    )
    # Sorting by score reads every match. Without an area that is the whole feed, so first try to
    # fill the page, in index order, with recent listings of the highest remaining score.
    if query.priority_ids and not query.area:
        top_parameters = parameters | create_top_score_parameters(query, cursor)
        rows = list(await session.execute(select_rows(is_top_score_only=True), top_parameters))
        if len(rows) > query.limit:
            return rows
    return list(await session.execute(select_rows(is_top_score_only=False), parameters))


async def count_listings(
    session: AsyncSession, query: FeedQuery, filter_parameters: dict[str, Any]
) -> int:
    """Returns `MAX_TOTAL_COUNT + 1` for any larger count."""
    parameters = filter_parameters | {"row_limit": MAX_TOTAL_COUNT + 1}
    return await session.scalar(select_count(has_area=bool(query.area)), parameters) or 0


async def search_listings(
    session: AsyncSession, *, query: FeedQuery, region: Region | None
) -> ListingPage:
    validate_price_range(query.min_price, query.max_price)
    aliases = await find_aliases(session, create_area_key(query.area)) if query.area else []
    currency = query.currency or choose_currency(aliases, region=region)
    parameters = create_filter_parameters(query, currency=currency, aliases=aliases)

    rows = await load_page_rows(session, query, parameters)
    page_rows, has_next_page = rows[: query.limit], len(rows) > query.limit
    match_count = len(rows)
    if has_next_page and not query.cursor:
        match_count = await count_listings(session, query, parameters)
    return ListingPage(
        items=[Listing.model_validate(row._asdict()) for row in page_rows],
        next_cursor=Cursor.model_validate(page_rows[-1]).encode() if has_next_page else None,
        currency=currency,
        total_count=None if query.cursor else min(match_count, MAX_TOTAL_COUNT),
        is_count_capped=match_count > MAX_TOTAL_COUNT,
    )
