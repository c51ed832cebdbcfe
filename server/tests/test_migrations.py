import flask_migrate
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext

from salejot.extensions import db
from tests.api_client import EMAIL

# Rows as revision 0001 stores them. Do not update these when the schema changes.
FIRST_REVISION_ROWS = """
    INSERT INTO users (id, email, password_hash, plan) VALUES (
        '00000000-0000-4000-8000-000000000001',
        'owner@example.com',
        '$2b$04$4vLLpgI9cxD8rMUHDU0wuOyBOAfwJb1ixbS.Hdjzy7pEPaIkXiyyu',
        'pro'
    );
    INSERT INTO sessions (token_hash, user_id)
    VALUES (sha256('first token'), '00000000-0000-4000-8000-000000000001');
"""


def test_migrations_match_the_models(app):
    with app.app_context(), db.engine.connect() as connection:
        context = MigrationContext.configure(connection, opts={"compare_server_default": True})

        assert compare_metadata(context, db.metadata) == []


def test_credentials_from_the_first_revision_work_after_an_upgrade(app, api, execute_sql):
    with app.app_context():
        flask_migrate.downgrade(revision="base")
        flask_migrate.upgrade(revision="0001")
        execute_sql(FIRST_REVISION_ROWS)
        flask_migrate.upgrade()

    assert api.get_account("first token").json["plan"] == "pro"
    assert api.log_in(EMAIL, "first password").status_code == 200
