"""Creates and drops the database that DATABASE_URL names, and the Redis keys under REDIS_KEY_PREFIX."""

import os
from contextlib import closing

import click
import psycopg2
from psycopg2.extensions import connection as Connection  # noqa: N812
from psycopg2.extensions import parse_dsn
from psycopg2.sql import SQL, Identifier
from redis import Redis, RedisError


def get_database_name() -> str:
    return str(parse_dsn(os.environ["DATABASE_URL"])["dbname"])


def connect_to_postgresql() -> Connection:
    try:
        connection = psycopg2.connect(os.environ["DATABASE_URL"], dbname="postgres", connect_timeout=5)
    except psycopg2.OperationalError as error:
        raise click.ClickException(f"PostgreSQL is unavailable. Start it, or set DATABASE_URL.\n{error}") from error
    connection.autocommit = True
    return connection


def connect_to_redis() -> Redis:
    client = Redis.from_url(os.environ["REDIS_URL"], socket_connect_timeout=5)
    try:
        client.ping()
    except RedisError as error:
        raise click.ClickException(f"Redis is unavailable. Start it, or set REDIS_URL.\n{error}") from error
    return client


@click.group()
def cli() -> None:
    pass


@cli.command("create")
def create_storage() -> None:
    """Check that both servers answer, and create the database unless it exists."""
    connect_to_redis().close()
    with closing(connect_to_postgresql()) as connection, connection.cursor() as cursor:
        cursor.execute("SELECT 1 FROM pg_database WHERE datname = %s", (get_database_name(),))
        if cursor.fetchone() is None:
            name = Identifier(get_database_name())
            cursor.execute(SQL("CREATE DATABASE {} ENCODING 'UTF8' TEMPLATE template0").format(name))


@cli.command("drop")
def drop_storage() -> None:
    """Drop the database and delete the Redis keys."""
    with closing(connect_to_postgresql()) as connection, connection.cursor() as cursor:
        cursor.execute(SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(Identifier(get_database_name())))
    with connect_to_redis() as client:
        for key in client.scan_iter(f"{os.environ['REDIS_KEY_PREFIX']}:*", count=1000):
            client.delete(key)


if __name__ == "__main__":
    cli()
