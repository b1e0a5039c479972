"""Errors that reach the client. `message` is shown to the user; `code` is for the app's logic."""

from gable.schemas import ApiSchema


class ErrorResponse(ApiSchema):
    code: str
    message: str
    field_errors: dict[str, str] | None = None


class ApiError(Exception):
    """Subclasses set the defaults; a raise site may override `message` and `code`."""

    status_code = 400
    code = "bad_request"
    message = "That request couldn't be understood."

    def __init__(
        self,
        message: str | None = None,
        *,
        code: str | None = None,
        field_errors: dict[str, str] | None = None,
    ) -> None:
        self.message = message or self.message
        self.code = code or self.code
        self.field_errors = field_errors
        super().__init__(f"status_code={self.status_code} code={self.code}")

    def to_schema(self) -> ErrorResponse:
        return ErrorResponse(code=self.code, message=self.message, field_errors=self.field_errors)


class UnauthorizedError(ApiError):
    """Signs the user out of the app, so it is only for a missing or invalid session token."""

    status_code = 401
    code = "unauthorized"
    message = "Please sign in again."


class ForbiddenError(ApiError):
    status_code = 403
    code = "forbidden"
    message = "Your account can't do that."


class NotFoundError(ApiError):
    """Also the answer for another user's record, so that its existence is not disclosed."""

    status_code = 404
    code = "not_found"
    message = "We couldn't find that."


class ConflictError(ApiError):
    status_code = 409
    code = "conflict"
    message = "That has changed. Refresh and try again."


class LimitExceededError(ConflictError):
    code = "limit_exceeded"
    message = "You've reached the limit."


class PayloadTooLargeError(ApiError):
    status_code = 413
    code = "payload_too_large"
    message = "That's too large to send."


class InvalidInputError(ApiError):
    status_code = 422
    code = "invalid_input"
    message = "Check what you entered and try again."


class RateLimitedError(ApiError):
    status_code = 429
    code = "rate_limited"
    message = "Too many tries. Wait a while and try again."


class InternalError(ApiError):
    status_code = 500
    code = "internal_error"
    message = "Something went wrong on our side. Try again."


class ServiceUnavailableError(ApiError):
    status_code = 503
    code = "service_unavailable"
    message = "Gable is unavailable right now. Try again in a moment."
