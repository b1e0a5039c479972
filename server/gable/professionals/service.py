from sqlalchemy.ext.asyncio import AsyncSession

from gable.journeys.locking import lock_users
from gable.places.resolver import describe_place, resolve_place, suggest_towns
from gable.professionals.models import ProfessionalProfile
from gable.professionals.schemas import ProfessionalProfileInput
from gable.users.models import User
from gable.validation import create_field_error

VERIFIED_FIELDS = ("kind", "firm", "regulator_number")


async def save_professional_profile(
    session: AsyncSession, *, user: User, values: ProfessionalProfileInput
) -> ProfessionalProfile:
    await lock_users(session, user_ids=[user.id])
    profile = await session.get(ProfessionalProfile, user.id) or ProfessionalProfile(user=user)
    if any(getattr(profile, name) != getattr(values, name) for name in VERIFIED_FIELDS):
        profile.verified = False
    if profile.area != values.area:
        set_area(profile, text=values.area, region=user.region)
    for name, value in values:
        if name != "area":
            setattr(profile, name, value)
    profile.is_complete = all(value for _, value in values)
    session.add(profile)
    await session.flush()
    return profile


def set_area(profile: ProfessionalProfile, *, text: str, region: str | None) -> None:
    if not text:
        profile.area, profile.lat, profile.lng = "", None, None
        return
    place = resolve_place(text, region=region)
    if place is None:
        towns = suggest_towns(text)
        advice = f"Did you mean {towns[0]}?" if towns else "Check it, or try a nearby town."
        raise create_field_error({"area": f"We couldn't find that postcode or town. {advice}"})
    profile.area, profile.lat, profile.lng = describe_place(place), place.point.lat, place.point.lng
