from fastapi import APIRouter

from gable.schemes.schemas import SchemeList
from gable.schemes.service import load_schemes

router = APIRouter(tags=["schemes"])


@router.get("/schemes", response_model_exclude_unset=True)
async def list_schemes() -> SchemeList:
    """Returns every region's schemes, so that the app can evaluate any region offline."""
    return SchemeList(items=load_schemes())
