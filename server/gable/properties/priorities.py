"""Compiles the quiz priorities to SQL. The app evaluates the same `priorities.json`."""

import json
from collections.abc import Callable, Sequence
from pathlib import Path
from typing import Any

from pydantic.alias_generators import to_snake
from sqlalchemy import ColumnElement, case, literal

from gable.properties.facts import FEATURE_BITS
from gable.properties.models import Property

DEFINITION = json.loads(Path(__file__).with_name("priorities.json").read_bytes())
PRIORITIES: dict[str, dict[str, Any]] = DEFINITION["priorities"]
RANK_WEIGHTS: list[int] = DEFINITION["rankWeights"]

OPERATORS: dict[str, Callable[[Any, Any], ColumnElement[bool]]] = {
    # `features` is the only list field. Its mask is indexed, which JSON cannot be.
    "contains": lambda _, value: Property.feature_mask.bitwise_and(FEATURE_BITS[value]) != 0,
    "eq": lambda column, value: column == value,
    "gte": lambda column, value: column >= value,
    "in": lambda column, value: column.in_(value),
}


def create_priority_condition(priority_id: str) -> ColumnElement[bool]:
    priority = PRIORITIES[priority_id]
    column = getattr(Property, to_snake(priority["field"]))
    return OPERATORS[priority["operator"]](column, priority["value"])


def create_match_score(priority_ids: Sequence[str]) -> ColumnElement[int]:
    """The sum of the rank weights of the priorities that a listing meets."""
    score: ColumnElement[int] = literal(0)
    for priority_id, weight in zip(priority_ids, RANK_WEIGHTS, strict=False):
        score += case((create_priority_condition(priority_id), weight), else_=0)
    return score
