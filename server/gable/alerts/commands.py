from datetime import timedelta
from functools import partial
from typing import Annotated

import typer

from gable.alerts.jobs import RUN_INTERVAL, run_due_alerts
from gable.commands import run_command

commands = typer.Typer()


@commands.command("run-alerts")
def run_alerts(
    run_all: Annotated[bool, typer.Option("--all", help="Also run those not yet due.")] = False,
) -> None:
    """Run the alerts that are due, and send their notifications."""
    interval = timedelta() if run_all else RUN_INTERVAL
    typer.echo(f"Alerts run: {run_command(partial(run_due_alerts, interval=interval))}")
