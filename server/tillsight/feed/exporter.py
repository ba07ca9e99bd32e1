"""Writes a company's data as canonical feed files, which import into the same rows and partitions."""

import csv
from datetime import datetime
from decimal import Decimal
from pathlib import Path
from uuid import UUID

from sqlalchemy import text

from tillsight.database import db
from tillsight.feed.datasets import DATASETS, EXTRACTED_AT, Column, ColumnType, Dataset
from tillsight.feed.parsing.text import escape_text
from tillsight.feed.sql import build_partition_condition

FETCH_ROW_COUNT = 5000
# The values of the all-zero row that stands for a reported partition without rows.
PLACEHOLDERS = {
    ColumnType.flyer: "(SELECT min(flyer_id) FROM flyers WHERE company_id = :company_id)",
    ColumnType.code: "'0'",
    ColumnType.label: "'0'",
    ColumnType.doc_type: "'receipt'",
    ColumnType.hour: "0",
    ColumnType.count: "0",
    ColumnType.amount: "0",
}


def export_company(company_id: UUID, directory: Path) -> dict[str, int]:
    """Write one file per dataset from a single snapshot, and return the row counts. No file is overwritten."""
    db.session.rollback()
    db.session.connection(execution_options={"isolation_level": "REPEATABLE READ"})
    directory.mkdir(parents=True, exist_ok=True)
    row_counts = {
        name: export_dataset(company_id, dataset, directory / f"{name}.csv") for name, dataset in DATASETS.items()
    }
    db.session.rollback()
    return row_counts


def export_dataset(company_id: UUID, dataset: Dataset, path: Path) -> int:
    rows = db.session.execute(
        text(build_export_query(dataset)),
        {"company_id": company_id, "dataset": dataset.name},
        execution_options={"yield_per": FETCH_ROW_COUNT},
    )
    row_count = 0
    # The byte order mark makes a spreadsheet decode the file as UTF-8.
    with path.open("x", encoding="utf-8-sig", newline="") as file:
        writer = csv.writer(file)
        writer.writerow(column.name for column in [*dataset.columns, EXTRACTED_AT])
        for row in rows:
            writer.writerow(map(format_value, row))
            row_count += 1
    return row_count


def build_export_query(dataset: Dataset) -> str:
    expressions = [build_export_expression(dataset, column) for column in dataset.columns]
    shop_join = "JOIN points_of_sale AS shop ON (shop.company_id, shop.id) = (reported.company_id, reported.pos_id)"
    return f"""
        SELECT {", ".join(expressions)}, reported.extracted_at
        FROM {dataset.partition_model.__tablename__} AS reported {shop_join if dataset.has_shop else ""}
        LEFT JOIN {dataset.name} AS fact
            ON fact.company_id = reported.company_id AND {build_partition_condition(dataset, "fact", "reported")}
        WHERE reported.company_id = :company_id AND reported.dataset = :dataset
        ORDER BY {", ".join(expressions[: len(dataset.key_columns)])}"""


def build_export_expression(dataset: Dataset, column: Column) -> str:
    if column.type is ColumnType.shop:
        return "shop.code"
    stored_value = f'fact."{column.name}"'
    for name, source in dataset.partition_key.items():
        if source == column.name:
            return f"coalesce({stored_value}, reported.{name})"
    if column.is_optional or column.type not in PLACEHOLDERS:
        return stored_value
    return f"coalesce({stored_value}, {PLACEHOLDERS[column.type]})"


def format_value(value: object) -> object:
    match value:
        case str():
            return escape_text(value)
        case Decimal():
            return f"{value.normalize():f}"
        case bool():
            return "true" if value else "false"
        case datetime():
            return value.isoformat()
        case _:
            return value
