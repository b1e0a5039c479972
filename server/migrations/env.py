import asyncio
from typing import Any, Literal

from alembic import context
from sqlalchemy import Connection

from gable.config import Settings
from gable.database import UtcDateTime, create_database_engine
from gable.models import metadata


def render_item(item_type: str, item: Any, autogen_context: Any) -> str | Literal[False]:
    """Keeps generated revisions independent of application code."""
    if item_type == "type" and isinstance(item, UtcDateTime):
        autogen_context.imports.add("from sqlalchemy.dialects import mysql")
        return "mysql.DATETIME(fsp=6)"
    return False


def run_migrations(connection: Connection) -> None:
    context.configure(connection=connection, target_metadata=metadata, render_item=render_item)
    with context.begin_transaction():
        context.run_migrations()


async def connect_and_run_migrations() -> None:
    engine = create_database_engine(Settings().database_url)
    try:
        async with engine.begin() as connection:
            await connection.run_sync(run_migrations)
    finally:
        await engine.dispose()


if "connection" in context.config.attributes:
    run_migrations(context.config.attributes["connection"])
else:
    asyncio.run(connect_and_run_migrations())
