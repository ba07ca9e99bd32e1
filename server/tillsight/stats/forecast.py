"""The forecast screen: the run rate day by day and shop by shop, and the seasonal estimate."""

import datetime as dt
from dataclasses import replace
from decimal import Decimal
from uuid import UUID

from tillsight.schemas import Schema
from tillsight.stats import run_rate
from tillsight.stats.buckets import Granularity, read_buckets
from tillsight.stats.formulas import ZERO, calculate_delta_percent, calculate_ratio, divide_truncated
from tillsight.stats.periods import ONE_DAY, WEEKDAY_ALIGNED_YEAR, Period, add_comparison, get_whole_month
from tillsight.stats.rollups.reader import SHOP_INDEX, read_sums, read_totals
from tillsight.stats.rollups.sources import SALES
from tillsight.stats.rollups.sums import Amounts
from tillsight.stats.run_rate import ForecastFigures, ForecastSummary, RunRate
from tillsight.stats.schemas import Coverage, PeriodResponse, get_period_response_fields
from tillsight.stats.scope import StatsScope
from tillsight.stats.shop_status import build_coverage, load_statuses

TREND_DURATION = dt.timedelta(days=56)
REQUIRED_HISTORY = WEEKDAY_ALIGNED_YEAR + TREND_DURATION

SELECT_SHOPS_WITH_SALES_BY_DATE = """
    SELECT pos_id FROM unnest(CAST(:pos_ids AS uuid[])) AS shop (pos_id)
    WHERE (SELECT min(date) FROM sale_docs WHERE company_id = :company_id AND pos_id = shop.pos_id) <= :date
"""


class ForecastDay(Schema):
    """Actual revenue is null after today. `projected_revenue` is cumulative, and null before today."""

    date: dt.date
    previous_date: dt.date | None
    is_open: bool
    revenue: Decimal | None
    cumulative_revenue: Decimal | None
    projected_revenue: Decimal | None
    previous_revenue: Decimal
    previous_cumulative_revenue: Decimal
    cumulative_delta_percent: Decimal | None


class ForecastShop(ForecastFigures):
    pos_id: UUID
    code: str
    name: str
    average_daily_revenue: Decimal | None


class SeasonalEstimate(Schema):
    """`trend_percent` is the revenue delta of the last 56 complete days."""

    revenue: Decimal
    revenue_delta_percent: Decimal | None
    trend_percent: Decimal | None


class ForecastPace(Schema):
    """`required_daily_revenue` matches last year's month; it is null when no open day follows today."""

    average_daily_revenue: Decimal | None
    remaining_open_days: int
    required_revenue: Decimal
    required_daily_revenue: Decimal | None


class ForecastResponse(PeriodResponse):
    """The periods are whole months. `pace` and `seasonal_estimate` are null when `forecast` is."""

    forecast: ForecastSummary | None
    pace: ForecastPace | None
    seasonal_estimate: SeasonalEstimate | None
    coverage: Coverage | None
    days: list[ForecastDay]
    shops: list[ForecastShop]


def build_forecast(scope: StatsScope) -> ForecastResponse:
    months = run_rate.get_forecast_months(scope.today)
    statuses = load_statuses(scope, "sale_docs", months.current)
    amounts = read_sums(SALES, Amounts, scope, run_rate.get_run_rate_periods(scope.today), (SHOP_INDEX,))
    run_rates = run_rate.build_run_rates(scope.today, statuses, *amounts)
    summary = run_rate.build_summary(scope, run_rates)
    days = build_days(scope, run_rates, has_forecast=summary is not None)
    return ForecastResponse(
        **get_period_response_fields(scope, months),
        forecast=summary,
        pace=build_pace(summary) if summary else None,
        seasonal_estimate=build_seasonal_estimate(scope, summary, run_rates) if summary else None,
        coverage=build_coverage(scope, statuses),
        days=days,
        shops=[
            build_shop(scope.today, rate)
            for rate in run_rates
            if rate.has_sales or rate.previous_revenue or not rate.status.shop.is_archived(scope.today)
        ],
    )


def build_days(scope: StatsScope, run_rates: list[RunRate], *, has_forecast: bool) -> list[ForecastDay]:
    open_days = run_rate.get_open_days(run_rates)
    cumulative_revenue = previous_cumulative_revenue = ZERO
    days = []
    for bucket in read_buckets(Amounts, scope, run_rate.get_forecast_months(scope.today), Granularity.day):
        day = bucket.periods.current.start
        has_started = day <= scope.today
        cumulative_revenue += bucket.current.revenue
        previous_cumulative_revenue += bucket.previous.revenue
        projection = run_rate.project_revenue(run_rates, day) if has_forecast and day >= scope.today else None
        compared_revenue = cumulative_revenue if has_started else projection
        delta = None
        if compared_revenue is not None:
            delta = calculate_delta_percent(compared_revenue, previous_cumulative_revenue)
        days.append(
            ForecastDay(
                date=day,
                previous_date=bucket.previous_date,
                is_open=day.day in open_days,
                revenue=bucket.current.revenue if has_started else None,
                cumulative_revenue=cumulative_revenue if has_started else None,
                projected_revenue=projection,
                previous_revenue=bucket.previous.revenue,
                previous_cumulative_revenue=previous_cumulative_revenue,
                cumulative_delta_percent=delta,
            )
        )
    return days


def build_shop(today: dt.date, rate: RunRate) -> ForecastShop:
    shop = rate.status.shop
    return ForecastShop(
        **run_rate.build_figures(today, [rate]),
        pos_id=shop.id,
        code=shop.code,
        name=shop.name,
        average_daily_revenue=calculate_ratio(rate.month_to_date_revenue, rate.elapsed_open_days),
    )


def build_pace(summary: ForecastSummary) -> ForecastPace:
    remaining_open_days = summary["total_open_days"] - summary["elapsed_open_days"]
    required_revenue = max(summary["previous_revenue"] - summary["month_to_date_revenue"], ZERO)
    return ForecastPace(
        average_daily_revenue=calculate_ratio(summary["month_to_date_revenue"], summary["elapsed_open_days"]),
        remaining_open_days=remaining_open_days,
        required_revenue=required_revenue,
        required_daily_revenue=calculate_ratio(required_revenue, remaining_open_days),
    )


def build_seasonal_estimate(
    scope: StatsScope, summary: ForecastSummary, run_rates: list[RunRate]
) -> SeasonalEstimate | None:
    """Revenue through yesterday, plus last year's remaining days scaled by the trend.

    A shop that is too young to have a trend, or that is closed from tomorrow, adds its run rate instead.
    """
    today = scope.today
    month = get_whole_month(today)
    pos_ids = {row.pos_id for row in scope.fetch_rows(SELECT_SHOPS_WITH_SALES_BY_DATE, date=today - REQUIRED_HISTORY)}
    shops = [shop for shop in scope.shops if shop.id in pos_ids and not shop.is_archived(today + ONE_DAY)]
    if not shops:
        return None

    trend_periods = add_comparison(Period(today - TREND_DURATION, today - ONE_DAY), by_calendar=False)
    remaining_periods = add_comparison(Period(today, month.end), by_calendar=False)
    periods = [*trend_periods, remaining_periods.previous, Period(month.start, today), Period(today, today)]
    seasonal_scope = scope if shops == scope.shops else replace(scope, shops=shops, is_whole_company=False)
    trend, previous_trend, previous_remainder, month_to_date_revenue, today_revenue = (
        amounts.revenue for amounts in read_totals(SALES, Amounts, seasonal_scope, periods)
    )
    if previous_trend <= 0:
        return None

    other_revenue = run_rate.project_revenue([rate for rate in run_rates if rate.status.shop not in shops], month.end)
    unscaled_revenue = month_to_date_revenue - today_revenue + other_revenue
    revenue = divide_truncated(unscaled_revenue * previous_trend + previous_remainder * trend, previous_trend)
    return SeasonalEstimate(
        revenue=revenue,
        revenue_delta_percent=calculate_delta_percent(revenue, summary["previous_revenue"]),
        trend_percent=calculate_delta_percent(trend, previous_trend),
    )
