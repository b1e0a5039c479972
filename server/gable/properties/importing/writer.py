"""Applies rows to the feed in the caller's transaction."""

from collections.abc import Iterable
from dataclasses import dataclass
from typing import Any, cast

from sqlalchemy import (
    CursorResult,
    Executable,
    exists,
    false,
    func,
    insert,
    literal,
    select,
    update,
)
from sqlalchemy.ext.asyncio import AsyncSession

from gable.clock import get_current_time
from gable.database import UtcDateTime
from gable.properties.areas import rebuild_aliases
from gable.properties.importing.staging import STAGED, create_staging_table, stage_rows
from gable.properties.models import Property
from gable.properties.revisions import increment_feed_revision


@dataclass(frozen=True)
class ImportSummary:
    added_count: int
    updated_count: int
    unchanged_count: int


async def count_affected_rows(session: AsyncSession, statement: Executable) -> int:
    return cast(CursorResult[Any], await session.execute(statement)).rowcount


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


async def import_listings(session: AsyncSession, rows: Iterable[bytes]) -> ImportSummary:
    """Add or replace each of `rows`, from `encode_row`. Other listings are left as they are."""
    async with create_staging_table(session):
        row_count = await stage_rows(session, rows)
        revision = await increment_feed_revision(session)
        updated_count = await update_changed_listings(session, revision=revision)
        added_count = await insert_new_listings(session, revision=revision)
    if added_count or updated_count:
        await rebuild_aliases(session)
    return ImportSummary(added_count, updated_count, row_count - added_count - updated_count)
