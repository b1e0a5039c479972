import pytest

from dev.database import ForeignDatabaseError, prepare_database
from dev.logins import PRIYA


async def test_refuses_a_database_that_has_only_real_users(buyer, context):
    with pytest.raises(ForeignDatabaseError):
        await prepare_database(context)


async def test_production_app_has_no_dev_sign_in(client):
    response = await client.post("/dev/sign-in", json={"email": PRIYA.email})

    assert response.status_code == 404
