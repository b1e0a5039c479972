from contextlib import suppress

import pytest

from benchmarks.harness import find_free_port
from gable.database import create_database_engine
from gable.events.broker import MAX_QUEUED_EVENT_COUNT, Event, InProcessEventBroker
from gable.events.publishing import publish_event


async def test_ping_is_answered_with_pong(buyer, open_socket):
    socket = await open_socket(buyer.token)

    await socket.send_frame("ping")

    assert (await socket.receive_frame())["type"] == "pong"


@pytest.mark.parametrize("token", ["", "not-a-token"])
async def test_invalid_token_closes_with_4401(open_socket, token):
    socket = await open_socket(token)

    assert await socket.wait_for_close_code() == 4401


async def test_unreachable_database_closes_with_1013(buyer, context, open_socket):
    context.engine = create_database_engine(f"mysql://root@127.0.0.1:{find_free_port()}/gable")

    socket = await open_socket(buyer.token)

    assert await socket.wait_for_close_code() == 1013


async def test_sign_out_closes_only_that_devices_socket(buyer, create_client, open_socket):
    second_device = await create_client(email=buyer.user.email)
    socket, second_socket = await open_socket(buyer.token), await open_socket(second_device.token)

    await buyer.post("/auth/sign-out")

    assert await socket.wait_for_close_code() == 4401
    assert await second_socket.receive_pending_frames() == []


async def test_revoked_token_is_noticed_without_the_event(buyer, context, open_socket, monkeypatch):
    monkeypatch.setattr("gable.events.router.TOKEN_CHECK_INTERVAL_SECONDS", 0.05)
    socket = await open_socket(buyer.token)
    context.event_broker = InProcessEventBroker()

    await buyer.post("/auth/sign-out")

    assert await socket.wait_for_close_code() == 4401


@pytest.mark.parametrize(
    "payload", ["", "{", "[]", '{"type": "dance"}', '{"type": "ping", "data": 1}', b"\xff"]
)
async def test_bad_frame_gets_an_error_and_keeps_the_socket(buyer, open_socket, payload):
    socket = await open_socket(buyer.token)

    await socket.connection.send(payload)

    assert [frame["type"] for frame in await socket.receive_pending_frames()] == ["error"]


async def test_oversized_frame_closes_the_socket(buyer, open_socket):
    socket = await open_socket(buyer.token)

    await socket.connection.send("x" * 100_000)

    assert await socket.wait_for_close_code() == 1009


async def test_event_of_a_rolled_back_transaction_is_not_sent(buyer, context, open_socket):
    socket = await open_socket(buyer.token)

    with suppress(RuntimeError):
        async with context.begin_transaction() as session:
            publish_event(session, user_ids=[buyer.user.id], event_type="journey.updated")
            raise RuntimeError

    assert await socket.receive_pending_frames() == []


async def test_queue_overflow_ends_the_subscription(buyer, context):
    event = Event(user_ids=[buyer.user.id], type="journey.updated", data={})
    with context.event_broker.subscribe(buyer.user.id) as subscription:
        for _ in range(MAX_QUEUED_EVENT_COUNT + 5):
            await context.event_broker.publish(event)

        events = [await subscription.get_event() for _ in range(MAX_QUEUED_EVENT_COUNT + 1)]

    assert events == [event] * MAX_QUEUED_EVENT_COUNT + [None]
