from pathlib import Path

from alembic import command
from alembic.config import Config
from sqlalchemy import Connection
from sqlalchemy.ext.asyncio import AsyncEngine

SERVER_DIRECTORY = Path(__file__).parent.parent


def upgrade_to_head(connection: Connection) -> None:
    config = Config(SERVER_DIRECTORY / "alembic.ini", attributes={"connection": connection})
    command.upgrade(config, "head")


async def migrate_database(engine: AsyncEngine) -> None:
    async with engine.begin() as connection:
        await connection.run_sync(upgrade_to_head)
