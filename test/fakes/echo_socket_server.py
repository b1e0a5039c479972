"""A stand-in for `/ws` that echoes each event. Prints its port, and exits when stdin closes.

The `token` query parameter selects the behaviour: `revoked` closes with 4401, and `silent` never
answers. The event `test.drop` aborts the TCP connection without a close frame.
"""

import asyncio
import json
import sys
from contextlib import suppress

from websockets.asyncio.server import serve
from websockets.exceptions import ConnectionClosed


async def echo_events(connection):
    token = connection.request.path.partition("token=")[2]
    if token == "revoked":
        await connection.close(4401)
    with suppress(ConnectionClosed):
        async for text in connection:
            event_type = json.loads(text)["type"]
            if event_type == "test.drop":
                connection.transport.abort()
            elif token != "silent":
                await connection.send('{"type": "pong"}' if event_type == "ping" else text)


async def serve_until_stdin_closes():
    async with serve(echo_events, "127.0.0.1", 0) as server:
        print(server.sockets[0].getsockname()[1], flush=True)
        await asyncio.to_thread(sys.stdin.read)


asyncio.run(serve_until_stdin_closes())
