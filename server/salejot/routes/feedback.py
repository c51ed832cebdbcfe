"""Feedback from the app, forwarded to the support address."""

from apiflask import APIBlueprint, EmptySchema
from flask import Response, request
from flask_login import login_required

from salejot import rate_limits, tasks
from salejot.attachments import MAX_ATTACHMENT_BYTES, read_image_attachment
from salejot.errors import ErrorCode
from salejot.openapi import SESSION_SECURITY, describe_errors
from salejot.schemas import FeedbackRequest
from salejot.sessions import get_current_session

# Covers the message and the multipart framing.
FORM_OVERHEAD_BYTES = 64 * 1024

blueprint = APIBlueprint("feedback", __name__)


@blueprint.before_request
def set_upload_size_limit() -> None:
    request.max_content_length = MAX_ATTACHMENT_BYTES + FORM_OVERHEAD_BYTES


@blueprint.post("/feedback")
@blueprint.doc(
    operation_id="sendFeedback",
    security=SESSION_SECURITY,
    responses=describe_errors(ErrorCode.RATE_LIMITED),
)
@login_required
@blueprint.input(FeedbackRequest, location="form_and_files", arg_name="body")
@blueprint.output(EmptySchema, status_code=202)
@rate_limits.limit_feedback
def send_feedback(body: FeedbackRequest) -> Response:
    """Mail a message and an optional image to the support address."""
    attachment = read_image_attachment(body.attachment) if body.attachment else None
    tasks.send_feedback_mail.delay(get_current_session().user.email, body.message, attachment)
    return Response(status=202)
