"""Loads rows into a temporary table, so no lock is held while a file is read and validated."""

import asyncio
from base64 import b64encode
from collections.abc import AsyncIterator, Iterable
from contextlib import asynccontextmanager
from typing import Any

from sqlalchemy import JSON, Column, Dialect, MetaData, String, Table, TextClause, text
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.schema import CreateTable

from gable.database import TABLE_OPTIONS
from gable.properties.importing.batches import create_batches
from gable.properties.importing.encoding import COLUMN_NAMES
from gable.properties.models import Property

STAGED = Table(
    "staged_listings",
    MetaData(),
    *(
        Column(name, Property.__table__.c[name].type, primary_key=name == "id")
        for name in COLUMN_NAMES
    ),
    prefixes=["TEMPORARY"],
    **TABLE_OPTIONS,
)
# Without TEMPORARY, DROP TABLE commits the transaction.
DROP_STAGED = text(f"DROP TEMPORARY TABLE {STAGED.name}")


@asynccontextmanager
async def create_staging_table(session: AsyncSession) -> AsyncIterator[None]:
    await session.execute(CreateTable(STAGED))
    try:
        yield
    finally:
        # A lost connection has taken its temporary table with it.
        if not (await session.connection()).invalidated:
            await session.execute(DROP_STAGED)


def get_batch_column_type(column: Column[Any], dialect: Dialect) -> str:
    """MariaDB reads text in the database's default character set unless one is named."""
    if isinstance(column.type, JSON):
        return "MEDIUMTEXT CHARACTER SET utf8mb4"
    if isinstance(column.type, String):
        return f"VARCHAR({column.type.length}) CHARACTER SET utf8mb4"
    return column.type.compile(dialect)


def create_batch_insert(dialect: Dialect) -> TextClause:
    """`:batch` is the result of `encode_batch`."""
    columns = ", ".join(
        f"`{column.name}` {get_batch_column_type(column, dialect)} PATH '$[{index}]' ERROR ON ERROR"
        for index, column in enumerate(STAGED.c)
    )
    return text(
        f"INSERT INTO {STAGED.name} SELECT * FROM JSON_TABLE("
        f"CONVERT(FROM_BASE64(:batch) USING utf8mb4), '$[*]' COLUMNS ({columns})) AS batch"
    )


def encode_batch(batch: list[bytes]) -> str:
    """Base64, because the driver escapes text that contains quotes one character at a time."""
    return b64encode(b"[%b]" % b",".join(batch)).decode()


async def stage_rows(session: AsyncSession, rows: Iterable[bytes]) -> int:
    """`rows` come from `encode_row`. Returns their count."""
    statement = create_batch_insert(session.get_bind().dialect)
    row_count = 0
    batches = create_batches(rows)
    batch = next(batches, None)
    while batch:
        row_count += len(batch)
        insertion = asyncio.create_task(session.execute(statement, {"batch": encode_batch(batch)}))
        # Lets the task send its statement, which the database runs while the next batch is read.
        await asyncio.sleep(0)
        try:
            batch = next(batches, None)
        finally:
            await insertion
    return row_count
