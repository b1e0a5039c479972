import tomllib
from pathlib import Path
from typing import Any

ASK_DIRECTORY = Path(__file__).parent


def read_toml(path: Path) -> dict[str, Any]:
    return tomllib.loads(path.read_text(encoding="utf-8"))
