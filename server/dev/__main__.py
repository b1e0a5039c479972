"""`python -m dev`: prepare the database at `DATABASE_URL`, then serve on `PORT`."""

import uvicorn

from dev.app import create_dev_app, create_dev_context
from dev.database import prepare_database, run_database_task
from dev.settings import DevSettings
from gable.logs import configure_logging
from gable.serving import UVICORN_OPTIONS


async def prepare_dev_database(settings: DevSettings) -> None:
    context = create_dev_context(settings)
    try:
        await prepare_database(context)
    finally:
        await context.close()


def serve_dev_api() -> None:
    configure_logging()
    settings = DevSettings()
    run_database_task(prepare_dev_database(settings))
    app = create_dev_app(create_dev_context(settings))
    uvicorn.run(
        app, host=settings.host, port=settings.port, log_level=settings.log_level, **UVICORN_OPTIONS
    )


if __name__ == "__main__":
    serve_dev_api()
