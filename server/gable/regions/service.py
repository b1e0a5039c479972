from functools import cache
from pathlib import Path

from gable.regions.schemas import RegionRules
from gable.regions.types import Region

DATA_DIRECTORY = Path(__file__).parent / "data"


@cache
def get_region_rules(region: Region) -> RegionRules:
    return RegionRules.model_validate_json((DATA_DIRECTORY / f"{region}.json").read_bytes())
