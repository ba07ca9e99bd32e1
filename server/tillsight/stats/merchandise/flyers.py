"""The Flyers screen and one flyer's detail. Only the sales inside the period count."""

from collections.abc import Sequence
from datetime import date
from typing import Any

from tillsight.errors import ApiError
from tillsight.stats.comparison import build_comparison, build_metrics
from tillsight.stats.formulas import calculate_delta_percent, calculate_share
from tillsight.stats.merchandise.models import Dimension
from tillsight.stats.merchandise.names import build_options, load_names
from tillsight.stats.merchandise.schemas import (
    FlyerDay,
    FlyerDetailResponse,
    FlyerGroupRow,
    FlyerMetrics,
    FlyerRow,
    FlyersResponse,
    FlyerSummary,
    FlyerTotals,
)
from tillsight.stats.periods import ComparedPeriods, Period
from tillsight.stats.rollups.reader import read_sums, read_totals
from tillsight.stats.rollups.sources import FLYER_SALES, Source
from tillsight.stats.rollups.sums import FlyerSums, add_sums, regroup_sums
from tillsight.stats.schemas import get_period_response_fields
from tillsight.stats.scope import StatsScope

SELECT_FLYERS = """
    SELECT flyer_id, name, start, "end" FROM flyers
    WHERE company_id = :company_id AND {condition} ORDER BY start DESC, flyer_id
"""
NO_SALES = FlyerSums()


def load_flyers(scope: StatsScope, condition: str, **parameters: object) -> list[FlyerSummary]:
    return [
        FlyerSummary(flyer_id=flyer_id, name=name, start=start, end=end, is_active=start <= scope.today <= end)
        for flyer_id, name, start, end in scope.fetch_rows(SELECT_FLYERS.format(condition=condition), **parameters)
    ]


def list_flyers(scope: StatsScope, period: Period) -> list[FlyerSummary]:
    return load_flyers(scope, 'start <= :end AND "end" >= :start', start=period.start, end=period.end)


def find_flyer(scope: StatsScope, flyer_id: str) -> FlyerSummary:
    flyers = load_flyers(scope, "flyer_id = :flyer_id", flyer_id=flyer_id)
    if not flyers:
        raise ApiError(404, "NOT_FOUND", f"The company has no flyer with id {flyer_id!r}.")
    return flyers[0]


def select_sales(flyers: Sequence[FlyerSummary], group: str | None = None) -> Source:
    source = FLYER_SALES.filter_rows("flyer_id = ANY(:flyer_ids)", flyer_ids=[flyer["flyer_id"] for flyer in flyers])
    return source.filter_rows("group_code = :group", group=group) if group else source


def read_sales(scope: StatsScope, source: Source, period: Period, column: str) -> dict[Any, FlyerSums]:
    """Return the sums for each value of `column`."""
    [sums] = read_sums(source, FlyerSums, scope, [period], (column,))
    return {value: item for (value,), item in sums.items()}


def build_flyer_metrics(sums: FlyerSums) -> FlyerMetrics:
    return FlyerMetrics(**build_metrics(sums.revenue, sums.cost), qty=sums.qty)


def build_flyer_row(flyer: FlyerSummary, sums: FlyerSums, total: FlyerSums) -> FlyerRow:
    share_percent = calculate_share(sums.revenue, total.revenue)
    return FlyerRow(**flyer, **build_flyer_metrics(sums), revenue_share_percent=share_percent)


def build_group_row(code: str, name: str, sums: FlyerSums, total: FlyerSums) -> FlyerGroupRow:
    share_percent = calculate_share(sums.revenue, total.revenue)
    return FlyerGroupRow(**build_flyer_metrics(sums), code=code, name=name, revenue_share_percent=share_percent)


def build_totals(flyer_count: int, current: FlyerSums, previous: FlyerSums) -> FlyerTotals:
    return FlyerTotals(
        **build_comparison(current.revenue, current.cost, previous.revenue, previous.cost),
        flyer_count=flyer_count,
        qty=current.qty,
        previous_qty=previous.qty,
        qty_delta_percent=calculate_delta_percent(current.qty, previous.qty),
    )


def build_flyers(scope: StatsScope, periods: ComparedPeriods, group: str | None) -> FlyersResponse:
    flyers, previous_flyers = (list_flyers(scope, period) for period in periods)
    [all_sales] = read_sums(select_sales(flyers), FlyerSums, scope, [periods.current], ("flyer_id", "group_code"))
    [previous_total] = read_totals(select_sales(previous_flyers, group), FlyerSums, scope, [periods.previous])
    group_sales = {key: sums for key, sums in all_sales.items() if group in (None, key[1])}
    sales = regroup_sums(FlyerSums, group_sales, key_length=1)
    total = add_sums(FlyerSums, sales.values())
    return FlyersResponse(
        **get_period_response_fields(scope, periods),
        totals=build_totals(len(flyers), total, previous_total),
        rows=[build_flyer_row(flyer, sales.get((flyer["flyer_id"],), NO_SALES), total) for flyer in flyers],
        group_options=build_options(load_names(scope, Dimension.group, {code for _, code in all_sales})),
    )


def list_days(scope: StatsScope, flyer: FlyerSummary, period: Period, group: str | None) -> list[FlyerDay]:
    running_period = Period(max(flyer["start"], period.start), min(flyer["end"], period.end))
    sales: dict[date, FlyerSums] = dict.fromkeys(running_period.iterate_dates(), NO_SALES)
    sales |= read_sales(scope, select_sales([flyer], group).restrict_to_days(), period, "date")
    return [FlyerDay(**build_flyer_metrics(sales[day]), date=day) for day in sorted(sales)]


def build_flyer(scope: StatsScope, flyer_id: str, periods: ComparedPeriods, group: str | None) -> FlyerDetailResponse:
    flyer = find_flyer(scope, flyer_id)
    all_sales = read_sales(scope, select_sales([flyer]), periods.current, "group_code")
    names = load_names(scope, Dimension.group, all_sales)
    sales = {code: sums for code, sums in all_sales.items() if group in (None, code)}
    total = add_sums(FlyerSums, sales.values())
    return FlyerDetailResponse(
        **get_period_response_fields(scope, periods),
        flyer=flyer,
        totals=build_flyer_metrics(total),
        groups=[
            build_group_row(code, names[code], sales[code], total)
            for code in sorted(sales, key=lambda code: (-sales[code].revenue, code))
        ],
        days=list_days(scope, flyer, periods.current, group),
        group_options=build_options(names),
    )
