import json
from pathlib import Path

import pytest
from sqlalchemy import select

from benchmarks.in_process import record_queries
from gable.properties import search
from gable.properties.importing.rows import create_listing_id
from gable.properties.models import Property
from gable.properties.priorities import create_match_score
from tests.factories import save_manual_home
from tests.properties.feed import add_listings, build_listing, get_page, list_external_ids

PRIORITY_CASES = json.loads(Path(__file__).with_name("priority_cases.json").read_text())


@pytest.fixture
async def mixed_feed(context):
    await add_listings(
        context,
        build_listing("house", price="300000", listedAt="2026-03-01"),
        build_listing(
            "flat", price="200000", bedrooms=1, type="flat", area="Reddish", listedAt="2026-02-01"
        ),
        build_listing(
            "welsh",
            price="400000",
            bedrooms=4,
            area="Newport",
            town=None,
            region="wales",
            listedAt="2026-01-01",
        ),
        build_listing(
            "irish", price="250000", area="Dún Laoghaire", town="Dublin", region="ireland"
        ),
        build_listing("withdrawn", isWithdrawn=True),
    )


@pytest.mark.parametrize(
    ("parameters", "expected_ids"),
    [
        ({}, ["house", "flat", "welsh"]),
        (
            {"area": "", "minPrice": "", "maxPrice": "", "beds": "", "type": ""},
            ["house", "flat", "welsh"],
        ),
        ({"area": "Stockport"}, ["house", "flat"]),
        ({"area": "Reddish"}, ["flat"]),
        ({"area": "Reddish, Stockport"}, ["flat"]),
        ({"area": "Newport"}, ["welsh"]),
        ({"area": "  DUN   laoghaire "}, ["irish"]),
        ({"area": "Stock"}, []),
        ({"area": "%"}, []),
        ({"minPrice": "300000"}, ["house", "welsh"]),
        ({"maxPrice": "300000"}, ["house", "flat"]),
        ({"beds": 3}, ["house", "welsh"]),
        ({"type": "flat"}, ["flat"]),
        ({"sort": "price_asc"}, ["flat", "house", "welsh"]),
        ({"sort": "price_desc"}, ["welsh", "house", "flat"]),
        ({"sort": "best_match", "priorities": "space"}, ["house", "welsh", "flat"]),
        ({"currency": "EUR"}, ["irish"]),
        ({"currency": "GBP", "area": "Dublin"}, []),
    ],
)
async def test_search_filters_and_sorts(mixed_feed, buyer, parameters, expected_ids):
    assert await list_external_ids(buyer, **parameters) == expected_ids


async def test_search_defaults_to_currency_of_callers_region(mixed_feed, create_client):
    irish_buyer = await create_client(region="ireland")

    assert await list_external_ids(irish_buyer, sort="price_asc") == ["irish"]


async def test_search_keeps_one_currency_for_area_name_in_both(context, buyer):
    await add_listings(
        context,
        build_listing("welsh", area="Newport", town=None, region="wales"),
        build_listing("irish", area="Newport", town=None, region="ireland"),
    )

    assert await list_external_ids(buyer, area="Newport") == ["welsh"]


@pytest.mark.parametrize("sort", ["newest", "price_asc", "price_desc", "best_match"])
async def test_pages_concatenate_to_unpaged_order_despite_ties(context, buyer, sort):
    await add_listings(
        context,
        *(
            build_listing(str(index), price=100 + index % 2, bedrooms=index % 5)
            for index in range(11)
        ),
    )
    parameters = {"sort": sort, "priorities": "space"}

    paged_ids = await list_external_ids(buyer, limit=2, **parameters)

    assert paged_ids == await list_external_ids(buyer, limit=100, **parameters)


async def test_next_page_is_unaffected_by_newer_listing(mixed_feed, context, buyer):
    cursor = (await get_page(buyer, limit=1))["nextCursor"]
    await add_listings(context, build_listing("newer"))

    assert await list_external_ids(buyer, cursor=cursor) == ["flat", "welsh"]


@pytest.mark.parametrize(("cap", "expected"), [(3, (3, False)), (2, (2, True))])
async def test_first_page_counts_matches_up_to_cap(mixed_feed, buyer, monkeypatch, cap, expected):
    monkeypatch.setattr(search, "MAX_TOTAL_COUNT", cap)

    page = await get_page(buyer, limit=1)

    assert (page["totalCount"], page["isCountCapped"]) == expected


async def test_query_count_is_independent_of_page_size(mixed_feed, context, buyer):
    with record_queries(context.engine) as small_page_queries:
        await get_page(buyer, limit=1)
    with record_queries(context.engine) as large_page_queries:
        await get_page(buyer, limit=2)

    assert len(large_page_queries) == len(small_page_queries)


@pytest.mark.parametrize(
    ("parameters", "field_name"),
    [
        ({"minPrice": "2", "maxPrice": "1"}, "maxPrice"),
        ({"minPrice": "-1"}, "minPrice"),
        ({"type": "castle"}, "type"),
        ({"cursor": "é!"}, "cursor"),
        ({"cursor": "e30="}, "cursor"),
        ({"priorities": "moat"}, "priorities"),
        ({"limit": 101}, "limit"),
    ],
)
async def test_search_names_invalid_parameter(buyer, parameters, field_name):
    response = await buyer.get("/properties", params=parameters)

    assert list(response.json()["fieldErrors"]) == [field_name]


@pytest.mark.parametrize("case", PRIORITY_CASES["cases"], ids=lambda case: case["name"])
async def test_match_score_agrees_with_app(context, case):
    homes = PRIORITY_CASES["homes"].items()
    await add_listings(
        context, *(build_listing(name, bedrooms=None) | facts for name, facts in homes)
    )

    async with context.begin_transaction() as session:
        rows = await session.execute(
            select(Property.external_id, create_match_score(case["priorityIds"]))
        )

    assert dict(rows.all()) == case["expectedScores"]


@pytest.mark.parametrize(
    ("text", "expected_labels"),
    [
        ("", ["Stockport", "Dublin", "Newport"]),
        ("stock", ["Stockport", "Cheadle, Stockport", "Reddish, Stockport"]),
        ("dun l", ["Dún Laoghaire, Dublin"]),
        ("laog", ["Dún Laoghaire, Dublin"]),
        ("port", []),
    ],
)
async def test_suggests_areas_by_word_prefix(mixed_feed, buyer, text, expected_labels):
    response = await buyer.get("/properties/areas", params={"text": text})

    assert [item["label"] for item in response.json()["items"]] == expected_labels


async def test_suggestions_resolve_exact_name_to_its_label_and_currency(mixed_feed, buyer):
    response = await buyer.get("/properties/areas", params={"text": "dun  laoghaire"})

    exact_match = response.json()["exactMatch"]
    assert (exact_match["label"], exact_match["currency"]) == ("Dún Laoghaire", "EUR")


async def test_suggestion_counts_only_listed_properties(mixed_feed, buyer):
    response = await buyer.get("/properties/areas", params={"text": "Stockport"})

    assert response.json()["items"][0]["listingCount"] == 2


async def test_get_property_returns_withdrawn_listing(mixed_feed, buyer):
    response = await buyer.get(f"/properties/{create_listing_id('withdrawn')}")

    assert response.json()["isListed"] is False


async def test_manual_property_is_visible_only_to_its_journey(buyer, other_buyer):
    path = f"/properties/{await save_manual_home(buyer)}"

    status_codes = [(await client.get(path)).status_code for client in (buyer, other_buyer)]

    assert status_codes == [200, 404]


async def test_search_excludes_manual_properties(buyer):
    await save_manual_home(buyer)

    assert await list_external_ids(buyer) == []
