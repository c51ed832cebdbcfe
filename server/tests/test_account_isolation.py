import pytest

from tests.api_client import EMAIL, OTHER_EMAIL, ApiClient, create_auth_headers

WRITE_OPERATIONS = [
    ApiClient.change_password,
    ApiClient.change_email,
    ApiClient.update_plan,
    ApiClient.delete_account,
    ApiClient.log_out,
]


@pytest.fixture
def other_token(api):
    return api.sign_up(email=OTHER_EMAIL).json["token"]


def test_each_token_reads_its_own_user(api, token, other_token):
    assert api.get_account(token).json["email"] == EMAIL
    assert api.get_account(other_token).json["email"] == OTHER_EMAIL


def test_request_without_a_token_does_not_inherit_the_previous_user(api, token):
    api.get_account(token)

    assert api.http.get("/account").status_code == 401


@pytest.mark.parametrize("operation", WRITE_OPERATIONS)
def test_write_leaves_another_account_unchanged(api, token, other_token, operation):
    expected_user = api.get_account(other_token).json

    assert operation(api, token).status_code in (200, 204)

    assert api.get_account(other_token).json == expected_user
    assert api.log_in(email=OTHER_EMAIL).status_code == 200


@pytest.mark.parametrize("operation", WRITE_OPERATIONS)
def test_write_sends_no_event_to_another_user(api, token, other_token, operation):
    other_socket = api.connect_socket(other_token)

    operation(api, token)

    assert other_socket.get_received() == []


def test_id_in_the_body_does_not_select_another_user(api, token, other_token):
    other_user = api.get_account(other_token).json

    body = {**other_user, "plan": "pro"}
    api.http.put("/account/plan", json=body, headers=create_auth_headers(token))

    assert api.get_account(other_token).json["plan"] == "free"


def test_reset_leaves_another_account_unchanged(api, reset_token, other_token):
    api.submit_reset_form(reset_token)

    assert api.get_account(other_token).status_code == 200
    assert api.log_in(email=OTHER_EMAIL).status_code == 200
