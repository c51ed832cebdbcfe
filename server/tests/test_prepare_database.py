import socket

import pytest

from dev import prepare_database
from dev.ports import LOOPBACK_HOST
from dev.prepare_database import TEST_LOGIN_EMAIL, TEST_LOGIN_PASSWORD


def test_unreachable_postgresql_is_reported_in_one_line(monkeypatch):
    # A port that is bound but not listening refuses connections.
    with socket.socket() as reserved_socket:
        reserved_socket.bind((LOOPBACK_HOST, 0))
        _, port = reserved_socket.getsockname()
        monkeypatch.setenv("DATABASE_URL", f"postgresql://{LOOPBACK_HOST}:{port}/salejot")

        with pytest.raises(SystemExit, match=r"^PostgreSQL is unreachable .*DATABASE_URL\.$"):
            prepare_database.main()


def test_upsert_restores_the_password_of_the_test_login(app, api):
    api.sign_up(email=TEST_LOGIN_EMAIL)

    with app.app_context():
        prepare_database.upsert_test_login()

    assert api.log_in(TEST_LOGIN_EMAIL, TEST_LOGIN_PASSWORD).status_code == 200
