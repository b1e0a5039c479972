from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from gable.auth.dependencies import CurrentUser
from gable.dependencies import Session
from gable.properties import service
from gable.properties.areas import find_exact_match, list_suggestions
from gable.properties.schemas import (
    AreaSuggestionList,
    AreaText,
    FeedQuery,
    Listing,
    ListingPage,
)
from gable.properties.search import search_listings

router = APIRouter(prefix="/properties", tags=["properties"])


@router.get("")
async def list_properties(
    session: Session, user: CurrentUser, query: Annotated[FeedQuery, Query()]
) -> ListingPage:
    return await search_listings(session, query=query, region=user.region)


@router.get("/areas")
async def suggest_areas(
    session: Session, user: CurrentUser, text: AreaText = ""
) -> AreaSuggestionList:
    aliases = await list_suggestions(session, text=text, region=user.region)
    exact_match = await find_exact_match(session, text=text, region=user.region)
    return AreaSuggestionList.model_validate({"items": aliases, "exact_match": exact_match})


@router.get("/{property_id}")
async def get_property(session: Session, user: CurrentUser, property_id: UUID) -> Listing:
    found = await service.get_property(session, user=user, property_id=property_id)
    return Listing.model_validate(found)
