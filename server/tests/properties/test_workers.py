import subprocess
import sys
from itertools import repeat

import pytest

from gable.migrations import SERVER_DIRECTORY
from gable.properties.importing import batches
from gable.properties.importing.batches import BATCH_BYTES, MAX_BATCH_ITEM_COUNT, create_batches
from gable.properties.importing.parser import parse_lines
from gable.properties.importing.reader import InvalidFileError, read_rows
from gable.properties.importing.workers import parse_in_parallel
from tests.properties.feed import build_listing, encode_listings

IDLE_POOL_SCRIPT = """
import os, time
from gable.properties.importing.workers import create_worker_pool
pool = create_worker_pool()
print(pool.submit(os.getpid).result(), flush=True)
time.sleep(60)
"""


def test_batch_ends_with_item_that_reaches_byte_limit():
    items = [b"a" * (BATCH_BYTES // 2)] * 5

    assert [len(batch) for batch in create_batches(items)] == [2, 2, 1]


def test_batch_of_short_items_ends_at_item_limit():
    items = [b"{}"] * (MAX_BATCH_ITEM_COUNT + 1)

    assert [len(batch) for batch in create_batches(items)] == [MAX_BATCH_ITEM_COUNT, 1]


def test_parallel_result_equals_sequential_result(monkeypatch):
    monkeypatch.setattr(batches, "BATCH_BYTES", 500)
    listings = (build_listing(str(index), price=index % 7) for index in range(100))
    lines = [b"\n", *encode_listings(*listings), b"["]

    assert list(parse_in_parallel(lines)) == parse_lines(lines)


def test_stops_reading_endless_invalid_input():
    with pytest.raises(InvalidFileError, match="line 20: invalid JSON"):
        list(read_rows(parse_in_parallel(repeat(b"x" * 1000))))


def test_worker_does_not_import_sqlalchemy():
    script = "import sys, gable.properties.importing.workers; print('sqlalchemy' in sys.modules)"

    output = subprocess.check_output([sys.executable, "-c", script], cwd=SERVER_DIRECTORY)

    assert output.strip() == b"False"


def test_worker_exits_when_parent_is_killed():
    command = [sys.executable, "-c", IDLE_POOL_SCRIPT]
    with subprocess.Popen(command, cwd=SERVER_DIRECTORY, stdout=subprocess.PIPE) as parent:
        assert parent.stdout.readline().strip().isdigit(), "The script printed no worker pid"

        parent.kill()

        # The worker shares the pipe, which reaches its end only when the worker has exited.
        assert parent.communicate(timeout=30)[0] == b""
