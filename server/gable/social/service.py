from urllib.parse import urlencode

from sqlalchemy import select
from sqlalchemy.dialects.mysql import insert
from sqlalchemy.exc import IntegrityError
from sqlalchemy.ext.asyncio import AsyncSession

from gable.errors import ApiError
from gable.social.models import SocialIdentity, UsedNonce
from gable.social.settings import SocialSettings
from gable.social.tokens import InvalidIdTokenError, VerifiedToken
from gable.users.models import User
from gable.users.schemas import normalize_email
from gable.users.service import get_or_create_user


class UnverifiedEmailError(ApiError):
    code = "email_not_verified"
    message = "That account has no verified email address. Sign in with your email instead."


async def consume_nonce(session: AsyncSession, *, token: VerifiedToken) -> None:
    try:
        await session.execute(
            insert(UsedNonce).values(nonce_hash=token.nonce_hash, expires_at=token.expires_at)
        )
    except IntegrityError:
        raise InvalidIdTokenError from None


async def get_or_link_user(session: AsyncSession, *, token: VerifiedToken) -> User:
    identity = {"provider": token.provider, "subject": token.subject}
    user = await session.scalar(select(User).join(SocialIdentity).filter_by(**identity))
    if user:
        return user
    # An unverified address may not create an account either: its real owner would later share it.
    if token.verified_email is None:
        raise UnverifiedEmailError
    try:
        email = normalize_email(token.verified_email)
    except ValueError:
        raise UnverifiedEmailError from None
    user = await get_or_create_user(session, email=email)
    statement = insert(SocialIdentity).values(**identity, user_id=user.id)
    await session.execute(statement.on_duplicate_key_update(subject=token.subject))
    return user


def build_app_redirect(settings: SocialSettings, *, state: str, id_token: str, error: str) -> str:
    """`state` is a random value, a space and the app's URL. The result goes in the fragment."""
    app_url = state.partition(" ")[2]
    if not app_url.startswith(tuple(f"{scheme}://" for scheme in settings.app_url_schemes)):
        raise ApiError("That sign-in didn't start in Gable.", code="invalid_state")
    result = {"id_token": id_token} if id_token else {"error": error or "invalid_response"}
    return f"{app_url}#{urlencode({'state': state, **result})}"
