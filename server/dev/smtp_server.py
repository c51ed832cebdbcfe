"""A local SMTP server that passes each message to a callback instead of relaying it."""

import email
import email.policy
from collections.abc import Callable
from email.message import EmailMessage
from typing import Any

from aiosmtpd.controller import Controller
from aiosmtpd.smtp import SMTP, Envelope, Session

from dev.ports import LOOPBACK_HOST


class CallbackHandler:
    def __init__(self, on_message: Callable[[EmailMessage], None]) -> None:
        self._on_message = on_message

    async def handle_DATA(self, server: SMTP, session: Session, envelope: Envelope) -> str:  # noqa: N802
        content = (envelope.original_content or b"").replace(b"\r\n", b"\n")
        self._on_message(email.message_from_bytes(content, policy=email.policy.default))
        return "250 OK"


def start_smtp_server(handler: CallbackHandler, port: int, **options: Any) -> Controller:
    """Listen on the loopback `port` in a daemon thread. `options` go to aiosmtpd."""
    controller = Controller(
        handler, hostname=LOOPBACK_HOST, port=port, server_hostname="localhost", **options
    )
    controller.start()
    return controller


def get_body_text(message: EmailMessage, subtype: str) -> str | None:
    """Return the decoded "plain" or "html" body, or None if `message` lacks it."""
    body = message.get_body(preferencelist=[subtype])
    return None if body is None else str(body.get_content())
