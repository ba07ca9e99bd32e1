"""The SQLAlchemy session and the base class of all models."""

from datetime import datetime
from decimal import Decimal

from flask import Flask, has_request_context, request
from flask_sqlalchemy import SQLAlchemy
from psycopg2.errors import UniqueViolation
from sqlalchemy import DateTime, MetaData, Numeric, Text, event
from sqlalchemy.engine.interfaces import DBAPIConnection
from sqlalchemy.exc import IntegrityError
from sqlalchemy.orm import DeclarativeBase
from sqlalchemy.pool import ConnectionPoolEntry, PoolProxiedConnection

# Below the app's own timeout of 20 seconds.
REQUEST_STATEMENT_TIMEOUT = "15s"
# For the worker, supplier commands and migrations.
BACKGROUND_STATEMENT_TIMEOUT = "1h"


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
            "fk": "fk_%(table_name)s_%(referred_table_name)s",
            "pk": "pk_%(table_name)s",
        }
    )
    type_annotation_map = {str: Text, datetime: DateTime(timezone=True), Decimal: Numeric(16, 4)}  # noqa: RUF012


db = SQLAlchemy(metadata=Base.metadata)


def init_app(app: Flask) -> None:
    db.init_app(app)
    app.before_request(begin_snapshot)
    with app.app_context():
        event.listen(db.engine, "checkout", set_statement_timeout)


def set_statement_timeout(connection: DBAPIConnection, entry: ConnectionPoolEntry, _: PoolProxiedConnection) -> None:
    """A connection keeps its setting, so only its first request pays the round trip."""
    timeout = REQUEST_STATEMENT_TIMEOUT if has_request_context() else BACKGROUND_STATEMENT_TIMEOUT
    if entry.info.get("statement_timeout") != timeout:
        connection.cursor().execute("SET statement_timeout = %s", (timeout,))
        connection.commit()
        entry.info["statement_timeout"] = timeout


def begin_snapshot() -> None:
    """Run all queries of a GET request on one snapshot, so that an import cannot commit between two of them."""
    if request.method == "GET":
        db.session.connection(execution_options={"isolation_level": "REPEATABLE READ"})


def flush_unique(conflict_error: Exception) -> None:
    """Flush the session; raise `conflict_error` if that violates a unique constraint."""
    try:
        db.session.flush()
    except IntegrityError as error:
        db.session.rollback()
        if isinstance(error.orig, UniqueViolation):
            raise conflict_error from error
        raise
