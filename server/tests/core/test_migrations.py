"""A database of an earlier release opens whole after an upgrade."""

import pytest
from alembic import command
from alembic.config import Config
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from dev.database import create_temporary_database
from dev.listings.generator import generate_sample_feed
from dev.listings.loading import load_listings
from gable.clock import get_current_time
from gable.database import create_database_engine
from gable.migrations import SERVER_DIRECTORY, migrate_database
from gable.properties.models import Property

FIRST_RELEASE_REVISION = "0006"


def upgrade_to_first_release(connection):
    config = Config(SERVER_DIRECTORY / "alembic.ini", attributes={"connection": connection})
    command.upgrade(config, FIRST_RELEASE_REVISION)


@pytest.fixture
async def first_release_engine():
    async with create_temporary_database() as url:
        engine = create_database_engine(url)
        async with engine.begin() as connection:
            await connection.run_sync(upgrade_to_first_release)
        yield engine
        await engine.dispose()


async def load_property_rows(engine):
    async with engine.connect() as connection:
        return (await connection.execute(select(Property).order_by(Property.id))).all()


async def test_upgrade_keeps_every_listing(first_release_engine):
    async with AsyncSession(first_release_engine) as session, session.begin():
        await load_listings(session, generate_sample_feed(get_current_time()))
    expected = await load_property_rows(first_release_engine)

    await migrate_database(first_release_engine)

    assert expected
    assert await load_property_rows(first_release_engine) == expected
