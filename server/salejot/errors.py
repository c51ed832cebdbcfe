"""API error codes, and the conversion of any exception to an error response."""

from enum import StrEnum, auto
from typing import NamedTuple

import kombu.exceptions
import sqlalchemy.exc
from apiflask import HTTPError
from flask import Response, current_app, jsonify, request
from pydantic import BaseModel, Field
from werkzeug.exceptions import HTTPException, MethodNotAllowed


class ErrorCode(StrEnum):
    BAD_REQUEST = auto()
    UNAUTHORIZED = auto()
    INVALID_CREDENTIALS = auto()
    WRONG_PASSWORD = auto()
    NOT_FOUND = auto()
    METHOD_NOT_ALLOWED = auto()
    EMAIL_TAKEN = auto()
    PAYLOAD_TOO_LARGE = auto()
    VALIDATION_FAILED = auto()
    RATE_LIMITED = auto()
    INTERNAL_ERROR = auto()
    SERVICE_UNAVAILABLE = auto()


class ErrorDefinition(NamedTuple):
    status_code: int
    message: str


ERROR_DEFINITIONS = {
    ErrorCode.BAD_REQUEST: ErrorDefinition(400, "The request is malformed."),
    ErrorCode.UNAUTHORIZED: ErrorDefinition(401, "The session token is missing or invalid."),
    ErrorCode.INVALID_CREDENTIALS: ErrorDefinition(401, "The email and password do not match."),
    ErrorCode.WRONG_PASSWORD: ErrorDefinition(403, "The password is incorrect."),
    ErrorCode.NOT_FOUND: ErrorDefinition(404, "No route matches the path."),
    ErrorCode.METHOD_NOT_ALLOWED: ErrorDefinition(405, "The route does not accept the method."),
    ErrorCode.EMAIL_TAKEN: ErrorDefinition(409, "An account with this email already exists."),
    ErrorCode.PAYLOAD_TOO_LARGE: ErrorDefinition(413, "The request body exceeds the size limit."),
    ErrorCode.VALIDATION_FAILED: ErrorDefinition(422, "The values named in fields are invalid."),
    ErrorCode.RATE_LIMITED: ErrorDefinition(429, "The rate limit is exceeded; see Retry-After."),
    ErrorCode.INTERNAL_ERROR: ErrorDefinition(500, "The server failed unexpectedly."),
    ErrorCode.SERVICE_UNAVAILABLE: ErrorDefinition(503, "The database or broker is unavailable."),
}

# The statuses that Flask and its extensions raise. Any other becomes BAD_REQUEST.
FRAMEWORK_ERROR_CODES: dict[int | None, ErrorCode] = {
    401: ErrorCode.UNAUTHORIZED,
    404: ErrorCode.NOT_FOUND,
    405: ErrorCode.METHOD_NOT_ALLOWED,
    413: ErrorCode.PAYLOAD_TOO_LARGE,
    429: ErrorCode.RATE_LIMITED,
    500: ErrorCode.INTERNAL_ERROR,
}

OUTAGE_EXCEPTIONS = (
    sqlalchemy.exc.OperationalError,
    sqlalchemy.exc.TimeoutError,
    kombu.exceptions.OperationalError,
)


class ErrorResponse(BaseModel):
    code: ErrorCode
    message: str = Field(description="For developers. The app words its own text from `code`.")
    fields: dict[str, list[str]] = Field(
        default_factory=dict, description="Messages by field name. Present only with status 422."
    )


class ApiError(Exception):
    def __init__(self, code: ErrorCode, fields: dict[str, list[str]] | None = None) -> None:
        super().__init__(code)
        self.code = code
        self.fields = fields or {}
        self.status_code, self.message = ERROR_DEFINITIONS[code]


def convert_exception(exception: Exception) -> ApiError:
    """Return the ApiError that describes `exception`, and log it if the server is at fault."""
    if isinstance(exception, ApiError):
        return exception
    if isinstance(exception, HTTPError):
        # APIFlask raises only validation errors here, keyed by the input's location.
        (fields,) = exception.detail.values()
        return ApiError(ErrorCode.VALIDATION_FAILED, fields)
    if isinstance(exception, HTTPException):
        return ApiError(FRAMEWORK_ERROR_CODES.get(exception.code, ErrorCode.BAD_REQUEST))

    current_app.logger.error("%s %s failed", request.method, request.path, exc_info=exception)
    if isinstance(exception, OUTAGE_EXCEPTIONS):
        return ApiError(ErrorCode.SERVICE_UNAVAILABLE)
    return ApiError(ErrorCode.INTERNAL_ERROR)


def create_error_response(exception: Exception) -> Response:
    error = convert_exception(exception)
    body = ErrorResponse(code=error.code, message=error.message, fields=error.fields)
    response = jsonify(body.model_dump(exclude_defaults=True))
    response.status_code = error.status_code
    if isinstance(exception, MethodNotAllowed):
        response.allow.update(exception.valid_methods or [])
    if error.status_code == 401:
        response.headers["WWW-Authenticate"] = "Bearer"
    return response
