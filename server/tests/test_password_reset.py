import hashlib
import re

import pytest

from tests.api_client import EMAIL, NEW_PASSWORD, OTHER_EMAIL


class TestResetRequest:
    def test_response_does_not_reveal_an_account(self, api, token):
        responses = [api.request_reset(EMAIL), api.request_reset(OTHER_EMAIL)]

        assert [(response.status_code, response.data) for response in responses] == [(202, b"")] * 2

    def test_only_a_known_address_gets_mail(self, api, token, mailbox):
        api.request_reset(EMAIL)
        api.request_reset(OTHER_EMAIL)

        assert mailbox.list_recipients_and_subjects() == [(EMAIL, "Reset your Salejot password")]

    @pytest.mark.parametrize("subtype", ["plain", "html"])
    def test_link_uses_public_url_instead_of_host(self, app, api, token, mailbox, subtype):
        api.request_reset(headers={"Host": "other.example.com"})

        path = f"/auth/reset/confirm?token={mailbox.get_reset_token()}"
        assert app.config["PUBLIC_URL"] + path in mailbox.get_last_body(subtype)

    def test_token_is_stored_as_a_hash(self, reset_token, execute_sql):
        expected_hash = hashlib.sha256(reset_token.encode()).digest()

        assert execute_sql("SELECT token_hash FROM reset_tokens") == [(expected_hash,)]


class TestResetPage:
    def test_form_carries_the_token(self, api, reset_token):
        assert f'name="token" value="{reset_token}"' in api.open_reset_page(reset_token).text

    def test_get_does_not_consume_the_token(self, api, reset_token):
        api.open_reset_page(reset_token)

        assert api.submit_reset_form(reset_token).status_code == 200

    def test_headers_keep_the_token_out_of_referrers_and_caches(self, api, reset_token):
        headers = api.open_reset_page(reset_token).headers

        assert headers["Referrer-Policy"] == "no-referrer"
        assert headers["Cache-Control"] == "no-store"

    def test_every_linked_asset_is_served(self, api, reset_token):
        paths = re.findall(r'(?:src|href)="(.+?)"', api.open_reset_page(reset_token).text)

        assert {api.http.get(path, buffered=True).status_code for path in paths} == {200}

    @pytest.mark.parametrize("unknown_token", ["", "unknown", "\0"])
    def test_unknown_token_shows_the_expired_page(self, api, unknown_token):
        response = api.open_reset_page(unknown_token)

        assert response.status_code == 410
        assert "This link has expired" in response.text


class TestResetForm:
    def test_new_password_replaces_the_old_one(self, api, reset_token):
        assert "Password changed" in api.submit_reset_form(reset_token).text
        assert api.log_in(password=NEW_PASSWORD).status_code == 200
        assert api.log_in().status_code == 401

    def test_every_session_is_revoked(self, api, token, second_token, reset_token):
        api.submit_reset_form(reset_token)

        assert api.get_account(token).status_code == 401
        assert api.get_account(second_token).status_code == 401

    def test_token_works_once(self, api, reset_token):
        api.submit_reset_form(reset_token)

        assert api.submit_reset_form(reset_token).status_code == 410

    def test_other_pending_tokens_are_invalidated(self, api, reset_token, mailbox):
        api.request_reset()
        api.submit_reset_form(mailbox.get_reset_token())

        assert api.submit_reset_form(reset_token).status_code == 410

    @pytest.mark.parametrize(("age", "expected_status"), [("55 minutes", 200), ("1 hour", 410)])
    def test_token_lasts_one_hour(self, api, reset_token, execute_sql, age, expected_status):
        execute_sql(f"UPDATE reset_tokens SET expires_at = expires_at - interval '{age}'")

        assert api.submit_reset_form(reset_token).status_code == expected_status

    @pytest.mark.parametrize("length", [0, 7, 129])
    def test_invalid_password_length_shows_an_error(self, api, reset_token, length):
        response = api.submit_reset_form(reset_token, password="a" * length)

        assert response.status_code == 422
        assert "Use 8 to 128 characters." in response.text

    def test_invalid_password_does_not_consume_the_token(self, api, reset_token):
        api.submit_reset_form(reset_token, password="short")

        assert api.submit_reset_form(reset_token).status_code == 200

    def test_notice_is_mailed(self, api, reset_token, mailbox):
        api.submit_reset_form(reset_token)

        assert mailbox.list_recipients_and_subjects() == [
            (EMAIL, "Your Salejot password was changed")
        ]
