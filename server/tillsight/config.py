"""Flask configuration, read from environment variables."""

from collections.abc import Mapping
from typing import Any

from sqlalchemy import make_url


class ConfigurationError(Exception):
    """An environment variable is missing or invalid."""


def get_required(environment: Mapping[str, str], name: str) -> str:
    value = environment.get(name)
    if not value:
        raise ConfigurationError(f"The environment variable {name} is required.")
    return value


def load_config(environment: Mapping[str, str]) -> dict[str, Any]:
    database_url = make_url(get_required(environment, "DATABASE_URL")).set(drivername="postgresql+psycopg2")
    return {
        "SQLALCHEMY_DATABASE_URI": database_url,
        "SQLALCHEMY_ENGINE_OPTIONS": {
            "pool_pre_ping": True,
            # Starting parallel workers or the JIT compiler takes longer than the statistics queries themselves.
            "connect_args": {"options": "-c jit=off -c max_parallel_workers_per_gather=0 -c timezone=UTC"},
        },
        "REDIS_URL": get_required(environment, "REDIS_URL"),
        # Separates the queues, channels and counters of deployments that share one Redis database.
        "REDIS_KEY_PREFIX": environment.get("REDIS_KEY_PREFIX", "tillsight"),
        "JWT_SECRET_KEY": get_required(environment, "JWT_SECRET_KEY"),
        "CORS_ORIGINS": environment.get("CORS_ORIGINS", "").split(),
    }
