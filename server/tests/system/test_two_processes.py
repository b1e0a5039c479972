import asyncio
import sys
from asyncio.subprocess import PIPE
from datetime import timedelta
from uuid import uuid4

import pytest
from sqlalchemy import update

from benchmarks.harness import create_environment, run_server_process
from gable.alerts.models import Alert
from gable.clock import get_current_time
from gable.migrations import SERVER_DIRECTORY
from gable.users.models import User
from tests.factories import build_mutation, build_profile
from tests.professionals.factories import save_profile
from tests.properties.feed import add_listings, build_listing

PDF_CONTENT = b"%PDF-1.7\nDraft contract\n%%EOF\n"


@pytest.fixture(scope="module")
async def servers(context):
    async with (
        run_server_process(context.settings) as first,
        run_server_process(context.settings) as second,
    ):
        yield first, second


@pytest.fixture
async def conversation(servers, create_device):
    """A buyer on the first process, a lawyer on the second, and the id of their thread."""
    buyer = await create_device(servers[0])
    lawyer = await create_device(servers[1], profile=build_profile(role="professional"))
    await save_profile(lawyer.client)
    body = {"professionalId": (await lawyer.call_api("GET", "/me"))["id"]}
    return buyer, lawyer, (await buyer.call_api("POST", "/threads", json=body))["id"]


async def run_jobs_in_two_processes(context):
    """Return what each process logged."""
    processes = [
        await asyncio.create_subprocess_exec(
            *(sys.executable, "-m", "tests.system.run_jobs"),
            cwd=SERVER_DIRECTORY,
            env=create_environment(context.settings),
            stdin=PIPE,
            stdout=PIPE,
            stderr=PIPE,
        )
        for _ in range(2)
    ]
    for process in processes:
        await process.stdout.readline()
    outputs = await asyncio.gather(*(process.communicate(b"\n") for process in processes))
    return [stderr.decode() for _, stderr in outputs]


async def test_rating_crosses_between_processes(servers, create_device, open_socket):
    rater, partner = [await create_device(server) for server in servers]
    rating_key = await rater.save_rated_home()
    await rater.link_with(partner)
    socket = await open_socket(servers[1], partner)

    await rater.sync(build_mutation("rating", rating_key, {"value": 5}))

    await socket.receive_data("rating.changed")
    assert [change["fields"]["value"] for change in await partner.sync()] == [5]


async def test_message_and_its_document_cross_between_processes(servers, conversation, open_socket):
    buyer, lawyer, thread_id = conversation
    buyer_socket = await open_socket(servers[0], buyer)
    lawyer_socket = await open_socket(servers[1], lawyer)
    document = await buyer.call_api(
        "POST", "/documents", data={"threadId": thread_id}, files={"file": ("a.pdf", PDF_CONTENT)}
    )

    await buyer_socket.send_frame(
        "message.send", {"threadId": thread_id, "text": "Signed", "documentId": document["id"]}
    )

    assert (await lawyer_socket.receive_data("message.new"))["text"] == "Signed"
    assert (await lawyer.client.get(f"/documents/{document['id']}/file")).content == PDF_CONTENT


async def test_sign_out_closes_a_socket_on_the_other_process(servers, create_device, open_socket):
    device = await create_device(servers[0])
    socket = await open_socket(servers[1], device)

    await device.call_api("POST", "/auth/sign-out")

    assert await socket.wait_for_close_code() == 4401


async def test_rate_limit_holds_across_processes(servers, create_device):
    first = await create_device(servers[0])
    second = await create_device(servers[1], token=first.token)

    responses = await asyncio.gather(
        *(
            device.client.post("/partner/link", json={"code": "ABCDEF"})
            for device in [first, second] * 8
        )
    )

    assert sorted(response.status_code for response in responses) == [400] * 10 + [429] * 6


async def test_alert_job_notifies_once(servers, context, create_device):
    device = await create_device(servers[0])
    installation_path = f"/push/installations/{uuid4()}"
    await device.call_api("PUT", installation_path)
    await device.call_api("POST", "/alerts", json={"area": "Cheadle"})
    await add_listings(context, build_listing("match"))
    async with context.begin_transaction() as session:
        await session.execute(update(Alert).values(last_run_at=get_current_time() - timedelta(1)))

    logs = await run_jobs_in_two_processes(context)

    notifications = await device.call_api("GET", f"{installation_path}/notifications")
    assert (len(notifications["items"]), logs) == (1, ["", ""])


async def test_purge_job_unlinks_and_purges_once(servers, context, create_device):
    leaving, partner = [await create_device(server) for server in servers]
    await leaving.save_rated_home()
    await leaving.link_with(partner)
    email = (await leaving.call_api("GET", "/me"))["email"]
    requested_at = get_current_time() - timedelta(days=31)
    async with context.begin_transaction() as session:
        await session.execute(
            update(User).where(User.email == email).values(deletion_requested_at=requested_at)
        )

    logs = await run_jobs_in_two_processes(context)

    assert ((await leaving.client.get("/me")).status_code, logs) == (401, ["", ""])
    assert [change["entity"] for change in await partner.sync()].count("savedHome") == 1
