"""Renders every failure as `{code, message, fieldErrors?}`."""

import logging

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy.exc import InterfaceError, OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException
from starlette.middleware.body_limit import MAX_BODY_SIZE_SCOPE_KEY
from starlette.types import Scope

from gable.errors import (
    ApiError,
    InternalError,
    NotFoundError,
    PayloadTooLargeError,
    ServiceUnavailableError,
)
from gable.validation import convert_validation_errors

logger = logging.getLogger(__name__)

MEGABYTE = 1024 * 1024
TRANSIENT_ERRORS = (OperationalError, InterfaceError, PoolTimeoutError, OSError)


def render_error(error: ApiError) -> JSONResponse:
    return JSONResponse(error.to_schema().model_dump(exclude_none=True), error.status_code)


def create_body_limit_error(scope: Scope) -> PayloadTooLargeError:
    limit_megabytes = scope[MAX_BODY_SIZE_SCOPE_KEY] // MEGABYTE
    return PayloadTooLargeError(f"That's too large to send. The limit is {limit_megabytes} MB.")


async def handle_api_error(request: Request, error: ApiError) -> JSONResponse:
    return render_error(error)


async def handle_validation_error(request: Request, error: RequestValidationError) -> JSONResponse:
    return render_error(convert_validation_errors(error.errors()))


async def handle_http_exception(request: Request, error: HTTPException) -> JSONResponse:
    if error.status_code == PayloadTooLargeError.status_code:
        return render_error(create_body_limit_error(request.scope))
    is_not_found = error.status_code == NotFoundError.status_code
    response = render_error(NotFoundError() if is_not_found else ApiError())
    response.status_code = error.status_code
    response.headers.update(error.headers or {})
    return response


async def handle_transient_error(request: Request, error: Exception) -> JSONResponse:
    logger.error("%s %s failed: %r", request.method, request.url.path, error)
    return render_error(ServiceUnavailableError())


async def handle_unexpected_error(request: Request, error: Exception) -> JSONResponse:
    """Starlette re-raises `error` after this response, and uvicorn logs its traceback."""
    return render_error(InternalError())


def register_error_handlers(app: FastAPI) -> None:
    app.exception_handler(ApiError)(handle_api_error)
    app.exception_handler(RequestValidationError)(handle_validation_error)
    app.exception_handler(HTTPException)(handle_http_exception)
    app.exception_handler(Exception)(handle_unexpected_error)
    for error_class in TRANSIENT_ERRORS:
        app.exception_handler(error_class)(handle_transient_error)
