import asyncio

import pytest

from gable.alerts import service
from tests.properties.feed import add_listings, build_listing


async def create_alert(client, **fields):
    return await client.post("/alerts", json={"area": "Cheadle"} | fields)


async def list_alerts(client):
    return (await client.get("/alerts")).json()["items"]


async def create_active_alerts(client, count):
    return await asyncio.gather(
        *(create_alert(client, area=f"Area {index}") for index in range(count))
    )


async def test_created_alert_is_listed(buyer):
    alert = (await create_alert(buyer, maxPrice="300000", minBeds=2, type="flat")).json()

    assert await list_alerts(buyer) == [alert]


async def test_repeated_create_returns_existing_alert(buyer):
    first = await create_alert(buyer, maxPrice="300000")

    second = await create_alert(buyer, area=" cheadle", maxPrice="300000.00")

    assert second.json()["id"] == first.json()["id"]


async def test_alert_takes_currency_of_its_area(context, buyer):
    await add_listings(context, build_listing("a", area="Douglas", town="Cork", region="ireland"))

    assert (await create_alert(buyer, area="Cork")).json()["currency"] == "EUR"


async def test_update_replaces_criteria(buyer):
    alert = (await create_alert(buyer, minBeds=2)).json()

    await buyer.put(f"/alerts/{alert['id']}", json={"area": "Marple", "active": False})

    assert await list_alerts(buyer) == [
        alert | {"area": "Marple", "minBeds": None, "active": False}
    ]


async def test_delete_removes_alert(buyer):
    alert = (await create_alert(buyer)).json()

    await buyer.delete(f"/alerts/{alert['id']}")

    assert await list_alerts(buyer) == []


async def test_parallel_creates_stop_at_ten_active(buyer):
    responses = await create_active_alerts(buyer, 12)

    assert sorted(response.status_code for response in responses) == [201] * 10 + [409] * 2


async def test_resume_is_refused_at_ten_active(buyer):
    await create_active_alerts(buyer, 10)
    paused = (await create_alert(buyer, active=False)).json()

    response = await buyer.put(f"/alerts/{paused['id']}", json=paused | {"active": True})

    assert response.json()["message"] == "You can have 10 active alerts. Pause or delete one first."


async def test_active_alert_is_editable_at_ten_active(buyer):
    alert = (await create_active_alerts(buyer, 10))[0].json()

    response = await buyer.put(f"/alerts/{alert['id']}", json=alert | {"minBeds": 2})

    assert response.status_code == 200


async def test_paused_alerts_count_towards_total_limit(buyer, monkeypatch):
    monkeypatch.setattr(service, "MAX_ALERT_COUNT", 1)
    await create_alert(buyer, active=False)

    assert (await create_alert(buyer, area="Marple")).json()["code"] == "limit_exceeded"


@pytest.mark.parametrize(
    ("fields", "field_name"),
    [({"area": " "}, "area"), ({"minPrice": "2", "maxPrice": "1"}, "maxPrice")],
)
async def test_create_names_invalid_field(buyer, fields, field_name):
    assert list((await create_alert(buyer, **fields)).json()["fieldErrors"]) == [field_name]


@pytest.mark.parametrize("method", ["PUT", "DELETE"])
async def test_other_users_alert_is_not_found(buyer, other_buyer, method):
    alert = (await create_alert(buyer)).json()

    response = await other_buyer.request(method, f"/alerts/{alert['id']}", json=alert)

    assert response.status_code == 404


async def test_professional_cannot_create_alert(professional):
    assert (await create_alert(professional)).status_code == 403
