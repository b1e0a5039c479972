from functools import cache
from pathlib import Path

from pydantic import TypeAdapter

from gable.schemes.schemas import Scheme

DATA_PATH = Path(__file__).parent / "data" / "schemes.json"


@cache
def load_schemes() -> list[Scheme]:
    return TypeAdapter(list[Scheme]).validate_json(DATA_PATH.read_bytes())
