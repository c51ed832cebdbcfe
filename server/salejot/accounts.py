"""Operations on an account.

An operation locks the user's row before it writes, so concurrent operations on one account
run in sequence. It sends events and mail only after its commit.
"""

from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.exc import IntegrityError

from salejot import tasks
from salejot.errors import ApiError, ErrorCode
from salejot.extensions import db
from salejot.models import Plan, User, UserSession
from salejot.passwords import check_password, hash_password
from salejot.reset_tokens import delete_user_reset_tokens, find_user_by_reset_token
from salejot.sessions import create_session, delete_user_sessions
from salejot.socket_events import RevocationReason, emit_plan_changed, emit_session_revoked


def sign_up(email: str, password: str) -> tuple[User, str]:
    """Create a user, and return it with a session token."""
    user = User(password_hash=hash_password(password))
    db.session.add(user)
    _assign_email(user, email)
    return user, create_session(user)


def log_in(email: str, password: str) -> tuple[User, str]:
    """Return the user with a new session token."""
    user = _verify_and_lock(db.session.scalar(select(User).where(User.email == email)), password)
    if user is None:
        raise ApiError(ErrorCode.INVALID_CREDENTIALS)
    return user, create_session(user)


def change_password(session: UserSession, current_password: str, new_password: str) -> None:
    user = _require_password(session, current_password)
    _replace_password(user, new_password, RevocationReason.PASSWORD_CHANGED, kept_session=session)


def reset_password(user: User, reset_token: str, new_password: str) -> bool:
    """Return False if `reset_token` is no longer valid once the lock is held."""
    _lock_user(user.id)
    if find_user_by_reset_token(reset_token) is not user:
        return False
    _replace_password(user, new_password, RevocationReason.PASSWORD_RESET)
    return True


def change_email(session: UserSession, new_email: str, password: str) -> User:
    user = _require_password(session, password)
    old_email = user.email
    if new_email != old_email:
        _assign_email(user, new_email)
        delete_user_reset_tokens(user)
        db.session.commit()
        tasks.enqueue_notice(tasks.send_email_changed_mail.s(old_email, new_email))
    return user


def update_plan(session: UserSession, plan: Plan, pro_expires_at: datetime | None) -> User:
    user = _lock_user(session.user_id)
    if user is None:
        raise ApiError(ErrorCode.UNAUTHORIZED)
    if (user.plan, user.pro_expires_at) != (plan, pro_expires_at):
        user.plan = plan
        user.pro_expires_at = pro_expires_at
        db.session.commit()
        emit_plan_changed(user.id, excluded_socket_id=session.socket_id)
    return user


def delete_account(session: UserSession, password: str) -> None:
    user = _require_password(session, password)
    socket_ids = delete_user_sessions(user)
    db.session.delete(user)
    db.session.commit()
    emit_session_revoked(socket_ids, RevocationReason.ACCOUNT_DELETED)


def _lock_user(user_id: UUID) -> User | None:
    """Reload the user and lock its row until the transaction ends."""
    return db.session.get(User, user_id, with_for_update=True, populate_existing=True)


def _verify_and_lock(user: User | None, password: str) -> User | None:
    """Return `user`, locked, if `password` is correct and did not change during the check."""
    checked_hash = user.password_hash if user else None
    # Return the connection to the pool for the duration of the hash.
    db.session.commit()
    if not check_password(password, checked_hash) or user is None:
        return None
    locked_user = _lock_user(user.id)
    if locked_user is None or locked_user.password_hash != checked_hash:
        return None
    return locked_user


def _require_password(session: UserSession, password: str) -> User:
    user = _verify_and_lock(session.user, password)
    if user is None:
        raise ApiError(ErrorCode.WRONG_PASSWORD)
    return user


def _assign_email(user: User, email: str) -> None:
    user.email = email
    try:
        db.session.flush()
    except IntegrityError as error:
        db.session.rollback()
        raise ApiError(ErrorCode.EMAIL_TAKEN) from error


def _replace_password(
    user: User, password: str, reason: RevocationReason, kept_session: UserSession | None = None
) -> None:
    user.password_hash = hash_password(password)
    delete_user_reset_tokens(user)
    socket_ids = delete_user_sessions(user, kept_session)
    db.session.commit()
    emit_session_revoked(socket_ids, reason)
    tasks.enqueue_notice(tasks.send_password_changed_mail.s(user.email))
