from unittest.mock import patch

import bcrypt
import pytest

from tests.api_client import EMAIL, OTHER_EMAIL, WRONG_PASSWORD, get_error

UNUSUAL_PASSWORDS = [
    pytest.param("密" * 128, id="128-non-latin-characters"),
    pytest.param("password\0suffix", id="nul"),
    pytest.param(" password ", id="outer-spaces"),
]


def test_login_creates_a_separate_session(api, token):
    new_token = api.log_in().json["token"]

    assert new_token != token
    assert api.get_account(new_token).json["email"] == EMAIL


def test_login_ignores_the_case_of_the_email(api, token):
    assert api.log_in(email=EMAIL.upper()).status_code == 200


def test_wrong_password_is_refused(api, token):
    assert get_error(api.log_in(password=WRONG_PASSWORD)) == (401, "invalid_credentials")


def test_unknown_email_gets_the_same_response_as_a_wrong_password(api, token):
    assert api.log_in(email=OTHER_EMAIL).json == api.log_in(password=WRONG_PASSWORD).json


@pytest.mark.parametrize("email", [EMAIL, OTHER_EMAIL], ids=["known", "unknown"])
def test_failed_login_costs_one_hash(api, token, email):
    with patch("bcrypt.hashpw", wraps=bcrypt.hashpw) as hashpw:
        api.log_in(email, WRONG_PASSWORD)

    assert hashpw.call_count == 1


@pytest.mark.parametrize("password", UNUSUAL_PASSWORDS)
def test_unusual_password_logs_in(api, password):
    api.sign_up(password=password)

    assert api.log_in(password=password).status_code == 200


@pytest.mark.parametrize("password", UNUSUAL_PASSWORDS)
def test_unusual_password_is_not_truncated(api, password):
    api.sign_up(password=password)

    assert api.log_in(password=password[:-1]).status_code == 401


def test_login_sets_no_cookie(api, token):
    assert "Set-Cookie" not in api.log_in().headers
