from unittest.mock import patch

import pytest

from tests.api_client import EMAIL, OTHER_EMAIL, WRONG_PASSWORD, ApiClient, get_error


def fail_logins(api, count=10):
    return [api.log_in(password=WRONG_PASSWORD).status_code for _ in range(count)]


def create_emails(count):
    return [f"owner{index}@example.com" for index in range(count)]


def test_ten_failed_logins_block_the_correct_password(api, token):
    assert fail_logins(api) == [401] * 10
    assert get_error(api.log_in()) == (429, "rate_limited")


def test_refusal_has_a_retry_after_header(api):
    fail_logins(api)

    assert 0 < int(api.log_in().headers["Retry-After"]) <= 301


def test_successful_logins_do_not_count_as_failures(api, token):
    assert [api.log_in().status_code for _ in range(11)] == [200] * 11


def test_successful_login_clears_the_failure_count(api, token):
    fail_logins(api, count=9)
    api.log_in()

    assert fail_logins(api) == [401] * 10


def test_login_to_another_account_keeps_the_failure_count(api):
    api.sign_up(email=OTHER_EMAIL)
    fail_logins(api)
    api.log_in(email=OTHER_EMAIL)

    assert api.log_in().status_code == 429


def test_successful_logins_count_toward_the_client_limit(api, token):
    assert [api.log_in().status_code for _ in range(101)] == [200] * 100 + [429]


def test_login_refused_by_the_client_limit_does_not_count_as_a_failure(app, api, token):
    with patch.dict(app.config, LOGIN_LIMIT_PER_CLIENT="1 per 5 minutes"):
        fail_logins(api)

    assert api.log_in().status_code == 200


def test_failure_limit_applies_to_every_spelling_of_the_email(api):
    fail_logins(api)

    assert api.log_in(email=f" {EMAIL.upper()}").status_code == 429


def test_failure_limit_does_not_block_another_email(api):
    api.sign_up(email=OTHER_EMAIL)
    fail_logins(api)

    assert api.log_in(email=OTHER_EMAIL).status_code == 200


@pytest.mark.parametrize(
    ("failing_address", "second_address", "expected_status"),
    [
        ("192.0.2.1", "192.0.2.2", 200),
        ("::ffff:192.0.2.1", "::ffff:192.0.2.2", 200),
        ("2001:db8:0:1::1", "2001:db8:0:2::1", 200),
        ("2001:db8:0:1::1", "2001:db8:0:1::2", 429),
    ],
)
def test_client_is_an_ipv4_address_or_an_ipv6_network(
    app, token, failing_address, second_address, expected_status
):
    fail_logins(ApiClient(app, failing_address))

    assert ApiClient(app, second_address).log_in().status_code == expected_status


def test_forwarded_for_is_ignored_without_a_trusted_proxy(api):
    fail_logins(api)

    assert api.log_in(headers={"X-Forwarded-For": "192.0.2.9"}).status_code == 429


@pytest.mark.parametrize(
    ("operation", "limit"),
    [(ApiClient.log_in, 100), (ApiClient.sign_up, 30), (ApiClient.request_reset, 30)],
)
def test_client_is_limited_across_emails(api, operation, limit):
    statuses = [operation(api, email).status_code for email in create_emails(limit + 1)]

    assert statuses.index(429) == limit


def test_resets_are_limited_per_email_across_clients(app):
    clients = [ApiClient(app, f"192.0.2.{index}") for index in range(6)]

    assert [client.request_reset().status_code for client in clients] == [202] * 5 + [429]


@pytest.mark.parametrize(
    "operation", [ApiClient.change_password, ApiClient.change_email, ApiClient.delete_account]
)
def test_password_checks_share_one_limit_per_user(api, token, second_token, operation):
    for _ in range(10):
        api.delete_account(token, password=WRONG_PASSWORD)

    assert operation(api, second_token).status_code == 429


def test_feedback_is_limited_per_user(api, token):
    assert [api.send_feedback(token).status_code for _ in range(6)] == [202] * 5 + [429]


def test_reset_form_limit_is_reported_as_a_page(api):
    responses = [api.submit_reset_form("unknown") for _ in range(31)]

    assert responses[-1].status_code == 429
    assert "Too many tries" in responses[-1].text
