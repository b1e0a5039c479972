"""`python -m dev`: prepare the database at `DATABASE_URL`, then serve on `PORT`."""

import asyncio

import uvicorn
from sqlalchemy.exc import ArgumentError, OperationalError

from dev.app import create_dev_app, create_dev_context
from dev.database import ForeignDatabaseError, prepare_database
from dev.settings import DevSettings
from gable.commands import exit_with_error
from gable.logs import configure_logging
from gable.main import UVICORN_OPTIONS


async def prepare_dev_database(settings: DevSettings) -> None:
    context = create_dev_context(settings)
    try:
        await prepare_database(context)
    finally:
        await context.close()


def serve_dev_api() -> None:
    configure_logging()
    settings = DevSettings()
    try:
        asyncio.run(prepare_dev_database(settings))
    except OperationalError as error:
        exit_with_error(f"Cannot use the database at DATABASE_URL: {error.orig}")
    except ArgumentError:
        exit_with_error("DATABASE_URL must have the form mysql://user:password@host:port/name")
    except ForeignDatabaseError as error:
        exit_with_error(str(error))
    app = create_dev_app(create_dev_context(settings))
    uvicorn.run(app, host=settings.host, port=settings.port, **UVICORN_OPTIONS)


if __name__ == "__main__":
    serve_dev_api()
