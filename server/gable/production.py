"""The production entry point: the app with its real collaborators."""

from fastapi import FastAPI

from gable.ask.factory import create_answer_engine
from gable.config import ProductionSettings, Settings
from gable.context import AppContext, create_context
from gable.logs import configure_logging
from gable.mail import SmtpMailer
from gable.main import create_app
from gable.push.stored_gateway import StoredPushGateway


def create_production_context(settings: Settings) -> AppContext:
    return create_context(
        settings,
        mailer=SmtpMailer(settings),
        push_gateway=StoredPushGateway(),
        answer_engine=create_answer_engine(),
    )


def create_production_app() -> FastAPI:
    configure_logging()
    return create_app(create_production_context(ProductionSettings()))
