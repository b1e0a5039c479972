from io import BytesIO
from uuid import UUID, uuid4

from benchmarks.device import build_mutation
from gable.clock import get_current_time
from gable.files.service import save_file
from gable.properties.models import Property
from gable.sync.service import write_record
from gable.users.models import User
from gable.users.schemas import ProfileInput

PROPERTY_FIELDS = {"address": "14 Alder Road", "price": "285000", "region": "england"}


def build_profile(**overrides):
    defaults = {
        "display_name": "Sam",
        "role": "buyer",
        "region": "england",
        "buyer_type": "first_time",
        "first_purchase": True,
    }
    return ProfileInput(**defaults | overrides)


async def save_manual_home(client, **saved_home_fields):
    """Add a home by hand, and return its property id."""
    property_id = str(uuid4())
    result = await client.sync(
        build_mutation("property", property_id, PROPERTY_FIELDS),
        build_mutation("savedHome", property_id, {"status": "interested", **saved_home_fields}),
    )
    assert result["rejections"] == []
    return property_id


async def link_partners(code_owner, partner):
    code = (await code_owner.post("/partner/code")).json()["code"]
    response = await partner.post("/partner/link", json={"code": code})
    assert response.is_success, response.text


async def create_feed_property(context, **overrides):
    """Insert a listing, and return its property id."""
    values = {"address": "7 Mill Lane", "price": 250000, "region": "england"} | overrides
    listing = Property(source="feed", external_id=uuid4().hex, **values)
    async with context.begin_transaction() as session:
        session.add(listing)
    return str(listing.id)


async def create_photo(context, client, property_id):
    """Store a photo's file and record, and return its id."""
    photo_id = str(uuid4())
    server_values = {
        "property_id": UUID(property_id),
        "created_at": get_current_time(),
    }
    async with context.begin_transaction() as session:
        server_values["storage_path"] = await save_file(
            session, storage=context.storage, source=BytesIO(b"photo")
        )
        user = await session.get_one(User, client.user.id)
        await write_record(
            session, user=user, entity="photo", key=photo_id, server_values=server_values
        )
    return photo_id
