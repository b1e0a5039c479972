import pytest
from fastapi import FastAPI

from benchmarks.in_process import run_server
from dev.routers.social import router
from dev.social import create_stand_in_settings


@pytest.fixture(scope="session")
async def stand_in_url():
    app = FastAPI()
    app.include_router(router, prefix="/dev")
    async with run_server(app) as address:
        yield f"http://{address}"


@pytest.fixture(autouse=True)
def use_stand_in(context, stand_in_url):
    context.settings.social = create_stand_in_settings(stand_in_url)
