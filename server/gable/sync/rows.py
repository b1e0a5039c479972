"""Reads and writes the rows of one entity and one owner, with a fixed number of queries."""

from collections.abc import Collection
from typing import Any
from uuid import UUID

from sqlalchemy import (
    BindParameter,
    ColumnElement,
    Select,
    delete,
    func,
    insert,
    select,
    true,
    tuple_,
)
from sqlalchemy.ext.asyncio import AsyncSession

from gable.sync.entities import Entity, Row


def match_owner(entity: Entity, owner_id: UUID | BindParameter[UUID]) -> ColumnElement[bool]:
    """Every query of a synced table is scoped by this condition."""
    return entity.table.c[entity.owner_column] == owner_id


def match_keys(entity: Entity, keys: Collection[str]) -> ColumnElement[bool]:
    columns = [entity.table.c[name] for name in entity.key_columns]
    if not columns:
        return true()
    key_values = [tuple(entity.parse_key(key).values()) for key in keys]
    return tuple_(*columns).in_(key_values)


def select_rows(entity: Entity, owner_id: UUID | BindParameter[UUID]) -> Select[*tuple[Any, ...]]:
    return select(entity.table).where(match_owner(entity, owner_id))


async def load_rows(
    session: AsyncSession, entity: Entity, statement: Select[*tuple[Any, ...]], **parameters: object
) -> dict[str, Row]:
    rows = (dict(mapping) for mapping in (await session.execute(statement, parameters)).mappings())
    return {entity.format_key(row): row for row in rows}


async def count_live_rows(session: AsyncSession, entity: Entity, owner_id: UUID) -> int:
    statement = select(func.count()).where(match_owner(entity, owner_id))
    if "is_deleted" in entity.table.c:
        statement = statement.where(entity.table.c.is_deleted.is_not(True))
    return (await session.scalars(statement)).one()


def create_row(entity: Entity, key: str) -> Row:
    return dict.fromkeys(entity.table.c.keys()) | entity.parse_key(key) | {"edit_times": {}}


async def insert_rows(
    session: AsyncSession, entity: Entity, rows: Collection[Row], *, owner_id: UUID, revision: int
) -> None:
    if rows:
        overrides = {entity.owner_column: owner_id, "revision": revision}
        await session.execute(insert(entity.table), [row | overrides for row in rows])


async def replace_rows(
    session: AsyncSession, entity: Entity, rows: dict[str, Row], *, owner_id: UUID, revision: int
) -> None:
    """Two statements for any number of rows; the driver would send an UPDATE once per row."""
    await session.execute(
        delete(entity.table).where(match_owner(entity, owner_id), match_keys(entity, rows))
    )
    await insert_rows(session, entity, rows.values(), owner_id=owner_id, revision=revision)
