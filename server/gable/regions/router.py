from fastapi import APIRouter

from gable.regions.schemas import RegionList
from gable.regions.service import get_region_rules
from gable.regions.types import REGIONS

router = APIRouter(tags=["regions"])


@router.get("/regions", response_model_exclude_unset=True)
async def list_regions() -> RegionList:
    return RegionList(items=[get_region_rules(region) for region in REGIONS])
