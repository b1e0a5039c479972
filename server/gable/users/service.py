from sqlalchemy import select
from sqlalchemy.dialects.mysql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from gable.errors import ConflictError
from gable.journeys.locking import lock_users
from gable.journeys.service import JOURNEY_PROFILE_COLUMNS, create_journey, update_journey_profile
from gable.professionals.verification import clear_verification
from gable.users.models import User
from gable.users.schemas import ProfileInput
from gable.validation import create_field_error


async def get_or_create_user(session: AsyncSession, *, email: str) -> User:
    """`email` is normalized, and the caller has verified that it belongs to the client."""
    await session.execute(insert(User).values(email=email).on_duplicate_key_update(email=email))
    return (await session.scalars(select(User).where(User.email == email))).one()


async def save_profile(session: AsyncSession, *, user: User, profile: ProfileInput) -> None:
    """Finish onboarding, or edit the profile afterwards."""
    await lock_users(session, user_ids=[user.id])
    if user.role not in (None, profile.role):
        raise ConflictError(
            "An account can't switch between buyer and professional.", code="role_immutable"
        )
    if profile.role == "buyer":
        await save_buyer_profile(session, user=user, profile=profile)
    elif user.display_name != profile.display_name:
        await clear_verification(session, user_id=user.id)
    user.display_name = profile.display_name
    user.role = profile.role
    user.region = profile.region
    await session.flush()


async def save_buyer_profile(session: AsyncSession, *, user: User, profile: ProfileInput) -> None:
    if profile.buyer_type is None:
        raise create_field_error({"buyerType": "This is required."})
    if profile.first_purchase is None:
        raise create_field_error({"firstPurchase": "This is required."})
    # Only changed values reach the journey, whose profile may have come from the partner.
    changed_values = {
        name: getattr(profile, name)
        for name in JOURNEY_PROFILE_COLUMNS
        if getattr(profile, name) != getattr(user, name)
    }
    user.buyer_type = profile.buyer_type
    user.first_purchase = profile.first_purchase
    if user.journey_id is None:
        await create_journey(session, owner=user)
    await update_journey_profile(session, user=user, values=changed_values)
