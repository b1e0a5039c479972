from uuid import uuid4

import pytest

from tests.factories import (
    PROPERTY_FIELDS,
    build_mutation,
    create_photo,
    link_partners,
    save_manual_home,
)

RECORD_ID = "7b0c6f0e-5d0b-4c57-9a51-0d6f3f1c2a11"


async def get_rejection(client, entity, key, fields):
    [rejection] = (await client.sync(build_mutation(entity, key, fields)))["rejections"]
    return rejection


@pytest.fixture
async def scenario_keys(buyer):
    """The keys of as many scenarios as the limit allows."""
    keys = [uuid4() for _ in range(200)]
    await buyer.sync(*(build_mutation("scenario", key, {"name": "Plan"}) for key in keys))
    return keys


@pytest.mark.parametrize(
    ("entity", "field", "value"),
    [
        ("budget", "price", "0"),
        ("budget", "price", "100000000.01"),
        ("budget", "price", "1.005"),
        ("budget", "price", "1e5"),
        ("budget", "price", 300000.0),
        ("budget", "savings", "-1"),
        ("budget", "depositPct", "120"),
        ("budget", "ratePct", "20.01"),
        ("budget", "termYears", 41),
        ("budget", "colour", "red"),
        ("task", "title", "x" * 121),
        ("task", "title", "  "),
        ("task", "dueAt", "0001-01-01T00:00:00+10:00"),
        ("savedHome", "notes", "x" * 5001),
        ("savedHome", "listingUrl", "javascript:alert(1)"),
        ("scenario", "name", None),
    ],
    ids=lambda value: str(value)[:16],
)
async def test_invalid_field_is_named_in_the_rejection(buyer, entity, field, value):
    key = "current" if entity == "budget" else RECORD_ID

    rejection = await get_rejection(buyer, entity, key, {field: value})

    assert list(rejection["fieldErrors"]) == [field]


async def test_rejection_message_names_the_limit(buyer):
    rejection = await get_rejection(buyer, "budget", "current", {"depositPct": "120"})

    assert rejection["fieldErrors"] == {"depositPct": "Enter 100 or less."}


@pytest.mark.parametrize(("entity", "key"), [("wish", "current"), ("stage", "8"), ("task", "x")])
async def test_unknown_entity_or_key_is_rejected(buyer, entity, key):
    assert (await get_rejection(buyer, entity, key, {}))["code"] == "unknown_record"


async def test_rejected_mutation_does_not_block_the_next(buyer):
    await buyer.sync(
        build_mutation("budget", "current", {"price": "0", "income": "1"}),
        build_mutation("budget", "current", {"savings": "5"}),
    )

    assert await buyer.get_records("budget") == {"current": {"savings": "5"}}


async def test_property_requires_address_price_and_region(buyer):
    rejection = await get_rejection(buyer, "property", RECORD_ID, {"bedrooms": 2})

    assert set(rejection["fieldErrors"]) == {"address", "price", "region"}


async def test_read_only_field_is_ignored(buyer, other_buyer):
    property_id = await save_manual_home(buyer, savedBy=str(other_buyer.user.id))

    assert (await buyer.get_records("savedHome"))[property_id]["savedBy"] == str(buyer.user.id)


@pytest.mark.parametrize(("entity", "fields"), [("savedHome", {}), ("property", PROPERTY_FIELDS)])
async def test_another_journeys_manual_property_is_not_found(buyer, other_buyer, entity, fields):
    property_id = await save_manual_home(buyer)

    assert (await get_rejection(other_buyer, entity, property_id, fields))["code"] == "not_found"
    assert await other_buyer.get_records("property") == {}


async def test_partner_cannot_write_the_others_rating(buyer, other_buyer):
    await link_partners(buyer, other_buyer)
    key = f"{await save_manual_home(buyer)}:{buyer.user.id}"

    assert (await get_rejection(other_buyer, "rating", key, {"value": 1}))["code"] == "forbidden"


async def test_another_journeys_photo_is_not_found(buyer, other_buyer, context):
    photo_id = await create_photo(context, buyer, await save_manual_home(buyer))

    rejection = await get_rejection(other_buyer, "photo", photo_id, {"isDeleted": True})

    assert rejection["code"] == "not_found"


async def test_record_past_the_limit_is_rejected(buyer, scenario_keys):
    rejection = await get_rejection(buyer, "scenario", uuid4(), {"name": "One more"})

    assert "200 scenarios" in rejection["message"]


async def test_deletion_frees_a_slot_within_the_same_batch(buyer, scenario_keys):
    result = await buyer.sync(
        build_mutation("scenario", scenario_keys[0], {"isDeleted": True}),
        build_mutation("scenario", uuid4(), {"name": "Replacement"}),
    )

    assert result["rejections"] == []


async def test_more_than_500_mutations_are_refused(buyer):
    mutations = [build_mutation("budget", "current", {}) for _ in range(501)]

    response = await buyer.post("/sync", json={"mutations": mutations})

    assert response.json()["fieldErrors"] == {"mutations": "Use at most 500 items."}


async def test_professional_cannot_sync(professional):
    assert (await professional.post("/sync", json={})).status_code == 403
