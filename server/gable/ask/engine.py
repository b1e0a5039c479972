from typing import Protocol


class AnswerEngine(Protocol):
    pass
