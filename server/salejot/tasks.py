"""Celery tasks: mail with bounded retries, and the periodic cleanup."""

from typing import TYPE_CHECKING

import kombu.exceptions
import sqlalchemy.exc
from celery import shared_task
from flask import current_app, render_template
from flask_mail import Message

from salejot.attachments import ImageAttachment
from salejot.reset_tokens import RESET_PAGE_PATH, create_reset_token, delete_expired_reset_tokens
from salejot.sessions import delete_expired_sessions
from salejot.smtp import deliver_message

if TYPE_CHECKING:
    from celery.canvas import Signature

MAX_MAIL_RETRY_COUNT = 20

# Each delay is random, up to a bound that doubles from 2 seconds to 10 minutes.
mail_task = shared_task(
    autoretry_for=(OSError, sqlalchemy.exc.OperationalError),
    max_retries=MAX_MAIL_RETRY_COUNT,
    retry_backoff=2,
    retry_backoff_max=600,
    acks_late=True,
)


@mail_task
def send_reset_mail(email: str) -> None:
    """Mail a reset link if `email` has an account.

    The lookup is here so that the request's timing reveals no account. The token is created
    here so that it never passes through the broker.
    """
    token = create_reset_token(email)
    if token is not None:
        reset_url = f"{current_app.config['PUBLIC_URL']}{RESET_PAGE_PATH}?token={token}"
        _send_template(email, "Reset your Salejot password", "reset", reset_url=reset_url)


@mail_task
def send_password_changed_mail(email: str) -> None:
    _send_template(email, "Your Salejot password was changed", "password_changed")


@mail_task
def send_email_changed_mail(old_email: str, new_email: str) -> None:
    subject = "Your Salejot e-mail address was changed"
    _send_template(old_email, subject, "email_changed", new_email=new_email)


@mail_task
def send_feedback_mail(email: str, text: str, attachment: ImageAttachment | None) -> None:
    message = Message(
        subject="Salejot feedback",
        recipients=[current_app.config["SUPPORT_EMAIL"]],
        reply_to=email,
        body=render_template("mail/feedback.txt", email=email, text=text),
    )
    if attachment is not None:
        message.attach(**attachment)
    deliver_message(message)


@shared_task
def delete_expired_tokens() -> None:
    delete_expired_sessions()
    delete_expired_reset_tokens()


def enqueue_notice(notice: "Signature[None]") -> None:
    """Enqueue mail about a committed change, whose request must succeed without the broker."""
    try:
        notice.delay()
    except kombu.exceptions.OperationalError:
        current_app.logger.exception("The broker is unavailable; dropped %s", notice.name)


def _send_template(email: str, subject: str, template_name: str, **context: str) -> None:
    context.update(email=email, subject=subject)
    deliver_message(
        Message(
            subject=subject,
            recipients=[email],
            reply_to=current_app.config["SUPPORT_EMAIL"],
            body=render_template(f"mail/{template_name}.txt", **context),
            html=render_template(f"mail/{template_name}.html", **context),
        )
    )
