from salejot.tasks import delete_expired_tokens


def test_expired_session_is_deleted(token, execute_sql):
    execute_sql("UPDATE sessions SET last_used_at = now() - interval '181 days'")

    delete_expired_tokens.delay()

    assert execute_sql("SELECT * FROM sessions") == []


def test_expired_reset_token_is_deleted(reset_token, execute_sql):
    execute_sql("UPDATE reset_tokens SET expires_at = now() - interval '1 minute'")

    delete_expired_tokens.delay()

    assert execute_sql("SELECT * FROM reset_tokens") == []


def test_unexpired_tokens_are_kept(api, token, reset_token):
    delete_expired_tokens.delay()

    assert api.get_account(token).status_code == 200
    assert api.open_reset_page(reset_token).status_code == 200


def test_cleanup_is_in_the_beat_schedule(app):
    entries = app.extensions["celery"].conf.beat_schedule.values()

    assert [entry["task"] for entry in entries] == [delete_expired_tokens.name]
