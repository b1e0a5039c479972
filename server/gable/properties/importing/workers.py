"""Parses a file's lines in worker processes, while the parent sends rows to the database."""

import multiprocessing
import os
import signal
from collections import deque
from collections.abc import Generator, Iterable
from concurrent.futures import Executor, Future, ProcessPoolExecutor
from threading import Thread

from gable.properties.importing.batches import create_batches
from gable.properties.importing.parser import ParsedLine, parse_lines

# Two workers produce rows about as fast as the database stages them.
WORKER_COUNT = 2
MAX_PENDING_BATCH_COUNT = 2 * WORKER_COUNT


def exit_after_parent() -> None:
    if parent := multiprocessing.parent_process():
        parent.join()
        os._exit(1)


def initialize_worker() -> None:
    """The parent handles Ctrl-C. If it is killed, an idle worker would otherwise wait forever."""
    signal.signal(signal.SIGINT, signal.SIG_IGN)
    Thread(target=exit_after_parent, daemon=True).start()


def create_worker_pool() -> Executor:
    context = multiprocessing.get_context("spawn")
    return ProcessPoolExecutor(WORKER_COUNT, context, initializer=initialize_worker)


def parse_in_parallel(lines: Iterable[bytes]) -> Generator[ParsedLine, None, None]:
    """Keeps the order of `lines`. The workers exit when the generator ends or is closed."""
    # `Executor.map` would read the whole file into memory first.
    pending: deque[Future[list[ParsedLine]]] = deque()
    with create_worker_pool() as pool:
        for batch in create_batches(lines):
            pending.append(pool.submit(parse_lines, batch))
            if len(pending) > MAX_PENDING_BATCH_COUNT:
                yield from pending.popleft().result()
        for future in pending:
            yield from future.result()
