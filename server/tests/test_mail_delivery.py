import ssl

import pytest
import trustme
from aiosmtpd.smtp import AuthResult
from flask_mail import Message

from dev.ports import LOOPBACK_HOST, find_free_port
from dev.smtp_server import start_smtp_server
from salejot.smtp import deliver_message
from salejot.tasks import MAX_MAIL_RETRY_COUNT
from tests.api_client import EMAIL

TEMPORARY_REFUSAL = "451 Try again later"
PERMANENT_REFUSAL = "550 No such mailbox"


class TestRetries:
    def test_temporary_refusal_is_retried(self, api, token, mailbox):
        mailbox.refusals += [TEMPORARY_REFUSAL] * 2

        api.request_reset()

        assert api.open_reset_page(mailbox.get_reset_token()).status_code == 200

    def test_permanent_refusal_is_not_retried(self, api, token, mailbox):
        mailbox.refusals += [PERMANENT_REFUSAL]

        api.request_reset()

        assert (mailbox.refusals, mailbox.messages) == ([], [])

    def test_retry_count_is_bounded(self, api, token, mailbox):
        mailbox.refusals += [TEMPORARY_REFUSAL] * (1 + MAX_MAIL_RETRY_COUNT)

        api.request_reset()

        assert (mailbox.refusals, mailbox.messages) == ([], [])


def authenticate(server, session, envelope, mechanism, login):
    return AuthResult(success=tuple(login) == (b"salejot", b"smtp password"))


@pytest.fixture(
    params=[("use_tls", "tls_context"), ("use_ssl", "ssl_context")], ids=["starttls", "tls"]
)
def certificate_authority(request, app, mailbox, monkeypatch):
    """The issuer of the certificate of an encrypted SMTP server, to which the app now sends."""
    client_option, server_option = request.param
    authority = trustme.CA()
    context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    authority.issue_cert(LOOPBACK_HOST).configure_cert(context)
    smtp_server = start_smtp_server(
        mailbox,
        find_free_port(),
        authenticator=authenticate,
        # aiosmtpd recognizes only STARTTLS as encryption.
        auth_required=client_option == "use_tls",
        auth_require_tls=client_option == "use_tls",
        **{server_option: context},
    )
    mail_settings = app.extensions["mail"]
    monkeypatch.setattr(mail_settings, client_option, True)
    monkeypatch.setattr(mail_settings, "port", smtp_server.port)
    monkeypatch.setattr(mail_settings, "username", "salejot")
    monkeypatch.setattr(mail_settings, "password", "smtp password")
    yield authority
    smtp_server.stop()


def send_message(app):
    with app.app_context():
        deliver_message(Message("Subject", [EMAIL], "Body"))


class TestEncryption:
    def test_trusted_server_receives_the_message(
        self, app, mailbox, certificate_authority, monkeypatch
    ):
        with certificate_authority.cert_pem.tempfile() as certificate_path:
            monkeypatch.setenv("SSL_CERT_FILE", certificate_path)
            send_message(app)

        assert mailbox.list_recipients_and_subjects() == [(EMAIL, "Subject")]

    def test_untrusted_certificate_is_refused(self, app, certificate_authority):
        with pytest.raises(ssl.SSLCertVerificationError):
            send_message(app)
