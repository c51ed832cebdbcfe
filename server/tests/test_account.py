import pytest

from tests.api_client import (
    EMAIL,
    NEW_EMAIL,
    NEW_PASSWORD,
    OTHER_EMAIL,
    PRO_EXPIRES_AT,
    WRONG_PASSWORD,
    get_error,
)


class TestChangePassword:
    def test_new_password_replaces_the_old_one(self, api, token):
        assert api.change_password(token).status_code == 204
        assert api.log_in(password=NEW_PASSWORD).status_code == 200
        assert api.log_in().status_code == 401

    def test_only_other_sessions_are_revoked(self, api, token, second_token):
        api.change_password(token)

        assert api.get_account(token).status_code == 200
        assert api.get_account(second_token).status_code == 401

    def test_wrong_password_keeps_the_old_one(self, api, token):
        response = api.change_password(token, password=WRONG_PASSWORD)

        assert get_error(response) == (403, "wrong_password")
        assert api.log_in().status_code == 200

    def test_short_password_is_named_in_camel_case(self, api, token):
        response = api.change_password(token, new_password="short")

        assert list(response.json["fields"]) == ["newPassword"]

    def test_pending_reset_token_is_invalidated(self, api, token, reset_token):
        api.change_password(token)

        assert api.submit_reset_form(reset_token).status_code == 410

    def test_notice_is_mailed(self, api, token, mailbox):
        api.change_password(token)

        assert mailbox.list_recipients_and_subjects() == [
            (EMAIL, "Your Salejot password was changed")
        ]


class TestChangeEmail:
    def test_new_email_replaces_the_old_one(self, api, token):
        assert api.change_email(token).json["email"] == NEW_EMAIL
        assert api.log_in(email=NEW_EMAIL).status_code == 200
        assert api.log_in().status_code == 401

    def test_wrong_password_keeps_the_old_email(self, api, token):
        response = api.change_email(token, password=WRONG_PASSWORD)

        assert get_error(response) == (403, "wrong_password")
        assert api.get_account(token).json["email"] == EMAIL

    def test_email_of_another_user_is_a_conflict(self, api, token):
        api.sign_up(email=OTHER_EMAIL)

        assert get_error(api.change_email(token, email=OTHER_EMAIL)) == (409, "email_taken")

    def test_pending_reset_token_is_invalidated(self, api, token, reset_token):
        api.change_email(token)

        assert api.submit_reset_form(reset_token).status_code == 410

    def test_notice_to_the_old_address_names_the_new_one(self, api, token, mailbox):
        api.change_email(token)

        assert [message["To"] for message in mailbox.messages] == [EMAIL]
        assert NEW_EMAIL in mailbox.get_last_body()

    def test_address_is_escaped_in_the_html_notice(self, api, token, mailbox):
        api.change_email(token, email="salt&lt@example.com")

        assert "salt&amp;lt@example.com" in mailbox.get_last_body("html")

    def test_unchanged_email_sends_no_notice(self, api, token, mailbox):
        assert api.change_email(token, email=EMAIL).status_code == 200
        assert mailbox.messages == []


class TestUpdatePlan:
    def test_plan_and_expiry_are_stored(self, api, token):
        api.update_plan(token)

        user = api.get_account(token).json
        assert (user["plan"], user["proExpiresAt"]) == ("pro", PRO_EXPIRES_AT)

    def test_null_clears_the_expiry(self, api, token):
        api.update_plan(token)

        assert api.update_plan(token, "free", None).json["proExpiresAt"] is None

    def test_expiry_is_returned_in_utc(self, api, token):
        response = api.update_plan(token, pro_expires_at="2031-03-24T14:30:00+05:30")

        assert response.json["proExpiresAt"] == "2031-03-24T09:00:00Z"

    def test_unknown_plan_is_refused(self, api, token):
        assert list(api.update_plan(token, plan="gold").json["fields"]) == ["plan"]

    @pytest.mark.parametrize(
        "pro_expires_at",
        ["2031-03-24T09:00:00", "0001-01-01T00:00:00+14:00", "9999-12-31T23:59:59-12:00"],
    )
    def test_naive_or_out_of_range_expiry_is_refused(self, api, token, pro_expires_at):
        response = api.update_plan(token, pro_expires_at=pro_expires_at)

        assert list(response.json["fields"]) == ["proExpiresAt"]


class TestDeleteAccount:
    @pytest.mark.parametrize("table", ["users", "sessions", "reset_tokens"])
    def test_no_row_remains(self, api, token, reset_token, execute_sql, table):
        assert api.delete_account(token).status_code == 204
        assert execute_sql(f"SELECT * FROM {table}") == []

    def test_wrong_password_keeps_the_account(self, api, token):
        response = api.delete_account(token, password=WRONG_PASSWORD)

        assert get_error(response) == (403, "wrong_password")
        assert api.get_account(token).status_code == 200

    def test_signup_with_the_same_email_gets_a_new_id(self, api, token):
        deleted_user_id = api.get_account(token).json["id"]
        api.delete_account(token)

        assert api.sign_up().json["user"]["id"] != deleted_user_id
