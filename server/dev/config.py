"""Configuration that needs only PostgreSQL: the broker, limiter and sockets are in process."""

import os
import re
from typing import Any

from sqlalchemy import URL

from dev.ports import LOOPBACK_HOST
from salejot.config import parse_database_url

DEFAULT_DATABASE_URL = "postgresql:///salejot_dev"
DEFAULT_API_PORT = 8000

# 10.0.2.2 is the host's loopback address as the Android emulator sees it.
LOCAL_ORIGIN_PATTERN = re.compile(r"^http://(localhost|127\.0\.0\.1|10\.0\.2\.2)(:\d+)?$")

# Browser tests create hundreds of accounts from one address within minutes.
RAISED_CLIENT_LIMITS = dict.fromkeys(
    [
        "SIGNUP_LIMIT_PER_CLIENT",
        "LOGIN_LIMIT_PER_CLIENT",
        "RESET_LIMIT_PER_CLIENT",
        "RESET_FORM_LIMIT_PER_CLIENT",
    ],
    "10000 per minute",
)


def get_database_url() -> URL:
    return parse_database_url(os.environ.get("DATABASE_URL") or DEFAULT_DATABASE_URL)


def get_api_port() -> int:
    return int(os.environ.get("API_PORT") or DEFAULT_API_PORT)


def is_local_origin(origin: str | None) -> bool:
    return origin is not None and LOCAL_ORIGIN_PATTERN.match(origin) is not None


def create_dev_config(database_url: URL, smtp_port: int | None = None) -> dict[str, Any]:
    """Return the configuration for `create_app`. Without `smtp_port`, no mail is sent."""
    return {
        "SQLALCHEMY_DATABASE_URI": database_url,
        "PUBLIC_URL": f"http://{LOOPBACK_HOST}:{get_api_port()}",
        "TRUSTED_PROXY_COUNT": 0,
        "BCRYPT_LOG_ROUNDS": 4,
        "SUPPORT_EMAIL": "support@example.com",
        "MAIL_DEFAULT_SENDER": ("Salejot", "no-reply@example.com"),
        "MAIL_SERVER": LOOPBACK_HOST,
        "MAIL_PORT": smtp_port,
        "MAIL_SUPPRESS_SEND": smtp_port is None,
        "RATELIMIT_STORAGE_URI": "memory://",
        "CELERY": {
            "broker_url": "memory://",
            "broker_transport_options": {"polling_interval": 0.1},
        },
        "SOCKETIO": {"async_mode": "threading", "cors_allowed_origins": is_local_origin},
    }
