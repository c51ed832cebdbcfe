"""Creates and migrates the database at DATABASE_URL, and adds the test login."""

import sys

import flask_migrate
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.exc import OperationalError, ProgrammingError

from dev.config import create_dev_config, get_database_url
from dev.databases import create_database_if_missing
from salejot.app import create_app
from salejot.extensions import db
from salejot.models import User
from salejot.passwords import hash_password

TEST_LOGIN_EMAIL = "owner@example.com"
TEST_LOGIN_PASSWORD = "salejot-dev"


def upsert_test_login() -> None:
    """Create the test login, or restore its password if it was changed."""
    password_hash = hash_password(TEST_LOGIN_PASSWORD)
    db.session.execute(
        insert(User)
        .values(email=TEST_LOGIN_EMAIL, password_hash=password_hash)
        .on_conflict_do_update(index_elements=[User.email], set_={"password_hash": password_hash})
    )
    db.session.commit()


def main() -> None:
    database_url = get_database_url()
    # Formatting a URL masks its password.
    displayed_url = database_url.set(drivername="postgresql")
    try:
        create_database_if_missing(database_url)
    except OperationalError as error:
        reason = str(error.orig).splitlines()[0].rpartition("failed: ")[2]
        sys.exit(
            f"PostgreSQL is unreachable at {displayed_url} ({reason}): "
            "start it or set DATABASE_URL."
        )
    except ProgrammingError as error:
        sys.exit(f"PostgreSQL did not create {displayed_url}: {error.orig}.")

    with create_app(create_dev_config(database_url)).app_context():
        flask_migrate.upgrade()
        upsert_test_login()
    print(f"{displayed_url} is ready. Test login: {TEST_LOGIN_EMAIL} / {TEST_LOGIN_PASSWORD}")


if __name__ == "__main__":
    main()
