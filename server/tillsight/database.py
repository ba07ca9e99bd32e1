"""The SQLAlchemy session and the base class of all models."""

from datetime import datetime
from decimal import Decimal

from flask import Flask, request
from flask_sqlalchemy import SQLAlchemy
from sqlalchemy import DateTime, MetaData, Numeric, Text
from sqlalchemy.orm import DeclarativeBase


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


def begin_snapshot() -> None:
    """Run all queries of a GET request on one snapshot, so that an import cannot commit between two of them."""
    if request.method == "GET":
        db.session.connection(execution_options={"isolation_level": "REPEATABLE READ"})
