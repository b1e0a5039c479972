from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession

from gable.professionals.models import ProfessionalProfile
from gable.users.models import User


class VerificationError(Exception):
    pass


async def set_verification(
    session: AsyncSession, *, email: str, verified: bool
) -> ProfessionalProfile:
    # Edits of the name and of the profile hold this lock, so the result is what was verified.
    user_id = await session.scalar(select(User.id).where(User.email == email).with_for_update())
    profile = await session.get(ProfessionalProfile, user_id) if user_id else None
    if profile is None:
        raise VerificationError(f"No professional profile has email={email}")
    if verified and not profile.is_complete:
        raise VerificationError(f"The profile of email={email} is incomplete")
    profile.verified = verified
    await session.flush()
    return profile


async def clear_verification(session: AsyncSession, *, user_id: UUID) -> None:
    """`PUT /me` calls this when a professional's name changes; a profile may not exist yet."""
    await session.execute(
        update(ProfessionalProfile)
        .where(ProfessionalProfile.user_id == user_id)
        .values(verified=False)
    )
