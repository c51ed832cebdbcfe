import pytest

from salejot.extensions import socketio


def list_events(socket):
    # `get_received` raises once the server has closed the socket.
    return [(event["name"], *event["args"]) for event in socket.queue]


def test_session_token_connects(api, token):
    assert api.connect_socket(token).is_connected()


@pytest.mark.parametrize(
    "auth", [None, {}, "token", {"token": "unknown"}, {"token": 1}, {"token": "\ud800"}]
)
def test_invalid_auth_payload_is_refused(app, auth):
    assert not socketio.test_client(app, auth=auth).is_connected()


def test_http_polling_is_refused(api):
    assert api.http.get("/socket.io/?EIO=4&transport=polling").status_code == 400


def test_new_socket_replaces_the_previous_one_of_its_session(api, token):
    sockets = [api.connect_socket(token), api.connect_socket(token)]

    assert [socket.is_connected() for socket in sockets] == [False, True]


def test_logout_closes_the_socket_without_an_event(api, token):
    socket = api.connect_socket(token)

    api.log_out(token)

    assert not socket.is_connected()
    assert list_events(socket) == []


def test_password_change_notifies_only_other_sessions(api, token, second_token):
    own_socket, second_socket = api.connect_socket(token), api.connect_socket(second_token)

    api.change_password(token)

    assert list_events(own_socket) == []
    assert list_events(second_socket) == [("session_revoked", {"reason": "password_changed"})]


def test_password_reset_emits_its_reason(api, token, reset_token):
    socket = api.connect_socket(token)

    api.submit_reset_form(reset_token)

    assert list_events(socket) == [("session_revoked", {"reason": "password_reset"})]


def test_account_deletion_emits_its_reason(api, token, second_token):
    socket = api.connect_socket(second_token)

    api.delete_account(token)

    assert list_events(socket) == [("session_revoked", {"reason": "account_deleted"})]


def test_revocation_closes_the_socket(api, token, second_token):
    socket = api.connect_socket(second_token)

    api.change_password(token)

    assert not socket.is_connected()


def test_plan_change_notifies_only_other_sessions(api, token, second_token):
    own_socket, second_socket = api.connect_socket(token), api.connect_socket(second_token)

    api.update_plan(token)

    assert list_events(own_socket) == []
    assert list_events(second_socket) == [("plan_changed",)]


def test_unchanged_plan_emits_nothing(api, token, second_token):
    api.update_plan(token)
    socket = api.connect_socket(second_token)

    api.update_plan(token)

    assert list_events(socket) == []
