"""The production entry point: the app with its real collaborators."""

from typing import TYPE_CHECKING

from gable.ask.factory import create_answer_engine
from gable.config import ProductionSettings, Settings
from gable.context import AppContext, create_context
from gable.logs import configure_logging
from gable.mail import SmtpMailer
from gable.push.stored_gateway import StoredPushGateway

if TYPE_CHECKING:
    from fastapi import FastAPI


def create_production_context(settings: Settings) -> AppContext:
    return create_context(
        settings,
        mailer=SmtpMailer(settings),
        push_gateway=StoredPushGateway(),
        answer_engine=create_answer_engine(),
    )


def create_app_with_settings(settings: Settings) -> "FastAPI":
    # Imported here: the routes take a second and 40 MB to load, and most commands never use them.
    from gable.main import create_app

    return create_app(create_production_context(settings))


def create_production_app() -> "FastAPI":
    configure_logging()
    return create_app_with_settings(ProductionSettings())
