"""The Socket.IO `connect` and `disconnect` handlers. The server handles no other client event."""

from flask import request
from flask_socketio import join_room
from socketio.exceptions import ConnectionRefusedError

from salejot.errors import ErrorCode
from salejot.sessions import attach_socket, authenticate_token
from salejot.socket_events import get_user_room
from salejot.socket_limits import get_current_connection


def authenticate_socket(auth: object = None) -> None:
    """Accept a connection whose `auth` payload is `{"token": <session token>}`."""
    socket_id: str = request.sid  # type: ignore[attr-defined]  # Set by Flask-SocketIO.
    token = auth.get("token") if isinstance(auth, dict) else None
    session = authenticate_token(token) if isinstance(token, str) else None
    if session is None or not attach_socket(session, socket_id):
        raise ConnectionRefusedError(ErrorCode.UNAUTHORIZED)
    join_room(get_user_room(session.user_id))
    if connection := get_current_connection():
        connection.cancel_authentication_timer()


def restart_authentication_timer(_reason: str) -> None:
    """Bound how long the WebSocket of a revoked, replaced or unresponsive client stays open."""
    if connection := get_current_connection():
        connection.start_authentication_timer()
