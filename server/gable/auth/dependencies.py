from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from gable.auth.models import AuthSession
from gable.auth.sessions import authenticate_token
from gable.dependencies import Context, Session
from gable.errors import ForbiddenError, UnauthorizedError
from gable.users.models import User

bearer_scheme = HTTPBearer(auto_error=False)


async def get_auth_session(
    context: Context,
    session: Session,
    credentials: Annotated[HTTPAuthorizationCredentials | None, Depends(bearer_scheme)],
) -> AuthSession:
    if credentials is None:
        raise UnauthorizedError
    return await authenticate_token(
        session, settings=context.settings, token=credentials.credentials
    )


CurrentAuthSession = Annotated[AuthSession, Depends(get_auth_session)]


async def get_current_user(auth_session: CurrentAuthSession) -> User:
    return auth_session.user


CurrentUser = Annotated[User, Depends(get_current_user)]


async def get_current_buyer(user: CurrentUser) -> User:
    if user.role != "buyer":
        raise ForbiddenError("This is for buyers' accounts.", code="buyer_required")
    return user


async def get_current_professional(user: CurrentUser) -> User:
    if user.role != "professional":
        raise ForbiddenError("This is for professionals' accounts.", code="professional_required")
    return user


CurrentBuyer = Annotated[User, Depends(get_current_buyer)]
CurrentProfessional = Annotated[User, Depends(get_current_professional)]
