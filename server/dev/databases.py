"""Creates and drops databases on the PostgreSQL server that DATABASE_URL names."""

import uuid
from collections.abc import Iterator
from contextlib import contextmanager

from sqlalchemy import URL, Connection, NullPool, create_engine, text

from dev.config import get_database_url


def connect_to_server(database_url: URL) -> Connection:
    """Connect to the maintenance database on the server of `database_url`."""
    engine = create_engine(
        database_url.set(database="postgres"),
        isolation_level="AUTOCOMMIT",
        poolclass=NullPool,
        connect_args={"connect_timeout": 5},
    )
    return engine.connect()


def create_database_if_missing(database_url: URL) -> None:
    with connect_to_server(database_url) as connection:
        query = text("SELECT 1 FROM pg_database WHERE datname = :name")
        if not connection.scalar(query, {"name": database_url.database}):
            quoted_name = connection.dialect.identifier_preparer.quote(str(database_url.database))
            connection.exec_driver_sql(f"CREATE DATABASE {quoted_name}")


@contextmanager
def create_temporary_database() -> Iterator[URL]:
    """Yield the URL of an empty database with a unique name, and drop it afterwards."""
    database_name = f"salejot_temporary_{uuid.uuid4().hex}"
    database_url = get_database_url().set(database=database_name)
    create_database_if_missing(database_url)
    try:
        yield database_url
    finally:
        with connect_to_server(database_url) as connection:
            connection.exec_driver_sql(f"DROP DATABASE {database_name} WITH (FORCE)")
