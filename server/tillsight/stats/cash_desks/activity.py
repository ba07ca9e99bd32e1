"""The cash desks response: totals and the rows of shops, desks and operators."""

import re
from collections.abc import Iterator
from functools import lru_cache
from typing import NamedTuple

from tillsight.errors import ApiError
from tillsight.stats.cash_desks.schemas import (
    CashDesksQuery,
    CashDesksResponse,
    DeskComparison,
    DeskIntradayComparison,
    DeskMetrics,
    DeskShopRow,
)
from tillsight.stats.cash_desks.time_slots import build_heat_map, build_time_slots, find_peak_hour
from tillsight.stats.formulas import (
    ZERO,
    calculate_average_delta_percent,
    calculate_delta_percent,
    calculate_ratio,
    calculate_share,
)
from tillsight.stats.intraday import find_cutoff, read_intraday_totals
from tillsight.stats.rollups.reader import SHOP_INDEX, read_sums
from tillsight.stats.rollups.sources import DESK_DOCS, SALES, SALES_BY_DESK, SALES_BY_HOUR, SALES_BY_OPERATOR, Source
from tillsight.stats.rollups.sums import DeskSums, Key, ReceiptSums, add_period_sums, regroup_sums
from tillsight.stats.schemas import get_period_response_fields
from tillsight.stats.scope import StatsScope
from tillsight.stats.shop_status import build_coverage, load_statuses_if_running

DIGITS = re.compile(r"[0-9]+")
NO_SUMS = DeskSums()


class DeskSources(NamedTuple):
    by_desk: Source
    by_operator: Source
    by_hour: Source
    by_day: Source


def build_cash_desks(scope: StatsScope, query: CashDesksQuery) -> CashDesksResponse:
    periods = query.resolve_periods(scope.today)
    sources = choose_sources(scope, query.desk)
    desk_sums = read_sums(sources.by_desk, DeskSums, scope, periods, (SHOP_INDEX, "desk_code"))
    operator_sums = read_sums(sources.by_operator, DeskSums, scope, periods, (SHOP_INDEX, "operator_code"))
    shop_sums = [regroup_sums(DeskSums, side, key_length=1) for side in desk_sums]
    total_sums = add_period_sums(DeskSums, shop_sums)
    totals = build_desk_comparison(*total_sums)

    hour_sums = read_sums(sources.by_hour, ReceiptSums, scope, periods, ("hour", "weekday"))
    time_slots = build_time_slots(*hour_sums)

    statuses = load_statuses_if_running(scope, "sale_docs", periods.current)
    intraday_comparison = None
    if cutoff := find_cutoff(periods, statuses):
        intraday_sums = read_intraday_totals(DeskSums, scope, cutoff, total_sums, sources.by_hour)
        intraday_comparison = DeskIntradayComparison(**build_desk_comparison(*intraday_sums), cutoff_hour=cutoff.hour)

    return CashDesksResponse.model_construct(
        **get_period_response_fields(scope, periods),
        totals=totals,
        intraday_comparison=intraday_comparison,
        coverage=build_coverage(scope, statuses),
        shops=[row for _, row in iterate_rows(scope, totals, shop_sums)],
        desks=[{**row, "desk_code": code} for (_, code), row in iterate_rows(scope, totals, desk_sums)],
        operators=[{**row, "operator_code": code} for (_, code), row in iterate_rows(scope, totals, operator_sums)],
        time_slots=time_slots,
        peak_hour=find_peak_hour(time_slots, "receipt_count"),
        peak_revenue_hour=find_peak_hour(time_slots, "receipt_revenue"),
        heat_map=build_heat_map(scope, periods.current, sources.by_day, hour_sums[0]),
    )


def choose_sources(scope: StatsScope, desk_code: str | None) -> DeskSources:
    """No rollup holds one desk's operators or hours, so those come from the facts."""
    if desk_code is None:
        return DeskSources(SALES_BY_DESK, SALES_BY_OPERATOR, SALES_BY_HOUR, SALES)
    if len(scope.shops) > 1:
        raise ApiError(400, "INVALID_INPUT", "desk requires pos, because desk codes belong to a shop.")
    rollup, facts = (
        source.filter_rows("desk_code = :desk_code", desk_code=desk_code) for source in (SALES_BY_DESK, DESK_DOCS)
    )
    return DeskSources(by_desk=rollup, by_operator=facts, by_hour=facts, by_day=rollup)


def iterate_rows(
    scope: StatsScope, totals: DeskComparison, sums: list[dict[Key, DeskSums]]
) -> Iterator[tuple[Key, DeskShopRow]]:
    """Yield each key of the current and previous `sums`, a shop index and any code, with its row."""
    current, previous = sums
    for key in sorted(current.keys() | previous.keys(), key=get_sort_key):
        shop = scope.shops[key[0]]
        comparison = build_desk_comparison(current.get(key, NO_SUMS), previous.get(key, NO_SUMS))
        share_percent = calculate_share(comparison["total_revenue"], totals["total_revenue"])
        yield key, {**comparison, "pos_id": shop.id, "pos_name": shop.name, "share_percent": share_percent}


def get_sort_key(key: Key) -> Key:
    """Order by shop, then by code, with desk 2 before desk 10."""
    shop_index, *codes = key
    return shop_index, *map(pad_numbers, codes), *codes


@lru_cache
def pad_numbers(code: str) -> str:
    return DIGITS.sub(lambda digits: digits[0].zfill(10), code)


def build_desk_metrics(sums: DeskSums) -> DeskMetrics:
    return {
        "receipt_count": sums.receipt_count,
        "receipt_with_invoice_count": sums.receipt_with_invoice_count,
        "invoice_count": sums.invoice_count,
        "receipt_revenue": sums.receipt_revenue,
        "invoice_revenue": sums.invoice_revenue,
        "total_revenue": sums.receipt_revenue + sums.invoice_revenue,
        "average_receipt": calculate_ratio(sums.receipt_revenue, sums.receipt_count) or ZERO,
    }


def build_desk_comparison(current: DeskSums, previous: DeskSums) -> DeskComparison:
    metrics = build_desk_metrics(current)
    previous_metrics = build_desk_metrics(previous)
    # Without receipts the average is 0, which is the average of one receipt of 0.
    revenue, count = (current.receipt_revenue, current.receipt_count) if current.receipt_count else (ZERO, 1)
    return {
        **metrics,
        "previous": previous_metrics,
        "receipt_count_delta_percent": calculate_delta_percent(current.receipt_count, previous.receipt_count),
        "invoice_count_delta_percent": calculate_delta_percent(current.invoice_count, previous.invoice_count),
        "receipt_revenue_delta_percent": calculate_delta_percent(current.receipt_revenue, previous.receipt_revenue),
        "invoice_revenue_delta_percent": calculate_delta_percent(current.invoice_revenue, previous.invoice_revenue),
        "total_revenue_delta_percent": calculate_delta_percent(
            metrics["total_revenue"], previous_metrics["total_revenue"]
        ),
        "average_receipt_delta_percent": calculate_average_delta_percent(
            revenue, count, previous.receipt_revenue, previous.receipt_count
        ),
    }
