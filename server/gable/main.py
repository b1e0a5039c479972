from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI

from gable.body_limits import BodyLimitMiddleware
from gable.cache_control import NoStoreMiddleware
from gable.context import AppContext
from gable.error_handlers import register_error_handlers
from gable.errors import ErrorResponse
from gable.jobs import create_scheduler
from gable.routes import create_api_router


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
        version="1.0.1",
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
