"""The cash desks response: totals and the rows of shops, desks and operators."""

import re
from collections.abc import Iterator
from decimal import Decimal
from typing import Any

from tillsight.errors import ApiError
from tillsight.stats.cash_desks.schemas import (
    CashDesksQuery,
    CashDesksResponse,
    DeskComparison,
    DeskIntradayComparison,
    DeskOperatorRow,
    DeskRow,
    DeskShopRow,
)
from tillsight.stats.cash_desks.time_slots import build_heat_map, build_time_slots, find_peak_hour
from tillsight.stats.formulas import ZERO, calculate_delta_percent, calculate_percent, calculate_ratio
from tillsight.stats.intraday import find_cutoff, read_intraday_totals
from tillsight.stats.rollups.reader import SHOP_INDEX, read_sums
from tillsight.stats.rollups.sources import DESK_DOCS, SALES, SALES_BY_DESK, SALES_BY_HOUR, Source
from tillsight.stats.rollups.sums import DeskSums, Key, add_period_sums, regroup_sums
from tillsight.stats.schemas import get_period_response_fields
from tillsight.stats.scope import StatsScope
from tillsight.stats.shop_status import build_coverage, load_statuses_if_running

DIGITS = re.compile(r"[0-9]+")
NO_SUMS = DeskSums()


def build_cash_desks(scope: StatsScope, query: CashDesksQuery) -> CashDesksResponse:
    periods = query.resolve_periods(scope.today)
    desk_source, hour_source, day_source = choose_sources(scope, query.desk)
    sums = read_sums(desk_source, DeskSums, scope, periods, (SHOP_INDEX, "desk_code", "operator_code"))
    desk_sums = [regroup_sums(DeskSums, side, [0, 1]) for side in sums]
    operator_sums = [regroup_sums(DeskSums, side, [0, 2]) for side in sums]
    shop_sums = [regroup_sums(DeskSums, side, [0]) for side in desk_sums]
    total_sums = add_period_sums(DeskSums, shop_sums)
    totals = DeskComparison(**calculate_desk_comparison_fields(*total_sums))

    hour_sums = read_sums(hour_source, DeskSums, scope, periods, ("hour", "weekday"))
    time_slots = build_time_slots(*hour_sums)

    statuses = load_statuses_if_running(scope, "sale_docs", periods.current)
    intraday_comparison = None
    if cutoff := find_cutoff(periods, statuses):
        intraday_sums = read_intraday_totals(DeskSums, scope, cutoff, total_sums, hour_source)
        intraday_comparison = DeskIntradayComparison(
            **calculate_desk_comparison_fields(*intraday_sums), cutoff_hour=cutoff.hour
        )

    revenue = totals.total_revenue
    return CashDesksResponse(
        **get_period_response_fields(scope, periods),
        totals=totals,
        intraday_comparison=intraday_comparison,
        coverage=build_coverage(scope, statuses),
        shops=[DeskShopRow(**fields) for _, fields in iterate_rows(scope, revenue, shop_sums)],
        desks=[DeskRow(**fields, desk_code=key[1]) for key, fields in iterate_rows(scope, revenue, desk_sums)],
        operators=[
            DeskOperatorRow(**fields, operator_code=key[1])
            for key, fields in iterate_rows(scope, revenue, operator_sums)
        ],
        time_slots=time_slots,
        peak_hour=find_peak_hour(time_slots, "receipt_count"),
        peak_revenue_hour=find_peak_hour(time_slots, "receipt_revenue"),
        heat_map=build_heat_map(scope, periods.current, day_source, hour_sums[0]),
    )


def choose_sources(scope: StatsScope, desk_code: str | None) -> tuple[Source, Source, Source]:
    """Return the sources by desk, by hour and by day. No rollup holds one desk's hours, so those come from facts."""
    if desk_code is None:
        return SALES_BY_DESK, SALES_BY_HOUR, SALES
    if len(scope.shops) > 1:
        raise ApiError(400, "INVALID_INPUT", "desk requires pos, because desk codes belong to a shop.")
    by_desk, by_hour = (
        source.filter_rows("desk_code = :desk_code", desk_code=desk_code) for source in (SALES_BY_DESK, DESK_DOCS)
    )
    return by_desk, by_hour, by_desk


def iterate_rows(
    scope: StatsScope, total_revenue: Decimal, sums: list[dict[Key, DeskSums]]
) -> Iterator[tuple[Key, dict[str, Any]]]:
    """Yield each key of the current and previous `sums`, a shop index and codes, with the fields of `DeskShopRow`."""
    current, previous = sums
    for key in sorted(current.keys() | previous.keys(), key=get_sort_key):
        shop = scope.shops[key[0]]
        fields = calculate_desk_comparison_fields(current.get(key, NO_SUMS), previous.get(key, NO_SUMS))
        share_percent = calculate_percent(fields["total_revenue"], total_revenue)
        yield key, fields | {"pos_id": shop.id, "pos_name": shop.name, "share_percent": share_percent}


def get_sort_key(key: Key) -> Key:
    """Order by shop, then by code, with desk 2 before desk 10."""
    shop_index, *codes = key
    return shop_index, [DIGITS.sub(lambda digits: digits[0].zfill(10), code) for code in codes], codes


def calculate_desk_metric_fields(sums: DeskSums) -> dict[str, Any]:
    return sums._asdict() | {
        "total_revenue": sums.receipt_revenue + sums.invoice_revenue,
        "average_receipt": calculate_ratio(sums.receipt_revenue, sums.receipt_count) or ZERO,
    }


def calculate_desk_comparison_fields(current: DeskSums, previous: DeskSums) -> dict[str, Any]:
    """Return the fields of `DeskComparison`."""
    fields = calculate_desk_metric_fields(current)
    previous_fields = calculate_desk_metric_fields(previous)
    return fields | {
        "previous": previous_fields,
        "receipt_count_delta_percent": calculate_delta_percent(current.receipt_count, previous.receipt_count),
        "invoice_count_delta_percent": calculate_delta_percent(current.invoice_count, previous.invoice_count),
        "receipt_revenue_delta_percent": calculate_delta_percent(current.receipt_revenue, previous.receipt_revenue),
        "invoice_revenue_delta_percent": calculate_delta_percent(current.invoice_revenue, previous.invoice_revenue),
        "total_revenue_delta_percent": calculate_delta_percent(
            fields["total_revenue"], previous_fields["total_revenue"]
        ),
        "average_receipt_delta_percent": calculate_average_delta_percent(current, previous),
    }


def calculate_average_delta_percent(current: DeskSums, previous: DeskSums) -> Decimal | None:
    """Compare the averages over their common denominator, so that only the result is truncated."""
    if not previous.receipt_count:
        return None
    if not current.receipt_count:
        return calculate_delta_percent(0, previous.receipt_revenue)
    return calculate_delta_percent(
        current.receipt_revenue * previous.receipt_count, previous.receipt_revenue * current.receipt_count
    )
