import asyncio

import pytest
from sqlalchemy import func, select

from gable.auth.sessions import start_session
from gable.journeys.models import Journey
from gable.users.service import get_or_create_user
from tests.factories import build_profile, link_partners
from tests.support import UserClient


@pytest.fixture
async def new_user(app, context):
    async with context.begin_transaction() as session:
        user = await get_or_create_user(session, email="new@example.com")
        sign_in = await start_session(session, settings=context.settings, user=user)
    return UserClient(app, user=user, token=sign_in.token)


def put_profile(client, **overrides):
    return client.put("/me", json=build_profile().model_dump() | overrides)


async def test_onboarding_creates_a_journey_at_the_first_stage(new_user):
    response = await put_profile(new_user, region="scotland")

    assert response.json()["isOnboarded"] is True
    assert (await new_user.get_records("journey"))["current"] == {
        "currentStage": 1,
        "region": "scotland",
        "buyerType": "first_time",
        "firstPurchase": True,
    }


async def test_repeated_onboarding_creates_one_journey(new_user, context):
    responses = await asyncio.gather(*(put_profile(new_user) for _ in range(3)))

    assert {response.status_code for response in responses} == {200}
    async with context.begin_transaction() as session:
        assert await session.scalar(select(func.count(Journey.id))) == 1


@pytest.mark.parametrize("field", ["buyerType", "firstPurchase", "displayName", "region"])
async def test_buyer_profile_requires_each_field(new_user, field):
    response = await put_profile(new_user, **{field: None})

    assert list(response.json()["fieldErrors"]) == [field]


async def test_professional_has_no_buyer_fields(new_user):
    user = (await put_profile(new_user, role="professional")).json()

    assert (user["buyerType"], user["firstPurchase"]) == (None, None)


async def test_role_cannot_change(buyer):
    assert (await put_profile(buyer, role="professional")).json()["code"] == "role_immutable"


async def test_region_change_reaches_the_journey(buyer):
    await put_profile(buyer, region="wales")

    assert (await buyer.get_records("journey"))["current"]["region"] == "wales"


async def test_name_change_leaves_the_shared_journeys_region(buyer, create_client):
    partner = await create_client(region="wales")
    await link_partners(buyer, partner)

    await put_profile(partner, displayName="Thomas", region="wales")

    assert (await buyer.get_records("journey"))["current"]["region"] == "england"


async def test_response_may_not_be_cached(buyer):
    assert (await buyer.get("/me")).headers["Cache-Control"] == "no-store"
