import asyncio

import pytest
from sqlalchemy import func, select

from gable.homes.models import Photo
from gable.journeys.deletion import delete_journey
from gable.journeys.models import Journey
from gable.properties.models import Property
from gable.users.models import User
from tests.factories import build_mutation, create_photo, link_partners, save_manual_home
from tests.support import list_stored_files


@pytest.fixture
async def property_id(buyer, other_buyer):
    """A manual home in the journey that `buyer` and `other_buyer` share."""
    await link_partners(buyer, other_buyer)
    return await save_manual_home(buyer, notes="Bright kitchen")


async def count_rows(context, model):
    async with context.begin_transaction() as session:
        return await session.scalar(select(func.count()).select_from(model))


async def delete_client_journey(context, client):
    async with context.begin_transaction() as session:
        user = await session.get_one(User, client.user.id)
        await delete_journey(session, storage=context.storage, user=user)


async def test_each_keeps_an_independent_copy(buyer, other_buyer, property_id):
    await buyer.delete("/partner/link")

    await buyer.edit_record("savedHome", property_id, notes="Mine")

    assert (await other_buyer.get_records("savedHome"))[property_id]["notes"] == "Bright kitchen"


async def test_copy_does_not_refer_to_the_former_partner(buyer, other_buyer, property_id):
    for client in (buyer, other_buyer):
        await client.edit_record("rating", f"{property_id}:{client.user.id}", value=4)

    await buyer.delete("/partner/link")

    assert str(buyer.user.id) not in str(await other_buyer.sync())
    assert list(await other_buyer.get_records("rating")) == [f"{property_id}:{other_buyer.user.id}"]


async def test_edit_queued_before_the_unlink_still_applies(buyer, other_buyer, property_id):
    cursor = (await other_buyer.sync())["cursor"]
    mutation = build_mutation("savedHome", property_id, {"status": "viewed"})
    await buyer.delete("/partner/link")

    await other_buyer.sync(mutation, cursor=cursor)

    assert (await other_buyer.get_records("savedHome"))[property_id]["status"] == "viewed"


async def test_journey_returns_to_its_owners_region(buyer, create_client):
    partner = await create_client(region="wales")
    await link_partners(buyer, partner)

    await buyer.delete("/partner/link")

    assert (await partner.get_records("journey"))["current"]["region"] == "wales"


async def test_each_gets_its_own_photo_file(buyer, context, property_id):
    await create_photo(context, buyer, property_id)

    await buyer.delete("/partner/link")

    async with context.begin_transaction() as session:
        storage_paths = set(await session.scalars(select(Photo.storage_path)))
    assert len(storage_paths) == len(list_stored_files(context)) == 2


async def test_missing_photo_file_does_not_prevent_the_unlink(buyer, context, property_id):
    await create_photo(context, buyer, property_id)
    list_stored_files(context)[0].unlink()

    assert (await buyer.delete("/partner/link")).status_code == 204


async def test_linking_again_duplicates_nothing(buyer, other_buyer, context, property_id):
    await create_photo(context, buyer, property_id)
    await buyer.delete("/partner/link")

    await link_partners(other_buyer, buyer)

    assert (await buyer.get_records("savedHome"))[property_id]["notes"] == "Bright kitchen"
    assert len(await buyer.get_records("photo")) == len(list_stored_files(context)) == 1


async def test_concurrent_unlinks_leave_two_journeys(buyer, other_buyer, context, property_id):
    responses = await asyncio.gather(
        buyer.delete("/partner/link"), other_buyer.delete("/partner/link")
    )

    assert [response.status_code for response in responses] == [204, 204]
    assert await count_rows(context, Journey) == 2


async def test_manual_property_is_deleted_with_its_last_journey(
    buyer, other_buyer, context, property_id
):
    await buyer.delete("/partner/link")

    await delete_client_journey(context, buyer)
    assert await count_rows(context, Property) == 1

    await delete_client_journey(context, other_buyer)
    assert await count_rows(context, Property) == 0
