"""The production `AnswerEngine`: it selects an answer from Gable's guide and generates none."""

from string import Template

from gable.ask.engine import DISCLAIMER, Answer, ProfessionalKind, Question
from gable.ask.intents import find_named_region, suggest_professional
from gable.ask.placeholders import build_placeholders
from gable.ask.retrieval import Match, TopicRetriever
from gable.ask.text_analysis import split_words
from gable.ask.topics import Topic, load_common_topic_ids, load_topics
from gable.regions.service import get_region_rules
from gable.regions.types import REGIONS, Region

NO_ANSWER = (
    "I don't have a good answer to that. I can help with buying a home in the UK and Ireland, "
    "so try other words, or one of the common questions for your stage."
)
REFERRALS: dict[ProfessionalKind, str] = {
    "broker": "For advice on your own situation, speak to a mortgage broker.",
    "lawyer": "For advice on your own situation, speak to a property lawyer.",
    "surveyor": "For advice on this particular home, speak to a surveyor.",
}


class GuideAnswerEngine:
    def __init__(self) -> None:
        topics = load_topics()
        self._retriever = TopicRetriever(topics)
        self._topic_by_id = {topic.id: topic for topic in topics}
        self._topic_by_question = {tuple(split_words(topic.question)): topic for topic in topics}
        self._common_topic_ids = load_common_topic_ids()
        self._placeholders = {name: build_placeholders(get_region_rules(name)) for name in REGIONS}

    async def answer_question(self, question: Question) -> Answer:
        words = self._retriever.analyzer.correct_spelling(question.text)
        text = " ".join(words)
        region = find_named_region(text) or question.region
        # A suggested question always gets its own answer, and is never a personal one.
        if topic := self._topic_by_question.get(tuple(words)):
            return self._build_answer(Match(topic, []), region, None)

        match = self._retriever.find_match(words, stage_index=question.stage_index, region=region)
        professional_kind = suggest_professional(text, match.topic if match else None)
        if match:
            return self._build_answer(match, region, professional_kind)
        return Answer(
            text=append_closing_lines(NO_ANSWER, professional_kind),
            is_answered=False,
            suggested_professional_kind=professional_kind,
            suggested_questions=self.get_common_questions(
                stage_index=question.stage_index, region=question.region
            ),
        )

    def get_common_questions(self, *, stage_index: int, region: Region) -> list[str]:
        topics = [self._topic_by_id[topic_id] for topic_id in self._common_topic_ids[stage_index]]
        return list_questions(topics, region)

    def _build_answer(
        self, match: Match, region: Region, professional_kind: ProfessionalKind | None
    ) -> Answer:
        template = Template(match.topic.get_answer_template(region))
        text = template.substitute(self._placeholders[region])
        return Answer(
            text=append_closing_lines(text, professional_kind),
            is_answered=True,
            title=match.topic.question,
            suggested_professional_kind=professional_kind,
            suggested_questions=list_questions(match.related_topics, region),
        )


def list_questions(topics: list[Topic], region: Region) -> list[str]:
    return [topic.question for topic in topics if region in topic.regions]


def append_closing_lines(text: str, professional_kind: ProfessionalKind | None) -> str:
    referral = [REFERRALS[professional_kind]] if professional_kind else []
    return "\n".join([text, *referral, DISCLAIMER])
