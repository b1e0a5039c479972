"""Session tokens: a signed JWT that names an `AuthSession` row."""

from datetime import timedelta
from uuid import UUID

import jwt
from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from gable.auth.models import AuthSession
from gable.auth.schemas import SignInResponse
from gable.clock import get_current_time
from gable.config import Settings
from gable.errors import UnauthorizedError
from gable.events.publishing import publish_event
from gable.users.models import User
from gable.users.schemas import UserResponse

JWT_ALGORITHM = "HS256"
SESSION_LIFETIME = timedelta(days=365)
SESSION_REVOKED_EVENT = "session.revoked"


async def start_session(session: AsyncSession, *, settings: Settings, user: User) -> SignInResponse:
    auth_session = AuthSession(user_id=user.id, expires_at=get_current_time() + SESSION_LIFETIME)
    session.add(auth_session)
    await session.flush()
    claims = {"sub": str(user.id), "jti": str(auth_session.id), "exp": auth_session.expires_at}
    token = jwt.encode(claims, settings.jwt_secret.get_secret_value(), JWT_ALGORITHM)
    return SignInResponse(token=token, user=UserResponse.model_validate(user))


async def authenticate_token(
    session: AsyncSession, *, settings: Settings, token: str
) -> AuthSession:
    try:
        claims = jwt.decode(
            token,
            settings.jwt_secret.get_secret_value(),
            algorithms=[JWT_ALGORITHM],
            options={"require": ["jti", "exp"]},
        )
    except jwt.InvalidTokenError:
        raise UnauthorizedError from None
    auth_session = await session.get(AuthSession, UUID(claims["jti"]))
    if auth_session is None:
        raise UnauthorizedError
    return auth_session


async def revoke_session(session: AsyncSession, *, auth_session: AuthSession) -> None:
    """Invalidate the token and close its sockets."""
    await session.execute(delete(AuthSession).where(AuthSession.id == auth_session.id))
    publish_event(
        session,
        user_ids=[auth_session.user_id],
        event_type=SESSION_REVOKED_EVENT,
        data={"sessionId": auth_session.id},
    )
