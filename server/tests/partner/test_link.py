import asyncio
from uuid import uuid4

import pytest

from gable.partner.merging import join_notes
from tests.factories import (
    build_mutation,
    create_feed_property,
    link_partners,
    save_manual_home,
)


@pytest.fixture
async def listing_id(context):
    return await create_feed_property(context)


async def test_both_see_the_union_of_saved_homes(buyer, other_buyer, listing_id):
    expected_ids = {await save_manual_home(buyer), await save_manual_home(other_buyer), listing_id}
    for client in (buyer, other_buyer):
        await client.edit_record("savedHome", listing_id, status="interested")

    await link_partners(buyer, other_buyer)

    for client in (buyer, other_buyer):
        assert set(await client.get_records("savedHome")) == expected_ids
        assert set(await client.get_records("property")) == expected_ids


async def test_keeps_both_ratings(buyer, other_buyer, listing_id):
    await buyer.edit_record("rating", f"{listing_id}:{buyer.user.id}", value=5)
    await other_buyer.edit_record("rating", f"{listing_id}:{other_buyer.user.id}", value=2)

    await link_partners(buyer, other_buyer)

    ratings = (await buyer.get_records("rating")).values()
    assert sorted(rating["value"] for rating in ratings) == [2, 5]


async def test_joins_notes_even_past_the_length_limit(buyer, other_buyer, listing_id):
    await buyer.edit_record("savedHome", listing_id, notes="a" * 5000)
    await other_buyer.edit_record("savedHome", listing_id, notes="b" * 5000)

    await link_partners(buyer, other_buyer)

    notes = (await buyer.get_records("savedHome"))[listing_id]["notes"]
    assert notes == f"{'a' * 5000}\n\n{'b' * 5000}"


@pytest.mark.parametrize(
    ("first", "second", "expected"),
    [
        ("Damp", "Damp", "Damp"),
        ("", "Damp", "Damp"),
        ("No damp", "damp", "No damp\n\ndamp"),
        ("Damp\n\nBright", "Damp\n\nNoisy", "Damp\n\nBright\n\nNoisy"),
    ],
)
def test_join_notes_keeps_each_paragraph_once(first, second, expected):
    assert join_notes(first, second) == expected


async def test_keeps_facts_that_only_one_side_entered(buyer, other_buyer, listing_id):
    await buyer.edit_record("savedHome", listing_id, leaseYears=90)
    await other_buyer.edit_record("savedHome", listing_id, groundRent="250")

    await link_partners(buyer, other_buyer)

    home = (await buyer.get_records("savedHome"))[listing_id]
    assert (home["leaseYears"], home["groundRent"]) == (90, "250")


async def test_ticked_task_beats_a_later_untick(buyer, other_buyer):
    await buyer.edit_record("task", "starter.budget", done=True)
    await other_buyer.edit_record("task", "starter.budget", done=False)

    await link_partners(buyer, other_buyer)

    assert (await other_buyer.get_records("task"))["starter.budget"]["done"] is True


async def test_live_home_beats_a_later_deletion(buyer, other_buyer, listing_id):
    await other_buyer.edit_record("savedHome", listing_id, status="viewed")
    await buyer.edit_record("savedHome", listing_id, isDeleted=True)

    await link_partners(buyer, other_buyer)

    assert "isDeleted" not in (await buyer.get_records("savedHome"))[listing_id]


async def test_does_not_share_the_notes_of_a_removed_home(buyer, other_buyer):
    property_id = await save_manual_home(buyer, notes="Private", isDeleted=True)

    await link_partners(buyer, other_buyer)

    assert "notes" not in (await other_buyer.get_records("savedHome"))[property_id]


async def test_takes_the_code_owners_profile_and_the_later_stage(buyer, create_client):
    partner = await create_client(region="wales", buyer_type="moving_up", first_purchase=False)
    await partner.edit_record("journey", "current", currentStage=3, isSelling=True)

    await link_partners(buyer, partner)

    assert (await partner.get_records("journey"))["current"] == {
        "currentStage": 3,
        "region": "england",
        "buyerType": "first_time",
        "firstPurchase": True,
    }


@pytest.mark.parametrize(
    ("entity", "key", "fields"),
    [
        ("budget", "current", {"income": "48000"}),
        ("scenario", uuid4(), {"name": "Stretch"}),
        ("preferences", "current", {"showPence": True}),
    ],
    ids=["budget", "scenario", "preferences"],
)
async def test_private_records_stay_with_their_owner(buyer, other_buyer, entity, key, fields):
    await buyer.edit_record(entity, key, **fields)

    await link_partners(buyer, other_buyer)

    assert await buyer.get_records(entity) == {str(key): fields}
    assert await other_buyer.get_records(entity) == {}


async def test_cursor_from_before_the_link_gets_a_snapshot(buyer, other_buyer):
    cursor = (await buyer.sync())["cursor"]

    await link_partners(buyer, other_buyer)

    assert (await buyer.sync(cursor=cursor))["isSnapshot"] is True


async def test_notifies_the_code_owner(buyer, other_buyer, open_socket):
    socket = await open_socket(buyer.token)

    await link_partners(buyer, other_buyer)

    assert await socket.receive_frame() == {"type": "journey.updated", "data": {}}


async def test_syncs_concurrent_with_link_and_unlink_lose_no_edit(buyer, other_buyer):
    task_keys = {str(uuid4()) for _ in range(12)}

    async def add_tasks(keys):
        for key in keys:
            await buyer.sync(build_mutation("task", key, {"title": "Call the agent"}))

    async def link_and_unlink():
        for _ in range(2):
            await link_partners(buyer, other_buyer)
            assert (await other_buyer.delete("/partner/link")).status_code == 204

    await asyncio.gather(
        link_and_unlink(), add_tasks(list(task_keys)[:6]), add_tasks(list(task_keys)[6:])
    )

    assert set(await buyer.get_records("task")) == task_keys
