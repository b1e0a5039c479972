from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from typing import Any

from fastapi import FastAPI

from gable.body_limits import BodyLimitMiddleware
from gable.cache_control import NoStoreMiddleware
from gable.context import AppContext
from gable.error_handlers import register_error_handlers
from gable.errors import ErrorResponse
from gable.jobs import create_scheduler
from gable.routes import create_api_router

# The options of every uvicorn server that runs this app.
UVICORN_OPTIONS: dict[str, Any] = {
    "ws_max_size": 64 * 1024,
    "ws_per_message_deflate": False,
    "timeout_graceful_shutdown": 10,
    # Longer than proxies and HTTP clients keep an idle connection, so they close it first and never
    # send a request on one that the server is closing.
    "timeout_keep_alive": 75,
    "server_header": False,
}


@asynccontextmanager
async def run_background_services(app: FastAPI) -> AsyncIterator[None]:
    context: AppContext = app.state.context
    scheduler = create_scheduler(context)
    await context.event_broker.start()
    scheduler.start()
    yield
    scheduler.shutdown()
    await context.close()


def create_app(context: AppContext) -> FastAPI:
    app = FastAPI(
        title="Gable API",
        version="1.0.0",
        openapi_url=None,
        lifespan=run_background_services,
        generate_unique_id_function=lambda route: route.name,
        responses={
            "4XX": {"model": ErrorResponse, "description": "The request was refused"},
            "5XX": {"model": ErrorResponse, "description": "The request may be retried"},
        },
    )
    app.state.context = context
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(NoStoreMiddleware)
    app.include_router(create_api_router())
    register_error_handlers(app)
    return app
