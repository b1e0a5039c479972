import asyncio
import sys
from asyncio.subprocess import PIPE, STDOUT
from pathlib import Path

import pytest

from benchmarks.harness import run_server_process
from dev.database import prepare_database
from dev.logins import HANNAH, PRIYA, get_login_user
from gable.auth.sessions import start_session
from gable.cli import OPENAPI_PATH

CONFIG_PATH = Path(__file__).with_name("schemathesis.toml")


@pytest.fixture(scope="module")
async def server(context):
    """The sample data gives responses something to contain."""
    await prepare_database(context)
    async with run_server_process(context.settings) as server:
        yield server


@pytest.mark.parametrize(
    ("login", "phases"),
    [(PRIYA, "coverage,fuzzing"), (HANNAH, "fuzzing")],
    ids=["buyer", "professional"],
)
async def test_every_operation_answers_within_its_schema(server, context, tmp_path, login, phases):
    async with context.begin_transaction() as session:
        user = await get_login_user(session, login)
        token = (await start_session(session, settings=context.settings, user=user)).token

    process = await asyncio.create_subprocess_exec(
        *(Path(sys.executable).with_name("schemathesis"), "--config-file", CONFIG_PATH),
        *("run", OPENAPI_PATH, "--url", f"http://127.0.0.1:{server.port}", "--phases", phases),
        *("--header", f"Authorization: Bearer {token}", "--max-redirects", "0"),
        cwd=tmp_path,
        stdout=PIPE,
        stderr=STDOUT,
    )
    output, _ = await process.communicate()

    assert process.returncode == 0, output.decode()
