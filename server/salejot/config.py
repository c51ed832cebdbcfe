"""Flask configuration that every entry point shares."""

from sqlalchemy import URL, make_url


class BaseConfig:
    """Defaults. It holds no address: each entry point passes its own to `create_app`."""

    # Overrides FLASK_DEBUG.
    DEBUG = False
    MAX_CONTENT_LENGTH = 16 * 1024

    BCRYPT_LOG_ROUNDS = 12
    # bcrypt rejects input above 72 bytes. Changing this invalidates every stored hash.
    BCRYPT_HANDLE_LONG_PASSWORDS = True

    RATELIMIT_STRATEGY = "moving-window"
    RATELIMIT_IN_MEMORY_FALLBACK_ENABLED = True

    SIGNUP_LIMIT_PER_CLIENT = "30 per hour"
    LOGIN_LIMIT_PER_CLIENT = "100 per 5 minutes"
    LOGIN_FAILURE_LIMIT_PER_EMAIL_AND_CLIENT = "10 per 5 minutes"
    RESET_LIMIT_PER_CLIENT = "30 per hour"
    RESET_LIMIT_PER_EMAIL = "5 per day"
    RESET_FORM_LIMIT_PER_CLIENT = "30 per 5 minutes"
    PASSWORD_CHECK_LIMIT_PER_USER = "10 per 5 minutes"
    FEEDBACK_LIMIT_PER_USER = "5 per hour"


def parse_database_url(database_url: str) -> URL:
    """Return a `postgres://` or `postgresql://` URL with psycopg as its driver."""
    return make_url(database_url).set(drivername="postgresql+psycopg")
