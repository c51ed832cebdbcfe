import hashlib

import pytest

from tests.api_client import get_error


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("POST", "/auth/logout"),
        ("GET", "/account"),
        ("DELETE", "/account"),
        ("PUT", "/account/password"),
        ("PUT", "/account/email"),
        ("PUT", "/account/plan"),
        ("POST", "/feedback"),
    ],
)
def test_route_requires_a_token(api, method, path):
    assert get_error(api.http.open(path, method=method)) == (401, "unauthorized")


@pytest.mark.parametrize("header", ["Bearer", "Bearer unknown", "Bearer a=b", "Token {token}"])
def test_invalid_authorization_header_is_unauthorized(api, token, header):
    response = api.http.get("/account", headers={"Authorization": header.format(token=token)})

    assert get_error(response) == (401, "unauthorized")


def test_reset_token_is_not_a_session_token(api, reset_token):
    assert api.get_account(reset_token).status_code == 401


def test_session_token_is_stored_as_a_hash(token, execute_sql):
    expected_hash = hashlib.sha256(token.encode()).digest()

    assert execute_sql("SELECT token_hash FROM sessions") == [(expected_hash,)]


def test_logout_revokes_the_session(api, token):
    assert api.log_out(token).status_code == 204
    assert api.get_account(token).status_code == 401


def test_logout_keeps_other_sessions(api, token, second_token):
    api.log_out(token)

    assert api.get_account(second_token).status_code == 200


def test_session_expires_after_180_idle_days(api, token, execute_sql):
    execute_sql("UPDATE sessions SET last_used_at = now() - interval '181 days'")

    assert api.get_account(token).status_code == 401


def test_use_restarts_the_idle_timeout(api, token, execute_sql):
    age_sessions = "UPDATE sessions SET last_used_at = last_used_at - interval '179 days'"
    execute_sql(age_sessions)
    api.get_account(token)
    execute_sql(age_sessions)

    assert api.get_account(token).status_code == 200
