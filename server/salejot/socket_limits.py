"""Bounds the input of a WebSocket, and how long it stays open without a session.

Engine.IO's own size limit applies only after a whole message is in memory, and Socket.IO leaves
it to a refused or disconnected client to close the WebSocket.
"""

import socket
import threading
from collections.abc import Iterable
from contextlib import suppress
from typing import Any
from wsgiref.types import StartResponse, WSGIApplication, WSGIEnvironment

from flask import request

# The app sends its token and then only heartbeats, which take two days to reach this total.
MAX_BYTES_PER_CONNECTION = 64 * 1024
AUTHENTICATION_TIMEOUT_SECONDS = 10
SOCKET_ENVIRON_KEY = "gunicorn.socket"


class LimitedSocket:
    def __init__(self, connection: socket.socket) -> None:
        self._connection = connection
        self._received_byte_count = 0
        self._authentication_timer: threading.Timer | None = None

    def recv(self, buffer_size: int) -> bytes:
        data = self._connection.recv(buffer_size)
        self._received_byte_count += len(data)
        if self._received_byte_count > MAX_BYTES_PER_CONNECTION:
            raise ConnectionError(f"WebSocket input exceeds {MAX_BYTES_PER_CONNECTION} bytes")
        return data

    def start_authentication_timer(self) -> None:
        """Shut down the connection after AUTHENTICATION_TIMEOUT_SECONDS, unless cancelled."""
        self.cancel_authentication_timer()
        self._authentication_timer = threading.Timer(
            AUTHENTICATION_TIMEOUT_SECONDS, self._shut_down_connection
        )
        self._authentication_timer.start()

    def cancel_authentication_timer(self) -> None:
        if self._authentication_timer is not None:
            self._authentication_timer.cancel()

    def _shut_down_connection(self) -> None:
        with suppress(OSError):  # The client may have closed it first.
            self._connection.shutdown(socket.SHUT_RDWR)

    def __getattr__(self, name: str) -> Any:
        return getattr(self._connection, name)


def limit_websockets(wsgi_app: WSGIApplication) -> WSGIApplication:
    def handle_request(environ: WSGIEnvironment, start_response: StartResponse) -> Iterable[bytes]:
        is_websocket = environ.get("HTTP_UPGRADE", "").lower() == "websocket"
        if not is_websocket or SOCKET_ENVIRON_KEY not in environ:
            return wsgi_app(environ, start_response)

        connection = LimitedSocket(environ[SOCKET_ENVIRON_KEY])
        environ[SOCKET_ENVIRON_KEY] = connection
        # Decline compression, which would let input expand past the limit.
        environ.pop("HTTP_SEC_WEBSOCKET_EXTENSIONS", None)
        connection.start_authentication_timer()
        try:
            return wsgi_app(environ, start_response)  # Blocks until the WebSocket closes.
        finally:
            connection.cancel_authentication_timer()

    return handle_request


def get_current_connection() -> LimitedSocket | None:
    """Return the connection of the current Socket.IO event, or None outside gunicorn."""
    return request.environ.get(SOCKET_ENVIRON_KEY)
