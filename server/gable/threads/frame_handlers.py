from gable.events.frames import FrameHandler

FRAME_HANDLERS: dict[str, FrameHandler] = {}
