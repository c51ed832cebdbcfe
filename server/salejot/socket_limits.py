"""Bounds the input of a WebSocket, which a client can open before it authenticates.

Engine.IO's own size limit applies only after a whole message is in memory.
"""

import socket
from collections.abc import Iterable
from typing import Any
from wsgiref.types import StartResponse, WSGIApplication, WSGIEnvironment

# The app sends its token and then only heartbeats, which take two days to reach this total.
MAX_BYTES_PER_CONNECTION = 64 * 1024


class LimitedSocket:
    def __init__(self, connection: socket.socket) -> None:
        self._connection = connection
        self._received_byte_count = 0

    def recv(self, buffer_size: int) -> bytes:
        data = self._connection.recv(buffer_size)
        self._received_byte_count += len(data)
        if self._received_byte_count > MAX_BYTES_PER_CONNECTION:
            raise ConnectionError(f"WebSocket input exceeds {MAX_BYTES_PER_CONNECTION} bytes")
        return data

    def __getattr__(self, name: str) -> Any:
        return getattr(self._connection, name)


def limit_websocket_input(wsgi_app: WSGIApplication) -> WSGIApplication:
    def handle_request(environ: WSGIEnvironment, start_response: StartResponse) -> Iterable[bytes]:
        if "HTTP_UPGRADE" in environ and "gunicorn.socket" in environ:
            environ["gunicorn.socket"] = LimitedSocket(environ["gunicorn.socket"])
            # Decline compression, which would let input expand past the limit.
            environ.pop("HTTP_SEC_WEBSOCKET_EXTENSIONS", None)
        return wsgi_app(environ, start_response)

    return handle_request
