from typing import TYPE_CHECKING, Annotated, Any, Literal, Union

from pydantic import AwareDatetime, Field, PlainValidator, create_model

from gable.errors import ErrorResponse
from gable.journeys.schemas import JourneySummary
from gable.schemas import ApiSchema, Timestamp
from gable.sync.entities import ENTITIES_BY_NAME, Entity
from gable.sync.models import MAX_MUTATION_ID_LENGTH

MAX_MUTATION_COUNT = 500


def require_object(value: object) -> dict[str, Any]:
    if not isinstance(value, dict):
        raise ValueError("This must be an object.")
    return value


class Change(ApiSchema):
    """A record's complete fields, without those that are null."""

    key: str
    edited_at: Timestamp = Field(description="The latest edit time of any of the fields.")


def create_change_schema(entity: Entity) -> type[Change]:
    return create_model(
        f"{entity.name[0].upper()}{entity.name[1:]}Change",
        __base__=Change,
        entity=Literal[entity.name],
        fields=entity.record_schema,
    )


CHANGE_SCHEMAS = {entity: create_change_schema(entity) for entity in ENTITIES_BY_NAME.values()}
FIELDS_SCHEMAS = tuple(entity.fields_schema for entity in ENTITIES_BY_NAME.values())

if TYPE_CHECKING:
    AnyChange = Change
else:
    AnyChange = Annotated[Union[*CHANGE_SCHEMAS.values()], Field(discriminator="entity")]


class Mutation(ApiSchema):
    """`entity`, `key` and `fields` are validated singly, so one bad edit blocks no other."""

    id: str = Field(pattern=rf"^[A-Za-z0-9_-]{{1,{MAX_MUTATION_ID_LENGTH}}}$")
    entity: str = Field(json_schema_extra={"enum": list(ENTITIES_BY_NAME)})
    key: str
    fields: Annotated[
        dict[str, Any],
        PlainValidator(require_object, json_schema_input_type=Union[*FIELDS_SCHEMAS]),
    ]
    edited_at: AwareDatetime


class SyncRequest(ApiSchema):
    cursor: str | None = Field(None, max_length=64)
    mutations: list[Mutation] = Field(default_factory=list, max_length=MAX_MUTATION_COUNT)


class Rejection(ErrorResponse):
    mutation_id: str


class SyncResponse(ApiSchema):
    cursor: str
    server_time: Timestamp
    is_snapshot: bool = Field(description="`changes` replaces every record that the phone holds.")
    journey: JourneySummary
    changes: list[AnyChange]
    rejections: list[Rejection]
