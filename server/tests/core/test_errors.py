import pytest
from fastapi import APIRouter, UploadFile
from httpx2 import ASGITransport, AsyncClient
from sqlalchemy.exc import OperationalError
from sqlalchemy.ext.asyncio import AsyncSession

from benchmarks.harness import find_free_port
from gable.body_limits import UploadRoute
from gable.database import create_database_engine
from gable.error_handlers import MEGABYTE
from gable.main import create_app
from tests.support import UserClient

MULTIPART_HEADERS = {"Content-Type": "multipart/form-data; boundary=x"}


@pytest.fixture
def upload_app(context):
    router = APIRouter(route_class=UploadRoute)

    @router.post("/upload")
    async def upload_file(file: UploadFile):
        return file.size

    app = create_app(context)
    app.include_router(router)
    return app


async def test_health_is_200_when_the_database_answers(client):
    assert (await client.get("/health")).status_code == 200


async def test_unreachable_database_is_a_503(client, context):
    context.engine = create_database_engine(f"mysql://root@127.0.0.1:{find_free_port()}/gable")

    response = await client.get("/health")

    assert (response.status_code, response.json()["code"]) == (503, "service_unavailable")


async def test_failed_commit_is_not_a_200(buyer, monkeypatch):
    async def fail_commit(session):
        raise OperationalError("COMMIT", None, ConnectionResetError())

    monkeypatch.setattr(AsyncSession, "commit", fail_commit)

    assert (await buyer.post("/sync", json={})).status_code == 503


async def test_unknown_path_has_the_error_shape(client):
    assert (await client.get("/nowhere")).json()["code"] == "not_found"


@pytest.mark.parametrize(
    "body",
    [b"{", b"NaN", b'{"cursor": NaN}', b'{"cursor": "\\ud800"}', b"\xff", b"[" * 100_000],
    ids=lambda body: repr(body[:20]),
)
async def test_malformed_json_is_a_client_error(buyer, body):
    response = await buyer.post("/sync", content=body, headers={"Content-Type": "application/json"})

    assert response.is_client_error
    assert response.json()["message"]


async def test_declared_body_past_the_limit_is_refused(buyer):
    response = await buyer.post("/sync", content=b" " * (MEGABYTE + 1))

    assert response.status_code == 413
    assert "1 MB" in response.json()["message"]


async def test_chunked_body_past_the_limit_is_refused(buyer):
    async def generate_chunks():
        while True:
            yield b" " * 65536

    response = await buyer.post("/sync", content=generate_chunks())

    assert "1 MB" in response.json()["message"]


async def test_upload_without_a_token_is_refused_before_its_body_is_read(upload_app):
    read_chunks = []

    async def generate_chunks():
        read_chunks.append(b"--x")
        yield b"--x"

    client = AsyncClient(transport=ASGITransport(upload_app), base_url="http://gable.test")
    response = await client.post("/upload", content=generate_chunks(), headers=MULTIPART_HEADERS)

    assert (response.status_code, read_chunks) == (401, [])


@pytest.mark.parametrize(("megabytes", "expected_status"), [(20, 200), (21, 413)])
async def test_upload_has_its_own_limit(upload_app, buyer, megabytes, expected_status):
    client = UserClient(upload_app, user=buyer.user, token=buyer.token)

    response = await client.post("/upload", files={"file": b"x" * megabytes * MEGABYTE})

    assert response.status_code == expected_status
