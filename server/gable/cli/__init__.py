"""`python -m gable.cli COMMAND`

A large library that one command needs is imported in that command, to keep the others' memory low.
"""

import json
from pathlib import Path
from typing import Annotated

import typer
from pydantic import ValidationError

from gable.alerts.commands import commands as alert_commands
from gable.commands import exit_with_error, run_command
from gable.config import ProductionSettings, Settings
from gable.production import create_app_with_settings
from gable.professionals.commands import commands as professional_commands
from gable.properties.commands import commands as property_commands
from gable.serving import UVICORN_OPTIONS
from gable.sync.cursors import invalidate_cursors

OPENAPI_PATH = Path(__file__).parents[2] / "openapi.json"

cli = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)
for domain_commands in (alert_commands, professional_commands, property_commands):
    cli.add_typer(domain_commands)


def load_production_settings() -> ProductionSettings:
    try:
        return ProductionSettings()
    except ValidationError as error:
        problems = (
            f"{'__'.join(map(str, problem['loc'])).upper() or 'Settings'}: {problem['msg']}"
            for problem in error.errors()
        )
        exit_with_error("\n".join(problems))


@cli.command("serve")
def serve_api() -> None:
    """Run the API with the production settings."""
    import uvicorn

    settings = load_production_settings()
    uvicorn.run(
        "gable.production:create_production_app",
        factory=True,
        host=settings.host,
        port=settings.port,
        log_level=settings.log_level,
        workers=settings.web_concurrency,
        forwarded_allow_ips=settings.forwarded_allow_ips,
        **UVICORN_OPTIONS,
    )


@cli.command("migrate")
def apply_migrations() -> None:
    """Bring the database at DATABASE_URL up to the latest schema."""
    from gable.migrations import migrate_database

    run_command(lambda context: migrate_database(context.engine))


@cli.command("reset-cursors")
def reset_cursors() -> None:
    """Make every phone fetch a full snapshot. Run this after restoring a backup."""
    run_command(invalidate_cursors)


@cli.command("export-openapi")
def export_openapi(
    check: Annotated[bool, typer.Option("--check", help="Fail if the file is stale.")] = False,
    output_path: Annotated[Path, typer.Option("--output")] = OPENAPI_PATH,
) -> None:
    """Write the OpenAPI document."""
    app = create_app_with_settings(Settings())
    document = json.dumps(app.openapi(), indent=2, ensure_ascii=False) + "\n"
    if not check:
        output_path.write_text(document, encoding="utf-8", newline="\n")
    elif not output_path.exists() or output_path.read_text(encoding="utf-8") != document:
        exit_with_error(f"{output_path} is stale: run `npm run generate:api`")
