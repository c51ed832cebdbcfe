"""Password hashing that does not block a gevent worker."""

from collections.abc import Callable
from typing import TypeVar

import gevent
import gevent.monkey

from salejot.extensions import bcrypt

Result = TypeVar("Result")


def hash_password(password: str) -> str:
    password_hash: bytes = _run_cpu_bound(lambda: bcrypt.generate_password_hash(password))
    return password_hash.decode()


def check_password(password: str, password_hash: str | None) -> bool:
    """Compare in the time of one hash, even for an unknown user (`password_hash` is None)."""
    if password_hash is None:
        hash_password(password)
        return False
    return bool(_run_cpu_bound(lambda: bcrypt.check_password_hash(password_hash, password)))


def _run_cpu_bound(function: Callable[[], Result]) -> Result:
    """Under gevent, run `function` in a native thread so that other requests continue."""
    if gevent.monkey.is_module_patched("socket"):
        return gevent.get_hub().threadpool.apply(function)
    return function()
