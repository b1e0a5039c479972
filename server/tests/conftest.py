"""Each test gets empty tables in a real database, and collaborators of its own."""

from contextlib import AsyncExitStack
from uuid import uuid4

import pytest
from httpx2 import ASGITransport, AsyncClient
from websockets.asyncio.client import connect

from benchmarks.in_process import run_server
from dev.database import create_temporary_database
from dev.logins import create_onboarded_user
from dev.mail import FakeMailer
from dev.push import FakePushGateway
from gable.ask.factory import create_answer_engine
from gable.auth.sessions import start_session
from gable.config import Settings
from gable.context import AppContext
from gable.database import create_database_engine
from gable.events.broker import InProcessEventBroker
from gable.main import create_app
from gable.migrations import migrate_database
from gable.models import metadata
from gable.storage import DiskFileStorage
from tests.factories import build_profile
from tests.support import Socket, UserClient


@pytest.fixture(scope="session")
async def database_url():
    """A database per test process, on the server at `DATABASE_URL`."""
    async with create_temporary_database() as url:
        yield url


@pytest.fixture(scope="session")
async def engine(database_url):
    engine = create_database_engine(database_url)
    await migrate_database(engine)
    yield engine
    await engine.dispose()


@pytest.fixture(scope="session")
def answer_engine():
    return create_answer_engine()


async def delete_all_rows(engine):
    async with engine.begin() as connection:
        for table in reversed(metadata.sorted_tables):
            await connection.execute(table.delete())


@pytest.fixture
async def context(database_url, engine, answer_engine, tmp_path):
    """A test may replace any collaborator, as in `context.mailer = RefusingMailer()`."""
    settings = Settings(
        _env_file=None, database_url=database_url, storage_directory=tmp_path / "storage"
    )
    yield AppContext(
        settings=settings,
        engine=engine,
        storage=DiskFileStorage(settings.storage_directory),
        event_broker=InProcessEventBroker(),
        mailer=FakeMailer(),
        push_gateway=FakePushGateway(),
        answer_engine=answer_engine,
    )
    await delete_all_rows(engine)


@pytest.fixture(scope="session")
def shared_app():
    """Building the routes is slow, so tests share one app and `app` swaps its context."""
    return create_app(context=None)


@pytest.fixture
def app(shared_app, context):
    shared_app.state.context = context
    return shared_app


@pytest.fixture
async def client(app):
    """A client without a session token."""
    async with AsyncClient(transport=ASGITransport(app), base_url="http://gable.test") as client:
        yield client


@pytest.fixture
def create_client(app, context):
    """`await create_client(role=…, display_name=…)` signs in a new, onboarded user."""

    async def create(*, email=None, **profile_fields):
        async with context.begin_transaction() as session:
            user = await create_onboarded_user(
                session,
                email=email or f"{uuid4().hex[:12]}@example.com",
                profile=build_profile(**profile_fields),
            )
            sign_in = await start_session(session, settings=context.settings, user=user)
        return UserClient(app, user=user, token=sign_in.token)

    return create


@pytest.fixture
async def buyer(create_client):
    return await create_client(display_name="Priya")


@pytest.fixture
async def other_buyer(create_client):
    return await create_client(display_name="Tom")


@pytest.fixture
async def professional(create_client):
    return await create_client(display_name="Hannah", role="professional")


@pytest.fixture(scope="session")
async def server_address(shared_app):
    async with run_server(shared_app) as address:
        yield address


@pytest.fixture
async def open_socket(app, server_address):
    """`await open_socket(buyer.token)` connects to the app on a loopback port."""
    async with AsyncExitStack() as stack:

        async def open_with_token(token):
            url = f"ws://{server_address}/ws?token={token}"
            return Socket(await stack.enter_async_context(connect(url, proxy=None)))

        yield open_with_token
