"""Create the merchandise rollups"""

import sqlalchemy as sa
from alembic import op

revision = "0004"
down_revision = "0003"

ALL_SHOPS = "CAST('00000000-0000-0000-0000-000000000000' AS uuid)"
STOCK_COLUMNS = ["stock_value", "stock_qty", "avg_stock_value", "purchased_value", "sold_value"]
NAME_SOURCES = [
    ("flyer_sales", "group", "date"),
    ("guarantees", "operator", "date"),
    ("inventory_counts", "group", "date"),
    ("stock_months", "brand", "month"),
    ("stock_months", "group", "month"),
]


def create_rollup(name: str, key: dict[str, type], values: dict[str, object]) -> None:
    key = {"company_id": sa.Uuid, "pos_id": sa.Uuid} | key
    op.create_table(
        name,
        *(sa.Column(column, column_type, nullable=False) for column, column_type in (key | values).items()),
        sa.PrimaryKeyConstraint(*key, name=op.f(f"pk_{name}")),
    )


def create_names() -> None:
    create_rollup(
        "merchandise_names",
        {"month": sa.Date, "dataset": sa.Text, "dimension": sa.Text, "code": sa.Text},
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
    )


def create_stock_sums() -> None:
    create_rollup(
        "stock_sums",
        {"dimension": sa.Text, "month": sa.Date, "code": sa.Text},
        dict.fromkeys(STOCK_COLUMNS, sa.Numeric),
    )
    op.execute(f"""
        INSERT INTO stock_sums
        SELECT company_id, coalesce(pos_id, {ALL_SHOPS}),
               CASE WHEN group_code IS NOT NULL THEN 'group' WHEN brand_code IS NOT NULL THEN 'brand' ELSE 'total' END,
               month, coalesce(group_code, brand_code, ''), {", ".join(f"sum({name})" for name in STOCK_COLUMNS)}
        FROM stock_months GROUP BY company_id, month, ROLLUP (pos_id), GROUPING SETS ((), group_code, brand_code)
    """)


def create_latest_inventory_counts() -> None:
    create_rollup(
        "latest_inventory_counts",
        {"group_code": sa.Text},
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


def upgrade() -> None:
    create_names()
    create_stock_sums()
    create_latest_inventory_counts()


def downgrade() -> None:
    op.drop_table("latest_inventory_counts")
    op.drop_table("stock_sums")
    op.drop_table("merchandise_names")
