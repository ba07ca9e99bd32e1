"""Create the sales rollups"""

from collections.abc import Collection

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import ENUM

revision = "0003"
down_revision = "0002"

SPAN_TYPE = ENUM("day", "week", "month", name="rollup_span", create_type=False)
SPAN_STARTS = {
    "day": "date",
    "week": "date - (date_part('day', date)::integer - 1) % 7",
    "month": "date_trunc('month', date::timestamp)::date",
}
WHOLE_COMPANY_ID = "'00000000-0000-0000-0000-000000000000'::uuid"

IS_RECEIPT = "doc_type IN ('receipt', 'invoice_with_receipt')"
AMOUNTS = {"revenue": "sum(revenue)", "cost": "sum(cost)"}
DESK_MEASURES = {
    "receipt_count": f"sum(count) FILTER (WHERE {IS_RECEIPT})",
    "receipt_with_invoice_count": "sum(count) FILTER (WHERE doc_type = 'invoice_with_receipt')",
    "invoice_count": "sum(count) FILTER (WHERE doc_type = 'invoice')",
    "receipt_revenue": f"sum(revenue) FILTER (WHERE {IS_RECEIPT})",
    "invoice_revenue": "sum(revenue) FILTER (WHERE doc_type = 'invoice')",
}
SALE_MEASURES = {
    **DESK_MEASURES,
    "delivery_note_count": "sum(count) FILTER (WHERE doc_type = 'delivery_note')",
    "delivery_note_revenue": "sum(revenue) FILTER (WHERE doc_type = 'delivery_note')",
    **AMOUNTS,
}


def upgrade() -> None:
    SPAN_TYPE.create(op.get_bind())
    create_sale_rollups()
    create_hour_rollups()
    create_desk_rollups("desk_rollups", ["desk_code"])
    create_desk_rollups("operator_rollups", ["operator_code"])
    create_level_rollups()
    create_department_rollups()
    create_level_names()


def downgrade() -> None:
    op.drop_table("level_names")
    for name in ("department", "level", "operator", "desk", "hour", "sale"):
        op.drop_table(f"{name}_rollups")
    SPAN_TYPE.drop(op.get_bind())


def create_sale_rollups() -> None:
    table = "sale_rollups"
    create_table(table, [], sa.Text, SALE_MEASURES)
    insert_sums(table, "sale_docs", "day", [], SALE_MEASURES)
    insert_company_days(table, [], SALE_MEASURES)
    insert_longer_spans(table, ["week", "month"], [], SALE_MEASURES)


def create_hour_rollups() -> None:
    table, keys = "hour_rollups", ["weekday", "hour"]
    create_table(table, keys, sa.SmallInteger, SALE_MEASURES)
    source = "(SELECT *, date_part('isodow', date) AS weekday FROM sale_docs) AS source"
    insert_sums(table, source, "day", keys, SALE_MEASURES)
    insert_company_days(table, keys, SALE_MEASURES)
    insert_longer_spans(table, ["month"], keys, SALE_MEASURES)


def create_desk_rollups(table: str, keys: list[str]) -> None:
    create_table(table, keys, sa.Text, DESK_MEASURES)
    insert_sums(table, "sale_docs WHERE doc_type <> 'delivery_note'", "day", keys, DESK_MEASURES)
    insert_longer_spans(table, ["week", "month"], keys, DESK_MEASURES)


def create_level_rollups() -> None:
    """The shops' day rows are the facts themselves."""
    table, keys = "level_rollups", ["level1_code", "level2_code"]
    create_table(table, keys, sa.Text, AMOUNTS)
    insert_sums(table, "level_sales", "week", keys, AMOUNTS)
    insert_sums(table, "level_sales", "day", keys, AMOUNTS, WHOLE_COMPANY_ID)
    insert_longer_spans(table, ["week"], keys, AMOUNTS)
    insert_sums(table, f"{table} WHERE span = 'week'", "month", keys, AMOUNTS)


def create_department_rollups() -> None:
    table, keys = "department_rollups", ["level1_code"]
    create_table(table, keys, sa.Text, AMOUNTS)
    insert_sums(table, "level_sales", "day", keys, AMOUNTS)
    insert_company_days(table, keys, AMOUNTS)
    insert_longer_spans(table, ["week", "month"], keys, AMOUNTS)


def create_level_names() -> None:
    op.create_table(
        "level_names",
        sa.Column("company_id", sa.Uuid, primary_key=True),
        sa.Column("pos_id", sa.Uuid, primary_key=True),
        sa.Column("level1_code", sa.Text, primary_key=True),
        sa.Column("level2_code", sa.Text, primary_key=True),
        sa.Column("has_group_name", sa.Boolean, primary_key=True),
        sa.Column("date", sa.Date, nullable=False),
        sa.Column("level1_name", sa.Text),
        sa.Column("level2_name", sa.Text),
    )
    for pos_id, source in (("pos_id", "level_sales"), (WHOLE_COMPANY_ID, "level_names")):
        op.execute(f"""
            INSERT INTO level_names
            SELECT DISTINCT ON (1, 2, 3, 4, 5) company_id, {pos_id}, level1_code, level2_code,
                coalesce(level2_name, '') <> '', max(date), level1_name, level2_name
            FROM {source}
            GROUP BY 1, 2, 3, 4, 7, 8
            ORDER BY 1, 2, 3, 4, 5, 6 DESC, 7, 8
        """)


def create_table(name: str, keys: list[str], key_type: type, measures: Collection[str]) -> None:
    op.create_table(
        name,
        sa.Column("company_id", sa.Uuid, primary_key=True),
        sa.Column("span", SPAN_TYPE, primary_key=True),
        sa.Column("pos_id", sa.Uuid, primary_key=True),
        sa.Column("date", sa.Date, primary_key=True),
        *(sa.Column(key, key_type, primary_key=True) for key in keys),
        *(
            sa.Column(measure, sa.BigInteger if measure.endswith("_count") else sa.Numeric, nullable=False)
            for measure in measures
        ),
    )


def insert_company_days(table: str, keys: list[str], measures: Collection[str]) -> None:
    insert_sums(table, table, "day", keys, {name: f"sum({name})" for name in measures}, WHOLE_COMPANY_ID)


def insert_longer_spans(table: str, spans: list[str], keys: list[str], measures: Collection[str]) -> None:
    for span in spans:
        insert_sums(table, f"{table} WHERE span = 'day'", span, keys, {name: f"sum({name})" for name in measures})


def insert_sums(
    table: str, source: str, span: str, keys: list[str], measures: dict[str, str], pos_id: str = "pos_id"
) -> None:
    """`measures` maps the columns of `table` to aggregates over `source`. Key order keeps a period on few pages."""
    grouping = ", ".join(["company_id", pos_id, SPAN_STARTS[span], *keys])
    totals = ", ".join(f"coalesce({total}, 0)" for total in measures.values())
    columns = ", ".join(["span", "company_id", "pos_id", "date", *keys, *measures])
    op.execute(f"""
        INSERT INTO {table} ({columns})
        SELECT '{span}', {grouping}, {totals} FROM {source} GROUP BY {grouping} ORDER BY {grouping}
    """)
