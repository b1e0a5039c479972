from datetime import UTC, datetime
from decimal import Decimal

import pytest

from gable.properties.importing.parser import MAX_LINE_BYTES, parse_lines, parse_row
from gable.properties.importing.reader import (
    MAX_PROBLEM_COUNT,
    InvalidFileError,
    read_rows,
)
from tests.properties.feed import build_listing, encode_listings


def get_problems(lines):
    with pytest.raises(InvalidFileError) as raised:
        list(read_rows(parse_lines(lines)))
    return str(raised.value).splitlines()


def test_reads_bom_crlf_blank_lines_and_accents():
    first, second = encode_listings(build_listing("a", area="Dún Laoghaire"), build_listing("b"))
    lines = [b"\xef\xbb\xbf" + first.replace(b"\n", b"\r\n"), b"\r\n", b"  \n", second.rstrip()]

    assert [row.area for row in map(parse_row, lines) if row] == ["Dún Laoghaire", "Cheadle"]


@pytest.mark.parametrize(
    ("fields", "attribute", "expected"),
    [
        ({"price": 325000}, "price", Decimal("325000")),
        ({"price": 325000.1}, "price", Decimal("325000.10")),
        ({"price": " 325,000.50 "}, "price", Decimal("325000.50")),
        ({"externalId": 42}, "external_id", "42"),
        ({"bedrooms": "3"}, "bedrooms", 3),
        ({"bedrooms": ""}, "bedrooms", None),
        ({"region": "Northern Ireland"}, "region", "northern_ireland"),
        ({"energyRating": "b2"}, "energy_rating", "B2"),
        ({"listedAt": "2026-01-31"}, "listed_at", datetime(2026, 1, 31, tzinfo=UTC)),
    ],
)
def test_normalizes_value(fields, attribute, expected):
    [row] = map(parse_row, encode_listings(build_listing("a", **fields)))

    assert getattr(row, attribute) == expected


@pytest.mark.parametrize(
    "fields",
    [
        {"price": "325.000"},
        {"price": "3250,50"},
        {"price": "€325000"},
        {"price": 0},
        {"price": 1e300},
        {"price": True},
        {"price": float("nan")},
        {"price": None},
        {"groundRent": -1},
        {"lat": float("nan")},
        {"area": "?"},
        {"region": "france"},
        {"bedroms": 3},
        {"listedAt": "01/02/2026"},
        {"listingUrl": "javascript:alert(1)"},
        {"photoUrls": ["http://example.com/a.jpg"]},
    ],
    ids=str,
)
def test_names_line_and_field_of_invalid_value(fields):
    [problem] = get_problems(encode_listings(build_listing("a"), build_listing("b", **fields)))

    assert problem.startswith(f"line 2: {next(iter(fields))}")


@pytest.mark.parametrize(
    ("line", "expected_cause"),
    [
        pytest.param(b'{"externalId": ', "invalid JSON", id="truncated"),
        pytest.param(b"[]", "not an array", id="array"),
        pytest.param('{"area": "Dún"}'.encode("cp1252"), "not UTF-8", id="cp1252"),
        pytest.param(b"[" * 100_000, "nested too deeply", id="nested"),
        pytest.param(b" " * (MAX_LINE_BYTES + 1), "exceeds", id="oversized"),
    ],
)
def test_names_cause_of_unreadable_line(line, expected_cause):
    assert expected_cause in get_problems([line])[0]


def test_names_both_lines_of_repeated_external_id():
    lines = encode_listings(build_listing("a"), build_listing("b"), build_listing("a"))

    assert get_problems(lines) == ["line 3: externalId: 'a' repeats line 1"]


def test_stops_reading_at_problem_limit():
    assert len(get_problems([b"x\n"] * 100)) == MAX_PROBLEM_COUNT
