from typing import Annotated

import typer

from gable.commands import exit_with_error, run_command
from gable.context import AppContext
from gable.professionals.models import ProfessionalProfile
from gable.professionals.verification import VerificationError, set_verification

commands = typer.Typer()


@commands.command("verify-professional")
def verify_professional(
    email: str,
    revoke: Annotated[bool, typer.Option("--revoke", help="Remove the mark instead.")] = False,
) -> None:
    """Mark a profile as verified, after checking it against the regulator's register."""

    async def update_profile(context: AppContext) -> ProfessionalProfile:
        async with context.begin_transaction() as session:
            return await set_verification(session, email=email.strip().lower(), verified=not revoke)

    try:
        profile = run_command(update_profile)
    except VerificationError as error:
        exit_with_error(str(error))
    typer.echo(
        f"verified={profile.verified} name={profile.display_name!r} kind={profile.kind} "
        f"firm={profile.firm!r} regulator_number={profile.regulator_number!r}"
    )
