"""Keyset paging: a cursor holds the sort keys of the last listing of a page."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Mapping
from typing import Annotated, Any, Self
from uuid import UUID

from pydantic import AfterValidator, AwareDatetime, Field
from sqlalchemy import BindParameter, ColumnElement, SQLColumnExpression, and_, bindparam, or_

from gable.schemas import ApiSchema, Price, convert_to_utc
from gable.validation import create_field_error

SortKeys = Mapping[str, SQLColumnExpression[Any]]


class Cursor(ApiSchema):
    score: int = Field(ge=0, le=100)
    price: Price
    # Not a `Timestamp`, which drops microseconds.
    listed_at: Annotated[AwareDatetime, AfterValidator(convert_to_utc)]
    id: UUID

    @classmethod
    def decode(cls, text: str) -> Self:
        try:
            return cls.model_validate_json(urlsafe_b64decode(text))
        except ValueError:
            raise create_field_error({"cursor": "Refresh the list and try again."}) from None

    def encode(self) -> str:
        return urlsafe_b64encode(self.model_dump_json().encode()).decode()

    def to_parameters(self) -> dict[str, Any]:
        """The values of the bind parameters of `create_cursor_condition`."""
        return {f"cursor_{name}": value for name, value in self}


def create_cursor_condition(sort_keys: SortKeys, *, is_ascending: bool) -> ColumnElement[bool]:
    """Match the rows after a cursor. MySQL uses no index range for a tuple comparison."""
    equal_keys: list[ColumnElement[bool]] = []
    alternatives = []
    for name, column in sort_keys.items():
        value: BindParameter[Any] = bindparam(f"cursor_{name}")
        alternatives.append(and_(*equal_keys, column > value if is_ascending else column < value))
        equal_keys.append(column == value)
    return or_(*alternatives)
