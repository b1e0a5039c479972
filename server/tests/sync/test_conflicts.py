from datetime import datetime, timedelta
from uuid import uuid4

from gable.clock import get_current_time
from tests.factories import build_mutation


def build_budget_edit(fields, *, offset_minutes=0):
    edited_at = get_current_time() + timedelta(minutes=offset_minutes)
    return build_mutation("budget", "current", fields, edited_at=edited_at)


async def get_budget(client):
    return (await client.get_records("budget"))["current"]


async def test_later_edit_wins_although_it_arrived_first(buyer):
    await buyer.sync(build_budget_edit({"price": "2"}, offset_minutes=-1))

    await buyer.sync(build_budget_edit({"price": "1"}, offset_minutes=-2))

    assert await get_budget(buyer) == {"price": "2"}


async def test_each_field_is_resolved_separately(buyer):
    await buyer.sync(build_budget_edit({"price": "2"}, offset_minutes=-1))

    await buyer.sync(build_budget_edit({"price": "1", "savings": "5"}, offset_minutes=-2))

    assert await get_budget(buyer) == {"price": "2", "savings": "5"}


async def test_later_arrival_wins_a_tie(buyer):
    first = build_budget_edit({"price": "1"}, offset_minutes=-1)

    await buyer.sync(first, {**first, "id": str(uuid4()), "fields": {"price": "2"}})

    assert await get_budget(buyer) == {"price": "2"}


async def test_future_edit_time_is_capped_at_the_server_time(buyer):
    result = await buyer.sync(build_budget_edit({"price": "1"}, offset_minutes=600))

    [change] = (change for change in result["changes"] if change["entity"] == "budget")
    assert datetime.fromisoformat(change["editedAt"]) <= get_current_time()


async def test_replayed_mutation_is_skipped_and_answered_with_the_winner(buyer):
    replayed = build_budget_edit({"price": "1"}, offset_minutes=600)
    await buyer.sync(replayed)
    cursor = (await buyer.sync(build_budget_edit({"price": "2"})))["cursor"]

    result = await buyer.sync(replayed, cursor=cursor)

    assert [change["fields"] for change in result["changes"]] == [{"price": "2"}]


async def test_losing_mutation_is_answered_with_the_winner(buyer):
    cursor = (await buyer.sync(build_budget_edit({"price": "2"})))["cursor"]

    result = await buyer.sync(build_budget_edit({"price": "1"}, offset_minutes=-1), cursor=cursor)

    assert [change["fields"] for change in result["changes"]] == [{"price": "2"}]


async def test_null_clears_a_field(buyer):
    await buyer.edit_record("budget", "current", price="1", savings="5")

    await buyer.edit_record("budget", "current", price=None)

    assert await get_budget(buyer) == {"savings": "5"}


async def test_late_edit_does_not_restore_a_deleted_record(buyer):
    await buyer.edit_record("task", "starter.budget", isDeleted=True)

    await buyer.edit_record("task", "starter.budget", done=True)

    assert (await buyer.get_records("task"))["starter.budget"]["isDeleted"] is True


async def test_first_stage_edit_wins_even_with_a_slow_clock(buyer):
    edited_at = get_current_time() - timedelta(days=400)

    await buyer.sync(build_mutation("stage", 1, {"status": "done"}, edited_at=edited_at))

    assert (await buyer.get_records("stage"))["1"] == {"status": "done"}
