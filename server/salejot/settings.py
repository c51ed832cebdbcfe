"""Production settings, read from environment variables."""

import ssl
from typing import Annotated, Any, Literal, Self

from pydantic import (
    EmailStr,
    Field,
    HttpUrl,
    NonNegativeInt,
    SecretStr,
    ValidationError,
    field_validator,
    model_validator,
)
from pydantic_settings import BaseSettings, SettingsConfigDict

from salejot.config import parse_database_url

REDIS_TIMEOUT_OPTIONS = {"socket_connect_timeout": 2, "socket_timeout": 2}
# Unlike the other Redis clients, Celery verifies no certificate by default.
BROKER_TLS_OPTIONS = {"ssl_cert_reqs": ssl.CERT_REQUIRED}


class SettingsError(Exception):
    pass


class Settings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True)

    database_url: Annotated[str, Field(pattern=r"^postgres(ql)?(\+psycopg)?://")]
    redis_url: Annotated[str, Field(pattern=r"^rediss?://[^/]")]
    public_url: HttpUrl
    trusted_proxy_count: NonNegativeInt
    smtp_host: str
    smtp_port: Annotated[int, Field(ge=1, le=65535)]
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str = ""
    smtp_password: SecretStr = SecretStr("")
    sender_email: EmailStr
    support_email: EmailStr

    @field_validator("public_url")
    @classmethod
    def require_origin(cls, url: HttpUrl) -> HttpUrl:
        if url.path != "/" or url.query or url.fragment:
            raise ValueError("URL should have no path, query or fragment")
        return url

    @model_validator(mode="after")
    def require_complete_smtp_login(self) -> Self:
        if bool(self.smtp_username) != bool(self.smtp_password):
            raise ValueError("SMTP_USERNAME and SMTP_PASSWORD must be set together")
        return self


def load_settings() -> Settings:
    """Raise SettingsError with the name, never the value, of each missing or invalid setting."""
    try:
        return Settings()
    except ValidationError as validation_error:
        problems = [
            ": ".join([*(str(name).upper() for name in error["loc"]), error["msg"]])
            for error in validation_error.errors()
        ]
        raise SettingsError("\n  ".join(["Invalid environment variables:", *problems])) from None


def create_production_config(settings: Settings) -> dict[str, Any]:
    """Return the configuration for `create_app`."""
    origin = str(settings.public_url).removesuffix("/")
    uses_redis_tls = settings.redis_url.startswith("rediss://")
    return {
        "SQLALCHEMY_DATABASE_URI": parse_database_url(settings.database_url),
        "PUBLIC_URL": origin,
        "TRUSTED_PROXY_COUNT": settings.trusted_proxy_count,
        "SUPPORT_EMAIL": settings.support_email,
        "MAIL_DEFAULT_SENDER": ("Salejot", settings.sender_email),
        "MAIL_SERVER": settings.smtp_host,
        "MAIL_PORT": settings.smtp_port,
        "MAIL_USE_TLS": settings.smtp_security == "starttls",
        "MAIL_USE_SSL": settings.smtp_security == "tls",
        "MAIL_USERNAME": settings.smtp_username,
        "MAIL_PASSWORD": settings.smtp_password.get_secret_value(),
        "RATELIMIT_STORAGE_URI": settings.redis_url,
        "RATELIMIT_STORAGE_OPTIONS": REDIS_TIMEOUT_OPTIONS,
        "CELERY": {
            "broker_url": settings.redis_url,
            "broker_transport_options": REDIS_TIMEOUT_OPTIONS,
            "broker_use_ssl": BROKER_TLS_OPTIONS if uses_redis_tls else None,
        },
        "SOCKETIO": {
            "async_mode": "gevent",
            "message_queue": settings.redis_url,
            # React Native sends the URL that it connects to as the WebSocket's Origin.
            "cors_allowed_origins": [origin],
        },
    }
