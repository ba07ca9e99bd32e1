"""The month-end forecast: each shop's revenue per elapsed open day, extended over its remaining open days."""

from dataclasses import dataclass
from datetime import date
from decimal import Decimal

from typing_extensions import TypedDict

from tillsight.stats.formulas import ZERO, add_quotients, calculate_delta_percent, calculate_percent, divide_truncated
from tillsight.stats.periods import CALENDAR_YEAR, ComparedPeriods, Period, get_whole_month
from tillsight.stats.rollups.sums import Amounts, Key
from tillsight.stats.schemas import DateRange
from tillsight.stats.scope import StatsScope
from tillsight.stats.shop_status import ShopStatus


class ForecastFigures(TypedDict):
    """`previous_revenue` is last year's whole month. A day is open when at least one of the shops is."""

    revenue: Decimal
    month_to_date_revenue: Decimal
    previous_revenue: Decimal
    revenue_delta_percent: Decimal | None
    elapsed_open_days: int
    total_open_days: int
    progress_percent: Decimal | None


class ForecastSummary(ForecastFigures):
    period: DateRange
    previous_period: DateRange


@dataclass(frozen=True)
class RunRate:
    status: ShopStatus
    has_sales: bool
    month_to_date_revenue: Decimal
    previous_revenue: Decimal
    elapsed_open_days: int


def get_forecast_months(today: date) -> ComparedPeriods:
    return ComparedPeriods(get_whole_month(today), get_whole_month(today - CALENDAR_YEAR))


def get_run_rate_periods(today: date) -> list[Period]:
    """Return the periods whose amounts `build_run_rates` takes."""
    months = get_forecast_months(today)
    return [Period(months.current.start, today), months.previous]


def build_run_rates(
    today: date, statuses: list[ShopStatus], month_to_date: dict[Key, Amounts], previous_month: dict[Key, Amounts]
) -> list[RunRate]:
    """The amounts are keyed by shop index, and `statuses` holds the open days of the whole month."""
    return [
        RunRate(
            status=status,
            has_sales=(index,) in month_to_date,
            month_to_date_revenue=month_to_date.get((index,), Amounts()).revenue,
            previous_revenue=previous_month.get((index,), Amounts()).revenue,
            elapsed_open_days=status.count_open_days(today),
        )
        for index, status in enumerate(statuses)
    ]


def project_revenue(run_rates: list[RunRate], end: date) -> Decimal:
    """Return the cumulative revenue expected by `end`. A shop with no open day elapsed adds its revenue so far."""
    projections = (
        (rate.month_to_date_revenue * rate.status.count_open_days(end), rate.elapsed_open_days)
        if rate.elapsed_open_days
        else (rate.month_to_date_revenue, 1)
        for rate in run_rates
    )
    return divide_truncated(*add_quotients(projections))


def get_open_days(run_rates: list[RunRate]) -> set[int]:
    return set[int]().union(*(run_rate.status.open_days for run_rate in run_rates))


def build_figures(today: date, run_rates: list[RunRate]) -> ForecastFigures:
    revenue = project_revenue(run_rates, get_whole_month(today).end)
    previous_revenue = sum((run_rate.previous_revenue for run_rate in run_rates), ZERO)
    open_days = get_open_days(run_rates)
    elapsed_open_days = sum(day <= today.day for day in open_days)
    return ForecastFigures(
        revenue=revenue,
        month_to_date_revenue=sum((run_rate.month_to_date_revenue for run_rate in run_rates), ZERO),
        previous_revenue=previous_revenue,
        revenue_delta_percent=calculate_delta_percent(revenue, previous_revenue),
        elapsed_open_days=elapsed_open_days,
        total_open_days=len(open_days),
        progress_percent=calculate_percent(elapsed_open_days, len(open_days)),
    )


def build_summary(scope: StatsScope, run_rates: list[RunRate]) -> ForecastSummary | None:
    """Return None before the month's first sale, and while no active shop has had an open day."""
    has_sales = any(run_rate.has_sales for run_rate in run_rates)
    has_opened = any(
        run_rate.elapsed_open_days and not run_rate.status.shop.is_archived(scope.today) for run_rate in run_rates
    )
    if not (has_sales and has_opened):
        return None
    months = get_forecast_months(scope.today)
    return ForecastSummary(
        **build_figures(scope.today, run_rates),
        period=DateRange.from_period(months.current),
        previous_period=DateRange.from_period(months.previous),
    )
