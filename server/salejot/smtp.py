"""Delivers a Flask-Mail message over SMTP."""

import smtplib
import ssl
from contextlib import closing, suppress
from email import charset

from flask import current_app
from flask_mail import Connection, Message

SMTP_TIMEOUT_SECONDS = 20
MIN_PERMANENT_FAILURE_CODE = 500

# Importing Flask-Mail turns off the transfer encoding of UTF-8 bodies. Without one, a long
# paragraph exceeds SMTP's line limit of 998 bytes and the message is rejected.
charset.add_charset("utf-8", charset.SHORTEST, charset.QP, "utf-8")


class SmtpConnection(Connection):
    """Adds what Flask-Mail omits: a timeout and TLS certificate verification."""

    def configure_host(self) -> smtplib.SMTP:
        host: smtplib.SMTP
        if self.mail.use_ssl:
            host = smtplib.SMTP_SSL(
                self.mail.server,
                self.mail.port,
                timeout=SMTP_TIMEOUT_SECONDS,
                context=ssl.create_default_context(),
            )
        else:
            host = smtplib.SMTP(self.mail.server, self.mail.port, timeout=SMTP_TIMEOUT_SECONDS)
        if self.mail.use_tls:
            host.starttls(context=ssl.create_default_context())
        if self.mail.username:
            host.login(self.mail.username, self.mail.password)
        return host

    def __exit__(self, *exception_info: object) -> None:
        # A failed QUIT must not cause a retry, which would deliver the message twice.
        if self.host is not None:
            with closing(self.host), suppress(OSError):
                self.host.quit()


def deliver_message(message: Message) -> None:
    """Send `message`. Raise OSError for a failure that a retry may overcome."""
    try:
        with SmtpConnection(current_app.extensions["mail"]) as connection:
            connection.send(message)
    except smtplib.SMTPRecipientsRefused as error:
        reply_code = min(code for code, _ in error.recipients.values())
        if reply_code < MIN_PERMANENT_FAILURE_CODE:
            raise
        current_app.logger.warning(
            "SMTP refused the recipient of %r with code %d", message.subject, reply_code
        )
