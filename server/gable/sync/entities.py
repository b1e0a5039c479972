"""The synced entities: each one's table, key, schemas and limit."""

from collections.abc import Callable, Mapping
from dataclasses import dataclass, field
from functools import cached_property
from typing import Any, cast
from uuid import UUID

from sqlalchemy import Table

from gable.budgets.models import Budget, BudgetScenario, Preferences
from gable.budgets.schemas import BudgetFields, PreferencesFields, ScenarioFields
from gable.database import Base
from gable.homes import schemas as homes
from gable.homes.models import JourneyProperty, Photo, Rating, SavedHome
from gable.journeys import schemas as journeys
from gable.journeys.models import STAGE_COUNT, JourneyState, Stage, Task
from gable.properties.facts import PropertyFacts
from gable.properties.records import PropertyRecord
from gable.schemas import ApiSchema

SINGLETON_KEY = "current"
UUID_PATTERN = r"[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}"

Row = dict[str, Any]


def is_live(row: Row | None) -> bool:
    return row is not None and not row.get("is_deleted")


@dataclass(frozen=True)
class RecordLimit:
    """Deleted records do not count."""

    max_count: int
    message: str


@dataclass(frozen=True, eq=False)
class Entity:
    name: str
    model: type[Base]
    # What a phone may write, and what it receives.
    fields_schema: type[ApiSchema]
    record_schema: type[ApiSchema]
    # A key is the values of these columns joined by ":", each parsed by its function.
    key_columns: Mapping[str, Callable[[str], Any]] = field(default_factory=dict)
    key_pattern: str = SINGLETON_KEY
    is_private: bool = False
    required_columns: tuple[str, ...] = ()
    author_column: str | None = None
    limit: RecordLimit | None = None

    @property
    def table(self) -> Table:
        return cast(Table, self.model.__table__)

    @property
    def owner_column(self) -> str:
        return "user_id" if self.is_private else "journey_id"

    @cached_property
    def read_only_fields(self) -> set[str | None]:
        writable_names = self.fields_schema.model_fields
        record_fields = self.record_schema.model_fields.items()
        return {info.alias for name, info in record_fields if name not in writable_names}

    def parse_key(self, key: str) -> Row:
        columns = zip(self.key_columns.items(), key.split(":"), strict=False)
        return {name: parse(text) for (name, parse), text in columns}

    def format_key(self, row: Row) -> str:
        return ":".join(str(row[name]) for name in self.key_columns) or SINGLETON_KEY


BUDGET = Entity("budget", Budget, BudgetFields, BudgetFields, is_private=True)
PREFERENCES = Entity(
    "preferences", Preferences, PreferencesFields, PreferencesFields, is_private=True
)
SCENARIO = Entity(
    "scenario",
    BudgetScenario,
    ScenarioFields,
    ScenarioFields,
    key_columns={"id": UUID},
    key_pattern=UUID_PATTERN,
    is_private=True,
    required_columns=("name",),
    limit=RecordLimit(200, "You can keep up to 200 scenarios. Delete one to save another."),
)
JOURNEY = Entity("journey", JourneyState, journeys.JourneyFields, journeys.JourneyRecord)
STAGE = Entity(
    "stage",
    Stage,
    journeys.StageFields,
    journeys.StageFields,
    key_columns={"stage_index": int},
    key_pattern=f"[1-{STAGE_COUNT}]",
)
TASK = Entity(
    "task",
    Task,
    journeys.TaskFields,
    journeys.TaskRecord,
    key_columns={"task_key": str},
    key_pattern=rf"{UUID_PATTERN}|starter\.[A-Za-z0-9_.-]{{1,56}}",
    author_column="created_by",
    limit=RecordLimit(2000, "A journey can have up to 2,000 tasks. Delete one to add another."),
)
PROPERTY = Entity(
    "property",
    JourneyProperty,
    PropertyFacts,
    PropertyRecord,
    key_columns={"property_id": UUID},
    key_pattern=UUID_PATTERN,
    required_columns=("address", "price", "region"),
    # Removing a saved home keeps its property, so this bounds the homes ever added.
    limit=RecordLimit(10_000, "A journey can have added up to 10,000 homes in all."),
)
SAVED_HOME = Entity(
    "savedHome",
    SavedHome,
    homes.SavedHomeFields,
    homes.SavedHomeRecord,
    key_columns={"property_id": UUID},
    key_pattern=UUID_PATTERN,
    author_column="saved_by",
    limit=RecordLimit(1000, "You can save up to 1,000 homes. Remove one to save another."),
)
RATING = Entity(
    "rating",
    Rating,
    homes.RatingFields,
    homes.RatingRecord,
    key_columns={"property_id": UUID, "user_id": UUID},
    key_pattern=f"{UUID_PATTERN}:{UUID_PATTERN}",
)
PHOTO = Entity(
    "photo",
    Photo,
    homes.PhotoFields,
    homes.PhotoRecord,
    key_columns={"id": UUID},
    key_pattern=UUID_PATTERN,
    author_column="uploaded_by",
)

PRIVATE_ENTITIES = (BUDGET, PREFERENCES, SCENARIO)
SHARED_ENTITIES = (JOURNEY, STAGE, TASK, PROPERTY, SAVED_HOME, RATING, PHOTO)
ENTITIES_BY_NAME = {entity.name: entity for entity in (*PRIVATE_ENTITIES, *SHARED_ENTITIES)}
