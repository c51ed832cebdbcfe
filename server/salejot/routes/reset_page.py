"""The web page that the password reset mail links to."""

from flask import Blueprint, render_template, request

from salejot import accounts, rate_limits
from salejot.errors import ErrorCode, convert_exception
from salejot.models import User
from salejot.reset_tokens import RESET_PAGE_PATH, find_user_by_reset_token
from salejot.schemas import MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH

HtmlResponse = tuple[str, int]

blueprint = Blueprint("reset_page", __name__)


@blueprint.get(RESET_PAGE_PATH)
def show_form() -> HtmlResponse:
    """Leave the token valid, because mail scanners open links before the user does."""
    token = request.args.get("token", "")
    user = find_user_by_reset_token(token)
    if user is None:
        return _render_expired_page()
    return _render_form(user, token, has_length_error=False), 200


@blueprint.post(RESET_PAGE_PATH)
@rate_limits.limit_reset_forms
def submit_form() -> HtmlResponse:
    token = request.form.get("token", "")
    password = request.form.get("password", "")
    user = find_user_by_reset_token(token)
    if user is None:
        return _render_expired_page()
    if not MIN_PASSWORD_LENGTH <= len(password) <= MAX_PASSWORD_LENGTH:
        return _render_form(user, token, has_length_error=True), 422
    if not accounts.reset_password(user, token, password):
        return _render_expired_page()
    return render_template("reset_page/done.html"), 200


@blueprint.errorhandler(Exception)
def render_error_page(exception: Exception) -> HtmlResponse:
    error = convert_exception(exception)
    is_rate_limited = error.code is ErrorCode.RATE_LIMITED
    html = render_template("reset_page/error.html", is_rate_limited=is_rate_limited)
    return html, error.status_code


def _render_form(user: User, token: str, *, has_length_error: bool) -> str:
    return render_template(
        "reset_page/form.html",
        email=user.email,
        token=token,
        has_length_error=has_length_error,
        min_length=MIN_PASSWORD_LENGTH,
        max_length=MAX_PASSWORD_LENGTH,
    )


def _render_expired_page() -> HtmlResponse:
    return render_template("reset_page/expired.html"), 410
