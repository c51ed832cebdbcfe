import re

from dev.smtp_server import CallbackHandler, get_body_text


class Mailbox(CallbackHandler):
    """An SMTP handler that keeps messages, and refuses one recipient per item of `refusals`."""

    def __init__(self):
        self.messages = []
        self.refusals = []
        super().__init__(self.messages.append)

    async def handle_RCPT(self, server, session, envelope, address, options):  # noqa: N802
        if self.refusals:
            return self.refusals.pop(0)
        envelope.rcpt_tos.append(address)
        return "250 OK"

    def clear(self):
        self.messages.clear()
        self.refusals.clear()

    def list_recipients_and_subjects(self):
        return [(message["To"], message["Subject"]) for message in self.messages]

    def get_last_body(self, subtype="plain"):
        return get_body_text(self.messages[-1], subtype)

    def get_reset_token(self):
        return re.search(r"\?token=(\S+)", self.get_last_body())[1]
