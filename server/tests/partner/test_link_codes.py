import asyncio
from datetime import datetime, timedelta

import pytest
from sqlalchemy import update

from gable.clock import get_current_time
from gable.partner.models import LinkCode
from tests.factories import link_partners


async def create_code(client):
    return (await client.post("/partner/code")).json()["code"]


async def enter_code(client, code):
    return await client.post("/partner/link", json={"code": code})


async def get_owner_ids(client):
    return {owner["id"] for owner in (await client.sync())["journey"]["owners"]}


async def set_remaining_lifetime(context, lifetime):
    async with context.begin_transaction() as session:
        await session.execute(update(LinkCode).values(expires_at=get_current_time() + lifetime))


async def test_code_has_six_characters_without_look_alikes(buyer):
    code = await create_code(buyer)

    assert len(code) == 6
    assert not set(code) & set("0O1IL")


async def test_code_is_valid_for_24_hours(buyer):
    response = await buyer.post("/partner/code")

    lifetime = datetime.fromisoformat(response.json()["expiresAt"]) - get_current_time()
    assert timedelta(hours=23, minutes=55) < lifetime <= timedelta(hours=24)


async def test_second_request_returns_the_same_code(buyer):
    assert await create_code(buyer) == await create_code(buyer)


async def test_code_close_to_expiry_is_succeeded_by_a_new_one(buyer, context):
    first_code = await create_code(buyer)
    await set_remaining_lifetime(context, timedelta(minutes=5))

    assert await create_code(buyer) != first_code


async def test_link_accepts_lower_case_and_spaces(buyer, other_buyer):
    code = await create_code(buyer)

    await enter_code(other_buyer, f" {code[:3].lower()} {code[3:]}\n")

    assert await get_owner_ids(buyer) == {str(buyer.user.id), str(other_buyer.user.id)}


async def test_link_rejects_expired_code(buyer, other_buyer, context):
    code = await create_code(buyer)
    await set_remaining_lifetime(context, timedelta(seconds=-1))

    response = await enter_code(other_buyer, code)

    assert response.json() == {"code": "code_expired", "message": "Code expired"}


async def test_link_rejects_used_code(buyer, other_buyer):
    code = await create_code(buyer)
    await enter_code(other_buyer, code)
    await buyer.delete("/partner/link")

    assert (await enter_code(other_buyer, code)).json()["code"] == "code_used"


async def test_link_rejects_own_code(buyer):
    assert (await enter_code(buyer, await create_code(buyer))).json()["code"] == "code_own"


@pytest.mark.parametrize(
    ("code", "expected_error"), [("ABCDEF", "code_unknown"), ("ABC", "invalid_input")]
)
async def test_link_rejects_unknown_code(buyer, code, expected_error):
    assert (await enter_code(buyer, code)).json()["code"] == expected_error


async def test_link_rejects_code_of_a_full_journey(buyer, other_buyer, create_client):
    code = await create_code(other_buyer)
    await link_partners(buyer, other_buyer)

    assert (await enter_code(await create_client(), code)).json()["code"] == "journey_full"


async def test_linked_buyer_cannot_enter_a_code(buyer, other_buyer, create_client):
    await link_partners(buyer, other_buyer)
    code = await create_code(await create_client())

    assert (await enter_code(buyer, code)).json()["code"] == "already_linked"


async def test_linked_buyer_cannot_create_a_code(buyer, other_buyer):
    await link_partners(buyer, other_buyer)

    assert (await buyer.post("/partner/code")).json()["code"] == "already_linked"


async def test_code_cancelled_by_a_link_stays_cancelled_after_unlink(buyer, other_buyer):
    code = await create_code(other_buyer)
    await link_partners(buyer, other_buyer)
    await buyer.delete("/partner/link")

    assert (await enter_code(buyer, code)).json()["code"] == "code_expired"


async def test_failed_guesses_count_toward_the_rate_limit(buyer, other_buyer):
    code = await create_code(buyer)
    await asyncio.gather(*(enter_code(other_buyer, "ABCDEF") for _ in range(10)))

    assert (await enter_code(other_buyer, code)).status_code == 429


async def test_professional_cannot_link(buyer, professional):
    assert (await enter_code(professional, await create_code(buyer))).status_code == 403


async def test_concurrent_redemptions_of_one_code_link_one_partner(buyer, create_client):
    code = await create_code(buyer)
    contenders = [await create_client() for _ in range(4)]

    responses = await asyncio.gather(*(enter_code(client, code) for client in contenders))

    assert sorted(response.status_code for response in responses) == [204, 400, 400, 400]
    assert len(await get_owner_ids(buyer)) == 2


async def test_concurrent_redemptions_of_each_others_codes_link_once(buyer, other_buyer):
    codes = [await create_code(buyer), await create_code(other_buyer)]

    responses = await asyncio.gather(enter_code(buyer, codes[1]), enter_code(other_buyer, codes[0]))

    assert sorted(response.status_code for response in responses) == [204, 409]
    assert await get_owner_ids(buyer) == await get_owner_ids(other_buyer)


async def test_concurrent_redemptions_in_a_cycle_never_link_three(create_client):
    clients = [await create_client() for _ in range(3)]
    codes = [await create_code(client) for client in clients]

    responses = await asyncio.gather(*map(enter_code, clients, codes[1:] + codes[:1]))

    assert sorted(response.status_code for response in responses) == [204, 409, 409]
    assert sorted([len(await get_owner_ids(client)) for client in clients]) == [1, 2, 2]
