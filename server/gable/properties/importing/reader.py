"""Applies the rules of a whole file to its parsed lines."""

from collections.abc import Iterable, Iterator

from gable.properties.importing.parser import InvalidLine, ParsedLine, ValidLine

MAX_PROBLEM_COUNT = 20


class InvalidFileError(Exception):
    """The message has one line for each problem."""


def read_rows(lines: Iterable[ParsedLine]) -> Iterator[bytes]:
    """Raises `InvalidFileError` at the end of `lines`, or at `MAX_PROBLEM_COUNT` problems."""
    problems: list[str] = []
    line_numbers_by_id: dict[str, int] = {}
    for line_number, line in enumerate(lines, start=1):
        match line:
            case InvalidLine():
                problems += (f"line {line_number}: {problem}" for problem in line.problems)
                # The file was read only part-way into the line, so later numbers would be wrong.
                if line.is_oversized:
                    break
            case ValidLine(external_id) if external_id in line_numbers_by_id:
                problems.append(
                    f"line {line_number}: externalId: {external_id!r} "
                    f"repeats line {line_numbers_by_id[external_id]}"
                )
            case ValidLine(external_id, encoded_row):
                line_numbers_by_id[external_id] = line_number
                if not problems:
                    yield encoded_row
        if len(problems) >= MAX_PROBLEM_COUNT:
            break
    if problems:
        raise InvalidFileError("\n".join(problems))
