"""Session tokens: creation, lookup, expiry and deletion."""

from datetime import UTC, datetime, timedelta
from typing import cast

from flask import Request
from flask_login import current_user
from sqlalchemy import delete, select, update

from salejot.extensions import db
from salejot.models import User, UserSession
from salejot.socket_events import close_socket
from salejot.tokens import generate_token, hash_token

IDLE_TIMEOUT = timedelta(days=180)
# Most requests only read, because `last_used_at` is written at most this often.
RENEWAL_INTERVAL = timedelta(hours=1)


def create_session(user: User) -> str:
    """Commit a new session for `user` and return its token."""
    token = generate_token()
    db.session.add(UserSession(token_hash=hash_token(token), user_id=user.id))
    db.session.commit()
    return token


def authenticate_token(token: str) -> UserSession | None:
    """Return the unexpired session that `token` identifies, and restart its idle timeout."""
    now = datetime.now(UTC)
    matches_token = UserSession.token_hash == hash_token(token)
    session = db.session.scalar(
        select(UserSession).where(matches_token, UserSession.last_used_at > now - IDLE_TIMEOUT)
    )
    if session is not None and now - session.last_used_at > RENEWAL_INTERVAL:
        db.session.execute(update(UserSession).where(matches_token).values(last_used_at=now))
        db.session.commit()
    return session


def authenticate_request(request: Request) -> UserSession | None:
    """Flask-Login's request loader: return the session of the bearer token."""
    authorization = request.authorization
    if authorization is None or authorization.type != "bearer" or not authorization.token:
        return None
    return authenticate_token(authorization.token)


def get_current_session() -> UserSession:
    """Return the session of the request. Valid only under `login_required`."""
    return cast(UserSession, current_user)


def attach_socket(session: UserSession, socket_id: str) -> bool:
    """Make `socket_id` the only socket of `session`. Return False if it was just revoked."""
    locked_session = db.session.get(
        UserSession, session.token_hash, with_for_update={"of": UserSession}, populate_existing=True
    )
    if locked_session is None:
        return False
    previous_socket_id = locked_session.socket_id
    locked_session.socket_id = socket_id
    db.session.commit()
    close_socket(previous_socket_id)
    return True


def end_session(session: UserSession) -> None:
    db.session.execute(delete(UserSession).where(UserSession.token_hash == session.token_hash))
    db.session.commit()
    close_socket(session.socket_id)


def delete_user_sessions(user: User, kept_session: UserSession | None = None) -> list[str]:
    """Delete without committing, and return the socket IDs to notify after the commit."""
    statement = delete(UserSession).where(UserSession.user_id == user.id)
    if kept_session is not None:
        statement = statement.where(UserSession.token_hash != kept_session.token_hash)
    socket_ids = db.session.scalars(statement.returning(UserSession.socket_id))
    return [socket_id for socket_id in socket_ids if socket_id is not None]


def delete_expired_sessions() -> None:
    cutoff = datetime.now(UTC) - IDLE_TIMEOUT
    db.session.execute(delete(UserSession).where(UserSession.last_used_at <= cutoff))
    db.session.commit()
