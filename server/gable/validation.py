"""Turns Pydantic's validation errors into messages for the user."""

from collections.abc import Iterable, Mapping
from typing import Any

from pydantic.alias_generators import to_snake

from gable.errors import InvalidInputError

REQUEST_SECTIONS = {"body", "query", "path", "header"}
DEFAULT_MESSAGE = "This isn't a valid value."
MESSAGES_BY_ERROR_TYPE = {
    "missing": "This is required.",
    "extra_forbidden": "This isn't a known field.",
    "string_too_short": "This is required.",
    "string_too_long": "Use at most {max_length:,} characters.",
    "too_long": "Use at most {max_length:,} items.",
    "greater_than": "Enter more than {gt:,}.",
    "greater_than_equal": "Enter {ge:,} or more.",
    "less_than": "Enter less than {lt:,}.",
    "less_than_equal": "Enter {le:,} or less.",
    "decimal_max_places": "Use at most {decimal_places} decimal places.",
    # The text of a ValueError raised by one of our validators is written for the user.
    "value_error": "{error}",
}


def get_field_name(error: Mapping[str, Any]) -> str:
    names = (part for part in error["loc"] if isinstance(part, str))
    return ".".join(name for name in names if name not in REQUEST_SECTIONS) or "request"


def format_error_message(error: Mapping[str, Any]) -> str:
    template = MESSAGES_BY_ERROR_TYPE.get(error["type"], DEFAULT_MESSAGE)
    return template.format_map(error.get("ctx", {}))


def create_field_error(field_errors: dict[str, str]) -> InvalidInputError:
    """The summary message describes the first of `field_errors`."""
    field_name, message = next(iter(field_errors.items()))
    label = to_snake(field_name.rpartition(".")[2]).replace("_", " ").capitalize()
    return InvalidInputError(f"{label}: {message}", field_errors=field_errors)


def convert_validation_errors(errors: Iterable[Mapping[str, Any]]) -> InvalidInputError:
    return create_field_error(
        {get_field_name(error): format_error_message(error) for error in errors}
    )
