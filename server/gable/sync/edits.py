"""A validated edit, and the last-write-wins rule."""

import re
from collections.abc import Mapping
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from typing import Any

from pydantic import ValidationError

from gable.errors import InvalidInputError
from gable.sync.entities import ENTITIES_BY_NAME, Entity, Row
from gable.validation import convert_validation_errors

EPOCH = datetime(1970, 1, 1, tzinfo=UTC)
MILLISECOND = timedelta(milliseconds=1)


@dataclass(frozen=True)
class Edit:
    entity: Entity
    key: str
    # By column name.
    values: Row
    edited_at_ms: int


def convert_to_epoch_ms(time: datetime) -> int:
    return (time - EPOCH) // MILLISECOND


def convert_from_epoch_ms(epoch_ms: int) -> datetime:
    return EPOCH + epoch_ms * MILLISECOND


def create_edit(
    entity_name: str, key: str, fields: Mapping[str, Any], *, edited_at_ms: int
) -> Edit:
    """Validate camelCase `fields`. Read-only ones are dropped; unknown ones are an error."""
    entity = ENTITIES_BY_NAME.get(entity_name)
    if entity is None or not re.fullmatch(entity.key_pattern, key):
        raise InvalidInputError("This change isn't one that Gable knows.", code="unknown_record")
    writable = {
        name: value for name, value in fields.items() if name not in entity.read_only_fields
    }
    try:
        parsed = entity.fields_schema.model_validate(writable, extra="forbid")
    except ValidationError as error:
        raise convert_validation_errors(error.errors()) from None
    values = {name: getattr(parsed, name) for name in parsed.model_fields_set}
    return Edit(entity, key, values, max(edited_at_ms, 0))


def merge_edit(row: Row, edit: Edit, *, now_ms: int) -> Row:
    """Return `row` with each value of `edit` that is at least as recent as the stored one."""
    merged_row = {**row, "edit_times": dict(row["edit_times"])}
    for column, value in edit.values.items():
        stored_ms = row["edit_times"].get(column, 0)
        if edit.edited_at_ms >= stored_ms:
            merged_row[column] = value
            # Capped, so that a fast device clock cannot outrank later edits. The time never
            # decreases, even if the server's own clock is stepped back.
            merged_row["edit_times"][column] = max(stored_ms, min(edit.edited_at_ms, now_ms))
    return merged_row
