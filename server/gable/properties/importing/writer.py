"""Applies rows to the feed in the caller's transaction.

Rows go to a temporary table first, so no lock is held while a file is read and validated.
"""

import asyncio
from collections.abc import Iterable
from dataclasses import dataclass
from itertools import islice
from typing import Any, cast

from sqlalchemy import (
    Column,
    CursorResult,
    Executable,
    MetaData,
    Table,
    exists,
    false,
    func,
    insert,
    literal,
    select,
    text,
    update,
)
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.schema import CreateTable

from gable.clock import get_current_time
from gable.database import TABLE_OPTIONS, UtcDateTime
from gable.properties.areas import rebuild_aliases
from gable.properties.importing.rows import ListingRow
from gable.properties.models import Property
from gable.properties.revisions import increment_feed_revision

BATCH_SIZE = 500

IMPORTED_COLUMNS = [
    column
    for column in Property.__table__.columns
    if column.name not in ("feed_revision", "updated_at")
]
STAGED = Table(
    "staged_listings",
    MetaData(),
    *(Column(c.name, c.type, primary_key=c.primary_key) for c in IMPORTED_COLUMNS),
    prefixes=["TEMPORARY"],
    **TABLE_OPTIONS,
)
# Without TEMPORARY, DROP TABLE commits the transaction.
DROP_STAGED = text(f"DROP TEMPORARY TABLE {STAGED.name}")


@dataclass(frozen=True)
class ImportSummary:
    added_count: int
    updated_count: int
    unchanged_count: int


async def count_affected_rows(session: AsyncSession, statement: Executable) -> int:
    return cast(CursorResult[Any], await session.execute(statement)).rowcount


async def stage_rows(session: AsyncSession, rows: Iterable[ListingRow]) -> int:
    row_count = 0
    values = (row.to_column_values() for row in rows)
    batch = list(islice(values, BATCH_SIZE))
    while batch:
        row_count += len(batch)
        insertion = asyncio.create_task(session.execute(insert(STAGED), batch))
        # Lets the task send its statement, which the database runs while the next batch is read.
        await asyncio.sleep(0)
        try:
            batch = list(islice(values, BATCH_SIZE))
        finally:
            await insertion
    return row_count


async def update_changed_listings(session: AsyncSession, *, revision: int) -> int:
    changed = (
        update(Property)
        .where(Property.id == STAGED.c.id, Property.content_hash != STAGED.c.content_hash)
        .execution_options(synchronize_session=False)
    )
    # A listing that returns to the market is new to alerts. This precedes the other assignments
    # because MySQL does not define their order within a multi-table UPDATE.
    await session.execute(
        changed.where(Property.is_listed == false()).values(feed_revision=revision)
    )
    values: dict[str, Any] = {column.name: column for column in STAGED.c if not column.primary_key}
    values["listed_at"] = func.coalesce(STAGED.c.listed_at, Property.listed_at)
    return await count_affected_rows(session, changed.values(values))


async def insert_new_listings(session: AsyncSession, *, revision: int) -> int:
    values: dict[str, Any] = {column.name: column for column in STAGED.c}
    values["listed_at"] = func.coalesce(
        STAGED.c.listed_at, literal(get_current_time(), UtcDateTime)
    )
    values["feed_revision"] = literal(revision)
    new_rows = select(*values.values()).where(~exists().where(Property.id == STAGED.c.id))
    return await count_affected_rows(session, insert(Property).from_select(list(values), new_rows))


async def import_listings(session: AsyncSession, rows: Iterable[ListingRow]) -> ImportSummary:
    """Add or replace each of `rows` by its external id. Other listings are left as they are."""
    await session.execute(CreateTable(STAGED))
    try:
        row_count = await stage_rows(session, rows)
        revision = await increment_feed_revision(session)
        updated_count = await update_changed_listings(session, revision=revision)
        added_count = await insert_new_listings(session, revision=revision)
    finally:
        # A lost connection has taken its temporary table with it.
        if not (await session.connection()).invalidated:
            await session.execute(DROP_STAGED)
    if added_count or updated_count:
        await rebuild_aliases(session)
    return ImportSummary(added_count, updated_count, row_count - added_count - updated_count)
