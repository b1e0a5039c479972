import asyncio
from collections import Counter
from datetime import UTC, datetime

import pytest
from sqlalchemy import update

from gable.ask import service
from gable.ask.engine import DISCLAIMER, Question
from gable.ask.models import AskLog
from tests.ask.fakes import FailingAnswerEngine, FakeAnswerEngine


@pytest.fixture
def fake_engine(context):
    context.answer_engine = FakeAnswerEngine()
    return context.answer_engine


async def post_question(client, question="What is a chain?", stage_index=3):
    return await client.post("/ask", json={"stageIndex": stage_index, "question": question})


async def get_overview(client):
    return (await client.get("/ask/overview", params={"stageIndex": 3})).json()


async def test_acceptance_12_survey_answer_ends_with_disclaimer(buyer):
    body = (await post_question(buyer, "Which survey do I need?", stage_index=5)).json()

    assert "homebuyer survey" in body["answer"]
    assert body["answer"].endswith(DISCLAIMER)
    assert body["isAnswered"] is True


async def test_engine_receives_trimmed_question_with_stage_and_region(create_client, fake_engine):
    client = await create_client(region="wales")

    await post_question(client, "  What is a chain? ", stage_index=4)

    assert fake_engine.questions == [
        Question(text="What is a chain?", stage_index=4, region="wales")
    ]


async def test_overview_lists_common_questions_and_remaining_count(buyer, fake_engine):
    await post_question(buyer)

    assert await get_overview(buyer) == {
        "commonQuestions": ["A common question for stage 3 in england?"],
        "remainingCount": 29,
        "dailyLimit": 30,
    }


async def test_question_of_maximum_length_is_stored(buyer, fake_engine):
    response = await post_question(buyer, "🏠" * 1000)

    assert response.json()["question"] == "🏠" * 1000


@pytest.mark.parametrize(
    ("question", "stage_index", "field"),
    [("x" * 1001, 1, "question"), ("  ", 1, "question"), ("Why?", 8, "stageIndex")],
    ids=["too_long", "blank", "unknown_stage"],
)
async def test_invalid_input_names_the_field(buyer, question, stage_index, field):
    response = await post_question(buyer, question, stage_index)

    assert list(response.json()["fieldErrors"]) == [field]


async def test_parallel_requests_do_not_exceed_daily_limit(buyer, fake_engine):
    responses = await asyncio.gather(*(post_question(buyer) for _ in range(36)))

    assert Counter(response.status_code for response in responses) == {200: 30, 429: 6}
    remaining_counts = [r.json()["remainingCount"] for r in responses if r.is_success]
    assert sorted(remaining_counts) == list(range(30))


@pytest.mark.parametrize(
    ("asked_at", "expected_count"),
    [(datetime(2027, 7, 1, 22, 59, tzinfo=UTC), 30), (datetime(2027, 7, 1, 23, tzinfo=UTC), 29)],
)
async def test_count_resets_at_local_midnight(
    buyer, context, monkeypatch, asked_at, expected_count
):
    await post_question(buyer)
    async with context.begin_transaction() as session:
        await session.execute(update(AskLog).values(created_at=asked_at))
    monkeypatch.setattr(service, "get_current_time", lambda: datetime(2027, 7, 2, 9, tzinfo=UTC))

    assert (await get_overview(buyer))["remainingCount"] == expected_count


async def test_engine_failure_uses_no_question(buyer, context):
    context.answer_engine = FailingAnswerEngine()

    response = await post_question(buyer)

    assert response.json()["message"] == "Couldn't answer now, try again."
    assert (await get_overview(buyer))["remainingCount"] == 30


async def test_history_is_paged_newest_first(buyer, fake_engine, monkeypatch):
    monkeypatch.setattr(service, "HISTORY_PAGE_SIZE", 2)
    for question in ["first", "second", "third"]:
        await post_question(buyer, question)

    first_page = (await buyer.get("/ask/history")).json()
    last_page = (await buyer.get(f"/ask/history?cursor={first_page['nextCursor']}")).json()

    assert [item["question"] for item in first_page["items"]] == ["third", "second"]
    assert [item["question"] for item in last_page["items"]] == ["first"]
    assert last_page["nextCursor"] is None


async def test_history_and_count_are_per_user(buyer, other_buyer, fake_engine):
    await post_question(buyer)

    assert (await other_buyer.get("/ask/history")).json()["items"] == []
    assert (await get_overview(other_buyer))["remainingCount"] == 30


async def test_professional_cannot_ask(professional):
    assert (await post_question(professional)).status_code == 403
