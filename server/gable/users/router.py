from fastapi import APIRouter

from gable.auth.dependencies import CurrentUser
from gable.dependencies import Session
from gable.users.schemas import ProfileInput, UserResponse
from gable.users.service import save_profile

router = APIRouter(tags=["users"])


@router.get("/me")
async def get_me(user: CurrentUser) -> UserResponse:
    return UserResponse.model_validate(user)


@router.put("/me")
async def update_me(profile: ProfileInput, user: CurrentUser, session: Session) -> UserResponse:
    await save_profile(session, user=user, profile=profile)
    return UserResponse.model_validate(user)
