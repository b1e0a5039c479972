from functools import cache

from gable.ask.engine import Answer, AnswerEngine, Question
from gable.regions.types import Region


@cache
def load_guide_engine() -> AnswerEngine:
    """The engine is immutable, so a process shares one."""
    # Imported here: the engine and its libraries take about 70 MB, and CLI commands never use it.
    from gable.ask.guide_engine import GuideAnswerEngine

    return GuideAnswerEngine()


class DeferredGuideEngine:
    async def answer_question(self, question: Question) -> Answer:
        return await load_guide_engine().answer_question(question)

    def get_common_questions(self, *, stage_index: int, region: Region) -> list[str]:
        return load_guide_engine().get_common_questions(stage_index=stage_index, region=region)


def create_answer_engine() -> AnswerEngine:
    return DeferredGuideEngine()
