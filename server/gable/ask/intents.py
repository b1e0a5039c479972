"""What a question asks beyond its topic, by the patterns in `intents.toml`."""

import re

from gable.ask.data_files import ASK_DIRECTORY, read_toml
from gable.ask.engine import ProfessionalKind
from gable.regions.types import Region

INTENTS = read_toml(ASK_DIRECTORY / "intents.toml")


def compile_alternatives(patterns: list[str]) -> re.Pattern[str]:
    return re.compile(rf"\b({'|'.join(patterns)})\b")


GENERAL_QUESTION_PATTERN = compile_alternatives(INTENTS["general_questions"])
ADVICE_REQUEST_PATTERN = compile_alternatives(INTENTS["advice_requests"])
OWN_CASE_PATTERN = compile_alternatives(INTENTS["own_cases"])
VERDICT_REQUEST_PATTERN = compile_alternatives(INTENTS["verdict_requests"])
PROFESSIONAL_PATTERNS: dict[ProfessionalKind, re.Pattern[str]] = {
    kind: compile_alternatives(patterns) for kind, patterns in INTENTS["professionals"].items()
}
REGION_PATTERNS: dict[Region, re.Pattern[str]] = {
    region: compile_alternatives(patterns) for region, patterns in INTENTS["regions"].items()
}


def asks_for_personal_advice(text: str) -> bool:
    text = GENERAL_QUESTION_PATTERN.sub("", text)
    asks_for_verdict = OWN_CASE_PATTERN.search(text) and VERDICT_REQUEST_PATTERN.search(text)
    return bool(asks_for_verdict or ADVICE_REQUEST_PATTERN.search(text))


def find_named_professional(text: str) -> ProfessionalKind | None:
    matches = (kind for kind, pattern in PROFESSIONAL_PATTERNS.items() if pattern.search(text))
    return next(matches, None)


def find_named_region(text: str) -> Region | None:
    return next((name for name, pattern in REGION_PATTERNS.items() if pattern.search(text)), None)
