from gable.errors import ApiError, ConflictError


class UnknownCodeError(ApiError):
    code = "code_unknown"
    message = "We don't recognise that code. Check it with your partner."


class ExpiredCodeError(ApiError):
    code = "code_expired"
    message = "Code expired"


class UsedCodeError(ApiError):
    code = "code_used"
    message = "That code has already been used. Ask your partner for a new one."


class OwnCodeError(ApiError):
    code = "code_own"
    message = "That's your own code. Your partner enters it on their phone."


class AlreadyLinkedError(ConflictError):
    code = "already_linked"
    message = "You're already linked with a partner."


class JourneyFullError(ConflictError):
    code = "journey_full"
    message = "That journey already has two buyers."
