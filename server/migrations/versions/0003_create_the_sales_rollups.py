"""Create the sales rollups"""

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
HOUR_KEYS = {"weekday": "date_part('isodow', date)", "hour": "hour"}
DESK_KEYS = {"desk_code": "desk_code", "operator_code": "operator_code"}
LEVEL_KEYS = {"level1_code": "level1_code", "level2_code": "level2_code"}


def upgrade() -> None:
    SPAN_TYPE.create(op.get_bind())
    create_table("sale_rollups", [], SALE_MEASURES)
    create_table("hour_rollups", [sa.Column(key, sa.SmallInteger) for key in HOUR_KEYS], SALE_MEASURES)
    create_table("desk_rollups", [sa.Column(key, sa.Text) for key in DESK_KEYS], DESK_MEASURES)
    create_table("level_rollups", [sa.Column(key, sa.Text) for key in LEVEL_KEYS], AMOUNTS)
    fill_tables()
    create_department_rollups()
    create_level_names()


def downgrade() -> None:
    for table in ("level_names", "department_rollups", "level_rollups", "desk_rollups", "hour_rollups", "sale_rollups"):
        op.drop_table(table)
    SPAN_TYPE.drop(op.get_bind())


def create_table(name: str, keys: list[sa.Column], measures: dict[str, str]) -> None:
    op.create_table(
        name,
        sa.Column("company_id", sa.Uuid),
        sa.Column("span", SPAN_TYPE),
        sa.Column("pos_id", sa.Uuid),
        sa.Column("date", sa.Date),
        *keys,
        *(
            sa.Column(measure, sa.BigInteger if measure.endswith("_count") else sa.Numeric, nullable=False)
            for measure in measures
        ),
        sa.PrimaryKeyConstraint("company_id", "span", "pos_id", "date", *(key.name for key in keys), name=f"pk_{name}"),
    )


def fill_tables() -> None:
    for pos_id in ("pos_id", WHOLE_COMPANY_ID):
        for span in ("day", "week", "month"):
            insert_sums("sale_rollups", "sale_docs", pos_id, span, {}, SALE_MEASURES)
        for span in ("day", "month"):
            insert_sums("hour_rollups", "sale_docs", pos_id, span, HOUR_KEYS, SALE_MEASURES)
        for span in ("week", "month"):
            insert_sums("level_rollups", "level_sales", pos_id, span, LEVEL_KEYS, AMOUNTS)
    insert_sums("level_rollups", "level_sales", WHOLE_COMPANY_ID, "day", LEVEL_KEYS, AMOUNTS)
    desk_docs = "sale_docs WHERE doc_type <> 'delivery_note'"
    for span in ("day", "week", "month"):
        insert_sums("desk_rollups", desk_docs, "pos_id", span, DESK_KEYS, DESK_MEASURES)


def insert_sums(
    table: str, source: str, pos_id: str, span: str, keys: dict[str, str], measures: dict[str, str]
) -> None:
    """`keys` and `measures` map the columns of `table` to expressions over `source`."""
    grouping = {"company_id": "company_id", "pos_id": pos_id, "date": SPAN_STARTS[span], **keys}
    columns = grouping | {name: f"coalesce({total}, 0)" for name, total in measures.items()}
    op.execute(
        f"INSERT INTO {table} (span, {', '.join(columns)}) "
        f"SELECT '{span}', {', '.join(columns.values())} FROM {source} GROUP BY {', '.join(grouping.values())}"
    )


def create_department_rollups() -> None:
    table, keys = "department_rollups", {"level1_code": "level1_code"}
    create_table(table, [sa.Column("level1_code", sa.Text)], AMOUNTS)
    insert_sums(table, "level_sales", "pos_id", "day", keys, AMOUNTS)
    shop_days = f"{table} WHERE span = 'day' AND pos_id <> {WHOLE_COMPANY_ID}"
    insert_sums(table, shop_days, WHOLE_COMPANY_ID, "day", keys, AMOUNTS)
    for span in ("week", "month"):
        insert_sums(table, f"{table} WHERE span = 'day'", "pos_id", span, keys, AMOUNTS)


def create_level_names() -> None:
    op.create_table(
        "level_names",
        sa.Column("company_id", sa.Uuid),
        sa.Column("pos_id", sa.Uuid),
        sa.Column("level1_code", sa.Text),
        sa.Column("level2_code", sa.Text),
        sa.Column("has_group_name", sa.Boolean),
        sa.Column("date", sa.Date, nullable=False),
        sa.Column("level1_name", sa.Text),
        sa.Column("level2_name", sa.Text),
        sa.PrimaryKeyConstraint("company_id", "pos_id", *LEVEL_KEYS, "has_group_name", name="pk_level_names"),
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
