import asyncio

import pytest

from tests.threads.factories import (
    OUTSIDER_KINDS,
    build_message,
    create_message,
    create_outsider,
    list_messages,
)


def get_values(messages, field_name):
    return [message[field_name] for message in messages]


async def mark_read(socket, thread_id, sequence):
    await socket.send_frame("thread.read", {"threadId": thread_id, "sequence": sequence})
    return await socket.receive_pending_frames()


async def test_message_reaches_both_sides(buyer, lawyer, thread_id, open_socket):
    sender, recipient = await open_socket(buyer.token), await open_socket(lawyer.token)

    await sender.send_frame("message.send", {"threadId": thread_id, "text": " <b>£1</b> 🏠 "})

    message = await recipient.receive_data("message.new")
    assert (message["text"], message["sequence"]) == ("<b>£1</b> 🏠", 2)
    assert await sender.receive_data("message.new") == message


async def test_retry_is_acknowledged_without_duplicate(buyer, lawyer, thread_id, open_socket):
    sender, recipient = await open_socket(buyer.token), await open_socket(lawyer.token)
    message = build_message(thread_id)

    await sender.send_frame("message.send", message)
    await sender.send_frame("message.send", message)

    assert await sender.receive_data("message.new") == await sender.receive_data("message.new")
    assert len(await recipient.receive_pending_frames()) == 1
    assert len(await list_messages(buyer, thread_id)) == 2


async def test_retry_of_delivered_message_succeeds_after_block(
    buyer, lawyer, thread_id, open_socket
):
    [message] = await list_messages(buyer, thread_id)
    await lawyer.put(f"/threads/{thread_id}/block")
    socket = await open_socket(buyer.token)

    await socket.send_frame("message.send", build_message(thread_id, id=message["id"]))

    assert await socket.receive_data("message.new") == message


async def test_id_of_other_sides_message_is_refused(buyer, lawyer, thread_id, open_socket):
    [message] = await list_messages(buyer, thread_id)
    socket = await open_socket(lawyer.token)

    await socket.send_frame("message.send", build_message(thread_id, id=message["id"]))

    assert (await socket.receive_data("error"))["code"] == "conflict"


async def test_parallel_sends_get_consecutive_sequences(context, buyer, lawyer, thread_id):
    await asyncio.gather(
        *(create_message(context, client, thread_id) for client in [buyer, lawyer] * 5)
    )

    assert get_values(await list_messages(buyer, thread_id), "sequence") == list(range(1, 12))


async def test_dropped_socket_loses_doubles_and_reorders_nothing(
    buyer, lawyer, thread_id, open_socket
):
    messages = [build_message(thread_id, f"Message {index}") for index in range(6)]
    for message in messages:
        dropped_socket = await open_socket(buyer.token)
        await dropped_socket.send_frame("message.send", message)
        dropped_socket.connection.transport.abort()
        socket = await open_socket(buyer.token)
        await socket.send_frame("message.send", message)
        while (await socket.receive_data("message.new"))["id"] != message["id"]:
            pass

    missed_messages = await list_messages(lawyer, thread_id, after=1)

    assert get_values(missed_messages, "id") == get_values(messages, "id")


@pytest.mark.parametrize(
    ("params", "expected_sequences", "expected_has_more"),
    [
        ({}, [4, 5], True),
        ({"before": 4}, [2, 3], True),
        ({"before": 3}, [1, 2], False),
        ({"after": 0}, [1, 2], True),
        ({"after": 3}, [4, 5], False),
        ({"after": 5}, [], False),
    ],
)
async def test_message_pages(
    context, buyer, thread_id, params, expected_sequences, expected_has_more
):
    for _ in range(4):
        await create_message(context, buyer, thread_id)

    response = await buyer.get(f"/threads/{thread_id}/messages", params=params | {"limit": 2})

    assert get_values(response.json()["items"], "sequence") == expected_sequences
    assert response.json()["hasMore"] is expected_has_more


@pytest.mark.parametrize(
    ("text", "expected_message"),
    [(" \n", "Write a message or attach a file."), ("a" * 5001, "at most 5,000 characters")],
    ids=["blank", "too_long"],
)
async def test_invalid_text_is_refused(buyer, thread_id, open_socket, text, expected_message):
    socket = await open_socket(buyer.token)
    message = build_message(thread_id, text)

    await socket.send_frame("message.send", message)

    error = await socket.receive_data("error")
    assert expected_message in error["message"]
    assert error["requestId"] == message["id"]


async def test_longest_emoji_message_is_stored_whole(buyer, thread_id, open_socket):
    socket = await open_socket(buyer.token)

    await socket.send_frame("message.send", build_message(thread_id, "🏠" * 5000))
    await socket.receive_data("message.new")

    assert (await list_messages(buyer, thread_id))[-1]["text"] == "🏠" * 5000


@pytest.mark.parametrize("kind", OUTSIDER_KINDS)
async def test_messages_are_not_found_for_outsider(
    create_client, context, buyer, thread_id, open_socket, kind
):
    outsider = await create_outsider(create_client, context, buyer=buyer, kind=kind)
    socket = await open_socket(outsider.token)

    response = await outsider.get(f"/threads/{thread_id}/messages")
    await socket.send_frame("message.send", build_message(thread_id))
    frames = await mark_read(socket, thread_id, 1)

    assert response.status_code == 404
    assert [frame["data"]["code"] for frame in frames] == ["not_found", "not_found"]


async def test_read_reaches_sender(buyer, lawyer, thread_id, open_socket):
    sender = await open_socket(buyer.token)

    await mark_read(await open_socket(lawyer.token), thread_id, 1)

    assert (await sender.receive_data("thread.read"))["sequence"] == 1
    assert (await buyer.get(f"/threads/{thread_id}")).json()["counterpart"]["readSequence"] == 1


async def test_read_does_not_cover_future_messages(context, buyer, lawyer, thread_id, open_socket):
    await mark_read(await open_socket(lawyer.token), thread_id, 99)

    await create_message(context, buyer, thread_id)

    assert (await lawyer.get(f"/threads/{thread_id}")).json()["unreadCount"] == 1


async def test_late_read_does_not_move_position_back(
    context, buyer, lawyer, thread_id, open_socket
):
    await create_message(context, buyer, thread_id)
    socket = await open_socket(lawyer.token)

    await mark_read(socket, thread_id, 2)
    await mark_read(socket, thread_id, 1)

    assert (await lawyer.get(f"/threads/{thread_id}")).json()["unreadCount"] == 0


async def test_message_notifies_recipient(context, lawyer, thread_id):
    [notification] = context.push_gateway.sent

    assert (notification.user_id, notification.route) == (lawyer.user.id, f"/chats/{thread_id}")
    assert (notification.title, notification.body) == ("Priya", "Hello")


async def test_newer_message_replaces_notification(context, buyer, thread_id):
    await create_message(context, buyer, thread_id)

    assert context.push_gateway.cancelled_ids == [context.push_gateway.sent[0].id]


@pytest.mark.parametrize(("sequence", "expected_is_cancelled"), [(1, False), (2, True)])
async def test_notification_is_cancelled_once_all_is_read(
    context, buyer, lawyer, thread_id, open_socket, sequence, expected_is_cancelled
):
    await create_message(context, buyer, thread_id)

    await mark_read(await open_socket(lawyer.token), thread_id, sequence)

    gateway = context.push_gateway
    assert (gateway.sent[-1].id in gateway.cancelled_ids) is expected_is_cancelled
