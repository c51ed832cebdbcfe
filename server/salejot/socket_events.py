"""Socket.IO events that the server sends. Delivery is best effort."""

from enum import StrEnum, auto
from uuid import UUID

from flask_socketio import disconnect
from pydantic import BaseModel

from salejot.extensions import socketio


class RevocationReason(StrEnum):
    PASSWORD_CHANGED = auto()
    PASSWORD_RESET = auto()
    ACCOUNT_DELETED = auto()


class SessionRevokedEvent(BaseModel):
    """Payload of the Socket.IO event `session_revoked`."""

    reason: RevocationReason


def get_user_room(user_id: UUID) -> str:
    return f"user:{user_id}"


def close_socket(socket_id: str | None) -> None:
    if socket_id is not None:
        disconnect(socket_id, namespace="/")


def emit_session_revoked(socket_ids: list[str], reason: RevocationReason) -> None:
    """Tell each socket why its session ended, then close it."""
    payload = SessionRevokedEvent(reason=reason).model_dump(mode="json")
    for socket_id in socket_ids:
        socketio.emit("session_revoked", payload, to=socket_id)
        close_socket(socket_id)


def emit_plan_changed(user_id: UUID, excluded_socket_id: str | None) -> None:
    socketio.emit("plan_changed", to=get_user_room(user_id), skip_sid=excluded_socket_id)
