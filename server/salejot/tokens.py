"""Random tokens for sessions and password resets. Only their hashes are stored."""

import hashlib
import secrets

TOKEN_BYTE_COUNT = 32


def generate_token() -> str:
    return secrets.token_urlsafe(TOKEN_BYTE_COUNT)


def hash_token(token: str) -> bytes:
    # A token from a JSON payload can contain a lone surrogate, which UTF-8 cannot encode.
    return hashlib.sha256(token.encode(errors="replace")).digest()
