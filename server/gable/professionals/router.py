from uuid import UUID

from fastapi import APIRouter

from gable.auth.dependencies import CurrentBuyer, CurrentProfessional
from gable.dependencies import Session
from gable.professionals.directory import get_listed_profile, search_directory
from gable.professionals.models import ProfessionalProfile
from gable.professionals.schemas import (
    DirectoryPage,
    DirectorySearch,
    OwnProfileResponse,
    ProfessionalProfileInput,
    ProfessionalResponse,
)
from gable.professionals.service import save_professional_profile

router = APIRouter(tags=["professionals"])


@router.post("/professionals/search")
async def search_professionals(
    search: DirectorySearch, user: CurrentBuyer, session: Session
) -> DirectoryPage:
    """A POST, so that the buyer's position appears in no URL and no proxy's access log."""
    return await search_directory(session, user=user, search=search)


@router.get("/professionals/{professional_id}")
async def get_professional(professional_id: UUID, session: Session) -> ProfessionalResponse:
    profile = await get_listed_profile(session, user_id=professional_id)
    return ProfessionalResponse.model_validate(profile)


@router.get("/me/professional-profile")
async def get_own_profile(user: CurrentProfessional, session: Session) -> OwnProfileResponse:
    profile = await session.get(ProfessionalProfile, user.id)
    return OwnProfileResponse.model_validate({"profile": profile})


@router.put("/me/professional-profile")
async def update_own_profile(
    values: ProfessionalProfileInput, user: CurrentProfessional, session: Session
) -> OwnProfileResponse:
    profile = await save_professional_profile(session, user=user, values=values)
    return OwnProfileResponse.model_validate({"profile": profile})
