"""Clients that tests use to talk to the app."""

import asyncio
import json
from unittest.mock import AsyncMock, patch

from httpx2 import ASGITransport, AsyncClient

from tests.factories import build_mutation

RECEIVE_TIMEOUT_SECONDS = 10


class UserClient(AsyncClient):
    """An HTTP client with a session token. `user` is a detached copy, as of sign-in."""

    def __init__(self, app, *, user, token):
        super().__init__(
            transport=ASGITransport(app),
            base_url="http://gable.test",
            headers={"Authorization": f"Bearer {token}"},
        )
        self.user = user
        self.token = token

    async def sync(self, *mutations, cursor=None):
        response = await self.post("/sync", json={"cursor": cursor, "mutations": mutations})
        assert response.status_code == 200, response.text
        return response.json()

    async def edit_record(self, entity, key, **fields):
        """`fields` are camelCase."""
        result = await self.sync(build_mutation(entity, key, fields))
        assert result["rejections"] == []

    async def get_records(self, entity):
        changes = (await self.sync())["changes"]
        return {change["key"]: change["fields"] for change in changes if change["entity"] == entity}


class Socket:
    def __init__(self, connection):
        self.connection = connection

    async def send_frame(self, frame_type, data=None):
        await self.connection.send(json.dumps({"type": frame_type, "data": data}))

    async def receive_frame(self):
        return json.loads(await asyncio.wait_for(self.connection.recv(), RECEIVE_TIMEOUT_SECONDS))

    async def receive_data(self, frame_type):
        """Return the data of the next frame of `frame_type`, skipping other frames."""
        while (frame := await self.receive_frame())["type"] != frame_type:
            pass
        return frame["data"]

    async def receive_pending_frames(self):
        """Return every frame that precedes the answer to a ping."""
        await self.send_frame("ping")
        frames = []
        while (frame := await self.receive_frame())["type"] != "pong":
            frames.append(frame)
        return frames

    async def wait_for_close_code(self):
        await asyncio.wait_for(self.connection.wait_closed(), RECEIVE_TIMEOUT_SECONDS)
        return self.connection.close_code


def skip_transaction_callbacks():
    """In this block a transaction ends as if its process were killed just afterwards."""
    return patch("gable.context.run_callbacks", AsyncMock())


def list_stored_files(context):
    return [path for path in context.settings.storage_directory.rglob("*") if path.is_file()]
