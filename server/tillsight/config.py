"""Flask configuration, read from environment variables."""

from collections.abc import Mapping
from datetime import timedelta
from typing import Any

from jwt import Key
from sqlalchemy import make_url

MIN_SECRET_KEY_LENGTH = 32


class ConfigurationError(Exception):
    """An environment variable is missing or invalid."""


def get_required(environment: Mapping[str, str], name: str) -> str:
    value = environment.get(name)
    if not value:
        raise ConfigurationError(f"The environment variable {name} is required.")
    return value


def get_integer(environment: Mapping[str, str], name: str, default: int) -> int:
    value = environment.get(name) or str(default)
    if not value.isdecimal():
        raise ConfigurationError(f"The environment variable {name} must be a whole number, not {value!r}.")
    return int(value)


def get_boolean(environment: Mapping[str, str], name: str, default: bool) -> bool:
    value = (environment.get(name) or str(default)).lower()
    if value not in ("true", "false"):
        raise ConfigurationError(f"The environment variable {name} must be true or false, not {value!r}.")
    return value == "true"


def load_database_config(environment: Mapping[str, str]) -> dict[str, Any]:
    url = make_url(get_required(environment, "DATABASE_URL")).set(drivername="postgresql+psycopg2")
    return {
        "SQLALCHEMY_DATABASE_URI": url,
        "SQLALCHEMY_ENGINE_OPTIONS": {
            # Keeps e-mail addresses, hashes and codes out of logged exceptions.
            "hide_parameters": True,
            "pool_pre_ping": True,
            "pool_size": get_integer(environment, "DATABASE_POOL_SIZE", 8),
            "max_overflow": 0,
            "pool_timeout": 15,
            "connect_args": {
                "connect_timeout": 5,
                # Starting parallel workers or the JIT compiler takes longer than the statistics queries themselves.
                # With the default work_mem, a bulk import's key check and the sums by shop and group spill to disk.
                "options": "-c jit=off -c max_parallel_workers_per_gather=0 -c work_mem=64MB -c timezone=UTC",
            },
        },
    }


def load_redis_config(environment: Mapping[str, str]) -> dict[str, Any]:
    url = get_required(environment, "REDIS_URL")
    # Separates the queues, channels and counters of deployments that share one Redis database.
    key_prefix = environment.get("REDIS_KEY_PREFIX", "tillsight")
    return {
        "REDIS_URL": url,
        "REDIS_KEY_PREFIX": key_prefix,
        "RATELIMIT_STORAGE_URI": url,
        "RATELIMIT_STORAGE_OPTIONS": {
            "key_prefix": f"{key_prefix}:limits",
            "socket_connect_timeout": 1,
            "socket_timeout": 1,
        },
        # While Redis is down, each process counts in its own memory.
        "RATELIMIT_IN_MEMORY_FALLBACK_ENABLED": True,
        "RATELIMIT_SWALLOW_ERRORS": True,
    }


def load_auth_config(environment: Mapping[str, str]) -> dict[str, Any]:
    secret_key = get_required(environment, "JWT_SECRET_KEY")
    if len(secret_key) < MIN_SECRET_KEY_LENGTH:
        raise ConfigurationError(
            f"The environment variable JWT_SECRET_KEY must have at least {MIN_SECRET_KEY_LENGTH} characters."
        )
    return {
        "JWT_SECRET_KEY": Key.from_secret(secret_key, "HS256"),
        "JWT_ACCESS_TOKEN_EXPIRES": timedelta(minutes=15),
        "JWT_REFRESH_TOKEN_EXPIRES": timedelta(days=90),
        # Tokens travel in a header and are valid at once, so they need neither a CSRF value nor a start time.
        "JWT_COOKIE_CSRF_PROTECT": False,
        "JWT_ENCODE_NBF": False,
        "BCRYPT_ROUNDS": 12,
    }


def load_mail_config(environment: Mapping[str, str]) -> dict[str, Any]:
    server = environment.get("MAIL_SERVER")
    username = environment.get("MAIL_USERNAME")
    return {
        "MAIL_SERVER": server,
        "MAIL_PORT": get_integer(environment, "MAIL_PORT", 587),
        "MAIL_USE_TLS": get_boolean(environment, "MAIL_USE_TLS", True),
        "MAIL_USERNAME": username,
        "MAIL_PASSWORD": get_required(environment, "MAIL_PASSWORD") if username else None,
        "MAIL_DEFAULT_SENDER": get_required(environment, "MAIL_DEFAULT_SENDER") if server else None,
    }


def load_http_config(environment: Mapping[str, str]) -> dict[str, Any]:
    return {
        "CORS_ORIGINS": environment.get("CORS_ORIGINS", "").split(),
        "CORS_MAX_AGE": 3600,
        "TRUSTED_PROXY_COUNT": get_integer(environment, "TRUSTED_PROXY_COUNT", 0),
        # The feed's upload route raises this limit for itself.
        "MAX_CONTENT_LENGTH": 64 * 1024,
        "COMPRESS_ALGORITHM": ["gzip"],
        "COMPRESS_LEVEL": 1,
        "COMPRESS_MIN_SIZE": 1400,
    }


def load_config(environment: Mapping[str, str]) -> dict[str, Any]:
    return {
        **load_database_config(environment),
        **load_redis_config(environment),
        **load_auth_config(environment),
        **load_mail_config(environment),
        **load_http_config(environment),
    }
