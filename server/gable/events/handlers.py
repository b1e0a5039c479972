"""Dispatches an incoming frame to the handler registered for its type."""

import logging

from pydantic import ValidationError

from gable.auth.sessions import authenticate_token
from gable.context import AppContext
from gable.errors import ApiError, InternalError, UnauthorizedError
from gable.events.frames import Frame, FrameHandler, FrameRequest
from gable.threads.frame_handlers import FRAME_HANDLERS as THREAD_FRAME_HANDLERS
from gable.validation import convert_validation_errors

logger = logging.getLogger(__name__)


FRAME_HANDLERS: dict[str, FrameHandler] = {**THREAD_FRAME_HANDLERS}


def create_error_frame(error: ApiError, frame: Frame | None) -> Frame:
    """`requestType` and `requestId` (the frame's `data.id`) identify the frame that failed."""
    data = error.to_schema().model_dump(exclude_none=True)
    if frame is not None:
        data |= {"requestType": frame.type, "requestId": (frame.data or {}).get("id")}
    return Frame(type="error", data=data)


async def dispatch_frame(context: AppContext, token: str, frame: Frame) -> Frame | None:
    if frame.type == "ping":
        return Frame(type="pong", data={})
    async with context.begin_transaction() as session:
        auth_session = await authenticate_token(session, settings=context.settings, token=token)
        if frame.type not in FRAME_HANDLERS:
            raise ApiError(code="unknown_frame_type")
        request = FrameRequest(context, session, auth_session.user, frame.data or {})
        return await FRAME_HANDLERS[frame.type](request)


async def handle_frame(context: AppContext, token: str, payload: str | bytes) -> Frame | None:
    """Return the reply, if any. Only `UnauthorizedError` propagates."""
    frame = None
    try:
        frame = Frame.model_validate_json(payload)
        return await dispatch_frame(context, token, frame)
    except UnauthorizedError:
        raise
    except ValidationError as error:
        return create_error_frame(convert_validation_errors(error.errors()), frame)
    except ApiError as error:
        return create_error_frame(error, frame)
    except Exception:
        logger.exception("Handler failed for frame type=%r", frame and frame.type)
        return create_error_frame(InternalError(), frame)
