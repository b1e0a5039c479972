"""Validates and encodes single lines of JSON Lines.

This runs in worker processes. It must not import SQLAlchemy, which doubles a worker's memory.
"""

import json
import reprlib
from collections.abc import Mapping
from decimal import Decimal
from typing import Any, NamedTuple

from pydantic import ValidationError

from gable.properties.importing.encoding import encode_row
from gable.properties.importing.rows import ListingRow

MAX_LINE_BYTES = 256 * 1024

JSON_DECODER = json.JSONDecoder(parse_float=Decimal)


class ValidLine(NamedTuple):
    external_id: str
    encoded_row: bytes


class InvalidLine(NamedTuple):
    problems: list[str]
    is_oversized: bool = False


# None stands for a blank line.
ParsedLine = ValidLine | InvalidLine | None


def parse_json_object(line: bytes) -> dict[str, Any] | None:
    """Returns None for a blank line, and raises a `ValueError` that names the cause."""
    if len(line) > MAX_LINE_BYTES:
        raise ValueError(f"exceeds {MAX_LINE_BYTES} bytes; expected one JSON object per line")
    try:
        text = line.decode("utf-8-sig").strip()
        value = JSON_DECODER.decode(text) if text else None
    except UnicodeDecodeError:
        raise ValueError("is not UTF-8; save the file with that encoding") from None
    except json.JSONDecodeError as error:
        cause = f"invalid JSON at column {error.colno} ({error.msg})"
        raise ValueError(f"{cause}; expected one JSON object per line") from None
    except RecursionError:
        raise ValueError("JSON is nested too deeply") from None
    if text and not isinstance(value, dict):
        raise ValueError("expected one JSON object per line, not an array or a bare value")
    return value


def describe_field_error(error: Mapping[str, Any]) -> str:
    field_name = ".".join(map(str, error["loc"]))
    if error["type"] == "missing":
        return f"{field_name}: a value is required"
    if error["type"] == "extra_forbidden":
        return f"{field_name}: unknown field"
    message = error["msg"].removeprefix("Value error, ").removesuffix(".")
    value = error["input"]
    value_text = str(value) if isinstance(value, Decimal) else reprlib.repr(value)
    return f"{field_name}: {message} (got {value_text})"


def describe_error(error: ValueError) -> list[str]:
    if isinstance(error, ValidationError):
        return [describe_field_error(field_error) for field_error in error.errors()]
    return [str(error)]


def parse_row(line: bytes) -> ListingRow | None:
    fields = parse_json_object(line)
    return None if fields is None else ListingRow.model_validate(fields)


def parse_line(line: bytes) -> ParsedLine:
    try:
        row = parse_row(line)
    except ValueError as error:
        return InvalidLine(describe_error(error), is_oversized=len(line) > MAX_LINE_BYTES)
    return None if row is None else ValidLine(row.external_id, encode_row(row))


def parse_lines(lines: list[bytes]) -> list[ParsedLine]:
    return [parse_line(line) for line in lines]
