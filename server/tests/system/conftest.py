"""These tests run the production entry point in real processes, with the Redis at `REDIS_URL`."""

from contextlib import AsyncExitStack

import pytest

from benchmarks.device import Device
from benchmarks.harness import create_temporary_context, create_token
from tests.support import Socket


@pytest.fixture(scope="module")
async def context():
    async with create_temporary_context() as context:
        assert context.settings.redis_url, "tests/system needs REDIS_URL"
        yield context


@pytest.fixture
async def stack():
    async with AsyncExitStack() as stack:
        yield stack


@pytest.fixture
def create_device(context, stack):
    """`await create_device(server)` signs in a new buyer, unless `token` is given."""

    async def create(server, *, token=None, profile=None):
        token = token or await create_token(context, profile)
        device = Device(await stack.enter_async_context(server.create_client(token)))
        device.token = token
        return device

    return create


@pytest.fixture
def open_socket(stack):
    async def open_on_server(server, device):
        return Socket(await stack.enter_async_context(server.open_socket(device.token)))

    return open_on_server
