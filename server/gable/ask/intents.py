"""What a question asks beyond its topic, by the patterns in `intents.toml`."""

import re
from typing import TypeVar

from gable.ask.data_files import ASK_DIRECTORY, read_toml
from gable.ask.engine import ProfessionalKind
from gable.ask.topics import Topic
from gable.regions.types import Region

Key = TypeVar("Key")
PatternTable = dict[Key, re.Pattern[str]]

MIN_SITUATION_WORD_COUNT = 9

INTENTS = read_toml(ASK_DIRECTORY / "intents.toml")


def compile_alternatives(patterns: list[str]) -> re.Pattern[str]:
    return re.compile(rf"\b({'|'.join(patterns)})\b")


def compile_table(patterns_by_key: dict[Key, list[str]]) -> PatternTable[Key]:
    return {key: compile_alternatives(patterns) for key, patterns in patterns_by_key.items()}


def find_key(table: PatternTable[Key], text: str) -> Key | None:
    return next((key for key, pattern in table.items() if pattern.search(text)), None)


GENERAL_QUESTION_PATTERN = compile_alternatives(INTENTS["general_questions"])
ADVICE_REQUEST_PATTERN = compile_alternatives(INTENTS["advice_requests"])
QUESTION_OPENER_PATTERN = compile_alternatives(INTENTS["question_openers"])
DEFINITION_REQUEST_PATTERN = compile_alternatives(INTENTS["definition_requests"])
OWN_CASE_PATTERN = compile_alternatives(INTENTS["own_cases"])
VERDICT_REQUEST_PATTERN = compile_alternatives(INTENTS["verdict_requests"])
PROFESSIONAL_PATTERNS: PatternTable[ProfessionalKind] = compile_table(INTENTS["professionals"])
FALLBACK_PROFESSIONAL_PATTERNS: PatternTable[ProfessionalKind] = compile_table(
    INTENTS["fallback_professionals"]
)
REGION_PATTERNS: PatternTable[Region] = compile_table(INTENTS["regions"])


def describes_situation(text: str) -> bool:
    return (
        len(text.split()) >= MIN_SITUATION_WORD_COUNT
        and not QUESTION_OPENER_PATTERN.match(text)
        and not DEFINITION_REQUEST_PATTERN.search(text)
    )


def asks_for_personal_advice(text: str) -> bool:
    if describes_situation(text):
        return True
    text = GENERAL_QUESTION_PATTERN.sub("", text)
    asks_for_verdict = OWN_CASE_PATTERN.search(text) and VERDICT_REQUEST_PATTERN.search(text)
    return bool(asks_for_verdict or ADVICE_REQUEST_PATTERN.search(text))


def suggest_professional(text: str, topic: Topic | None) -> ProfessionalKind | None:
    """Return None for a general question, and for a personal one on an unrelated subject."""
    if not asks_for_personal_advice(text):
        return None
    default_kind = topic.professional if topic else find_key(FALLBACK_PROFESSIONAL_PATTERNS, text)
    return find_key(PROFESSIONAL_PATTERNS, text) or default_kind


def find_named_region(text: str) -> Region | None:
    return find_key(REGION_PATTERNS, text)
