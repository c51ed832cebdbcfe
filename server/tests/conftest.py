import flask_migrate
import pytest
from sqlalchemy import delete, text

from dev.config import create_dev_config
from dev.databases import create_temporary_database
from dev.ports import find_free_port
from dev.smtp_server import start_smtp_server
from salejot.app import create_app
from salejot.extensions import db
from salejot.models import User
from salejot.rate_limits import limiter
from tests.api_client import ApiClient
from tests.mailbox import Mailbox


@pytest.fixture(scope="session")
def mailbox():
    return Mailbox()


@pytest.fixture(scope="session")
def smtp_port(mailbox):
    smtp_server = start_smtp_server(mailbox, find_free_port())
    yield smtp_server.port
    smtp_server.stop()


@pytest.fixture(scope="session")
def database_url():
    with create_temporary_database() as database_url:
        yield database_url


@pytest.fixture(scope="session")
def shared_app(database_url, smtp_port):
    config = create_dev_config(database_url, smtp_port)
    # Tasks run inside the request, so mail is in `mailbox` when the response returns.
    config["CELERY"]["task_always_eager"] = True
    app = create_app(config)
    with app.app_context():
        flask_migrate.upgrade()
    return app


@pytest.fixture
def app(shared_app, mailbox):
    """The application with no users, mail or rate limit counts.

    No application context stays open, because Flask-Login would cache its user across requests.
    """
    with shared_app.app_context():
        db.session.execute(delete(User))
        db.session.commit()
        limiter.reset()
    mailbox.clear()
    return shared_app


@pytest.fixture
def api(app):
    return ApiClient(app)


@pytest.fixture
def token(api):
    """A session token of the user with EMAIL and PASSWORD."""
    return api.sign_up().json["token"]


@pytest.fixture
def second_token(api, token):
    """Another session token of the same user."""
    return api.log_in().json["token"]


@pytest.fixture
def reset_token(api, token, mailbox):
    """A pending reset token of the same user."""
    api.request_reset()
    reset_token = mailbox.get_reset_token()
    mailbox.clear()
    return reset_token


@pytest.fixture
def execute_sql(app):
    def execute(statement):
        with app.app_context(), db.engine.begin() as connection:
            result = connection.execute(text(statement))
            return result.all() if result.returns_rows else None

    return execute
