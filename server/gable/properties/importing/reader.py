"""Reads JSON Lines into validated rows, one line at a time."""

import json
import reprlib
from collections.abc import Iterable, Iterator, Mapping
from decimal import Decimal
from typing import Any

from pydantic import ValidationError

from gable.properties.importing.rows import ListingRow

MAX_LINE_BYTES = 256 * 1024
MAX_PROBLEM_COUNT = 20

JSON_DECODER = json.JSONDecoder(parse_float=Decimal)


class InvalidFileError(Exception):
    """The message has one line for each problem."""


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


def read_rows(lines: Iterable[bytes]) -> Iterator[ListingRow]:
    """Raises `InvalidFileError` at the end of `lines`, or at `MAX_PROBLEM_COUNT` problems."""
    problems: list[str] = []
    line_numbers_by_id: dict[str, int] = {}
    for line_number, line in enumerate(lines, start=1):
        try:
            if (fields := parse_json_object(line)) is None:
                continue
            row = ListingRow.model_validate(fields)
            first_line_number = line_numbers_by_id.setdefault(row.external_id, line_number)
            if first_line_number != line_number:
                raise ValueError(
                    f"externalId: {row.external_id!r} repeats line {first_line_number}"
                )
        except ValueError as error:
            problems += (f"line {line_number}: {problem}" for problem in describe_error(error))
        # After an oversized line the reader is mid-line, and line numbers would be wrong.
        if len(problems) >= MAX_PROBLEM_COUNT or len(line) > MAX_LINE_BYTES:
            break
        if not problems:
            yield row
    if problems:
        raise InvalidFileError("\n".join(problems))
