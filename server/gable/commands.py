"""Runs the async body of a CLI command with the production collaborators."""

import asyncio
from collections.abc import Awaitable, Callable
from typing import NoReturn, TypeVar

import typer
from sqlalchemy.exc import OperationalError

import gable.models  # noqa: F401 (a flush resolves foreign keys to other domains' tables)
from gable.config import Settings
from gable.context import AppContext
from gable.logs import configure_logging
from gable.production import create_production_context

Result = TypeVar("Result")


def exit_with_error(message: str) -> NoReturn:
    typer.echo(message, err=True)
    raise SystemExit(1)


def run_command(command: Callable[[AppContext], Awaitable[Result]]) -> Result:
    async def run_and_close() -> Result:
        context = create_production_context(Settings())
        try:
            return await command(context)
        finally:
            await context.close()

    configure_logging()
    try:
        return asyncio.run(run_and_close())
    except OperationalError as error:
        exit_with_error(f"Cannot use the database at DATABASE_URL: {error.orig}")
