"""The Home screen."""

import datetime as dt
from decimal import Decimal
from uuid import UUID

from tillsight.schemas import Schema
from tillsight.stats import run_rate
from tillsight.stats.buckets import Granularity, read_buckets
from tillsight.stats.comparison import build_comparison
from tillsight.stats.formulas import ZERO, calculate_delta_percent, calculate_share
from tillsight.stats.intraday import build_intraday_comparison, find_cutoff, read_intraday_shop_amounts
from tillsight.stats.merchandise.attention import AttentionItem, list_attention_items
from tillsight.stats.periods import ONE_DAY, ComparedPeriods, Period, add_comparison, get_whole_month
from tillsight.stats.rollups.reader import SHOP_INDEX, read_sums
from tillsight.stats.rollups.sources import SALES
from tillsight.stats.rollups.sums import Amounts, Key, add_period_sums
from tillsight.stats.schemas import Comparison, Coverage, IntradayComparison, StatsResponse, get_response_fields
from tillsight.stats.scope import StatsScope
from tillsight.stats.shop_status import ShopStatus, build_coverage, load_statuses

MAX_SHOP_COUNT = 5


class DayComparison(Comparison):
    date: dt.date
    previous_date: dt.date


class HomeHour(Schema):
    """Cumulative revenue at the end of `hour`. `revenue` is null after the last synced hour."""

    hour: int
    revenue: Decimal | None
    previous_revenue: Decimal


class HomeShop(Schema):
    pos_id: UUID
    name: str
    has_reported: bool
    revenue: Decimal
    share_percent: Decimal | None
    intraday_revenue_delta_percent: Decimal | None


class HomeResponse(StatsResponse):
    """`has_data` is false until the first feed of the selected shops arrives."""

    has_data: bool
    today: DayComparison
    yesterday: DayComparison
    intraday_comparison: IntradayComparison | None
    coverage: Coverage | None
    hours: list[HomeHour]
    forecast: run_rate.ForecastSummary | None
    shops: list[HomeShop]
    attention: list[AttentionItem]


def build_home(scope: StatsScope) -> HomeResponse:
    today, yesterday = (
        add_comparison(Period(day, day), by_calendar=False) for day in (scope.today, scope.today - ONE_DAY)
    )
    periods = [*today, *yesterday, *run_rate.get_run_rate_periods(scope.today)]
    amounts = read_sums(SALES, Amounts, scope, periods, (SHOP_INDEX,))
    today_amounts, yesterday_amounts, month_amounts = amounts[0:2], amounts[2:4], amounts[4:6]
    statuses = load_statuses(scope, "sale_docs", get_whole_month(scope.today))

    intraday_amounts: list[dict[Key, Amounts]] = [{}, {}]
    intraday_comparison = None
    if cutoff := find_cutoff(today, statuses):
        intraday_amounts = read_intraday_shop_amounts(scope, cutoff, today_amounts)
        intraday_comparison = build_intraday_comparison(cutoff, *add_period_sums(Amounts, intraday_amounts))

    return HomeResponse(
        **get_response_fields(scope),
        has_data=scope.last_sync is not None,
        today=build_day(today, today_amounts),
        yesterday=build_day(yesterday, yesterday_amounts),
        intraday_comparison=intraday_comparison,
        coverage=build_coverage(scope, statuses),
        hours=build_hours(scope, today, statuses),
        forecast=run_rate.build_summary(scope, run_rate.build_run_rates(scope.today, statuses, *month_amounts)),
        shops=build_top_shops(scope, statuses, today_amounts[0], intraday_amounts),
        attention=list_attention_items(scope),
    )


def build_day(periods: ComparedPeriods, shop_amounts: list[dict[Key, Amounts]]) -> DayComparison:
    current, previous = add_period_sums(Amounts, shop_amounts)
    return DayComparison(
        **build_comparison(*current, *previous),
        date=periods.current.start,
        previous_date=periods.previous.start,
    )


def build_hours(scope: StatsScope, today: ComparedPeriods, statuses: list[ShopStatus]) -> list[HomeHour]:
    buckets = {
        bucket.hour: bucket
        for bucket in read_buckets(Amounts, scope, today, Granularity.hour)
        if bucket.hour is not None
    }
    sync_hours = [status.sync_hour for status in statuses if status.sync_hour is not None]
    sale_hours = [hour for hour, bucket in buckets.items() if bucket.current.revenue]
    last_synced_hour = max([*sync_hours, *sale_hours], default=-1)

    revenue = previous_revenue = ZERO
    hours = []
    for hour, bucket in buckets.items():
        revenue += bucket.current.revenue
        previous_revenue += bucket.previous.revenue
        hours.append(
            HomeHour(
                hour=hour, revenue=revenue if hour <= last_synced_hour else None, previous_revenue=previous_revenue
            )
        )
    return hours


def build_top_shops(
    scope: StatsScope,
    statuses: list[ShopStatus],
    amounts: dict[Key, Amounts],
    intraday_amounts: list[dict[Key, Amounts]],
) -> list[HomeShop]:
    revenues = {
        index: amounts.get((index,), Amounts()).revenue
        for index, shop in enumerate(scope.shops)
        if (index,) in amounts or not shop.is_archived(scope.today)
    }
    if len(revenues) < 2:
        return []
    total_revenue = sum(revenues.values(), ZERO)
    return [
        HomeShop(
            pos_id=scope.shops[index].id,
            name=scope.shops[index].name,
            has_reported=statuses[index].has_reported,
            revenue=revenues[index],
            share_percent=calculate_share(revenues[index], total_revenue),
            intraday_revenue_delta_percent=calculate_delta_percent(
                *(side.get((index,), Amounts()).revenue for side in intraday_amounts)
            ),
        )
        for index in sorted(revenues, key=revenues.__getitem__, reverse=True)[:MAX_SHOP_COUNT]
    ]
