"""The union of two journeys' records. `first` is always the code owner's."""

from collections.abc import Callable
from functools import reduce
from typing import Any, get_args

from gable.journeys.models import StageStatus
from gable.sync.entities import JOURNEY, SAVED_HOME, STAGE, TASK, Entity, Row, is_live

JourneyRecords = dict[Entity, dict[str, Row]]

NOTES_SEPARATOR = "\n\n"


def join_notes(first: str, second: str) -> str:
    """Paragraphs that both hold, as after an unlink, appear once."""
    paragraphs = first.split(NOTES_SEPARATOR)
    paragraphs += [text for text in second.split(NOTES_SEPARATOR) if text not in paragraphs]
    return NOTES_SEPARATOR.join(text for text in paragraphs if text)


def choose_later_status(first: str, second: str) -> str:
    return max(first, second, key=get_args(StageStatus).index)


# The column of each entity whose two values are combined, rather than one being chosen.
COMBINED_COLUMNS: dict[Entity, tuple[str, Callable[[Any, Any], Any]]] = {
    JOURNEY: ("current_stage", max),
    STAGE: ("status", choose_later_status),
    TASK: ("done", max),
    SAVED_HOME: ("notes", join_notes),
}


def merge_rows(entity: Entity, first: Row, second: Row) -> Row:
    if is_live(first) != is_live(second):
        return first if is_live(first) else second
    first_times = first["edit_times"]
    newer_times = {
        column: edited_at_ms
        for column, edited_at_ms in second["edit_times"].items()
        if edited_at_ms > first_times.get(column, -1)
    }
    row = first | {"edit_times": first_times | newer_times}
    # The code owner's journey profile is kept whole, so both phones show the same starter tasks.
    if entity is not JOURNEY:
        row |= {column: second[column] for column in newer_times}
    if entity in COMBINED_COLUMNS:
        column, combine = COMBINED_COLUMNS[entity]
        values = [source[column] for source in (first, second) if source[column] is not None]
        row[column] = reduce(combine, values) if values else None
    return row


def merge_journeys(first: JourneyRecords, second: JourneyRecords) -> JourneyRecords:
    merged: JourneyRecords = {}
    for entity, first_rows in first.items():
        merged[entity] = first_rows | second[entity]
        for key in first_rows.keys() & second[entity].keys():
            merged[entity][key] = merge_rows(entity, first_rows[key], second[entity][key])
    # A removed home's notes are invisible to their author, who cannot have agreed to share them.
    merged[SAVED_HOME] = {
        key: row if is_live(row) else row | {"notes": None}
        for key, row in merged[SAVED_HOME].items()
    }
    return merged
