"""The options of every uvicorn server that runs the app."""

from typing import Any

UVICORN_OPTIONS: dict[str, Any] = {
    "ws_max_size": 64 * 1024,
    "ws_per_message_deflate": False,
    "timeout_graceful_shutdown": 10,
    # Longer than proxies and HTTP clients keep an idle connection, so they close it first and never
    # send a request on one that the server is closing.
    "timeout_keep_alive": 75,
    "server_header": False,
}
