from unittest.mock import patch

import kombu.exceptions
import pytest

from dev.databases import connect_to_server
from salejot.extensions import db
from tests.api_client import EMAIL, OTHER_EMAIL, get_error


@pytest.fixture
def database_outage(app, database_url):
    statement = f"ALTER DATABASE {database_url.database} ALLOW_CONNECTIONS"
    with connect_to_server(database_url) as connection:
        connection.exec_driver_sql(f"{statement} false")
        with app.app_context():
            db.engine.dispose()
        yield
        connection.exec_driver_sql(f"{statement} true")


@pytest.fixture
def broker_outage():
    with patch("celery.Task.apply_async", side_effect=kombu.exceptions.OperationalError):
        yield


def test_health_is_ok_with_the_database(api):
    response = api.http.get("/health")

    assert (response.status_code, response.json) == (200, {"status": "ok"})


def test_health_is_unavailable_without_the_database(api, database_outage):
    assert get_error(api.http.get("/health")) == (503, "service_unavailable")


def test_database_outage_is_not_reported_as_an_invalid_token(api, token, database_outage):
    assert get_error(api.get_account(token)) == (503, "service_unavailable")


def test_database_outage_shows_an_error_page_for_a_reset_link(api, reset_token, database_outage):
    response = api.open_reset_page(reset_token)

    assert response.status_code == 503
    assert "Something went wrong" in response.text


@pytest.mark.parametrize("email", [EMAIL, OTHER_EMAIL], ids=["known", "unknown"])
def test_broker_outage_fails_a_reset_for_any_address(api, token, broker_outage, email):
    assert get_error(api.request_reset(email)) == (503, "service_unavailable")


def test_failed_resets_do_not_count_toward_the_daily_limit(api, broker_outage):
    assert [api.request_reset().status_code for _ in range(6)] == [503] * 6


def test_broker_outage_fails_feedback(api, token, broker_outage):
    assert get_error(api.send_feedback(token)) == (503, "service_unavailable")


def test_broker_outage_does_not_fail_a_committed_password_change(api, token, broker_outage):
    assert api.change_password(token).status_code == 204
