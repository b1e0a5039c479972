from datetime import timedelta
from itertools import product

import pytest
from sqlalchemy import text

from gable.clock import get_current_time
from gable.properties.areas import find_aliases
from gable.properties.schemas import FeedQuery
from gable.properties.search import force_index, select_matching_ids
from tests.properties.feed import add_listings, build_listing, list_external_ids


@pytest.mark.parametrize("is_by_price", [True, False])
@pytest.mark.parametrize("area", ["cheadle", None])
async def test_filters_read_only_an_index(context, area, is_by_price):
    await add_listings(context, build_listing("a"), build_listing("b"))
    query = FeedQuery(area=area, beds=2, type="house", min_price="1", max_price="400000")

    async with context.begin_transaction() as session:
        aliases = await find_aliases(session, "cheadle")
        statement = select_matching_ids(query, currency="GBP", aliases=aliases)
        statement = force_index(statement, query, is_by_price=is_by_price)
        sql = statement.compile(context.engine, compile_kwargs={"literal_binds": True})
        plan = (await session.execute(text(f"EXPLAIN {sql}"))).one()

    assert "Using index" in plan.Extra.split("; ")


@pytest.mark.parametrize("limit", [1, 2, 5])
async def test_best_match_orders_recent_and_old_listings_alike(context, buyer, limit):
    features = (["garden", "parking"], ["garden"], [])
    listings = [
        build_listing(
            f"{len(home_features)} features, {age_days} days",
            features=home_features,
            listedAt=(get_current_time() - timedelta(days=age_days)).isoformat(),
        )
        for home_features, age_days in product(features, (0, 1, 2, 8, 30))
    ]
    await add_listings(context, *listings)

    external_ids = await list_external_ids(
        buyer, sort="best_match", priorities="garden,parking", limit=limit
    )

    assert external_ids == [listing["externalId"] for listing in listings]
