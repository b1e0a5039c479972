"""Applies the rules of a whole file to its parsed lines."""

from collections.abc import Iterable, Iterator
from hashlib import blake2b

from gable.properties.importing.parser import InvalidLine, ParsedLine, ValidLine

MAX_PROBLEM_COUNT = 20


class InvalidFileError(Exception):
    """The message has one line for each problem."""


def hash_external_id(external_id: str) -> bytes:
    """Every id of a file is remembered, so its size in memory must not grow with its length."""
    return blake2b(external_id.encode(), digest_size=16).digest()


def read_rows(lines: Iterable[ParsedLine]) -> Iterator[bytes]:
    """Raises `InvalidFileError` at the end of `lines`, or at `MAX_PROBLEM_COUNT` problems."""
    problems: list[str] = []
    first_line_numbers: dict[bytes, int] = {}
    for line_number, line in enumerate(lines, start=1):
        if isinstance(line, ValidLine):
            id_hash = hash_external_id(line.external_id)
            first_line_number = first_line_numbers.setdefault(id_hash, line_number)
            if first_line_number != line_number:
                problem = f"externalId: {line.external_id!r} repeats line {first_line_number}"
                problems.append(f"line {line_number}: {problem}")
            if not problems:
                yield line.encoded_row
        elif isinstance(line, InvalidLine):
            problems += (f"line {line_number}: {problem}" for problem in line.problems)
            # The line was read only in part, so later line numbers would be wrong.
            if line.is_oversized:
                break
        if len(problems) >= MAX_PROBLEM_COUNT:
            break
    if problems:
        raise InvalidFileError("\n".join(problems))
