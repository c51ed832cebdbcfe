"""Signup, login, logout and the request for a password reset."""

import kombu.exceptions
from apiflask import APIBlueprint, EmptySchema
from flask import Response
from flask_login import login_required

from salejot import accounts, rate_limits, tasks
from salejot.errors import ErrorCode
from salejot.openapi import SESSION_SECURITY, describe_errors
from salejot.schemas import (
    LoginRequest,
    PasswordResetRequest,
    SessionResponse,
    SignupRequest,
    UserResponse,
)
from salejot.sessions import end_session, get_current_session

blueprint = APIBlueprint("auth", __name__, url_prefix="/auth")


@blueprint.post("/signup")
@blueprint.doc(
    operation_id="signUp", responses=describe_errors(ErrorCode.EMAIL_TAKEN, ErrorCode.RATE_LIMITED)
)
@blueprint.input(SignupRequest, arg_name="body")
@blueprint.output(SessionResponse, status_code=201)
@rate_limits.limit_signups
def sign_up(body: SignupRequest) -> SessionResponse:
    """Create an account and its first session."""
    user, token = accounts.sign_up(body.email, body.password)
    return SessionResponse(token=token, user=UserResponse.model_validate(user))


@blueprint.post("/login")
@blueprint.doc(
    operation_id="logIn",
    responses=describe_errors(ErrorCode.INVALID_CREDENTIALS, ErrorCode.RATE_LIMITED),
)
@blueprint.input(LoginRequest, arg_name="body")
@blueprint.output(SessionResponse)
@rate_limits.limit_login_failures
@rate_limits.limit_logins  # Checked first, so that its refusals do not count as failures.
def log_in(body: LoginRequest) -> SessionResponse:
    """Create a session."""
    user, token = accounts.log_in(body.email, body.password)
    rate_limits.clear_email_count()
    return SessionResponse(token=token, user=UserResponse.model_validate(user))


@blueprint.post("/logout")
@blueprint.doc(operation_id="logOut", security=SESSION_SECURITY)
@login_required
@blueprint.output(EmptySchema, status_code=204)
def log_out() -> Response:
    """Revoke this session."""
    end_session(get_current_session())
    return Response(status=204)


@blueprint.post("/reset")
@blueprint.doc(
    operation_id="requestPasswordReset", responses=describe_errors(ErrorCode.RATE_LIMITED)
)
@blueprint.input(PasswordResetRequest, arg_name="body")
@blueprint.output(EmptySchema, status_code=202)
@rate_limits.limit_resets_per_client
@rate_limits.limit_resets_per_email
def request_password_reset(body: PasswordResetRequest) -> Response:
    """Mail a reset link. The response is the same whether or not the account exists."""
    try:
        tasks.send_reset_mail.delay(body.email)
    except kombu.exceptions.OperationalError:
        # Retries during a broker outage must not exhaust the daily limit.
        rate_limits.clear_email_count()
        raise
    return Response(status=202)
