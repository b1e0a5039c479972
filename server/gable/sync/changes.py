"""The records that changed after a revision."""

from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from gable.homes.models import JourneyProperty
from gable.journeys.models import Journey
from gable.properties.models import Property
from gable.sync.edits import convert_from_epoch_ms
from gable.sync.entities import ENTITIES_BY_NAME, PROPERTY, Entity, Row
from gable.sync.rows import load_rows, replace_rows, select_rows
from gable.sync.schemas import CHANGE_SCHEMAS, Change


async def refresh_updated_properties(session: AsyncSession, journey: Journey) -> None:
    """Give a new revision to the journey's listings that an import has changed."""
    statement = (
        select_rows(PROPERTY, journey.id)
        .join(Property)
        .add_columns(Property.updated_at)
        .where(Property.updated_at != JourneyProperty.property_updated_at)
    )
    rows = await load_rows(session, PROPERTY, statement)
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
    if after_revision == journey.revision:
        return []
    changes: list[Change] = []
    for entity in ENTITIES_BY_NAME.values():
        statement = select_rows(entity, user_id if entity.is_private else journey.id)
        statement = statement.where(entity.table.c.revision > after_revision)
        if entity is PROPERTY:
            columns = (getattr(Property, name) for name in entity.record_schema.model_fields)
            statement = statement.join(Property).add_columns(*columns)
        rows = await load_rows(session, entity, statement)
        changes += (create_change(entity, key, row) for key, row in rows.items())
    return changes
