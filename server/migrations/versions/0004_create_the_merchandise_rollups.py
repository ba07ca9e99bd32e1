"""Create the merchandise rollups

Rows are inserted in key order, which keeps those that one query reads on few pages.
"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import ENUM

revision = "0004"
down_revision = "0003"

WHOLE_COMPANY_ID = "CAST('00000000-0000-0000-0000-000000000000' AS uuid)"
SPAN_KEY = {"span": ENUM(name="rollup_span", create_type=False), "pos_id": sa.Uuid, "date": sa.Date}
SPAN_STARTS = {
    "day": "date",
    "week": "date - (date_part('day', date)::integer - 1) % 7",
    "month": "date_trunc('month', date)::date",
}
STOCK_COLUMNS = ["stock_value", "stock_qty", "avg_stock_value", "purchased_value", "sold_value"]
NAME_SOURCES = [
    ("flyer_sales", "group", "date"),
    ("guarantees", "operator", "date"),
    ("inventory_counts", "group", "date"),
    ("stock_months", "brand", "month"),
    ("stock_months", "group", "month"),
]


def create_rollup(name: str, key: dict[str, object], values: dict[str, object]) -> None:
    key = {"company_id": sa.Uuid} | key
    op.create_table(
        name,
        *(sa.Column(column, column_type, nullable=False) for column, column_type in (key | values).items()),
        sa.PrimaryKeyConstraint(*key, name=op.f(f"pk_{name}")),
    )


def create_names() -> None:
    create_rollup(
        "merchandise_names",
        {"pos_id": sa.Uuid, "month": sa.Date, "dataset": sa.Text, "dimension": sa.Text, "code": sa.Text},
        {"named_on": sa.Date, "name": sa.Text},
    )
    for dataset, dimension, day in NAME_SOURCES:
        month, code, name = f"date_trunc('month', {day})", f"{dimension}_code", f"{dimension}_name"
        op.execute(f"""
            INSERT INTO merchandise_names
            SELECT DISTINCT ON (company_id, pos_id, {month}, {code})
                   company_id, pos_id, {month}, '{dataset}', '{dimension}', {code}, {day} AS named_on, {name}
            FROM {dataset} WHERE {name} <> ''
            ORDER BY company_id, pos_id, {month}, {code}, named_on DESC, {name} DESC
        """)
    op.create_index(
        "ix_merchandise_names_code",
        "merchandise_names",
        ["company_id", "dimension", "code", "named_on", "pos_id", "dataset"],
        postgresql_include=["name"],
    )


def create_stock_sums() -> None:
    create_rollup(
        "stock_sums",
        {"pos_id": sa.Uuid, "dimension": sa.Text, "month": sa.Date, "code": sa.Text},
        dict.fromkeys(STOCK_COLUMNS, sa.Numeric),
    )
    op.execute(f"""
        INSERT INTO stock_sums
        SELECT company_id, coalesce(pos_id, {WHOLE_COMPANY_ID}),
               CASE WHEN group_code IS NOT NULL THEN 'group' WHEN brand_code IS NOT NULL THEN 'brand' ELSE 'total' END,
               month, coalesce(group_code, brand_code, ''), {", ".join(f"sum({name})" for name in STOCK_COLUMNS)}
        FROM stock_months GROUP BY company_id, month, ROLLUP (pos_id), GROUPING SETS ((), group_code, brand_code)
        ORDER BY 1, 2, 3, 4, 5
    """)


def create_latest_inventory_counts() -> None:
    create_rollup(
        "latest_inventory_counts",
        {"pos_id": sa.Uuid, "group_code": sa.Text},
        {"date": sa.Date, "counted_qty": sa.Numeric(16, 4), "book_qty": sa.Numeric(16, 4)},
    )
    op.execute("""
        INSERT INTO latest_inventory_counts
        SELECT company_id, pos_id, group_code, date, coalesce(counted_qty, 0), coalesce(book_qty, 0)
        FROM (
            SELECT company_id, pos_id, group_code, max(date) AS date FROM feed_partitions
            WHERE dataset = 'inventory_counts' GROUP BY company_id, pos_id, group_code
        ) latest
        LEFT JOIN inventory_counts USING (company_id, pos_id, group_code, date)
    """)


def create_flyer_rollups() -> None:
    create_rollup(
        "flyer_rollups",
        SPAN_KEY | {"flyer_id": sa.Text, "group_code": sa.Text},
        dict.fromkeys(["revenue", "cost", "qty"], sa.Numeric),
    )
    for span, start in SPAN_STARTS.items():
        for pos_id in [WHOLE_COMPANY_ID] if span == "day" else [WHOLE_COMPANY_ID, "pos_id"]:
            op.execute(f"""
                INSERT INTO flyer_rollups
                SELECT company_id, '{span}', {pos_id}, {start}, flyer_id, group_code, sum(revenue), sum(cost), sum(qty)
                FROM flyer_sales GROUP BY company_id, {pos_id}, {start}, flyer_id, group_code ORDER BY 1, 3, 4
            """)


def create_guarantee_rollups() -> None:
    create_rollup(
        "guarantee_rollups",
        SPAN_KEY | {"operator_code": sa.Text},
        {"net_count": sa.BigInteger, "value": sa.Numeric, "cancellation_count": sa.BigInteger},
    )
    for span in ("week", "month"):
        op.execute(f"""
            INSERT INTO guarantee_rollups
            SELECT company_id, '{span}', pos_id, {SPAN_STARTS[span]}, operator_code,
                   sum(sign(value)), sum(value), count(*) FILTER (WHERE value < 0)
            FROM guarantees GROUP BY company_id, pos_id, {SPAN_STARTS[span]}, operator_code ORDER BY 1, 3, 4
        """)


def upgrade() -> None:
    create_flyer_rollups()
    create_guarantee_rollups()
    create_names()
    create_stock_sums()
    create_latest_inventory_counts()


def downgrade() -> None:
    op.drop_table("latest_inventory_counts")
    op.drop_table("stock_sums")
    op.drop_table("merchandise_names")
    op.drop_table("guarantee_rollups")
    op.drop_table("flyer_rollups")
