from unittest.mock import ANY

import pytest

from tests.api_client import EMAIL, PASSWORD, get_error


def test_signup_returns_a_free_user(api):
    response = api.sign_up()

    assert response.status_code == 201
    assert response.json["user"] == {
        "id": ANY,
        "email": EMAIL,
        "createdAt": ANY,
        "plan": "free",
        "proExpiresAt": None,
    }


def test_signup_token_authenticates_the_new_user(api):
    body = api.sign_up().json

    assert api.get_account(body["token"]).json == body["user"]


def test_email_is_trimmed_and_lower_cased(api):
    assert api.sign_up(email=" Owner@Example.COM ").json["user"]["email"] == EMAIL


def test_international_domain_is_stored_in_ascii(api):
    user = api.sign_up(email="owner@bücher.example.com").json["user"]

    assert user["email"] == "owner@xn--bcher-kva.example.com"


def test_duplicate_email_is_a_conflict(api):
    api.sign_up()

    assert get_error(api.sign_up(email=EMAIL.upper())) == (409, "email_taken")


@pytest.mark.parametrize(
    "email",
    [
        "",
        "owner",
        "owner@example",
        "Owner <owner@example.com>",
        "own\0er@example.com",
        "owner@example.com\r\nBcc: other@example.com",
        "öwner@example.com",
        pytest.param("a" * 250 + "@example.com", id="too-long"),
        None,
    ],
)
def test_invalid_email_is_named_in_fields(api, email):
    response = api.sign_up(email=email)

    assert get_error(response) == (422, "validation_failed")
    assert list(response.json["fields"]) == ["email"]


@pytest.mark.parametrize(
    "password",
    ["a" * 7, "a" * 129, "password\ud800", 12345678],
    ids=["too-short", "too-long", "lone-surrogate", "number"],
)
def test_invalid_password_is_named_in_fields(api, password):
    response = api.sign_up(password=password)

    assert get_error(response) == (422, "validation_failed")
    assert list(response.json["fields"]) == ["password"]


def test_password_is_stored_as_a_bcrypt_hash(api, execute_sql):
    api.sign_up()

    [(password_hash,)] = execute_sql("SELECT password_hash FROM users")
    assert password_hash.startswith("$2b$")
    assert PASSWORD not in password_hash
