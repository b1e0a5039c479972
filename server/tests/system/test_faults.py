import asyncio
from contextlib import suppress
from uuid import uuid4

import pytest
from httpx2 import HTTPStatusError, TransportError

from benchmarks.harness import run_server_process
from tests.factories import build_mutation
from tests.support import list_stored_files
from tests.system.proxy import TcpProxy

PDF_CONTENT = b"%PDF-1.7\n"
UPLOAD_OPTIONS = {"data": {"stageIndex": 4}, "files": {"file": ("deed.pdf", PDF_CONTENT)}}
TIMEOUT_SECONDS = 30


@pytest.fixture
def start_server(context, stack):
    def start(**settings):
        process = run_server_process(context.settings.model_copy(update=settings))
        return stack.enter_async_context(process)

    return start


@pytest.fixture
def start_proxy(stack):
    async def start(target_url, *, default_port):
        proxy = TcpProxy(target_url, default_port=default_port)
        await proxy.start()
        stack.push_async_callback(proxy.stop)
        return proxy

    return start


class TaskWriter:
    """Adds tasks in concurrent batches until each of its requests has failed."""

    def __init__(self, device):
        self.acknowledged_keys = set()
        self._has_progressed = asyncio.Event()
        self._requests = asyncio.gather(*(self._write_until_failure(device) for _ in range(4)))

    async def wait_for_progress(self):
        await asyncio.wait_for(self._has_progressed.wait(), TIMEOUT_SECONDS)

    async def wait_for_errors(self):
        return await asyncio.wait_for(self._requests, TIMEOUT_SECONDS)

    async def _write_until_failure(self, device):
        while True:
            mutations = [build_mutation("task", uuid4(), {"title": "Call"}) for _ in range(10)]
            try:
                await device.sync(*mutations)
            except (HTTPStatusError, TransportError) as error:
                return error
            self.acknowledged_keys.update(mutation["key"] for mutation in mutations)
            if len(self.acknowledged_keys) >= 50:
                self._has_progressed.set()


async def list_task_keys(device):
    device.cursor = None
    return {change["key"] for change in await device.sync() if change["entity"] == "task"}


async def test_kill_during_sync_loses_no_acknowledged_edit(start_server, create_device):
    server = await start_server()
    device = await create_device(server)
    writer = TaskWriter(device)
    await writer.wait_for_progress()

    server.process.kill()
    await writer.wait_for_errors()

    restarted_device = await create_device(await start_server(), token=device.token)
    assert await list_task_keys(restarted_device) >= writer.acknowledged_keys


async def test_kill_during_upload_leaves_no_row_and_no_file(context, start_server, create_device):
    server = await start_server()
    device = await create_device(server)

    async def generate_body():
        yield b'--x\r\nContent-Disposition: form-data; name="file"; filename="a.pdf"\r\n\r\n'
        yield PDF_CONTENT + bytes(15 * 2**20)
        server.process.kill()
        await server.process.wait()

    with suppress(TransportError):
        headers = {"Content-Type": "multipart/form-data; boundary=x"}
        await device.client.post("/documents", content=generate_body(), headers=headers)

    restarted_device = await create_device(await start_server(), token=device.token)
    assert (await restarted_device.call_api("GET", "/documents"))["items"] == []
    assert list_stored_files(context) == []


async def test_database_outage_is_a_503_and_loses_no_acknowledged_edit(
    context, start_proxy, start_server, create_device
):
    proxy = await start_proxy(context.settings.database_url, default_port=3306)
    device = await create_device(await start_server(database_url=proxy.url))
    writer = TaskWriter(device)
    await writer.wait_for_progress()

    await proxy.stop()
    errors = await writer.wait_for_errors()
    await proxy.start()

    assert {error.response.json()["code"] for error in errors} == {"service_unavailable"}
    assert await list_task_keys(device) >= writer.acknowledged_keys


async def test_redis_outage_fails_no_write_and_makes_sockets_catch_up(
    context, start_proxy, start_server, create_device, open_socket
):
    proxy = await start_proxy(context.settings.redis_url, default_port=6379)
    server = await start_server(redis_url=proxy.url)
    device = await create_device(server)
    socket = await open_socket(server, device)

    await proxy.stop()
    await device.sync(build_mutation("budget", "current", {"price": "1"}))
    await proxy.start()

    assert await socket.wait_for_close_code() == 1013
    new_socket = await open_socket(server, device)
    await device.sync(build_mutation("budget", "current", {"price": "2"}))
    assert (await new_socket.receive_frame())["type"] == "journey.updated"


async def test_file_store_failure_is_a_503_until_it_is_repaired(
    tmp_path, start_server, create_device
):
    storage_directory = tmp_path / "storage"
    storage_directory.write_text("A file where the directory should be")
    device = await create_device(await start_server(storage_directory=storage_directory))

    response = await device.client.post("/documents", **UPLOAD_OPTIONS)
    storage_directory.unlink()
    await device.call_api("POST", "/documents", **UPLOAD_OPTIONS)

    assert response.status_code == 503
    assert len((await device.call_api("GET", "/documents"))["items"]) == 1
