import logging
from uuid import UUID

import pytest
from sqlalchemy import update

from benchmarks.in_process import record_queries
from gable.clock import get_current_time
from gable.professionals import directory
from gable.professionals.models import ProfessionalProfile
from gable.users.models import User
from tests.professionals.factories import save_profile

STOCKPORT = {"lat": 53.41, "lng": -2.158}


@pytest.fixture
def add_professional(create_client):
    async def add(name, *, region="england", **profile_fields):
        client = await create_client(role="professional", display_name=name, region=region)
        return await save_profile(client, **profile_fields)

    return add


async def search(buyer, **criteria):
    response = await buyer.post("/professionals/search", json={"kind": "lawyer", **criteria})
    assert response.status_code == 200, response.text
    return response.json()


def get_names(page):
    return [item["displayName"] for item in page["items"]]


async def test_sorts_by_distance(buyer, add_professional):
    for town in ("Leeds", "Stockport", "Manchester"):
        await add_professional(town, area=town)

    page = await search(buyer, position=STOCKPORT)

    assert get_names(page) == ["Stockport", "Manchester", "Leeds"]
    assert page["items"][1]["distanceMetres"] == pytest.approx(9_470, abs=20)


async def test_filters_by_kind(buyer, add_professional):
    await add_professional("Hannah", kind="lawyer")
    await add_professional("Aisha", kind="broker")

    assert get_names(await search(buyer, kind="broker")) == ["Aisha"]


@pytest.mark.parametrize(("radius_metres", "expected_count"), [(9_400, 0), (9_500, 1)])
async def test_filters_by_radius(buyer, add_professional, radius_metres, expected_count):
    await add_professional("Hannah", area="Manchester")

    page = await search(buyer, position=STOCKPORT, radiusMetres=radius_metres)

    assert len(page["items"]) == expected_count


@pytest.mark.parametrize(
    ("place", "label"),
    [("sk44nx", "SK4 4NX"), ("SK4 4NX", "SK4 4NX"), ("SK4", "SK4"), ("stockport", "Stockport")],
)
async def test_searches_near_typed_place(buyer, add_professional, place, label):
    await add_professional("Hannah")

    page = await search(buyer, place=place, radiusMetres=5_000)

    assert (get_names(page), page["place"]["label"]) == (["Hannah"], label)


async def test_reports_unknown_place_with_suggestions(buyer, add_professional):
    await add_professional("Hannah")

    page = await search(buyer, place="stokport")

    assert (page["items"], page["place"]["label"]) == ([], None)
    assert page["place"]["suggestions"][0] == "Stockport"


async def test_lists_own_region_without_an_origin(buyer, add_professional):
    await add_professional("Hannah")
    await add_professional("Fiona", region="scotland", area="Edinburgh")

    page = await search(buyer)

    assert (get_names(page), page["items"][0]["distanceMetres"]) == (["Hannah"], None)


async def test_lists_verified_first_without_an_origin(buyer, add_professional, context):
    profiles = [await add_professional(name) for name in "ABC"]
    last_id = max(profile["id"] for profile in profiles)
    async with context.begin_transaction() as session:
        await session.execute(
            update(ProfessionalProfile).filter_by(user_id=UUID(last_id)).values(verified=True)
        )

    assert (await search(buyer))["items"][0]["id"] == last_id


@pytest.mark.parametrize("criteria", [{}, {"position": STOCKPORT}])
async def test_pages_hold_each_profile_once_despite_ties(
    buyer, add_professional, monkeypatch, criteria
):
    monkeypatch.setattr(directory, "PAGE_SIZE", 2)
    for name, town in zip("ABCDE", ["Leeds", "Leeds", "Leeds", "York", "Bath"], strict=True):
        await add_professional(name, area=town)

    pages = [await search(buyer, **criteria)]
    while cursor := pages[-1]["nextCursor"]:
        pages.append(await search(buyer, **criteria, cursor=cursor))

    assert sorted(name for page in pages for name in get_names(page)) == list("ABCDE")


async def test_hides_incomplete_profile(buyer, add_professional):
    profile = await add_professional("Hannah", bio=" ")

    assert (await search(buyer))["items"] == []
    assert (await buyer.get(f"/professionals/{profile['id']}")).status_code == 404


async def test_hides_account_pending_deletion(buyer, add_professional, context):
    profile = await add_professional("Hannah")
    async with context.begin_transaction() as session:
        await session.execute(
            update(User)
            .filter_by(role="professional")
            .values(deletion_requested_at=get_current_time())
        )

    assert (await search(buyer, position=STOCKPORT))["items"] == []
    assert (await buyer.get(f"/professionals/{profile['id']}")).status_code == 404


async def test_profile_omits_email_and_coordinates(buyer, add_professional):
    profile = await add_professional("Hannah")

    body = (await buyer.get(f"/professionals/{profile['id']}")).json()

    assert body["firm"] == "Heaton Law"
    assert not {"email", "lat", "lng"} & body.keys()


async def test_position_is_neither_written_nor_logged(buyer, add_professional, context, caplog):
    await add_professional("Hannah")
    caplog.set_level(logging.DEBUG)

    with record_queries(context.engine) as statements:
        await search(buyer, position={"lat": 53.4177, "lng": -2.1633})

    assert all(statement.startswith("SELECT") for statement in statements)
    assert "53.4177" not in caplog.text


async def test_search_runs_one_query_after_authentication(buyer, add_professional, context):
    for name in "ABC":
        await add_professional(name)

    with record_queries(context.engine) as statements:
        await search(buyer, place="SK4")

    assert len(statements) == 2


@pytest.mark.parametrize("position", [{"lat": 90, "lng": 180}, {"lat": -90, "lng": -180}])
async def test_accepts_position_at_coordinate_limits(buyer, add_professional, position):
    await add_professional("Hannah")

    assert (await search(buyer, position=position, radiusMetres=1_000))["items"] == []


@pytest.mark.parametrize(
    "criteria",
    [
        {"position": {"lat": 91, "lng": 0}},
        {"position": STOCKPORT, "place": "SK4"},
        {"place": "x" * 121},
        {"radiusMetres": 0},
        {"cursor": "next"},
        {"kind": "plumber"},
    ],
)
async def test_rejects_invalid_search(buyer, criteria):
    response = await buyer.post("/professionals/search", json={"kind": "lawyer", **criteria})

    assert response.status_code == 422
