"""The accounts that the sample data creates, offered as one-tap test logins."""

from dataclasses import dataclass

from sqlalchemy.ext.asyncio import AsyncSession

from gable.users.models import User
from gable.users.schemas import ProfileInput
from gable.users.service import get_or_create_user, save_profile

TEST_EMAIL_SUFFIX = "@example.com"


@dataclass(frozen=True)
class Login:
    email: str
    label: str
    profile: ProfileInput


def create_buyer_profile(display_name: str) -> ProfileInput:
    return ProfileInput(
        display_name=display_name,
        role="buyer",
        region="england",
        buyer_type="first_time",
        first_purchase=True,
    )


PRIYA = Login("priya@example.com", "Priya, first-time buyer", create_buyer_profile("Priya"))
TOM = Login("tom@example.com", "Tom, Priya's partner", create_buyer_profile("Tom"))
SAM = Login("sam@example.com", "Sam, just starting", create_buyer_profile("Sam"))
HANNAH = Login(
    "hannah@example.com",
    "Hannah, lawyer",
    ProfileInput(display_name="Hannah Okafor", role="professional", region="england"),
)
LOGINS = (PRIYA, TOM, SAM, HANNAH)


async def get_login_user(session: AsyncSession, login: Login) -> User:
    return await get_or_create_user(session, email=login.email)


async def create_onboarded_user(
    session: AsyncSession, *, email: str, profile: ProfileInput
) -> User:
    user = await get_or_create_user(session, email=email)
    await save_profile(session, user=user, profile=profile)
    return user
