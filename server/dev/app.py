"""The production app, with stand-in collaborators and the routes under `/dev`."""

from pathlib import Path

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware
from fastapi.staticfiles import StaticFiles

from dev.mail import FakeMailer
from dev.push import create_dev_push_gateway
from dev.routers import listings, partner, sign_in, social
from dev.social import create_dev_social_settings
from gable.ask.factory import create_answer_engine
from gable.config import Settings
from gable.context import AppContext, create_context
from gable.main import create_app

PICTURES_DIRECTORY = Path(__file__).parent / "pictures"


def create_dev_context(settings: Settings) -> AppContext:
    return create_context(
        settings.model_copy(update={"social": create_dev_social_settings(settings)}),
        mailer=FakeMailer(),
        push_gateway=create_dev_push_gateway(),
        answer_engine=create_answer_engine(),
    )


def create_dev_app(context: AppContext) -> FastAPI:
    app = create_app(context)
    for router in (sign_in.router, social.router, listings.router, partner.router):
        app.include_router(router, prefix="/dev", include_in_schema=False)
    app.mount("/dev/pictures", StaticFiles(directory=PICTURES_DIRECTORY))
    # The browser preview is served from another origin.
    app.add_middleware(
        CORSMiddleware,
        allow_origins=["*"],
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["Content-Disposition"],
    )
    return app
