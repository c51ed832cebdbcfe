from unittest.mock import patch

import pytest

from tests.api_client import get_error


def test_unknown_path_is_a_json_error(api):
    assert get_error(api.http.get("/unknown")) == (404, "not_found")


def test_wrong_method_lists_the_allowed_ones(api):
    response = api.http.get("/auth/login")

    assert get_error(response) == (405, "method_not_allowed")
    assert "POST" in response.allow


@pytest.mark.parametrize(
    "body",
    [b"", b"{", b'"\xff"', b"[" * 15_000],
    ids=["empty", "truncated", "invalid-utf-8", "deeply-nested"],
)
def test_malformed_json_is_a_bad_request(api, body):
    response = api.http.post("/auth/login", data=body, content_type="application/json")

    assert get_error(response) == (400, "bad_request")


@pytest.mark.parametrize("body", ["null", "[]", "1"])
def test_json_that_is_not_an_object_fails_validation(api, body):
    response = api.http.post("/auth/login", data=body, content_type="application/json")

    assert get_error(response) == (422, "validation_failed")


def test_json_body_above_16_kibibytes_is_refused(api):
    assert get_error(api.sign_up(password="a" * 16 * 1024)) == (413, "payload_too_large")


def test_unexpected_exception_is_not_disclosed(api):
    with patch("salejot.accounts.log_in", side_effect=RuntimeError("internal detail")):
        response = api.log_in()

    assert get_error(response) == (500, "internal_error")
    assert "internal detail" not in response.text
