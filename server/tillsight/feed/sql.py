"""SQL that is derived from a dataset's declaration. Identifiers come from the declarations, never from a file."""

from collections.abc import Iterable
from typing import Any, cast

from sqlalchemy import CursorResult, text

from tillsight.database import db
from tillsight.feed.datasets import Column, Dataset


def execute_sql(statement: str, **parameters: object) -> CursorResult[*tuple[Any, ...]]:
    return cast(CursorResult[*tuple[Any, ...]], db.session.execute(text(statement), parameters))


def join_names(columns: Iterable[Column]) -> str:
    return ", ".join(f'"{column.stored_name}"' for column in columns)


def build_partition_condition(dataset: Dataset, row: str, partition: str) -> str:
    """Return the condition under which the fact row aliased `row` belongs to the partition aliased `partition`."""
    conditions = [
        f"{row}.date >= {partition}.date AND {row}.date < ({partition}.date + interval '1 month')::date"
        if dataset.is_calendar and name == "date"
        else f"{row}.{source} = {partition}.{name}"
        for name, source in dataset.partition_key.items()
    ]
    return " AND ".join(conditions)
