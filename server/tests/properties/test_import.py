import asyncio
import os
from functools import partial

import pytest
from typer.testing import CliRunner

from dev.listings.generator import generate_sample_feed
from gable.cli import cli
from gable.clock import get_current_time
from gable.migrations import SERVER_DIRECTORY
from gable.properties.importing import batches, workers
from gable.properties.importing.reader import InvalidFileError
from gable.properties.importing.rows import ListingRow, create_listing_id
from gable.properties.importing.writer import ImportSummary
from gable.regions.types import REGIONS
from tests.properties.feed import (
    add_listings,
    build_listing,
    encode_listings,
    get_page,
    import_lines,
    list_external_ids,
)


@pytest.fixture
def run_import_command(context, tmp_path):
    async def run(*listings):
        path = tmp_path / "listings.jsonl"
        path.write_bytes(b"".join(encode_listings(*listings)))
        environment = {"DATABASE_URL": context.settings.database_url}
        arguments = ["import-properties", str(path)]
        return await asyncio.to_thread(CliRunner().invoke, cli, arguments, env=environment)

    return run


async def test_import_counts_added_updated_and_unchanged(context):
    await add_listings(context, build_listing("same"), build_listing("cheaper"))

    summary = await add_listings(
        context, build_listing("same"), build_listing("cheaper", price=1), build_listing("new")
    )

    assert summary == ImportSummary(added_count=1, updated_count=1, unchanged_count=1)


async def test_update_changes_price_and_keeps_id_and_listing_date(context, buyer):
    await add_listings(context, build_listing("a"))
    [original] = (await get_page(buyer))["items"]

    await add_listings(context, build_listing("a", price=290000))

    assert (await get_page(buyer))["items"] == [original | {"price": "290000"}]


async def test_import_stores_every_value_unchanged(context, buyer):
    listing = build_listing(
        "null",
        address="Tŷ \"Gwyn\" \\ 100% '🏡' :batch",
        price="100000000",
        floorAreaSqm="72.55",
        groundRent="0",
        isNewBuild=False,
        features=[],
        photoUrls=["/é.jpg"],
        listingUrl="https://example.com/" + "a" * 1980,
        lat=53.4134212345,
        listedAt="2026-06-01T12:00:00.123Z",
    )

    await add_listings(context, listing)

    [item] = (await get_page(buyer))["items"]
    expected = {name: value for name, value in listing.items() if name != "town"}
    assert {name: item[name] for name in expected} == expected


async def test_import_stores_number_with_exponent(context, buyer):
    line = encode_listings(build_listing("a"))[0].replace(b'"300000"', b"3.25e5")

    await import_lines(context, [line])

    assert [item["price"] for item in (await get_page(buyer))["items"]] == ["325000"]


async def test_bad_row_after_written_batch_changes_nothing(context, buyer, monkeypatch):
    monkeypatch.setattr(batches, "BATCH_BYTES", 1)

    with pytest.raises(InvalidFileError):
        await add_listings(context, build_listing("good"), build_listing("bad", price="POA"))

    assert await list_external_ids(buyer) == []


async def test_concurrent_imports_of_same_listing_add_it_once(context):
    summaries = await asyncio.gather(*(add_listings(context, build_listing("a")) for _ in range(3)))

    assert sum(summary.added_count for summary in summaries) == 1


async def test_price_change_reaches_journey_that_saved_listing(context, buyer):
    await add_listings(context, build_listing("a"))
    await buyer.edit_record("savedHome", create_listing_id("a"), status="interested")
    cursor = (await buyer.sync())["cursor"]

    await add_listings(context, build_listing("a", price=290000))

    [change] = (await buyer.sync(cursor=cursor))["changes"]
    assert (change["entity"], change["fields"]["price"]) == ("property", "290000")


async def test_saved_home_outlives_withdrawn_listing(context, buyer):
    await add_listings(context, build_listing("a"))
    await buyer.edit_record("savedHome", create_listing_id("a"), status="interested")

    await add_listings(context, build_listing("a", isWithdrawn=True))

    assert list(await buyer.get_records("property")) == [str(create_listing_id("a"))]


async def test_command_prints_summary(run_import_command):
    result = await run_import_command(build_listing("a"))

    assert (result.exit_code, result.stdout) == (0, "1 added, 0 updated, 0 unchanged\n")


async def test_command_fails_with_line_and_field(run_import_command):
    result = await run_import_command(build_listing("a", price=None))

    assert (result.exit_code, result.stderr.splitlines()[0]) == (
        1,
        "line 1: price: a value is required",
    )


async def test_command_reports_worker_exit(run_import_command, monkeypatch):
    monkeypatch.setattr(workers, "initialize_worker", partial(os._exit, 1))

    result = await run_import_command(build_listing("a"))

    assert (result.exit_code, result.stderr.splitlines()[0]) == (
        1,
        "A worker process exited unexpectedly.",
    )


def test_sample_feed_is_valid_and_covers_every_region():
    rows = map(ListingRow.model_validate, generate_sample_feed(get_current_time()))

    assert {row.region for row in rows} == set(REGIONS)


async def test_example_in_manual_is_imported(context):
    manual = (SERVER_DIRECTORY.parent / "docs" / "listings.md").read_bytes()
    example = manual.split(b"```text\n")[1].split(b"```")[0]

    summary = await import_lines(context, example.splitlines())

    assert summary.added_count == 2
