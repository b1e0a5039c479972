from gable.errors import ConflictError, NotFoundError


class ThreadNotFoundError(NotFoundError):
    message = "We couldn't find that chat."


class ThreadBlockedError(ConflictError):
    code = "thread_blocked"
    message = "This chat is blocked, so nothing can be sent."


class ThreadClosedError(ConflictError):
    code = "thread_closed"
    message = "This account has been deleted, so nothing can be sent."
