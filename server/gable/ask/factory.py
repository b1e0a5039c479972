from gable.ask.engine import AnswerEngine


def create_answer_engine() -> AnswerEngine:
    return object()
