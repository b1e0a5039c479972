import asyncio
import os
import sys

import pytest

from gable.migrations import SERVER_DIRECTORY
from gable.professionals.verification import VerificationError, set_verification
from tests.professionals.factories import build_professional_profile, save_profile

PROFILE_PATH = "/me/professional-profile"


async def get_profile(professional):
    return (await professional.get(PROFILE_PATH)).json()["profile"]


async def verify_profile(context, professional, *, verified=True):
    async with context.begin_transaction() as session:
        await set_verification(session, email=professional.user.email, verified=verified)


@pytest.fixture
async def verified_professional(professional, context):
    await save_profile(professional)
    await verify_profile(context, professional)
    return professional


async def test_new_professional_has_no_profile(professional):
    assert await get_profile(professional) is None


async def test_complete_profile_is_listed_and_unverified(professional):
    profile = await save_profile(professional, verified=True)

    assert (profile["isListed"], profile["verified"]) == (True, False)


@pytest.mark.parametrize("field", ["firm", "area", "bio", "feeNote", "regulatorNumber"])
async def test_emptying_a_field_unlists_profile(professional, field):
    await save_profile(professional)

    assert (await save_profile(professional, **{field: ""}))["isListed"] is False


async def test_normalises_area(professional):
    assert (await save_profile(professional, area="sk44nx"))["area"] == "Stockport, SK4 4NX"


async def test_unknown_area_is_a_field_error_and_saves_nothing(professional):
    await save_profile(professional)

    response = await professional.put(
        PROFILE_PATH, json=build_professional_profile(area="stokport", firm="Renamed")
    )

    assert response.json()["fieldErrors"]["area"].endswith("Did you mean Stockport?")
    assert (await get_profile(professional))["firm"] == "Heaton Law"


async def test_parallel_first_saves_both_succeed(professional):
    profiles = await asyncio.gather(save_profile(professional), save_profile(professional))

    assert profiles[0] == profiles[1]


async def test_buyer_cannot_save_profile(buyer):
    assert (await buyer.put(PROFILE_PATH, json=build_professional_profile())).status_code == 403


@pytest.mark.parametrize(
    "change", [{"kind": "broker"}, {"firm": "Heaton Law LLP"}, {"regulatorNumber": "654321"}]
)
async def test_changing_a_verified_field_clears_verification(verified_professional, change):
    assert (await save_profile(verified_professional, **change))["verified"] is False


async def test_changing_name_clears_verification(verified_professional):
    body = {"displayName": "Anna", "role": "professional", "region": "england"}
    await verified_professional.put("/me", json=body)

    assert (await get_profile(verified_professional))["verified"] is False


async def test_changing_other_fields_keeps_verification(verified_professional):
    profile = await save_profile(verified_professional, bio="New", feeNote="£1", area="Leeds")

    assert profile["verified"] is True


async def test_verification_can_be_revoked(verified_professional, context):
    await verify_profile(context, verified_professional, verified=False)

    assert (await get_profile(verified_professional))["verified"] is False


async def test_incomplete_profile_cannot_be_verified(professional, context):
    await save_profile(professional, regulatorNumber="")

    with pytest.raises(VerificationError, match="incomplete"):
        await verify_profile(context, professional)


async def test_account_without_profile_cannot_be_verified(buyer, context):
    with pytest.raises(VerificationError, match="No professional profile"):
        await verify_profile(context, buyer)


async def test_cli_verifies_profile(professional, database_url):
    await save_profile(professional)

    process = await asyncio.create_subprocess_exec(
        *(sys.executable, "-m", "gable.cli", "verify-professional"),
        professional.user.email.upper(),
        cwd=SERVER_DIRECTORY,
        env=os.environ | {"DATABASE_URL": database_url},
    )

    assert await process.wait() == 0
    assert (await get_profile(professional))["verified"] is True
