"""The Inventory check screen."""

from collections import defaultdict
from collections.abc import Mapping, Sequence
from datetime import date
from decimal import Decimal
from typing import NamedTuple

from tillsight.stats.formulas import ZERO, calculate_percent, sum_reported
from tillsight.stats.merchandise.models import Dimension
from tillsight.stats.merchandise.months import get_window, list_months
from tillsight.stats.merchandise.names import build_name_sql
from tillsight.stats.merchandise.schemas import (
    InventoryFigures,
    InventoryResponse,
    InventoryRow,
    InventoryTotals,
    MonthlyMovement,
)
from tillsight.stats.periods import Period
from tillsight.stats.rollups.planner import PREFER_HASH_AGGREGATION
from tillsight.stats.schemas import DateRange, get_response_fields
from tillsight.stats.scope import Record, StatsScope

COUNTS_SQL = f"""
    SELECT group_code AS code, {build_name_sql(Dimension.group, "group_code")} AS name,
           max(date) AS counted_on, min(date) AS oldest_counted_on, count(*) AS shop_count,
           sum(counted_qty) AS counted_qty, sum(book_qty) AS book_qty,
           coalesce(sum(book_qty - counted_qty) FILTER (WHERE book_qty > counted_qty), 0) AS shortage_qty
    FROM latest_inventory_counts
    WHERE company_id = :company_id AND pos_id = ANY(:pos_ids) AND date BETWEEN :start AND :end
    GROUP BY group_code
    ORDER BY shortage_qty DESC, name, code
"""
MOVEMENTS_SQL = f"""
    {PREFER_HASH_AGGREGATION}
    SELECT code, month, sum(purchased_value), sum(sold_value) FROM stock_sums
    WHERE company_id = :company_id AND pos_id = ANY(:summed_pos_ids) AND dimension = :dimension
      AND month BETWEEN :start AND :end
    GROUP BY code, month
"""
REPORTED_MONTHS_SQL = """
    SELECT DISTINCT date FROM feed_partitions
    WHERE company_id = :company_id AND dataset = 'stock_months' AND pos_id = ANY(:pos_ids)
      AND date BETWEEN :start AND :end
"""

Movements = Mapping[date, MonthlyMovement]


class Quantities(NamedTuple):
    counted_qty: Decimal
    book_qty: Decimal
    shortage_qty: Decimal


def load_empty_movements(scope: StatsScope, window: Period) -> Movements:
    """Return the months of a group without stock rows: zero where a shop reported the month, otherwise null."""
    rows = scope.fetch_rows(REPORTED_MONTHS_SQL, start=window.start, end=window.end)
    values = {row.date: ZERO for row in rows}
    return {
        month: {"month": month, "purchased_value": values.get(month), "sold_value": values.get(month)}
        for month in list_months(scope.today)
    }


def load_movements(scope: StatsScope, dimension: Dimension, window: Period, empty: Movements) -> dict[str, Movements]:
    movements: defaultdict[str, dict[date, MonthlyMovement]] = defaultdict(lambda: dict(empty))
    rows = scope.fetch_rows(MOVEMENTS_SQL, dimension=dimension, start=window.start, end=window.end)
    for code, month, purchased_value, sold_value in rows:
        movements[code][month] = {"month": month, "purchased_value": purchased_value, "sold_value": sold_value}
    return dict(movements)


def build_figures(quantities: Quantities, movements: Movements) -> InventoryFigures:
    counted_qty, book_qty, shortage_qty = quantities
    difference_qty = counted_qty - book_qty
    surplus_qty = difference_qty + shortage_qty
    return {
        "counted_qty": counted_qty,
        "book_qty": book_qty,
        "difference_qty": difference_qty,
        "difference_percent": calculate_percent(difference_qty, abs(book_qty)),
        "shortage_qty": shortage_qty,
        "shortage_percent": calculate_percent(shortage_qty, abs(book_qty)),
        "surplus_qty": surplus_qty,
        "surplus_percent": calculate_percent(surplus_qty, abs(book_qty)),
        "purchased_value": sum_reported(movement["purchased_value"] for movement in movements.values()),
        "sold_value": sum_reported(movement["sold_value"] for movement in movements.values()),
    }


def build_row(count: Record, movements: Movements) -> InventoryRow:
    return InventoryRow(
        **build_figures(Quantities(count.counted_qty, count.book_qty, count.shortage_qty), movements),
        code=count.code,
        name=count.name,
        counted_on=count.counted_on,
        oldest_counted_on=count.oldest_counted_on,
        shop_count=count.shop_count,
        months=list(movements.values()),
    )


def build_totals(rows: Sequence[InventoryRow], movements: Movements) -> InventoryTotals:
    quantities = Quantities(
        counted_qty=sum((row["counted_qty"] for row in rows), ZERO),
        book_qty=sum((row["book_qty"] for row in rows), ZERO),
        shortage_qty=sum((row["shortage_qty"] for row in rows), ZERO),
    )
    return InventoryTotals(
        **build_figures(quantities, movements),
        group_count=len(rows),
        shortage_group_count=sum(row["shortage_qty"] > 0 for row in rows),
        surplus_group_count=sum(row["surplus_qty"] > 0 for row in rows),
        counted_on=max((row["counted_on"] for row in rows), default=None),
    )


def build_inventory(scope: StatsScope) -> InventoryResponse:
    window = get_window(scope.today)
    empty_movements = load_empty_movements(scope, window)
    group_movements = load_movements(scope, Dimension.group, window, empty_movements)
    total_movements = load_movements(scope, Dimension.total, window, empty_movements).get("", empty_movements)
    counts = scope.fetch_rows(COUNTS_SQL, start=window.start, end=window.end)
    rows = [build_row(count, group_movements.get(count.code, empty_movements)) for count in counts]
    return InventoryResponse.model_construct(
        **get_response_fields(scope),
        period=DateRange.from_period(window),
        totals=build_totals(rows, total_movements),
        rows=rows,
        months=list(total_movements.values()),
    )
