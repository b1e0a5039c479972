from gable.events.frames import FrameHandler, FrameRequest
from gable.threads.messages import send_message
from gable.threads.schemas import MessageInput, ReadInput
from gable.threads.service import mark_thread_read


async def handle_message_send(request: FrameRequest) -> None:
    await send_message(
        request.session,
        push_gateway=request.context.push_gateway,
        sender=request.user,
        values=MessageInput.model_validate(request.data),
    )


async def handle_thread_read(request: FrameRequest) -> None:
    await mark_thread_read(
        request.session,
        push_gateway=request.context.push_gateway,
        user=request.user,
        read=ReadInput.model_validate(request.data),
    )


FRAME_HANDLERS: dict[str, FrameHandler] = {
    "message.send": handle_message_send,
    "thread.read": handle_thread_read,
}
