from datetime import timedelta
from itertools import product

import pytest

from gable.clock import get_current_time
from gable.properties.areas import find_aliases
from gable.properties.schemas import FeedQuery
from gable.properties.search import create_filter_parameters
from gable.properties.search_statements import select_matching_ids
from tests.properties.feed import add_listings, build_listing, list_external_ids


@pytest.mark.parametrize("is_by_price", [True, False])
@pytest.mark.parametrize("area", ["cheadle", None])
async def test_filters_read_only_an_index(context, area, is_by_price):
    await add_listings(context, build_listing("a"), build_listing("b"))
    query = FeedQuery(area=area, beds=2, type="house", min_price="1", max_price="400000")

    async with context.begin_transaction() as session:
        aliases = await find_aliases(session, "cheadle")
        parameters = create_filter_parameters(query, currency="GBP", aliases=aliases)
        statement = select_matching_ids(has_area=bool(area), is_by_price=is_by_price)
        sql = statement.compile(context.engine).construct_expanded_state(parameters)
        connection = await session.connection()
        explain = f"EXPLAIN {sql.statement}"
        plan = (await connection.exec_driver_sql(explain, sql.positional_parameters)).one()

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
