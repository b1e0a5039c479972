"""The records that changed after a revision."""

from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Select, bindparam, literal, select, union
from sqlalchemy.ext.asyncio import AsyncSession

from gable.homes.models import JourneyProperty
from gable.journeys.models import Journey
from gable.journeys.schemas import JourneySummary
from gable.properties.models import Property
from gable.sync.cursors import read_cursor_revision
from gable.sync.edits import convert_from_epoch_ms
from gable.sync.entities import ENTITIES_BY_NAME, PROPERTY, Entity, Row
from gable.sync.rows import load_rows, match_owner, replace_rows, select_rows
from gable.sync.schemas import CHANGE_SCHEMAS, Change
from gable.users.models import User


def match_changed_rows(entity: Entity) -> ColumnElement[bool]:
    is_newer = entity.table.c.revision > bindparam("after_revision")
    return match_owner(entity, bindparam(entity.owner_column)) & is_newer


def select_changed_rows(entity: Entity) -> Select[*tuple[Any, ...]]:
    statement = select(entity.table).where(match_changed_rows(entity))
    if entity is PROPERTY:
        columns = (getattr(Property, name) for name in entity.record_schema.model_fields)
        return statement.join(Property).add_columns(*columns)
    return statement


# Every sync runs these statements, so they are built once.
SELECT_CHANGED_ROWS = {entity: select_changed_rows(entity) for entity in ENTITIES_BY_NAME.values()}
SELECT_CHANGED_ENTITY_NAMES = union(
    *(
        select(literal(entity.name)).where(match_changed_rows(entity))
        for entity in SELECT_CHANGED_ROWS
    )
)
SELECT_UPDATED_PROPERTIES = (
    select_rows(PROPERTY, bindparam("journey_id"))
    .join(Property)
    .add_columns(Property.updated_at)
    .where(Property.updated_at != JourneyProperty.property_updated_at)
)
SELECT_OWNERS_IF_UNCHANGED = (
    select(User.id, User.display_name, User.first_purchase)
    .join(Journey)
    .where(
        Journey.id == bindparam("journey_id"),
        Journey.revision == bindparam("revision"),
        ~SELECT_UPDATED_PROPERTIES.exists(),
    )
    .order_by(User.id)
)


async def find_unchanged_journey(
    session: AsyncSession, *, user: User, cursor: str | None
) -> JourneySummary | None:
    """Return None unless `cursor` is current. One statement is consistent, so it needs no lock."""
    parameters = {
        "journey_id": user.journey_id,
        "revision": read_cursor_revision(cursor, user.journey_id),
    }
    owners = (await session.execute(SELECT_OWNERS_IF_UNCHANGED, parameters)).all()
    summary = {"id": user.journey_id, "owners": owners}
    return JourneySummary.model_validate(summary) if owners else None


async def refresh_updated_properties(session: AsyncSession, journey: Journey) -> None:
    """Give a new revision to the journey's listings that an import has changed."""
    rows = await load_rows(session, PROPERTY, SELECT_UPDATED_PROPERTIES, journey_id=journey.id)
    if not rows:
        return
    for row in rows.values():
        row["property_updated_at"] = row.pop("updated_at")
    journey.revision += 1
    await replace_rows(session, PROPERTY, rows, owner_id=journey.id, revision=journey.revision)


def create_change(entity: Entity, key: str, row: Row) -> Change:
    edited_at = convert_from_epoch_ms(max(row["edit_times"].values(), default=0))
    return CHANGE_SCHEMAS[entity].model_validate(
        {"entity": entity.name, "key": key, "fields": row, "edited_at": edited_at}
    )


async def list_changes(
    session: AsyncSession, *, user_id: UUID, journey: Journey, after_revision: int
) -> list[Change]:
    parameters = {"user_id": user_id, "journey_id": journey.id, "after_revision": after_revision}
    changed_names = set(await session.scalars(SELECT_CHANGED_ENTITY_NAMES, parameters))
    changes: list[Change] = []
    for entity, statement in SELECT_CHANGED_ROWS.items():
        if entity.name in changed_names:
            rows = await load_rows(session, entity, statement, **parameters)
            changes += (create_change(entity, key, row) for key, row in rows.items())
    return changes
