"""Gable's guide: one topic per file under `guide/`. docs/ask.md describes the format."""

from typing import Annotated

from pydantic import BaseModel, ConfigDict, Field

from gable.ask.data_files import ASK_DIRECTORY, read_toml
from gable.ask.engine import ProfessionalKind
from gable.regions.types import REGIONS, Region

GUIDE_DIRECTORY = ASK_DIRECTORY / "guide"


class Topic(BaseModel):
    model_config = ConfigDict(extra="forbid", frozen=True)

    id: str
    stages: list[Annotated[int, Field(ge=1, le=7)]]
    regions: list[Region] = list(REGIONS)
    professional: ProfessionalKind
    question: str
    phrasings: list[str]
    keywords: str = ""
    answer: str
    regional: dict[Region, str] = {}

    def get_answer_template(self, region: Region) -> str:
        return self.regional.get(region, self.answer)


def load_topics() -> list[Topic]:
    paths = sorted(GUIDE_DIRECTORY.glob("*/*.toml"))
    return [Topic(id=path.stem, **read_toml(path)) for path in paths]


def load_common_topic_ids() -> dict[int, list[str]]:
    ids_by_stage = read_toml(GUIDE_DIRECTORY / "common_questions.toml")
    return {int(stage_index): topic_ids for stage_index, topic_ids in ids_by_stage.items()}
