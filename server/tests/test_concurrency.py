import threading
from collections import Counter
from concurrent.futures import ThreadPoolExecutor
from unittest.mock import patch

from salejot.passwords import check_password
from tests.api_client import WRONG_PASSWORD

REQUEST_COUNT = 8


def count_concurrent_statuses(send_request):
    barrier = threading.Barrier(REQUEST_COUNT)

    def get_status(_index):
        barrier.wait()
        return send_request().status_code

    with ThreadPoolExecutor(REQUEST_COUNT) as executor:
        return Counter(executor.map(get_status, range(REQUEST_COUNT)))


def run_during_password_check(action):
    def run_action_and_check(*arguments):
        action()
        return check_password(*arguments)

    return patch("salejot.accounts.check_password", run_action_and_check)


def test_concurrent_signups_with_one_email_create_one_user(api, execute_sql):
    assert count_concurrent_statuses(api.sign_up) == {201: 1, 409: REQUEST_COUNT - 1}
    assert execute_sql("SELECT count(*) FROM users") == [(1,)]


def test_concurrent_uses_of_one_reset_token_succeed_once(api, reset_token):
    statuses = count_concurrent_statuses(lambda: api.submit_reset_form(reset_token))

    assert statuses == {200: 1, 410: REQUEST_COUNT - 1}


def test_concurrent_password_changes_succeed_once(api, token):
    statuses = count_concurrent_statuses(lambda: api.change_password(token))

    assert statuses == {204: 1, 403: REQUEST_COUNT - 1}


def test_concurrent_failed_logins_do_not_exceed_their_limit(api, token):
    for _ in range(9):
        api.log_in(password=WRONG_PASSWORD)

    statuses = count_concurrent_statuses(lambda: api.log_in(password=WRONG_PASSWORD))

    assert statuses == {401: 1, 429: REQUEST_COUNT - 1}


def test_concurrent_reset_requests_do_not_exceed_their_limit(api, token):
    assert count_concurrent_statuses(api.request_reset) == {202: 5, 429: REQUEST_COUNT - 5}


def test_concurrent_feedback_requests_do_not_exceed_their_limit(api, token):
    statuses = count_concurrent_statuses(lambda: api.send_feedback(token))

    assert statuses == {202: 5, 429: REQUEST_COUNT - 5}


def test_login_fails_if_the_password_changes_during_its_check(api, token, execute_sql):
    with run_during_password_check(lambda: execute_sql("UPDATE users SET password_hash = 'new'")):
        assert api.log_in().status_code == 401


def test_login_fails_if_the_user_is_deleted_during_its_check(api, token, execute_sql):
    with run_during_password_check(lambda: execute_sql("DELETE FROM users")):
        assert api.log_in().status_code == 401
