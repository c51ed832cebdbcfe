"""Password reset tokens: creation, lookup, expiry and deletion."""

from datetime import UTC, datetime, timedelta

from sqlalchemy import delete, select

from salejot.extensions import db
from salejot.models import ResetToken, User
from salejot.tokens import generate_token, hash_token

RESET_TOKEN_LIFETIME = timedelta(hours=1)
RESET_PAGE_PATH = "/auth/reset/confirm"


def create_reset_token(email: str) -> str | None:
    """Commit and return a token for the user with `email`, or None if there is no such user."""
    # The lock makes a concurrent email change wait, so that it deletes this token too.
    user_id = db.session.scalar(select(User.id).where(User.email == email).with_for_update())
    if user_id is None:
        return None
    token = generate_token()
    expires_at = datetime.now(UTC) + RESET_TOKEN_LIFETIME
    db.session.add(ResetToken(token_hash=hash_token(token), user_id=user_id, expires_at=expires_at))
    db.session.commit()
    return token


def find_user_by_reset_token(token: str) -> User | None:
    return db.session.scalar(
        select(User)
        .join(ResetToken)
        .where(ResetToken.token_hash == hash_token(token))
        .where(ResetToken.expires_at > datetime.now(UTC))
    )


def delete_user_reset_tokens(user: User) -> None:
    """Delete without committing."""
    db.session.execute(delete(ResetToken).where(ResetToken.user_id == user.id))


def delete_expired_reset_tokens() -> None:
    db.session.execute(delete(ResetToken).where(ResetToken.expires_at <= datetime.now(UTC)))
    db.session.commit()
