import ssl

import pytest
from dotenv import dotenv_values

from dev.local_deployment import SERVER_DIRECTORY
from salejot.settings import Settings, SettingsError, create_production_config, load_settings

EXAMPLE_ENVIRONMENT = dotenv_values(SERVER_DIRECTORY / ".env.example")
OPTIONAL_NAMES = {"SMTP_SECURITY", "SMTP_USERNAME", "SMTP_PASSWORD"}


@pytest.fixture(autouse=True)
def example_environment(monkeypatch):
    for name, value in EXAMPLE_ENVIRONMENT.items():
        monkeypatch.setenv(name, value)


def test_example_file_lists_every_setting():
    assert set(EXAMPLE_ENVIRONMENT) == {name.upper() for name in Settings.model_fields}


@pytest.mark.parametrize("name", sorted(set(EXAMPLE_ENVIRONMENT) - OPTIONAL_NAMES))
def test_missing_setting_is_named(monkeypatch, name):
    monkeypatch.delenv(name)

    with pytest.raises(SettingsError, match=name):
        load_settings()


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("DATABASE_URL", "sqlite:///salejot.db"),
        ("REDIS_URL", "redis://"),
        ("PUBLIC_URL", "accounts.example.com"),
        ("PUBLIC_URL", "https://example.com/accounts"),
        ("TRUSTED_PROXY_COUNT", "-1"),
        ("SMTP_HOST", ""),
        ("SMTP_SECURITY", "yes"),
        ("SMTP_USERNAME", "name-without-password"),
        ("SUPPORT_EMAIL", "support"),
    ],
)
def test_invalid_setting_is_named(monkeypatch, name, value):
    monkeypatch.setenv(name, value)

    with pytest.raises(SettingsError, match=name):
        load_settings()


def test_error_omits_the_value(monkeypatch):
    monkeypatch.setenv("DATABASE_URL", "mysql://salejot:secret@db.example.com/salejot")

    with pytest.raises(SettingsError) as error:
        load_settings()

    assert "secret" not in str(error.value)


def test_smtp_is_encrypted_by_default(monkeypatch):
    monkeypatch.delenv("SMTP_SECURITY")

    assert create_production_config(load_settings())["MAIL_USE_TLS"] is True


def test_broker_verifies_the_certificate_of_a_tls_redis(monkeypatch):
    monkeypatch.setenv("REDIS_URL", "rediss://redis.example.com")

    celery_config = create_production_config(load_settings())["CELERY"]

    assert celery_config["broker_use_ssl"] == {"ssl_cert_reqs": ssl.CERT_REQUIRED}
