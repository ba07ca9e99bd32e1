"""The Flyers screen and one flyer's detail. Only the sales inside the period count."""

from collections.abc import Iterable, Mapping, Sequence
from datetime import date
from decimal import Decimal
from typing import NamedTuple

from tillsight.errors import ApiError
from tillsight.stats.comparison import build_comparison, build_metrics
from tillsight.stats.formulas import ZERO, calculate_delta_percent, calculate_percent
from tillsight.stats.merchandise.models import Dimension
from tillsight.stats.merchandise.names import build_options, load_names
from tillsight.stats.merchandise.queries import Record, fetch_rows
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
from tillsight.stats.merchandise.sources import select_flyer_sales
from tillsight.stats.periods import ComparedPeriods, Period
from tillsight.stats.schemas import DateRange
from tillsight.stats.scope import StatsScope

FLYERS_SQL = 'SELECT flyer_id, name, start, "end" FROM flyers WHERE company_id = :company_id'
DAYS_SQL = """
    SELECT date, sum(revenue), sum(cost), sum(qty) FROM flyer_sales
    WHERE company_id = :company_id AND pos_id = ANY(:pos_ids) AND date BETWEEN :start AND :end
      AND flyer_id = :flyer_id AND (:group IS NULL OR group_code = :group)
    GROUP BY date
"""


class Amounts(NamedTuple):
    revenue: Decimal = ZERO
    cost: Decimal = ZERO
    qty: Decimal = ZERO


# The amounts of each group code.
GroupSales = Mapping[str, Amounts]


def sum_amounts(amounts: Iterable[Amounts]) -> Amounts:
    return Amounts(*(sum(column, ZERO) for column in zip(*amounts, strict=True)))


def filter_groups(sales: GroupSales, group: str | None) -> GroupSales:
    return {code: amounts for code, amounts in sales.items() if group in (None, code)}


def build_flyer_metrics(amounts: Amounts) -> FlyerMetrics:
    return FlyerMetrics(**vars(build_metrics(amounts.revenue, amounts.cost)), qty=amounts.qty)


def build_summary(flyer: Record, today: date) -> FlyerSummary:
    return FlyerSummary(**flyer._asdict(), is_active=flyer.start <= today <= flyer.end)


def list_flyers(scope: StatsScope, period: Period) -> list[FlyerSummary]:
    sql = f'{FLYERS_SQL} AND start <= :end AND "end" >= :start ORDER BY start DESC, flyer_id'
    return [build_summary(flyer, scope.today) for flyer in fetch_rows(scope, sql, start=period.start, end=period.end)]


def find_flyer(scope: StatsScope, flyer_id: str) -> FlyerSummary:
    flyers = fetch_rows(scope, f"{FLYERS_SQL} AND flyer_id = :flyer_id", flyer_id=flyer_id)
    if not flyers:
        raise ApiError(404, "NOT_FOUND", f"The company has no flyer with id {flyer_id!r}.")
    return build_summary(flyers[0], scope.today)


def load_sales(scope: StatsScope, period: Period, flyers: Sequence[FlyerSummary]) -> Mapping[str, GroupSales]:
    """Return the sales of each flyer id."""
    sales: dict[str, dict[str, Amounts]] = {flyer.flyer_id: {} for flyer in flyers}
    source = select_flyer_sales(scope, period)
    sql = f"""
        SELECT flyer_id, group_code, sum(revenue), sum(cost), sum(qty) FROM {source.sql} sales
        WHERE flyer_id = ANY(:flyer_ids) GROUP BY flyer_id, group_code
    """
    for flyer_id, group_code, *amounts in fetch_rows(scope, sql, flyer_ids=list(sales), **source.parameters):
        sales[flyer_id][group_code] = Amounts(*amounts)
    return sales


def sum_by_flyer(sales: Mapping[str, GroupSales], group: str | None) -> dict[str, Amounts]:
    return {flyer_id: sum_amounts(filter_groups(groups, group).values()) for flyer_id, groups in sales.items()}


def build_totals(flyer_count: int, current: Amounts, previous: Amounts) -> FlyerTotals:
    return FlyerTotals(
        **vars(build_comparison(current.revenue, current.cost, previous.revenue, previous.cost)),
        flyer_count=flyer_count,
        qty=current.qty,
        previous_qty=previous.qty,
        qty_delta_percent=calculate_delta_percent(current.qty, previous.qty),
    )


def get_flyers(scope: StatsScope, periods: ComparedPeriods, group: str | None) -> FlyersResponse:
    flyers = list_flyers(scope, periods.current)
    sales = load_sales(scope, periods.current, flyers)
    previous_sales = load_sales(scope, periods.previous, list_flyers(scope, periods.previous))
    amounts = sum_by_flyer(sales, group)
    total = sum_amounts(amounts.values())
    rows = [
        FlyerRow(
            **vars(flyer),
            **vars(build_flyer_metrics(amounts[flyer.flyer_id])),
            revenue_share_percent=calculate_percent(amounts[flyer.flyer_id].revenue, total.revenue),
        )
        for flyer in flyers
    ]
    group_codes = {code for groups in sales.values() for code in groups}
    return FlyersResponse(
        business_date=scope.today,
        last_sync=scope.last_sync,
        period=DateRange.from_period(periods.current),
        previous_period=DateRange.from_period(periods.previous),
        totals=build_totals(len(flyers), total, sum_amounts(sum_by_flyer(previous_sales, group).values())),
        rows=rows,
        group_options=build_options(load_names(scope, Dimension.group, group_codes)),
    )


def list_days(scope: StatsScope, flyer: FlyerSummary, period: Period, group: str | None) -> list[FlyerDay]:
    running_period = Period(max(flyer.start, period.start), min(flyer.end, period.end))
    amounts = dict.fromkeys(running_period.iterate_dates(), Amounts())
    rows = fetch_rows(scope, DAYS_SQL, flyer_id=flyer.flyer_id, group=group, start=period.start, end=period.end)
    amounts |= {day: Amounts(*values) for day, *values in rows}
    return [FlyerDay(**vars(build_flyer_metrics(amounts[day])), date=day) for day in sorted(amounts)]


def get_flyer(scope: StatsScope, flyer_id: str, periods: ComparedPeriods, group: str | None) -> FlyerDetailResponse:
    flyer = find_flyer(scope, flyer_id)
    sales = load_sales(scope, periods.current, [flyer])[flyer_id]
    names = load_names(scope, Dimension.group, sales)
    selected_sales = filter_groups(sales, group)
    total = sum_amounts(selected_sales.values())
    groups = [
        FlyerGroupRow(
            **vars(build_flyer_metrics(amounts)),
            code=code,
            name=names[code],
            revenue_share_percent=calculate_percent(amounts.revenue, total.revenue),
        )
        for code, amounts in selected_sales.items()
    ]
    return FlyerDetailResponse(
        business_date=scope.today,
        last_sync=scope.last_sync,
        period=DateRange.from_period(periods.current),
        previous_period=DateRange.from_period(periods.previous),
        flyer=flyer,
        totals=build_flyer_metrics(total),
        groups=sorted(groups, key=lambda row: (-row.revenue, row.code)),
        days=list_days(scope, flyer, periods.current, group),
        group_options=build_options(names),
    )
