from uuid import UUID, uuid4

import pytest
from sqlalchemy import update

from benchmarks.in_process import record_queries
from gable.properties.models import Property
from gable.sync.cursors import invalidate_cursors
from tests.factories import (
    PROPERTY_FIELDS,
    build_mutation,
    create_feed_property,
    link_partners,
    save_manual_home,
)


async def test_new_journey_has_seven_unstarted_stages(buyer):
    stages = await buyer.get_records("stage")

    assert stages == {str(index): {"status": "not_started"} for index in range(1, 8)}


async def test_returns_only_the_changes_after_the_cursor(buyer):
    cursor = (await buyer.sync())["cursor"]
    await buyer.edit_record("budget", "current", price="300000")

    result = await buyer.sync(cursor=cursor)

    assert result["isSnapshot"] is False
    assert [change["entity"] for change in result["changes"]] == ["budget"]
    assert (await buyer.sync(cursor=result["cursor"]))["changes"] == []


@pytest.mark.parametrize("template", ["", "nonsense", "{other_id}:1", "{own_id}:999"])
async def test_unusable_cursor_gets_a_snapshot(buyer, template):
    cursor = template.format(own_id=buyer.user.journey_id, other_id=uuid4())

    result = await buyer.sync(cursor=cursor)

    assert result["isSnapshot"] is True
    assert len(result["changes"]) == 8


async def test_cursor_from_before_a_restore_gets_one_snapshot(buyer, context):
    cursor = (await buyer.sync())["cursor"]
    await invalidate_cursors(context)

    result = await buyer.sync(cursor=cursor)

    assert (result["isSnapshot"], len(result["changes"])) == (True, 8)
    assert (await buyer.sync(cursor=result["cursor"]))["isSnapshot"] is False


@pytest.mark.parametrize(
    ("entity", "fields"),
    [
        ("scenario", {"name": "Café 🏠", "price": "100000000", "depositPct": "12.3456789012"}),
        ("scenario", {"name": "A", "savings": "0", "result": {"total": "1.50", "loan": None}}),
        ("task", {"title": "Sign", "dueAt": "2027-03-28T00:30:00.000Z", "stageIndex": 4}),
    ],
)
async def test_values_round_trip_unchanged(buyer, entity, fields):
    key = str(uuid4())

    await buyer.edit_record(entity, key, **fields)

    assert (await buyer.get_records(entity))[key].items() >= fields.items()


async def test_saved_listing_is_sent_as_a_property(buyer, context):
    listing_id = await create_feed_property(context, photo_urls=["https://example.com/1.jpg"])

    await buyer.edit_record("savedHome", listing_id, status="interested")

    listing = (await buyer.get_records("property"))[listing_id]
    assert listing["photoUrls"] == ["https://example.com/1.jpg"]


async def test_price_change_of_a_saved_listing_is_sent_once(buyer, context):
    listing_id = await create_feed_property(context)
    cursor = (await buyer.sync(build_mutation("savedHome", listing_id, {})))["cursor"]
    async with context.begin_transaction() as session:
        await session.execute(
            update(Property).where(Property.id == UUID(listing_id)).values(price=199000)
        )

    result = await buyer.sync(cursor=cursor)

    assert [change["fields"]["price"] for change in result["changes"]] == ["199000"]
    assert (await buyer.sync(cursor=result["cursor"]))["changes"] == []


async def test_manual_property_is_written_once(buyer):
    property_id = await save_manual_home(buyer)

    await buyer.edit_record("property", property_id, price="1")

    assert (await buyer.get_records("property"))[property_id]["price"] == PROPERTY_FIELDS["price"]


async def test_rating_notifies_the_partner(buyer, other_buyer, open_socket):
    await link_partners(buyer, other_buyer)
    property_id = await save_manual_home(buyer)
    socket = await open_socket(other_buyer.token)

    await buyer.edit_record("rating", f"{property_id}:{buyer.user.id}", value=4)

    assert await socket.receive_frame() == {"type": "rating.changed", "data": {}}


async def test_budget_edit_notifies_its_owner_only(buyer, other_buyer, open_socket):
    await link_partners(buyer, other_buyer)
    own_socket, partner_socket = (
        await open_socket(buyer.token),
        await open_socket(other_buyer.token),
    )

    await buyer.edit_record("budget", "current", income="48000")

    assert (await own_socket.receive_frame())["type"] == "journey.updated"
    assert await partner_socket.receive_pending_frames() == []


async def test_query_count_does_not_depend_on_the_mutation_count(buyer, engine):
    async def count_queries(home_count):
        mutations = []
        for property_id in (uuid4() for _ in range(home_count)):
            mutations += [
                build_mutation("property", property_id, PROPERTY_FIELDS),
                build_mutation("savedHome", property_id, {"notes": "Bright"}),
                build_mutation("rating", f"{property_id}:{buyer.user.id}", {"value": 3}),
                build_mutation("task", uuid4(), {"title": "View"}),
            ]
        with record_queries(engine) as statements:
            await buyer.sync(*mutations)
        return len(statements)

    assert await count_queries(1) == await count_queries(125)
