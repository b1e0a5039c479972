"""Values reach the feed through JSON, so these tests read the stored columns."""

from datetime import UTC, datetime
from random import Random

import pytest
from sqlalchemy import select, text

from gable.properties.importing.parser import parse_row
from gable.properties.importing.reader import InvalidFileError
from gable.properties.models import Property
from tests.properties.feed import add_listings, build_listing, encode_listings, import_lines

CHARACTERS = "aZ09 ŷéß中🏡'\"\\/%:,[]{}\0\t\n\x1a\x7f\u2028"
COMPARED_FIELDS = (
    *("external_id", "address", "agent_name", "price", "floor_area_sqm", "bedrooms"),
    *("is_new_build", "features", "photo_urls", "lat", "lng", "listed_at"),
)


@pytest.fixture
async def latin1_database(engine):
    async with engine.begin() as connection:
        await connection.execute(text("ALTER DATABASE CHARACTER SET latin1"))
    await engine.dispose()
    yield
    async with engine.begin() as connection:
        await connection.execute(text("ALTER DATABASE CHARACTER SET utf8mb4"))


def generate_text(random, length):
    return f"a{''.join(random.choices(CHARACTERS, k=length - 2))}z"


def generate_listing(random):
    return build_listing(
        generate_text(random, 100),
        address=generate_text(random, 200),
        agentName=random.choice([None, "null", "true", "[]", "007", generate_text(random, 100)]),
        price=f"{random.randrange(1, 10**8)}.{random.randrange(100):02}",
        floorAreaSqm=random.choice([None, 0.01, 72.5, 100_000]),
        bedrooms=random.choice([None, 0, 100]),
        isNewBuild=random.choice([None, True, False]),
        features=random.choice([None, [], ["garden", "balcony"]]),
        photoUrls=random.choice([[], ['/é"\\🏡.jpg']]),
        lat=random.choice([None, 0, 1e-9, random.uniform(-90, 90)]),
        lng=random.uniform(-180, 180),
        listedAt=datetime.fromtimestamp(random.uniform(0, 2e9), UTC).isoformat(),
    )


def get_compared_values(record):
    return {name: getattr(record, name) for name in COMPARED_FIELDS}


async def load_properties(context, *conditions):
    async with context.begin_transaction() as session:
        return list(await session.scalars(select(Property).where(*conditions)))


async def test_stored_values_equal_validated_values(context):
    random = Random(1)
    lines = encode_listings(*(generate_listing(random) for _ in range(500)))
    expected = {row.external_id: get_compared_values(row) for row in map(parse_row, lines)}

    await import_lines(context, lines)

    properties = await load_properties(context)
    assert {stored.external_id: get_compared_values(stored) for stored in properties} == expected


async def test_absent_list_is_stored_as_sql_null(context):
    await add_listings(context, build_listing("a"))

    assert len(await load_properties(context, Property.features.is_(None))) == 1


async def test_listing_time_with_offset_is_stored_as_utc(context):
    await add_listings(context, build_listing("a", listedAt="2026-06-01T12:00:00+01:00"))

    [stored] = await load_properties(context)
    assert stored.listed_at == datetime(2026, 6, 1, 11, tzinfo=UTC)


@pytest.mark.usefixtures("latin1_database")
async def test_text_survives_latin1_database_default(context):
    await add_listings(context, build_listing("a", address="Tŷ 🏡"))

    assert [stored.address for stored in await load_properties(context)] == ["Tŷ 🏡"]


async def test_unpaired_surrogate_is_reported_with_line_and_field(context):
    line = encode_listings(build_listing("a"))[0].replace(b"Alder", rb"\ud83c")

    with pytest.raises(InvalidFileError, match="line 1: address"):
        await import_lines(context, [line])


async def test_content_hash_equals_that_of_release_1_0_0(context):
    """With another hash, the first import after an upgrade would rewrite every listing."""
    listing = build_listing("a", listedAt="2026-06-01T12:00:00+01:00", features=["garden"])

    await add_listings(context, listing)

    [stored] = await load_properties(context)
    assert stored.content_hash == "4386b006fc20fcd646dffabc8918edbd"
