from functools import cache

from gable.ask.engine import AnswerEngine
from gable.ask.guide_engine import GuideAnswerEngine


@cache
def create_answer_engine() -> AnswerEngine:
    """The engine is immutable and slow to build, so a process shares one."""
    return GuideAnswerEngine()
