"""The signed-in user's own account."""

from apiflask import APIBlueprint, EmptySchema
from flask import Response
from flask_login import login_required

from salejot import accounts, rate_limits
from salejot.errors import ErrorCode
from salejot.openapi import SESSION_SECURITY, describe_errors
from salejot.schemas import (
    ChangeEmailRequest,
    ChangePasswordRequest,
    DeleteAccountRequest,
    UpdatePlanRequest,
    UserResponse,
)
from salejot.sessions import get_current_session

# A wrong password is 403 here, because the app signs out on 401.
PASSWORD_CHECK_ERROR_CODES = (ErrorCode.WRONG_PASSWORD, ErrorCode.RATE_LIMITED)

blueprint = APIBlueprint("account", __name__, url_prefix="/account")


@blueprint.get("")
@blueprint.doc(operation_id="getAccount", security=SESSION_SECURITY)
@login_required
@blueprint.output(UserResponse)
def get_account() -> UserResponse:
    """Return the signed-in user."""
    return UserResponse.model_validate(get_current_session().user)


@blueprint.put("/password")
@blueprint.doc(
    operation_id="changePassword",
    security=SESSION_SECURITY,
    responses=describe_errors(*PASSWORD_CHECK_ERROR_CODES),
)
@login_required
@blueprint.input(ChangePasswordRequest, arg_name="body")
@blueprint.output(EmptySchema, status_code=204)
@rate_limits.limit_password_checks
def change_password(body: ChangePasswordRequest) -> Response:
    """Change the password and revoke the other sessions."""
    accounts.change_password(get_current_session(), body.current_password, body.new_password)
    return Response(status=204)


@blueprint.put("/email")
@blueprint.doc(
    operation_id="changeEmail",
    security=SESSION_SECURITY,
    responses=describe_errors(*PASSWORD_CHECK_ERROR_CODES, ErrorCode.EMAIL_TAKEN),
)
@login_required
@blueprint.input(ChangeEmailRequest, arg_name="body")
@blueprint.output(UserResponse)
@rate_limits.limit_password_checks
def change_email(body: ChangeEmailRequest) -> UserResponse:
    """Change the email, notify the old address and invalidate pending reset tokens."""
    user = accounts.change_email(get_current_session(), body.email, body.password)
    return UserResponse.model_validate(user)


@blueprint.put("/plan")
@blueprint.doc(operation_id="updatePlan", security=SESSION_SECURITY)
@login_required
@blueprint.input(UpdatePlanRequest, arg_name="body")
@blueprint.output(UserResponse)
def update_plan(body: UpdatePlanRequest) -> UserResponse:
    """Record the plan that the app's billing reported. The record unlocks nothing."""
    user = accounts.update_plan(get_current_session(), body.plan, body.pro_expires_at)
    return UserResponse.model_validate(user)


@blueprint.delete("")
@blueprint.doc(
    operation_id="deleteAccount",
    security=SESSION_SECURITY,
    responses=describe_errors(*PASSWORD_CHECK_ERROR_CODES),
)
@login_required
@blueprint.input(DeleteAccountRequest, arg_name="body")
@blueprint.output(EmptySchema, status_code=204)
@rate_limits.limit_password_checks
def delete_account(body: DeleteAccountRequest) -> Response:
    """Delete the user with its sessions and reset tokens."""
    accounts.delete_account(get_current_session(), body.password)
    return Response(status=204)
