"""Creates and fills the database of a development server."""

import asyncio
from collections.abc import AsyncIterator, Coroutine
from contextlib import asynccontextmanager
from uuid import uuid4

from sqlalchemy import ColumnElement, inspect, make_url, select, text
from sqlalchemy.exc import ArgumentError, OperationalError
from sqlalchemy.ext.asyncio import AsyncEngine

from dev.logins import LOGINS
from dev.samples import (
    alerts,
    budget,
    chats,
    homes,
    journey,
    listings,
    partner,
    professionals,
    users,
)
from gable.commands import exit_with_error
from gable.config import Settings
from gable.context import AppContext
from gable.database import create_database_engine, parse_database_url
from gable.migrations import migrate_database
from gable.users.models import User

# In dependency order.
SAMPLE_MODULES = (users, listings, budget, homes, journey, partner, professionals, chats, alerts)


class ForeignDatabaseError(Exception):
    pass


async def execute_database_statement(database_url: str, statement_template: str) -> None:
    """Connect to the server only, since the database that `{name}` stands for may not exist."""
    url = parse_database_url(database_url)
    engine = create_database_engine(url.set(database=""))
    name = engine.dialect.identifier_preparer.quote_identifier(url.database or "")
    try:
        async with engine.begin() as connection:
            await connection.execute(text(statement_template.format(name=name)))
    finally:
        await engine.dispose()


async def create_database(database_url: str) -> None:
    await execute_database_statement(database_url, "CREATE DATABASE IF NOT EXISTS {name}")


async def drop_database(database_url: str) -> None:
    await execute_database_statement(database_url, "DROP DATABASE IF EXISTS {name}")


@asynccontextmanager
async def create_temporary_database() -> AsyncIterator[str]:
    """Yield the URL of an empty database on the server at `DATABASE_URL`, then drop it."""
    url = make_url(Settings().database_url)
    url = url.set(database=f"{url.database}_test_{uuid4().hex[:8]}")
    database_url = url.render_as_string(hide_password=False)
    await create_database(database_url)
    try:
        yield database_url
    finally:
        await drop_database(database_url)


async def has_user(engine: AsyncEngine, *conditions: ColumnElement[bool]) -> bool:
    async with engine.connect() as connection:
        if not await connection.run_sync(lambda sync: inspect(sync).has_table(User.__tablename__)):
            return False
        return await connection.scalar(select(User.id).where(*conditions).limit(1)) is not None


async def require_dev_database(database_url: str) -> None:
    """Create the database if it is missing, and refuse one that holds real users."""
    await create_database(database_url)
    engine = create_database_engine(database_url)
    is_test_login = User.email.in_([login.email for login in LOGINS])
    try:
        if await has_user(engine) and not await has_user(engine, is_test_login):
            raise ForeignDatabaseError("The database at DATABASE_URL has users but no test login")
    finally:
        await engine.dispose()


async def prepare_database(context: AppContext) -> None:
    """Migrate, and load the samples into an empty database."""
    await require_dev_database(context.settings.database_url)
    await migrate_database(context.engine)
    if not await has_user(context.engine):
        async with context.begin_transaction() as session:
            for module in SAMPLE_MODULES:
                await module.load_samples(context, session)


def run_database_task(task: Coroutine[None, None, None]) -> None:
    """Run `task`, and exit with one line that names `DATABASE_URL` when it is unusable."""
    try:
        asyncio.run(task)
    except OperationalError as error:
        exit_with_error(f"Cannot use the database at DATABASE_URL: {error.orig}")
    except ArgumentError:
        exit_with_error("DATABASE_URL must have the form mysql://user:password@host:port/name")
    except ForeignDatabaseError as error:
        exit_with_error(str(error))
