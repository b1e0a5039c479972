from datetime import datetime, time, timedelta
from typing import Any
from uuid import uuid4
from zoneinfo import ZoneInfo

from sqlalchemy.ext.asyncio import AsyncSession

from dev.logins import PRIYA, get_login_user
from gable.clock import get_current_time
from gable.context import AppContext
from gable.sync.service import write_record

TIME_ZONE = ZoneInfo("Europe/London")

DONE_SLUGS = [
    "find_maximum",
    "cost_purchase",
    "stress_test",
    "check_schemes",
    "check_credit",
    "gather_documents",
    "choose_broker",
    "get_agreement_in_principle",
    "set_priorities",
    "set_alert",
    "shortlist_homes",
    "compare_homes",
]
STAGE_STATUSES = {"1": "done", "2": "done", "3": "in_progress"}
SCHEME_ANSWERS = {
    "housing": "private",
    "ageBand": "18_to_70",
    "hasHelpToBuyIsa": False,
    "isInLondon": False,
}


def format_local_time(day_offset: int, time_of_day: time) -> str:
    day = get_current_time().astimezone(TIME_ZONE).date() + timedelta(days=day_offset)
    return datetime.combine(day, time_of_day, TIME_ZONE).isoformat()


def build_tasks() -> dict[str, dict[str, Any]]:
    return {
        **{f"starter.{slug}": {"done": True} for slug in DONE_SLUGS},
        "starter.book_second_viewing": {"remindAt": format_local_time(0, time(17, 30))},
        "starter.make_offer": {
            "remindAt": format_local_time(4, time(10)),
            "dueAt": format_local_time(6, time(12)),
        },
        str(uuid4()): {
            "stageIndex": 7,
            "title": "Book the van",
            "createdAt": get_current_time().isoformat(),
        },
    }


async def load_samples(context: AppContext, session: AsyncSession) -> None:
    user = await get_login_user(session, PRIYA)
    records: list[tuple[str, str, dict[str, Any]]] = [
        *(("task", key, fields) for key, fields in build_tasks().items()),
        *(("stage", key, {"status": status}) for key, status in STAGE_STATUSES.items()),
        ("journey", "current", {"currentStage": 3}),
        ("budget", "current", {"isNewBuild": False}),
        ("preferences", "current", {"schemeAnswers": SCHEME_ANSWERS}),
    ]
    for entity, key, fields in records:
        await write_record(session, user=user, entity=entity, key=key, fields=fields)
