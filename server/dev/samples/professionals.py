"""Invented professionals in all five regions, with addresses like mei.chen@example.com."""

import csv
from pathlib import Path
from zlib import crc32

from sqlalchemy.ext.asyncio import AsyncSession

from dev.logins import HANNAH, TEST_EMAIL_SUFFIX, create_onboarded_user
from gable.context import AppContext
from gable.professionals.schemas import ProfessionalProfileInput
from gable.professionals.service import save_professional_profile
from gable.users.schemas import ProfileInput

SAMPLES_PATH = Path(__file__).with_suffix(".csv")


def get_email(display_name: str) -> str:
    if display_name == HANNAH.profile.display_name:
        return HANNAH.email
    return display_name.lower().replace(" ", ".") + TEST_EMAIL_SUFFIX


async def load_samples(context: AppContext, session: AsyncSession) -> None:
    for row in csv.DictReader(SAMPLES_PATH.read_text(encoding="utf-8").splitlines()):
        user = await create_onboarded_user(
            session,
            email=get_email(row["display_name"]),
            profile=ProfileInput.model_validate({**row, "role": "professional"}),
        )
        regulator_number = f"SAMPLE-{crc32(user.email.encode()) % 1_000_000:06}"
        values = ProfessionalProfileInput.model_validate(
            {**row, "regulator_number": regulator_number}
        )
        profile = await save_professional_profile(session, user=user, values=values)
        profile.verified = row["verified"] == "true"
