import asyncio
from uuid import uuid4

import pytest
from sqlalchemy import delete, func, select

from benchmarks.in_process import record_queries
from gable.threads.deletion import leave_threads
from gable.threads.models import Thread
from gable.users.models import User
from tests.factories import link_partners
from tests.threads.factories import (
    OUTSIDER_KINDS,
    build_message,
    create_message,
    create_outsider,
    create_professional,
    list_messages,
    post_document,
    start_thread,
)


async def post_thread(client, professional):
    return await client.post("/threads", json={"professionalId": str(professional.user.id)})


async def list_threads(client):
    return (await client.get("/threads")).json()["items"]


async def purge_user(context, client):
    async with context.begin_transaction() as session:
        await leave_threads(session, push_gateway=context.push_gateway, user=client.user)
        await session.execute(delete(User).where(User.id == client.user.id))


async def test_parallel_starts_return_one_thread(buyer, lawyer):
    responses = await asyncio.gather(*(post_thread(buyer, lawyer) for _ in range(5)))

    assert len({response.json()["id"] for response in responses}) == 1


async def test_professional_cannot_start_thread(buyer, lawyer):
    assert (await post_thread(lawyer, buyer)).status_code == 403


async def test_start_requires_listed_professional(buyer, other_buyer, professional):
    responses = [await post_thread(buyer, other_buyer), await post_thread(buyer, professional)]

    assert [response.status_code for response in responses] == [404, 404]


async def test_professional_cannot_write_before_buyer(buyer, lawyer, open_socket):
    thread_id = (await post_thread(buyer, lawyer)).json()["id"]
    socket = await open_socket(lawyer.token)

    await socket.send_frame("message.send", build_message(thread_id))

    assert (await socket.receive_data("error"))["code"] == "not_found"
    assert await list_threads(lawyer) == []


async def test_thread_describes_professional_to_buyer(buyer, thread_id):
    counterpart = (await buyer.get(f"/threads/{thread_id}")).json()["counterpart"]

    assert (counterpart["displayName"], counterpart["kind"]) == ("Hannah Okafor", "lawyer")


async def test_unread_count_excludes_own_messages(context, buyer, lawyer, thread_id):
    await create_message(context, lawyer, thread_id, "One")
    await create_message(context, lawyer, thread_id, "Two\nlines")

    [thread] = await list_threads(buyer)

    assert (thread["unreadCount"], thread["lastMessage"]["text"]) == (2, "Two lines")


async def test_inbox_lists_unread_threads_first(
    context, other_buyer, lawyer, thread_id, open_socket
):
    newer_thread_id = await start_thread(context, other_buyer, lawyer)
    socket = await open_socket(lawyer.token)
    await socket.send_frame("thread.read", {"threadId": newer_thread_id, "sequence": 1})
    await socket.receive_data("thread.read")

    threads = await list_threads(lawyer)

    assert [thread["id"] for thread in threads] == [thread_id, newer_thread_id]


async def test_list_query_count_is_constant(context, create_client, lawyer, thread_id):
    with record_queries(context.engine) as one_thread_queries:
        await list_threads(lawyer)
    for _ in range(3):
        await start_thread(context, await create_client(), lawyer)

    with record_queries(context.engine) as four_thread_queries:
        await list_threads(lawyer)

    assert len(four_thread_queries) == len(one_thread_queries)


@pytest.mark.parametrize("kind", OUTSIDER_KINDS)
async def test_thread_is_not_found_for_outsider(create_client, context, buyer, thread_id, kind):
    outsider = await create_outsider(create_client, context, buyer=buyer, kind=kind)

    responses = [
        await outsider.get(f"/threads/{thread_id}"),
        await outsider.put(f"/threads/{thread_id}/block"),
        await outsider.delete(f"/threads/{thread_id}/block"),
        await post_document(outsider, threadId=thread_id),
    ]

    assert {response.status_code for response in responses} == {404}
    assert thread_id not in [thread["id"] for thread in await list_threads(outsider)]


async def test_thread_is_not_found_for_current_partner(buyer, other_buyer, thread_id):
    await link_partners(buyer, other_buyer)

    assert (await other_buyer.get(f"/threads/{thread_id}")).status_code == 404


@pytest.mark.parametrize("is_blocked_by_buyer", [True, False])
async def test_block_refuses_both_sides(buyer, lawyer, thread_id, open_socket, is_blocked_by_buyer):
    await (buyer if is_blocked_by_buyer else lawyer).put(f"/threads/{thread_id}/block")

    for client in (buyer, lawyer):
        socket = await open_socket(client.token)
        await socket.send_frame("message.send", build_message(thread_id))
        assert (await socket.receive_data("error"))["code"] == "thread_blocked"
        assert (await post_document(client, threadId=thread_id)).json()["code"] == "thread_blocked"


async def test_blocked_side_cannot_lift_block(buyer, lawyer, thread_id):
    await lawyer.put(f"/threads/{thread_id}/block")

    await buyer.delete(f"/threads/{thread_id}/block")

    assert (await post_thread(buyer, lawyer)).json()["counterpart"]["hasBlocked"]


async def test_unblock_allows_messages_again(context, buyer, lawyer, thread_id):
    await buyer.put(f"/threads/{thread_id}/block")
    await buyer.delete(f"/threads/{thread_id}/block")

    await create_message(context, lawyer, thread_id)

    assert len(await list_messages(buyer, thread_id)) == 2


async def test_deleted_account_leaves_only_own_messages(context, buyer, lawyer, thread_id):
    await create_message(context, lawyer, thread_id, "Reply")

    await purge_user(context, lawyer)

    [thread] = await list_threads(buyer)
    assert (thread["counterpart"], thread["lastMessage"]["text"]) == (None, "Hello")
    assert (await post_document(buyer, threadId=thread_id)).json()["code"] == "thread_closed"


async def test_thread_is_deleted_with_second_account(context, buyer, lawyer, thread_id):
    await purge_user(context, lawyer)
    await purge_user(context, buyer)

    async with context.begin_transaction() as session:
        assert await session.scalar(select(func.count(Thread.id))) == 0


async def test_threads_with_different_professionals_are_separate(
    create_client, context, buyer, thread_id
):
    broker = await create_professional(create_client, kind="broker")

    newer_thread_id = await start_thread(context, buyer, broker)

    assert [thread["id"] for thread in await list_threads(buyer)] == [newer_thread_id, thread_id]


async def test_unknown_thread_is_not_found(buyer):
    assert (await buyer.get(f"/threads/{uuid4()}")).status_code == 404
