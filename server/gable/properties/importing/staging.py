"""Loads rows into a temporary table, so no lock is held while a file is read and validated.

A batch is one JSON parameter that the database unpacks. Binding and escaping each of a row's
values in Python takes as long as validating them.
"""

import asyncio
from base64 import b64encode
from collections.abc import AsyncIterator, Iterable, Iterator
from contextlib import asynccontextmanager
from operator import itemgetter
from typing import Any

from pydantic_core import to_json
from sqlalchemy import JSON, Column, Dialect, Double, MetaData, String, Table, TextClause, text
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.schema import CreateTable

from gable.database import TABLE_OPTIONS
from gable.properties.importing.rows import ListingRow
from gable.properties.models import Property

# Bounds memory, and keeps a statement far below the server's `max_allowed_packet`.
BATCH_BYTES = 256 * 1024

STAGED = Table(
    "staged_listings",
    MetaData(),
    *(
        Column(column.name, column.type, primary_key=column.primary_key)
        for column in Property.__table__.columns
        if column.name not in ("feed_revision", "updated_at")
    ),
    prefixes=["TEMPORARY"],
    **TABLE_OPTIONS,
)
# Without TEMPORARY, DROP TABLE commits the transaction.
DROP_STAGED = text(f"DROP TEMPORARY TABLE {STAGED.name}")

# Sent as JSON within a string: MySQL parses a JSON number inexactly, and MariaDB stores a JSON
# column's null as the text "null".
QUOTED_COLUMN_NAMES = [column.name for column in STAGED.c if isinstance(column.type, JSON | Double)]

get_staged_values = itemgetter(*STAGED.c.keys())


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
    """`:batch` is a JSON array of rows, each an array in the column order of `STAGED`."""
    columns = ", ".join(
        f"`{column.name}` {get_batch_column_type(column, dialect)} PATH '$[{index}]' ERROR ON ERROR"
        for index, column in enumerate(STAGED.c)
    )
    return text(
        f"INSERT INTO {STAGED.name} SELECT * FROM JSON_TABLE("
        f"CONVERT(FROM_BASE64(:batch) USING utf8mb4), '$[*]' COLUMNS ({columns})) AS batch"
    )


def encode_row(row: ListingRow) -> bytes:
    values = row.to_column_values()
    values["id"] = values["id"].hex
    values["listed_at"] = row.listed_at and row.listed_at.replace(tzinfo=None)
    for name in QUOTED_COLUMN_NAMES:
        if values[name] is not None:
            values[name] = to_json(values[name]).decode()
    return to_json(get_staged_values(values))


def create_batches(rows: Iterable[ListingRow]) -> Iterator[list[bytes]]:
    batch, byte_count = [], 0
    for row in rows:
        batch.append(encode_row(row))
        byte_count += len(batch[-1])
        if byte_count >= BATCH_BYTES:
            yield batch
            batch, byte_count = [], 0
    if batch:
        yield batch


def encode_batch(batch: list[bytes]) -> str:
    """Base64, because the driver escapes text that contains quotes one character at a time."""
    return b64encode(b"[%b]" % b",".join(batch)).decode()


async def stage_rows(session: AsyncSession, rows: Iterable[ListingRow]) -> int:
    """Returns the row count."""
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
