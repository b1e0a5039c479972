from gable.ask.engine import DISCLAIMER, Answer


class FakeAnswerEngine:
    """Returns canned text, and records the questions that it receives."""

    def __init__(self):
        self.questions = []

    async def answer_question(self, question):
        self.questions.append(question)
        return Answer(text=f"A canned answer.\n{DISCLAIMER}", is_answered=True)

    def get_common_questions(self, *, stage_index, region):
        return [f"A common question for stage {stage_index} in {region}?"]


class FailingAnswerEngine(FakeAnswerEngine):
    async def answer_question(self, question):
        raise RuntimeError("answer_question is configured to fail")
