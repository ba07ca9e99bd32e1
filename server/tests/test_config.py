import pytest

from tillsight.config import ConfigurationError, load_config


@pytest.mark.parametrize("name", ["DATABASE_URL", "REDIS_URL", "JWT_SECRET_KEY"])
def test_missing_variable_is_named(environment, name):
    with pytest.raises(ConfigurationError, match=name):
        load_config(environment | {name: ""})


@pytest.mark.parametrize(
    ("name", "value", "expected_name"),
    [
        ("JWT_SECRET_KEY", "short", "JWT_SECRET_KEY"),
        ("MAIL_PORT", "smtp", "MAIL_PORT"),
        ("MAIL_USE_TLS", "yes", "MAIL_USE_TLS"),
        ("MAIL_SERVER", "mail.example.com", "MAIL_DEFAULT_SENDER"),
        ("MAIL_USERNAME", "user", "MAIL_PASSWORD"),
        ("DATABASE_POOL_SIZE", "-1", "DATABASE_POOL_SIZE"),
    ],
)
def test_invalid_configuration_names_the_variable(environment, name, value, expected_name):
    with pytest.raises(ConfigurationError, match=expected_name):
        load_config(environment | {name: value})


def test_mail_requires_tls_by_default(environment):
    assert load_config(environment)["MAIL_USE_TLS"] is True
