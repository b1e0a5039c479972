"""Applies edits to a locked journey in memory, between one bulk load and one bulk save."""

from collections import defaultdict
from collections.abc import Sequence
from datetime import datetime
from typing import Any
from uuid import UUID

from pydantic.alias_generators import to_camel
from sqlalchemy import insert, select
from sqlalchemy.ext.asyncio import AsyncSession

from gable.clock import get_current_time
from gable.errors import ForbiddenError, LimitExceededError, NotFoundError
from gable.journeys.locking import LockedJourney
from gable.properties.models import Property
from gable.sync.edits import Edit, convert_to_epoch_ms, merge_edit
from gable.sync.entities import PHOTO, PROPERTY, RATING, Entity, Row, is_live
from gable.sync.events import publish_changes
from gable.sync.rows import (
    count_live_rows,
    create_row,
    load_rows,
    match_keys,
    replace_rows,
    select_rows,
)
from gable.users.models import User
from gable.validation import create_field_error


def get_property_id(edit: Edit) -> UUID | None:
    return edit.entity.parse_key(edit.key).get("property_id")


def require_columns(entity: Entity, row: Row) -> None:
    missing_columns = [name for name in entity.required_columns if row.get(name) is None]
    if missing_columns:
        raise create_field_error({to_camel(name): "This is required." for name in missing_columns})


def require_photo_file(stored_row: Row, row: Row) -> None:
    """Only an upload creates a photo. Deletion is final, since a job may be removing the file."""
    if row["property_id"] is None or (is_live(row) and not is_live(stored_row)):
        raise NotFoundError("That photo is no longer available.")


class EditBatch:
    def __init__(self, session: AsyncSession, *, user: User, journey: LockedJourney) -> None:
        self._session = session
        self._user = user
        self._journey = journey
        self._now = get_current_time()
        self._rows: defaultdict[Entity, dict[str, Row]] = defaultdict(dict)
        self._changed_rows: defaultdict[Entity, dict[str, Row]] = defaultdict(dict)
        self._live_counts: dict[Entity, int] = {}
        self._properties: dict[UUID, Any] = {}
        self._new_properties: list[Row] = []

    async def load(self, edits: Sequence[Edit]) -> None:
        keys_by_entity = defaultdict(set)
        for edit in edits:
            keys_by_entity[edit.entity].add(edit.key)
        if property_ids := {get_property_id(edit) for edit in edits} - {None}:
            keys_by_entity[PROPERTY].update(map(str, property_ids))
            columns = select(Property.id, Property.source, Property.updated_at)
            result = await self._session.execute(columns.where(Property.id.in_(property_ids)))
            self._properties = {row.id: row for row in result}
        for entity, keys in keys_by_entity.items():
            owner_id = self._get_owner_id(entity)
            statement = select_rows(entity, owner_id).where(match_keys(entity, keys))
            self._rows[entity] = await load_rows(self._session, entity, statement)
            if entity.limit and not all(is_live(self._rows[entity].get(key)) for key in keys):
                self._live_counts[entity] = await count_live_rows(self._session, entity, owner_id)

    def apply(self, edit: Edit) -> None:
        """Raise an `ApiError`, and change nothing, when `edit` is rejected."""
        if edit.entity is PROPERTY:
            self._apply_property(edit)
            return
        stored_row = self._rows[edit.entity].get(edit.key) or self._create_row(edit)
        row = merge_edit(stored_row, edit, now_ms=convert_to_epoch_ms(self._now))
        require_columns(edit.entity, row)
        if edit.entity is RATING and row["user_id"] != self._user.id:
            raise ForbiddenError("Only its owner can change a rating.")
        if edit.entity is PHOTO:
            require_photo_file(stored_row, row)
        self._check_limit(edit.entity, edit.key, row)
        if property_id := get_property_id(edit):
            self._attach_property(property_id)
        self._put_row(edit.entity, edit.key, row)

    def resend(self, edit: Edit) -> None:
        """Include the record in the next changes, so a replay's sender ends with its value."""
        if row := self._rows[edit.entity].get(edit.key):
            self._put_row(edit.entity, edit.key, row)

    async def save(self) -> None:
        if not self._changed_rows:
            return
        self._journey.journey.revision += 1
        if self._new_properties:
            statement = insert(Property).execution_options(render_nulls=True)
            await self._session.execute(statement, self._new_properties)
        for entity, rows in self._changed_rows.items():
            await replace_rows(
                self._session,
                entity,
                rows,
                owner_id=self._get_owner_id(entity),
                revision=self._journey.journey.revision,
            )
        await self._session.flush()
        publish_changes(self._session, self._changed_rows, user=self._user, journey=self._journey)

    def _get_owner_id(self, entity: Entity) -> UUID:
        return self._user.id if entity.is_private else self._journey.id

    def _create_row(self, edit: Edit) -> Row:
        row = create_row(edit.entity, edit.key)
        if edit.entity.author_column:
            row[edit.entity.author_column] = self._user.id
        return row

    def _get_count_change(self, entity: Entity, key: str, row: Row) -> int:
        return is_live(row) - is_live(self._rows[entity].get(key))

    def _check_limit(self, entity: Entity, key: str, row: Row) -> None:
        """A journey that a link took past a limit can still edit and delete its records."""
        if entity.limit is None or self._get_count_change(entity, key, row) <= 0:
            return
        if entity in self._live_counts and self._live_counts[entity] >= entity.limit.max_count:
            raise LimitExceededError(entity.limit.message)

    def _put_row(self, entity: Entity, key: str, row: Row) -> None:
        if entity in self._live_counts:
            self._live_counts[entity] += self._get_count_change(entity, key, row)
        self._rows[entity][key] = self._changed_rows[entity][key] = row

    def _apply_property(self, edit: Edit) -> None:
        """A property is written once. A later edit of it is acknowledged and has no effect."""
        property_id = UUID(edit.key)
        if property_id in self._properties or edit.key in self._rows[PROPERTY]:
            self._attach_property(property_id)
            self.resend(edit)
            return
        require_columns(PROPERTY, edit.values)
        self._add_journey_property(property_id, self._now)
        facts = dict.fromkeys(PROPERTY.fields_schema.model_fields) | edit.values
        self._new_properties.append(
            facts | {"id": property_id, "source": "manual", "updated_at": self._now}
        )

    def _attach_property(self, property_id: UUID) -> None:
        """Any journey may attach a feed listing; another journey's manual property is unknown."""
        if str(property_id) in self._rows[PROPERTY]:
            return
        stored_property = self._properties.get(property_id)
        if stored_property is None or stored_property.source != "feed":
            raise NotFoundError("That home is no longer available.")
        self._add_journey_property(property_id, stored_property.updated_at)

    def _add_journey_property(self, property_id: UUID, updated_at: datetime) -> None:
        key = str(property_id)
        row = create_row(PROPERTY, key) | {"property_updated_at": updated_at}
        self._check_limit(PROPERTY, key, row)
        self._put_row(PROPERTY, key, row)
