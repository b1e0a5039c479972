"""The base of every request and response body, and the value types they share."""

import re
from datetime import UTC, datetime
from decimal import Decimal
from typing import Annotated

from pydantic import (
    AfterValidator,
    AwareDatetime,
    BaseModel,
    BeforeValidator,
    ConfigDict,
    Field,
    PlainSerializer,
    WithJsonSchema,
)
from pydantic.alias_generators import to_camel

DECIMAL_PATTERN = r"^[0-9]{1,12}(\.[0-9]{1,20})?$"
MAX_AMOUNT = 100_000_000
MIN_YEAR, MAX_YEAR = 1970, 9000


class ApiSchema(BaseModel):
    """snake_case in Python and camelCase in JSON. `model_validate` accepts an ORM instance."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
    )


def parse_decimal(value: object) -> Decimal:
    """Rejects JSON numbers, which have already been rounded to a float."""
    if isinstance(value, Decimal):
        return value
    if isinstance(value, str) and re.fullmatch(DECIMAL_PATTERN, value):
        return Decimal(value)
    raise ValueError("Enter a number of 0 or more, such as 1250.50.")


def format_decimal(value: Decimal) -> str:
    return f"{value.normalize():f}"


def convert_to_utc(value: datetime) -> datetime:
    if not MIN_YEAR <= value.year <= MAX_YEAR:
        raise ValueError(f"Enter a date between {MIN_YEAR} and {MAX_YEAR}.")
    return value.astimezone(UTC)


def format_timestamp(value: datetime) -> str:
    """The format of JavaScript's `toISOString`, so that a value round-trips unchanged."""
    return value.isoformat(timespec="milliseconds").replace("+00:00", "Z")


DecimalString = Annotated[
    Decimal,
    BeforeValidator(parse_decimal),
    PlainSerializer(format_decimal, when_used="json"),
    WithJsonSchema({"type": "string", "pattern": DECIMAL_PATTERN}),
]
Money = Annotated[DecimalString, Field(le=MAX_AMOUNT, decimal_places=2)]
Price = Annotated[DecimalString, Field(gt=0, le=MAX_AMOUNT, decimal_places=2)]
Percent = Annotated[DecimalString, Field(le=100, decimal_places=10)]
Timestamp = Annotated[
    AwareDatetime,
    AfterValidator(convert_to_utc),
    PlainSerializer(format_timestamp, when_used="json"),
    WithJsonSchema({"type": "string", "format": "date-time"}),
]
