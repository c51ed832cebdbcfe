"""Shows the mail that the development server sends."""

import json
import os
import time
from email.message import EmailMessage
from pathlib import Path

from dev.smtp_server import get_body_text


def output_message(message: EmailMessage) -> None:
    """Print `message`, and write it to MAIL_OUTPUT_DIRECTORY if that is set."""
    _print_message(message)
    if output_directory := os.environ.get("MAIL_OUTPUT_DIRECTORY"):
        _write_message(message, Path(output_directory))


def _print_message(message: EmailMessage) -> None:
    print(f"--- Mail to {message['To']}: {message['Subject']}")
    print(get_body_text(message, "plain"))
    for attachment in message.iter_attachments():
        if attachment.is_attachment():
            print(f"Attachment: {attachment.get_filename()}")
    print("--- End of mail", flush=True)


def _write_message(message: EmailMessage, output_directory: Path) -> None:
    content = {
        "to": message["To"],
        "subject": message["Subject"],
        "text": get_body_text(message, "plain"),
        "html": get_body_text(message, "html"),
    }
    output_directory.mkdir(parents=True, exist_ok=True)
    # The rename keeps a reader of *.json from seeing a partial file.
    temporary_path = output_directory / f"{time.time_ns()}.tmp"
    temporary_path.write_text(json.dumps(content, indent=2))
    temporary_path.rename(temporary_path.with_suffix(".json"))
