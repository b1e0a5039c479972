import asyncio
from datetime import timedelta

import pytest
from sqlalchemy import update
from typer.testing import CliRunner

from benchmarks.in_process import record_queries
from dev.push import FakePushGateway
from gable.alerts import delivery, jobs
from gable.alerts.jobs import run_due_alerts
from gable.alerts.models import Alert
from gable.cli import cli
from gable.clock import get_current_time
from gable.properties.importing.parser import parse_lines
from gable.properties.importing.reader import read_rows
from gable.properties.importing.rows import create_listing_id
from gable.properties.importing.writer import import_listings
from tests.properties.feed import add_listings, build_listing, encode_listings, list_external_ids


class FailingPushGateway(FakePushGateway):
    async def send_many(self, session, *, notifications):
        raise ConnectionError


@pytest.fixture
async def alert(buyer):
    return (await buyer.post("/alerts", json={"area": "Cheadle", "maxPrice": "300000"})).json()


async def set_time_since_last_run(context, elapsed):
    async with context.begin_transaction() as session:
        await session.execute(update(Alert).values(last_run_at=get_current_time() - elapsed))


async def run_after_six_hours(context):
    await set_time_since_last_run(context, timedelta(hours=6))
    await run_due_alerts(context)


async def list_matched_ids(client):
    matches = (await client.get("/alerts/matches")).json()["items"]
    return sorted(match["property"]["externalId"] for match in matches)


async def test_acceptance_9_new_match_sends_one_push_that_opens_property(context, buyer, alert):
    await add_listings(context, build_listing("match"), build_listing("dearer", price="300001"))

    await run_after_six_hours(context)

    [push] = context.push_gateway.sent
    assert (push.user_id, push.title, push.body) == (
        buyer.user.id,
        "New in Cheadle: £300,000",
        "3 bed house · 14 Alder Road",
    )
    assert (await buyer.get(push.route)).json()["externalId"] == "match"


async def test_alert_does_not_run_before_six_hours(context, alert):
    await set_time_since_last_run(context, timedelta(hours=5, minutes=59))

    assert await run_due_alerts(context) == 0


async def test_listing_older_than_alert_does_not_match_after_update(context, buyer):
    await add_listings(context, build_listing("old"))
    await buyer.post("/alerts", json={"area": "Cheadle"})
    await add_listings(context, build_listing("old", price="290000"))

    await run_after_six_hours(context)

    assert await list_matched_ids(buyer) == []


async def test_listing_that_returns_to_market_matches(context, buyer):
    await add_listings(context, build_listing("a", isWithdrawn=True))
    await buyer.post("/alerts", json={"area": "Cheadle"})
    await add_listings(context, build_listing("a"))

    await run_after_six_hours(context)

    assert await list_matched_ids(buyer) == ["a"]


@pytest.mark.parametrize(
    "criteria",
    [
        {"area": "stockport"},
        {"area": "Cheadle, Stockport", "minPrice": "250000"},
        {"area": "Cheadle", "type": "flat"},
        {"area": "Stockport", "minBeds": 3, "maxPrice": "300000"},
    ],
    ids=str,
)
async def test_alert_matches_what_browse_finds(context, buyer, criteria):
    await buyer.post("/alerts", json=criteria)
    await add_listings(
        context,
        build_listing("house"),
        build_listing("flat", type="flat", bedrooms=1, price="200000"),
        build_listing("marple", area="Marple", price="400000"),
        build_listing("staffordshire", town=None, type="flat"),
        build_listing("euro", region="ireland"),
    )

    await run_after_six_hours(context)

    parameters = {name.replace("minBeds", "beds"): value for name, value in criteria.items()}
    assert (
        await list_matched_ids(buyer) == sorted(await list_external_ids(buyer, **parameters)) != []
    )


async def test_import_that_commits_after_run_matches_in_next_run(context, buyer, alert):
    rows = read_rows(parse_lines(encode_listings(build_listing("late"))))
    async with context.begin_transaction() as session:
        await import_listings(session, rows)
        await run_after_six_hours(context)

    await run_after_six_hours(context)

    assert await list_matched_ids(buyer) == ["late"]


async def test_property_notifies_once_across_alerts_processes_and_runs(context, buyer, monkeypatch):
    monkeypatch.setattr(jobs, "ALERT_BATCH_SIZE", 1)
    for area in ("Cheadle", "Stockport", "Cheadle, Stockport"):
        await buyer.post("/alerts", json={"area": area})
    await add_listings(context, build_listing("a"))
    await set_time_since_last_run(context, timedelta(hours=6))

    await asyncio.gather(*(run_due_alerts(context) for _ in range(3)))
    await run_after_six_hours(context)

    assert [push.route for push in context.push_gateway.sent] == [
        f"/properties/{create_listing_id('a')}"
    ]


async def test_listing_added_while_paused_never_matches(context, buyer, alert):
    await buyer.put(f"/alerts/{alert['id']}", json=alert | {"active": False})
    await add_listings(context, build_listing("a"))
    await run_after_six_hours(context)
    await buyer.put(f"/alerts/{alert['id']}", json=alert)

    await run_after_six_hours(context)

    assert await list_matched_ids(buyer) == []


async def test_match_is_listed_when_delivery_fails(context, buyer, alert):
    context.push_gateway = FailingPushGateway()
    await add_listings(context, build_listing("a"))

    await run_after_six_hours(context)

    assert await list_matched_ids(buyer) == ["a"]


async def test_failed_delivery_is_retried_after_delay(context, alert, monkeypatch):
    context.push_gateway = FailingPushGateway()
    await add_listings(context, build_listing("a"))
    await run_after_six_hours(context)
    context.push_gateway = FakePushGateway()
    retry_time = get_current_time() + delivery.RETRY_DELAY
    monkeypatch.setattr(delivery, "get_current_time", lambda: retry_time)

    await run_due_alerts(context)

    assert len(context.push_gateway.sent) == 1


async def test_more_than_ten_matches_send_one_summary(context, alert):
    await add_listings(context, *(build_listing(str(index)) for index in range(11)))

    await run_after_six_hours(context)

    [push] = context.push_gateway.sent
    assert (push.title, push.route) == ("11 new homes match your alerts", "/alerts")


async def test_marking_matches_seen_clears_unseen_count(context, buyer, alert):
    await add_listings(context, build_listing("a"))
    await run_after_six_hours(context)
    before = (await buyer.get("/alerts/matches")).json()

    await buyer.post("/alerts/matches/seen")

    after = (await buyer.get("/alerts/matches")).json()
    assert (before["unseenCount"], after["unseenCount"]) == (1, 0)


async def test_matches_are_private_to_their_user(context, other_buyer, alert):
    await add_listings(context, build_listing("a"))

    await run_after_six_hours(context)

    assert await list_matched_ids(other_buyer) == []


async def test_query_count_is_independent_of_alert_count(context, create_client):
    async def count_run_queries(new_user_count):
        for _ in range(new_user_count):
            await (await create_client()).post("/alerts", json={"area": "Cheadle"})
        await add_listings(context, build_listing(str(new_user_count)))
        with record_queries(context.engine) as statements:
            await run_after_six_hours(context)
        return len(statements)

    assert await count_run_queries(1) == await count_run_queries(3)


async def test_command_runs_due_alerts(context, buyer, alert):
    await add_listings(context, build_listing("a"))
    await set_time_since_last_run(context, timedelta(hours=6))
    environment = {"DATABASE_URL": context.settings.database_url}

    result = await asyncio.to_thread(CliRunner().invoke, cli, ["run-alerts"], env=environment)

    assert (result.stdout, await list_matched_ids(buyer)) == ("Alerts run: 1\n", ["a"])
