"""The listings feed. A result set has one currency, so prices are always comparable."""

from datetime import timedelta
from typing import Any

from sqlalchemy import Integer, Numeric, Row, Select, String, false, func, literal, select
from sqlalchemy.ext.asyncio import AsyncSession

from gable.clock import get_current_time
from gable.properties.area_keys import create_area_key
from gable.properties.areas import choose_currency, find_aliases
from gable.properties.cursors import Cursor, SortKeys
from gable.properties.facts import Currency
from gable.properties.filters import create_filter_conditions, validate_price_range
from gable.properties.models import AreaAlias, Property
from gable.properties.priorities import RANK_WEIGHTS, create_match_score
from gable.properties.schemas import FeedQuery, Listing, ListingPage
from gable.regions.types import Region

# Counting stops here, so that its cost does not grow with the feed.
MAX_TOTAL_COUNT = 1000
# Bounds the cost of looking for a score that few listings reach. It changes no result.
TOP_SCORE_WINDOW = timedelta(days=7)

LISTING_COLUMNS = [Property.__table__.c[name] for name in Listing.model_fields]
DATE_KEYS: SortKeys = {"listed_at": Property.listed_at, "id": Property.id}
PRICE_KEYS: SortKeys = {"price": Property.price, "id": Property.id}

Rows = list[Row[*tuple[Any, ...]]]


def select_matching_ids(
    query: FeedQuery, *, currency: Currency, aliases: list[AreaAlias]
) -> Select[Any]:
    # With explicit types, set and unset filters share one entry of SQLAlchemy's statement cache.
    statement = select(Property.id).where(
        *create_filter_conditions(
            currency=literal(currency),
            area_key=literal(create_area_key(query.area)) if query.area else None,
            min_price=literal(query.min_price, Numeric),
            max_price=literal(query.max_price, Numeric),
            min_beds=literal(query.beds, Integer),
            property_type=literal(query.type, String),
        )
    )
    if not query.area:
        return statement
    # Implied by the area condition, but turns it into an index range.
    town_keys = [alias.town_key for alias in aliases if alias.currency == currency]
    return statement.where(Property.town_key.in_(town_keys) if town_keys else false())


def force_index(statement: Select[Any], query: FeedQuery, *, is_by_price: bool) -> Select[Any]:
    """Given a price range, the optimizer may otherwise pick an index that is not covering."""
    name = f"ix_feed{'_town' if query.area else ''}_{'price' if is_by_price else 'date'}"
    return statement.with_hint(Property, f"FORCE INDEX ({name})")


async def load_sorted_rows(
    session: AsyncSession, matching_ids: Select[Any], query: FeedQuery, *, sort_keys: SortKeys
) -> Rows:
    is_ascending = query.sort == "price_asc"
    ordering = [column.asc() if is_ascending else column.desc() for column in sort_keys.values()]
    page_ids = force_index(matching_ids, query, is_by_price="price" in sort_keys)
    if query.cursor:
        cursor = Cursor.decode(query.cursor)
        page_ids = page_ids.where(cursor.create_condition(sort_keys, is_ascending=is_ascending))
    page = page_ids.order_by(*ordering).limit(query.limit + 1).subquery()
    score = create_match_score(query.priority_ids).label("score")
    statement = select(*LISTING_COLUMNS, score).join(page, page.c.id == Property.id)
    return list(await session.execute(statement.order_by(*ordering)))


async def load_best_matches(
    session: AsyncSession, matching_ids: Select[Any], query: FeedQuery
) -> Rows:
    score = create_match_score(query.priority_ids)
    # Sorting by score reads every match. Without an area that is the whole feed, so first try to
    # fill the page, in index order, with recent listings of the highest remaining score.
    if not query.area:
        top_score, newest_time = sum(RANK_WEIGHTS[: len(query.priority_ids)]), get_current_time()
        if query.cursor:
            cursor = Cursor.decode(query.cursor)
            top_score, newest_time = cursor.score, cursor.listed_at
        top_ids = matching_ids.where(
            score == top_score, Property.listed_at >= newest_time - TOP_SCORE_WINDOW
        )
        rows = await load_sorted_rows(session, top_ids, query, sort_keys=DATE_KEYS)
        if len(rows) > query.limit:
            return rows
    return await load_sorted_rows(
        session, matching_ids, query, sort_keys={"score": score, **DATE_KEYS}
    )


async def load_page_rows(
    session: AsyncSession, matching_ids: Select[Any], query: FeedQuery
) -> Rows:
    """Returns one row more than `query.limit` when a further page exists."""
    if query.priority_ids:
        return await load_best_matches(session, matching_ids, query)
    sort_keys = PRICE_KEYS if query.sort in ("price_asc", "price_desc") else DATE_KEYS
    return await load_sorted_rows(session, matching_ids, query, sort_keys=sort_keys)


async def count_listings(session: AsyncSession, matching_ids: Select[Any], query: FeedQuery) -> int:
    """Returns `MAX_TOTAL_COUNT + 1` for any larger count."""
    counted_ids = force_index(matching_ids, query, is_by_price=True).limit(MAX_TOTAL_COUNT + 1)
    return await session.scalar(select(func.count()).select_from(counted_ids.subquery())) or 0


async def search_listings(
    session: AsyncSession, *, query: FeedQuery, region: Region | None
) -> ListingPage:
    validate_price_range(query.min_price, query.max_price)
    aliases = await find_aliases(session, create_area_key(query.area)) if query.area else []
    currency = query.currency or choose_currency(aliases, region=region)
    matching_ids = select_matching_ids(query, currency=currency, aliases=aliases)

    rows = await load_page_rows(session, matching_ids, query)
    page_rows, has_next_page = rows[: query.limit], len(rows) > query.limit
    match_count = len(rows)
    if has_next_page and not query.cursor:
        match_count = await count_listings(session, matching_ids, query)
    return ListingPage(
        items=[Listing.model_validate(row._asdict()) for row in page_rows],
        next_cursor=Cursor.model_validate(page_rows[-1]).encode() if has_next_page else None,
        currency=currency,
        total_count=None if query.cursor else min(match_count, MAX_TOTAL_COUNT),
        is_count_capped=match_count > MAX_TOTAL_COUNT,
    )
