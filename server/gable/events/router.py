"""`/ws?token=…`: one socket per device. It holds no database connection while idle."""

import asyncio
import logging
import random
from contextlib import suppress
from time import monotonic

from fastapi import APIRouter, WebSocket, WebSocketDisconnect, status
from starlette.websockets import WebSocketDisconnected, WebSocketState
from uvicorn.protocols.utils import ClientDisconnected

from gable.auth.models import AuthSession
from gable.auth.sessions import SESSION_REVOKED_EVENT, authenticate_token
from gable.context import AppContext
from gable.dependencies import Context
from gable.error_handlers import TRANSIENT_ERRORS
from gable.errors import UnauthorizedError
from gable.events.broker import Subscription
from gable.events.handlers import handle_frame

logger = logging.getLogger(__name__)

CLOSE_CODE_UNAUTHORIZED = 4401
TOKEN_CHECK_INTERVAL_SECONDS = 60
DISCONNECTION_ERRORS = (WebSocketDisconnect, WebSocketDisconnected, ClientDisconnected)

router = APIRouter()


async def authenticate_socket(context: AppContext, token: str) -> AuthSession:
    async with context.begin_transaction() as session:
        return await authenticate_token(session, settings=context.settings, token=token)


async def forward_events(
    websocket: WebSocket, subscription: Subscription, auth_session: AuthSession
) -> None:
    """Closing the socket here ends `receive_frames`, without interrupting a running handler."""
    with suppress(*DISCONNECTION_ERRORS):
        while event := await subscription.get_event():
            if event.type != SESSION_REVOKED_EVENT:
                await websocket.send_json({"type": event.type, "data": event.data})
            elif event.data["sessionId"] == str(auth_session.id):
                await websocket.close(CLOSE_CODE_UNAUTHORIZED)
                return
        await websocket.close(status.WS_1013_TRY_AGAIN_LATER)


async def receive_frames(websocket: WebSocket, context: AppContext, token: str) -> None:
    # The jitter spreads the checks of sockets that reconnected together.
    next_check_time = monotonic() + random.uniform(0, TOKEN_CHECK_INTERVAL_SECONDS)
    while True:
        try:
            async with asyncio.timeout(next_check_time - monotonic()):
                message = await websocket.receive()
        except TimeoutError:
            # The revocation event may be lost, and a socket that only listens is never refused.
            await authenticate_socket(context, token)
            next_check_time = monotonic() + TOKEN_CHECK_INTERVAL_SECONDS
            continue
        if message["type"] == "websocket.disconnect":
            return
        reply = await handle_frame(
            context, token, message.get("text") or message.get("bytes") or ""
        )
        if reply is not None:
            await websocket.send_text(reply.model_dump_json())


async def serve_socket(websocket: WebSocket, context: AppContext, token: str) -> None:
    auth_session = await authenticate_socket(context, token)
    # Subscribing before the handshake ends leaves no gap after the client's catch-up call.
    with context.event_broker.subscribe(auth_session.user_id) as subscription:
        await websocket.accept()
        forwarder = asyncio.create_task(forward_events(websocket, subscription, auth_session))
        try:
            await receive_frames(websocket, context, token)
        finally:
            forwarder.cancel()


async def close_socket(websocket: WebSocket, code: int) -> None:
    with suppress(*DISCONNECTION_ERRORS):
        # A close code reaches the client only on an accepted socket.
        if websocket.application_state is WebSocketState.CONNECTING:
            await websocket.accept()
        await websocket.close(code)


@router.websocket("/ws")
async def open_socket(websocket: WebSocket, context: Context, token: str = "") -> None:
    try:
        with suppress(*DISCONNECTION_ERRORS):
            await serve_socket(websocket, context, token)
    except UnauthorizedError:
        await close_socket(websocket, CLOSE_CODE_UNAUTHORIZED)
    except TRANSIENT_ERRORS as error:
        logger.error("Closing a socket after %r", error)
        await close_socket(websocket, status.WS_1013_TRY_AGAIN_LATER)
