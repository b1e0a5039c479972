import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from gable.ask.engine import DISCLAIMER, Question
from gable.ask.placeholders import build_placeholders
from gable.ask.topics import load_topics
from gable.regions.service import get_region_rules
from gable.regions.types import REGIONS

TOPICS = load_topics()
STAGE_INDEXES = range(1, 8)


@pytest.fixture(scope="module")
def get_answer(answer_engine):
    async def answer_question(text, *, stage_index=1, region="england"):
        question = Question(text=text, stage_index=stage_index, region=region)
        return await answer_engine.answer_question(question)

    return answer_question


def test_guide_has_at_least_120_distinct_topics():
    assert len({t.id for t in TOPICS}) == len({t.question for t in TOPICS}) == len(TOPICS) >= 120


@pytest.mark.parametrize("region", REGIONS)
async def test_every_topic_renders_with_the_disclaimer(get_answer, region):
    for topic in TOPICS:
        answer = await get_answer(topic.question, region=region)

        assert answer.title == topic.question
        assert answer.text.splitlines()[-1] == DISCLAIMER


async def test_phrasings_retrieve_their_own_topic(get_answer):
    outcomes = [
        (await get_answer(text, stage_index=topic.stages[0], region=topic.regions[0])).title
        == topic.question
        for topic in TOPICS
        for text in topic.phrasings
    ]

    assert sum(outcomes) / len(outcomes) > 0.9


@pytest.mark.parametrize("region", REGIONS)
def test_every_stage_has_common_questions(answer_engine, region):
    for stage_index in STAGE_INDEXES:
        assert len(answer_engine.get_common_questions(stage_index=stage_index, region=region)) >= 4


@pytest.mark.parametrize(
    ("region", "expected_text"),
    [
        ("england", "0% up to £125,000, 2% up to £250,000"),
        ("scotland", "Land and Buildings Transaction Tax"),
        ("wales", "There is no first-time buyer relief in Wales."),
        ("ireland", "1% up to €1,000,000, 2% up to €1,500,000 and 6% above that"),
    ],
)
async def test_tax_answer_uses_the_users_region(get_answer, region, expected_text):
    assert expected_text in (await get_answer("how much is stamp duty", region=region)).text


def test_tax_figures_follow_the_region_rules():
    rules = get_region_rules("england").model_copy(update={"tax_due_days": 21})

    assert "within 21 days" in build_placeholders(rules)["tax_deadline"]


@pytest.mark.parametrize(
    ("text", "expected_region"),
    [
        ("stamp duty rates in wales", "In Wales"),
        ("stamp duty rates in Northern Ireland", "In Northern Ireland"),
        ("stamp duty rates in Dublin", "In Ireland"),
    ],
)
async def test_region_named_in_the_question_overrides_the_users(get_answer, text, expected_region):
    assert (await get_answer(text, region="scotland")).text.startswith(expected_region)


async def test_stage_breaks_a_tie(get_answer):
    early_answer = await get_answer("deposit", stage_index=1)
    late_answer = await get_answer("deposit", stage_index=6)

    assert early_answer.title != late_answer.title == "When do I pay the deposit?"


@pytest.mark.parametrize("text", ["wat is gazzumping", "WHAT’S GAZUMPING???", "gazumpng"])
async def test_typos_and_punctuation_are_tolerated(get_answer, text):
    assert (await get_answer(text)).title == "What is gazumping?"


async def test_long_background_does_not_hide_the_question(get_answer):
    answer = await get_answer(
        "Hello, we are a couple in our thirties with a toddler, two rabbits and a piano, and we "
        "have been hunting since spring. Yesterday somebody mentioned Japanese knotweed in the "
        "garden next door. Is knotweed a deal breaker?"
    )

    assert answer.title == "Is Japanese knotweed a deal-breaker?"


async def test_phrasing_shared_between_close_topics_is_answered(get_answer):
    assert (await get_answer("what is a lease")).is_answered


async def test_unknown_incidental_words_do_not_decline_a_question(get_answer):
    answer = await get_answer(
        "my sister the beekeeper noticed cracks beside the pantry, could it be subsidence"
    )

    assert answer.title == "Are cracks a sign of subsidence?"


@pytest.mark.parametrize(
    ("text", "expected_kind"),
    [
        ("should i fix for 2 or 5 years, we might have a baby next yr", "broker"),
        ("seller wont move out and we completed today can i sue", "lawyer"),
        ("survey found damp in 2 rooms, should we walk away", "surveyor"),
        ("theres a wasp colony in this house, should we be worried", "surveyor"),
        ("can you look over my contract before i sign", "lawyer"),
        ("which survey level would you get for a stone cottage", "surveyor"),
        ("should i get a goldfish", None),
        ("what should i look for when viewing", None),
        ("what does LTV mean", None),
    ],
)
async def test_only_personal_questions_suggest_a_professional(get_answer, text, expected_kind):
    assert (await get_answer(text, stage_index=4)).suggested_professional_kind == expected_kind


@pytest.mark.parametrize(
    "text", ["whats the exchange rate for thai baht", "cheapest car insurance", "asdfgh", "???"]
)
async def test_off_topic_question_gets_the_stages_common_questions(get_answer, text):
    answer = await get_answer(text, stage_index=5)

    assert not answer.is_answered
    assert "Which survey do I need?" in answer.suggested_questions


@settings(derandomize=True, max_examples=100, deadline=None)
@given(text=st.text(max_size=1000))
async def test_any_text_gets_an_answer_ending_with_the_disclaimer(get_answer, text):
    assert (await get_answer(text)).text.endswith(DISCLAIMER)
