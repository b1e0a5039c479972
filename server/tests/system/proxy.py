import asyncio
from contextlib import suppress

from sqlalchemy import make_url

from benchmarks.harness import find_free_port


class TcpProxy:
    """Forwards to the service at `target_url`. To a client, `stop` and `start` are a restart."""

    def __init__(self, target_url, *, default_port):
        url = make_url(target_url)
        self._target = (url.host, url.port or default_port)
        self._port = find_free_port()
        self._writers = set()
        self.url = url.set(host="127.0.0.1", port=self._port).render_as_string(hide_password=False)

    async def start(self):
        self._server = await asyncio.start_server(self._connect, "127.0.0.1", self._port)

    async def stop(self):
        self._server.close()
        while self._writers:
            self._writers.pop().transport.abort()

    async def _connect(self, client_reader, client_writer):
        self._writers.add(client_writer)
        target_reader, target_writer = await asyncio.open_connection(*self._target)
        await asyncio.gather(
            forward_bytes(client_reader, target_writer), forward_bytes(target_reader, client_writer)
        )


async def forward_bytes(reader, writer):
    with suppress(ConnectionError):
        while data := await reader.read(65536):
            writer.write(data)
            await writer.drain()
    writer.close()
