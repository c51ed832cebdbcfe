"""Request and response bodies. They validate input and generate openapi.json."""

from datetime import UTC, datetime
from typing import Annotated, Literal
from uuid import UUID

from apiflask.fields import UploadFile
from email_validator import validate_email
from pydantic import (
    AfterValidator,
    AwareDatetime,
    BaseModel,
    BeforeValidator,
    ConfigDict,
    Field,
    StringConstraints,
)
from pydantic.alias_generators import to_camel

from salejot.models import Plan

MIN_PASSWORD_LENGTH = 8
MAX_PASSWORD_LENGTH = 128
MAX_EMAIL_LENGTH = 254
MAX_FEEDBACK_LENGTH = 5000
MIN_TIMESTAMP = datetime(1970, 1, 1, tzinfo=UTC)
MAX_TIMESTAMP = datetime(9999, 1, 1, tzinfo=UTC)


def normalize_email(email: str) -> str:
    """Return the trimmed, lower-case ASCII form of `email`, or raise ValueError."""
    # Flask-Mail cannot deliver to a non-ASCII local part, so such an account could not be reset.
    address = validate_email(email.strip(), allow_smtputf8=False, check_deliverability=False)
    return f"{address.local_part}@{address.ascii_domain}".lower()


def normalize_timestamp(timestamp: datetime) -> datetime:
    # Near the ends of datetime's range, a change of time zone overflows.
    if not MIN_TIMESTAMP <= timestamp < MAX_TIMESTAMP:
        raise ValueError(f"must be from {MIN_TIMESTAMP.date()} to before {MAX_TIMESTAMP.date()}")
    return timestamp.astimezone(UTC)


def normalize_newlines(text: str) -> str:
    """Undo the CRLF of form encoding, so that a line break counts as one character."""
    return text.replace("\r\n", "\n")


Email = Annotated[
    str,
    Field(max_length=MAX_EMAIL_LENGTH, json_schema_extra={"format": "email"}),
    AfterValidator(normalize_email),
]
NewPassword = Annotated[str, Field(min_length=MIN_PASSWORD_LENGTH, max_length=MAX_PASSWORD_LENGTH)]
ExistingPassword = Annotated[str, Field(min_length=1, max_length=MAX_PASSWORD_LENGTH)]
Timestamp = Annotated[AwareDatetime, AfterValidator(normalize_timestamp)]
FeedbackMessage = Annotated[
    str,
    StringConstraints(
        strip_whitespace=True, min_length=1, max_length=MAX_FEEDBACK_LENGTH, pattern=r"^[^\x00]*$"
    ),
    BeforeValidator(normalize_newlines),
]


class RequestBody(BaseModel):
    model_config = ConfigDict(alias_generator=to_camel)


class ResponseBody(BaseModel):
    model_config = ConfigDict(alias_generator=to_camel, validate_by_name=True, from_attributes=True)


class SignupRequest(RequestBody):
    email: Email
    password: NewPassword


class LoginRequest(RequestBody):
    email: Email
    password: ExistingPassword


class PasswordResetRequest(RequestBody):
    email: Email


class ChangePasswordRequest(RequestBody):
    current_password: ExistingPassword
    new_password: NewPassword


class ChangeEmailRequest(RequestBody):
    email: Email
    password: ExistingPassword


class UpdatePlanRequest(RequestBody):
    plan: Plan
    pro_expires_at: Timestamp | None


class DeleteAccountRequest(RequestBody):
    password: ExistingPassword


class FeedbackRequest(RequestBody):
    message: FeedbackMessage
    attachment: UploadFile | None = Field(
        default=None, description="A PNG or JPEG image of at most 5 MiB."
    )


class UserResponse(ResponseBody):
    model_config = ConfigDict(title="User")

    id: UUID
    email: str
    created_at: Timestamp
    plan: Plan
    pro_expires_at: Timestamp | None


class SessionResponse(ResponseBody):
    token: str
    user: UserResponse


class HealthResponse(ResponseBody):
    status: Literal["ok"]
