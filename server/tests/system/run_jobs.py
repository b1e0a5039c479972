"""Runs one tick of every job as soon as stdin closes, so that two processes can start together."""

import asyncio
import sys

from gable.commands import run_command
from gable.jobs import JOBS


async def run_jobs(context):
    await asyncio.gather(*(job(context) for job in JOBS))


if __name__ == "__main__":
    print("ready", flush=True)
    sys.stdin.read()
    run_command(run_jobs)
