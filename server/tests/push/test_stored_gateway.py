import asyncio
from datetime import timedelta
from uuid import uuid4

import pytest
from sqlalchemy import func, select, update

from benchmarks.in_process import record_queries
from gable.clock import get_current_time
from gable.push.gateway import NewNotification
from gable.push.jobs import delete_old_notifications
from gable.push.models import PendingNotification
from gable.push.stored_gateway import StoredPushGateway

SETTINGS_PATH = "/me/notification-settings"
CONTENT = {"kind": "alert", "title": "New match", "body": "14 Alder Road", "route": "/alerts"}


@pytest.fixture(autouse=True)
def use_production_gateway(context):
    context.push_gateway = StoredPushGateway()


@pytest.fixture
def send(context, buyer):
    async def send_to_buyer(**overrides):
        async with context.begin_transaction() as session:
            return await context.push_gateway.send(
                session, user_id=buyer.user.id, **CONTENT | overrides
            )

    return send_to_buyer


@pytest.fixture
async def token(buyer):
    return await register(buyer)


async def register(client, token=None):
    token = token or uuid4()
    assert (await client.put(f"/push/installations/{token}")).status_code == 204
    return token


async def collect(client, token):
    return (await client.get(f"/push/installations/{token}/notifications")).json()["items"]


async def acknowledge(client, token, notification_id):
    body = {"ids": [str(notification_id)]}
    response = await client.post(f"/push/installations/{token}/acknowledgements", json=body)
    assert response.status_code == 204


async def test_open_app_receives_notification_over_socket(buyer, send, open_socket):
    socket = await open_socket(buyer.token)
    await socket.receive_pending_frames()

    notification_id = await send()

    assert await socket.receive_data("notification.new") == {"id": str(notification_id), **CONTENT}


async def test_notification_is_collected_until_acknowledged(buyer, token, send):
    notification_id = await send()
    await collect(buyer, token)

    assert await collect(buyer, token) == [{"id": str(notification_id), **CONTENT}]
    await acknowledge(buyer, token, notification_id)
    assert await collect(buyer, token) == []


async def test_each_installation_acknowledges_separately(buyer, token, send, create_client):
    tablet = await create_client(email=buyer.user.email)
    tablet_token = await register(tablet)

    await acknowledge(buyer, token, await send())

    assert len(await collect(tablet, tablet_token)) == 1


async def test_cancel_withdraws_uncollected_notification(buyer, token, send, context):
    notification_id = await send()

    async with context.begin_transaction() as session:
        await context.push_gateway.cancel(session, notification_id=notification_id)

    assert await collect(buyer, token) == []


async def test_registering_again_keeps_notifications(buyer, token, send):
    await send()

    await register(buyer, token)

    assert len(await collect(buyer, token)) == 1


async def test_parallel_registrations_succeed(buyer, send):
    token = uuid4()
    await asyncio.gather(*(register(buyer, token) for _ in range(4)))

    await send()

    assert len(await collect(buyer, token)) == 1


async def test_other_user_can_neither_collect_nor_acknowledge(buyer, other_buyer, token, send):
    await acknowledge(other_buyer, token, await send())

    assert await collect(other_buyer, token) == []
    assert len(await collect(buyer, token)) == 1


async def test_next_user_of_a_phone_gets_no_earlier_notification(other_buyer, token, send):
    await send()

    await register(other_buyer, token)

    assert await collect(other_buyer, token) == []


async def test_sign_out_deletes_notifications(buyer, token, send, context):
    await send()

    await buyer.post("/auth/sign-out")

    async with context.begin_transaction() as session:
        assert await session.scalar(select(func.count(PendingNotification.id))) == 0


async def test_long_text_is_truncated(buyer, token, send):
    await send(body="🏠" * 5_000)

    assert (await collect(buyer, token))[0]["body"] == "🏠" * 249 + "…"


async def test_send_many_runs_three_queries(buyer, other_buyer, token, context):
    await register(other_buyer)
    batch = [NewNotification(client.user.id, **CONTENT) for client in [buyer, other_buyer] * 10]

    with record_queries(context.engine) as statements:
        async with context.begin_transaction() as session:
            await context.push_gateway.send_many(session, notifications=batch)

    assert len(statements) == 3


async def test_job_deletes_only_week_old_notifications(buyer, token, send, context):
    await send(title="Old")
    async with context.begin_transaction() as session:
        created_at = get_current_time() - timedelta(days=8)
        await session.execute(update(PendingNotification).values(created_at=created_at))
    await send(title="Recent")

    await delete_old_notifications(context)

    assert [item["title"] for item in await collect(buyer, token)] == ["Recent"]


async def test_settings_change_only_the_given_kind(buyer):
    await buyer.patch(SETTINGS_PATH, json={"reminder": False, "message": False})
    await buyer.patch(SETTINGS_PATH, json={"message": True})

    settings = (await buyer.get(SETTINGS_PATH)).json()

    assert settings == {"reminder": False, "alert": True, "message": True}


async def test_muted_kind_is_not_delivered(buyer, token, send, open_socket):
    socket = await open_socket(buyer.token)
    await buyer.patch(SETTINGS_PATH, json={"alert": False})

    assert await send(kind="alert") is None
    assert await collect(buyer, token) == []
    assert await socket.receive_pending_frames() == []


async def test_muting_withdraws_only_that_kind(buyer, token, send):
    await send(kind="alert")
    await send(kind="message")

    await buyer.patch(SETTINGS_PATH, json={"alert": False})

    assert [item["kind"] for item in await collect(buyer, token)] == ["message"]
