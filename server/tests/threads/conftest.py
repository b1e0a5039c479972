import pytest

from tests.threads.factories import create_professional, start_thread


@pytest.fixture
async def lawyer(create_client):
    return await create_professional(create_client)


@pytest.fixture
async def thread_id(context, buyer, lawyer):
    """A thread with one message, "Hello", from `buyer`."""
    return await start_thread(context, buyer, lawyer)
