from collections.abc import Iterator
from concurrent.futures import BrokenExecutor
from contextlib import closing
from functools import partial
from pathlib import Path
from typing import Annotated

import typer
from tqdm import tqdm

from gable.commands import exit_with_error, run_command
from gable.context import AppContext
from gable.properties.importing.parser import MAX_LINE_BYTES
from gable.properties.importing.reader import InvalidFileError, read_rows
from gable.properties.importing.workers import parse_in_parallel
from gable.properties.importing.writer import ImportSummary, import_listings

commands = typer.Typer()


def read_lines(path: Path) -> Iterator[bytes]:
    """Shows a progress bar when standard error is a terminal."""
    progress = tqdm(total=path.stat().st_size, unit="B", unit_scale=True, disable=None)
    with path.open("rb") as file, progress:
        for line in iter(partial(file.readline, MAX_LINE_BYTES + 1), b""):
            progress.update(len(line))
            yield line


async def import_file(context: AppContext, *, path: Path) -> ImportSummary:
    with closing(parse_in_parallel(read_lines(path))) as parsed_lines:
        async with context.begin_transaction() as session:
            return await import_listings(session, read_rows(parsed_lines))


@commands.command("import-properties")
def import_properties(
    path: Annotated[Path, typer.Argument(metavar="FILE", exists=True, dir_okay=False)],
) -> None:
    """Add or update listings from a JSON Lines file. A bad row leaves the feed unchanged."""
    try:
        summary = run_command(partial(import_file, path=path))
    except InvalidFileError as error:
        exit_with_error(f"{error}\nNothing was imported from {path}.")
    except BrokenExecutor:
        exit_with_error(f"A worker process exited unexpectedly.\nNothing was imported from {path}.")
    typer.echo(
        f"{summary.added_count} added, {summary.updated_count} updated, "
        f"{summary.unchanged_count} unchanged"
    )
