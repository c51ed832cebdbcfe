"""Rate limit decorators. `BaseConfig` holds their values.

A decorator whose key reads the body goes below `input`, and one whose key reads the session
goes below `login_required`.

A request is counted atomically before its view runs. `deduct_when` would count it afterwards,
which lets concurrent requests exceed the limit.
"""

import hashlib
import math
import time
from collections.abc import Callable
from contextlib import suppress
from ipaddress import IPv6Address, IPv6Network

from flask import Response, current_app, request
from flask_limiter import Limiter
from flask_limiter.util import get_remote_address
from redis import RedisError

from salejot.schemas import normalize_email
from salejot.sessions import get_current_session

IPV6_SUBSCRIBER_PREFIX_LENGTH = 64


def _get_client_key() -> str:
    """Return the IPv4 address, or the IPv6 network that one subscriber controls."""
    remote_address = get_remote_address()
    try:
        address = IPv6Address(remote_address)
    except ValueError:
        return remote_address
    network = IPv6Network((int(address), IPV6_SUBSCRIBER_PREFIX_LENGTH), strict=False)
    return str(address.ipv4_mapped or network)


def _get_email_key() -> str:
    """Return a hash, which keeps addresses out of the limiter's storage and log."""
    email = normalize_email(request.get_json(force=True)["email"])
    return hashlib.sha256(email.encode()).hexdigest()


def _get_email_and_client_key() -> str:
    return f"{_get_email_key()}:{_get_client_key()}"


def _get_user_key() -> str:
    return str(get_current_session().user_id)


def _read_limit(config_key: str) -> Callable[[], str]:
    return lambda: current_app.config[config_key]


limiter = Limiter(key_func=_get_client_key)

limit_signups = limiter.limit(_read_limit("SIGNUP_LIMIT_PER_CLIENT"))
limit_logins = limiter.limit(_read_limit("LOGIN_LIMIT_PER_CLIENT"))
limit_login_failures = limiter.limit(
    _read_limit("LOGIN_FAILURE_LIMIT_PER_EMAIL_AND_CLIENT"), key_func=_get_email_and_client_key
)
limit_resets_per_client = limiter.limit(_read_limit("RESET_LIMIT_PER_CLIENT"))
limit_resets_per_email = limiter.limit(
    _read_limit("RESET_LIMIT_PER_EMAIL"), key_func=_get_email_key
)
limit_reset_forms = limiter.limit(_read_limit("RESET_FORM_LIMIT_PER_CLIENT"))
limit_password_checks = limiter.shared_limit(
    _read_limit("PASSWORD_CHECK_LIMIT_PER_USER"), scope="password-check", key_func=_get_user_key
)
limit_feedback = limiter.limit(_read_limit("FEEDBACK_LIMIT_PER_USER"), key_func=_get_user_key)


def clear_email_count() -> None:
    """Clear the current route's count for the request's email. Its per-client count remains."""
    for limit in limiter.current_limits:
        if _get_email_key() in limit.key:
            # The count expires anyway, so a Redis failure must not change the response.
            with suppress(RedisError):
                limiter.limiter.storage.clear(limit.key)


def add_retry_after_header(response: Response) -> Response:
    # RATELIMIT_HEADERS_ENABLED would also disclose how many resets an address has requested.
    if response.status_code == 429 and limiter.current_limit is not None:
        remaining_seconds = math.ceil(limiter.current_limit.reset_at - time.time())
        response.headers["Retry-After"] = str(max(1, remaining_seconds))
    return response
