"""Names, stock sums and latest counts. Each month that an import touches is rebuilt for the touched shops."""

from collections import defaultdict
from collections.abc import Collection
from datetime import date
from uuid import UUID

from sqlalchemy import text

from tillsight.database import db
from tillsight.stats.merchandise.models import Dimension
from tillsight.stats.periods import get_whole_month
from tillsight.stats.rollups.rebuild import ALL_SHOPS
from tillsight.stats.scope import WHOLE_COMPANY_ID

TOUCHED_SHOPS = "company_id = :company_id AND pos_id = ANY(:pos_ids)"
TOUCHED_DAYS = f"{TOUCHED_SHOPS} AND date BETWEEN :month AND :month_end"
STOCK_SUMS = "sum(stock_value), sum(stock_qty), sum(avg_stock_value), sum(purchased_value), sum(sold_value)"

DELETE_NAMES = f"DELETE FROM merchandise_names WHERE {TOUCHED_SHOPS} AND month = :month AND dataset = :dataset"


def build_insert_names(dataset: str, dimension: Dimension, date_column: str = "date") -> str:
    code, name = f"{dimension}_code", f"{dimension}_name"
    return f"""
        INSERT INTO merchandise_names (company_id, pos_id, month, dataset, dimension, code, named_on, name)
        SELECT DISTINCT ON (pos_id, {code})
               company_id, pos_id, :month AS month, :dataset, '{dimension}', {code}, {date_column} AS named_on, {name}
        FROM {dataset}
        WHERE {TOUCHED_SHOPS} AND {date_column} BETWEEN :month AND :month_end AND {name} <> ''
        ORDER BY pos_id, {code}, named_on DESC, {name} DESC
    """


STOCK_STATEMENTS = [
    DELETE_NAMES,
    build_insert_names("stock_months", Dimension.group, "month"),
    build_insert_names("stock_months", Dimension.brand, "month"),
    """
    DELETE FROM stock_sums
    WHERE company_id = :company_id AND pos_id = ANY(:pos_ids || :whole_company_id) AND dimension = ANY(:dimensions)
      AND month = :month
    """,
    f"""
    INSERT INTO stock_sums (company_id, pos_id, dimension, month, code,
                            stock_value, stock_qty, avg_stock_value, purchased_value, sold_value)
    SELECT :company_id, pos_id,
           CASE WHEN group_code IS NOT NULL THEN 'group' WHEN brand_code IS NOT NULL THEN 'brand' ELSE 'total' END,
           :month, coalesce(group_code, brand_code, ''), {STOCK_SUMS}
    FROM stock_months WHERE {TOUCHED_SHOPS} AND month = :month
    GROUP BY pos_id, GROUPING SETS ((), group_code, brand_code)
    """,
    f"""
    INSERT INTO stock_sums (company_id, pos_id, dimension, month, code,
                            stock_value, stock_qty, avg_stock_value, purchased_value, sold_value)
    SELECT :company_id, :whole_company_id, dimension, :month, code, {STOCK_SUMS}
    FROM stock_sums WHERE company_id = :company_id AND {ALL_SHOPS} AND dimension = ANY(:dimensions) AND month = :month
    GROUP BY dimension, code
    """,
]

INVENTORY_STATEMENTS = [
    DELETE_NAMES,
    build_insert_names("inventory_counts", Dimension.group),
    # A reported count of zero against zero has a partition but no row. Partitions are never removed.
    f"""
    INSERT INTO latest_inventory_counts AS stored (company_id, pos_id, group_code, date, counted_qty, book_qty)
    SELECT company_id, pos_id, group_code, date, coalesce(counted_qty, 0), coalesce(book_qty, 0)
    FROM (
        SELECT company_id, pos_id, group_code, max(date) AS date FROM feed_partitions
        WHERE {TOUCHED_DAYS} AND dataset = :dataset GROUP BY company_id, pos_id, group_code
    ) latest
    LEFT JOIN (SELECT * FROM inventory_counts WHERE {TOUCHED_DAYS}) counts USING (company_id, pos_id, group_code, date)
    ON CONFLICT (company_id, pos_id, group_code) DO UPDATE
    SET date = excluded.date, counted_qty = excluded.counted_qty, book_qty = excluded.book_qty
    WHERE excluded.date >= stored.date
    """,
]

FLYER_STATEMENTS = [DELETE_NAMES, build_insert_names("flyer_sales", Dimension.group)]

GUARANTEE_STATEMENTS = [DELETE_NAMES, build_insert_names("guarantees", Dimension.operator)]

STATEMENTS_BY_DATASET = {
    "flyer_sales": FLYER_STATEMENTS,
    "guarantees": GUARANTEE_STATEMENTS,
    "inventory_counts": INVENTORY_STATEMENTS,
    "stock_months": STOCK_STATEMENTS,
}


def rebuild_merchandise_rollups(company_id: UUID, dataset: str, partitions: Collection[tuple[UUID, date]]) -> None:
    """Update the rollups of the replaced `(pos_id, date)` partitions, once their FeedPartition rows are stored."""
    shops_by_month: defaultdict[date, set[UUID]] = defaultdict(set)
    for pos_id, day in partitions:
        shops_by_month[day.replace(day=1)].add(pos_id)

    for month, pos_ids in sorted(shops_by_month.items()):
        parameters = {
            "company_id": company_id,
            "dataset": dataset,
            "pos_ids": list(pos_ids),
            "whole_company_id": WHOLE_COMPANY_ID,
            "dimensions": list(Dimension),
            "month": month,
            "month_end": get_whole_month(month).end,
        }
        for statement in STATEMENTS_BY_DATASET.get(dataset, []):
            db.session.execute(text(statement), parameters)
